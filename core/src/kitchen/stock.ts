import pluralize from 'pluralize';
import type {Day} from '../dates';
import type {KitchenEntry} from '../entities';
import {fold, wordsOf} from '../items/words';
import type {RowsById} from '../rows';
import {expiryBadge} from './expiry';

export interface NamedEntry {
    entry: KitchenEntry;
    name: string;
}

export const KITCHEN_FILTERS = ['All', 'Tracked', 'Expiring'] as const;
export type KitchenFilter = (typeof KITCHEN_FILTERS)[number];

const NEVER = '~';

const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);

function soonestFirst({entry: a, name: aName}: NamedEntry, {entry: b, name: bName}: NamedEntry): number {
    return (
        ascending(a.expiresAt ?? NEVER, b.expiresAt ?? NEVER) ||
        (a.expiresAt === null && (ascending(b.boughtAt, a.boughtAt) || ascending(b.updatedAt, a.updatedAt))) ||
        ascending(aName, bName) ||
        ascending(a.id, b.id)
    );
}

/** What is in stock, soonest expiry first and then newest first; and what is used up, latest first. */
export function kitchenStock(
    entries: RowsById<'kitchenEntries'>,
    catalog: RowsById<'catalogItems'>,
): {inStock: NamedEntry[]; usedUp: NamedEntry[]} {
    const named = Object.values(entries).map(entry => ({entry, name: catalog[entry.catalogItemId]?.name ?? ''}));
    return {
        inStock: named.filter(({entry}) => entry.status === 'in_stock').sort(soonestFirst),
        usedUp: named
            .filter(({entry}) => entry.status === 'used_up')
            .sort((a, b) => ascending(b.entry.updatedAt, a.entry.updatedAt) || soonestFirst(a, b)),
    };
}

/** "Expiring" takes in what has already expired. */
export function filterStock(stock: NamedEntry[], filter: KitchenFilter, today: Day): NamedEntry[] {
    if (filter === 'All') {
        return stock;
    }
    return stock.filter(({entry}) => (filter === 'Tracked' ? entry.tracked : expiryBadge(entry.expiresAt, today)));
}

/** Keeps the names that hold every word, whatever its case or accents, in the singular or the plural. */
export function searchStock(stock: NamedEntry[], text: string): NamedEntry[] {
    const words = wordsOf(text).map(word => [word, pluralize.singular(word) || word]);
    if (words.length === 0) {
        return stock;
    }
    return stock.filter(({name}) => {
        const folded = fold(name);
        return words.every(forms => forms.some(form => folded.includes(form)));
    });
}
