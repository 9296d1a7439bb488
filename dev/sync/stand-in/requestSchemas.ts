import { z } from 'zod';
import { LANGUAGE_CODES } from '@/constants/languages';
import { countCodePoints } from '@/utils/text';
import { StandInError } from './StandInError';

// These schemas mirror the server's and share nothing with the client's, whose output they check.

const MAX_RECORD_COUNT = 1000;

function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .min(1)
        .refine((text) => countCodePoints(text) <= maxLength && !/[\0\p{Cs}]/u.test(text));
}

const idSchema = createTextSchema(64);
const timestampSchema = z.iso.datetime();
const videoSchema = z.strictObject({
    id: idSchema,
    accountId: idSchema,
    fileKey: createTextSchema(4096),
    name: createTextSchema(1024),
    ext: z.string().max(16),
    sizeBytes: z.number().nonnegative().nullable(),
    durationMs: z.number().nonnegative().nullable(),
    modifiedAt: timestampSchema.nullable(),
});

const liveFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.literal(false) };
const liveRecordSchema = z.discriminatedUnion('type', [
    z.strictObject({
        ...liveFields,
        type: z.literal('sourceAccount'),
        data: z.strictObject({
            provider: z.enum(['gdrive', 'onedrive', 'dropbox', 'yandex', 'webdav', 's3', 'local']),
            label: createTextSchema(80),
        }),
    }),
    z.strictObject({
        ...liveFields,
        type: z.literal('libraryEntry'),
        data: z.strictObject({ video: videoSchema, addedAt: timestampSchema }),
    }),
    z.strictObject({
        ...liveFields,
        type: z.literal('playlist'),
        data: z.strictObject({ name: createTextSchema(80), createdAt: timestampSchema }),
    }),
    z.strictObject({
        ...liveFields,
        type: z.literal('playlistItem'),
        data: z.strictObject({
            playlistId: idSchema,
            order: createTextSchema(1024),
            video: videoSchema,
        }),
    }),
    z.strictObject({
        ...liveFields,
        id: z.literal('preferences'),
        type: z.literal('preferences'),
        data: z.strictObject({
            language: z.enum(LANGUAGE_CODES),
            wifiOnly: z.boolean(),
            resume: z.boolean(),
            autoNext: z.boolean(),
            defaultRepeat: z.enum(['off', 'all', 'one']),
        }),
    }),
]);
const tombstoneSchema = z.strictObject({
    ...liveFields,
    deleted: z.literal(true),
    type: z.enum(['sourceAccount', 'libraryEntry', 'playlist', 'playlistItem', 'preferences']),
    data: z.null(),
});

export const pushRequestSchema = z.strictObject({
    backupId: idSchema.nullish(),
    records: z
        .array(z.discriminatedUnion('deleted', [liveRecordSchema, tombstoneSchema]))
        .max(MAX_RECORD_COUNT),
});

export const pullQuerySchema = z.object({
    since: timestampSchema.optional(),
    backupId: idSchema.optional(),
    limit: z.coerce.number().int().min(1).max(MAX_RECORD_COUNT).default(MAX_RECORD_COUNT),
});

const emailSchema = z.string().trim().toLowerCase().pipe(z.email());

export const codeRequestSchema = z.strictObject({
    email: emailSchema,
    language: z.enum(LANGUAGE_CODES).optional(),
});

export const verifyRequestSchema = z.strictObject({
    email: emailSchema,
    code: z.string().regex(/^\d{6}$/),
});

/** Throws a 422 that lists each invalid field by its dotted path. */
export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
    const result = schema.safeParse(input);
    if (result.success) return result.data;
    const errors = result.error.issues.flatMap((issue) => {
        const paths =
            issue.code === 'unrecognized_keys'
                ? issue.keys.map((key) => [...issue.path, key])
                : [issue.path];
        return paths.map((path) => [path.join('.'), [issue.message]]);
    });
    throw new StandInError(422, 'validation_failed', Object.fromEntries(errors));
}
