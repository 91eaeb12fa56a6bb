export const FRACTIONS = new Map([
    ['½', 1 / 2],
    ['⅓', 1 / 3],
    ['⅔', 2 / 3],
    ['¼', 1 / 4],
    ['¾', 3 / 4],
    ['⅛', 1 / 8],
    ['⅜', 3 / 8],
    ['⅝', 5 / 8],
    ['⅞', 7 / 8],
    ['⅕', 1 / 5],
    ['⅖', 2 / 5],
    ['⅗', 3 / 5],
    ['⅘', 4 / 5],
    ['⅙', 1 / 6],
    ['⅚', 5 / 6],
]);

const SIGN = `[${[...FRACTIONS.keys()].join('')}]`;
// Only the denominators that cooks use: 80/20 is a kind of beef.
const FRACTION = `(?:${SIGN}|\\d{1,2} ?/ ?(?:1[026]|[2-8])(?!\\d))`;
const MIXED = `\\d{1,5}(?: and | & |[ -])${FRACTION}|\\d{1,5}${SIGN}`;
// A space groups digits only before a zero, since "2 400 g" is usually two of 400 g.
const GROUPS = [
    "(?: 0\\d\\d|'\\d{3}){1,4}(?:[.,]\\d{1,2})?",
    '(?:,\\d{3}){1,4}\\.\\d{1,2}',
    '(?:\\.\\d{3}){1,4},\\d{1,2}',
    '(?:[.,]\\d{3}){2,4}',
];
const GROUPED = `[1-9]\\d{0,2}(?:${GROUPS.join('|')})(?!\\d)`;

/** The source of a pattern for one number as people write it: 2, 1.5, 1,5, .5, 1 1/2, 1½, 1,000.50. */
export const NUMBER = `(?:${MIXED}|${FRACTION}|${GROUPED}|\\d{1,20}(?:[.,]\\d{1,20})?|[.,]\\d{1,20})`;

/** "1,500" and "1.500" are one and a half in some countries and fifteen hundred in others. */
export const isAmbiguousNumber = (text: string): boolean => /^[1-9]\d{0,2}[.,]\d{3}$/.test(text);

const ENDS_IN_FRACTION = new RegExp(`^(?:(\\d+)(?: and | & |[ -])|(\\d+)(?=[^\\d/ ]))?(${FRACTION})$`);

/** The value of text that matches NUMBER. An ambiguous one is read as a decimal. */
export function numberValue(text: string): number {
    const [, spacedWhole, joinedWhole, fraction] = ENDS_IN_FRACTION.exec(text) ?? [];
    if (fraction) {
        const [top, bottom] = fraction.split('/');
        return Number(spacedWhole ?? joinedWhole ?? 0) + (FRACTIONS.get(fraction) ?? Number(top) / Number(bottom));
    }
    const digits = /[.,].*[.,]|[ ']/.test(text) ? text.replace(/[ '.,](?=\d{3})/g, '') : text;
    return Number(digits.replace(',', '.'));
}

/** The digits and signs of other keyboards (Arabic, Persian, full-width) as plain ones. */
export function plainDigits(text: string): string {
    return text
        .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, digit => String(digit.charCodeAt(0) % 16))
        .replace(/[\u066b\uff0e]/g, '.')
        .replace(/[\u060c\uff0c]/g, ',')
        .replace(/[\u2044\u2215\uff0f]/g, '/');
}
