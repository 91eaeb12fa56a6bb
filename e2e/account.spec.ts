import {expect, openTab, test} from './support';

test('sign-in shows its errors, and a retry message when the server is too slow', async ({openPhone, server}) => {
    const page = await openPhone(undefined, {serviceWorkers: 'block'});
    await page.getByLabel('Email').fill('a@example');
    await page.getByRole('button', {name: 'Send code'}).click();
    await expect(page.getByRole('alert')).toHaveText('Enter a valid email address');

    await page.route('**/auth/code', () => undefined, {times: 1});
    await page.getByLabel('Email').fill('A@Example.com ');
    await page.getByRole('button', {name: 'Send code'}).click();
    await expect(page.getByRole('alert')).toContainText('did not answer');
    await page.getByRole('button', {name: 'Try again'}).click();

    await expect(page.getByText('server’s console')).toBeVisible();
    const code = await server.codeFor('a@example.com');
    await page.keyboard.type(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText('wrong or has expired');
    await page.getByLabel('Code', {exact: true}).fill(code);
    await expect(page.getByText('Signed in as a@example.com')).toBeVisible();
});

test('two people set up a home from two browsers, and it outlasts a restart', async ({openPhone, server}) => {
    const mum = await openPhone('mum@example.com');
    await mum.getByLabel('Home name').fill('Our flat');
    await mum.getByRole('button', {name: 'Create'}).click();
    await openTab(mum, 'Settings');
    await mum.getByRole('button', {name: 'Invite someone'}).click();
    const code = await mum.getByTestId('invite-code').innerText();

    const dad = await openPhone('second@example.com');
    await dad.getByLabel('Your name').fill('Dad');
    await dad.getByRole('radio', {name: 'Join home'}).click();
    await dad.getByLabel('Invite code').fill('ZZZZZZZZ');
    await dad.getByRole('button', {name: 'Join'}).click();
    await expect(dad.getByRole('alert')).toHaveText('Code invalid or expired');
    await dad.getByLabel('Invite code').fill(` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
    await dad.getByRole('button', {name: 'Join'}).click();
    await expect(mum.getByText('Dad', {exact: true})).toBeVisible();

    await server.restart();
    await dad.reload();
    for (const page of [dad, await openPhone('mum@example.com')]) {
        await openTab(page, 'Settings');
        await expect(page.getByText('Our flat')).toBeVisible();
        await expect(page.getByText(/^Dad( \(you\))?$/).last()).toBeVisible();
    }
});

test("a solo user has recipes and Settings, and the home's tabs lead to a home", async ({openPhone}) => {
    const page = await openPhone('solo@example.com');
    await page.getByRole('button', {name: 'Not now'}).click();
    await expect(page.getByRole('tab', {name: 'Recipes'})).toHaveAttribute('aria-selected', 'true');
    for (const tab of ['Settings', 'Kitchen', 'Planner', 'Grocery'] as const) {
        await openTab(page, tab);
        await expect(page.getByRole('button', {name: 'Join home'})).toBeVisible();
    }
    await page.getByRole('button', {name: 'Create home'}).click();
    await page.getByLabel('Home name').fill('Cottage');
    await page.keyboard.press('Enter');
    await expect(page.getByText('Nothing to buy yet.')).toBeVisible();
});
