import { test } from '@test/e2e/support/fixtures';
import { getButton } from '@test/e2e/support/locators';
import { openLibraryWith, playVideo, TRIP_PATHS } from '@test/e2e/support/player';
import { captureScreen } from './support/capture';

const [DOLOMITES_PATH, LAKE_PATH] = TRIP_PATHS;
const DARK_ONLY = { schemes: ['dark' as const] };

test('cues and the sheet', async ({ page, servers }) => {
    await openLibraryWith(page, servers);
    await playVideo(page, DOLOMITES_PATH);
    await page.getByText('The second day').waitFor();
    await getButton(page, 'Pause').click();
    await captureScreen(page, 'cue', DARK_ONLY);

    await getButton(page, 'Subtitles').click();
    await captureScreen(page, 'sheet', DARK_ONLY);
});

test('no subtitles', async ({ page, servers }) => {
    await openLibraryWith(page, servers);
    await playVideo(page, LAKE_PATH);
    await getButton(page, 'Subtitles').click();
    await page.getByText('No subtitles found').waitFor();
    await captureScreen(page, 'none', DARK_ONLY);
});

test('encoding', async ({ page, servers, files }) => {
    const content = Buffer.from('00:00:00,000 --> 00:01:30,000\nCaf\xe9', 'latin1');
    files.putFile({ path: 'Trips/Lake crossing.srt', content, modifiedAt: '2026-08-14T10:00:00Z' });
    await openLibraryWith(page, servers);
    await playVideo(page, LAKE_PATH);
    await getButton(page, 'Subtitles').click();
    await page.getByRole('radio', { name: 'Turkish' }).waitFor();
    await captureScreen(page, 'encoding', DARK_ONLY);
});
