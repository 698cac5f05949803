/** Faults in numbers whose count of decimals differs from the rest of their column. */

import { formatNumber, MAX_DIGIT_COUNT } from '../formatNumber.js';
import { OTHER_SEPARATOR, selectNumber } from '../numbers.js';
import { getMedian } from '../statistics.js';

const MIN_REGULAR_COUNT = 3;
const MIN_REGULAR_SHARE = 0.75;
/** With this many regular numbers, a single exception is suspect whatever its size. */
const MIN_CONCLUSIVE_COUNT = 4;
/** Several integers may be values whose trailing zeros are not printed, so they get more range. */
const MIXED_RANGE_FACTOR = 2;
/** Printed without a decimal even where the other values have one. */
const ROUND_VALUES = [10, 100];
const SEPARATOR_NAMES = { '.': 'point', ',': 'comma' };

function rewriteNumber(value, number, format) {
    const { prefix, suffix, isPercent } = number;
    return formatNumber(value, { ...format, prefix, suffix, isPercent });
}

export function createWrongSeparatorFault(suggestion) {
    const message = 'Punctuated differently from the other numbers';
    return { reason: 'wrongSeparator', message, suggestion };
}

/** Finds "34.000" among "9,594" and "48,000". */
function findSwappedSeparator(token, format) {
    const swappedNumber = selectNumber(token.candidates, OTHER_SEPARATOR[format.decimalSeparator]);
    const canSwap = format.decimalCount > 0 || format.groupSeparator !== '';
    if (!canSwap || swappedNumber?.decimalCount !== format.decimalCount) {
        return null;
    }
    return createWrongSeparatorFault(rewriteNumber(swappedNumber.value, swappedNumber, format));
}

function createLostSeparatorFault(format, suggestion) {
    const message = `The decimal ${SEPARATOR_NAMES[format.decimalSeparator]} may be missing`;
    return { reason: 'lostSeparator', message, suggestion };
}

/**
 * Finds "1865" among "7.40" and "12.00". Returns { fault, needsTrailingZeros } or null. The second
 * field marks "48" among "61.3" and "72.8", a fault only in a table that would print "48.0".
 */
function findLostSeparator(number, format, { median, upperBound, isOnlyException }) {
    const scale = 10 ** format.decimalCount;
    const magnitude = Math.abs(number.value);
    if (number.decimalCount > 0 || scale === 1 || magnitude < scale || number.comparator) {
        return null;
    }
    const isCloserWhenRepaired = magnitude > median * Math.sqrt(scale);
    const isOutOfRange = magnitude > upperBound && isCloserWhenRepaired;
    const isRound = format.decimalCount === 1 && ROUND_VALUES.includes(magnitude);
    // The separator of a grouped integer such as "1,250" shows that no decimals were joined to it.
    if (isRound || number.isGrouped || !(isOutOfRange || isOnlyException)) {
        return null;
    }
    const isExact = magnitude < 10 ** MAX_DIGIT_COUNT;
    const suggestion = isExact ? rewriteNumber(number.value / scale, number, format) : null;
    return {
        fault: createLostSeparatorFault(format, suggestion),
        // Amounts of money always show their cents.
        needsTrailingZeros: !isOutOfRange && format.decimalCount === 1,
    };
}

/** Finds "068" in a column that has fractions, whatever their length, and so holds no codes. */
export function findLostSeparatorsAfterZero({ tokens, numbers, format }) {
    const rows = numbers.flatMap((number, row) =>
        number?.hasLeadingZero && number.decimalCount === 0 ? [row] : [],
    );
    if (numbers.filter((number) => number?.decimalCount > 0).length < rows.length) {
        return [];
    }
    return rows.map((row) => {
        const suggestion = tokens[row].text.replace('0', `0${format.decimalSeparator}`);
        return { row, fault: createLostSeparatorFault(format, suggestion) };
    });
}

/** Measurements often have two significant digits: a food label prints "20 g" beside "4.2 g". */
function hasTwoSignificantDigits(tokens, numbers) {
    return tokens
        .filter((_, row) => numbers[row])
        .every(({ text, unitText }) => unitText !== '' && /^(?:0[.,]\d|\d[.,]?)\d$/.test(text));
}

/** Returns { row, fault } for each number of a numeric `column` with a misread separator. */
export function findDecimalFaults({ tokens, numbers, format }) {
    const irregularRows = [];
    const magnitudes = [];
    numbers.forEach((number, row) => {
        if (number?.decimalCount === format.decimalCount) {
            magnitudes.push(Math.abs(number.value));
        } else if (number) {
            irregularRows.push(row);
        }
    });
    const regularShare = magnitudes.length / (magnitudes.length + irregularRows.length);
    const hasPattern = magnitudes.length >= MIN_REGULAR_COUNT && regularShare >= MIN_REGULAR_SHARE;
    if (!hasPattern || irregularRows.length === 0 || hasTwoSignificantDigits(tokens, numbers)) {
        return [];
    }
    const regularValues = {
        median: getMedian(magnitudes),
        upperBound: Math.max(...magnitudes) * (irregularRows.length > 1 ? MIXED_RANGE_FACTOR : 1),
        isOnlyException: irregularRows.length === 1 && magnitudes.length >= MIN_CONCLUSIVE_COUNT,
    };
    return irregularRows.flatMap((row) => {
        const fault = findSwappedSeparator(tokens[row], format);
        const finding = fault ? { fault } : findLostSeparator(numbers[row], format, regularValues);
        return finding ? [{ row, ...finding }] : [];
    });
}
