import {expect, test} from 'vitest';
import {
    basisOf,
    createHome,
    deleteAccount,
    deleteHome,
    joinHome,
    leaveHome,
    newId,
    NO_ROWS,
    removeMember,
} from '../../src';
import {CODE, town} from './town';

const PRIVATE = {visibility: 'private', homeId: null};

test.each([
    ['leaves', ({as, dad}) => as(dad, leaveHome)],
    ['is removed', ({as, mum, dad}) => as(mum, actor => removeMember(actor, dad))],
])('a member who %s takes their recipes, and the planner keeps the names', (_name, depart) => {
    const people = town();
    const {mum, dad, recipe, plan, rows} = people;
    const soup = recipe(dad, 'Soup');
    const meals = [plan(mum, {recipeId: soup.id}), plan(dad, {placeholder: {id: newId(), name: 'Takeout'}})];
    depart(people);

    expect(rows().memberships[dad]).toBeUndefined();
    expect(rows().recipes[soup.id]).toMatchObject({ownerId: dad, ...PRIVATE});
    expect(meals.map(({id}) => rows().recipes[rows().plannedMeals[id]!.recipeId])).toMatchObject([
        {name: 'Soup', isPlaceholder: true, ownerId: mum},
        {name: 'Takeout', isPlaceholder: true, ownerId: mum},
    ]);
});

test('a live code lets back someone who left, but not someone who was removed', () => {
    const {as, mum, dad, homeId} = town();
    as(dad, leaveHome);
    expect(as(dad, actor => joinHome(actor, CODE)).id).toBe(homeId);
    as(mum, actor => removeMember(actor, dad));
    expect(() => as(dad, actor => joinHome(actor, CODE))).toThrow('Code invalid or expired');
});

test('a share that was queued before a removal never reaches the next home', () => {
    const {as, send, recipe, mum, dad, rows} = town();
    const soup = recipe(dad, 'Soup', 'private');
    as(mum, actor => removeMember(actor, dad));
    as(dad, actor => createHome(actor, newId(), 'Shed'));
    send(dad, 'update', 'recipes', {...basisOf(soup), visibility: 'home', notes: 'More salt'});

    expect(rows().recipes[soup.id]).toMatchObject({...PRIVATE, notes: 'More salt'});
    expect(recipe(dad, 'Stew')).toMatchObject(PRIVATE);
});

test('deleting a home leaves only its people and their recipes, now private', () => {
    const {as, recipe, plan, mum, dad, rows} = town();
    recipe(mum, 'Cake');
    plan(mum, {recipeId: recipe(dad, 'Soup').id});
    plan(dad, {placeholder: {id: newId(), name: 'Takeout'}});
    as(mum, deleteHome);

    const {users, recipes} = rows();
    expect(rows()).toEqual({...NO_ROWS, users, recipes});
    expect(Object.values(recipes)).toMatchObject([
        {name: 'Cake', ownerId: mum, ...PRIVATE},
        {name: 'Soup', ownerId: dad, ...PRIVATE},
    ]);
});

test("an owner's account goes only with a successor, and leaves none of their words", () => {
    const {as, recipe, plan, mum, dad, homeId, rows} = town();
    recipe(mum, 'Secret cake', 'private');
    plan(dad, {recipeId: recipe(mum, 'Pancakes').id});
    const kept = plan(mum, {recipeId: recipe(dad, 'Soup').id});
    expect(() => as(mum, deleteAccount)).toThrow('Choose who owns the home');

    as(mum, actor => deleteAccount(actor, dad));
    expect(JSON.stringify(rows())).not.toMatch(/mum|cake/i);
    expect(rows().homes[homeId]?.ownerId).toBe(dad);
    expect(Object.values(rows().plannedMeals)).toEqual([kept]);
});

test('the last member takes the home with their account', () => {
    const {as, plan, mum, dad, gran, rows} = town();
    plan(dad, {placeholder: {id: newId(), name: 'Takeout'}});
    [gran, dad, mum].forEach(userId => as(userId, deleteAccount));
    expect(rows()).toEqual(NO_ROWS);
});
