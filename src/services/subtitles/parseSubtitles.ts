import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { decodeHTML } from 'entities/decode';
import { parseText } from 'media-captions';

const REPLACEMENT_CHARACTER = '\uFFFD';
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
 * SRT is WebVTT with a decimal comma, so one parser reads both, whatever the extension says.
 * Editors add and drop blank lines, so each timing line starts a cue, which loses its number.
 */
function toWebVtt(text: string): string {
    const isWebVtt = text.startsWith('WEBVTT');
    const lines = text.split(/\r\n?|\n/).map((line) => line.slice(0, MAX_CUE_LENGTH).trim());
    const cueLines = lines.flatMap((line, index) => {
        if (line.includes('-->'))
            return ['', line.replace(/(\d),(\d)/g, '$1.$2').replace('-->', ' --> ')];
        const isCueNumber = /^\d+$/.test(line) && lines[index + 1]?.includes('-->');
        const isStrayBlank = !isWebVtt && line === '' && lines[index - 1]?.includes('-->');
        return isCueNumber || isStrayBlank ? [] : [line];
    });
    return ['WEBVTT', '', ...cueLines].join('\n');
}

function toPlainText(cueText: string): string {
    const text = cueText.slice(0, MAX_CUE_LENGTH).replace(/<br\s?\/?>|\\N/g, '\n');
    return decodeHTML(text.replace(MARKUP_PATTERN, '')).trim();
}

/** Skips a malformed cue and keeps the others. */
export async function parseCues(text: string): Promise<Cue[]> {
    const { cues } = await parseText(toWebVtt(text), { type: 'vtt', errors: false });
    return cues
        .map((cue) => ({
            startMs: Math.round(cue.startTime * 1000),
            endMs: Math.round(cue.endTime * 1000),
            text: toPlainText(cue.text),
        }))
        .filter((cue) => cue.text !== '');
}

/** Returns the text of every cue that covers `timeMs`, one below the other. */
export function getCueText(cues: readonly Cue[], timeMs: number): string {
    return cues
        .filter(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs)
        .slice(0, MAX_VISIBLE_CUES)
        .map(({ text }) => text)
        .join('\n');
}
