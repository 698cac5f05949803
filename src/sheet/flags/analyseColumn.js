import { findDecimalFaults } from './decimalFaults.js';
import { describeColumn } from './describeColumn.js';
import { findNonNumberFaults } from './nonNumberFaults.js';
import { findShapeFaults } from './shapeFaults.js';
import { findSpellingFaults } from './spellingFaults.js';

function findPatternFaults(column) {
    if (!column.isNumeric) {
        return [...findShapeFaults(column), ...findSpellingFaults(column)];
    }
    const isCodeColumn = column.numbers.some((number) => number?.hasLeadingZero);
    return [
        ...findNonNumberFaults(column),
        ...findDecimalFaults(column),
        ...(isCodeColumn ? findShapeFaults(column) : []),
    ];
}

/**
 * Returns describeColumn's result with `faults`, the { row, fault } pairs that the column shows by
 * itself, most specific first, and the `totalRows` and `deductionRows` that it labels.
 */
export function analyseColumn(cells, hasHeader, previousColumn) {
    const column = describeColumn(cells, hasHeader, previousColumn);
    const faults = findPatternFaults(column);
    const totalRows = [];
    const deductionRows = [];
    column.tokens.forEach(({ fault, isTotalLabel, isDeductionLabel }, row) => {
        if (fault) {
            faults.push({ row, fault });
        }
        if (isTotalLabel && row >= column.firstValueRow) {
            totalRows.push(row);
        }
        if (isDeductionLabel) {
            deductionRows.push(row);
        }
    });
    return { ...column, faults, totalRows, deductionRows };
}
