/** Checks the rows that are labelled as totals against the sums of their columns. */

import {
    createRepairMismatch,
    createResultMismatch,
    findLikeliestRepair,
    formatCellValue,
    MISREADING_RANKS,
} from './misreadings.js';
import { getSumTolerance, isCount } from './precision.js';
import { listTotalSums } from './totalSums.js';

const REASON = 'totalMismatch';
/**
 * A total that is further than this factor from the sum sums other rows: with a level of
 * sub-items, for example, the column adds up to twice its total.
 */
const MAX_TOTAL_RATIO = 1.8;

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
    const equalsTotal = (sum) =>
        Math.abs(sum.value - total.value) <= getSumTolerance(total, sum.rows.length);
    if (sums.some(equalsTotal)) {
        return { totalRow, mismatch: null };
    }
    const multiRowSums = sums.filter((sum) => sum.rows.length > 1);
    const mismatch = multiRowSums.length > 0 ? explainTotal(column, totalRow, multiRowSums) : null;
    return mismatch && { totalRow, mismatch };
}

/**
 * Returns { totalRow, mismatch } for each total of `column` that can be checked and looks like a
 * sum; `mismatch` is null where the total holds.
 */
export function checkTotals(column, labelledRows) {
    return listTotalSums(column, labelledRows)
        .map(({ totalRow, sums }) => checkTotal(column, totalRow, sums))
        .filter(Boolean);
}

/**
 * Returns the mismatches of `checks`, the checkTotals results of all columns, in rows that are
 * meant to be sums: the row holds in as many columns as it fails, or it fails in just one more and
 * is among `certainRows`. A row that fails widely sums other rows, as with "of which" items.
 */
export function selectTotalMismatches(checks, certainRows) {
    const failureSurpluses = new Map();
    checks.forEach(({ totalRow, mismatch }) => {
        failureSurpluses.set(totalRow, (failureSurpluses.get(totalRow) ?? 0) + (mismatch ? 1 : -1));
    });
    const hasEnoughEvidence = (row) =>
        failureSurpluses.get(row) <= (certainRows.includes(row) ? 1 : 0);
    return checks
        .filter(({ totalRow, mismatch }) => mismatch && hasEnoughEvidence(totalRow))
        .map(({ mismatch }) => mismatch);
}
