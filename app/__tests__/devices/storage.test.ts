import {bootPhone} from './bootPhone';

/** Android 11's SQLite: each call is one transaction, with at most 999 keys and 2 MB a row. */
function createDisk() {
    const rows = new Map();
    const disk = {
        writesUntilFailure: Infinity,
        getKeys: async () => [...rows.keys()],
        getValues: async (_, keys) => bound(keys).map(key => ({key, value: rows.get(key) ?? null})),
        setValues: async (_, entries) => {
            if (entries.some(({value}) => Buffer.byteLength(value) > 2_000_000)) {
                throw new Error('Row too big to fit into CursorWindow');
            }
            written(entries).forEach(({key, value}) => rows.set(key, value));
        },
        removeValues: async (_, keys) => written(keys).forEach(key => rows.delete(key)),
    };
    function bound(variables) {
        if (variables.length > 999) {
            throw new Error('too many SQL variables');
        }
        return variables;
    }
    function written(variables) {
        if (disk.writesUntilFailure-- <= 0) {
            throw new Error('database or disk is full');
        }
        return bound(variables);
    }
    return disk;
}

function openStorage(disk = createDisk()) {
    bootPhone('android', {RNAsyncStorage: disk});
    return require('../../src/services/device/storage').createStorage();
}

const entriesOf = (count, value) => Object.fromEntries(Array.from({length: count}, (_, n) => [`row/${n}`, value]));

test('a saved value outlives the app, and a missing one is null', async () => {
    const disk = createDisk();
    await openStorage(disk).setMany({milk: '1 l 🥛'});
    expect(await openStorage(disk).getMany(['milk', 'eggs'])).toEqual({milk: '1 l 🥛', eggs: null});
});

test.each([0, 900, 901, 5000])('one call saves, reads or removes %i keys', async count => {
    const storage = openStorage();
    const entries = entriesOf(count, '{"name":"Crème fraîche"}');
    await storage.setMany(entries);
    expect(await storage.keys()).toEqual(Object.keys(entries));
    expect(await storage.getMany(Object.keys(entries))).toEqual(entries);
    await storage.removeMany(Object.keys(entries));
    expect(await storage.keys()).toEqual([]);
});

test('large values among thousands make no row that Android cannot read', async () => {
    const storage = openStorage();
    await storage.setMany({...entriesOf(2000, 'small'), ...entriesOf(6, 'x'.repeat(800_000))});
    expect(await storage.keys()).toHaveLength(2000);
});

test.each([0, 1, 2, 3, 4, 5, 6])('a large save is all or nothing if the app dies after %i writes', async writes => {
    const disk = createDisk();
    const storage = openStorage(disk);
    await storage.setMany(entriesOf(2000, 'old'));
    await storage.keys();

    disk.writesUntilFailure = writes;
    const expected = await storage.setMany(entriesOf(2000, 'new')).then(
        () => 'new',
        () => 'old',
    );
    await expect(storage.setMany({later: 'write'})).rejects.toThrow('disk is full');

    disk.writesUntilFailure = Infinity;
    const reopened = openStorage(disk);
    expect(await reopened.getMany(await reopened.keys())).toEqual(entriesOf(2000, expected));
});

test('calls take effect in the order they were made, and a failure does not block the next', async () => {
    const disk = createDisk();
    const storage = openStorage(disk);
    disk.writesUntilFailure = 0;
    await expect(storage.setMany({milk: '1'})).rejects.toThrow('disk is full');

    disk.writesUntilFailure = Infinity;
    void storage.setMany(entriesOf(2000, 'first'));
    void storage.setMany({'row/0': 'second'});
    void storage.removeMany(['row/1']);
    expect(await storage.getMany(['row/0', 'row/1', 'row/2'])).toEqual({
        'row/0': 'second',
        'row/1': null,
        'row/2': 'first',
    });
});
