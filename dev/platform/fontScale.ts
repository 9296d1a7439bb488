import { Dimensions } from 'react-native';
import { TEXT_STYLES } from '@/constants/theme';
import { deviceControls } from './deviceControls';

/** The rules match the inline styles that react-native-web writes for the app's text. */
function createScaledTextRules(fontScale: number): string {
    const rules = Object.values(TEXT_STYLES).map(({ fontSize, lineHeight, maxScale }) => {
        const scale = Math.min(fontScale, maxScale);
        return `[style*="Inter_"][style*="font-size: ${fontSize}px"] {
            font-size: ${fontSize * scale}px !important;
            line-height: ${lineHeight * scale}px !important;
        }`;
    });
    return rules.join('\n');
}

/**
 * Stands in for the system text size, which a browser lacks. As on a phone, each text style grows
 * up to its `maxScale`, icons keep their size, and `useWindowDimensions` reports the scale.
 */
export function startFontScaleSimulation(): void {
    const styleElement = document.head.appendChild(document.createElement('style'));
    Dimensions.addEventListener('change', () => {
        Dimensions.get('window').fontScale = deviceControls.getState().fontScale;
    });

    function applyFontScale(): void {
        const { fontScale } = deviceControls.getState();
        styleElement.textContent = fontScale === 1 ? '' : createScaledTextRules(fontScale);
        visualViewport?.dispatchEvent(new Event('resize'));
    }

    deviceControls.subscribe(applyFontScale);
    applyFontScale();
}
