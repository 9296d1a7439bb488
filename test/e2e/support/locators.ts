import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

export function getButtonByPrefix(page: Page, namePrefix: string): Locator {
    return getButton(page, new RegExp(`^${escapeRegExp(namePrefix)}`));
}

/** Returns the row, card or checkbox whose label starts with `title`. */
export function getRow(page: Page, title: string): Locator {
    return page.getByLabel(new RegExp(`^${escapeRegExp(title)} · `)).filter({ visible: true });
}

/** Returns the title of each visible row, in document order. */
export function getRowTitles(page: Page): Promise<string[]> {
    return page
        .getByLabel(/ · /)
        .filter({ visible: true })
        .evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel!.split(' · ')[0]!));
}
