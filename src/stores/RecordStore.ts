import { createStore } from 'zustand/vanilla';

export interface Identified {
    id: string;
}

/**
 * Immutable records by id. The map itself is mutated, so a write costs the same at any record
 * count; subscribers receive the ids that changed.
 */
export class RecordStore<Item extends Identified> {
    private readonly recordsById = new Map<string, Item>();
    private readonly lastChange = createStore<{ ids: readonly string[] }>(() => ({ ids: [] }));
    private snapshot: readonly Item[] | null = null;

    get size(): number {
        return this.recordsById.size;
    }

    get(id: string): Item | undefined {
        return this.recordsById.get(id);
    }

    /** Returns the same array until a record changes. */
    readonly getAll = (): readonly Item[] => {
        this.snapshot ??= Array.from(this.recordsById.values());
        return this.snapshot;
    };

    put(record: Item): void {
        this.putMany([record]);
    }

    putMany(records: readonly Item[]): void {
        for (const record of records) this.recordsById.set(record.id, record);
        this.publishChange(records.map((record) => record.id));
    }

    /** Merges `changes` into the record. Does nothing when `id` is absent. */
    update(id: string, changes: Partial<Item>): void {
        const record = this.get(id);
        if (record) this.put({ ...record, ...changes });
    }

    /** Deletes without a tombstone. A user's deletion of a synced record uses `RecordEditor`. */
    removeMany(ids: readonly string[]): void {
        this.publishChange(ids.filter((id) => this.recordsById.delete(id)));
    }

    readonly subscribe = (listener: (changedIds: readonly string[]) => void): (() => void) =>
        this.lastChange.subscribe(({ ids }) => listener(ids));

    private publishChange(ids: readonly string[]): void {
        if (ids.length === 0) return;
        this.snapshot = null;
        this.lastChange.setState({ ids });
    }
}
