import type {DeviceScreen} from './types';

export function createScreen(): DeviceScreen {
    return {
        keepAwake() {
            let lock: Promise<WakeLockSentinel | undefined> | undefined;
            // A plain-HTTP page has no wake lock, and a phone that is saving power refuses one.
            const request = (): void => {
                lock = navigator.wakeLock?.request().catch(() => undefined);
            };
            // Hiding the page releases the lock.
            document.addEventListener('visibilitychange', request);
            request();
            return () => {
                document.removeEventListener('visibilitychange', request);
                void lock?.then(held => held?.release());
            };
        },
    };
}
