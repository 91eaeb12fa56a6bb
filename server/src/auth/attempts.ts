import {sql} from 'kysely';
import type {Transaction} from '../database/Database';
import {statement} from '../database/statement';
import {HttpError} from '../errors';
import {MINUTE} from '../time';
import {hashOf} from './secrets';

/** At most `max` attempts in `window` milliseconds. Counted in the database, so that it holds across processes. */
export interface Limit {
    /** The email, user or network address that is being counted. */
    subject: string;
    name: string;
    max: number;
    window: number;
}

const count = statement(
    (db, {subject, name, now, expiresAt}: Record<'subject' | 'name', string> & Record<'now' | 'expiresAt', number>) => {
        const lapsed = sql`${sql.ref('attempts.expiresAt')} <= ${now}`;
        return db
            .insertInto('attempts')
            .values({subject, name, count: 1, expiresAt})
            .onConflict(conflict =>
                conflict.columns(['subject', 'name']).doUpdateSet({
                    count: sql`case when ${lapsed} then 1 else ${sql.ref('attempts.count')} + 1 end`,
                    expiresAt: sql`case when ${lapsed} then ${expiresAt} else ${sql.ref('attempts.expiresAt')} end`,
                }),
            )
            .returning(['count', 'expiresAt']);
    },
);

const uncount = statement((db, {subject, name}: Record<'subject' | 'name', string>) =>
    db
        .updateTable('attempts')
        .set(row => ({count: row('count', '-', 1)}))
        .where('subject', '=', subject)
        .where('name', '=', name)
        .where('count', '>', 0),
);

const keyOf = ({subject, name}: Limit): {subject: string; name: string} => ({
    subject: hashOf(subject),
    name: hashOf(name),
});

export function tooManyAttempts(waitMs: number): HttpError {
    const minutes = Math.ceil(waitMs / MINUTE);
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : minutes > 1 ? `${minutes} minutes` : 'a minute';
    return new HttpError(429, 'rate_limited', `Too many tries. Try again in ${wait}.`, {
        'retry-after': String(Math.ceil(waitMs / 1000)),
    });
}

/** Counts one attempt against each limit. Past any of them it throws, which also undoes the counting. */
export async function spendAttempt(transaction: Transaction, limits: Limit[], now: number): Promise<void> {
    for (const limit of limits) {
        const [spent] = await count(transaction, {...keyOf(limit), now, expiresAt: now + limit.window});
        if (spent && spent.count > limit.max) {
            throw tooManyAttempts(spent.expiresAt - now);
        }
    }
}

/** Takes back an attempt that turned out well, so that only failures add up. */
export async function refundAttempt(transaction: Transaction, limits: Limit[]): Promise<void> {
    for (const limit of limits) {
        await uncount(transaction, keyOf(limit));
    }
}

export async function forgetAttempts({db}: Transaction, subjects: string[]): Promise<void> {
    await db
        .deleteFrom('attempts')
        .where(
            'subject',
            'in',
            subjects.map(subject => hashOf(subject)),
        )
        .execute();
}
