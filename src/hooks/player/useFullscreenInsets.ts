import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_SIDE_PADDING = 16;
const MIN_VERTICAL_PADDING = 8;

interface FullscreenInsets {
    paddingTop: number;
    paddingBottom: number;
    paddingHorizontal: number;
}

/** Padding that clears the camera cutout on either side and keeps the controls centred. */
export function useFullscreenInsets(): FullscreenInsets {
    const insets = useSafeAreaInsets();
    return {
        paddingTop: Math.max(insets.top, MIN_VERTICAL_PADDING),
        paddingBottom: Math.max(insets.bottom, MIN_VERTICAL_PADDING),
        paddingHorizontal: Math.max(insets.left, insets.right, MIN_SIDE_PADDING),
    };
}
