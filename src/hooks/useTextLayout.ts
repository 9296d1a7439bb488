import { useWindowDimensions } from 'react-native';

/** In points at the default text size. */
const MIN_REGULAR_WIDTH = 360;
const MIN_LARGE_FONT_SCALE = 1.5;

interface TextLayout {
    /** A line holds few characters, because the screen is small or the text is enlarged. */
    isNarrow: boolean;
    isTextLarge: boolean;
    /** The width of the thumbnail in a list row. */
    thumbnailWidth: number;
}

/** Tells rows and headers when to give up space to their text. */
export function useTextLayout(): TextLayout {
    const { width, fontScale } = useWindowDimensions();
    const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
    return {
        isNarrow,
        isTextLarge: fontScale >= MIN_LARGE_FONT_SCALE,
        thumbnailWidth: isNarrow ? 96 : 120,
    };
}
