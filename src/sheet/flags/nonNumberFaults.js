/** Faults in the cells of a numeric column that do not hold one well-formed number. */

import { formatNumber, MAX_DIGIT_COUNT } from '../formatNumber.js';
import { MAX_NUMBER_LENGTH, OTHER_SEPARATOR, parseNumber } from '../numbers.js';
import { countOccurrences } from '../statistics.js';
import { createWrongSeparatorFault } from './decimalFaults.js';
import { hasSeveralNumbers, SEVERAL_NUMBERS_FAULT } from './joinedNumbers.js';
import { LETTERS } from './lookalikes.js';
import { isValueToken } from './parseCellText.js';

const LETTER = new RegExp(`[${LETTERS}]`);
/** A number followed by a footnote mark, a remark in brackets or a unit. */
const ANNOTATED_NUMBER = /^(.*?\d%?)(?:\s*[*!†‡§¹²³]+|\s*\(.+\)|\s+[^\d\s.,]\D*|[A-Za-z]{2,}\.?)$/;
const MARKED_NUMBER = /^[*†‡§]+(.+)$/;
/** Correct values that the number parser does not read: "12,-", "1½", "3.1E+4" and "1.20/kg". */
const UNPARSED_VALUES = [
    /^\D{0,4}[\d.,'’ ]*\d[.,][-–—]{1,2}\D{0,4}$/,
    /^\d+ ?[¼-¾⅐-⅞]$/,
    /^-?\d(?:[.,]\d+)?e[-+]\d+$/i,
    /^\D?[\d.,]+\/[a-z]{2,}$/,
];
const PENCE = /^\d\d?p$/;
const RANGE_OR_RATIO = /\d\s?[-–—/:]\s?\d|\d\+$/;
const DIGITS_AND_SEPARATORS = /^(\D*?)(\d[\d.,:;'’\s]*)(\D*)$/;
/** Values that can stand among plain numbers on purpose: "A12", "12A" and the outline "1.2.1". */
const NOTATIONS = [/^[A-Za-z]+-?\d+$/, /^[\d.,]+\s?[A-Za-z]+$/, /^\d\d?(?:\.\d\d?){2,}$/];
const ONLY_MISREAD_LETTERS = /^[^A-Za-z]*(?:[OoIil][^A-Za-z]*)+$/;
/** A notation that occurs this often in a column, and in this share of it, is intended. */
const MIN_CONVENTION_COUNT = 2;
const MIN_CONVENTION_SHARE = 0.1;
const LETTER_FAULT = {
    reason: 'letterInNumber',
    message: 'A letter among the digits',
    suggestion: null,
};
const MALFORMED_FAULT = {
    reason: 'malformedNumber',
    message: 'This does not read as a number',
    suggestion: null,
};

function describeLookalike({ text, repairedText }) {
    const character = [...text].find((item, index) => item !== repairedText[index]);
    return LETTER.test(character)
        ? `A letter ${character} in a column of numbers`
        : `A “${character}” in a column of numbers`;
}

/** Rewrites "1.204.50", "1,20450" or "7 40" with the column's separators, or returns null. */
function repairSeparators(text, format) {
    const match = DIGITS_AND_SEPARATORS.exec(text);
    const fractionPattern = format.decimalCount > 0 ? `\\D*(\\d{${format.decimalCount}})` : '()';
    const groups =
        match && new RegExp(`^(0|[1-9]\\d*(?:\\D+\\d{3})*)${fractionPattern}\\D*$`).exec(match[2]);
    if (!groups || text.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
        return null;
    }
    const value = Number(`${groups[1].replace(/\D/g, '')}.${groups[2]}`);
    const ownGroupSeparator = /\D/.test(groups[1]) ? OTHER_SEPARATOR[format.decimalSeparator] : '';
    const bareFormat = {
        ...format,
        groupSeparator: format.groupSeparator || ownGroupSeparator,
        prefix: match[1],
        suffix: /\s*$/.exec(match[2])[0] + match[3],
        isPercent: false,
    };
    const repairedText = formatNumber(value, bareFormat);
    return parseNumber(repairedText, format.decimalSeparator) ? repairedText : null;
}

/** Tests whether digits are at least half of the characters other than separators. */
function isHalfDigits(text) {
    return text.replace(/\D/g, '').length * 2 >= text.replace(/[\s.,]/g, '').length;
}

function isAnnotatedNumber(text) {
    const match = ANNOTATED_NUMBER.exec(text) ?? MARKED_NUMBER.exec(text);
    return match !== null && parseNumber(match[1], null) !== null;
}

function isUnparsedValue(text, format) {
    const isPence = format.prefix === '£' && PENCE.test(text);
    return isPence || UNPARSED_VALUES.some((pattern) => pattern.test(text));
}

/** Rejects the repair of a letter that is a suffix: "1.10B" among "2.50", or "5B" among "1.2M". */
function isPlausibleRepair({ repairedText, measure }, { tokens, numbers, format }) {
    if (!measure) {
        return true;
    }
    const decimalCount = parseNumber(repairedText, format.decimalSeparator)?.decimalCount ?? 0;
    return (
        tokens.every(({ unitText }) => unitText === '') &&
        numbers.some((number) => number?.decimalCount >= decimalCount)
    );
}

function findFault(token, column) {
    const { text, repairedText } = token;
    const { format } = column;
    if (text.length > MAX_NUMBER_LENGTH || isUnparsedValue(text, format)) {
        return null;
    }
    if (repairedText && isPlausibleRepair(token, column)) {
        const message = describeLookalike(token);
        return { reason: 'letterInNumber', message, suggestion: repairedText };
    }
    const suggestion = repairSeparators(text, format);
    if (suggestion) {
        return createWrongSeparatorFault(suggestion);
    }
    if (isAnnotatedNumber(text)) {
        return null;
    }
    if (hasSeveralNumbers(text)) {
        return SEVERAL_NUMBERS_FAULT;
    }
    if (!isHalfDigits(text) || RANGE_OR_RATIO.test(text)) {
        return null;
    }
    return LETTER.test(text) ? LETTER_FAULT : MALFORMED_FAULT;
}

function getNotation(text) {
    return NOTATIONS.find((pattern) => pattern.test(text));
}

/**
 * Returns the NOTATIONS that the column really has, as in house numbers 12, 12A and 14C. A text
 * whose only letters are O, I and l is no evidence, since those are misread so often.
 */
function findConventions(texts, valueCount) {
    const evidence = texts.filter((text) => !ONLY_MISREAD_LETTERS.test(text));
    const minCount = Math.max(MIN_CONVENTION_COUNT, valueCount * MIN_CONVENTION_SHARE);
    const counts = countOccurrences(evidence.map(getNotation).filter(Boolean));
    return [...counts.keys()].filter((notation) => counts.get(notation) >= minCount);
}

/** Returns { row, fault } for each cell of a numeric `column` that looks like a misread number. */
export function findNonNumberFaults(column) {
    const { tokens, numbers, firstValueRow } = column;
    const rows = [];
    tokens.forEach((token, row) => {
        if (row >= firstValueRow && !numbers[row] && isValueToken(token)) {
            rows.push(row);
        }
    });
    const conventions = findConventions(
        rows.map((row) => tokens[row].text),
        tokens.length - firstValueRow,
    );
    return rows
        .filter((row) => !conventions.includes(getNotation(tokens[row].text)))
        .map((row) => ({ row, fault: findFault(tokens[row], column) }))
        .filter(({ fault }) => fault);
}
