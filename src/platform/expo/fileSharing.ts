import type { FileSharing } from '@/platform/fileSharing';

export function createExpoFileSharing(): FileSharing {
    return {};
}
