import { attempt } from 'es-toolkit';
import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';
import { VIDEO_EXTENSIONS } from '@/constants/formats';
import { LANGUAGE_CODES } from '@/constants/languages';
import { PREFERENCES_ID } from '@/stores/selectors';
import type { components } from '@/types/api';
import type { SyncedRecord } from '@/types/records';

export type WireRecord = components['schemas']['SyncRecord'];
export type RecordType = WireRecord['type'];

/** Ids become file names and secure store keys. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const textSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();
const quantitySchema = z.number().nonnegative().nullable();
/** Moving an item next to a malformed fractional index would throw. */
const orderSchema = z
    .string()
    .regex(/^[0-9A-Za-z]+$/)
    .refine((order) => attempt(() => generateKeyBetween(order, null))[0] === null);

const videoSchema = z.object({
    id: idSchema,
    accountId: idSchema,
    fileKey: textSchema,
    name: textSchema,
    ext: z.enum(VIDEO_EXTENSIONS),
    sizeBytes: quantitySchema,
    durationMs: quantitySchema,
    modifiedAt: timestampSchema.nullable(),
});

const liveFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.literal(false) };

const liveRecordSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('sourceAccount'),
        ...liveFields,
        data: z.object({
            provider: z.enum(['gdrive', 'onedrive', 'dropbox', 'yandex', 'webdav', 's3', 'local']),
            label: textSchema,
        }),
    }),
    z
        .object({
            type: z.literal('libraryEntry'),
            ...liveFields,
            data: z.object({ video: videoSchema, addedAt: timestampSchema }),
        })
        .refine((record) => record.id === record.data.video.id),
    z.object({
        type: z.literal('playlist'),
        ...liveFields,
        data: z.object({ name: textSchema, createdAt: timestampSchema }),
    }),
    z.object({
        type: z.literal('playlistItem'),
        ...liveFields,
        data: z.object({ playlistId: idSchema, order: orderSchema, video: videoSchema }),
    }),
    z.object({
        type: z.literal('preferences'),
        ...liveFields,
        id: z.literal(PREFERENCES_ID),
        data: z.object({
            language: z.enum(LANGUAGE_CODES),
            wifiOnly: z.boolean(),
            resume: z.boolean(),
            autoNext: z.boolean(),
            defaultRepeat: z.enum(['off', 'all', 'one']),
        }),
    }),
]);

const tombstoneSchema = z.object({
    type: z.enum(['sourceAccount', 'libraryEntry', 'playlist', 'playlistItem']),
    id: idSchema,
    updatedAt: timestampSchema,
    deleted: z.literal(true),
    data: z.null(),
});

/** The allow-list in both directions: parsing copies the listed fields and no other. */
const wireRecordSchema = z.discriminatedUnion('deleted', [liveRecordSchema, tombstoneSchema]);

/** Returns null when `value` is not a record that this release can store. */
export function parseWireRecord(value: unknown): WireRecord | null {
    return wireRecordSchema.safeParse(value).data ?? null;
}

/** Returns null when `record` is not valid on the wire. */
export function toWireRecord(type: RecordType, record: SyncedRecord<unknown>): WireRecord | null {
    const { id, updatedAt, data } = record;
    return parseWireRecord({ type, id, updatedAt, deleted: data === null, data });
}

/** An id is unique only within its type. */
export function getRecordKey(type: string, id: string): string {
    return `${type}/${id}`;
}
