/**
 * Lists the sums that a row labelled as a total may stand for.
 *
 * Sum: { rows, subtractedRows, value }; `subtractedRows` are the unsigned discounts in `rows`.
 */

import { getSum } from '../statistics.js';

/** A sum of the whole column is one of the last totals: Total, Total with tax, Total due. */
const MAX_GRAND_TOTAL_COUNT = 3;

/**
 * Returns { totalRows, sections } for the rows in which `values` has a term. `sections[index]`
 * lists the item rows between `totalRows[index - 1]` and `totalRows[index]`.
 */
function splitSections(values, labelledRows) {
    const labelledRowSet = new Set(labelledRows);
    const totalRows = [];
    const sections = [[]];
    values.forEach((value, row) => {
        if (value === null) {
            return;
        }
        if (labelledRowSet.has(row)) {
            totalRows.push(row);
            sections.push([]);
        } else {
            sections[totalRows.length].push(row);
        }
    });
    return { totalRows, sections };
}

/**
 * Returns the lists of rows that the total in `totalRow` may sum, the likeliest first: its
 * section, the previous total and what follows it, the subtotals, all items, or the section below.
 */
function listAddendRows({ totalRows, sections }, totalRow) {
    const index = totalRows.indexOf(totalRow);
    const lists = [sections[index]];
    if (index > 0) {
        lists.push([totalRows[index - 1], ...sections[index]], [totalRows[index - 1]]);
    }
    if (index > 0 && index >= totalRows.length - MAX_GRAND_TOTAL_COUNT) {
        lists.push(
            [...totalRows.slice(0, index), ...sections[index]],
            sections.slice(0, index + 1).flat(),
        );
    }
    const totalsComeFirst = sections[0].length === 0;
    if (totalsComeFirst) {
        lists.push(sections[index + 1], index === 0 ? totalRows.slice(1) : []);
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
    if (totalRows.length === 0) {
        return [];
    }
    // A qualified label such as "Total Energies" may be an item's name, so both readings are tried.
    const totalRowSets =
        certainTotalRows.length < totalRows.length ? [totalRows, certainTotalRows] : [totalRows];
    const layouts = totalRowSets.map((rows) => splitSections(column.values, rows));
    return layouts[0].totalRows.map((totalRow) => ({
        totalRow,
        sums: layouts
            .filter((layout) => layout.totalRows.includes(totalRow))
            .flatMap((layout) => listAddendRows(layout, totalRow))
            .flatMap((rows) => listSums(column, rows, deductionRows)),
    }));
}
