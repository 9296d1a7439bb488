import type { StandIns } from '@dev/servers/startStandIns';
import { addListedAccount } from '@test/e2e/support/library';
import type { Services } from '@/services/createServices';
import type { Video } from '@/types/video';
import { toVideo } from '@/utils/videos';

export const LONG_TITLE =
    'Our whole family at the lake house for Grandma’s ninetieth birthday, with the speeches, ' +
    'the boat trip and the fireworks (final cut, colour corrected)';

/** Connects three sources, and a fourth that is known only from a backup. Returns their videos. */
export async function addSampleVideos(app: Services, servers: StandIns): Promise<Video[]> {
    const drive = await addListedAccount(app, servers, 'gdrive');
    const webdav = await addListedAccount(app, servers, 'webdav');
    const dropbox = await addListedAccount(app, servers, 'dropbox');
    app.editor.saveRecord(app.stores.accounts, 'backup', {
        provider: 'onedrive',
        label: 'OneDrive',
    });
    app.sources.renameAccount(drive.accountId, 'My Drive');
    const { id: _id, ...harbourFile } = drive.getVideo('Harbour at dusk');
    return [
        drive.getVideo('Desert road at noon'),
        dropbox.getVideo('Forest walk with the kids'),
        webdav.getVideo('Night sky time-lapse'),
        drive.getVideo('Pink morning'),
        toVideo({ ...harbourFile, accountId: 'backup' }),
        drive.getVideo('Dolomites, day 2'),
        webdav.getVideo('Lake crossing'),
        dropbox.getVideo('Festival night'),
    ];
}

/** Gives the first videos names that are long, unbroken, right-to-left or Japanese. */
export function withLongNames(videos: Video[]): Video[] {
    const titles = [
        LONG_TITLE,
        'The.Long.Coast.S01E02.The.Lighthouse.Keeper.2160p.HDR.DDP5.1.Atmos.H265-REMASTERED',
        'رحلة العائلة إلى البحر الأحمر في صيف 2026 مع الأصدقاء والجيران، الجزء الثاني',
        '東京から京都まで新幹線で行く家族旅行の記録、二〇二六年の春、桜が満開の頃に撮影したもの',
    ];
    return videos.map((video, index) =>
        titles[index] ? { ...video, name: `${titles[index]}.mp4` } : video,
    );
}
