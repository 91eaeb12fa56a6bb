import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceStorage} from './types';

/** In a browser the library uses IndexedDB, where each call is one transaction of any size. */
export function createStorage(): DeviceStorage {
    const {getAllKeys, getMany, setMany, removeMany} = createAsyncStorage('shared-kitchen');
    return {keys: getAllKeys, getMany, setMany, removeMany};
}
