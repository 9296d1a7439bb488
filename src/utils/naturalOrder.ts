const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const DIGIT_RUNS = /\d+/g;
const PADDED_NUMBER_LENGTH = 12;

/** Removes case, accents and compatibility forms, and treats Turkish dotless i as i. */
export function foldText(text: string): string {
    return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').toLowerCase().replace(/ı/g, 'i');
}

/** Returns a key whose code-unit order puts "Ep 2" before "ep 10". Intl.Collator is slow on Hermes. */
export function getNaturalSortKey(name: string): string {
    return foldText(name).replace(DIGIT_RUNS, (digits) =>
        digits.padStart(PADDED_NUMBER_LENGTH, '0'),
    );
}

export function compareStrings(first: string, second: string): number {
    return first < second ? -1 : first > second ? 1 : 0;
}

export function sortNaturally<Item>(
    items: readonly Item[],
    getName: (item: Item) => string,
): Item[] {
    return items
        .map((item) => ({ item, sortKey: getNaturalSortKey(getName(item)) }))
        .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
        .map(({ item }) => item);
}
