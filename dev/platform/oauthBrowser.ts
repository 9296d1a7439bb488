import { createExpoOAuthBrowser } from '@/platform/expo/oauthBrowser';
import type { OAuthBrowser } from '@/platform/oauthBrowser';

const SHEET_STYLE = `width:100%;max-width:480px;height:94%;max-height:none;margin:auto auto 0;
    padding:0;border:0;border-radius:20px 20px 0 0;display:flex;flex-direction:column;
    color-scheme:light dark;font:15px Inter_500Medium,system-ui,sans-serif`;
const SHEET_HTML = `
    <form method="dialog" style="display:flex;align-items:center;border-bottom:1px solid #8884">
        <button style="width:88px;height:48px;border:0;background:none;font:inherit;outline:0;
            color:light-dark(#0A60D0,#6CB0FF);cursor:pointer">Cancel</button>
        <span style="flex:1;margin-inline-end:88px;text-align:center"></span>
    </form>
    <iframe title="Sign-in page" style="flex:1;border:0"></iframe>`;

/** Resolves with the redirect URL that the page posts, or null when the sheet is dismissed. */
function showConsentSheet(url: URL): Promise<string | null> {
    const sheet = document.createElement('dialog');
    sheet.style.cssText = SHEET_STYLE;
    sheet.ariaLabel = 'Browser sheet';
    sheet.innerHTML = SHEET_HTML;
    sheet.querySelector('span')?.append(url.host);
    sheet.querySelector('iframe')?.setAttribute('src', url.href);
    document.body.append(sheet);
    sheet.showModal();

    const closeOnMessage = ({ origin, data }: MessageEvent<{ redirectUrl?: string }>): void => {
        if (origin === url.origin && data.redirectUrl) sheet.close(data.redirectUrl);
    };
    window.addEventListener('message', closeOnMessage);
    return new Promise((resolve) => {
        sheet.addEventListener('close', () => {
            window.removeEventListener('message', closeOnMessage);
            sheet.remove();
            resolve(sheet.returnValue || null);
        });
    });
}

/** Runs the phone's PKCE and `state` code, with a frame in place of the system browser sheet. */
export function createBrowserOAuthBrowser(): OAuthBrowser {
    return createExpoOAuthBrowser(async (request, authorizationEndpoint) => {
        const url = new URL(await request.makeAuthUrlAsync({ authorizationEndpoint }));
        // A frame cannot follow a redirect to the app's scheme, so the stand-in posts the URL.
        url.searchParams.set('response_mode', 'web_message');
        const redirectUrl = await showConsentSheet(url);
        return redirectUrl === null ? { type: 'cancel' } : request.parseReturnUrl(redirectUrl);
    });
}
