/** Checks a running balance. */

import { findBalanceRelations, isMisreadBalance } from './findBalanceRelations.js';
import {
    createRepairMismatch,
    createResultMismatch,
    findLikeliestRepair,
    formatCellValue,
} from './misreadings.js';
import { EPSILON } from './precision.js';

const REASON = 'balanceMismatch';
const BALANCE_FAULT = { reason: REASON, message: 'The running balance does not follow' };
const WRONG_COLUMN_FAULT = {
    reason: REASON,
    message: 'The balance moves the other way, so this may be in the wrong column',
};

function createTerm(column, row, correction) {
    return { column, row, impliedValue: column.values[row] + correction };
}

function listTransactionTerms(operands, { earlierRow, laterRow, error }) {
    const direction = laterRow > earlierRow ? 1 : -1;
    const terms = [];
    for (let row = laterRow; row !== earlierRow; row -= direction) {
        operands
            .filter(({ column }) => column.numbers[row])
            .forEach(({ column, sign }) => terms.push(createTerm(column, row, sign * error)));
    }
    return terms;
}

/** Tests whether `term` would have to be negative in a column that has no negative numbers. */
function reversesSign({ column, row, impliedValue }) {
    const isOpposite = Math.abs(impliedValue + column.values[row]) < EPSILON;
    return isOpposite && column.format.negativeStyle === null;
}

/** Explains steps[index], which fails while its neighbours do not fail by the opposite amount. */
function explainStep(balanceColumn, { operands, steps }, index) {
    const step = steps[index];
    const result = createTerm(balanceColumn, step.laterRow, -step.error);
    const balanceTerms = [result, createTerm(balanceColumn, step.earlierRow, step.error)];
    // A balance that a neighbouring step confirms cannot be the misread cell.
    const confirmedRows = [steps[index - 1], steps[index + 1]]
        .filter((neighbour) => neighbour?.error === 0)
        .flatMap((neighbour) => [neighbour.earlierRow, neighbour.laterRow]);
    const transactionTerms = listTransactionTerms(operands, step);

    const repair = findLikeliestRepair([
        ...transactionTerms,
        ...balanceTerms.filter(({ row }) => !confirmedRows.includes(row)),
    ]);
    if (!repair) {
        const expectedText = formatCellValue(result, result.impliedValue);
        const message = `The previous balance and the amounts give ${expectedText}`;
        const terms = [...transactionTerms, ...balanceTerms];
        return createResultMismatch(result, terms, { reason: REASON, message });
    }
    // Debit and credit columns have no signs, so a reversed amount is in the wrong one of the two.
    return operands.length > 1 && repair.column !== balanceColumn && reversesSign(repair)
        ? createResultMismatch(repair, [], WRONG_COLUMN_FAULT)
        : createRepairMismatch(repair, transactionTerms, BALANCE_FAULT);
}

function explainSteps(balanceColumn, relation) {
    const { steps } = relation;
    const mismatches = [];
    for (let index = 0; index < steps.length; index++) {
        const step = steps[index];
        if (step.error !== 0 && isMisreadBalance(step, steps[index + 1])) {
            const term = createTerm(balanceColumn, step.laterRow, -step.error);
            mismatches.push(createRepairMismatch(term, [term], BALANCE_FAULT));
            index++;
        } else if (step.error !== 0) {
            mismatches.push(explainStep(balanceColumn, relation, index));
        }
    }
    return mismatches;
}

/** Drops the sign repairs of a single amount column that several steps show to be unsigned. */
function removeUnsignedAmounts(mismatches, operands) {
    const isSignRepair = ({ column, terms }) =>
        column === operands[0].column && terms.some(reversesSign);
    const isUnsigned = operands.length === 1 && mismatches.filter(isSignRepair).length > 1;
    return isUnsigned ? mismatches.filter((mismatch) => !isSignRepair(mismatch)) : mismatches;
}

/** An explanation is better the fewer cells it flags, and the more of them it repairs. */
function getCost(mismatches) {
    return mismatches.length + mismatches.filter(({ isRepair }) => !isRepair).length;
}

/** Returns the mismatches of `balanceColumn` if it accumulates one or two `precedingColumns`. */
export function findBalanceMismatches(balanceColumn, precedingColumns, totalRows) {
    const explanations = findBalanceRelations(balanceColumn, precedingColumns, totalRows).map(
        (relation) =>
            removeUnsignedAmounts(explainSteps(balanceColumn, relation), relation.operands),
    );
    return explanations.sort((first, second) => getCost(first) - getCost(second))[0] ?? [];
}
