/** Checks the rows that are labelled as totals against the sums of their columns. */

import {
    createRepairMismatch,
    createResultMismatch,
    findLikeliestRepair,
    formatCellValue,
    getSumTolerance,
    isCount,
    MISREADING_RANKS,
} from './misreadings.js';

const REASON = 'totalMismatch';
/**
 * A total that is further than this factor from the sum sums other rows: with a level of
 * sub-items, for example, the column adds up to twice its total.
 */
const MAX_TOTAL_RATIO = 1.8;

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
    const sumRows = (addendRows) => addendRows.reduce((sum, row) => sum + values[row], 0);
    const printedSum = { rows, subtractedRows: [], value: sumRows(rows) };
    const subtractedRows = deductionRows.filter((row) => values[row] > 0 && rows.includes(row));
    const value = printedSum.value - 2 * sumRows(subtractedRows);
    return subtractedRows.length > 0 ? [{ rows, subtractedRows, value }, printedSum] : [printedSum];
}

function createTerms(column, totalRow, sum) {
    const error = column.values[totalRow] - sum.value;
    const createAddendTerm = (row) => ({
        column,
        row,
        impliedValue: column.values[row] + (sum.subtractedRows.includes(row) ? -error : error),
    });
    return [{ column, row: totalRow, impliedValue: sum.value }, ...sum.rows.map(createAddendTerm)];
}

/** Tests whether the total lies among its addends, as an average or an overall rate does. */
function isAverageLike(column, totalRow, sum) {
    const total = column.values[totalRow];
    const values = sum.rows.map((row) => column.values[row]);
    return total >= Math.min(...values) && total <= Math.max(...values);
}

/** Returns the mismatch that flags the one misreading that makes `sum` equal the total, or null. */
function findTotalRepair(column, totalRow, sum) {
    // One digit, or with small counts one sign, too easily turns an unrelated figure into a sum.
    const isAverage = isAverageLike(column, totalRow, sum);
    if (isAverage && isCount(column.numbers[totalRow])) {
        return null;
    }

    const terms = createTerms(column, totalRow, sum);
    const repair = findLikeliestRepair(terms, isAverage ? MISREADING_RANKS.lostSign : Infinity);
    const sumText = formatCellValue(terms[0], sum.value);
    const totalText = column.tokens[totalRow].text;
    const message = `The column adds up to ${sumText}, but its total is ${totalText}`;
    return repair && createRepairMismatch(repair, terms, { reason: REASON, message });
}

/** Returns the mismatch that flags the total itself, or null if it is too far off to be `sum`. */
function findWrongTotal(column, totalRow, sum) {
    const ratio = column.values[totalRow] / sum.value;
    const isNear = ratio > 1 / MAX_TOTAL_RATIO && ratio < MAX_TOTAL_RATIO;
    if (!isNear || isAverageLike(column, totalRow, sum)) {
        return null;
    }
    const terms = createTerms(column, totalRow, sum);
    const message = `The column adds up to ${formatCellValue(terms[0], sum.value)}`;
    return createResultMismatch(terms[0], terms, { reason: REASON, message });
}

/** Returns the mismatch for a total that equals none of `sums`, or null if it is not a sum. */
function explainTotal(column, totalRow, sums) {
    const getDistance = (sum) => Math.abs(sum.value - column.values[totalRow]);
    const nearestSum = sums.reduce((best, sum) =>
        getDistance(sum) < getDistance(best) ? sum : best,
    );
    const repairs = sums.map((sum) => findTotalRepair(column, totalRow, sum));
    return repairs.find(Boolean) ?? findWrongTotal(column, totalRow, nearestSum);
}

function checkTotal(column, totalRow, sums) {
    const total = column.numbers[totalRow];
    if (Number.isNaN(column.values[totalRow]) || sums.some((sum) => Number.isNaN(sum.value))) {
        return null;
    }
    if (
        sums.some(
            (sum) => Math.abs(sum.value - total.value) <= getSumTolerance(total, sum.rows.length),
        )
    ) {
        return { totalRow, mismatch: null };
    }
    const realSums = sums.filter((sum) => sum.rows.length > 1);
    const mismatch = realSums.length > 0 ? explainTotal(column, totalRow, realSums) : null;
    return mismatch && { totalRow, mismatch };
}

/**
 * Returns { totalRow, mismatch } for each total of `column` that can be checked and looks like a
 * sum; `mismatch` is null where the total holds.
 */
export function checkTotals(column, { totalRows, certainTotalRows, deductionRows }) {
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
    const listAllSums = (totalRow) =>
        layouts
            .filter((layout) => layout.totalRows.includes(totalRow))
            .flatMap((layout) => listAddendRows(layout, totalRow))
            .flatMap((rows) => listSums(column, rows, deductionRows));
    return layouts[0].totalRows
        .map((totalRow) => checkTotal(column, totalRow, listAllSums(totalRow)))
        .filter(Boolean);
}

/**
 * Returns the mismatches of `checks`, the checkTotals results of all columns, in rows that are
 * meant to be sums: the row holds in as many columns as it fails, or it fails in just one more and
 * is among `certainRows`. A row that fails widely sums other rows, as with "of which" items.
 */
export function selectTotalMismatches(checks, certainRows) {
    const failureLeads = new Map();
    checks.forEach(({ totalRow, mismatch }) => {
        failureLeads.set(totalRow, (failureLeads.get(totalRow) ?? 0) + (mismatch ? 1 : -1));
    });
    const isMeant = (row) => failureLeads.get(row) <= (certainRows.includes(row) ? 1 : 0);
    return checks
        .filter(({ totalRow, mismatch }) => mismatch && isMeant(totalRow))
        .map(({ mismatch }) => mismatch);
}
