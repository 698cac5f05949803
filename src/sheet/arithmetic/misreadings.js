/**
 * Decides which cell of a failed calculation to flag.
 *
 * Term: { column, row, impliedValue }, a cell and the value that would make the calculation hold.
 * Mismatch: { column, row, fault, terms, isRepair }; isRepair is false for a result cell that is
 * flagged only because no single misreading explains the difference.
 */

import { findSingleEdit } from '../findSingleEdit.js';
import { formatNumber } from '../formatNumber.js';
import { EPSILON, getUnit } from './precision.js';

/** Lower ranks are likelier. */
export const MISREADING_RANKS = {
    lostSign: 0,
    lostSeparator: 0,
    wrongDigit: 1,
    lostOrExtraDigit: 2,
};
/** Among equally likely repairs, a cell wins if its confidence is this far below the others'. */
const MIN_UNCERTAINTY_MARGIN = 0.05;
const MAX_LOST_DECIMAL_COUNT = 3;

function rankDigitMisreading(digits, impliedDigits) {
    if (findSingleEdit(digits, impliedDigits) < 0) {
        return null;
    }
    const { wrongDigit, lostOrExtraDigit } = MISREADING_RANKS;
    return digits.length === impliedDigits.length ? wrongDigit : lostOrExtraDigit;
}

/**
 * Rejects most terms without formatting them: one misread digit changes a value by a whole number,
 * or by one digit of its fraction.
 */
function mayDifferByOneDigit(difference, decimalCount) {
    const distance = Math.abs(difference);
    for (let count = 0, scale = 1; count <= decimalCount; count++, scale *= 10) {
        const unitCount = distance * scale;
        if (Math.abs(unitCount - Math.round(unitCount)) < EPSILON * scale) {
            return count === 0 || Math.round(unitCount) < 10;
        }
    }
    return false;
}

function findLostDecimalCount({ value, decimalCount }, impliedValue) {
    for (let count = 1; decimalCount === 0 && count <= MAX_LOST_DECIMAL_COUNT; count++) {
        if (value !== 0 && Math.abs(value * getUnit(count) - impliedValue) < EPSILON) {
            return count;
        }
    }
    return null;
}

/** Returns { rank, decimalCount } if one misreading turns `impliedValue` into `number`, or null. */
function classifyMisreading(number, impliedValue, format) {
    const { value, decimalCount } = number;
    if (value > 0 && Math.abs(value + impliedValue) < EPSILON) {
        return { rank: MISREADING_RANKS.lostSign, decimalCount };
    }
    const lostDecimalCount = findLostDecimalCount(number, impliedValue);
    if (lostDecimalCount !== null && lostDecimalCount <= format.decimalCount) {
        return { rank: MISREADING_RANKS.lostSeparator, decimalCount: lostDecimalCount };
    }
    if (value * impliedValue < 0 || !mayDifferByOneDigit(impliedValue - value, decimalCount)) {
        return null;
    }
    const rank = rankDigitMisreading(
        value.toFixed(decimalCount),
        impliedValue.toFixed(decimalCount),
    );
    return rank === null ? null : { rank, decimalCount };
}

function getUncertainty({ column, row }) {
    return 1 - (column.cells[row].confidence ?? 1);
}

/** Writes `value` in the form of the cell at `row`, or of its column if the cell has no number. */
export function formatCellValue({ column, row }, value, decimalCount = column.format.decimalCount) {
    const { prefix, suffix, isPercent } = column.numbers[row] ?? column.format;
    return formatNumber(value, { ...column.format, decimalCount, prefix, suffix, isPercent });
}

/** Returns each of `terms` that one misreading explains, with its rank and decimal count. */
export function listRepairs(terms) {
    const repairs = [];
    terms.forEach((term) => {
        const { numbers, format } = term.column;
        const misreading = classifyMisreading(numbers[term.row], term.impliedValue, format);
        if (misreading) {
            repairs.push({ ...term, ...misreading, uncertainty: getUncertainty(term) });
        }
    });
    return repairs;
}

/** Returns the one term whose misreading, of at most `maxRank`, is likeliest, or null on a tie. */
export function findLikeliestRepair(terms, maxRank = Infinity) {
    const repairs = listRepairs(terms).filter(({ rank }) => rank <= maxRank);
    repairs.sort(
        (first, second) => first.rank - second.rank || second.uncertainty - first.uncertainty,
    );
    const [best = null, secondBest] = repairs;
    const isTie =
        secondBest &&
        secondBest.rank === best.rank &&
        best.uncertainty - secondBest.uncertainty < MIN_UNCERTAINTY_MARGIN;
    return isTie ? null : best;
}

/** Returns the mismatch that flags `repair`, a term, with its implied value as the suggestion. */
export function createRepairMismatch(repair, terms, { reason, message }) {
    const { column, row, impliedValue, decimalCount } = repair;
    const suggestion =
        formatCellValue(repair, impliedValue, decimalCount) + column.tokens[row].unitText;
    return { column, row, fault: { reason, message, suggestion }, terms, isRepair: true };
}

/** Returns the mismatch that flags `result`. It suggests nothing, since any term may be wrong. */
export function createResultMismatch(result, terms, { reason, message }) {
    const fault = { reason, message, suggestion: null };
    return { column: result.column, row: result.row, fault, terms, isRepair: false };
}
