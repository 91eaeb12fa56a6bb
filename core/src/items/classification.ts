import type {ReferenceData} from '../reference';
import keywords from '../reference/non-food-keywords.json';
import {findSpelling} from './spellings';
import {wordsOf} from './words';

export function looksLikeFood(_reference: ReferenceData, name: string): boolean {
    return !wordsOf(name).some(word => keywords.includes(word));
}

export function guessAisle(reference: ReferenceData, name: string): string | undefined {
    return findSpelling(reference, wordsOf(name).at(-1) ?? '')?.item.aisle;
}
