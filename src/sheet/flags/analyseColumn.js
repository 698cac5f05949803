import { findDecimalFaults, findLostSeparatorsAfterZero } from './decimalFaults.js';
import { describeColumn } from './describeColumn.js';
import { findJoinedNumbers } from './joinedNumbers.js';
import { findNonNumberFaults } from './nonNumberFaults.js';
import { findShapeFaults } from './shapeFaults.js';
import { findSpellingFaults } from './spellingFaults.js';
import { findCurrencyFaults, findGramFaults } from './symbolFaults.js';

/** The number rules see a value without its column's unit, so their suggestions lack it. */
function appendUnit(tokens, entry) {
    const { row, fault } = entry;
    const suggestion = fault.suggestion && fault.suggestion + tokens[row].unitText;
    return { ...entry, fault: { ...fault, suggestion } };
}

function findNumberFaults(column) {
    const hasLeadingZeros = column.numbers.some((number) => number?.hasLeadingZero);
    return [
        ...findNonNumberFaults(column),
        ...findJoinedNumbers(column),
        ...findDecimalFaults(column),
        ...findCurrencyFaults(column),
        ...(hasLeadingZeros
            ? [...findLostSeparatorsAfterZero(column), ...findShapeFaults(column)]
            : []),
    ].map((entry) => appendUnit(column.tokens, entry));
}

function findWordFaults(column) {
    return [...findShapeFaults(column), ...findSpellingFaults(column)];
}

/**
 * Returns describeColumn's result with `faults`, the { row, fault } pairs that the column shows by
 * itself, most specific first, and `labels`, the { row, label } pairs of its totals and deductions.
 */
export function analyseColumn(cells, hasHeader, previousColumn) {
    const column = describeColumn(cells, hasHeader, previousColumn);
    const faults = [
        ...(column.hasUnits ? findGramFaults(column) : []),
        ...(column.isNumeric ? findNumberFaults(column) : findWordFaults(column)),
    ];
    const labels = [];
    column.tokens.forEach(({ fault, label }, row) => {
        if (fault) {
            faults.push({ row, fault });
        }
        if (label && row >= column.firstValueRow) {
            labels.push({ row, label });
        }
    });
    return { ...column, faults, labels };
}
