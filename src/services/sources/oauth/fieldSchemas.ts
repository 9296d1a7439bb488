import { z } from 'zod';

import { parseDate, parseSize } from '@/services/sources/serverConnection/listingValues';

/** Providers' ids are printable ASCII. Keys join them with a slash, so an id has none. */
export const idSchema = z.string().regex(/^[!-.0-~]{1,512}$/);

/** A size or a duration, as a number or in decimal digits. Null when absent or malformed. */
export const countSchema = z.coerce.string().transform(parseSize).catch(null);

/** Zero means that the provider has not processed the video yet. */
export const durationSchema = countSchema.transform((durationMs) => durationMs || null);

/** Normalized to UTC, so that timestamps compare as text. Null when absent or malformed. */
export const timestampSchema = z.string().transform(parseDate).catch(null);
