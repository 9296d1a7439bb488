import type { Locator, Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';

/** `joinDetails` puts these around the parts of a right-to-left label. */
const BIDI_MARKS = '[\u200f\u2068\u2069]*';

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

export function getButtonByPrefix(page: Page, namePrefix: string): Locator {
    return getButton(page, new RegExp(`^${BIDI_MARKS}${escapeRegExp(namePrefix)}`));
}

/** Returns the row, card or checkbox whose label starts with `title`. */
export function getRow(page: Page, title: string): Locator {
    const pattern = new RegExp(`^${BIDI_MARKS}${escapeRegExp(title)}${BIDI_MARKS} · `);
    return page.getByLabel(pattern).filter({ visible: true });
}

/** Returns the title of each visible row, in document order. */
export async function getRowTitles(page: Page): Promise<string[]> {
    const titles = await page
        .getByLabel(/ · /)
        .filter({ visible: true })
        .evaluateAll((rows) => rows.map(({ ariaLabel }) => ariaLabel!.split(' · ')[0]!));
    return titles.map((title) => title.replace(new RegExp(BIDI_MARKS, 'g'), ''));
}
