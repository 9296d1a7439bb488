import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '@/platform/fileSharing';

export function createExpoFileSharing(): FileSharing {
    return {
        async shareJsonFile(fileName, text) {
            // On Android the receiving app reads the file after the sheet closes, so a file is
            // deleted only by the next export or by the system.
            const directory = new Directory(Paths.cache, 'exports');
            if (directory.exists) directory.delete();
            directory.create();
            const file = new File(directory, fileName);
            file.write(text);
            await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
        },
    };
}
