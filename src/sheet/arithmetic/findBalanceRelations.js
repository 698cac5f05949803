/**
 * Finds how a running balance derives from the columns before it.
 *
 * Operand: { column, sign }, a column of amounts and how they move the balance.
 * Step: { earlierRow, laterRow, error }, two consecutive balances, and the amount by which the
 * later one exceeds what the transactions between them give.
 */

import { EPSILON } from './precision.js';

/** Transactions are sought among this many numeric columns to the left of the balance. */
const MAX_TRANSACTION_DISTANCE = 3;
const REQUIRED_EVIDENCE = { matchCount: 2, matchShare: 0.5 };
/** Small integers, such as marks out of five, often match by coincidence. */
const REQUIRED_SMALL_INTEGER_EVIDENCE = { matchCount: 5, matchShare: 0.8 };
const MAX_SMALL_INTEGER = 100;
/** A hypothesis is rejected once its mismatches outnumber its matches by this many. */
const MAX_MISMATCH_SURPLUS = 3;
/** Debit then credit, credit then debit, and debits that are printed with their minus sign. */
const SIGN_PAIRS = [
    [-1, 1],
    [1, -1],
    [1, 1],
];

function listOperandSets(columns) {
    const operandSets = [];
    columns.forEach((column, index) => {
        operandSets.push([{ column, sign: 1 }], [{ column, sign: -1 }]);
        columns.slice(index + 1).forEach((otherColumn) => {
            SIGN_PAIRS.forEach((signs) => {
                operandSets.push([
                    { column, sign: signs[0] },
                    { column: otherColumn, sign: signs[1] },
                ]);
            });
        });
    });
    return operandSets;
}

/** Sums the transactions after `earlierRow`, up to and including `laterRow`. */
function sumTransactions(operands, earlierRow, laterRow) {
    const direction = laterRow > earlierRow ? 1 : -1;
    let sum = 0;
    for (let row = laterRow; row !== earlierRow; row -= direction) {
        for (let index = 0; index < operands.length; index++) {
            sum += operands[index].sign * (operands[index].column.values[row] ?? 0);
        }
    }
    return sum;
}

/** A misread balance breaks the step before it and the step after it, by opposite amounts. */
export function isMisreadBalance(step, nextStep) {
    return (
        step?.laterRow === nextStep?.earlierRow && Math.abs(step.error + nextStep.error) < EPSILON
    );
}

/** Computes the steps with `balanceRows` as the date order; returns null once too many fail. */
function testHypothesis(balances, balanceRows, operands) {
    const steps = [];
    let matchCount = 0;
    for (let index = 1; index < balanceRows.length; index++) {
        const earlierRow = balanceRows[index - 1];
        const laterRow = balanceRows[index];
        const change = sumTransactions(operands, earlierRow, laterRow);
        const error = balances[laterRow] - balances[earlierRow] - change;
        const isMatch = Math.abs(error) < EPSILON;
        // An unknown value gives NaN; a balance that is only carried forward proves nothing.
        if (Number.isNaN(error) || (isMatch && change === 0)) {
            continue;
        }
        const step = { earlierRow, laterRow, error: isMatch ? 0 : error };
        // Two steps that fail by opposite amounts hold when taken together.
        matchCount += isMatch || isMisreadBalance(steps[steps.length - 1], step) ? 1 : 0;
        steps.push(step);
        if (steps.length - 2 * matchCount >= MAX_MISMATCH_SURPLUS) {
            return null;
        }
    }
    return { operands, steps, matchCount };
}

function hasEnoughEvidence({ steps, matchCount }, { values, format }) {
    const hasSmallIntegers =
        format.decimalCount === 0 && !values.some((value) => Math.abs(value) > MAX_SMALL_INTEGER);
    const required = hasSmallIntegers ? REQUIRED_SMALL_INTEGER_EVIDENCE : REQUIRED_EVIDENCE;
    return matchCount >= Math.max(required.matchCount, steps.length * required.matchShare);
}

/**
 * Returns the { operands, steps } relations that hold in most steps, with `steps` in date order.
 * Several tie when a sparse column's only amounts are in failing steps.
 */
export function findBalanceRelations(balanceColumn, precedingColumns, totalRows) {
    const balances = balanceColumn.values.slice();
    totalRows.forEach((row) => {
        balances[row] = NaN;
    });
    const oldestFirstRows = balances.map((_, row) => row).filter((row) => balances[row] !== null);
    const dateOrders = [oldestFirstRows, oldestFirstRows.slice().reverse()];
    const relations = listOperandSets(precedingColumns.slice(-MAX_TRANSACTION_DISTANCE))
        .flatMap((operands) => dateOrders.map((rows) => testHypothesis(balances, rows, operands)))
        .filter((relation) => relation && hasEnoughEvidence(relation, balanceColumn));
    const bestMatchCount = Math.max(...relations.map((relation) => relation.matchCount));
    return relations.filter((relation) => relation.matchCount === bestMatchCount);
}
