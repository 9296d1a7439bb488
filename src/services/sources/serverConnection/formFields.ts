import { z } from 'zod';
import type { Translations } from '@/i18n/loadTranslations';
import type { ServerConfig } from '@/types/serverConfig';

const MAX_FIELD_LENGTH = 2048;
/** Zero-width and direction marks, which text copied from a page or a chat can carry. */
const INVISIBLE_MARKS_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const CONTROL_OR_SURROGATE_PATTERN = /[\0-\x1f\x7f\ud800-\udfff]/u;

/** The message of every issue that the form schemas report. */
export type FieldErrorCode = keyof Translations['serverForm']['fieldErrors'];

export type ReportFieldError<Values> = (field: keyof Values & string, code: FieldErrorCode) => void;

/** The output of a form schema. */
export interface ServerSubmission {
    config: ServerConfig;
    /** The password or secret key. Null keeps the stored one. */
    secret: string | null;
}

/** Text that is used exactly as typed. */
export const verbatimTextSchema = z
    .string()
    .max(MAX_FIELD_LENGTH, { error: 'tooLong' satisfies FieldErrorCode, abort: true });

/** Text without surrounding whitespace and invisible marks. */
export const cleanTextSchema = verbatimTextSchema
    .transform((text) => text.replace(INVISIBLE_MARKS_PATTERN, '').trim())
    .refine((text) => !CONTROL_OR_SURROGATE_PATTERN.test(text), {
        error: 'invalidCharacters' satisfies FieldErrorCode,
    });

export function createErrorReporter<Values>(context: z.RefinementCtx): ReportFieldError<Values> {
    return (field, code) => context.addIssue({ code: 'custom', path: [field], message: code });
}
