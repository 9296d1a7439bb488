import type { Queue, QueueItem } from '@/types/playback';
import type { RepeatMode } from '@/types/records';
import type { VideoFile } from '@/types/video';

const RESTART_THRESHOLD_MS = 3000;

export type ItemPredicate = (item: QueueItem) => boolean;

function toItems(files: readonly VideoFile[], firstKey: number): QueueItem[] {
    return files.map((file, offset) => ({ key: firstKey + offset, file }));
}

/** `files` must not be empty. */
export function createQueue(files: readonly VideoFile[], index: number, repeat: RepeatMode): Queue {
    return {
        items: toItems(files, 0),
        unshuffledItems: null,
        index,
        repeat,
        nextKey: files.length,
    };
}

export function getCurrentItem(queue: Queue): QueueItem {
    return queue.items[queue.index] as QueueItem;
}

/** Builds a permutation that starts with the current item. */
export function shuffleQueue(queue: Queue, shuffle: (items: QueueItem[]) => QueueItem[]): Queue {
    const current = getCurrentItem(queue);
    return {
        ...queue,
        items: [current, ...shuffle(queue.items.filter((item) => item !== current))],
        unshuffledItems: queue.unshuffledItems ?? queue.items,
        index: 0,
    };
}

export function unshuffleQueue(queue: Queue): Queue {
    const items = queue.unshuffledItems ?? queue.items;
    return { ...queue, items, unshuffledItems: null, index: items.indexOf(getCurrentItem(queue)) };
}

/** Visits each item at most once. It passes an end of the queue unless repeat is off. */
function findIndex(queue: Queue, step: 1 | -1, isPlayable: ItemPredicate): number | null {
    const { items, repeat } = queue;
    for (let distance = 1; distance <= items.length; distance++) {
        const unwrappedIndex = queue.index + step * distance;
        const index = (unwrappedIndex + items.length) % items.length;
        if (index !== unwrappedIndex && repeat === 'off') return null;
        if (isPlayable(items[index] as QueueItem)) return index;
    }
    return null;
}

/** Returns null when playback stops. Repeat one affects only the end of a video, not Next. */
export function findNextIndex(queue: Queue, isPlayable: ItemPredicate): number | null {
    return findIndex(queue, 1, isPlayable);
}

/** Returns the current index when Previous restarts the current item. */
export function findPreviousIndex(
    queue: Queue,
    positionMs: number,
    isPlayable: ItemPredicate,
): number {
    if (positionMs > RESTART_THRESHOLD_MS) return queue.index;
    return findIndex(queue, -1, isPlayable) ?? queue.index;
}

export function insertAfterCurrent(queue: Queue, files: readonly VideoFile[]): Queue {
    const newItems = toItems(files, queue.nextKey);
    const insertItems = (items: readonly QueueItem[]): QueueItem[] => {
        const index = items.indexOf(getCurrentItem(queue)) + 1;
        return items.slice(0, index).concat(newItems, items.slice(index));
    };
    return {
        ...queue,
        items: insertItems(queue.items),
        unshuffledItems: queue.unshuffledItems && insertItems(queue.unshuffledItems),
        nextKey: queue.nextKey + files.length,
    };
}

export function moveItem(queue: Queue, fromIndex: number, toIndex: number): Queue {
    const items = [...queue.items];
    items.splice(toIndex, 0, ...items.splice(fromIndex, 1));
    return { ...queue, items, index: items.indexOf(getCurrentItem(queue)) };
}

/**
 * Returns null when no item is left. A removed current item is replaced by the one after it, or
 * by the last one.
 */
export function removeItems(queue: Queue, shouldRemove: ItemPredicate): Queue | null {
    const shouldKeep: ItemPredicate = (item) => !shouldRemove(item);
    const items = queue.items.filter(shouldKeep);
    if (items.length === 0) return null;
    const precedingCount = queue.items.slice(0, queue.index).filter(shouldKeep).length;
    return {
        ...queue,
        items,
        unshuffledItems: queue.unshuffledItems?.filter(shouldKeep) ?? null,
        index: Math.min(precedingCount, items.length - 1),
    };
}
