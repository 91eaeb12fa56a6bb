import type {CatalogItem} from '../entities';
import {catalogItemIdOf, createItemIndex, isReferenceName, nameKeyOf, referenceItemById} from '../items';
import type {Payload} from '../protocol';
import {BUNDLED_REFERENCE} from '../reference';
import {type ChangeContext, homeOf, Refusal, type Verdict} from './context';
import {editRow} from './edits';
import {FIRST_VERSION} from './versions';

function putItem(context: ChangeContext, item: Payload<'catalogItems', 'insert'>): CatalogItem {
    const row: CatalogItem = {
        id: item.id,
        homeId: homeOf(context),
        name: item.name,
        nameKey: nameKeyOf(item.name),
        isFood: item.isFood ?? createItemIndex(BUNDLED_REFERENCE).resolve(item.name).isFood,
        source: isReferenceName(item.name) ? 'reference' : 'custom',
        defaultUnit: item.defaultUnit ?? null,
        hidden: false,
        ...FIRST_VERSION,
    };
    context.draft.put('catalogItems', row);
    return row;
}

export function insertItem(context: ChangeContext, item: Payload<'catalogItems', 'insert'>): Verdict {
    if (!context.draft.get('catalogItems', item.id)) {
        putItem(context, item);
    }
}

export function updateItem(context: ChangeContext, payload: Payload<'catalogItems', 'update'>): Verdict {
    const {isFood, hidden, defaultUnit} = payload;
    return editRow(context, 'catalogItems', payload, {isFood, hidden, defaultUnit});
}

export function checkItemId({id, name}: {id: string; name: string}): void {
    if (id !== catalogItemIdOf(name)) {
        throw new Refusal('invalid', "id: Expected the UUID v5 of the item's name");
    }
}

/** The home's row for an item. A reference item gets one the first time that it is used. */
export function homeItem(context: ChangeContext, id: string): CatalogItem {
    const row = context.draft.get('catalogItems', id);
    if (row) {
        return row;
    }
    const known = referenceItemById(id);
    if (!known) {
        throw new Refusal('invalid', 'catalogItemId: No such item');
    }
    return putItem(context, {id, name: known.name, isFood: known.isFood});
}
