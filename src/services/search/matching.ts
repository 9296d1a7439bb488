import type { VideoFile } from '@/types/video';
import { foldText } from '@/utils/naturalOrder';

export interface SearchableVideo {
    video: VideoFile;
    /** Null until the first search. */
    searchText: string | null;
}

/** Letters that Unicode does not decompose, and that people type without their stroke or tail. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ς: 'σ',
};
/** Those letters, then the Arabic tatweel and vowel marks and the Devanagari nukta. */
const FOLDED_CHARACTERS = /[ßæœøłđς]|\u0640|[\u064b-\u065f]|\u0670|\u093c/g;
const TERM_SEPARATORS = /[\s\p{P}]+/u;

function toSearchText(text: string): string {
    return foldText(text).replace(
        FOLDED_CHARACTERS,
        (character) => LETTER_REPLACEMENTS[character] ?? '',
    );
}

export function toSearchTerms(query: string): string[] {
    return toSearchText(query).split(TERM_SEPARATORS).filter(Boolean);
}

export function getSearchText(item: SearchableVideo): string {
    return (item.searchText ??= toSearchText(item.video.name));
}

export interface VideoFilter {
    /** A name must contain every term, in any order. From `toSearchTerms`. */
    terms: readonly string[];
    /** Null for every account. */
    accountId: string | null;
}

export function filterVideos<Item extends SearchableVideo>(
    items: readonly Item[],
    { terms, accountId }: VideoFilter,
): readonly Item[] {
    let matches = items;
    if (accountId !== null) matches = matches.filter(({ video }) => video.accountId === accountId);
    for (const term of terms) {
        matches = matches.filter((item) => (item.searchText ?? getSearchText(item)).includes(term));
    }
    return matches;
}
