import {AppState} from 'react-native';
import {changesOnly} from './changesOnly';
import type {Foreground} from './types';

/** In a browser AppState follows the page's visibility, so this file needs no twin. */
export function createForeground(): Foreground {
    return {
        watch(listener) {
            const report = changesOnly(listener);
            // iOS is "inactive" under a system dialog or the control centre, while the app is still in view.
            const subscription = AppState.addEventListener('change', state => report(state !== 'background'));
            report(AppState.currentState !== 'background');
            return () => subscription.remove();
        },
    };
}
