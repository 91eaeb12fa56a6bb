import {cleanLine, hasListMarker} from './cleanLine';
import {anyOf} from './words';

/** Words that head a list and are never bought. */
const TITLE = new RegExp(
    `^(?:(?:my |our |weekly )?(?:shopping|grocery|groceries)(?: list)?|for the [a-z ]+|${anyOf(`
        ingredients produce dairy bakery deli frozen pantry household toiletries misc miscellaneous other food non-food
    `)}|to buy|list)$`,
    'i',
);
/** Words that can head a list or be on one. */
const SECTION_WORD = anyOf(`
    fruits? veg veggies vegetables meats? fish seafood bread drinks beverages snacks cleaning baking spices canned goods
    foods? dairy eggs produce bakery deli frozen pantry household toiletries fridge freezer other and &
`);
const SECTION = new RegExp(`^${SECTION_WORD}(?:[ /]${SECTION_WORD}){0,3}$`, 'i');
const GOODS = anyOf('fruits? veg veggies vegetables meats? fish seafood bread eggs drinks snacks spices');
const STAPLE = anyOf('eggs bread fish');
/** Section names that people also buy. Capitals, or a bullet on the next line, do not make these a heading. */
const ALSO_BOUGHT = new RegExp(`^(?:(?:frozen |canned |deli )?${GOODS}|${STAPLE}(?: and | & |[ /])${STAPLE})$`, 'i');
const COLUMN = anyOf('items? name product ingredients? qty quantity amount units? notes? category aisle');
const COLUMN_TITLES = new RegExp(`^${COLUMN}(?:[,;] ?${COLUMN}){1,8}$`, 'i');
const DECORATED = /^(?:#{1,6} |[=_]{2}|--+ ?[^-\s].*--$|\[[^\]]{2,}\]$)/;
const BOLD = /^\*\*[^*]+\*\*$/;

/** Whether a line of a pasted list names a section ("Dairy:", "## Produce") and not something to buy. */
export function isHeading(line: string, nextLine: string | undefined): boolean {
    const text = cleanLine(line);
    if (DECORATED.test(line) || COLUMN_TITLES.test(text)) {
        return true;
    }
    if (nextLine === undefined || (hasListMarker(line) && !BOLD.test(line))) {
        return false;
    }
    const differsFromNext =
        hasListMarker(nextLine) || (line === line.toUpperCase() && nextLine !== nextLine.toUpperCase());
    const standsOut = BOLD.test(line) || (differsFromNext && !ALSO_BOUGHT.test(text));
    return text.endsWith(':') || TITLE.test(text) || (standsOut && SECTION.test(text));
}

/** "Dairy: milk, eggs" without its heading. "Bread: 2" and "Fish: fresh" keep theirs, as `isItem` decides. */
export function withoutInlineHeading(line: string, isItem: (text: string) => boolean): string {
    const [, heading = '', rest = ''] = /^([^:]{1,40}): (.+)$/.exec(line) ?? [];
    return TITLE.test(heading) || (SECTION.test(heading) && isItem(rest)) ? rest : line;
}
