import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createExpoFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');

test('shares the text as a JSON file with the given name', async () => {
    await createExpoFileSharing().shareJsonFile('backup.json', '{"name":"Trips"}');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/backup\.json$/), {
        mimeType: 'application/json',
        UTI: 'public.json',
    });
    expect(await getSharedFile().text()).toBe('{"name":"Trips"}');
});

test('deletes the previous export', async () => {
    const fileSharing = createExpoFileSharing();
    await fileSharing.shareJsonFile('first.json', '{}');
    const firstFile = getSharedFile();

    await fileSharing.shareJsonFile('second.json', '{}');

    expect(firstFile.exists).toBe(false);
});
