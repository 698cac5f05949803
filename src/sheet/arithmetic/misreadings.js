/**
 * Decides which cell of a failed calculation to flag.
 *
 * Term: { column, row, impliedValue }, a cell and the value that would make the calculation hold.
 * Mismatch: { column, row, fault, terms, isRepair }; isRepair is false for a result cell that is
 * flagged only because no single misreading explains the difference.
 */

import { findSingleEdit } from '../findSingleEdit.js';
import { formatNumber } from '../formatNumber.js';

/** Absorbs floating-point error; far below any displayed decimal. */
export const EPSILON = 1e-6;

/** Lower ranks are likelier. */
export const MISREADING_RANKS = { lostSign: 0, lostSeparator: 0, similarDigit: 1, otherDigit: 2 };
const SIMILAR_DIGIT_PAIRS = '06 08 09 14 17 27 35 38 49 56 58 68 89'.split(' ');
/** Among equally likely repairs, a cell stands out if its doubt is this many times the others'. */
const MIN_DOUBT_RATIO = 2;
const MAX_LOST_DECIMAL_COUNT = 3;

/** Returns the value of the last displayed digit: 0.01 for two decimals. */
export function getUnit(decimalCount) {
    return 10 ** -decimalCount;
}

function rankDigitMisreading(digits, impliedDigits) {
    const index = findSingleEdit(digits, impliedDigits);
    if (index < 0) {
        return null;
    }
    const pair = [digits[index], impliedDigits[index]].sort().join('');
    const isSimilar = digits.length === impliedDigits.length && SIMILAR_DIGIT_PAIRS.includes(pair);
    return isSimilar ? MISREADING_RANKS.similarDigit : MISREADING_RANKS.otherDigit;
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
    const impliedDigits = impliedValue.toFixed(decimalCount);
    if (Math.abs(Number(impliedDigits) - impliedValue) > EPSILON || value * impliedValue < 0) {
        return null;
    }
    const rank = rankDigitMisreading(value.toFixed(decimalCount), impliedDigits);
    return rank === null ? null : { rank, decimalCount };
}

function getDoubt({ column, row }) {
    return 1 - (column.cells[row].confidence ?? 1);
}

/** Writes `value` in the form of the cell at `row`, or of its column if the cell has no number. */
export function formatCellValue({ column, row }, value, decimalCount = column.format.decimalCount) {
    const { prefix, suffix, isPercent } = column.numbers[row] ?? column.format;
    return formatNumber(value, { ...column.format, decimalCount, prefix, suffix, isPercent });
}

/** Returns the one term whose misreading, of at most `maxRank`, is likeliest, or null on a tie. */
export function findLikeliestRepair(terms, maxRank = MISREADING_RANKS.otherDigit) {
    const repairs = [];
    terms.forEach((term) => {
        const { numbers, format } = term.column;
        const misreading = classifyMisreading(numbers[term.row], term.impliedValue, format);
        if (misreading && misreading.rank <= maxRank) {
            repairs.push({ ...term, ...misreading, doubt: getDoubt(term) });
        }
    });
    repairs.sort((first, second) => first.rank - second.rank || second.doubt - first.doubt);
    const [best = null, runnerUp] = repairs;
    const isTie =
        runnerUp && runnerUp.rank === best.rank && best.doubt <= runnerUp.doubt * MIN_DOUBT_RATIO;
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
