/** Checks a column that is the sum or the difference of the columns just before it. */

import {
    createRepairMismatch,
    createResultMismatch,
    findLikeliestRepair,
    formatCellValue,
    listRepairs,
} from './misreadings.js';
import { countDigits, getSumTolerance } from './precision.js';

const REASON = 'rowSumMismatch';
const MIN_MATCH_COUNT = 3;
const MIN_MATCH_SHARE = 0.75;
/** Digits of matching results needed before a coincidence such as 1 + 2 = 3 is ruled out. */
const MIN_EVIDENCE_DIGIT_COUNT = 8;
/** A formula is rejected once its mismatches outnumber its matches by this many. */
const MAX_MISMATCH_SURPLUS = 2;
/** Twelve months and their total is the longest sum to look for. */
export const MAX_ADDEND_COUNT = 12;

/** The sign of each operand: the plain sums, then differences such as opening + in − out. */
const FORMULAS = [
    ...Array.from({ length: MAX_ADDEND_COUNT - 1 }, (_, index) => new Array(index + 2).fill(1)),
    [1, -1],
    [-1, 1],
    [1, 1, -1],
    [1, -1, 1],
    [1, -1, -1],
];

function sumRow(operands, signs, row) {
    let sum = 0;
    for (let index = 0; index < operands.length; index++) {
        sum += signs[index] * (operands[index].values[row] ?? 0);
    }
    return sum;
}

/** Returns { operands, signs, failingRows } if the formula holds in most rows, or null. */
function testFormula(resultColumn, operands, signs) {
    const failingRows = [];
    let matchCount = 0;
    let evidenceDigitCount = 0;
    for (let row = 0; row < resultColumn.numbers.length; row++) {
        const result = resultColumn.numbers[row];
        const error = result ? resultColumn.values[row] - sumRow(operands, signs, row) : NaN;
        if (Number.isNaN(error)) {
            continue;
        }
        if (Math.abs(error) <= getSumTolerance(result, operands.length)) {
            matchCount++;
            // A result that only copies one operand is no evidence of a sum.
            const needsEvidence = evidenceDigitCount < MIN_EVIDENCE_DIGIT_COUNT;
            if (needsEvidence && operands.filter(({ values }) => values[row]).length > 1) {
                evidenceDigitCount += countDigits(result);
            }
        } else {
            failingRows.push(row);
            if (failingRows.length - matchCount >= MAX_MISMATCH_SURPLUS) {
                return null;
            }
        }
    }
    const hasEnoughEvidence =
        evidenceDigitCount >= MIN_EVIDENCE_DIGIT_COUNT &&
        matchCount >=
            Math.max(MIN_MATCH_COUNT, (matchCount + failingRows.length) * MIN_MATCH_SHARE);
    return hasEnoughEvidence ? { operands, signs, failingRows } : null;
}

/** Returns null if no single misreading explains the row: nothing labels it as a sum. */
function explainFailure(resultColumn, { operands, signs }, row) {
    const result = { column: resultColumn, row, impliedValue: sumRow(operands, signs, row) };
    const error = resultColumn.values[row] - result.impliedValue;
    const operandTerms = operands
        .map((column, index) => ({
            column,
            row,
            impliedValue: column.values[row] + signs[index] * error,
        }))
        .filter(({ column }) => column.numbers[row]);
    const terms = [result, ...operandTerms];
    if (listRepairs(terms).length === 0) {
        return null;
    }
    const sumText = formatCellValue(result, result.impliedValue);
    const message = `The row works out to ${sumText}, not ${resultColumn.tokens[row].text}`;
    const repair = findLikeliestRepair(terms);
    return repair
        ? createRepairMismatch(repair, terms, { reason: REASON, message })
        : createResultMismatch(result, terms, { reason: REASON, message });
}

/** Returns the mismatches of `resultColumn` if it sums the last few of `precedingColumns`. */
export function findRowSumMismatches(resultColumn, precedingColumns) {
    const [relation] = FORMULAS.filter((signs) => signs.length <= precedingColumns.length)
        .map((signs) => testFormula(resultColumn, precedingColumns.slice(-signs.length), signs))
        .filter(Boolean)
        .sort((first, second) => first.failingRows.length - second.failingRows.length);
    return (relation?.failingRows ?? [])
        .map((row) => explainFailure(resultColumn, relation, row))
        .filter(Boolean);
}
