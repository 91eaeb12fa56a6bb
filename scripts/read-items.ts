// Reads one typed item a line from standard input, as the app does, and prints one JSON object a line.
import {createInterface} from 'node:readline';
import {createItemIndex} from '../core/src/items';
import {readItem} from '../core/src/reading';
import {BUNDLED_REFERENCE} from '../core/src/reference';

const items = createItemIndex(BUNDLED_REFERENCE);
const isKnownName = (name: string): boolean => Boolean(items.match(name));

createInterface({input: process.stdin, crlfDelay: Infinity}).on('line', line => {
    const {name, quantity, unit} = readItem(line, isKnownName);
    console.log(JSON.stringify({name, quantity, unit, isFood: items.resolve(name).isFood}));
});
