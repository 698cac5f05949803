/** Faults in the currency sign or the unit that accompanies a number. */

import { countOccurrences } from '../statistics.js';
import { isValueToken } from './parseCellText.js';

const MIN_GRAM_COUNT = 2;
const GRAMS = /\d(\s?)g$/;
const MISREAD_GRAMS = /^([<>]?\d+(?:[.,]\d+)?)\s?[9q]$/;
/** Recognisers confuse these two signs; other mixtures of currencies are taken to be real. */
const CURRENCY_LOOKALIKES = ['£', '€'];

/** Returns { row, fault } for each "€" in a numeric `column` of "£", and the reverse. */
export function findCurrencyFaults({ tokens, numbers }) {
    const signs = numbers.map((number) => number?.prefix[0]);
    const counts = countOccurrences(signs.filter(Boolean));
    const [rareSign, regularSign] = [...counts.keys()].sort(
        (first, second) => counts.get(first) - counts.get(second),
    );
    const isMisread =
        counts.size === 2 &&
        CURRENCY_LOOKALIKES.every((sign) => counts.has(sign)) &&
        counts.get(regularSign) > counts.get(rareSign);
    if (!isMisread) {
        return [];
    }
    const createFault = (row) => ({
        reason: 'wrongCurrency',
        message: `Most of this column is in ${regularSign}`,
        suggestion: tokens[row].text.replace(rareSign, regularSign),
    });
    return signs.flatMap((sign, row) =>
        sign === rareSign ? [{ row, fault: createFault(row) }] : [],
    );
}

/** Returns { row, fault } for each "0.59" or "0.5 q" in a `column` of values such as "0.3 g". */
export function findGramFaults({ cells, tokens, firstValueRow }) {
    const gramRows = [];
    const unitlessRows = [];
    tokens.forEach((token, row) => {
        const unit = (token.measure ?? token).unitText.trim();
        if (unit === 'g') {
            gramRows.push(row);
        } else if (row >= firstValueRow && isValueToken(token) && (unit === '' || unit === 'q')) {
            unitlessRows.push(row);
        }
    });
    if (gramRows.length < MIN_GRAM_COUNT) {
        return [];
    }
    const misreadRows = unitlessRows.filter((row) => MISREAD_GRAMS.test(tokens[row].text));
    const bareNumberRows = unitlessRows.filter(
        (row) => tokens[row].kind === 'number' && !misreadRows.includes(row),
    );
    // Where other numbers have no unit either, a final 9 is only a digit.
    if (bareNumberRows.length >= misreadRows.length) {
        return [];
    }
    const spacing = GRAMS.exec(cells[gramRows[0]].text)?.[1] ?? '';
    return misreadRows.map((row) => ({
        row,
        fault: {
            reason: 'misreadUnit',
            message: `The unit g may have been read as ${tokens[row].text.slice(-1)}`,
            suggestion: tokens[row].text.replace(MISREAD_GRAMS, `$1${spacing}g`),
        },
    }));
}
