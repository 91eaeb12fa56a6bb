import {NUMBER, numberValue} from '../amounts/numbers';
import {roundQuantity} from '../amounts/quantities';
import {knownUnit} from '../amounts/units';
import type {IsKnownName, ReadItem} from './item';

const LEADING = new RegExp(`^(${NUMBER})( ?)(\\S*) ?(.*)$`);

export function readItem(text: string, isKnownName: IsKnownName): ReadItem {
    const line = text.replace(/\s+/g, ' ').trim();
    const [, number, space, word = '', rest = ''] = LEADING.exec(line) ?? [];
    const unit = knownUnit(word) ?? null;
    if (!number || !(unit || space) || isKnownName(line)) {
        return {name: line, quantity: null, unit: null, note: null};
    }
    return {
        name: unit ? rest : `${word} ${rest}`.trim(),
        quantity: roundQuantity(numberValue(number)),
        unit,
        note: null,
    };
}
