import { generateNKeysBetween } from 'fractional-indexing';

/** The sync server refuses a longer `order`. */
const MAX_ORDER_LENGTH = 1024;

interface Ordered {
    order: string;
}

/**
 * Returns copies of `items[startIndex..endIndex)` with orders that sort them where they stand.
 * When no usable order lies between the neighbours (they are equal, malformed, or too close), the
 * range doubles until one does, and the result includes those neighbours.
 */
export function assignOrders<Item extends Ordered>(
    items: readonly Item[],
    startIndex: number,
    endIndex: number,
): Item[] {
    const range = items.slice(startIndex, endIndex);
    const orders = generateOrders(
        items[startIndex - 1]?.order ?? null,
        items[endIndex]?.order ?? null,
        range.length,
    );
    if (orders) return range.map((item, index) => ({ ...item, order: orders[index] as string }));
    const margin = Math.ceil(range.length / 2);
    return assignOrders(items, Math.max(0, startIndex - margin), endIndex + margin);
}

function generateOrders(
    lowerOrder: string | null,
    upperOrder: string | null,
    count: number,
): string[] | null {
    try {
        const orders = generateNKeysBetween(lowerOrder, upperOrder, count);
        return orders.every((order) => order.length <= MAX_ORDER_LENGTH) ? orders : null;
    } catch {
        // fractional-indexing throws on equal or malformed bounds.
        return null;
    }
}
