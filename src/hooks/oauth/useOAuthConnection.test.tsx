import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { startTestApp } from '@test/fixtures/startTestApp';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { FeedbackContext } from '@/hooks/useFeedback';
import { ServicesContext } from '@/hooks/useServices';
import { createI18n } from '@/i18n/createI18n';
import { GOOGLE_DRIVE } from '@/services/sources/gdrive/googleDriveDefinition';
import { createFeedbackStore } from '@/stores/feedbackStore';

import { useOAuthConnection } from './useOAuthConnection';

async function renderConnection(browserResult) {
    const platform = createFakePlatform();
    platform.oauthBrowser.result = browserResult;
    const gdrive = { ...GOOGLE_DRIVE.endpoints, clientId: 'client-1', redirectUri: 'app:/oauth' };
    const app = await startTestApp({ platform, appConfig: { oauth: { gdrive } } });
    const feedback = createFeedbackStore();
    const i18n = createI18n('en');
    const { result } = renderHook(useOAuthConnection, {
        wrapper: ({ children }) => (
            <ServicesContext value={app}>
                <I18nextProvider i18n={i18n}>
                    <FeedbackContext value={feedback}>{children}</FeedbackContext>
                </I18nextProvider>
            </ServicesContext>
        ),
    });

    async function connectUntilDialog(provider = 'gdrive') {
        await act(async () => void result.current.connect(provider));
        await waitFor(() => expect(feedback.getState().dialog).not.toBeNull());
        return feedback.getState().dialog;
    }
    return { result, platform, feedback, connectUntilDialog };
}

test('shows no message after the user cancels', async () => {
    const { result, feedback } = await renderConnection({ type: 'cancelled' });

    const accountId = await act(() => result.current.connect('gdrive'));

    expect(accountId).toBeNull();
    expect(feedback.getState()).toMatchObject({ toast: null, dialog: null });
    expect(result.current.isConnecting).toBe(false);
});

test('opens one browser sheet for a double tap', async () => {
    const { result, platform } = await renderConnection({ type: 'cancelled' });

    await act(() =>
        Promise.all([result.current.connect('gdrive'), result.current.connect('gdrive')]),
    );

    expect(platform.oauthBrowser.requests).toHaveLength(1);
});

test.each([
    ['access_denied', 'Access wasn’t allowed'],
    ['state_mismatch', 'Sign-in didn’t finish'],
])('explains the error %s as %j', async (errorCode, expectedTitle) => {
    const { connectUntilDialog } = await renderConnection({ type: 'failed', errorCode });

    expect((await connectUntilDialog()).title).toBe(expectedTitle);
});

test('opens the browser sheet again after "Try again"', async () => {
    const view = await renderConnection({ type: 'failed', errorCode: 'access_denied' });
    const dialog = await view.connectUntilDialog();

    await act(async () => dialog.resolve(dialog.actions[0].choice));

    expect(view.platform.oauthBrowser.requests).toHaveLength(2);
});

test('names the provider when it cannot be reached', async () => {
    const view = await renderConnection({ type: 'authorized', code: '1', codeVerifier: '2' });

    // The fake platform refuses every host but loopback before it opens a socket.
    const dialog = await view.connectUntilDialog();

    expect(dialog.message).toBe('Can’t reach Google Drive. Check your network and try again.');
});

test('explains a phone that cannot open a browser', async () => {
    const { platform, connectUntilDialog } = await renderConnection(null);
    platform.oauthBrowser.requestAuthorization = () => Promise.reject(new Error('No activity'));

    expect((await connectUntilDialog()).message).toMatch('has a web browser');
});

test('offers no retry for a provider without a client id', async () => {
    const { result, connectUntilDialog } = await renderConnection(null);

    const dialog = await connectUntilDialog('dropbox');

    expect(result.current.isConfigured('dropbox')).toBe(false);
    expect(dialog).toMatchObject({ title: 'Dropbox isn’t available', actions: [] });
});
