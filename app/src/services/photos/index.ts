import type {Phone} from '../../store';
import type {Device} from '../device/types';
import {PhotoKeeper} from './PhotoKeeper';

const keepers = new WeakMap<object, PhotoKeeper>();

/** One for each phone, shared by all its screens. */
export function photoKeeperOf({store, device}: {store: Phone['store']; device: Device}): PhotoKeeper {
    const keeper = keepers.get(store) ?? new PhotoKeeper(store, device.storage);
    keepers.set(store, keeper);
    return keeper;
}

export type {PhotoKeeper};
