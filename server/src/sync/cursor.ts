import {hashOf} from '../auth/secrets';

/** How far a phone has read one feed. */
export interface Position {
    feed: string;
    /** The last entry that it has. */
    seq: number;
    /** The feed's counter when its full copy began. Rows removed before that were never sent to it. */
    start: number;
}

export interface FeedState {
    id: string;
    counter: number;
    /** Removals up to here have been forgotten. */
    floor: number;
}

const scopeOf = (epoch: string, feeds: string[]): string => hashOf(epoch, ...feeds).slice(0, 16);

export const writeCursor = (epoch: string, positions: Position[]): string =>
    [
        scopeOf(
            epoch,
            positions.map(({feed}) => feed),
        ),
        ...positions.flatMap(({seq, start}) => [seq, start]),
    ].join('.');

/** The positions in a cursor, or undefined if it is malformed, someone else's, from the future or too old. */
export function readCursor(cursor: string, epoch: string, feeds: FeedState[]): Position[] | undefined {
    const [scope, ...numbers] = cursor.split('.');
    const isOurs =
        scope ===
        scopeOf(
            epoch,
            feeds.map(({id}) => id),
        );
    if (!isOurs || numbers.length !== feeds.length * 2 || !numbers.every(text => /^\d+$/.test(text))) {
        return undefined;
    }
    const positions = [];
    for (const [index, {id, counter, floor}] of feeds.entries()) {
        const position = {feed: id, seq: Number(numbers[index * 2]), start: Number(numbers[index * 2 + 1])};
        const newest = Math.max(position.seq, position.start);
        if (newest > counter || newest < floor) {
            return undefined;
        }
        positions.push(position);
    }
    return positions;
}
