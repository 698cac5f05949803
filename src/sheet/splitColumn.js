import { parseNumber } from './numbers.js';
import { getShare } from './statistics.js';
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
/** A strategy suits a column if it splits this share of the texts that have two parts. */
const MIN_SPLIT_SHARE = 0.5;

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

function splitAfterDate(text) {
    return splitAfterMatch(LEADING_DATE, text);
}

function splitAfterNumber(text) {
    return splitAfterMatch(LEADING_NUMBER, text);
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

/** Each function of a strategy maps a text to [left, right], where a part may be empty. */
const STRATEGIES = {
    leadingDate: { splitText: splitAfterDate, splitHeader: splitAtFirstSpace },
    twoNumbers: { splitText: splitTwoNumbers, splitHeader: splitAtLastSpace },
    trailingAmount: { splitText: splitBeforeAmount, splitHeader: splitAtLastSpace },
    leadingNumber: { splitText: splitAfterNumber, splitHeader: splitAtFirstSpace },
    firstWord: { splitText: splitAtFirstSpace, splitHeader: splitAtFirstSpace },
};

const hasBothParts = ([left, right]) => left !== '' && right !== '';

/** Tests whether splitColumn can find two parts in `text`. */
export function isSplittableText(text) {
    return /\S\s+\S/.test(text) || hasBothParts(splitAfterNumber(text.trim()));
}

/** Returns the strategy that splits most `texts`, the earliest on a tie, or undefined. */
function findBestStrategy(strategies, texts) {
    const shares = strategies.map(({ splitText }) => getShare(texts.map(splitText), hasBothParts));
    const bestShare = Math.max(...shares);
    return bestShare >= MIN_SPLIT_SHARE ? strategies[shares.indexOf(bestShare)] : undefined;
}

function chooseStrategy(texts) {
    const { leadingDate, twoNumbers, trailingAmount, leadingNumber, firstWord } = STRATEGIES;
    const splittableTexts = texts.filter(isSplittableText);
    const strategy = findBestStrategy(
        [leadingDate, twoNumbers, trailingAmount, leadingNumber],
        splittableTexts,
    );
    // A bare integer often ends a name, as in "2 Pupil 1048", so a leading number outranks it.
    const endsInBareInteger = (text) => /^\d*$/.test(splitBeforeAmount(text)[1]);
    if (strategy === trailingAmount && splittableTexts.every(endsInBareInteger)) {
        return findBestStrategy([leadingNumber], splittableTexts) ?? trailingAmount;
    }
    return strategy ?? firstWord;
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
