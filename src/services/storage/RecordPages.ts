import type { Identified, RecordStore } from '@/stores/RecordStore';
import type { WriteQueue } from './WriteQueue';

/**
 * Persists a record store as rows of at most `pageSize` records, so a write costs one page
 * whatever the record count. An id keeps its page until the next launch, even after deletion:
 * a record never moves between rows, so an interrupted batch cannot duplicate or drop it.
 */
export class RecordPages {
    private readonly idsByPage: string[][] = [];
    private readonly pageIndexById = new Map<string, number>();
    private firstOpenPageIndex = 0;

    constructor(
        private readonly keyPrefix: string,
        private readonly store: RecordStore<Identified>,
        private readonly pageSize: number,
    ) {}

    loadPage(pageIndex: number, records: readonly Identified[]): void {
        const ids = records.map((record) => record.id);
        for (const id of ids) this.pageIndexById.set(id, pageIndex);
        this.idsByPage[pageIndex] = ids;
        this.store.putMany(records);
    }

    persistChanges(writeQueue: WriteQueue): void {
        this.store.subscribe((changedIds) => {
            const changedPageIndexes = new Set(
                changedIds.map((id) => this.pageIndexById.get(id) ?? this.assignPage(id)),
            );
            for (const pageIndex of changedPageIndexes) {
                writeQueue.scheduleWrite(`${this.keyPrefix}${pageIndex}`, () =>
                    this.serializePage(pageIndex),
                );
            }
        });
    }

    private assignPage(id: string): number {
        while ((this.idsByPage[this.firstOpenPageIndex]?.length ?? 0) >= this.pageSize) {
            this.firstOpenPageIndex += 1;
        }
        (this.idsByPage[this.firstOpenPageIndex] ??= []).push(id);
        this.pageIndexById.set(id, this.firstOpenPageIndex);
        return this.firstOpenPageIndex;
    }

    private serializePage(pageIndex: number): string {
        const ids = this.idsByPage[pageIndex] ?? [];
        return JSON.stringify(ids.flatMap((id) => this.store.get(id) ?? []));
    }
}
