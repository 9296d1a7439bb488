/** Draws and encodes the committed sample videos and their thumbnails. Needs ffmpeg on PATH. */
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { getExtension } from '@/utils/fileNames';
import { drawLandscape } from './drawLandscape';
import { getThumbnailPath, SAMPLE_DIRECTORY } from './loadSampleFiles';
import { SCENES, type Scene } from './scenes';

const FRAME_RATE = 12;
const PAN_PERIOD_SECONDS = 120;
const H264_OPTIONS = '-c:v libx264 -preset veryfast -crf 27 -g 120 -c:a aac -b:a 12k';
const ISO_MEDIA_OPTIONS = `${H264_OPTIONS} -movflags +faststart`;
const ENCODER_OPTIONS: Record<string, string> = {
    mkv: H264_OPTIONS,
    ts: H264_OPTIONS,
    webm: '-c:v libvpx -b:v 80k -c:a libopus -b:a 12k',
    avi: '-c:v mpeg4 -q:v 8 -c:a libmp3lame -b:a 16k',
    flv: '-c:v flv -q:v 8 -c:a libmp3lame -ar 22050 -b:a 16k',
    wmv: '-c:v wmv2 -q:v 8 -c:a wmav2 -b:a 32k',
};

function runFfmpeg(image: Buffer, options: string, outputPath: string): void {
    mkdirSync(path.dirname(outputPath), { recursive: true });
    const commandArguments = `-v error -y -framerate ${FRAME_RATE} -i pipe: ${options}`.split(' ');
    execFileSync('ffmpeg', [...commandArguments, outputPath], { input: image });
}

function encodeScene(scene: Scene): void {
    const image = new Resvg(drawLandscape(scene), { font: { loadSystemFonts: false } })
        .render()
        .asPng();
    const panOffset = `(iw-ow)*(0.3-0.3*cos(2*PI*t/${PAN_PERIOD_SECONDS}+0.8))`;
    const crop = `crop=1280:720:'${panOffset}':0:exact=1`;
    const frameSize = scene.durationSeconds > 10 ? '640:360' : '320:180';
    const videoOptions = [
        '-f lavfi -i anoisesrc=color=brown:amplitude=0.05:sample_rate=16000:seed=1',
        `-vf format=yuv420p,loop=-1:1,${crop},scale=${frameSize} -t ${scene.durationSeconds}`,
        ENCODER_OPTIONS[getExtension(scene.path)] ?? ISO_MEDIA_OPTIONS,
    ];
    runFfmpeg(image, videoOptions.join(' '), path.join(SAMPLE_DIRECTORY, scene.path));
    runFfmpeg(image, `-vf ${crop},scale=480:270 -q:v 4`, getThumbnailPath(scene));
}

SCENES.forEach(encodeScene);
