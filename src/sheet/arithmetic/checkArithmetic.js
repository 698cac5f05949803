import { findBalanceMismatches } from './balances.js';
import { findProductMismatches } from './products.js';
import { checkTotals, selectTotalMismatches } from './totals.js';

/** Operands are sought among this many numeric columns to the left of a result. */
const MAX_OPERAND_DISTANCE = 5;

function collectRows(columns, getRows) {
    return [...new Set(columns.flatMap(getRows))].sort((first, second) => first - second);
}

/** Returns the rows that any column labels as a total or as a deduction. */
function collectLabelledRows(columns) {
    return {
        totalRows: collectRows(columns, (column) => column.totalRows),
        deductionRows: collectRows(columns, (column) => column.deductionRows),
    };
}

function checkColumn(column, precedingColumns, labelledRows) {
    return {
        precedingColumns,
        rowMismatches: [
            ...findProductMismatches(column, precedingColumns),
            ...findBalanceMismatches(column, precedingColumns, labelledRows.totalRows),
        ],
    };
}

function haveSameItems(first, second) {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Returns { mismatches, … } for the analysed `columns`. The other fields let the next call, which
 * passes this result as `previous`, skip each check whose columns are the same objects.
 */
export function checkArithmetic(columns, previous) {
    const labelledRows = collectLabelledRows(columns);
    const labelKey = JSON.stringify(labelledRows);
    const reusable = previous?.labelKey === labelKey ? previous : null;
    const numericColumns = columns.filter((column) => column.isNumeric);
    const rowChecks = new Map();
    const totalChecks = new Map();
    numericColumns.forEach((column, index) => {
        const precedingColumns = numericColumns.slice(
            Math.max(0, index - MAX_OPERAND_DISTANCE),
            index,
        );
        const rowCheck = reusable?.rowChecks.get(column);
        const isCurrent = rowCheck && haveSameItems(rowCheck.precedingColumns, precedingColumns);
        rowChecks.set(
            column,
            isCurrent ? rowCheck : checkColumn(column, precedingColumns, labelledRows),
        );
        totalChecks.set(
            column,
            reusable?.totalChecks.get(column) ?? checkTotals(column, labelledRows),
        );
    });
    const mismatches = [
        ...[...rowChecks.values()].flatMap((rowCheck) => rowCheck.rowMismatches),
        ...selectTotalMismatches([...totalChecks.values()].flat()),
    ];
    return { mismatches, labelKey, rowChecks, totalChecks };
}
