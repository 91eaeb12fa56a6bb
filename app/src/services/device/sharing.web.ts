import {Clipboard} from 'react-native';
import type {ShareOutcome, Sharing} from './types';

// Some browsers fetch a download's address well after the click.
const DOWNLOAD_LIFETIME_MS = 60_000;

/** Unlike `navigator.clipboard`, this also works on a plain-HTTP page. */
function copy(text: string): ShareOutcome {
    Clipboard.setString(text);
    return 'copied';
}

export function createSharing(): Sharing {
    return {
        async shareText(text) {
            // Only HTTPS pages have a share sheet, and not in every browser.
            if (!navigator.share) {
                return copy(text);
            }
            try {
                await navigator.share({text});
                return 'shared';
            } catch (error) {
                return (error as Error).name === 'AbortError' ? 'cancelled' : copy(text);
            }
        },
        async shareFile(name, json) {
            const href = URL.createObjectURL(new Blob([json], {type: 'application/json'}));
            Object.assign(document.createElement('a'), {href, download: name}).click();
            setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
        },
    };
}
