import Fuse from 'fuse.js';

interface Searchable {
    /** Folded, with a space in front. */
    text: string;
}

const SHORTEST_QUERY = 4;
const LONGEST_SHORT_WORD = 6;
/** Fuse searches longer patterns in pieces, at several times the cost. */
const LONGEST_QUERY = 32;
const POOL_SIZE = 16;
const MOST_PAIRS = 7;
/** One wrong letter in three or four. */
const THRESHOLD = 0.3;

/** A short word with one slip has too few letter pairs left to find, and Fuse counts swapped letters as two slips. */
function oneSlipAway<Entry extends Searchable>(entries: Entry[], query: string): Entry[] {
    if (query.length > LONGEST_SHORT_WORD) {
        return [];
    }
    // Folding has taken out everything that is special in a pattern.
    const slips = Array.from({length: query.length - 1}, (_, at) => [
        query.slice(0, at) + query.charAt(at + 1) + query.charAt(at) + query.slice(at + 2),
        `${query.slice(0, at + 1)}.${query.slice(at + 2)}`,
    ]);
    const pattern = new RegExp(` (?:${slips.flat().join('|')})`);
    return entries.filter(({text}) => pattern.test(text));
}

function mostAlike<Entry extends Searchable>(entries: Entry[], query: string): Entry[] {
    const spaced = ` ${query}`;
    const step = Math.ceil(query.length / MOST_PAIRS);
    const pairs = Array.from({length: Math.ceil(query.length / step)}, (_, at) =>
        spaced.slice(at * step, at * step + 2),
    );
    const alike: {entry: Entry; shared: number}[] = [];
    entries.forEach(entry => {
        const shared = pairs.reduce((count, pair) => (entry.text.includes(pair) ? count + 1 : count), 0);
        if (shared * 2 >= pairs.length) {
            alike.push({entry, shared});
        }
    });
    return alike
        .sort((a, b) => b.shared - a.shared || a.entry.text.length - b.entry.text.length)
        .slice(0, POOL_SIZE)
        .map(({entry}) => entry);
}

/**
 * Entries that the query may be a slip for, in groups that are equally close, the closest first. Fuse is far too slow
 * over every name on a phone, so it sees only the few that share the most letter pairs with the query.
 */
export function withTypos<Entry extends Searchable>(entries: Entry[], query: string): Entry[][] {
    if (query.length < SHORTEST_QUERY || query.length > LONGEST_QUERY) {
        return [];
    }
    const initial = ` ${query.charAt(0)}`;
    const afterInitial = query.slice(1, 4);
    const near = entries.filter(({text}) => text.includes(initial) || text.includes(afterInitial));

    const fuse = new Fuse(mostAlike(near, query), {
        keys: ['text'],
        threshold: THRESHOLD,
        ignoreLocation: true,
        ignoreFieldNorm: true,
        includeScore: true,
    });
    const byScore = new Map<number | undefined, Entry[]>();
    fuse.search(` ${query}`).forEach(({item, score}) => byScore.set(score, [...(byScore.get(score) ?? []), item]));
    return [oneSlipAway(near, query), ...byScore.values()];
}
