import {type Browser, type BrowserContextOptions, chromium, type Page} from '@playwright/test';
import {findChromium} from '../../e2e/support/chromium';
import type {ServerProcess} from './ServerProcess';

export async function withBrowser(work: (browser: Browser) => Promise<void>): Promise<void> {
    const browser = await chromium.launch({executablePath: findChromium()});
    try {
        await work(browser);
    } finally {
        await browser.close();
    }
}

/** The web app at phone size, signed in and on the Grocery tab. */
export async function openApp(
    browser: Browser,
    server: ServerProcess,
    email: string,
    options?: BrowserContextOptions,
): Promise<Page> {
    const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        hasTouch: true,
        isMobile: true,
        ...options,
    });
    const page = await context.newPage();
    await page.goto(server.url);
    await page.getByLabel(/^Email/).fill(email);
    const [code] = await Promise.all([server.printed(`Sign-in code for ${email}: `), page.keyboard.press('Enter')]);
    await page.getByRole('textbox', {name: /code$/i}).fill(code);
    await page.getByLabel('Add an item').waitFor();
    return page;
}
