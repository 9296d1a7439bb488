export const SUBTITLE_FONT_SIZES = { small: 13, medium: 16, large: 20, extraLarge: 25 } as const;

export const SUBTITLE_DELAY_STEP_MS = 250;

/** WHATWG encoding labels, by the script that each one serves. */
export const SUBTITLE_ENCODINGS = {
    'windows-1252': 'western',
    'windows-1250': 'centralEuropean',
    'windows-1254': 'turkish',
    'windows-1251': 'cyrillic',
    'windows-1253': 'greek',
    'windows-1256': 'arabic',
    'windows-1255': 'hebrew',
    gb18030: 'simplifiedChinese',
    big5: 'traditionalChinese',
    shift_jis: 'japanese',
    'euc-kr': 'korean',
    'windows-874': 'thai',
    'utf-8': 'unicode',
} as const;
