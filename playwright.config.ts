import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';

export default defineConfig({
    testDir: 'e2e',
    timeout: 120_000,
    expect: {timeout: 15_000},
    workers: 2,
    reporter: 'list',
    forbidOnly: true,
    // A test that needs its retry is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    use: {
        viewport: {width: 390, height: 844},
        hasTouch: true,
        isMobile: true,
        launchOptions: {executablePath: findChromium()},
    },
});
