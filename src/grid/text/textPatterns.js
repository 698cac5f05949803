const NARROW_CHARACTERS = " .,:;!|'()[]-/ijlftrI";
const WIDE_CHARACTERS = 'mwMW%@';
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

/** Letters of the alphabetic and CJK scripts. */
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/;
const LETTER_RUNS = new RegExp(`${LETTER.source}+`, 'g');
const DIGIT_RUNS = /\d+(?:[.,]\d+)*/g;
const NUMBER_START = /^[^A-Za-z\d]{0,3}\d/;
const MAX_UNIT_LENGTH = 5;
/** Marks that stand for a missing value, such as "-", "n/a" and "(X)". */
const PLACEHOLDER = /^(?:[-–—−*]+|n\.?\/?a\.?|\(X\))$/i;

function estimateCharacterWidth(character) {
    if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.8;
    if (NARROW_CHARACTERS.includes(character)) return 0.55;
    if (WIDE_CHARACTERS.includes(character)) return 1.5;
    return character >= 'A' && character <= 'Z' ? 1.2 : 1;
}

/** Estimates the width of `text` in a proportional font, in digit widths. */
export function estimateTextWidth(text) {
    let width = 0;
    for (let index = 0; index < text.length; index++) width += estimateCharacterWidth(text[index]);
    return width;
}

export function hasLetter(text) {
    return LETTER.test(text);
}

/** Tests whether `text` is numbers with at most a short unit each: "4.50", "3 Mar", "9 kJ (2%)". */
export function isQuantity(text) {
    if (!NUMBER_START.test(text)) return false;
    const units = text.match(LETTER_RUNS);
    if (!units) return true;
    const isShort = (unit) => unit.length <= MAX_UNIT_LENGTH;
    return units.every(isShort) && units.length <= text.match(DIGIT_RUNS).length;
}

/** Tests whether `text` is a quantity or a placeholder; unlike prose, these do not wrap. */
export function isValue(text) {
    return isQuantity(text) || PLACEHOLDER.test(text);
}

export function startsInLowerCase(text) {
    return text[0] !== text[0].toUpperCase();
}

export function startsInUpperCase(text) {
    return text[0] !== text[0].toLowerCase();
}
