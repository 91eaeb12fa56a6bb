import {formatAmount} from '../amounts/fields';
import type {ReadItem} from './item';

export function writeItem({name, quantity, unit, note}: ReadItem): string {
    return [formatAmount(quantity, unit), name, note && `(${note})`].filter(Boolean).join(' ');
}
