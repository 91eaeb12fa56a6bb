import {cleanLine, withoutInvisibles} from './cleanLine';
import {isHeading, withoutInlineHeading} from './headings';
import type {IsKnownName, ReadItem} from './item';
import {readItem} from './readItem';
import {onlyDescribes} from './words';

/** Room for about 500 items on one line. */
const MAX_COMMA_LIST_LENGTH = 5000;
const LINE_ENDING = /[\n\v\f\r\u0085\u2028\u2029]/;
const ONLY_PUNCTUATION = /^[\s!-/:-@[-`{-~\u2010-\u2027\u2500-\u25ff]*$/;

/** The parts between commas and semicolons, leaving "1,5" and brackets whole. */
function splitAtCommas(line: string): string[] {
    const parts = line.match(/(?:\([^()]{0,200}\)|\d,\d|[^,;、])+/g) ?? [];
    return parts.map(part => part.trim().replace(/^(?:and|&) /i, '')).filter(Boolean);
}

/** "milk, eggs and bread" ends in two items, and "milk, mac and cheese" in one. */
function splitLastPair(parts: string[], isKnownName: IsKnownName): string[] {
    const last = parts.at(-1) ?? '';
    const pair = last.split(/ (?:and|&) /i);
    const isKnown = (text: string): boolean => isKnownName(readItem(text, isKnownName).name);
    return pair.length === 2 && !isKnown(last) && pair.every(isKnown) ? [...parts.slice(0, -1), ...pair] : parts;
}

/** Several items when most parts are known ("milk, eggs, bread"), and one otherwise ("onions, thinly sliced"). */
function readLine(line: string, isKnownName: IsKnownName): ReadItem[] {
    const text = cleanLine(line);
    const parts =
        text.length > MAX_COMMA_LIST_LENGTH || line.includes('\t') || text.startsWith('“') ? [] : splitAtCommas(text);
    if (parts.length > 1 && !isKnownName(text)) {
        const items = splitLastPair(parts, isKnownName).map(part => readItem(part, isKnownName));
        const unknown = items.filter(({name}) => !isKnownName(name));
        if (unknown.length * 2 < items.length && !unknown.some(({name}) => onlyDescribes(name))) {
            return items;
        }
    }
    return [readItem(line, isKnownName)];
}

/** Reads a pasted list. Blank lines, rules and headings give no item; a line with a problem still gives one. */
export function readItemLines(text: string, isKnownName: IsKnownName): ReadItem[] {
    const lines = text
        .split(LINE_ENDING)
        .map(withoutInvisibles)
        .filter(line => !ONLY_PUNCTUATION.test(cleanLine(line)));
    const startsWithItem = (rest: string): boolean => isKnownName(readItem(rest, isKnownName).name);
    return lines
        .filter((line, index) => lines.length === 1 || !isHeading(line, lines[index + 1]))
        .flatMap(line => readLine(withoutInlineHeading(line, startsWithItem), isKnownName));
}
