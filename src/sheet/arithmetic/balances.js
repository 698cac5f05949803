/**
 * Checks a running balance.
 *
 * Hypothesis: { operands: { column, sign }[], isNewestFirst }, one way to derive the balance.
 * Step: { earlierRow, laterRow, error }, two consecutive balances in date order, and the amount by
 * which the later one exceeds what the transactions between them give.
 */

import {
    createRepairMismatch,
    createResultMismatch,
    EPSILON,
    findLikeliestRepair,
    formatCellValue,
} from './misreadings.js';

const REASON = 'balanceMismatch';
const MAX_OPERAND_DISTANCE = 3;
const MIN_MATCH_COUNT = 2;
const MIN_MATCH_SHARE = 0.5;
/** Small integers, such as a row number next to a column of ones, match by coincidence. */
const MIN_EVIDENCE_MAGNITUDE = 100;
/** A hypothesis is rejected once its mismatches outnumber its matches by this many. */
const MAX_MISMATCH_LEAD = 3;
const SIGN_PAIRS = [
    [-1, 1],
    [1, -1],
    [1, 1],
];

function listHypotheses(columns) {
    const operandLists = columns.flatMap((column, index) => [
        [{ column, sign: 1 }],
        [{ column, sign: -1 }],
        ...columns.slice(index + 1).flatMap((otherColumn) =>
            SIGN_PAIRS.map(([sign, otherSign]) => [
                { column, sign },
                { column: otherColumn, sign: otherSign },
            ]),
        ),
    ]);
    return operandLists.flatMap((operands) => [
        { operands, isNewestFirst: false },
        { operands, isNewestFirst: true },
    ]);
}

/** Calls `visit` with each transaction of a step: those after `earlierRow`, up to `laterRow`. */
function forEachTransaction(operands, earlierRow, laterRow, visit) {
    const direction = laterRow > earlierRow ? 1 : -1;
    for (let row = laterRow; row !== earlierRow; row -= direction) {
        for (let index = 0; index < operands.length; index++) {
            if (operands[index].column.values[row] !== null) {
                visit(operands[index], row);
            }
        }
    }
}

/** Returns the steps that can be checked if most of them hold under `hypothesis`, or null. */
function testHypothesis(balances, balanceRows, { operands, isNewestFirst }) {
    const steps = [];
    let matchCount = 0;
    let change = 0;
    const addTransaction = ({ column, sign }, row) => {
        change += sign * column.values[row];
    };
    for (let index = 1; index < balanceRows.length; index++) {
        const earlierRow = balanceRows[isNewestFirst ? index : index - 1];
        const laterRow = balanceRows[isNewestFirst ? index - 1 : index];
        change = 0;
        forEachTransaction(operands, earlierRow, laterRow, addTransaction);
        const error = balances[laterRow] - balances[earlierRow] - change;
        const isMatch = Math.abs(error) < EPSILON;
        // An unknown value gives NaN; a balance that is only carried forward proves nothing.
        if (Number.isNaN(error) || (isMatch && change === 0)) {
            continue;
        }
        steps.push({ earlierRow, laterRow, error: isMatch ? 0 : error });
        matchCount += isMatch ? 1 : 0;
        if (steps.length - 2 * matchCount >= MAX_MISMATCH_LEAD) {
            return null;
        }
    }
    const isMeant = matchCount >= Math.max(MIN_MATCH_COUNT, steps.length * MIN_MATCH_SHARE);
    return isMeant ? { operands, isNewestFirst, steps, matchCount } : null;
}

function listTransactionTerms(operands, { earlierRow, laterRow, error }) {
    const terms = [];
    forEachTransaction(operands, earlierRow, laterRow, ({ column, sign }, row) => {
        terms.push({ column, row, impliedValue: column.values[row] + sign * error });
    });
    return terms;
}

/** Explains a failing step whose neighbours do not fail by the opposite amount. */
function explainStep(balanceColumn, operands, step, steps) {
    const createBalanceTerm = (row, correction) => ({
        column: balanceColumn,
        row,
        impliedValue: balanceColumn.values[row] + correction,
    });
    const result = createBalanceTerm(step.laterRow, -step.error);
    // A balance that a neighbouring step confirms cannot be the misread cell.
    const isUnconfirmed = ({ row }) =>
        !steps.some(
            (other) => other.error === 0 && [other.earlierRow, other.laterRow].includes(row),
        );
    const balanceTerms = [result, createBalanceTerm(step.earlierRow, step.error)];
    const transactionTerms = listTransactionTerms(operands, step);
    const terms = [...transactionTerms, ...balanceTerms];
    const repair = findLikeliestRepair([
        ...transactionTerms,
        ...balanceTerms.filter(isUnconfirmed),
    ]);
    if (!repair) {
        const expectedText = formatCellValue(result, result.impliedValue);
        const message = `The previous balance and the amounts give ${expectedText}`;
        return createResultMismatch(result, terms, { reason: REASON, message });
    }
    const { column, row, impliedValue } = repair;
    if (column !== balanceColumn && impliedValue < 0 && column.format.negativeStyle === null) {
        const message = 'The balance moves the other way. Check the sign and the column';
        const mismatch = createRepairMismatch(repair, terms, { reason: REASON, message });
        return operands.length > 1
            ? createResultMismatch({ column, row }, [], { reason: REASON, message })
            : mismatch;
    }
    const message = 'The running balance does not follow';
    return createRepairMismatch(repair, terms, { reason: REASON, message });
}

/** `steps` are in date order. A misread balance breaks both of its steps, by opposite amounts. */
function explainSteps(balanceColumn, operands, steps) {
    const mismatches = [];
    for (let index = 0; index < steps.length; index++) {
        const { laterRow: row, error } = steps[index];
        const nextStep = steps[index + 1];
        if (error === 0) {
            continue;
        }
        if (nextStep?.earlierRow === row && Math.abs(error + nextStep.error) < EPSILON) {
            const term = {
                column: balanceColumn,
                row,
                impliedValue: balanceColumn.values[row] - error,
            };
            const message = 'The running balance does not follow';
            mismatches.push(createRepairMismatch(term, [term], { reason: REASON, message }));
            index++;
        } else {
            mismatches.push(explainStep(balanceColumn, operands, steps[index], steps));
        }
    }
    return mismatches;
}

/** Returns the mismatches of `balanceColumn` if it accumulates one or two `precedingColumns`. */
export function findBalanceMismatches(balanceColumn, precedingColumns, totalRows) {
    const { values, format } = balanceColumn;
    const balances = values.map((value, row) => (totalRows.includes(row) ? NaN : value));
    const balanceRows = balances.map((_, row) => row).filter((row) => balances[row] !== null);
    if (format.decimalCount === 0 && !balances.some((value) => value >= MIN_EVIDENCE_MAGNITUDE)) {
        return [];
    }
    let best = null;
    listHypotheses(precedingColumns.slice(-MAX_OPERAND_DISTANCE)).forEach((hypothesis) => {
        const relation = testHypothesis(balances, balanceRows, hypothesis);
        if (relation && relation.matchCount > (best?.matchCount ?? 0)) {
            best = relation;
        }
    });
    if (!best) {
        return [];
    }
    const steps = best.isNewestFirst ? best.steps.reverse() : best.steps;
    return explainSteps(balanceColumn, best.operands, steps);
}
