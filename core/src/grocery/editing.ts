import {readAmount} from '../amounts';
import {type CatalogItem, type GroceryItem, groceryItemSchema, type KitchenEntry} from '../entities';
import type {Edit} from '../protocol';
import {readerOf, type Tables} from '../rows';
import {basisOf} from '../rules';

/** What has been typed in a line's editor. A field that was not touched is left out, and follows the line. */
export type LineForm = Partial<Record<'quantity' | 'unit' | 'note', string>>;
type LineFields = Partial<Pick<GroceryItem, keyof LineForm>>;

const fieldsSchema = groceryItemSchema.pick({quantity: true, unit: true, note: true}).partial();

export function lineFormOf({quantity, unit, note}: GroceryItem): Required<LineForm> {
    return {quantity: String(quantity ?? ''), unit: unit ?? '', note: note ?? ''};
}

/** The values to store, or a message for each field that has a problem. */
export function readLineForm({quantity, ...texts}: LineForm): {fields?: LineFields; problems: LineForm} {
    const amount = quantity === undefined ? {} : readAmount(quantity);
    const parsed = fieldsSchema.safeParse({...texts, ...amount});
    const problems: LineForm = Object.fromEntries(
        parsed.error?.issues.map(({path, message}) => [path[0], message]) ?? [],
    );
    return 'problem' in amount
        ? {problems: {...problems, quantity: String(amount.problem)}}
        : {fields: parsed.data, problems};
}

const changedKeys = (line: GroceryItem, fields: LineFields): (keyof LineFields)[] =>
    (Object.keys(fields) as (keyof LineFields)[]).filter(key => fields[key] !== line[key]);

/** Whether saving would replace a value that someone else set after the editor showed `seen`. */
export function overwritesUnseen(seen: GroceryItem, line: GroceryItem, fields: LineFields): boolean {
    return changedKeys(line, fields).some(key => line[key] !== seen[key]);
}

export function lineEdits(line: GroceryItem, fields: LineFields): Edit[] {
    return changedKeys(line, fields).length > 0
        ? [{table: 'groceryItems', op: 'update', payload: {...basisOf(line), ...fields}}]
        : [];
}

/** The food override, and leaving an item out of suggestions. Both hold for this home alone. */
export function itemEdit(item: CatalogItem, fields: Partial<Pick<CatalogItem, 'isFood' | 'hidden'>>): Edit {
    return {table: 'catalogItems', op: 'update', payload: {...basisOf(item), ...fields}};
}

export function stockedEntriesOf(rows: Tables, itemId: string): KitchenEntry[] {
    return readerOf(rows)
        .where('kitchenEntries', 'catalogItemId', itemId)
        .filter(entry => entry.status === 'in_stock');
}

export function unstockEdits(rows: Tables, itemId: string): Edit[] {
    return stockedEntriesOf(rows, itemId).map(entry => ({
        table: 'kitchenEntries',
        op: 'delete',
        payload: basisOf(entry),
    }));
}
