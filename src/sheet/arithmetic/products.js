/** Checks quantity × price = amount. */

import {
    createRepairMismatch,
    createResultMismatch,
    findLikeliestRepair,
    formatCellValue,
} from './misreadings.js';
import { countDigits, EPSILON, getUnit } from './precision.js';

const REASON = 'productMismatch';
const UNREAD_FAULT = {
    reason: 'unreadMarks',
    message: 'Not read, but the rest of the row gives its value',
};
const MIN_MATCH_SHARE = 2 / 3;
/** Digits of matching amounts needed before a coincidence such as 2 × 2 = 4 is ruled out. */
const MIN_EVIDENCE_DIGIT_COUNT = 6;
/** A pair of columns is rejected once its mismatches outnumber its matches by this many. */
const MAX_MISMATCH_SURPLUS = 3;

/** Allows for a rounded amount, and for a price that is shown with fewer decimals than it has. */
function isProduct(first, second, amount) {
    const error = Math.abs(first.value * second.value - amount.value);
    if (error < EPSILON) {
        return true;
    }
    const price = first.decimalCount > second.decimalCount ? first : second;
    const quantity = price === first ? second : first;
    const priceError = price.decimalCount > 0 ? getUnit(price.decimalCount) : 0;
    const tolerance = (getUnit(amount.decimalCount) + Math.abs(quantity.value) * priceError) / 2;
    return error < tolerance + EPSILON;
}

function countEvidenceDigits(first, second, amount) {
    const isTrivial = first.value === 1 || second.value === 1 || amount.value === 0;
    return isTrivial ? 0 : countDigits(amount);
}

/** Returns { factors, matchingRows, failingRows } if the product holds in most rows, or null. */
function testFactors(firstColumn, secondColumn, amountColumn) {
    const matchingRows = [];
    const failingRows = [];
    let evidenceDigitCount = 0;
    for (let row = 0; row < amountColumn.numbers.length; row++) {
        const first = firstColumn.numbers[row];
        const second = secondColumn.numbers[row];
        const amount = amountColumn.numbers[row];
        if (!first || !second || !amount) {
            continue;
        }
        if (isProduct(first, second, amount)) {
            matchingRows.push(row);
            if (evidenceDigitCount < MIN_EVIDENCE_DIGIT_COUNT) {
                evidenceDigitCount += countEvidenceDigits(first, second, amount);
            }
        } else {
            failingRows.push(row);
            if (failingRows.length - matchingRows.length >= MAX_MISMATCH_SURPLUS) {
                return null;
            }
        }
    }
    const hasEnoughEvidence =
        evidenceDigitCount >= MIN_EVIDENCE_DIGIT_COUNT &&
        matchingRows.length >= (matchingRows.length + failingRows.length) * MIN_MATCH_SHARE;
    return hasEnoughEvidence
        ? { factors: [firstColumn, secondColumn], matchingRows, failingRows }
        : null;
}

function findBestFactors(amountColumn, precedingColumns) {
    let best = null;
    precedingColumns.forEach((firstColumn, index) => {
        precedingColumns.slice(index + 1).forEach((secondColumn) => {
            const relation = testFactors(firstColumn, secondColumn, amountColumn);
            if (relation && relation.matchingRows.length > (best?.matchingRows.length ?? 0)) {
                best = relation;
            }
        });
    });
    return best;
}

function createTerms([firstColumn, secondColumn], amountColumn, row) {
    const [first, second, amount] = [firstColumn, secondColumn, amountColumn].map(
        (column) => column.values[row],
    );
    const roundedProduct = Number((first * second).toFixed(amountColumn.format.decimalCount));
    return [
        { column: firstColumn, row, impliedValue: amount / second },
        { column: secondColumn, row, impliedValue: amount / first },
        { column: amountColumn, row, impliedValue: roundedProduct },
    ];
}

function explainFailure(factors, amountColumn, row) {
    const terms = createTerms(factors, amountColumn, row);
    const [firstText, secondText] = factors.map((column) => column.tokens[row].text);
    const productText = formatCellValue(terms[2], terms[2].impliedValue);
    const amountText = amountColumn.tokens[row].text;
    const message = `${firstText} × ${secondText} is ${productText}, not ${amountText}`;
    const repair = findLikeliestRepair(terms.filter((term) => Number.isFinite(term.impliedValue)));
    return repair
        ? createRepairMismatch(repair, terms, { reason: REASON, message })
        : createResultMismatch(terms[2], terms, { reason: REASON, message });
}

/** Suggests the value of an unread cell, typically a lone digit, from the other two of its row. */
function explainUnreadCell(factors, amountColumn, column, row) {
    const term = createTerms(factors, amountColumn, row).find((item) => item.column === column);
    const roundedValue = Number(term.impliedValue.toFixed(column.format.decimalCount));
    const isExact = Math.abs(roundedValue - term.impliedValue) < EPSILON;
    const hasOtherValues = [...factors, amountColumn].every(
        (item) => item === column || item.numbers[row],
    );
    return isExact && hasOtherValues ? [createRepairMismatch(term, [term], UNREAD_FAULT)] : [];
}

/** Returns the mismatches of `amountColumn` if it is the product of two `precedingColumns`. */
export function findProductMismatches(amountColumn, precedingColumns, totalRows) {
    const relation = findBestFactors(amountColumn, precedingColumns);
    if (!relation) {
        return [];
    }
    const { factors, matchingRows, failingRows } = relation;
    // A column that is empty wherever the product holds is a discount or a surcharge.
    const adjustmentColumns = precedingColumns.filter((column) =>
        matchingRows.every((row) => !column.values[row]),
    );
    // A total sums each column separately, and a free item has no amount whatever its price.
    const isExempt = (row) =>
        totalRows.includes(row) ||
        amountColumn.values[row] === 0 ||
        adjustmentColumns.some((column) => column.values[row]);
    return [
        ...failingRows
            .filter((row) => !isExempt(row))
            .map((row) => explainFailure(factors, amountColumn, row)),
        ...[...factors, amountColumn].flatMap((column) =>
            column.unreadRows.flatMap((row) =>
                explainUnreadCell(factors, amountColumn, column, row),
            ),
        ),
    ];
}
