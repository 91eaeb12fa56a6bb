import {formatAmount} from '../amounts/fields';
import {canonicalUnit} from '../amounts/units';
import type {ReadItem} from './item';
import {readItem} from './readItem';

/** The plainest line that reads back as the same item, also in a home that has never heard of it. */
export function writeItem({name, quantity, unit, note}: ReadItem): string {
    const amount = formatAmount(quantity, unit);
    const oneLineNote = note?.replace(/\s+/g, ' ').trim() || null;
    const line = (...parts: string[]): string =>
        [...parts, oneLineNote && `(${oneLineNote})`].filter(Boolean).join(' ');
    const times = amount && `× ${amount}`;
    const readsBack = (text: string): boolean =>
        [readItem(text, () => false), readItem(text, known => known === name)].every(
            read =>
                read.name === name &&
                read.quantity === quantity &&
                read.unit === canonicalUnit(unit) &&
                read.note === oneLineNote,
        );
    return [line(amount, name), line(name, times)].find(readsBack) ?? line(`“${name}”`, times);
}
