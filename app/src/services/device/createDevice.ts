import {readDefaultServer} from './defaultServer';
import {createForeground} from './foreground';
import {createNetwork} from './network';
import {createPhotos} from './photos';
import {createReminders} from './reminders';
import {createScreen} from './screen';
import {createSharing} from './sharing';
import {createStorage} from './storage';
import type {Device} from './types';
import {createVault} from './vault';

export function createDevice(): Device {
    return {
        storage: createStorage(),
        vault: createVault(),
        network: createNetwork(),
        foreground: createForeground(),
        defaultServer: readDefaultServer(),
        reminders: createReminders(),
        photos: createPhotos(),
        sharing: createSharing(),
        screen: createScreen(),
    };
}
