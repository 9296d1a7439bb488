import { VIDEO_EXTENSIONS } from '@/constants/formats';

export interface Palette {
    sky: [top: string, horizon: string];
    sun: string;
    /** From far to near. */
    ridges: string[];
}

export interface Scene {
    /** Relative to the sample directory. The extension selects the encoding. */
    path: string;
    durationSeconds: number;
    palette: Palette;
    /** Seeds the terrain. */
    seed: number;
    feature?: 'stars' | 'trees' | 'water' | 'dunes';
}

const PALETTES = {
    dusk: {
        sky: ['#2E1157', '#E0695A'],
        sun: '#FFD98E',
        ridges: ['#A04F62', '#7E3D5E', '#5A2C58', '#35194A'],
    },
    lake: {
        sky: ['#0F4F8F', '#8ACBE6'],
        sun: '#FFF3C4',
        ridges: ['#58A0C0', '#337C9E', '#1B5975'],
    },
    desert: {
        sky: ['#F59E5B', '#FDE6C2'],
        sun: '#FFFFFF',
        ridges: ['#E5AE7C', '#CF8A52', '#AE6532', '#7E431E'],
    },
    forest: {
        sky: ['#17695F', '#C4DFA8'],
        sun: '#FFFBD6',
        ridges: ['#7BAE84', '#4F8A68', '#2B6349', '#103A2C'],
    },
    night: {
        sky: ['#050A24', '#22407F'],
        sun: '#EAF0FF',
        ridges: ['#1A3063', '#12224A', '#0B1633', '#050A1C'],
    },
    dawn: {
        sky: ['#5B3A91', '#F7B6CF'],
        sun: '#FFF0F5',
        ridges: ['#C58BB8', '#A06AA3', '#784C8B', '#48306A'],
    },
    snow: {
        sky: ['#3C6CA8', '#D5E5F5'],
        sun: '#FFFFFF',
        ridges: ['#EEF4FB', '#A9C1DD', '#6A8DB8', '#2F4F78'],
    },
    ember: {
        sky: ['#3A0F2A', '#F0803C'],
        sun: '#FFE08A',
        ridges: ['#A8483A', '#7C3034', '#52202E', '#2A1020'],
    },
    harbour: {
        sky: ['#1D3557', '#F4A77A'],
        sun: '#FFE9B8',
        ridges: ['#8A7488', '#565577', '#303B5E'],
    },
} satisfies Record<string, Palette>;

const FOOTAGE: Omit<Scene, 'seed'>[] = [
    { path: 'Trips/Dolomites, day 2.mp4', durationSeconds: 600, palette: PALETTES.dusk },
    {
        path: 'Trips/Lake crossing.mp4',
        durationSeconds: 94,
        palette: PALETTES.lake,
        feature: 'water',
    },
    { path: 'Trips/Summit.mp4', durationSeconds: 48, palette: PALETTES.snow },
    {
        path: 'Trips/Morocco/Desert road at noon.mp4',
        durationSeconds: 72,
        palette: PALETTES.desert,
        feature: 'dunes',
    },
    {
        path: 'Family/Forest walk with the kids.mp4',
        durationSeconds: 65,
        palette: PALETTES.forest,
        feature: 'trees',
    },
    {
        path: 'Family/Festival night.mp4',
        durationSeconds: 41,
        palette: PALETTES.ember,
        feature: 'trees',
    },
    {
        path: 'Night sky time-lapse.mp4',
        durationSeconds: 55,
        palette: PALETTES.night,
        feature: 'stars',
    },
    { path: 'Pink morning.mp4', durationSeconds: 38, palette: PALETTES.dawn },
    {
        path: 'Harbour at dusk.mp4',
        durationSeconds: 44,
        palette: PALETTES.harbour,
        feature: 'water',
    },
];

const FORMAT_CLIPS = VIDEO_EXTENSIONS.map((extension, index) => ({
    path: `Formats/Clip.${extension}`,
    durationSeconds: 3,
    palette: (FOOTAGE[index] ?? { palette: PALETTES.dawn }).palette,
}));

export const SCENES: Scene[] = [...FOOTAGE, ...FORMAT_CLIPS].map((scene, index) => ({
    ...scene,
    seed: index + 1,
}));
