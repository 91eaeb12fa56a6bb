import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import type {Connection} from '../Database';

const VERSIONED = 'version integer not null, history integer not null';
const IN_HOME = '"homeId" text not null references homes, id text not null';

const tablesFor = (binary: string): Record<string, string> => ({
    users: `id text primary key, email text not null unique, "displayName" text not null, "createdAt" text not null,
        ${VERSIONED}`,
    homes: `id text primary key, name text not null, "ownerId" text not null references users,
        "createdAt" text not null, ${VERSIONED}`,
    memberships: `id text primary key, "homeId" text not null references homes,
        "userId" text not null unique references users, role text not null, "joinedAt" text not null`,
    invites: `id text primary key, code text not null, "homeId" text not null references homes,
        "createdBy" text not null, "expiresAt" text not null, revoked integer not null`,
    catalogItems: `${IN_HOME}, name text not null, "nameKey" text not null, "isFood" integer not null,
        source text not null, "defaultUnit" text, hidden integer not null, ${VERSIONED}, primary key ("homeId", id)`,
    groceryItems: `${IN_HOME}, "catalogItemId" text not null, quantity double precision, unit text, note text,
        status text not null, "addedBy" text not null, "createdAt" text not null, "boughtAt" text, "boughtOn" text,
        "tickId" text, ${VERSIONED}, primary key ("homeId", id)`,
    formerLines: `${IN_HOME}, "foldedInto" text, quantity double precision, "noteBefore" text, "noteAfter" text,
        "wasBlank" integer not null, "addedBy" text not null, "endedAt" text not null, primary key ("homeId", id)`,
    kitchenEntries: `${IN_HOME}, "catalogItemId" text not null, "boughtAt" text not null, "expiresAt" text,
        amount double precision, unit text, tracked integer not null, remind integer not null, status text not null,
        "checkedOn" text, "tickId" text, "updatedAt" text not null, ${VERSIONED}, primary key ("homeId", id)`,
    recipes: `id text primary key, "ownerId" text not null references users, "homeId" text references homes,
        visibility text not null default 'private', "isPlaceholder" integer not null default 0, name text not null,
        "photoPath" text, servings integer, steps text, notes text, "updatedAt" text not null, ${VERSIONED},
        check ((visibility = 'private' and "homeId" is null) or (visibility = 'home' and "homeId" is not null))`,
    plannedMeals: `${IN_HOME}, date text not null, slot text not null, position integer not null,
        "recipeId" text not null references recipes, "addedBy" text not null, ${VERSIONED}, primary key ("homeId", id)`,
    ingredients: `"recipeId" text not null references recipes on delete cascade, position integer not null,
        id text not null, name text not null, quantity double precision, unit text, note text,
        primary key ("recipeId", position)`,
    photos: `"recipeId" text primary key references recipes on delete cascade, jpeg ${binary} not null`,
    feeds: 'id text primary key, counter bigint not null, floor bigint not null, size integer not null',
    feedEntries: `feed text not null references feeds on delete cascade, "tableName" text not null,
        "rowId" text not null, seq bigint not null, "removedAt" bigint, primary key (feed, "tableName", "rowId")`,
    receipts: `"userId" text not null references users on delete cascade, id text not null, status text not null,
        code text, reason text, primary key ("userId", id)`,
    sessions: `"tokenHash" text primary key, "userId" text not null references users on delete cascade,
        "expiresAt" bigint not null`,
    signInCodes:
        'email text primary key, "codeHash" text not null, tries integer not null, "expiresAt" bigint not null',
    attempts: `subject text not null, name text not null, count integer not null, "expiresAt" bigint not null,
        primary key (subject, name)`,
    installation: 'epoch text primary key, "cleanedAt" bigint not null',
});

const INDEXES = [
    ['homes', 'ownerId'],
    ['memberships', 'homeId'],
    ['invites', 'homeId'],
    ['groceryItems', 'homeId', 'catalogItemId'],
    ['kitchenEntries', 'homeId', 'tickId'],
    ['recipes', 'ownerId'],
    ['recipes', 'homeId'],
    ['plannedMeals', 'homeId', 'date'],
    ['plannedMeals', 'recipeId', 'homeId'],
    ['feedEntries', 'feed', 'seq'],
    ['sessions', 'userId'],
] as const;

/**
 * Tables that SQLite keeps inside their primary key, which saves a page on every write. Not for those looked up by
 * home and another column: its planner would then scan the whole home rather than use the index.
 */
const CLUSTERED = ['catalogItems', 'formerLines', 'ingredients', 'feeds', 'feedEntries', 'receipts'];

export async function createTables({db, dialect}: Connection): Promise<void> {
    for (const [table, columns] of Object.entries(tablesFor(dialect === 'sqlite' ? 'blob' : 'bytea'))) {
        const layout = dialect === 'sqlite' && CLUSTERED.includes(table) ? 'without rowid' : '';
        await sql.raw(`create table "${table}" (${columns}) ${layout}`).execute(db);
    }
    for (const [table, ...columns] of INDEXES) {
        await db.schema
            .createIndex([table, ...columns].join('_'))
            .on(table)
            .columns(columns)
            .execute();
    }
    await db.insertInto('installation').values({epoch: randomUUID(), cleanedAt: 0}).execute();
}
