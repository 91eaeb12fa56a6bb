import {DateTime} from 'luxon';
import {v5 as uuidV5} from 'uuid';
import {addDays, type Day} from '../dates';
import type {NamedEntry} from './stock';

/** Android keeps 50 pending notifications for an app. */
const MAX_DATES = 25;
const MAX_NAMES = 12;
const HOUR = 9;
/** Android's inexact alarms fire late. */
const LATE_MS = 2 * 60 * 60 * 1000;

export interface PlannedReminder {
    /** Derived from the time and the words, so that an id which is already scheduled needs no change. */
    id: string;
    at: number;
    title: string;
    body: string;
}

/** 09:00 in this device's zone, on the day before. */
export function reminderTime(expiresAt: Day): number {
    return DateTime.fromISO(addDays(expiresAt, -1)).set({hour: HOUR}).toMillis();
}

function reminderFor(at: number, names: string[]): PlannedReminder {
    const rest = names.length - MAX_NAMES;
    const title = names.length === 1 ? 'Expires tomorrow' : `${names.length} items expire tomorrow`;
    const body = names.slice(0, MAX_NAMES).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
    return {id: uuidV5(`${at} ${body}`, uuidV5.URL), at, title, body};
}

/**
 * One reminder for each of the nearest dates. `stock` is in order of expiry.
 * One whose time has just passed stays in the plan only while it is still scheduled, so it never fires twice.
 */
export function planReminders(stock: NamedEntry[], now: number, scheduledIds: string[] = []): PlannedReminder[] {
    const namesByDay = new Map<Day, Set<string>>();
    for (const {entry, name} of stock) {
        if (entry.remind && entry.expiresAt !== null) {
            namesByDay.set(entry.expiresAt, (namesByDay.get(entry.expiresAt) ?? new Set<string>()).add(name));
        }
    }
    const plan: PlannedReminder[] = [];
    for (const [day, names] of namesByDay) {
        const at = reminderTime(day);
        const reminder = reminderFor(at, [...names]);
        const isToCome = at > now || (at > now - LATE_MS && scheduledIds.includes(reminder.id));
        if (isToCome && plan.push(reminder) === MAX_DATES) {
            break;
        }
    }
    return plan;
}
