import {expect} from 'vitest';
import {BUNDLED_REFERENCE, createItemIndex, kitchenStock, readStockLines, stockingEdits} from '../../src';
import {planningHome, TODAY} from '../planner/home';

export {TODAY};
export const index = createItemIndex(BUNDLED_REFERENCE);

/** A home whose kitchen changes only through the rules. */
export function kitchenHome() {
    const home = planningHome();
    const apply = edits => edits.forEach(edit => expect(home.send(edit)).toMatchObject({status: 'applied'}));
    const stock = () => kitchenStock(home.rows.kitchenEntries, home.rows.catalogItems);
    return {
        send: home.send,
        apply,
        stock,
        rows: () => home.rows,
        entry: id => home.rows.kitchenEntries[id],
        lines: () => Object.values(home.rows.groceryItems).filter(line => line.status === 'open'),
        add(text, fields = {}) {
            const edits = stockingEdits(home.rows, readStockLines(text, index).lines, TODAY);
            Object.assign(edits.at(-1).payload, fields);
            apply(edits);
            return edits.at(-1).payload.id;
        },
    };
}

export const names = stock => stock.map(({name}) => name);
