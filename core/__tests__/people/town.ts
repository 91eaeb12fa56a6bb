import {
    type Actor,
    applyEdit,
    createHome,
    createInvite,
    Draft,
    joinHome,
    newId,
    newUser,
    NO_ROWS,
    parseEdit,
    readerOf,
    withUpdates,
} from '../../src';

export const NOW = '2027-03-01T12:00:00.000Z';
export const TODAY = '2027-03-01';
export const CODE = 'ABCD2345';

/** Mum owns a home that Dad joined with CODE. Gran has none. */
export function town() {
    const [mum, dad, gran, homeId] = [newId(), newId(), newId(), newId()];
    let rows = NO_ROWS;

    function as<T>(userId: string, rule: (actor: Actor) => T, now = NOW) {
        const draft = new Draft(readerOf(rows));
        const result = rule({draft, userId, now});
        rows = withUpdates(rows, draft.writes);
        return result;
    }

    /** Sends a change that was made in the first home. */
    function send(userId: string, op: string, table: string, payload) {
        const author = {userId, homeId, now: NOW};
        const {result, writes} = applyEdit(readerOf(rows), author, newId(), parseEdit({table, op, payload}));
        rows = withUpdates(rows, writes);
        return result;
    }

    function recipe(userId: string, name: string, visibility = 'home') {
        const id = newId();
        send(userId, 'insert', 'recipes', {id, name, visibility});
        return rows.recipes[id]!;
    }

    function plan(userId: string, what) {
        const id = newId();
        send(userId, 'insert', 'plannedMeals', {id, date: TODAY, today: TODAY, slot: 'dinner', ...what});
        return rows.plannedMeals[id]!;
    }

    for (const [name, id] of Object.entries({mum, dad, gran})) {
        as(id, ({draft}) => draft.put('users', newUser(id, `${name}@example.com`, NOW)));
    }
    as(mum, actor => createHome(actor, homeId, 'Our flat'));
    as(mum, actor => createInvite(actor, CODE));
    as(dad, actor => joinHome(actor, CODE));
    return {mum, dad, gran, homeId, as, send, recipe, plan, rows: () => rows};
}
