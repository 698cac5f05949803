/** Checks the rows that are labelled as totals against the sums of their columns. */

import { getSum } from '../statistics.js';
import {
    createRepairMismatch,
    createResultMismatch,
    EPSILON,
    findLikeliestRepair,
    formatCellValue,
    getUnit,
    MISREADING_RANKS,
} from './misreadings.js';

const REASON = 'totalMismatch';
/** Integer totals below this are counts, which are not rounded. */
const MIN_ROUNDED_INTEGER = 99;
/** A total that is further than this factor from the sum is taken to be some other figure. */
const MAX_TOTAL_RATIO = 2;

/**
 * Returns the lists of rows that the total at totalRows[index] may sum, the likeliest first: its
 * section, the previous total and what follows it, the subtotals, all items, or the section below.
 */
function listAddendRows(valueRows, totalRows, index) {
    const totalRow = totalRows[index];
    const previousTotalRow = totalRows[index - 1] ?? -1;
    const nextTotalRow = totalRows[index + 1] ?? Infinity;
    const itemRows = valueRows.filter((row) => !totalRows.includes(row));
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
    if (sectionRows.length === 0 || itemRows[0] > totalRows[0]) {
        lists.push(followingRows, totalRows.slice(index + 1));
    }
    return lists.filter((rows) => rows.length > 0);
}

/** Allows about three standard deviations of the error that rounding each addend causes. */
function getTolerance({ value, decimalCount }, addendCount) {
    if (decimalCount === 0 && Math.abs(value) < MIN_ROUNDED_INTEGER) {
        return EPSILON;
    }
    const unitCount = Math.floor(Math.min((addendCount + 1) / 2, Math.sqrt(addendCount + 1)));
    return unitCount * getUnit(decimalCount) + EPSILON;
}

/** Returns the sums to try for `rows`: as printed, and with unsigned discounts subtracted. */
function listSums(column, rows, deductionRows) {
    const addends = rows.map((row) => ({ row, sign: 1 }));
    const isDeduction = (row) => deductionRows.includes(row) && column.values[row] > 0;
    const addendLists = rows.some(isDeduction)
        ? [rows.map((row) => ({ row, sign: isDeduction(row) ? -1 : 1 })), addends]
        : [addends];
    return addendLists.map((list) => ({
        addends: list,
        value: getSum(list.map(({ row, sign }) => sign * column.values[row])),
    }));
}

function createTerms(column, totalRow, sum) {
    const error = column.values[totalRow] - sum.value;
    return [
        { column, row: totalRow, impliedValue: sum.value },
        ...sum.addends
            .filter(({ row }) => column.numbers[row])
            .map(({ row, sign }) => ({
                column,
                row,
                impliedValue: column.values[row] + sign * error,
            })),
    ];
}

/** Tests whether `total` lies among its addends, as an average or an overall rate does. */
function isAverageLike(column, total, sum) {
    const values = sum.addends.map(({ row }) => column.values[row]);
    return total >= Math.min(...values) && total <= Math.max(...values);
}

/** Returns the mismatch for a total that equals none of `sums`, or null if it is not a sum. */
function explainTotal(column, totalRow, sums) {
    const total = column.values[totalRow];
    for (const sum of sums) {
        const terms = createTerms(column, totalRow, sum);
        const maxRank = isAverageLike(column, total, sum) ? MISREADING_RANKS.lostSign : undefined;
        const repair = findLikeliestRepair(terms, maxRank);
        if (repair) {
            const sumText = formatCellValue(terms[0], sum.value);
            const totalText = column.tokens[totalRow].text;
            const message = `The column adds up to ${sumText}, but its total is ${totalText}`;
            return createRepairMismatch(repair, terms, { reason: REASON, message });
        }
    }
    const getDistance = (sum) => Math.abs(sum.value - total);
    const nearestSum = sums.reduce((best, sum) =>
        getDistance(sum) < getDistance(best) ? sum : best,
    );
    const ratio = total / nearestSum.value;
    const isNear = ratio > 1 / MAX_TOTAL_RATIO && ratio < MAX_TOTAL_RATIO;
    if (!isNear || isAverageLike(column, total, nearestSum)) {
        return null;
    }
    const terms = createTerms(column, totalRow, nearestSum);
    const message = `The column adds up to ${formatCellValue(terms[0], nearestSum.value)}`;
    return createResultMismatch(terms[0], terms, { reason: REASON, message });
}

/**
 * Returns { totalRow, mismatch } for each total of `column` that can be checked and looks like a
 * sum; `mismatch` is null where the total holds.
 */
export function checkTotals(column, { totalRows: labelledRows, deductionRows }) {
    const valueRows = column.values
        .map((_, row) => row)
        .filter((row) => column.values[row] !== null);
    const totalRows = labelledRows.filter((row) => column.values[row] !== null);
    return totalRows.flatMap((totalRow, index) => {
        const total = column.values[totalRow];
        const sums = listAddendRows(valueRows, totalRows, index).flatMap((rows) =>
            listSums(column, rows, deductionRows),
        );
        if (Number.isNaN(total) || sums.some((sum) => Number.isNaN(sum.value))) {
            return [];
        }
        const isMatch = (sum) =>
            Math.abs(sum.value - total) <=
            getTolerance(column.numbers[totalRow], sum.addends.length);
        if (sums.some(isMatch)) {
            return [{ totalRow, mismatch: null }];
        }
        const realSums = sums.filter((sum) => sum.addends.length > 1);
        const mismatch = realSums.length > 0 && explainTotal(column, totalRow, realSums);
        return mismatch ? [{ totalRow, mismatch }] : [];
    });
}

/**
 * Returns the mismatches of `checks`, the checkTotals results of all columns. A total that fails in
 * most columns sums other rows than the ones tried, as in a table with "of which" rows.
 */
export function selectTotalMismatches(checks) {
    const failureLeads = new Map();
    checks.forEach(({ totalRow, mismatch }) => {
        failureLeads.set(totalRow, (failureLeads.get(totalRow) ?? 0) + (mismatch ? 1 : -1));
    });
    return checks
        .filter(({ totalRow, mismatch }) => mismatch && failureLeads.get(totalRow) <= 1)
        .map(({ mismatch }) => mismatch);
}
