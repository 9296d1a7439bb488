import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openLibraryWith, playVideo, TRIP_PATHS } from './support/player';

const [DOLOMITES_PATH, LAKE_PATH] = TRIP_PATHS;

test("shows the sidecar in the app's language, and switches to another", async ({
    page,
    servers,
}) => {
    await openLibraryWith(page, servers);
    await playVideo(page, DOLOMITES_PATH);
    await expect(page.getByText('The second day starts above the tree line.')).toBeVisible();
    await getButton(page, 'Pause').click();

    await getButton(page, 'Subtitles').click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();

    await expect(page.getByText('Der zweite Tag beginnt über der Baumgrenze.')).toBeVisible();
});

test('decodes a file that is not UTF-8 with the encoding that the user picks', async ({
    page,
    servers,
    files,
}) => {
    const content = Buffer.from('1\r\n00:00:00,000 --> 00:01:30,000\r\nI\xfe\xfdk\r\n', 'latin1');
    files.putFile({ path: 'Trips/Lake crossing.srt', content, modifiedAt: '2026-08-14T10:00:00Z' });
    await openLibraryWith(page, servers);
    await playVideo(page, LAKE_PATH);
    await expect(page.getByText('Choose a text encoding')).toBeVisible();

    await getButton(page, 'Subtitles').click();
    await page.getByRole('radio', { name: 'Turkish' }).click();

    await expect(page.getByText('Işık')).toBeVisible();
});
