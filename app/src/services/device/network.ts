import NetInfo from '@react-native-community/netinfo';
import {changesOnly} from './changesOnly';
import type {Network} from './types';

export function createNetwork(): Network {
    // By default NetInfo pings Google. A home server may be reachable with no internet, so only the link counts.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return {
        watch(listener) {
            const report = changesOnly(listener);
            let connected: boolean | undefined;
            const unsubscribe = NetInfo.addEventListener(state => {
                connected = state.isConnected !== false;
                report(connected);
            });
            // NetInfo's first answer may take a moment. Until it comes, it is better to try the server.
            report(connected ?? true);
            return unsubscribe;
        },
    };
}
