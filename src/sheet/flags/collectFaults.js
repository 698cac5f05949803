import { countOccurrences } from '../statistics.js';

/** Reasons that compare a cell with its column, and so do not apply to a row of another kind. */
const PATTERN_REASONS = ['lostSeparator', 'wrongShape', 'malformedNumber'];

/** Returns the rows in which most numbers break their column's pattern: years, counts, totals. */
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
        (row) => faultCounts.get(row) > 1 && faultCounts.get(row) >= countValues(row) / 2,
    );
}

/**
 * Returns one Map from row to fault for each of `columns`. Faults do not depend on `reviewed`, so
 * confirming a cell never moves its flag to another cell.
 */
export function collectFaults(columns, mismatches) {
    const faultsByColumn = new Map(columns.map((column) => [column, new Map()]));
    const hasFault = ({ column, row }) => faultsByColumn.get(column).has(row);
    const addFault = (column, { row, fault }) => {
        if (!hasFault({ column, row })) {
            faultsByColumn.get(column).set(row, fault);
        }
    };

    const exceptionalRows = findExceptionalRows(columns);
    columns.forEach((column) => {
        column.faults
            .filter(
                ({ row, fault }) =>
                    !(PATTERN_REASONS.includes(fault.reason) && exceptionalRows.includes(row)),
            )
            .forEach((entry) => addFault(column, entry));
    });
    // One misread cell can break several calculations; it is flagged once, and their results are not.
    mismatches.forEach((mismatch) => {
        if (mismatch.isRepair || !mismatch.terms.some(hasFault)) {
            addFault(mismatch.column, mismatch);
        }
    });
    return columns.map((column) => faultsByColumn.get(column));
}
