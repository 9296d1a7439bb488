/** Draws the app icons and the splash image into assets/images. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { THEME_COLORS } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const { accent, accentText, onAccent } = THEME_COLORS.dark;

const BACKGROUND = `
    <linearGradient id="night" x2="0" y2="1"><stop stop-color="#2A1140"/><stop offset="1" stop-color="#09060F"/></linearGradient>
    <rect width="1024" height="1024" fill="url(#night)"/>`;

/** A ring that opens like a cove, around a play symbol. */
function drawMark(scale: number, ringPaint = 'url(#ring)'): string {
    return `
    <linearGradient id="ring" x2="0.4" y2="1"><stop stop-color="${accentText}"/><stop offset="1" stop-color="${accent}"/></linearGradient>
    <g transform="translate(512 512) scale(${scale}) translate(22 0)" stroke-linecap="round" stroke-linejoin="round">
        <path d="M205-183A275 275 0 1 0 205 183" fill="none" stroke="${ringPaint}" stroke-width="116"/>
        <path d="M-58-96 112 0-58 96z" fill="${onAccent}" stroke="${onAccent}" stroke-width="44"/>
    </g>`;
}

/** Android masks an adaptive icon to its central 66%, so the mark is smaller there. */
const IMAGES = {
    icon: BACKGROUND + drawMark(1),
    'android-icon-background': BACKGROUND,
    'android-icon-foreground': drawMark(0.68),
    'android-icon-monochrome': drawMark(0.68, onAccent),
    'splash-icon': drawMark(1),
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), new Resvg(svg).render().asPng());
}
