import { AppState, Platform } from 'react-native';
import { createExpoDeviceInfo, createExpoLifecycle } from './device';

jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'tr-TR' }, { languageTag: 'en-GB' }],
}));

test('reports the operating system', () => {
    expect(createExpoDeviceInfo().os).toBe(Platform.OS);
});

test('lists the device languages in order of preference', () => {
    expect(createExpoDeviceInfo().getLanguageTags()).toEqual(['tr-TR', 'en-GB']);
});

test('reports foreground and background, and ignores inactive', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const reportedValues = [];
    createExpoLifecycle().subscribe((isForeground) => reportedValues.push(isForeground));

    ['inactive', 'background', 'active'].forEach(addEventListener.mock.lastCall[1]);

    expect(reportedValues).toEqual([false, true]);
});
