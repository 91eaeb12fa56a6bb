import type {KitchenEntry} from '../entities';
import type {Payload} from '../protocol';
import {homeItem} from './catalog';
import {type ChangeContext, homeOf, mustExist, Refusal, type Verdict} from './context';
import {editRow} from './edits';
import {FIRST_VERSION} from './versions';

export function problemWithDates({
    boughtAt,
    expiresAt,
}: Pick<KitchenEntry, 'boughtAt' | 'expiresAt'>): string | undefined {
    return expiresAt !== null && expiresAt < boughtAt
        ? 'The expiry date cannot be before the day it was bought'
        : undefined;
}

function checkDates(entry: KitchenEntry): void {
    const problem = problemWithDates(entry);
    if (problem) {
        throw new Refusal('invalid', `expiresAt: ${problem}`);
    }
}

export function stockEntry(
    context: ChangeContext,
    payload: Payload<'kitchenEntries', 'insert'>,
    tickId: string | null = null,
): Verdict {
    const {draft, now} = context;
    if (draft.get('kitchenEntries', payload.id)) {
        return;
    }
    const {id, catalogItemId, boughtAt, expiresAt = null, amount = null, unit = null} = payload;
    const {tracked = false, remind = false, status = 'in_stock', checkedOn = null} = payload;
    homeItem(context, catalogItemId);
    const entry: KitchenEntry = {
        id,
        homeId: homeOf(context),
        catalogItemId,
        boughtAt,
        expiresAt,
        amount,
        unit,
        tracked,
        remind,
        status,
        checkedOn,
        tickId,
        updatedAt: now,
        ...FIRST_VERSION,
    };
    checkDates(entry);
    draft.put('kitchenEntries', entry);
}

export function updateEntry(context: ChangeContext, payload: Payload<'kitchenEntries', 'update'>): Verdict {
    const {id, version, history, ...fields} = payload;
    const verdict = editRow(context, 'kitchenEntries', payload, {...fields, updatedAt: context.now});
    checkDates(mustExist(context.draft.get('kitchenEntries', id)));
    return verdict;
}
