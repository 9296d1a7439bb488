import type { FileSharing } from '@/platform/fileSharing';

/** Stands in for the share sheet with a browser download. */
export function createBrowserFileSharing(): FileSharing {
    return {
        async shareJsonFile(fileName, text) {
            const link = document.createElement('a');
            link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
            link.download = fileName;
            link.click();
            URL.revokeObjectURL(link.href);
        },
    };
}
