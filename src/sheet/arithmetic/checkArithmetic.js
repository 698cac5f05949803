import { findBalanceMismatches } from './balances.js';
import { resolveCrossings } from './crossings.js';
import { findProductMismatches } from './products.js';
import { findRateMismatches } from './rates.js';
import { findRowSumMismatches, MAX_ADDEND_COUNT } from './rowSums.js';
import { checkTotals, selectTotalMismatches } from './totals.js';

/** The operands of a product, balance or rate are among this many numeric columns before it. */
const MAX_OPERAND_DISTANCE = 5;

/** Returns the rows that any column labels as totals or as deductions, in ascending order. */
function collectLabelledRows(columns) {
    const labels = columns.flatMap((column) => column.labels);
    const lastRow = (columns[0]?.cells.length ?? 0) - 1;
    const selectRows = (predicate) =>
        [...new Set(labels.filter(predicate).map(({ row }) => row))].sort(
            (first, second) => first - second,
        );
    return {
        totalRows: selectRows(({ label }) => label !== 'deduction'),
        certainTotalRows: selectRows(
            ({ row, label }) =>
                label === 'total' || (label === 'qualifiedTotal' && row === lastRow),
        ),
        deductionRows: selectRows(({ label }) => label === 'deduction'),
    };
}

function haveSameItems(first, second) {
    return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Returns `previous` if it has the same `inputs`, or else a new { inputs, result }. */
function computeIfChanged(previous, inputs, compute) {
    return previous && haveSameItems(previous.inputs, inputs)
        ? previous
        : { inputs, result: compute() };
}

function checkColumn(column, addendColumns, labelledRows, previous) {
    const precedingColumns = addendColumns.slice(-MAX_OPERAND_DISTANCE);
    const { totalRows } = labelledRows;
    const inputs = [...precedingColumns, ...totalRows];
    return {
        products: computeIfChanged(previous?.products, inputs, () =>
            findProductMismatches(column, precedingColumns, totalRows),
        ),
        balances: computeIfChanged(previous?.balances, inputs, () =>
            findBalanceMismatches(column, precedingColumns, totalRows),
        ),
        rates: computeIfChanged(previous?.rates, precedingColumns, () =>
            findRateMismatches(column, precedingColumns),
        ),
        rowSums: computeIfChanged(previous?.rowSums, addendColumns, () =>
            findRowSumMismatches(column, addendColumns),
        ),
        totals: computeIfChanged(previous?.totals, [JSON.stringify(labelledRows)], () =>
            checkTotals(column, labelledRows),
        ),
    };
}

/**
 * Returns { mismatches, totalRows, checksByColumn } for the analysed `columns`. Passing the result
 * back as `previous` skips each check whose columns are the same objects.
 */
export function checkArithmetic(columns, previous) {
    const labelledRows = collectLabelledRows(columns);
    const numericColumns = columns.filter((column) => column.isNumeric);
    const checks = numericColumns.map((column, index) => {
        const addendColumns = numericColumns.slice(Math.max(0, index - MAX_ADDEND_COUNT), index);
        const previousChecks = previous?.checksByColumn.get(column);
        return checkColumn(column, addendColumns, labelledRows, previousChecks);
    });
    const totalChecks = checks.flatMap(({ totals }) => totals.result);
    return {
        mismatches: resolveCrossings([
            ...checks.flatMap(({ products }) => products.result),
            ...checks.flatMap(({ balances }) => balances.result),
            ...checks.flatMap(({ rates }) => rates.result),
            ...checks.flatMap(({ rowSums }) => rowSums.result),
            ...selectTotalMismatches(totalChecks, labelledRows.certainTotalRows),
        ]),
        totalRows: labelledRows.certainTotalRows,
        checksByColumn: new Map(numericColumns.map((column, index) => [column, checks[index]])),
    };
}
