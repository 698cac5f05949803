const NARROW_CHARACTERS = " .,:;!|'()[]-/ijlftrI";
const WIDE_CHARACTERS = 'mwMW%@';
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

/** Scripts written without spaces: CJK ideographs and punctuation, kana, full-width forms. */
const UNSPACED_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/;
/** A number, date or time with an optional sign, currency and short unit. */
const VALUE = /^[^A-Za-z\d]{0,3}\d[\d\s.,:/'’%()*+±–−$€£¥-]*[^\s\d]{0,4}$/;
/** Marks that stand for a missing value. */
const PLACEHOLDER = /^(?:[-–—−*.]+|n\.?\/?a\.?|\(.\))$/i;

function estimateCharacterWidth(character) {
    if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.8;
    if (NARROW_CHARACTERS.includes(character)) return 0.55;
    if (WIDE_CHARACTERS.includes(character)) return 1.5;
    return character >= 'A' && character <= 'Z' ? 1.2 : 1;
}

/** Estimates the width of `text` in a proportional font, in digit widths. */
export function estimateTextWidth(text) {
    let width = 0;
    for (const character of text) width += estimateCharacterWidth(character);
    return width;
}

/** Tests whether `text` is a complete value, which does not wrap as prose does. */
export function isValue(text) {
    return VALUE.test(text) || PLACEHOLDER.test(text);
}

export function startsInLowerCase(text) {
    return text[0] !== text[0].toUpperCase();
}

/** Joins two pieces of text with a space, except within a script that has no spaces. */
export function joinTexts(first, second) {
    const isUnspaced =
        UNSPACED_CHARACTER.test(first[first.length - 1]) && UNSPACED_CHARACTER.test(second[0]);
    return isUnspaced ? first + second : `${first} ${second}`;
}
