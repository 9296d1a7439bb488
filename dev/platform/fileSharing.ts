import type { FileSharing } from '@/platform/fileSharing';

export function createBrowserFileSharing(): FileSharing {
    return {};
}
