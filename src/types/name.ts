import { z } from 'zod';
import { countCodePoints } from '@/utils/text';

export const MAX_NAME_LENGTH = 80;

/**
 * A playlist's name or a source's label. The server counts code points, so this does too, and
 * refuses NUL and unpaired surrogates.
 */
export const nameSchema = z
    .string()
    .overwrite((name) => name.replace(/[\p{Cc}\ud800-\udfff]+/gu, ' '))
    .trim()
    .min(1)
    .refine((name) => countCodePoints(name) <= MAX_NAME_LENGTH);
