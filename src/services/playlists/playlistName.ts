import { z } from 'zod';
import { countCodePoints } from '@/utils/text';

export const MAX_PLAYLIST_NAME_LENGTH = 80;

export type PlaylistNameError = 'empty' | 'tooLong';

/** Pasted text can hold line breaks, tabs and other control characters. */
const CONTROL_CHARACTER_RUNS = /\p{Cc}+/gu;

/** Each issue's message is a `PlaylistNameError`. */
export const playlistNameSchema = z
    .string()
    .overwrite((name) => name.replace(CONTROL_CHARACTER_RUNS, ' ').trim())
    .min(1, 'empty')
    .refine((name) => countCodePoints(name) <= MAX_PLAYLIST_NAME_LENGTH, 'tooLong');
