import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { decodeHTML } from 'entities/decode';
import { parseVTTTimestamp } from 'media-captions';

const REPLACEMENT_CHARACTER = '\uFFFD';
const TIMING_SEPARATOR = '-->';
const MAX_CUE_LENGTH = 1000;
const MAX_VISIBLE_CUES = 4;
/** HTML and WebVTT tags, karaoke timestamps, and ASS overrides. "a < b" is left alone. */
const MARKUP_PATTERN = /<\/?[a-z][^<>]*>|<\d[\d:.]*>|\{\\[^{}]*\}/gi;

export interface Cue {
    startMs: number;
    endMs: number;
    /** Plain text. */
    text: string;
}

/** Decodes `bytes`. A byte order mark overrides `encoding`, as in a browser. */
export function decodeSubtitles(bytes: Uint8Array, encoding = 'utf-8'): string {
    return legacyHookDecode(bytes, encoding);
}

export function hasDecodingErrors(text: string): boolean {
    return text.includes(REPLACEMENT_CHARACTER);
}

/**
 * Returns each cue's timing line followed by its text lines, for SRT and WebVTT alike. Editors add
 * and drop blank lines, so every timing line starts a cue, and the number above it is left out.
 */
function splitCueBlocks(text: string): string[][] {
    const isWebVtt = text.startsWith('WEBVTT');
    const lines = text.split(/\r\n?|\n/).map((line) => line.slice(0, MAX_CUE_LENGTH).trim());
    const isTimingLine = (index: number): boolean => !!lines[index]?.includes(TIMING_SEPARATOR);
    const blocks: string[][] = [];
    let openBlock: string[] | null = null;
    for (const [index, line] of lines.entries()) {
        if (isTimingLine(index)) {
            openBlock = [line];
            blocks.push(openBlock);
        } else if (line === '') {
            const isStrayBlank = !isWebVtt && isTimingLine(index - 1);
            if (!isStrayBlank) openBlock = null;
        } else {
            const isCueNumber = isTimingLine(index + 1) && /^\d+$/.test(line);
            if (!isCueNumber) openBlock?.push(line);
        }
    }
    return blocks;
}

/** Accepts SRT's decimal comma, and ignores the cue settings that can follow the time. */
function parseTimeMs(text: string): number | null {
    const [timestamp = ''] = text.trim().split(/\s/, 1);
    const seconds = parseVTTTimestamp(timestamp.replace(',', '.'));
    return seconds === null ? null : Math.round(seconds * 1000);
}

function toPlainText(cueText: string): string {
    const text = cueText.slice(0, MAX_CUE_LENGTH).replace(/<br\s?\/?>|\\N/g, '\n');
    return decodeHTML(text.replace(MARKUP_PATTERN, '')).trim();
}

/**
 * Skips a malformed cue and keeps the others. `parseText` of media-captions is not used, because
 * it queues every line in a stream, which takes time quadratic in the line count.
 */
export function parseCues(fileText: string): Cue[] {
    return splitCueBlocks(fileText).flatMap(([timingLine = '', ...textLines]) => {
        const [startMs = null, endMs = null] = timingLine.split(TIMING_SEPARATOR).map(parseTimeMs);
        const text = toPlainText(textLines.join('\n'));
        const isValid = startMs !== null && endMs !== null && startMs < endMs && text !== '';
        return isValid ? { startMs, endMs, text } : [];
    });
}

/** Returns the text of every cue that covers `timeMs`, one below the other. */
export function getCueText(cues: readonly Cue[], timeMs: number): string {
    return cues
        .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
        .slice(0, MAX_VISIBLE_CUES)
        .map(({ text }) => text)
        .join('\n');
}
