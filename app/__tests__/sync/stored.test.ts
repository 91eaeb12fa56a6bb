import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {catalogItemIdOf} from '@kitchen/core';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {RELEASES, startServerOn} from '../../../server/__tests__/stored/releases';
import {createPhone, selectRows, selectStage} from '../../src/store';
import {memoryDevice} from '../support/memoryDevice';

describe.each(RELEASES)('a phone upgraded from $version', release => {
    const recorded = JSON.parse(readFileSync(join(import.meta.dirname, `stored/${release.version}.json`), 'utf8'));

    async function launch(fetch?) {
        vi.setSystemTime(recorded.time);
        const device = memoryDevice();
        device.setConnected(Boolean(fetch));
        await device.vault.write(recorded.token);
        await device.storage.setMany(recorded.stored);
        const phone = createPhone(device, fetch ?? (() => Promise.reject(new TypeError('Network request failed'))));
        onTestFinished(() => {
            phone.stop();
            vi.useRealTimers();
        });
        await phone.start();
        return phone.store;
    }

    function expectOfflineWork(state) {
        const {groceryItems, kitchenEntries, recipes} = selectRows(state);
        const of = (rows, name) => Object.values(rows).filter(row => row.catalogItemId === catalogItemIdOf(name));
        expect(of(groceryItems, 'Milk')).toMatchObject([{quantity: 4, unit: 'l'}]);
        expect(of(groceryItems, 'Dish soap')).toEqual([]);
        expect(of(kitchenEntries, 'Bananas')).toMatchObject([{amount: 6}]);
        expect(Object.values(recipes).map(({name}) => name)).toContain('Käsespätzle');
    }

    test('opens offline, signed in, with every row, its queue and the edit that lost', async () => {
        const state = (await launch()).getState();
        expect(selectStage(state)).toBe('ready');
        expect(state.data).toMatchObject(recorded.data);
        expectOfflineWork(state);
    });

    test('sends its queue to the upgraded server', async () => {
        const server = await startServerOn(release);
        const store = await launch(async (url, {method, headers, body}) => {
            const {pathname, search} = new URL(url);
            const answer = await server.call(method, pathname + search, {headers, body});
            return new Response(answer.status === 304 ? null : answer.raw, answer);
        });
        await vi.waitUntil(() => store.getState().data.queue.length === 0, {timeout: 60_000});
        expect(store.getState().data.lostEdits).toEqual(recorded.data.lostEdits);
        expectOfflineWork(store.getState());
    });
});
