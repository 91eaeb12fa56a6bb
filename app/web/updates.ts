import {registerSW} from 'virtual:pwa-register';
import {canGoBack} from './navigation/history';

const CHECK_EVERY_MS = 60 * 60 * 1000;

function isInUse(): boolean {
    const fields = document.querySelectorAll<HTMLInputElement>('input, textarea');
    return !document.hidden || canGoBack() || [...fields].some(field => field.value !== '');
}

/** A new release installs in the background. The page moves to it while hidden, with nothing open and nothing typed. */
export function takeUpdates(): void {
    const reloadIfIdle = (): void => {
        if (!isInUse()) {
            location.reload();
        }
    };
    registerSW({
        onNeedReload() {
            document.addEventListener('visibilitychange', reloadIfIdle);
            reloadIfIdle();
        },
        onRegisteredSW(_url, registration) {
            // A check fails with no signal; the next one makes up for it.
            setInterval(() => registration?.update().catch(() => undefined), CHECK_EVERY_MS);
        },
    });
}
