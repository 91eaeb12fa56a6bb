import {expect, test} from 'vitest';
import {
    canonicalUnit,
    COMMON_UNITS,
    convertQuantity,
    formatAmount,
    MAX_QUANTITY,
    readAmount,
    roundQuantity,
    stepAmount,
} from '../src/amounts';

test.each([
    ['L', 'l'],
    [' Litres ', 'l'],
    ['Fl. Oz.', 'fl oz'],
    ['tins', 'can'],
    ['loaves', 'loaf'],
    ['cup(s)', 'cup'],
    ['Bund', 'bund'],
    ['constructor', 'constructor'],
    [' ', null],
])('the unit %j is stored as %j', (typed, stored) => {
    expect(canonicalUnit(typed)).toBe(stored);
    expect(canonicalUnit(stored)).toBe(stored);
});

test('pickers offer units in their stored spelling', () => {
    expect(COMMON_UNITS.map(canonicalUnit)).toEqual(COMMON_UNITS);
});

test.each([
    [1, 'kg', 'g', 1000],
    [3, 'tsp', 'tablespoon', 1],
    [1, 'lb', 'oz', 16],
    [2, null, null, 2],
    [2, 'pcs', null, 2],
    [2, 'tin', 'cans', 2],
    [1, 'kg', 'l', undefined],
    [1, 'bag', 'g', undefined],
    [1, null, 'g', undefined],
    [1, 'bag', 'can', undefined],
])('%s %s in %s is %s', (quantity, from, to, converted) => {
    expect(convertQuantity(quantity, from, to)).toBe(converted);
});

test('sums are exact to two places', () => {
    expect(roundQuantity(0.1 + 0.2)).toBe(0.3);
});

test.each([
    [2, 'kg', '2 kg'],
    [3, 'can', '3 cans'],
    [0.33, 'cup', '⅓ cup'],
    [1.5, 'cup', '1½ cups'],
    [0.13, 'tsp', '⅛ tsp'],
    [0.5, 'l', '0.5 l'],
    [2, 'bund', '2 bund'],
    [6, null, '6'],
    [null, null, ''],
])('%s %s shows as %j', (quantity, unit, shown) => {
    expect(formatAmount(quantity, unit)).toBe(shown);
});

test.each([
    [null, null, 1, 1],
    [120, 'g', 1, 150],
    [120, 'g', -1, 100],
    [1, 'l', -1, 0.5],
    [0, 'can', -1, 0],
    [MAX_QUANTITY, null, 1, MAX_QUANTITY],
] as const)('%s %s stepped by %s is %s', (quantity, unit, direction, stepped) => {
    expect(stepAmount(quantity, unit, direction)).toBe(stepped);
});

test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['1 1/2', 1.5],
    ['1½', 1.5],
    ['١٫٥', 1.5],
    ['½', 0.5],
    [',5', 0.5],
    ['2.', 2],
    ['1,000', 1000],
    ['1.234,5', 1234.5],
    ['0', 0],
    [' ', null],
])('an amount field reads %j as %s', (text, quantity) => {
    expect(readAmount(text)).toEqual({quantity});
});

test.each([
    ['-1', /negative/],
    ['abc', /Type a number/],
    ['1/0', /Type a number/],
    ['1e3', /Type a number/],
    ['100000', /at most/],
    ['0.001', /smallest/],
    ['1,500', /1500 or 1.5/],
])('an amount field refuses %j', (text, message) => {
    expect(readAmount(text)).toEqual({problem: expect.stringMatching(message)});
});
