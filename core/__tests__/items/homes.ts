import {catalogItemIdOf, createItemIndex, nameKeyOf} from '../../src/items';
import {BUNDLED_REFERENCE} from '../../src/reference';

export function row(name: string, fields = {}) {
    return {id: catalogItemIdOf(name), name, nameKey: nameKeyOf(name), isFood: true, hidden: false, ...fields};
}

export function homeWith(...rows: (string | ReturnType<typeof row>)[]) {
    return createItemIndex(
        BUNDLED_REFERENCE,
        rows.map(known => (typeof known === 'string' ? row(known) : known)),
    );
}
