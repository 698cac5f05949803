import { parseNumber } from './numbers.js';
import { EMPTY_CELL } from './table.js';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\\.?';
const DATE_FORMATS = [
    '\\d{1,4}([./-])\\d{1,2}\\2\\d{1,4}',
    '\\d{1,2}/\\d{1,2}',
    '\\d{1,2}\\.\\d{1,2}\\.',
    `\\d{1,2}[ -]?${MONTH}(?:[ -]?(?:19|20)\\d\\d|-\\d\\d)?`,
    `${MONTH} \\d{1,2}(?:,? (?:19|20)\\d\\d)?`,
];
const LEADING_DATE = new RegExp(`^(${DATE_FORMATS.join('|')})(?=\\s|$)`, 'i');
const LEADING_NUMBER = /^[^\sA-Za-z\d]{0,2}\d(?:[\d.,'’]|\s(?=\d{3}(?!\d)))*(?=[\sA-Za-zµ°%]|$)/;
/** "1 204 000,50 €" is the longest amount to look for. */
const MAX_AMOUNT_WORD_COUNT = 4;

const isNumber = (text) => parseNumber(text, null) !== null;

function splitAt(text, index) {
    return [text.slice(0, index).trim(), text.slice(index).trim()];
}

function splitAtFirstSpace(text) {
    const index = text.search(/\s/);
    return splitAt(text, index < 0 ? text.length : index);
}

function splitAtLastSpace(text) {
    const index = text.search(/\s\S+$/);
    return splitAt(text, index < 0 ? text.length : index);
}

function splitAfterMatch(pattern, text) {
    return splitAt(text, pattern.exec(text)?.[0].length ?? 0);
}

function splitTwoNumbers(text) {
    const parts = splitAtLastSpace(text);
    return parts.every(isNumber) ? parts : [text, ''];
}

/** Splits before the longest run of final words that is one amount. */
function splitBeforeAmount(text) {
    const words = text.split(' ');
    for (let count = Math.min(words.length, MAX_AMOUNT_WORD_COUNT); count > 0; count--) {
        const amount = words.slice(-count).join(' ');
        // Spaces group digits only alongside a decimal comma, so "Branch 12 450.00" is not 12450.
        if (isNumber(amount) && !/\d \d+\.|^[-–] /.test(amount)) {
            return splitAt(text, text.length - amount.length);
        }
    }
    return [text, ''];
}

/** Each function maps a text to [left, right], where a part may be empty. Earlier ones win ties. */
const TYPED_STRATEGIES = [
    { splitText: (text) => splitAfterMatch(LEADING_DATE, text), splitHeader: splitAtFirstSpace },
    { splitText: splitTwoNumbers, splitHeader: splitAtLastSpace },
    { splitText: splitBeforeAmount, splitHeader: splitAtLastSpace },
    { splitText: (text) => splitAfterMatch(LEADING_NUMBER, text), splitHeader: splitAtFirstSpace },
];
const FIRST_WORD_STRATEGY = { splitText: splitAtFirstSpace, splitHeader: splitAtFirstSpace };

const hasBothParts = ([left, right]) => left !== '' && right !== '';

/** Tests whether splitColumn can find two parts in `text`. */
export function isSplittableText(text) {
    return /\S\s+\S/.test(text) || hasBothParts(splitAfterMatch(LEADING_NUMBER, text.trim()));
}

/** Returns the typed strategy that splits most texts, if it splits half of the splittable ones. */
function chooseStrategy(texts) {
    const splittableTexts = texts.filter(isSplittableText);
    const counts = TYPED_STRATEGIES.map(
        ({ splitText }) => splittableTexts.map(splitText).filter(hasBothParts).length,
    );
    const bestCount = Math.max(...counts);
    return bestCount > 0 && bestCount >= splittableTexts.length / 2
        ? TYPED_STRATEGIES[counts.indexOf(bestCount)]
        : FIRST_WORD_STRATEGY;
}

/** Both parts keep the cell's box, since the position of a word inside it is not stored. */
function splitCell(cell, [left, right]) {
    if (right === '') {
        return [cell, EMPTY_CELL];
    }
    if (left === '') {
        return [EMPTY_CELL, cell];
    }
    return [
        { ...cell, text: left },
        { ...cell, text: right },
    ];
}

/**
 * Returns a [leftCell, rightCell] pair for each of `cells`. One strategy serves the whole column,
 * so a cell that holds only one of the two parts goes to that part's side.
 */
export function splitColumn(cells, hasHeader) {
    const texts = cells.map((cell) => cell.text.trim());
    const { splitText, splitHeader } = chooseStrategy(hasHeader ? texts.slice(1) : texts);
    return cells.map((cell, row) =>
        splitCell(cell, hasHeader && row === 0 ? splitHeader(texts[row]) : splitText(texts[row])),
    );
}
