import {
    createHome,
    createInvite,
    Draft,
    type Edit,
    joinHome,
    BatchMemory,
    mealsIn,
    newId,
    newUser,
    NO_ROWS,
    planMealEdit,
    readerOf,
    runChange,
    withUpdates,
} from '../../src';

export const TODAY = '2027-01-06';
export const DINNER = {date: TODAY, slot: 'dinner'} as const;

/** A home of Mum and Dad, whose rows change only through the rules. */
export function planningHome() {
    const home = {
        id: newId(),
        mum: newId(),
        dad: newId(),
        now: `${TODAY}T12:00:00.000Z`,
        rows: NO_ROWS,
        act(userId: string, action) {
            const draft = new Draft(readerOf(home.rows));
            action({draft, userId, now: home.now});
            home.rows = withUpdates(home.rows, draft.writes);
        },
        send(edit: Edit, userId: string = home.mum) {
            home.now = new Date(Date.parse(home.now) + 1).toISOString();
            const author = {userId, homeId: home.id, now: home.now};
            const {result, writes} = runChange(readerOf(home.rows), author, {...edit, id: newId()}, new BatchMemory());
            home.rows = withUpdates(home.rows, writes);
            return result;
        },
        plan: (name: string, place = DINNER) => home.send(planMealEdit({name}, place, TODAY)),
        addRecipe(name: string, fields = {}) {
            const id = newId();
            home.send({table: 'recipes', op: 'insert', payload: {id, name, visibility: 'home', ...fields}});
            return id;
        },
        meals: ({date, slot} = DINNER) => mealsIn(home.rows, date, slot),
        names: (place = DINNER) => home.meals(place).map(({recipe}) => recipe.name),
        recipeNames: () =>
            Object.values(home.rows.recipes)
                .map(({name}) => name)
                .sort(),
    };
    home.act(home.mum, actor => {
        actor.draft.put('users', newUser(home.mum, 'mum@example.com', home.now));
        actor.draft.put('users', newUser(home.dad, 'dad@example.com', home.now));
        createHome(actor, home.id, 'Our flat');
        createInvite(actor, 'ABCD2345');
    });
    home.act(home.dad, actor => joinHome(actor, 'ABCD2345'));
    return home;
}
