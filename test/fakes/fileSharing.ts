import type { FileSharing } from '@/platform/fileSharing';

export interface FakeFileSharing extends FileSharing {
    sharedFiles: { fileName: string; text: string }[];
}

export function createFakeFileSharing(): FakeFileSharing {
    const sharedFiles: FakeFileSharing['sharedFiles'] = [];
    return {
        sharedFiles,
        shareJsonFile: async (fileName, text) => void sharedFiles.push({ fileName, text }),
    };
}
