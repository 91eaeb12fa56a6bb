import {fromByteArray} from 'base64-js';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from './types';

// Hermes has this, though React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export function createSharing(): Sharing {
    return {
        async shareText(message) {
            const {action} = await Share.share({message});
            return action === Share.dismissedAction ? 'cancelled' : 'shared';
        },
        // Android crashes on shared text near 1 MB, so the library writes a file and shares that.
        async shareFile(name, json) {
            await FileShare.open({
                urls: [`data:application/json;base64,${fromByteArray(new TextEncoder().encode(json))}`],
                type: 'application/json',
                // With the singular `filename`, Android adds a second extension.
                filenames: [name],
                useInternalStorage: true,
                failOnCancel: false,
            });
        },
    };
}
