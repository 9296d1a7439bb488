import { kebabCase, mapKeys } from 'es-toolkit';
import { createContext, use } from 'react';
import { create as createTailwind, plugin, type TailwindFn } from 'twrnc';
import { THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export interface Theme {
    scheme: ColorScheme;
    colors: ThemeColors;
    /** Knows the color tokens in kebab case (`bg-fill`, `bg-danger-tint`, `border-border`). */
    tw: TailwindFn;
}

const SPACING_UNIT = 4;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 16];
const DIRECTIONAL_PROPERTIES = {
    ms: 'marginStart',
    me: 'marginEnd',
    ps: 'paddingStart',
    pe: 'paddingEnd',
    start: 'start',
    end: 'end',
};

/** Adds `ms-2`, `-me-3`, `ps-4`, `end-0` and the like, which twrnc lacks. */
const directionalUtilities = plugin(({ addUtilities }) => {
    const utilities = Object.entries(DIRECTIONAL_PROPERTIES).flatMap(([prefix, property]) =>
        SPACING_STEPS.flatMap((step) => [
            [`${prefix}-${step}`, { [property]: step * SPACING_UNIT }],
            [`-${prefix}-${step}`, { [property]: -step * SPACING_UNIT }],
        ]),
    );
    // twrnc keeps only the last call's utilities.
    addUtilities(Object.fromEntries(utilities));
});

function createTheme(scheme: ColorScheme): Theme {
    const colors = THEME_COLORS[scheme];
    const tw = createTailwind({
        theme: { colors: mapKeys(colors, (_color, token) => kebabCase(token)) },
        plugins: [directionalUtilities],
    });
    return { scheme, colors, tw };
}

export const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

/** A screen that is always dark provides `THEMES.dark`. */
export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
    return use(ThemeContext);
}
