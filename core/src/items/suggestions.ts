import Fuse from 'fuse.js';

import type {ReferenceData} from '../reference';
import {lazy, oncePer} from './caching';
import type {ItemChoice, KnownItem, Matcher} from './matcher';
import {spellingsOf} from './spellings';
import {fold, wordsOf} from './words';

export type Suggester = (text: string, timesUsed: ReadonlyMap<string, number>, limit: number) => ItemChoice[];

interface Candidate {
    name: string;
    /** Folded, with a space in front, so that one `includes` finds the start of any word. */
    text: string;
    /** Lower comes first. */
    standing: number;
    rowId?: string;
}

const STANDING = {typed: 0, home: 1, common: 2, other: 3};
const SHORTEST_TYPO = 3;
const LONGEST_TYPO = 32;
const FUZZY_POOL = 24;

const candidateOfRow = oncePer((row: KnownItem): Candidate => ({
    name: row.name,
    text: ` ${fold(row.nameKey)}`,
    standing: STANDING.home,
    rowId: row.id,
}));

const candidatesOfReference = oncePer((reference: ReferenceData): Candidate[] =>
    spellingsOf(reference).map(({name, item}) => ({
        name,
        text: ` ${fold(name)}`,
        standing: item.common ? STANDING.common : STANDING.other,
    })),
);

function withWordPrefixes(candidates: Candidate[], words: string[]): Candidate[] {
    return words.reduce((left, word) => {
        const start = ` ${word}`;
        return left.filter(({text}) => text.includes(start));
    }, candidates);
}

/** Fuse takes too long over every name, so it gets the few that share the most letter pairs with the query. */
function withTypos(candidates: Candidate[], query: string): Candidate[] {
    const initial = ` ${query.slice(0, 1)}`;
    const rest = query.slice(1);
    const pairs = Array.from({length: rest.length}, (_, at) => query.slice(at, at + 2));
    const pool = candidates
        .filter(({text}) => text.includes(initial) || text.includes(rest))
        .map(candidate => ({candidate, shared: pairs.filter(pair => candidate.text.includes(pair)).length}))
        .filter(({shared}) => shared * 3 >= pairs.length)
        .sort((a, b) => b.shared - a.shared || a.candidate.text.length - b.candidate.text.length)
        .slice(0, FUZZY_POOL)
        .map(({candidate}) => candidate);
    return new Fuse(pool, {keys: ['text'], threshold: 0.34, ignoreLocation: true}).search(query).map(({item}) => item);
}

export function createSuggester(reference: ReferenceData, catalog: readonly KnownItem[], match: Matcher): Suggester {
    const hiddenIds = lazy(() => new Set(catalog.filter(row => row.hidden).map(row => row.id)));
    const candidates = lazy(() => catalog.map(candidateOfRow).concat(candidatesOfReference(reference)));

    return (text, timesUsed, limit) => {
        const words = wordsOf(text);
        const query = words.join(' ');
        const uses = ({rowId}: Candidate): number => (rowId === undefined ? 0 : (timesUsed.get(rowId) ?? 0));
        const found = withWordPrefixes(candidates(), words).sort(
            (a, b) => uses(b) - uses(a) || a.standing - b.standing || a.text.length - b.text.length,
        );
        if (found.length < limit && query.length >= SHORTEST_TYPO && query.length <= LONGEST_TYPO) {
            found.push(...withTypos(candidates(), query));
        }
        const choices = new Map<string, ItemChoice>();
        for (const {name} of found) {
            if (choices.size >= limit) {
                break;
            }
            const choice = match(name);
            if (choice && !hiddenIds().has(choice.id)) {
                choices.set(choice.id, choice);
            }
        }
        return [...choices.values()];
    };
}
