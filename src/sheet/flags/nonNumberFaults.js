/** Faults in the cells of a numeric column that do not parse as numbers. */

import { formatNumber } from '../formatNumber.js';
import { parseNumber } from '../numbers.js';
import { countOccurrences } from '../statistics.js';
import { LETTERS } from './lookalikes.js';
import { isValueToken } from './parseCellText.js';

const LETTER = new RegExp(`[${LETTERS}]`);
/** A number followed by a footnote mark, a remark in brackets or a unit. */
const ANNOTATED_NUMBER = /^(.*?\d%?)(?:\s*[*†‡§¹²³]+|\s*\(.+\)|\s+[^\d\s.,]\D*|[A-Za-z]{2,}\.?)$/;
const RANGE_OR_RATIO = /\d\s?[-–—/:]\s?\d|\d\+$/;
const DIGITS_AND_SEPARATORS = /^(\D*?)(\d[\d.,:;'’\s]*)(\D*)$/;
/** A notation that occurs this often in a column, and in this share of it, is intended. */
const MIN_CONVENTION_COUNT = 2;
const MIN_CONVENTION_SHARE = 0.1;

function describeLookalike({ text, repairedText }) {
    const character = [...text].find((item, index) => item !== repairedText[index]);
    return LETTER.test(character)
        ? `A letter ${character} in a column of numbers`
        : `A “${character}” in a column of numbers`;
}

/** Rewrites "1.204.50", "1,20450" or "7 40" with the column's separators, if its digit groups allow it. */
function repairSeparators(text, format) {
    const match = DIGITS_AND_SEPARATORS.exec(text);
    const fractionPattern = format.decimalCount > 0 ? `\\D*(\\d{${format.decimalCount}})` : '()';
    const groups =
        match && new RegExp(`^(\\d+(?:\\D+\\d{3})*)${fractionPattern}\\D*$`).exec(match[2]);
    if (!groups) {
        return null;
    }
    const value = Number(`${groups[1].replace(/\D/g, '')}.${groups[2]}`);
    const bareFormat = { ...format, prefix: match[1], suffix: match[3], isPercent: false };
    const repairedText = formatNumber(value, bareFormat);
    return parseNumber(repairedText, format.decimalSeparator) ? repairedText : null;
}

function hasSeveralNumbers(text) {
    const words = text.split(/\s+/);
    return words.length > 1 && words.every((word) => parseNumber(word, null));
}

function isMostlyDigits(text) {
    return text.replace(/\D/g, '').length * 2 >= text.replace(/[\s.,]/g, '').length;
}

function isAnnotatedNumber(text) {
    const match = ANNOTATED_NUMBER.exec(text);
    return match !== null && parseNumber(match[1], null) !== null;
}

function findFault(token, format) {
    const { text, repairedText } = token;
    if (repairedText) {
        const message = describeLookalike(token);
        return { reason: 'letterInNumber', message, suggestion: repairedText };
    }
    const suggestion = repairSeparators(text, format);
    if (suggestion) {
        const message = 'Punctuated differently from the other numbers';
        return { reason: 'wrongSeparator', message, suggestion };
    }
    if (hasSeveralNumbers(text)) {
        return { reason: 'severalNumbers', message: 'Two numbers in one cell', suggestion: null };
    }
    if (!isMostlyDigits(text) || isAnnotatedNumber(text) || RANGE_OR_RATIO.test(text)) {
        return null;
    }
    return LETTER.test(text)
        ? { reason: 'letterInNumber', message: 'A letter among the digits', suggestion: null }
        : {
              reason: 'malformedNumber',
              message: 'This does not read as a number',
              suggestion: null,
          };
}

/** Returns 'prefix' for "A12", 'suffix' for "12A" and null otherwise. */
function getLetterPosition(text) {
    if (/^[A-Za-z]+-?\d+$/.test(text)) {
        return 'prefix';
    }
    return /^[\d.,]+\s?[A-Za-z]+$/.test(text) ? 'suffix' : null;
}

/**
 * Returns the letter positions that the column really has, as in house numbers 12, 12A, 12B and
 * 14C. Only letters other than O, I and l are evidence, since those three are misread so often.
 */
function findLetterConventions(texts, valueCount) {
    const evidence = texts.filter((text) => /[A-HJ-NP-Za-hjkmnp-z]/.test(text));
    const minCount = Math.max(MIN_CONVENTION_COUNT, valueCount * MIN_CONVENTION_SHARE);
    const counts = countOccurrences(evidence.map(getLetterPosition).filter(Boolean));
    return [...counts.keys()].filter((position) => counts.get(position) >= minCount);
}

/** Returns { row, fault } for each cell of a numeric `column` that looks like a misread number. */
export function findNonNumberFaults({ tokens, numbers, format, firstValueRow }) {
    const rows = [];
    tokens.forEach((token, row) => {
        if (row >= firstValueRow && !numbers[row] && isValueToken(token)) {
            rows.push(row);
        }
    });
    const conventions = findLetterConventions(
        rows.map((row) => tokens[row].text),
        tokens.length - firstValueRow,
    );
    return rows
        .filter((row) => !conventions.includes(getLetterPosition(tokens[row].text)))
        .map((row) => ({ row, fault: findFault(tokens[row], format) }))
        .filter(({ fault }) => fault);
}
