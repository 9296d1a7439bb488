import type { StandIns } from '@dev/servers/startStandIns';
import type { Page } from '@playwright/test';
import type { Services } from '@/services/createServices';
import { connectOAuthAccount } from '@/services/sources/oauth/connectOAuthAccount';
import type { Breadcrumb } from '@/types/directory';
import type { OAuthProviderId } from '@/types/source';
import type { Video } from '@/types/video';
import { getBaseName } from '@/utils/fileNames';
import { toVideo, toVideoFile } from '@/utils/videos';
import { saveWebDavAccount, WEBDAV_ACCOUNT_ID } from './sources';

export interface ListedAccount {
    accountId: string;
    /** `title` is a sample's file name without its extension. */
    getVideo(title: string): Video;
}

async function listVideos(
    app: Services,
    accountId: string,
    breadcrumbs: Breadcrumb[] = [],
): Promise<Video[]> {
    const { entries } = await app.directories.refreshListing({ accountId, breadcrumbs });
    const videos = entries.flatMap((entry) => toVideoFile(accountId, entry) ?? []).map(toVideo);
    for (const { name, fileKey, isDirectory, virtualDirectory } of entries) {
        if (!isDirectory || virtualDirectory) continue;
        const childBreadcrumbs = [...breadcrumbs, { name, directoryKey: fileKey }];
        videos.push(...(await listVideos(app, accountId, childBreadcrumbs)));
    }
    return videos;
}

async function connectAccount(
    app: Services,
    servers: StandIns,
    provider: OAuthProviderId | 'webdav',
): Promise<string> {
    if (provider === 'webdav') {
        await saveWebDavAccount(app, servers);
        return WEBDAV_ACCOUNT_ID;
    }
    const outcome = await connectOAuthAccount(app, provider);
    if (outcome.type !== 'added') throw new Error(`Connection failed: type=${outcome.type}`);
    return outcome.accountId;
}

/** For `openPreparedApp`: connects a stand-in and caches the listing of each of its directories. */
export async function addListedAccount(
    app: Services,
    servers: StandIns,
    provider: OAuthProviderId | 'webdav',
): Promise<ListedAccount> {
    const accountId = await connectAccount(app, servers, provider);
    const videos = await listVideos(app, accountId);
    return {
        accountId,
        getVideo(title) {
            const video = videos.find(({ name }) => getBaseName(name) === title);
            if (!video) throw new Error(`No sample video: title=${title}`);
            return video;
        },
    };
}

export async function chooseVideoAction(page: Page, title: string, action: string): Promise<void> {
    await page
        .getByRole('button', { name: `More actions for ${title}` })
        .first()
        .click();
    await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}
