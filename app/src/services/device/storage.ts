import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceStorage} from './types';

// Reads and removals bind one SQL variable a key, and SQLite before Android 12 allows 999.
const KEYS_PER_QUERY = 900;

function inBatches(keys: string[]): string[][] {
    return Array.from({length: Math.ceil(keys.length / KEYS_PER_QUERY)}, (_, index) =>
        keys.slice(index * KEYS_PER_QUERY, (index + 1) * KEYS_PER_QUERY),
    );
}

/** SQLite on a phone. In a browser the same library uses IndexedDB, so this file needs no twin. */
export function createStorage(): DeviceStorage {
    const database = createAsyncStorage('shared-kitchen');
    return {
        keys: () => database.getAllKeys(),
        async getMany(keys) {
            const batches = await Promise.all(inBatches(keys).map(batch => database.getMany(batch)));
            return Object.fromEntries(batches.flatMap(batch => Object.entries(batch)));
        },
        setMany: entries => database.setMany(entries),
        async removeMany(keys) {
            await Promise.all(inBatches(keys).map(batch => database.removeMany(batch)));
        },
    };
}
