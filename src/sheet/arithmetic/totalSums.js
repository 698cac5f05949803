/**
 * Lists the sums that a row labelled as a total may stand for.
 *
 * Sum: { rows, subtractedRows, value }; `subtractedRows` are the unsigned discounts in `rows`.
 */

import { getSum } from '../statistics.js';

/**
 * Returns the lists of rows that the total in `totalRow` may sum, the likeliest first: its
 * section, the previous total and what follows it, the subtotals, all items, or the section below.
 */
function listAddendRows({ itemRows, totalRows }, totalRow) {
    const index = totalRows.indexOf(totalRow);
    const previousTotalRow = totalRows[index - 1] ?? -1;
    const nextTotalRow = totalRows[index + 1] ?? Infinity;

    const sectionRows = itemRows.filter((row) => row > previousTotalRow && row < totalRow);
    const followingRows = itemRows.filter((row) => row > totalRow && row < nextTotalRow);
    const lists = [sectionRows];
    if (index > 0) {
        lists.push(
            [previousTotalRow, ...sectionRows],
            [...totalRows.slice(0, index), ...sectionRows],
            itemRows.filter((row) => row < totalRow),
            [previousTotalRow],
        );
    }
    const totalsComeFirst = itemRows[0] > totalRows[0];
    if (totalsComeFirst) {
        lists.push(followingRows, totalRows.slice(index + 1));
    }
    return lists.filter((rows) => rows.length > 0);
}

/** Returns the sums to try for `rows`: with unsigned discounts subtracted, and as printed. */
function listSums({ values }, rows, deductionRows) {
    const sumRows = (addendRows) => getSum(addendRows, (row) => values[row]);
    const printedSum = { rows, subtractedRows: [], value: sumRows(rows) };
    const subtractedRows = deductionRows.filter((row) => values[row] > 0 && rows.includes(row));
    const value = printedSum.value - 2 * sumRows(subtractedRows);
    return subtractedRows.length > 0 ? [{ rows, subtractedRows, value }, printedSum] : [printedSum];
}

/** Returns { totalRow, sums } for each of `totalRows` in which `column` has a value. */
export function listTotalSums(column, { totalRows, certainTotalRows, deductionRows }) {
    const { values } = column;
    const hasValue = (row) => values[row] !== null;
    const valueRows = totalRows.length > 0 ? values.map((_, row) => row).filter(hasValue) : [];
    // A qualified label such as "Total Energies" may be an item's name, so both readings are tried.
    const totalRowSets =
        certainTotalRows.length < totalRows.length ? [totalRows, certainTotalRows] : [totalRows];
    const layouts = totalRowSets.map((rows) => ({
        totalRows: rows.filter(hasValue),
        itemRows: valueRows.filter((row) => !rows.includes(row)),
    }));
    return layouts[0].totalRows.map((totalRow) => ({
        totalRow,
        sums: layouts
            .filter((layout) => layout.totalRows.includes(totalRow))
            .flatMap((layout) => listAddendRows(layout, totalRow))
            .flatMap((rows) => listSums(column, rows, deductionRows)),
    }));
}
