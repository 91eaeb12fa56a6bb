import {canSee, Draft, isHomeTable, NO_ROWS, readerOf, TABLES, withUpdates} from '@kitchen/core';

/** Every row of a server, as one value that never changes. */
export class MemoryRows {
    constructor(
        private readonly shared = NO_ROWS,
        private readonly homes = {},
    ) {}

    homeIdOf(userId) {
        return this.shared.memberships[userId]?.homeId ?? null;
    }

    /** The rows that rules read on this user's behalf. */
    tablesFor(userId) {
        const home = this.homes[this.homeIdOf(userId)] ?? NO_ROWS;
        return Object.fromEntries(TABLES.map(table => [table, (isHomeTable(table) ? home : this.shared)[table]]));
    }

    readerFor(userId) {
        return readerOf(this.tablesFor(userId));
    }

    visibleTo(userId) {
        const viewer = {userId, homeId: this.homeIdOf(userId)};
        const tables = this.tablesFor(userId);
        const visible = table =>
            Object.entries(tables[table]).filter(([, row]) => canSee(viewer, table, row, readerOf(tables)));
        return Object.fromEntries(TABLES.map(table => [table, Object.fromEntries(visible(table))]));
    }

    with(writes) {
        const homes = {...this.homes};
        for (const write of writes.filter(({table}) => isHomeTable(table))) {
            const {homeId} = write.after ?? write.before;
            homes[homeId] = withUpdates(homes[homeId] ?? NO_ROWS, [write]);
        }
        const sharedWrites = writes.filter(({table}) => !isHomeTable(table));
        return new MemoryRows(withUpdates(this.shared, sharedWrites), homes);
    }

    /** Runs one of core's rules as this user. */
    act(userId, rule) {
        const draft = new Draft(this.readerFor(userId));
        const value = rule({draft, userId, now: new Date().toISOString()});
        return {value, rows: this.with(draft.writes)};
    }
}
