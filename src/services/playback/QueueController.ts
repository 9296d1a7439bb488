import { randomInt, shuffle } from 'es-toolkit';
import type { Stores } from '@/stores/createStores';
import type { PlaybackStores } from '@/stores/playbackStore';
import { getPreferences } from '@/stores/selectors';
import type { Queue, QueueItem } from '@/types/playback';
import type { RepeatMode } from '@/types/records';
import type { VideoFile } from '@/types/video';
import { createAvailabilityTest } from './availability';
import * as rules from './queue';

const NEXT_REPEAT_MODE: Record<RepeatMode, RepeatMode> = { off: 'all', all: 'one', one: 'off' };

export interface QueueOptions {
    title: string | null;
    /** Without it, playback starts at the first available file, or a random one under shuffle. */
    startIndex?: number;
    shuffle?: boolean;
}

/** Applies the queue rules to the store and keeps `nextIndex` true. It starts no playback. */
export class QueueController {
    /** Items that have failed since a video last played. The queue passes over them. */
    private readonly failedItems = new Set<QueueItem>();

    constructor(
        private readonly appStores: Stores,
        private readonly state: PlaybackStores['state'],
    ) {}

    getCurrentItem(): QueueItem | null {
        const { queue } = this.state.getState();
        return queue && rules.getCurrentItem(queue);
    }

    replaceQueue(files: readonly VideoFile[], options: QueueOptions): void {
        const index = options.startIndex ?? this.chooseStartIndex(files, options.shuffle);
        const queue = rules.createQueue(files, index, getPreferences(this.appStores).defaultRepeat);
        this.failedItems.clear();
        this.state.setState({ title: options.title });
        this.setQueue(options.shuffle ? rules.shuffleQueue(queue, shuffle) : queue);
    }

    clearQueue(): void {
        this.setQueue(null);
    }

    setIndex(index: number): void {
        this.updateQueue((queue) => ({ ...queue, index }));
    }

    findPreviousIndex(positionMs: number): number | null {
        const { queue } = this.state.getState();
        return queue && rules.findPreviousIndex(queue, positionMs, this.createPlayabilityTest());
    }

    /** Call when the availability of an item may have changed. */
    refreshNextIndex(): number | null {
        this.updateQueue((queue) => queue);
        return this.state.getState().nextIndex;
    }

    recordOutcome(hasFailed: boolean): void {
        const item = this.getCurrentItem();
        if (hasFailed && item) this.failedItems.add(item);
        else this.failedItems.clear();
        this.refreshNextIndex();
    }

    toggleShuffle(): void {
        this.updateQueue((queue) =>
            queue.unshuffledItems
                ? rules.unshuffleQueue(queue)
                : rules.shuffleQueue(queue, shuffle),
        );
    }

    cycleRepeatMode(): void {
        this.updateQueue((queue) => ({ ...queue, repeat: NEXT_REPEAT_MODE[queue.repeat] }));
    }

    insertAfterCurrent(files: readonly VideoFile[]): void {
        this.updateQueue((queue) => rules.insertAfterCurrent(queue, files));
    }

    moveItem(fromIndex: number, toIndex: number): void {
        this.updateQueue((queue) => rules.moveItem(queue, fromIndex, toIndex));
    }

    removeItems(shouldRemove: rules.ItemPredicate): void {
        this.updateQueue((queue) => rules.removeItems(queue, shouldRemove));
    }

    private chooseStartIndex(files: readonly VideoFile[], isShuffled = false): number {
        const isAvailable = createAvailabilityTest(this.appStores);
        const indexes = files.flatMap((file, index) => (isAvailable(file) ? index : []));
        return indexes[isShuffled && indexes.length > 0 ? randomInt(indexes.length) : 0] ?? 0;
    }

    private createPlayabilityTest(): rules.ItemPredicate {
        const isAvailable = createAvailabilityTest(this.appStores);
        return (item) => !this.failedItems.has(item) && isAvailable(item.file);
    }

    private updateQueue(update: (queue: Queue) => Queue | null): void {
        const { queue } = this.state.getState();
        if (queue) this.setQueue(update(queue));
    }

    private setQueue(queue: Queue | null): void {
        const nextIndex = queue && rules.findNextIndex(queue, this.createPlayabilityTest());
        this.state.setState({ queue, nextIndex });
    }
}
