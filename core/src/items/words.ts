const LETTERS_WITHOUT_MARKS: Record<string, string> = {ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i'};
const PLAIN = /^[a-z0-9 ]*$/;

/** Lower case, with no accents or punctuation: for comparing loosely, never for identity. */
export function fold(text: string): string {
    const lower = text.toLowerCase();
    if (PLAIN.test(lower)) {
        return lower;
    }
    return lower
        .normalize('NFD')
        .replace(/[\u0300-\u036f'’`´®™]/g, '')
        .replace(/[ßæœøłđı]/g, letter => LETTERS_WITHOUT_MARKS[letter] ?? letter)
        .replace(/[\s!-/:-@[-_{-~\u2010-\u2027]+/g, ' ');
}

export function wordsOf(text: string): string[] {
    return fold(text)
        .split(' ')
        .filter(word => word !== '');
}
