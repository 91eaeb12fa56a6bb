import {expect, test} from 'vitest';
import {
    basisOf,
    createHome,
    createInvite,
    deleteHome,
    joinHome,
    leaveHome,
    newId,
    newUser,
    removeMember,
    REQUESTS,
    revokeInvite,
    transferHome,
} from '../../src';
import {CODE, NOW, town} from './town';

test('an email and an invite code are read as people type them', () => {
    expect(REQUESTS.requestCode.parse({email: 'A@Example.com '})).toEqual({email: 'a@example.com'});
    expect(REQUESTS.joinHome.parse({code: ' abcd 23-45\n'})).toEqual({code: CODE});
});

test('a first display name comes from the email, cut to fit', () => {
    expect(newUser(newId(), 'mum@example.com', NOW).displayName).toBe('Mum');
    expect(newUser(newId(), `${'a'.repeat(60)}@example.com`, NOW).displayName).toHaveLength(30);
});

test('a code works for seven days', () => {
    const {as, gran, homeId} = town();
    expect(() => as(gran, actor => joinHome(actor, CODE), '2027-03-08T12:00:00.000Z')).toThrow('invalid or expired');
    expect(as(gran, actor => joinHome(actor, CODE), '2027-03-08T11:59:59.000Z').id).toBe(homeId);
});

test('an unknown and a revoked code fail in the same words', () => {
    const {as, mum, gran} = town();
    as(mum, actor => revokeInvite(actor, CODE));
    for (const code of ['ZZZZZZZZ', CODE]) {
        expect(() => as(gran, actor => joinHome(actor, code))).toThrow(/^Code invalid or expired$/);
    }
});

test('a user has one home, and a repeated join changes nothing', () => {
    const {as, dad, gran, rows} = town();
    as(gran, actor => createHome(actor, newId(), 'Cottage'));
    const before = rows();
    as(dad, actor => joinHome(actor, CODE));
    expect(() => as(dad, actor => createHome(actor, newId(), 'Shed'))).toThrow('Leave your home');
    expect(() => as(gran, actor => joinHome(actor, CODE))).toThrow('Leave your home');
    expect(rows()).toBe(before);
});

test.each([
    ['invite', actor => createInvite(actor, 'EFGH6789')],
    ['revoke', actor => revokeInvite(actor, CODE)],
    ['remove', (actor, mum) => removeMember(actor, mum)],
    ['take over', actor => transferHome(actor, actor.userId)],
    ['delete the home', deleteHome],
])('a member cannot %s', (_name, rule) => {
    const {as, mum, dad} = town();
    expect(() => as(dad, actor => rule(actor, mum))).toThrow("Only the home's owner");
});

test('only the owner renames the home, and nobody renames another person', () => {
    const {send, mum, dad, homeId, rows} = town();
    const renaming = {...basisOf(rows().homes[homeId]!), name: '  The   loft '};
    expect(send(dad, 'update', 'homes', renaming).code).toBe('not_owner');
    expect(send(mum, 'update', 'users', {...basisOf(rows().users[dad]!), displayName: 'X'}).code).toBe('not_owner');
    send(mum, 'update', 'homes', renaming);
    expect(rows().homes[homeId]?.name).toBe('The loft');
});

test('the owner can leave only after handing over to a member', () => {
    const {as, mum, dad, gran, homeId, rows} = town();
    expect(() => as(mum, leaveHome)).toThrow('Transfer ownership');
    expect(() => as(mum, actor => removeMember(actor, mum))).toThrow('Transfer ownership');
    expect(() => as(mum, actor => transferHome(actor, gran))).toThrow('not a member');

    as(mum, actor => transferHome(actor, dad));
    as(mum, leaveHome);
    expect(rows().homes[homeId]?.ownerId).toBe(dad);
    expect(Object.values(rows().memberships)).toMatchObject([{userId: dad, role: 'owner'}]);
    expect(rows().invites).toEqual({});
});
