import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Zero-width and direction marks, which come along with pasted text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** The zero of the Arabic-Indic, Persian and Devanagari digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966];

/** Folds full-width forms, which Chinese and Japanese keyboards type. */
function normalizeTypedText(text: string): string {
    return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

export function normalizeEmail(typedEmail: string): string {
    return normalizeTypedText(typedEmail).toLowerCase();
}

/** Catches a slip before a request is spent on it. The server applies the exact rules. */
export const emailSchema = z
    .string()
    .overwrite(normalizeEmail)
    .max(MAX_EMAIL_LENGTH, { abort: true })
    .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/);

function toAsciiDigit(character: string): string {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the code's digits from typed or pasted text, such as `Your code is 123 456.` */
export function extractCode(text: string): string {
    const asciiText = Array.from(normalizeTypedText(text), toAsciiDigit).join('');
    const [completeCode] = /\b\d{3}[\s-]?\d{3}\b/.exec(asciiText) ?? [];
    return (completeCode ?? asciiText).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
