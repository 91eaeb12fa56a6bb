import type {Day} from '../dates';
import type {CatalogItem, GroceryItem} from '../entities';
import type {ItemIndex} from '../items';
import {oncePer} from '../items/caching';
import {writeItem} from '../reading';
import type {Tables} from '../rows';

export interface ListedLine {
    line: GroceryItem;
    item: CatalogItem;
}

export interface GrocerySections {
    food: ListedLine[];
    nonFood: ListedLine[];
    /** The latest purchase first. */
    boughtToday: ListedLine[];
}

const aisleRanksOf = oncePer((index: ItemIndex) => oncePer((item: CatalogItem) => index.aisleRank(item.name)));

// Not localeCompare: it is slow on phones, and two phones might disagree.
const compare = (a: string | null, b: string | null): number =>
    Number((a ?? '') > (b ?? '')) - Number((a ?? '') < (b ?? ''));

/** Open lines in the order of a walk through the shop. Nothing that an edit of quantity or note changes moves a line. */
export function grocerySections(
    {groceryItems, catalogItems}: Pick<Tables, 'groceryItems' | 'catalogItems'>,
    index: ItemIndex,
    today: Day,
): GrocerySections {
    const aisleRank = aisleRanksOf(index);
    const open: ListedLine[] = [];
    const boughtToday: ListedLine[] = [];
    for (const line of Object.values(groceryItems)) {
        const item = catalogItems[line.catalogItemId];
        if (item && line.status === 'open') {
            open.push({line, item});
        } else if (item && line.boughtOn && line.boughtOn >= today) {
            boughtToday.push({line, item});
        }
    }
    open.sort(
        (a, b) =>
            aisleRank(a.item) - aisleRank(b.item) ||
            compare(a.item.nameKey, b.item.nameKey) ||
            compare(a.line.unit, b.line.unit),
    );
    boughtToday.sort((a, b) => compare(b.line.boughtAt, a.line.boughtAt) || compare(a.line.id, b.line.id));
    return {food: open.filter(({item}) => item.isFood), nonFood: open.filter(({item}) => !item.isFood), boughtToday};
}

/** What is still to buy, written so that pasting it into the app gives the same list. */
export function listAsText({food, nonFood}: GrocerySections): string {
    return Object.entries({Food: food, 'Non-food': nonFood})
        .filter(([, lines]) => lines.length > 0)
        .map(([title, lines]) =>
            [`${title}:`, ...lines.map(({line, item}) => `- ${writeItem({...line, name: item.name})}`)].join('\n'),
        )
        .join('\n\n');
}
