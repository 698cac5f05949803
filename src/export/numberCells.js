/** Decides which cells "Store numbers as numbers" converts. An uncertain cell stays text. */
import { chooseDecimalSeparator, parseNumberCandidates, selectNumber } from '../sheet/numbers.js';
import { buildNumberFormat } from './numberFormat.js';
import { countColumns } from './textRows.js';

const MAX_EXCEL_DIGIT_COUNT = 15;
const PERCENT_DIVISOR = 100;
/** Barcodes, account numbers and phone numbers. */
const LONG_CODE_PATTERN = /^(?:\d{10,}|\+(?: ?\d){7,})$/;
const ZERO_PADDED_CODE_PATTERN = /^0\d+$/;
const DIGITS_PATTERN = /^\d+$/;

/** Returns null where the column uses both separators, since a majority could misread "1,234". */
function findConsistentSeparator(candidatesList) {
    const separator = chooseDecimalSeparator(candidatesList);
    const isConsistent = candidatesList.every(
        (candidates) => !candidates || selectNumber(candidates, separator),
    );
    return isConsistent ? separator : null;
}

/** Digits as long as a zero-padded code of the same column are a code too: 00742 and 10442. */
function createCodeMatcher(texts) {
    const codeLengths = new Set(
        texts.filter((text) => ZERO_PADDED_CODE_PATTERN.test(text)).map((text) => text.length),
    );
    return (text) =>
        LONG_CODE_PATTERN.test(text) || (codeLengths.has(text.length) && DIGITS_PATTERN.test(text));
}

function exceedsPrecision(text) {
    return (
        text.length > MAX_EXCEL_DIGIT_COUNT &&
        text.replace(/\D/g, '').length > MAX_EXCEL_DIGIT_COUNT
    );
}

/** Applies `ambiguousReading` ('text', 'thousands' or 'decimals') to a value such as "1,234". */
function resolveAmbiguity(candidates, separator, ambiguousReading) {
    const number = selectNumber(candidates, separator);
    if (!number?.isAmbiguous || ambiguousReading === 'text') {
        return number;
    }
    const { withPoint, withComma } = candidates;
    return withPoint.isGrouped === (ambiguousReading === 'thousands') ? withPoint : withComma;
}

/** Returns, per text, the parsed quantity, or null for a code, a bound or any other text. */
function parseColumn(texts, ambiguousReading) {
    const candidatesList = texts.map(parseNumberCandidates);
    const separator = findConsistentSeparator(candidatesList);
    const isCode = createCodeMatcher(texts);
    return texts.map((text, row) => {
        const number = resolveAmbiguity(candidatesList[row], separator, ambiguousReading);
        const isQuantity = number && !number.comparator && !number.hasLeadingZero;
        return isQuantity && !isCode(text) && !exceedsPrecision(text) ? number : null;
    });
}

/** Returns the parseColumn results indexed by [col][row]. A header cell is a label: null. */
function parseColumns(rows, { headerRow, ambiguousReading = 'text' }) {
    const colCount = countColumns(rows);
    const bodyRows = headerRow ? [[], ...rows.slice(1)] : rows;
    return Array.from({ length: colCount }, (_, col) => {
        const texts = bodyRows.map((rowTexts) => rowTexts[col]?.trim() ?? '');
        return parseColumn(texts, ambiguousReading);
    });
}

function getStoredValue({ value, isPercent }) {
    // Rounding removes the binary error of the division: 1.1 / 100 is 0.011000000000000001.
    return isPercent ? Number((value / PERCENT_DIVISOR).toPrecision(MAX_EXCEL_DIGIT_COUNT)) : value;
}

/** Returns a grid shaped like `rows`: { value, format } for a number, null for text. */
export function findNumberCells(rows, { headerRow, ambiguousReading }) {
    const columns = parseColumns(rows, { headerRow, ambiguousReading });
    return rows.map((texts, row) =>
        texts.map((text, col) => {
            const number = columns[col][row];
            return number && !number.isAmbiguous
                ? { value: getStoredValue(number), format: buildNumberFormat(number, text) }
                : null;
        }),
    );
}

/** Lists, in reading order, the texts such as "1,234" whose column allows two readings. */
export function findAmbiguousNumbers(rows, { headerRow }) {
    const columns = parseColumns(rows, { headerRow });
    return rows.flatMap((texts, row) => texts.filter((_, col) => columns[col][row]?.isAmbiguous));
}
