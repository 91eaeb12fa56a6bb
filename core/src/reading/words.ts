import pluralize from 'pluralize';
import {measureOf} from '../amounts/units';

/** The source of a pattern for any of the words. */
export const anyOf = (words: string): string => `(?:${words.trim().split(/\s+/).join('|')})`;

/** What a cook does to an ingredient. */
export const PREPARED = anyOf(`
    beaten blanched boiled boned broken bruised chilled chopped cleaned cooked cooled cored crumbled crushed cubed cut
    defrosted deseeded deveined diced dissolved divided drained grated halved hulled juiced julienned mashed melted
    minced mixed packed peeled picked pitted quartered removed rinsed scrubbed seeded separated shelled shredded sifted
    skinned sliced slivered smashed snipped soaked softened split squeezed stemmed strained studded thawed tied toasted
    torn trimmed warmed washed whisked zested
`);

export const MANNER = anyOf('coarsely finely firmly freshly lightly loosely roughly slightly thickly thinly very well');

export const SIZE = anyOf(`
    big extra-large fat generous good heaped heaping jumbo large level lg little med medium medium-sized? rounded scant
    sm small thick thin tiny
`);

const QUALITY = anyOf(`
    and bone-in boneless canned clean coarse cold crisp dried dry extra fine firm free-range fresh frozen good-quality
    ground hard hot lean long low-fat mild natural or organic plain raw ripe roasted round salted seedless sized?
    skin-on skinless smoked smooth soft sweet tart to uncooked unpeeled unsalted unsweetened warm whole young
    black brown dark green light red white yellow
`);

const DESCRIBING_WORD = new RegExp(`^(?:${PREPARED}|${MANNER}|${SIZE}|${QUALITY})$`, 'i');

/** True of "large, ripe" and "peeled and chopped": words that still wait for their noun. */
export function onlyDescribes(text: string): boolean {
    return text.split(/[ ,]+/).every(word => word === '' || DESCRIBING_WORD.test(word));
}

/** "13 gallon trash bags" says what each one holds, not how much to buy. */
export function isCapacity(unit: string | null, name: string): boolean {
    return measureOf(unit)?.kind === 'volume' && / (?:bags|liners|filters|containers|cups|bin|bucket)$/i.test(name);
}

export function endsInPlural(text: string): boolean {
    const word = /[a-z]+$/i.exec(text.split(/ ?[,(]/)[0] ?? '')?.[0];
    return word !== undefined && !pluralize.isSingular(word);
}
