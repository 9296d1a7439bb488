import common from './en/common.json';
import format from './en/format.json';
import onboarding from './en/onboarding.json';
import settings from './en/settings.json';
import sources from './en/sources.json';
import sourceErrors from './en/sourceErrors.json';
import serverForm from './en/serverForm.json';
import oauth from './en/oauth.json';
import browser from './en/browser.json';
import scan from './en/scan.json';
import library from './en/library.json';
import videos from './en/videos.json';
import playlists from './en/playlists.json';
import player from './en/player.json';
import subtitles from './en/subtitles.json';
import downloads from './en/downloads.json';
import account from './en/account.json';

export const resources = {
    en: {
        translation: {
            common,
            format,
            onboarding,
            settings,
            sources,
            sourceErrors,
            serverForm,
            oauth,
            browser,
            scan,
            library,
            videos,
            playlists,
            player,
            subtitles,
            downloads,
            account,
        },
    },
};
