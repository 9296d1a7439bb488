import type { Identified } from '@/stores/RecordStore';

export interface SortedIndexOptions<Item> {
    getAllIds(): readonly string[];
    /** Returns null when the record with `id` is absent or deleted. */
    getItem(id: string): Item | null;
    /** A total order. Its result may change only for invalidated ids. */
    compare(first: Item, second: Item): number;
}

/** A sorted view of a store. It sorts once, on the first read, and merges later changes in. */
export class SortedIndex<Item extends Identified> {
    private items: readonly Item[] | null = null;
    private readonly invalidIds = new Set<string>();

    constructor(private readonly options: SortedIndexOptions<Item>) {}

    readonly invalidate = (ids: readonly string[]): void => {
        if (this.items !== null) for (const id of ids) this.invalidIds.add(id);
    };

    /** Returns the same array until an item or the order changes. */
    getItems(): readonly Item[] {
        this.items ??= this.getSortedItems(this.options.getAllIds());
        if (this.invalidIds.size > 0) {
            const items = mergeSorted(
                this.items.filter(({ id }) => !this.invalidIds.has(id)),
                this.getSortedItems(Array.from(this.invalidIds)),
                this.options.compare,
            );
            if (!hasSameElements(items, this.items)) this.items = items;
            this.invalidIds.clear();
        }
        return this.items;
    }

    private getSortedItems(ids: readonly string[]): Item[] {
        const { getItem, compare } = this.options;
        return ids
            .map(getItem)
            .filter((item) => item !== null)
            .sort(compare);
    }
}

type Comparator<Item> = (first: Item, second: Item) => number;

function hasSameElements<Item>(first: readonly Item[], second: readonly Item[]): boolean {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Compares O(log n) times for each of `additions`, which are usually few. */
function mergeSorted<Item>(items: Item[], additions: Item[], compare: Comparator<Item>): Item[] {
    const merged: Item[] = [];
    let nextIndex = 0;
    for (const addition of additions) {
        const insertionIndex = findInsertionIndex(items, addition, compare);
        for (const item of items.slice(nextIndex, insertionIndex)) merged.push(item);
        merged.push(addition);
        nextIndex = insertionIndex;
    }
    return merged.concat(items.slice(nextIndex));
}

function findInsertionIndex<Item>(items: Item[], item: Item, compare: Comparator<Item>): number {
    let lowIndex = 0;
    let highIndex = items.length;
    while (lowIndex < highIndex) {
        const middleIndex = Math.floor((lowIndex + highIndex) / 2);
        if (compare(items[middleIndex] as Item, item) < 0) lowIndex = middleIndex + 1;
        else highIndex = middleIndex;
    }
    return lowIndex;
}
