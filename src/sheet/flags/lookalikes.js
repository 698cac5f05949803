/** Maps each character that recognisers return in error to the digit that was printed. */
export const DIGIT_BY_LOOKALIKE = {
    O: '0',
    o: '0',
    D: '0',
    Q: '0',
    I: '1',
    l: '1',
    i: '1',
    '|': '1',
    Z: '2',
    z: '2',
    S: '5',
    s: '5',
    G: '6',
    b: '6',
    B: '8',
    g: '9',
    q: '9',
};

const LOOKALIKE = new RegExp(`[${Object.keys(DIGIT_BY_LOOKALIKE).join('')}]`, 'g');

/** Latin letters with their accented forms, as character class ranges. */
export const LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏ';

export function replaceLookalikes(text) {
    return text.replace(LOOKALIKE, (character) => DIGIT_BY_LOOKALIKE[character]);
}

export function areLookalikes(first, second) {
    return replaceLookalikes(first) === replaceLookalikes(second);
}
