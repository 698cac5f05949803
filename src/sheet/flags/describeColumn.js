import { chooseDecimalSeparator, isYear, selectNumber } from '../numbers.js';
import { findMode } from '../statistics.js';
import { isUnread } from '../table.js';
import { isNumberLike, isValueToken, parseCellText } from './parseCellText.js';

/** A heading such as Q1 or S2, whose letter is not one of the commonly misread O and I. */
const SHORT_LABEL = /^[A-HJ-NP-Z]\d$/;
const MAX_HEADING_ROW_COUNT = 4;
const MIN_UNIT_COUNT = 2;
const MIN_UNIT_SHARE = 0.6;

/** Parses each cell's text, reusing the tokens of `previousColumn`, where there is one. */
function parseTexts(cells, previousColumn) {
    const tokensByText = new Map();
    const tokens = cells.map(({ text }) => {
        const token =
            tokensByText.get(text) ?? previousColumn?.tokensByText.get(text) ?? parseCellText(text);
        tokensByText.set(text, token);
        return token;
    });
    return { tokens, tokensByText };
}

/** Replaces "12 kg" by its number where most values of the column have that unit. */
function removeCommonUnit(tokens, hasHeader) {
    const valueTokens = tokens.slice(hasHeader ? 1 : 0).filter(isValueToken);
    const getUnit = (token) => token.measure?.unitText.trim();
    const { value: unit, count } = findMode(valueTokens.map(getUnit).filter(Boolean));
    const isCommon = count >= Math.max(MIN_UNIT_COUNT, valueTokens.length * MIN_UNIT_SHARE);
    return isCommon
        ? tokens.map((token) => (getUnit(token) === unit ? token.measure : token))
        : tokens;
}

/** Returns the row of the first value: titles and header rows, a year among them, come before. */
function findFirstValueRow(tokens, hasHeader) {
    const findNumberFrom = (start) =>
        tokens.findIndex(
            (token, row) => row >= start && isNumberLike(token) && !SHORT_LABEL.test(token.text),
        );
    const firstRow = findNumberFrom(hasHeader ? 1 : 0);
    if (firstRow < 0 || firstRow >= MAX_HEADING_ROW_COUNT || !isYear(tokens[firstRow].text)) {
        return firstRow;
    }
    const laterTokens = tokens.slice(firstRow + 1).filter(isNumberLike);
    const fourDigitCount = laterTokens.filter(({ text }) => /^\d{4}$/.test(text)).length;
    const secondRow = findNumberFrom(firstRow + 1);
    return secondRow >= 0 && fourDigitCount < laterTokens.length / 2 ? secondRow : firstRow;
}

function isNumericColumn(bodyTokens, numberTokens) {
    const valueTokens = bodyTokens.filter(isValueToken);
    return (
        numberTokens.length >= valueTokens.length / 3 &&
        valueTokens.filter(isNumberLike).length > valueTokens.length / 2
    );
}

/**
 * Guesses the decimal separator of a column in which every separator precedes three digits. Next
 * to plain integers ("950", "1.204") the separator is taken to group thousands.
 */
function guessDecimalSeparator(numberTokens) {
    const marks = numberTokens.map(({ text }) => /\d([.,])\d/.exec(text)?.[1]);
    const isGroupedByPoint = findMode(marks.filter(Boolean)).value === '.';
    return isGroupedByPoint && marks.includes(undefined) ? ',' : '.';
}

/**
 * Returns how the column writes its numbers, in the form that formatNumber takes.
 * `hasTrailingZeros` is true if it prints a value such as "7.0".
 */
function describeFormat(tokens, numbers, decimalSeparator) {
    const parsedNumbers = numbers.filter(Boolean);
    const decimalCountMode = findMode(parsedNumbers.map((number) => number.decimalCount));
    const groupedText = tokens[numbers.findIndex((number) => number?.isGrouped)]?.text;
    const typicalNumber = parsedNumbers[Math.floor(parsedNumbers.length / 2)];
    return {
        decimalSeparator,
        decimalCount: decimalCountMode.value,
        groupSeparator: groupedText ? /\d(\D)\d/.exec(groupedText)[1] : '',
        negativeStyle: parsedNumbers.find((number) => number.negativeStyle)?.negativeStyle ?? null,
        prefix: typicalNumber.prefix,
        suffix: typicalNumber.suffix,
        isPercent: typicalNumber.isPercent,
        hasTrailingZeros: parsedNumbers.some(
            ({ value, decimalCount }) => decimalCount === 1 && Number.isInteger(value),
        ),
    };
}

/** Among plain integers, a year that looks like a heading may be the first value instead. */
function getHeadingValue(token, { decimalCount, groupSeparator }, isMarkedHeader) {
    const mayBeValue =
        !isMarkedHeader && token.kind === 'number' && decimalCount === 0 && groupSeparator === '';
    return mayBeValue ? NaN : null;
}

/** Returns the cell's term in a sum: null if it has none, NaN if it has one that is unknown. */
function getValue(cell, token, number) {
    if (number) {
        return number.comparator ? NaN : number.value;
    }
    return isUnread(cell) || isNumberLike(token) || token.shape !== null ? NaN : null;
}

/**
 * Returns what the flag rules know of a column. `tokens`, `numbers` and `values` are indexed by
 * row. `numbers`, `values`, `unreadRows` and `format` are null unless `isNumeric`.
 */
export function describeColumn(cells, hasHeader, previousColumn) {
    const { tokens: parsedTokens, tokensByText } = parseTexts(cells, previousColumn);
    const hasUnits = parsedTokens.some((token) => token.measure);
    const tokens = hasUnits ? removeCommonUnit(parsedTokens, hasHeader) : parsedTokens;
    const column = {
        cells,
        tokens,
        tokensByText,
        hasUnits,
        isNumeric: false,
        firstValueRow: hasHeader ? 1 : 0,
        numbers: null,
        values: null,
        unreadRows: null,
        format: null,
    };
    const firstValueRow = findFirstValueRow(tokens, hasHeader);
    if (firstValueRow < 0) {
        return column;
    }
    const numberTokens = tokens.slice(firstValueRow).filter((token) => token.kind === 'number');
    // Words above the first number are headings only near the top, and if numbers outnumber them.
    const headingCount = Math.min(firstValueRow, MAX_HEADING_ROW_COUNT, numberTokens.length + 1);
    const bodyTokens = tokens.slice(headingCount);
    if (!isNumericColumn(bodyTokens, numberTokens)) {
        return column;
    }
    const decimalSeparator =
        chooseDecimalSeparator(numberTokens.map((token) => token.candidates)) ??
        guessDecimalSeparator(numberTokens);
    const numbers = tokens.map((token, row) =>
        row < firstValueRow ? null : selectNumber(token.candidates, decimalSeparator),
    );
    const format = describeFormat(tokens, numbers, decimalSeparator);
    const isHeading = (row) => row < firstValueRow && tokens[row].kind !== 'blank';
    return {
        ...column,
        isNumeric: true,
        firstValueRow,
        numbers,
        values: cells.map((cell, row) =>
            isHeading(row)
                ? getHeadingValue(tokens[row], format, hasHeader && row === 0)
                : getValue(cell, tokens[row], numbers[row]),
        ),
        unreadRows: cells.map((_, row) => row).filter((row) => isUnread(cells[row])),
        format,
    };
}
