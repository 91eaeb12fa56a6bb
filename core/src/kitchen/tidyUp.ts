import {type Day, daysBetween} from '../dates';
import type {ItemIndex} from '../items';
import type {NamedEntry} from './stock';

const UNKNOWN_KEEPING_DAYS = 30;
/** "Still here" is believed for at least this long, so that a tidy-up is a weekly job at most. */
const QUIET_DAYS = 7;

/** What is expired, or undated and past its typical keeping time, and has not been seen lately. */
export function dueForTidyUp(stock: NamedEntry[], index: Pick<ItemIndex, 'keepingDays'>, today: Day): NamedEntry[] {
    return stock.filter(({entry: {boughtAt, expiresAt, checkedOn}, name}) => {
        const sinceCheck = checkedOn === null ? Infinity : daysBetween(checkedOn, today);
        if (expiresAt !== null) {
            const wasSeenExpired = checkedOn !== null && checkedOn > expiresAt;
            return expiresAt < today && (!wasSeenExpired || sinceCheck > QUIET_DAYS);
        }
        const keeps = index.keepingDays(name) ?? UNKNOWN_KEEPING_DAYS;
        return daysBetween(boughtAt, today) > keeps && sinceCheck > Math.max(keeps, QUIET_DAYS);
    });
}
