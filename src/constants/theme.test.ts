import { PLACEHOLDER_GRADIENTS, PROVIDER_COLORS, THEME_COLORS } from './theme';

const PAGE_TOKENS = ['background', 'groupedBackground', 'surface', 'fill'];
const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'accentText', 'success', 'warning', 'danger'];
const TINT_TOKENS = ['accentTint', 'successTint', 'warningTint', 'dangerTint'];
const TEXT_PAIRS = [
    ...TEXT_TOKENS.flatMap((text) => PAGE_TOKENS.map((page) => [text, page])),
    ...TINT_TOKENS.map((tint) => ['textPrimary', tint]),
    ['accentText', 'accentTint'],
    ['success', 'successTint'],
    ['warning', 'warningTint'],
    ['danger', 'dangerTint'],
    ['onAccent', 'accent'],
    ['onInverse', 'inverse'],
    ['onVideo', 'video'],
];

/** WCAG 2.2 relative luminance. */
function getLuminance(color) {
    const [red, green, blue] = [1, 3, 5].map((index) => {
        const channel = parseInt(color.slice(index, index + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
    const luminances = [getLuminance(first), getLuminance(second)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
    test.each(TEXT_PAIRS)('%s on %s has AA contrast', (text, background) => {
        const colors = THEME_COLORS[scheme];

        expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
    });
});

test.each([...Object.values(PROVIDER_COLORS), ...PLACEHOLDER_GRADIENTS.flat()])(
    'white on %s has AA contrast',
    (color) => {
        expect(getContrastRatio('#FFFFFF', color)).toBeGreaterThanOrEqual(4.5);
    },
);
