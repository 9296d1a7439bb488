import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        which.sync('chromium', { nothrow: true }) ??
        which.sync('chromium-browser', { nothrow: true });
    if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
    return executablePath;
}

export default defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'],
        },
    },
    projects: [
        { name: 'e2e', testDir: 'test/e2e' },
        {
            name: 'screenshots',
            testDir: 'test/screenshots',
            timeout: 300_000,
            use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
        },
    ],
});
