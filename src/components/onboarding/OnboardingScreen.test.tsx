import { createFakePlatform } from '@test/fakes/createFakePlatform';
import { renderApp } from '@test/fixtures/renderApp';
import { startTestApp } from '@test/fixtures/startTestApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { getPreferences } from '@/stores/selectors';

async function renderFirstLaunch(languageTags = ['en-US']) {
    const platform = createFakePlatform();
    platform.device.getLanguageTags = () => languageTags;
    const app = await startTestApp({ platform });
    return { app, view: await renderApp(app, '/', { hasCompletedOnboarding: false }) };
}

test.each([
    [['tr-TR'], 'Türkçe'],
    [['sv-SE', 'zh-Hans-CN'], '简体中文'],
    [['sv-SE'], 'English'],
])('preselects the language for the device languages %j', async (languageTags, expectedName) => {
    await renderFirstLaunch(languageTags);

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test('applies the picked language without marking the preferences for sync', async () => {
    const { app } = await renderFirstLaunch();

    fireEvent.press(screen.getByRole('button', { name: /Language/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

    expect(getPreferences(app.stores).language).toBe('de');
    expect(app.stores.preferences.get('preferences').isPending).toBe(false);
});

test('opens the Library after Continue', async () => {
    await renderFirstLaunch();

    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
});
