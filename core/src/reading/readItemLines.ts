import type {IsKnownName, ReadItem} from './item';
import {readItem} from './readItem';

export function readItemLines(text: string, isKnownName: IsKnownName): ReadItem[] {
    return text
        .split(/[\r\n]/)
        .filter(line => line.trim())
        .map(line => readItem(line, isKnownName));
}
