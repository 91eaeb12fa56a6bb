import {randomInt, randomUUID} from 'node:crypto';
import {newUser, type User} from '@kitchen/core';
import type {Context} from '../Context';
import type {Transaction} from '../database/Database';
import {HttpError} from '../errors';
import {storeOf} from '../rows/stores';
import {WorkingSet} from '../rows/WorkingSet';
import {DAY, HOUR, isoTime, MINUTE} from '../time';
import {isAllowed} from './allowedEmails';
import {type Limit, refundAttempt, spendAttempt} from './attempts';
import {hashOf} from './secrets';
import {startSession} from './sessions';

const CODE_LIFETIME = 10 * MINUTE;
const TRIES = 5;

/**
 * Only codes that are never used add up. One network address stays below the limit for the email as a whole, so a
 * stranger uses up their own tries and not their victim's.
 */
const requestLimits = (email: string, address: string): Limit[] => [
    {subject: address, name: 'codes', max: 500, window: HOUR},
    {subject: email, name: `codes from ${address}`, max: 10, window: 10 * MINUTE},
    {subject: email, name: `codes this hour from ${address}`, max: 20, window: HOUR},
    {subject: email, name: 'codes', max: 60, window: HOUR},
];

const guessLimits = (email: string, address: string): Limit[] => [
    {subject: email, name: `guesses from ${address}`, max: TRIES, window: CODE_LIFETIME},
    {subject: email, name: `guesses today from ${address}`, max: 20, window: DAY},
    {subject: email, name: 'guesses', max: 50, window: HOUR},
];

export async function sendCode(
    {database, settings, codeSender, now}: Context,
    email: string,
    address: string,
): Promise<void> {
    if (!isAllowed(settings, email)) {
        throw new HttpError(403, 'forbidden', 'This server is not open to that email address.');
    }
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const issued = {codeHash: hashOf(email, code), tries: 0, expiresAt: now() + CODE_LIFETIME};
    const limits = requestLimits(email, address);
    await database.write(async transaction => {
        await spendAttempt(transaction, limits, now());
        await transaction.db
            .insertInto('signInCodes')
            .values({email, ...issued})
            .onConflict(conflict => conflict.column('email').doUpdateSet(issued))
            .execute();
    });
    await codeSender.send(email, code);
}

async function useCode(
    transaction: Transaction,
    email: string,
    code: string,
    address: string,
    now: number,
): Promise<boolean> {
    const {db} = transaction;
    const guesses = guessLimits(email, address);
    const issued = await db.selectFrom('signInCodes').select('email').where('email', '=', email).executeTakeFirst();
    // With no code to guess, nothing is stored, so that made-up emails cannot fill the database.
    if (!issued) {
        return false;
    }
    await spendAttempt(transaction, guesses, now);
    const tried = await db
        .updateTable('signInCodes')
        .set(row => ({tries: row('tries', '+', 1)}))
        .where('email', '=', email)
        .where('tries', '<', TRIES)
        .where('expiresAt', '>', now)
        .returning('codeHash')
        .executeTakeFirst();
    if (tried?.codeHash !== hashOf(email, code)) {
        return false;
    }
    await refundAttempt(transaction, [...requestLimits(email, address), ...guesses]);
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
}

async function findOrCreateUser(transaction: Transaction, email: string, now: number): Promise<User> {
    const [known] = await storeOf('users').where(transaction, null, 'email', email);
    if (known) {
        return known;
    }
    const user = newUser(randomUUID(), email, isoTime(now));
    const rows = new WorkingSet(transaction, null);
    await rows.apply(draft => draft.put('users', user));
    await rows.save(now);
    return user;
}

export async function verifyCode(
    {database, settings, now}: Context,
    email: string,
    code: string,
    address: string,
): Promise<{token: string; user: User}> {
    const signedIn = await database.write(async transaction => {
        if (!isAllowed(settings, email) || !(await useCode(transaction, email, code, address, now()))) {
            return undefined;
        }
        const user = await findOrCreateUser(transaction, email, now());
        return {token: await startSession(transaction, user.id, now()), user};
    });
    // Thrown after the commit, so that the failed guess stays counted.
    if (!signedIn) {
        throw new HttpError(401, 'wrong_code', 'That code is wrong or has expired.');
    }
    return signedIn;
}
