import type { FileTree } from '@dev/servers/FileTree';
import type { WebDavLogin } from '@dev/servers/webdav/startWebDavServer';
import type { Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { getVideoExtension } from '@/utils/fileNames';
import { toVideo } from '@/utils/videos';

const ACCOUNT_ID = '0b9d6a52-3f0c-5c1e-8a77-5d2e9c41f6b3';

export function saveWebDavAccount(app: Services, { url, username, password }: WebDavLogin) {
    return app.sources.saveConnection(ACCOUNT_ID, 'Home NAS', {
        config: { provider: 'webdav', baseUrl: url, username },
        credentials: { password },
    });
}

/** Returns a sample file as a video of the account from `saveWebDavAccount`. */
export function getWebDavVideo(files: FileTree, path: string): Video {
    const file = files.getFile(path);
    if (!file) throw new Error(`No sample file: path=${path}`);
    return toVideo({
        accountId: ACCOUNT_ID,
        fileKey: path,
        name: path.slice(path.lastIndexOf('/') + 1),
        ext: getVideoExtension(path) ?? 'mp4',
        sizeBytes: file.content.length,
        durationMs: file.durationMs ?? null,
        modifiedAt: file.modifiedAt,
    });
}

/** Starts a download from the visible row titled `title`. */
export async function tapDownload(page: Page, title: string): Promise<void> {
    await page.getByRole('button', { name: `More actions for ${title}` }).click();
    await page.getByRole('button', { name: 'Download', exact: true }).click();
}
