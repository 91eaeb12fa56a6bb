import type {ReferenceData, ReferenceItem} from '../reference';
import {oncePer} from './caching';
import {numberForms} from './plurals';

/** One of the names that a reference item goes by. */
export interface Spelling {
    name: string;
    item: ReferenceItem;
}

export function namesOf(item: ReferenceItem): string[] {
    return item.also ? [item.name, ...item.also] : [item.name];
}

export const spellingsOf = oncePer((reference: ReferenceData): Spelling[] =>
    reference.items.flatMap(item => namesOf(item).map(name => ({name, item}))),
);

const spellingsByKey = oncePer((reference: ReferenceData) => {
    const byKey = new Map<string, Spelling>();
    for (const spelling of spellingsOf(reference)) {
        // The reference's names are tidy already, so lower case is all that their keys need.
        byKey.set(spelling.name.toLowerCase(), spelling);
    }
    return byKey;
});

export function exactSpelling(reference: ReferenceData, key: string): Spelling | undefined {
    return spellingsByKey(reference).get(key);
}

export function findSpelling(reference: ReferenceData, key: string): Spelling | undefined {
    const byKey = spellingsByKey(reference);
    return (
        byKey.get(key) ??
        numberForms(key)
            .map(form => byKey.get(form))
            .find(Boolean)
    );
}
