import { countOccurrences } from '../statistics.js';

/** Reasons that compare a cell with its column, and so do not apply to a row of another kind. */
const PATTERN_REASONS = ['lostSeparator', 'wrongSeparator', 'wrongShape', 'malformedNumber'];
const MIN_EXCEPTIONAL_SHARE = 0.75;

/** Returns the rows in which most numbers break their column's pattern: years or sample sizes. */
function findExceptionalRows(columns) {
    const numericColumns = columns.filter((column) => column.isNumeric);
    const faultCounts = countOccurrences(
        numericColumns
            .flatMap((column) => column.faults)
            .filter(({ fault }) => PATTERN_REASONS.includes(fault.reason))
            .map(({ row }) => row),
    );
    const countValues = (row) => numericColumns.filter(({ values }) => values[row] !== null).length;
    return [...faultCounts.keys()].filter(
        (row) =>
            faultCounts.get(row) > 1 &&
            faultCounts.get(row) >= countValues(row) * MIN_EXCEPTIONAL_SHARE,
    );
}

/** Returns a Map from row to the first fault that `column` shows in that row. */
function indexColumnFaults(column, { exceptionalRows, totalRows, hasTrailingZeros }) {
    const faultsByRow = new Map();
    column.faults.forEach(({ row, fault, needsTrailingZeros }) => {
        // A total is larger than its column and often round; the arithmetic judges its separator.
        const isExempt =
            (needsTrailingZeros && !hasTrailingZeros) ||
            (fault.reason === 'lostSeparator' && totalRows.includes(row)) ||
            (PATTERN_REASONS.includes(fault.reason) && exceptionalRows.includes(row));
        if (!isExempt && !faultsByRow.has(row)) {
            faultsByRow.set(row, fault);
        }
    });
    return faultsByRow;
}

/**
 * Returns one Map from row to fault for each of `columns`. Faults do not depend on `reviewed`, so
 * confirming a cell never moves its flag to another cell.
 */
export function collectFaults(columns, { mismatches, totalRows }) {
    const context = {
        exceptionalRows: findExceptionalRows(columns),
        totalRows,
        hasTrailingZeros: columns.some(({ format }) => format?.hasTrailingZeros),
    };
    const faultsByColumn = new Map(
        columns.map((column) => [column, indexColumnFaults(column, context)]),
    );
    const arithmeticFaults = new Set(mismatches.map(({ fault }) => fault));
    const getFault = ({ column, row }) => faultsByColumn.get(column).get(row);
    mismatches.forEach((mismatch) => {
        // One misread cell can break several calculations, and is flagged alone. An exact repair
        // outweighs only a fault of another term that has no repair and broke no calculation.
        const isExplained = mismatch.terms
            .map(getFault)
            .some(
                (fault) =>
                    fault &&
                    (!mismatch.isRepair || fault.suggestion || arithmeticFaults.has(fault)),
            );
        if (!isExplained && !getFault(mismatch)) {
            faultsByColumn.get(mismatch.column).set(mismatch.row, mismatch.fault);
        }
    });
    return columns.map((column) => faultsByColumn.get(column));
}
