// Draws docs/screens.png from the sample home.
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {openApp, withBrowser} from './support/browser';
import {createSampleHome} from './support/sampleHome';
import {ServerProcess} from './support/ServerProcess';

const [WIDTH, HEIGHT, GAP] = [390, 780, 16];
const SETTLE_MS = 1000;

async function shoot(page: Page, tab: string): Promise<Buffer> {
    await page.getByRole('tab', {name: tab}).tap();
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
}

void new ServerProcess().run(server =>
    withBrowser(async browser => {
        await createSampleHome(server);
        const page = await openApp(browser, server, 'mum@example.com', {viewport: {width: WIDTH, height: HEIGHT}});
        const shots = [await shoot(page, 'Grocery'), await shoot(page, 'Kitchen'), await shoot(page, 'Recipes')];
        await page.emulateMedia({colorScheme: 'dark'});
        shots.push(await shoot(page, 'Planner'));
        const size = {width: shots.length * (WIDTH + GAP) + GAP, height: HEIGHT + 2 * GAP};
        await sharp({create: {...size, channels: 3, background: '#d9dde2'}})
            .composite(shots.map((input, index) => ({input, left: GAP + index * (WIDTH + GAP), top: GAP})))
            .png({palette: true})
            .toFile('docs/screens.png');
    }),
);
