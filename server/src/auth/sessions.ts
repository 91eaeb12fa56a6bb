import {randomBytes} from 'node:crypto';
import type {Context} from '../Context';
import type {Connection} from '../database/Database';
import {statement} from '../database/statement';
import {HttpError} from '../errors';
import {DAY} from '../time';
import {isAllowed} from './allowedEmails';
import {hashOf} from './secrets';

const LIFETIME = 180 * DAY;

/** Who is calling, as of the moment it was read. */
export interface Caller {
    tokenHash: string;
    userId: string;
    email: string;
    homeId: string | null;
}

const findSession = statement((db, {tokenHash, now}: {tokenHash: string; now: number}) =>
    db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'sessions.userId')
        .leftJoin('memberships', 'memberships.userId', 'sessions.userId')
        .select(['sessions.tokenHash', 'sessions.userId', 'sessions.expiresAt', 'users.email', 'memberships.homeId'])
        .where('sessions.tokenHash', '=', tokenHash)
        .where('sessions.expiresAt', '>', now),
);

const signedOut = (): HttpError => new HttpError(401, 'unauthorized', 'Sign in again.', {'www-authenticate': 'Bearer'});

/** Reads the caller again, since a session or a membership can end while a request waits. */
export async function findCaller(
    connection: Connection,
    tokenHash: string,
    now: number,
): Promise<Caller & {expiresAt: number}> {
    const [session] = await findSession(connection, {tokenHash, now});
    if (!session) {
        throw signedOut();
    }
    return session;
}

export async function authenticate({database, settings, now}: Context, authorization = ''): Promise<Caller> {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    if (!token) {
        throw signedOut();
    }
    const session = await findCaller(database, hashOf(token), now());
    if (!isAllowed(settings, session.email)) {
        throw signedOut();
    }
    // The expiry slides at most once a day, so that polling writes nothing.
    if (session.expiresAt < now() + LIFETIME - DAY) {
        await database.write(({db}) =>
            db
                .updateTable('sessions')
                .set({expiresAt: now() + LIFETIME})
                .where('tokenHash', '=', session.tokenHash)
                .execute(),
        );
    }
    return session;
}

export async function startSession({db}: Connection, userId: string, now: number): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await db
        .insertInto('sessions')
        .values({tokenHash: hashOf(token), userId, expiresAt: now + LIFETIME})
        .execute();
    return token;
}

export function signOut({database}: Context, {userId, tokenHash}: Caller, others: boolean): Promise<void> {
    return database.write(async ({db, wakes}) => {
        await db
            .deleteFrom('sessions')
            .where('userId', '=', userId)
            .where('tokenHash', others ? '!=' : '=', tokenHash)
            .execute();
        wakes.add(userId);
    });
}
