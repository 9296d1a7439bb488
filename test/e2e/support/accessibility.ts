import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '@/constants/theme';

/** Rules about HTML documents and keyboard focus, which have no counterpart on a phone. */
const BROWSER_ONLY_RULES = [
    'aria-hidden-focus',
    'document-title',
    'html-has-lang',
    'meta-viewport',
    'scrollable-region-focusable',
];

/** Lists axe's serious and critical violations, which include missing names and low contrast. */
export async function findAxeViolations(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'], iframes: false })
        .disableRules(BROWSER_ONLY_RULES)
        .exclude('[aria-hidden="true"]')
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
        );
}

/** Lists controls without a role or under 44 points, and content beyond the screen's sides. */
export function findLayoutViolations(page: Page): Promise<string[]> {
    return page.evaluate((minSize) => {
        const findVisible = (selector: string) =>
            [...document.querySelectorAll<HTMLElement>(selector)].filter(
                (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
            );
        const getName = (element: HTMLElement) => element.ariaLabel ?? element.textContent;
        const scrollsSideways = (element: HTMLElement | null): boolean =>
            element !== null &&
            (getComputedStyle(element).overflowX === 'auto' ||
                scrollsSideways(element.parentElement));
        // Offsets ignore transforms, so a swiped row or a running transition does not count.
        const getLayoutX = (element: Element | null): number =>
            element instanceof HTMLElement
                ? element.offsetLeft + getLayoutX(element.offsetParent)
                : 0;
        const isBeyondScreen = (element: HTMLElement) => {
            const x = getLayoutX(element);
            return (
                (x < -1 || x + element.offsetWidth > innerWidth + 1) && !scrollsSideways(element)
            );
        };

        const controls = findVisible('button, input, [tabindex="0"], [role="slider"]');
        const texts = findVisible('[dir="auto"]');
        return [
            ...controls
                .filter((control) => !control.matches('button, input, [role]'))
                .map((control) => `no role: ${getName(control)}`),
            ...controls
                .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
                .map((control) => `small target: ${getName(control)}`),
            ...[...controls, ...texts]
                .filter(isBeyondScreen)
                .map((element) => `beyond the screen: ${getName(element)}`),
        ];
    }, MIN_TOUCH_TARGET);
}
