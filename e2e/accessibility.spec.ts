import AxeBuilder from '@axe-core/playwright';
import {expect, openTab, test} from './support';

for (const colorScheme of ['light', 'dark'] as const) {
    test(`axe finds nothing on sign-in and the tabs, ${colorScheme}`, async ({openPhone, household}) => {
        const options = {colorScheme, reducedMotion: 'reduce', viewport: {width: 320, height: 640}} as const;
        const violationsOn = async page =>
            (await new AxeBuilder({page}).analyze()).violations.map(({id, nodes}) => `${id}: ${nodes[0]?.html}`);

        const signedOut = await openPhone(undefined, options);
        await expect(signedOut.getByLabel(/^Email/)).toBeVisible();
        expect.soft(await violationsOn(signedOut), 'Sign-in').toEqual([]);

        const page = await openPhone(household.mum.user.email, options);
        for (const text of ['2 kg flour', 'Eggs', 'Dish soap']) {
            await page.getByLabel('Add an item').fill(text);
            await page.keyboard.press('Enter');
        }
        await page.getByTestId('line:Eggs').tap();
        await expect(page.getByText('Eggs moved to Kitchen')).toBeVisible();
        for (const tab of ['Kitchen', 'Recipes', 'Planner', 'Settings', 'Grocery'] as const) {
            await openTab(page, tab);
            expect.soft(await violationsOn(page), tab).toEqual([]);
        }
    });
}
