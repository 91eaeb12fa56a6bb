import type {GroceryItem} from '../entities';
import {type Edit, MAX_NAMED_ADDS} from '../protocol';
import type {RowReader} from '../rows';
import {FIRST_VERSION} from './versions';

/*
 * Offline, an add folds into the line that the phone shows. If that line has since gone, the add strays: the server
 * makes it a line of its own. A tick or a delete of what the phone showed means that line too, so it names the adds.
 */

function foldsInto(rows: RowReader, lineId: string): string[] {
    return rows.where('formerLines', 'foldedInto', lineId).map(({id}) => id);
}

export function withFoldedAdds(rows: RowReader, edit: Edit, unsentIds: ReadonlySet<string>): Edit {
    if (edit.table !== 'groceryItems' || edit.op === 'insert') {
        return edit;
    }
    const endsLine = edit.op === 'delete' ? edit.payload.takeBack === undefined : edit.payload.status === 'bought';
    const adds = endsLine ? foldsInto(rows, edit.payload.id).filter(id => unsentIds.has(id)) : [];
    return adds.length > 0
        ? ({...edit, payload: {...edit.payload, adds: adds.slice(0, MAX_NAMED_ADDS)}} as Edit)
        : edit;
}

/** The open line that is made of these adds and of nothing else. */
export function strayLineOf(rows: RowReader, adds: readonly string[] = []): GroceryItem | undefined {
    return adds
        .map(id => rows.get('groceryItems', id))
        .find(line => {
            const ownFolds = line ? foldsInto(rows, line.id).filter(id => adds.includes(id)) : [];
            return line?.status === 'open' && line.version === FIRST_VERSION.version + ownFolds.length;
        });
}
