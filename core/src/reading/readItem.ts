import {NUMBER, numberValue} from '../amounts/numbers';
import {roundQuantity} from '../amounts/quantities';
import {canonicalUnit} from '../amounts/units';
import {cleanLine} from './cleanLine';
import type {Draft, IsKnownName, ReadItem} from './item';
import {readLeadingAmount} from './leadingAmount';
import {cutRemarks, takeBrackets} from './remarks';
import {readTrailingAmount} from './trailingAmount';

/** Far past the longest name and note together. Longer text is not taken apart, so its cost stays linear. */
const MAX_LINE_LENGTH = 1000;

/** A name in curly quotes is taken as it stands: “Salt, coarse” × 2 kg (note). */
const QUOTED = new RegExp(`^“(.+?)”(?: ×(?: (${NUMBER})(?= |$))?(?: ([^(]+?))?)?(?: \\((.+)\\))?$`);
const LABEL = /^(optional|garnish|topping|to serve|for [^:]{1,30}): (?=\S)/i;

function readQuoted(line: string): ReadItem | undefined {
    const [, name, number, unit = null, note = null] = QUOTED.exec(line) ?? [];
    return name?.trim()
        ? {
              name: name.trim(),
              quantity: number ? roundQuantity(numberValue(number)) : null,
              unit: canonicalUnit(unit),
              note,
          }
        : undefined;
}

function withRemarksAsNotes(draft: Draft, isKnownName: IsKnownName): Draft {
    if (isKnownName(draft.name)) {
        return draft;
    }
    const {outside, inside} = takeBrackets(draft.name);
    // A full stop ends a pasted sentence, but belongs to "A.1." and "H.P."
    const sentence = outside.replace(/[ ,;:!?*]+$/, '').replace(/([^.]{3})\.+$/, '$1');
    const [name = '', ...remarks] = cutRemarks(sentence.replace(/^of /, ''), isKnownName);
    return {...draft, name, notes: [...draft.notes, ...inside, ...remarks]};
}

/**
 * Reads one line as people type it, finished or not. Words cut from the name go to the note, and nothing is shortened
 * or clamped: `problemWithItem` says whether the result can be added. A known name is never taken apart.
 */
export function readItem(text: string, isKnownName: IsKnownName): ReadItem {
    const line = cleanLine(text);
    const isKnown: IsKnownName = name => name !== '' && isKnownName(name);
    if (line.length > MAX_LINE_LENGTH || isKnown(line)) {
        return {name: line, quantity: null, unit: null, note: null};
    }
    const quoted = readQuoted(line);
    if (quoted) {
        return quoted;
    }
    const [labelled = '', label = ''] = LABEL.exec(line) ?? [];
    const leading = readLeadingAmount(line.slice(labelled.length), isKnown);
    const {name, quantity, unit, notes} = readTrailingAmount(withRemarksAsNotes(leading, isKnown), isKnown);
    const note = [label, ...notes]
        .map(each => each.trim())
        .filter(Boolean)
        .join(', ');
    // An amount too small to store stays as typed, so that it is refused and not saved as 0.
    return {name: name.trim(), quantity: quantity && (roundQuantity(quantity) || quantity), unit, note: note || null};
}
