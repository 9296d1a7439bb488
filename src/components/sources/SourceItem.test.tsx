import { renderApp } from '@test/fixtures/renderApp';
import { FAKE_ACCOUNT_ID, startTestApp } from '@test/fixtures/startTestApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

it.each(['ok', 'disconnected'] as const)(
    'a double tap on a source with the status %s opens one screen',
    async (status) => {
        const app = await startTestApp();
        await app.addFakeAccount();
        app.stores.connections.update(FAKE_ACCOUNT_ID, { status });
        const view = await renderApp(app, '/sources');
        const row = screen.getByRole('button', { name: /^Home NAS/ });

        await act(async () => fireEvent.press(row));
        await act(async () => fireEvent.press(row));
        act(() => router.back());

        expect(view.getPathname()).toBe('/sources');
    },
);
