import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import type {DeviceScreen} from './types';

export function createScreen(): DeviceScreen {
    // The phone has one switch, which several screens may hold at once.
    const holds = new Set<symbol>();
    return {
        keepAwake() {
            const hold = Symbol();
            holds.add(hold);
            activateKeepAwake();
            return () => {
                if (holds.delete(hold) && holds.size === 0) {
                    deactivateKeepAwake();
                }
            };
        },
    };
}
