// Records what this release stores, on a phone and on the server, for every later release to open.
// Run once for each release, after `npm run build`: npx tsx app/__tests__/sync/stored/record.ts
import {copyFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {basisOf, catalogItemIdOf, localDay, newId} from '@kitchen/core';
import sharp from 'sharp';
import {version} from '../../../../package.json';
import {send} from '../../../../scripts/support/http';
import {asChange} from '../../../../scripts/support/Member';
import {createSampleHome} from '../../../../scripts/support/sampleHome';
import {ServerProcess} from '../../../../scripts/support/ServerProcess';
import {createPhone, requestCode, submit, verifyCode} from '../../../src/store';
import {memoryDevice} from '../../support/memoryDevice';

const ADDRESS = 'https://kitchen.example.com';
const SERVER_FIXTURES = join(__dirname, '../../../../server/__tests__/stored');

const save = (folder, value) => writeFileSync(join(folder, `${version}.json`), `${JSON.stringify(value)}\n`);
const edit = (table, op, payload) => ({table, op, payload});
const lineOf = (rows, name) =>
    Object.values(rows.groceryItems).find(row => row.catalogItemId === catalogItemIdOf(name));
const recipeOf = (rows, name) => Object.values(rows.recipes).find(row => row.name === name);
const addMilk = () => edit('groceryItems', 'insert', {id: newId(), catalogItemId: catalogItemIdOf('Milk'), unit: 'l'});

function tick(line) {
    const {catalogItemId, quantity, unit} = line;
    const bought = {status: 'bought', boughtOn: localDay(Date.now()), catalogItemId, quantity, unit};
    return edit('groceryItems', 'update', {...basisOf(line), ...bought});
}

async function recordPhone(server, mum) {
    const device = memoryDevice(ADDRESS);
    const phone = createPhone(device, (url, init) => fetch(url.replace(ADDRESS, server.url), init));
    const {dispatch, getState} = phone.store;
    const rows = () => getState().data.visible;
    const email = 'mum@example.com';
    await phone.start();
    const [code] = await Promise.all([server.printed(`${email}: `), dispatch(requestCode({server: ADDRESS, email}))]);
    await dispatch(verifyCode({email, code}));

    // An offline edit that loses to another, and is kept for its author.
    const soup = basisOf(recipeOf(rows(), 'Red lentil soup'));
    device.setConnected(false);
    dispatch(submit([edit('recipes', 'update', {...soup, notes: 'More cumin.'})]));
    await sleep(6000);
    await mum.edit([edit('recipes', 'update', {...soup, notes: 'Less salt.'})]);
    device.setConnected(true);
    await sleep(2000);

    device.setConnected(false);
    const unsent = [
        addMilk(),
        tick(lineOf(rows(), 'Bananas')),
        edit('groceryItems', 'delete', basisOf(lineOf(rows(), 'Dish soap'))),
        edit('kitchenEntries', 'update', {...basisOf(Object.values(rows().kitchenEntries)[0]), status: 'used_up'}),
        edit('recipes', 'insert', {id: newId(), name: 'Käsespätzle', ingredients: [{id: newId(), name: 'Eggs'}]}),
        edit('plannedMeals', 'delete', basisOf(Object.values(rows().plannedMeals)[0])),
    ];
    dispatch(submit(unsent));
    await sleep(500);
    phone.stop();
    const {userId, cursor, confirmed, queue, lostEdits} = getState().data;
    const {token, stored} = device.inside;
    return {token, stored: Object.fromEntries(stored), data: {userId, cursor, confirmed, queue, lostEdits}};
}

async function record(server) {
    const [mum] = await createSampleHome(server);
    const before = await mum.rows();
    const sent = asChange(addMilk());
    await mum.push([sent, asChange(tick(lineOf(before, 'Coffee')))]);
    const picture = sharp({create: {width: 16, height: 12, channels: 3, background: 'orange'}});
    const photoRoute = `/recipes/${recipeOf(before, 'Birthday cake').id}/photo`;
    await mum.call('PUT', photoRoute, await picture.jpeg().toBuffer());
    await send('POST', `${server.url}/auth/code`, undefined, {email: 'guest@example.com'});

    const phone = await recordPhone(server, mum);
    const time = Date.now();
    const photo = {route: photoRoute, base64: (await mum.call('GET', photoRoute)).body.toString('base64')};
    const rows = await mum.rows();
    await server.stop();
    save(__dirname, {time, ...phone});
    save(SERVER_FIXTURES, {
        time,
        token: phone.token,
        userId: mum.id,
        homeId: mum.homeId,
        cursor: mum.cursor,
        rows,
        sent,
        photo,
    });
    copyFileSync(join(server.dataDir, 'kitchen.db'), join(SERVER_FIXTURES, `${version}.db`));
}

void new ServerProcess().run(record);
