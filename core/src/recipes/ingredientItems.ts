import {ITEM_NAME_LENGTH} from '../entities';
import {isTapWater, type ItemChoice, type ItemIndex, nameKeyOf} from '../items';
import {oncePer} from '../items/caching';
import {findSpelling} from '../items/spellings';
import {BUNDLED_REFERENCE} from '../reference';

interface IngredientItem {
    item: ItemChoice;
    isOnTap: boolean;
}

const knownNames = oncePer((_index: ItemIndex) => new Map<string, IngredientItem>());

/** An ingredient's name can be longer than an item's. It is cut after a word where it has one. */
function shortened(name: string): string {
    return name
        .slice(0, ITEM_NAME_LENGTH + 1)
        .replace(/ \S*$/, '')
        .slice(0, ITEM_NAME_LENGTH)
        .replace(/[\ud800-\udbff]$/, '');
}

/** The same for aubergine and eggplant, whose ids differ until the home has a row for one of them. */
export const kindOf = oncePer(
    ({id, name}: ItemChoice): string => findSpelling(BUNDLED_REFERENCE, nameKeyOf(name))?.item.name ?? id,
);

/** The item that an ingredient means. Remembered, since a recipe book asks for the same few names again and again. */
export function itemOfIngredient(index: ItemIndex, name: string): IngredientItem {
    let found = knownNames(index).get(name);
    if (!found) {
        const item = index.resolveIngredient(name);
        found = {
            item: item.name.length > ITEM_NAME_LENGTH ? index.resolve(shortened(item.name)) : item,
            isOnTap: isTapWater(name),
        };
        knownNames(index).set(name, found);
    }
    return found;
}
