import { range } from 'es-toolkit';
import type { Scene } from './scenes';

const LANDSCAPE_WIDTH = 1920;
const LANDSCAPE_HEIGHT = 720;

type Random = () => number;

/** A Lehmer generator, so that every run draws the same terrain. */
function createRandom(seed: number): Random {
    let state = seed * 7919 + 104_729;
    return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Returns ridge heights by midpoint displacement. A lower `roughness` gives softer hills. */
function createRidgeHeights(
    random: Random,
    baseY: number,
    amplitude: number,
    roughness: number,
): number[] {
    let heights = range(9).map(() => baseY + (random() - 0.5) * amplitude);
    for (let level = 1; level <= 4; level += 1) {
        const displacement = amplitude * roughness ** level;
        heights = heights.flatMap((height, index, all) => {
            const next = all[index + 1];
            return next === undefined
                ? [height]
                : [height, (height + next) / 2 + (random() - 0.5) * displacement];
        });
    }
    return heights;
}

function drawRidge(random: Random, { feature }: Scene, color: string, depthIndex: number): string {
    const roughness = feature === 'dunes' ? 0.22 : 0.5;
    const heights = createRidgeHeights(
        random,
        360 + depthIndex * 78,
        190 - depthIndex * 35,
        roughness,
    );
    const step = LANDSCAPE_WIDTH / (heights.length - 1);
    const outline = heights.map((height, index) => `${index * step},${height}`).join(' ');
    const trees = heights.map((height, index) => {
        if (feature !== 'trees' || depthIndex < 2 || random() < 0.45) return '';
        const size = (8 + random() * 9) * (depthIndex - 1);
        return `<path d="M${index * step - size / 2},${height + 8} l${size / 2},${-size * 2.4} l${size / 2},${size * 2.4}z"/>`;
    });
    const base = `${LANDSCAPE_WIDTH},${LANDSCAPE_HEIGHT} 0,${LANDSCAPE_HEIGHT}`;
    return `<g fill="${color}"><polygon points="${outline} ${base}"/>${trees.join('')}</g>`;
}

function drawStars(random: Random): string {
    const drawStar = (): string =>
        `<circle cx="${random() * LANDSCAPE_WIDTH}" cy="${random() * 400}" r="${0.8 + random() * 1.6}" fill="#FFF" opacity="${0.4 + random() * 0.6}"/>`;
    return range(160).map(drawStar).join('');
}

function drawWater(random: Random, { palette }: Scene, sunX: number): string {
    const glints = range(7).map((index) => {
        const width = 150 - index * 14 + random() * 50;
        return `<rect x="${sunX - width / 2 + (random() - 0.5) * 30}" y="${588 + index * 17}" width="${width}" height="4" rx="2" fill="${palette.sun}" opacity="${0.6 - index * 0.07}"/>`;
    });
    return `<rect y="575" width="${LANDSCAPE_WIDTH}" height="145" fill="url(#water)"/>${glints.join('')}`;
}

/** Returns the SVG panorama that the scene's camera pans across. */
export function drawLandscape(scene: Scene): string {
    const random = createRandom(scene.seed);
    const { sky, sun, ridges } = scene.palette;
    const sunX = 620 + random() * 480;
    const sunY = 170 + random() * 70;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${LANDSCAPE_WIDTH}" height="${LANDSCAPE_HEIGHT}">
        <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
        <linearGradient id="water" x2="0" y2="1"><stop stop-color="${ridges[0]}"/><stop offset="1" stop-color="${sky[0]}"/></linearGradient>
        <rect width="100%" height="100%" fill="url(#sky)"/>
        ${scene.feature === 'stars' ? drawStars(random) : ''}
        <g fill="${sun}" transform="translate(${sunX} ${sunY})"><circle r="108" opacity="0.16"/><circle r="60"/></g>
        ${ridges.map((color, index) => drawRidge(random, scene, color, index)).join('')}
        ${scene.feature === 'water' ? drawWater(random, scene, sunX) : ''}
    </svg>`;
}
