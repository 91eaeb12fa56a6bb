import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceStorage} from './types';

// Every call of the library binds one SQL variable a key, and SQLite before Android 12 allows 999.
const KEYS_PER_CALL = 900;
// Android cannot read a row over 2 MB.
const CHARACTERS_PER_PAGE = 300_000;
const JOURNAL = 'storage-journal/';

function inBatches(keys: string[]): string[][] {
    return Array.from({length: Math.ceil(keys.length / KEYS_PER_CALL)}, (_, index) =>
        keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
    );
}

/** Packs a write with too many keys for one call into a few values, which one call can save. */
function toJournal(entries: Record<string, string>): Record<string, string> {
    const pages: [string, string][][] = [];
    let characters = 0;
    for (const [key, value] of Object.entries(entries)) {
        const page = pages.at(-1);
        characters += value.length;
        if (page && page.length < KEYS_PER_CALL && characters <= CHARACTERS_PER_PAGE) {
            page.push([key, value]);
        } else {
            pages.push([[key, value]]);
            characters = value.length;
        }
    }
    return Object.fromEntries(pages.map((page, index) => [JOURNAL + index, JSON.stringify(Object.fromEntries(page))]));
}

async function unpackJournal(database: AsyncStorage): Promise<void> {
    const pageKeys = (await database.getAllKeys()).filter(key => key.startsWith(JOURNAL));
    for (const key of pageKeys) {
        await database.setMany(JSON.parse((await database.getItem(key)) ?? '{}'));
        await database.removeItem(key);
    }
}

export function createStorage(): DeviceStorage {
    const database = createAsyncStorage('shared-kitchen');
    let journalMayExist = true;
    let previous: Promise<unknown> = Promise.resolve();

    /** One job at a time, each after any journal is unpacked, so that none ever sees half a write. */
    function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
        const result = previous.then(async () => {
            if (journalMayExist) {
                await unpackJournal(database);
                journalMayExist = false;
            }
            return job();
        });
        previous = result.catch(() => {});
        return result;
    }

    return {
        keys: () => inTurn(() => database.getAllKeys()),
        getMany: keys =>
            inTurn(async () => {
                const batches = await Promise.all(inBatches(keys).map(batch => database.getMany(batch)));
                return Object.fromEntries(batches.flatMap(batch => Object.entries(batch)));
            }),
        setMany: entries =>
            inTurn(() => {
                journalMayExist = Object.keys(entries).length > KEYS_PER_CALL;
                return database.setMany(journalMayExist ? toJournal(entries) : entries);
            }),
        removeMany: keys =>
            inTurn(async () => {
                for (const batch of inBatches(keys)) {
                    await database.removeMany(batch);
                }
            }),
    };
}
