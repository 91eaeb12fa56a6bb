import {BUNDLED_REFERENCE} from '../reference';
import {lazy} from './caching';
import {choiceOfSpelling, type ItemChoice} from './matcher';
import {nameKeyOf} from './names';
import {exactSpelling, spellingsOf} from './spellings';

const choicesById = lazy(
    () =>
        new Map(
            spellingsOf(BUNDLED_REFERENCE)
                .map(choiceOfSpelling)
                .map(choice => [choice.id, choice]),
        ),
);

/** The first call hashes every name in the reference, which is too slow for a phone. */
export function referenceItemById(id: string): ItemChoice | undefined {
    return choicesById().get(id);
}

export function isReferenceName(name: string): boolean {
    return exactSpelling(BUNDLED_REFERENCE, nameKeyOf(name)) !== undefined;
}
