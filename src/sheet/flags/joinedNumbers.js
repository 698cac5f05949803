/** Faults in cells that hold the numbers of two rows or columns. */

import { parseNumber } from '../numbers.js';
import { getMax } from '../statistics.js';

/** A number that is this many times the largest other one may be two numbers if it has a space. */
const MIN_JOINED_NUMBER_RATIO = 100;
/** Each of two joined numbers is at most this many times the largest other one. */
const MAX_PART_RATIO = 10;

export const SEVERAL_NUMBERS_FAULT = {
    reason: 'severalNumbers',
    message: 'Two numbers in one cell',
    suggestion: null,
};

function parseWords(text) {
    return text.split(/\s+/).map((word) => parseNumber(word, null));
}

export function hasSeveralNumbers(text) {
    const numbers = parseWords(text);
    return numbers.length > 1 && numbers.every((number) => number && !number.hasLeadingZero);
}

/** Finds "120 340" among small numbers, where it parses as one number grouped by a space. */
export function findJoinedNumbers({ tokens, numbers, format }) {
    if (format.groupSeparator !== ' ') {
        return [];
    }
    const groupedRows = numbers.flatMap((number, row) => (number?.isGrouped ? [row] : []));
    const ungroupedNumbers = numbers.filter((number) => number && !number.isGrouped);
    const maxValue = getMax(ungroupedNumbers, ({ value }) => value);
    const fitsColumn = ({ value, decimalCount }) =>
        decimalCount === format.decimalCount && value <= maxValue * MAX_PART_RATIO;
    const isJoined = (row) =>
        numbers[row].value > maxValue * MIN_JOINED_NUMBER_RATIO &&
        hasSeveralNumbers(tokens[row].text) &&
        parseWords(tokens[row].text).every(fitsColumn);
    return groupedRows.length < ungroupedNumbers.length && groupedRows.every(isJoined)
        ? groupedRows.map((row) => ({ row, fault: SEVERAL_NUMBERS_FAULT }))
        : [];
}
