import languageNames from 'iso-639-1';
import { iso6392BTo1, iso6392TTo1 } from 'iso-639-2';
import { getBaseName, getExtension, isSubtitleFileName } from '@/utils/fileNames';

const SDH_SUFFIXES = new Set(['sdh', 'cc', 'hi']);
const THREE_LETTER_CODES = new Map(Object.entries({ ...iso6392BTo1, ...iso6392TTo1 }));

/** What a sidecar's name says about it. */
export interface SidecarTraits {
    /** An ISO 639-1 code, or null when the name has no language suffix. */
    language: string | null;
    isForced: boolean;
    /** For the deaf and hard of hearing. */
    isSdh: boolean;
    extension: string;
}

function normalizeName(name: string): string {
    return name.normalize('NFC').toLowerCase();
}

/** Reads `en`, `pt-BR`, `ger` or `English`. */
function parseLanguage(suffix: string): string | null {
    const [code = ''] = suffix.split(/[-_]/);
    if (languageNames.validate(code)) return code;
    return THREE_LETTER_CODES.get(code) ?? (languageNames.getCode(suffix) || null);
}

/**
 * Returns null unless `fileName` is `baseName`, then known suffixes, then a subtitle extension.
 * An unknown suffix can be part of another video's name, as in "Ep 1.5.srt" beside "Ep 1.mkv".
 */
export function matchSidecarName(baseName: string, fileName: string): SidecarTraits | null {
    if (!isSubtitleFileName(fileName)) return null;
    const prefix = `${normalizeName(baseName)}.`;
    const stem = `${normalizeName(getBaseName(fileName))}.`;
    if (!stem.startsWith(prefix)) return null;

    const traits: SidecarTraits = {
        language: null,
        isForced: false,
        isSdh: false,
        extension: getExtension(fileName),
    };
    for (const suffix of stem.slice(prefix.length).split('.').filter(Boolean)) {
        // The first `hi` is Hindi. After a language it means "hearing impaired".
        const language =
            traits.language === null && suffix !== 'sdh' ? parseLanguage(suffix) : null;
        if (language) traits.language = language;
        else if (suffix === 'forced') traits.isForced = true;
        else if (SDH_SUFFIXES.has(suffix)) traits.isSdh = true;
        else if (suffix !== 'default') return null;
    }
    return traits;
}

/** The inverse of `matchSidecarName`. */
export function formatSidecarName(baseName: string, traits: SidecarTraits): string {
    const { language, isForced, isSdh, extension } = traits;
    return [baseName, language, isForced && 'forced', isSdh && 'sdh', extension]
        .filter(Boolean)
        .join('.');
}

/** Returns the language's name in that language. */
export function getLanguageName(language: string): string {
    return languageNames.getNativeName(language) || language;
}
