import {basisOf, catalogItemIdOf, localDay, newId} from '@kitchen/core';

export const today = () => localDay(Date.now());

export const insert = (table, fields) => ({table, op: 'insert', payload: {id: newId(), ...fields}});
export const update = (table, row, fields) => ({table, op: 'update', payload: {...basisOf(row), ...fields}});
export const remove = (table, row, fields) => ({table, op: 'delete', payload: {...basisOf(row), ...fields}});

export const add = (name, fields) => [
    insert('catalogItems', {id: catalogItemIdOf(name), name}),
    insert('groceryItems', {catalogItemId: catalogItemIdOf(name), ...fields}),
];

export const editLine = (line, fields) => [update('groceryItems', line, fields)];
export const deleteLine = line => [remove('groceryItems', line)];

export function tick(line) {
    const {catalogItemId, quantity, unit} = line;
    return editLine(line, {status: 'bought', boughtOn: today(), catalogItemId, quantity, unit});
}

export const untick = (line, tickId) => editLine(line, {status: 'open', tickId});

/** `holder` is the line that shows the add now. */
export const undoAdd = ({id, quantity = null}, holder) => [remove('groceryItems', holder, {id, takeBack: quantity})];

export const undoDelete = ({id, catalogItemId, quantity, unit, note}) => [
    insert('groceryItems', {catalogItemId, quantity, unit, note, restores: id}),
];
