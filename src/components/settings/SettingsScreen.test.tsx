import { renderApp } from '@test/fixtures/renderApp';
import { startTestApp } from '@test/fixtures/startTestApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { getPreferences } from '@/stores/selectors';

async function renderSettings(app) {
    await renderApp(app, '/settings');
    return app;
}

function chooseOption(rowName, optionName) {
    fireEvent.press(screen.getByRole('button', { name: rowName }));
    fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

test.each([
    ['Resume playback', 'resume'],
    ['Auto-play next', 'autoNext'],
    ['Download over Wi-Fi only', 'wifiOnly'],
])('"%s" starts on, and turns the preference %s off', async (name, preferenceName) => {
    const app = await renderSettings(await startTestApp());

    fireEvent.press(screen.getByRole('switch', { name, checked: true }));

    expect(getPreferences(app.stores)[preferenceName]).toBe(false);
    expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

test('turns background audio on for this device', async () => {
    const app = await renderSettings(await startTestApp());

    fireEvent.press(screen.getByRole('switch', { name: 'Background audio', checked: false }));

    expect(app.stores.deviceSettings.getState().isBackgroundAudioEnabled).toBe(true);
});

test('sets the default repeat mode', async () => {
    const app = await renderSettings(await startTestApp());

    chooseOption(/Default repeat mode/, 'All');

    expect(getPreferences(app.stores).defaultRepeat).toBe('all');
});

test('a new language applies at once, to the screen and the tabs', async () => {
    await renderSettings(await startTestApp());

    chooseOption(/Language/, 'Deutsch');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Mediathek' })).toBeOnTheScreen();
});

test('Arabic sets the direction of native views for the next launch', async () => {
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    await renderSettings(await startTestApp());

    chooseOption(/Language/, 'العربية');

    expect(forceRtl).toHaveBeenLastCalledWith(true);
});

test('the dark appearance applies at once', async () => {
    await renderSettings(await startTestApp());

    chooseOption(/Appearance/, 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
});

test('clears the listing cache after a confirmation', async () => {
    const app = await startTestApp();
    app.source.addFiles('a.mp4');
    await app.directories.getEntries(await app.addFakeAccount(), '');
    await renderSettings(app);

    fireEvent.press(screen.getByRole('button', { name: /Clear listing cache/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

    expect(await screen.findByText('Listing cache cleared')).toBeOnTheScreen();
    expect(await app.directories.getCachedListings()).toEqual([]);
});

test('opens the Privacy page', async () => {
    await renderSettings(await startTestApp());

    fireEvent.press(screen.getByRole('button', { name: 'Privacy' }));

    expect(await screen.findByText('No tracking')).toBeOnTheScreen();
});

test("shows a package's licence", async () => {
    await renderApp(await startTestApp(), '/settings/licenses');

    fireEvent.press(screen.getByRole('button', { name: /^axios/ }));

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
