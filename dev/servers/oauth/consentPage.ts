import { escape as escapeHtml } from 'es-toolkit';

import { STAND_IN_USERS } from './StandInState';

const STYLE = `
    :root { color-scheme: light dark; --text: light-dark(#111827, #fff);
        --muted: light-dark(#5b6472, #9ca3af); --line: light-dark(#e5e7eb, #2b3544) }
    * { box-sizing: border-box }
    body { margin: 0; background: light-dark(#fff, #0b0f17); color: var(--text);
        font: 16px/1.4 system-ui, Roboto, 'Helvetica Neue', Arial, sans-serif }
    form { display: flex; flex-direction: column; gap: 20px; max-width: 440px;
        min-height: 100vh; margin: auto; padding: 24px 24px 0; background: inherit }
    header { display: flex; align-items: center; gap: 10px; font-weight: 600 }
    header small { margin-inline-start: auto; padding: 3px 10px; border: 1px solid var(--line);
        border-radius: 99px; color: var(--muted); font-size: 12px }
    h1 { margin: 8px 0 0; font-size: 26px; line-height: 1.2; letter-spacing: -.02em }
    fieldset { min-width: 0; margin: 0; padding: 0; border: 0 }
    legend, label small, p { color: var(--muted); font-size: 14px }
    label { display: flex; align-items: center; gap: 12px; margin-top: 8px; padding: 12px 14px;
        border: 1.5px solid var(--line); border-radius: 12px; cursor: pointer }
    label:has([type=radio]:checked) { border-color: var(--brand) }
    label span { flex: 1; min-width: 0; font-weight: 500; overflow-wrap: anywhere }
    label small { display: block; font-weight: 400 }
    input { width: 20px; height: 20px; margin: 0; accent-color: var(--brand) }
    b { display: grid; place-items: center; flex: none; width: 36px; height: 36px;
        border-radius: 50%; background: var(--line) }
    header b { border-radius: 10px; background: var(--brand); color: #fff }
    p { margin: auto 0 0 }
    footer { position: sticky; bottom: 0; display: flex; flex-direction: row-reverse; gap: 12px;
        margin-top: -12px; padding: 12px 0 20px; background: inherit }
    button { flex: 1; height: 50px; border: 0; border-radius: 99px; background: var(--line);
        color: var(--text); font: inherit; font-weight: 600; cursor: pointer }
    button[value=allow] { background: var(--brand); color: #fff }`;

export function renderConsentPage(providerName: string, brandColor: string): string {
    const userOptions = STAND_IN_USERS.map(
        ({ id, name, email }, index) => `
        <label><b aria-hidden="true">${name[0]}</b><span>${name}<small>${email}</small></span>
            <input type="radio" name="userId" value="${id}" ${index === 0 ? 'checked' : ''}>
        </label>`,
    );
    return `<!doctype html>
    <html lang="en" style="--brand: ${brandColor}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${providerName} stand-in</title>
    <style>${STYLE}</style>
    <form method="post">
        <header>
            <b aria-hidden="true">${providerName[0]}</b>${providerName}<small>Stand-in</small>
        </header>
        <h1>Reelcove wants to access your ${providerName}</h1>
        <fieldset><legend>Choose an account</legend>${userOptions.join('')}</fieldset>
        <fieldset>
            <legend>Reelcove will be able to</legend>
            <label>
                <span>See and download your files<small>It can’t change or delete them.</small></span>
                <input type="checkbox" name="scopes" checked>
            </label>
        </fieldset>
        <p>This page comes from your development server. No real account is involved.</p>
        <footer>
            <button name="decision" value="allow">Allow</button>
            <button name="decision" value="deny">Deny</button>
        </footer>
    </form>`;
}

/** Hands the redirect to the preview, whose frame cannot open the app's scheme. */
export function renderRedirectMessagePage(redirectUrl: string): string {
    return `<!doctype html>
    <body data-redirect-url="${escapeHtml(redirectUrl)}">
    <script>parent.postMessage({ ...document.body.dataset }, '*')</script>`;
}
