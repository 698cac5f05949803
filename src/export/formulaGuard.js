import { parseNumber } from '../sheet/numbers.js';

/** The first characters that OWASP lists for CSV injection, with their full-width forms. */
const FORMULA_TRIGGERS = new Set('=+-@＝＋－＠\t\r\n');
const SIGNS = new Set('+-');
/** Letters next to digits form a cell reference, as in "-R$5" or "-EUR5". */
const CELL_REFERENCE_PATTERN = /[a-z]\$?\d/i;

function isSignedNumber(text) {
    return (
        SIGNS.has(text[0]) && !CELL_REFERENCE_PATTERN.test(text) && parseNumber(text, null) !== null
    );
}

/** Prefixes an apostrophe where a spreadsheet would evaluate `text` as a formula. */
export function guardFormula(text) {
    const isLiteral = !FORMULA_TRIGGERS.has(text[0]) || SIGNS.has(text) || isSignedNumber(text);
    return isLiteral ? text : `'${text}`;
}
