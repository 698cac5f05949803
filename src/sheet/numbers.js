/** The one number parser, shared by flags, alignment and export. */

export const OTHER_SEPARATOR = { '.': ',', ',': '.' };

/** A longer text is no quantity, and could overflow a double or the precision of toFixed. */
export const MAX_NUMBER_LENGTH = 40;

const CURRENCY_SIGNS = '$¢£¥€₩₪₫₱₴₹₺₽฿';
const CURRENCY_CODES =
    'USD|EUR|GBP|CHF|JPY|CNY|CAD|AUD|NZD|INR|SEK|NOK|DKK|PLN|CZK|HUF|BRL|MXN|ZAR|kr\\.?|zł|Kč|Rs\\.?';
const CURRENCY = `(?:(?:US|AU|CA|NZ|HK|R)\\$|[${CURRENCY_SIGNS}]|${CURRENCY_CODES})`;
const MINUS = '[-\\u2212\\u2013]';

const AFFIXED_NUMBER =
    /^((?:kr\.|Rs\.|[^\d.,]){0,12})([.,]?\d(?:[\d.,'’ \u00A0\u2009\u202F]*\d)?)(\D*)$/;
const LEADING_AFFIX = new RegExp(
    `^([<>]=?|[≤≥~≈])?\\s*(\\(|\\+|${MINUS})?\\s*(${CURRENCY}\\s*)?(\\(|\\+|${MINUS})?\\s*$`,
);
const TRAILING_AFFIX = new RegExp(
    `^(\\)|${MINUS})?(?:\\s*(%)|(\\s*${CURRENCY}))?\\s*(\\)|${MINUS})?$`,
);

/** Digits with optional grouping (in threes, or Indian lakhs) and an optional fraction. */
const DIGIT_PATTERNS = {
    '.': /^(\d*|[1-9]\d{0,2}([,'’\s])\d{3}(?:\2\d{3})*|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
    ',': /^(\d*|[1-9]\d{0,2}([.'’\s])\d{3}(?:\2\d{3})*)(?:,(\d+))?$/,
};
const NO_AFFIXES = {
    prefix: '',
    suffix: '',
    isPercent: false,
    negativeStyle: null,
    comparator: null,
};

/** Returns null for a positive number, and undefined if the two signs contradict each other. */
function getNegativeStyle(leadingSign, trailingSign) {
    if (leadingSign === '(' || trailingSign === ')') {
        return leadingSign === '(' && trailingSign === ')' ? 'parentheses' : undefined;
    }
    if (trailingSign) {
        return leadingSign ? undefined : 'trailing';
    }
    return leadingSign && leadingSign !== '+' ? 'minus' : null;
}

/** Parses the text before and after the digits; returns null if it is not part of a number. */
function parseAffixes(leadingText, trailingText) {
    if (!leadingText && !trailingText) {
        return NO_AFFIXES;
    }
    const leading = LEADING_AFFIX.exec(leadingText);
    const trailing = leading && TRAILING_AFFIX.exec(trailingText);
    if (!trailing || (leading[2] && leading[4]) || (trailing[1] && trailing[4])) {
        return null;
    }
    const negativeStyle = getNegativeStyle(leading[2] ?? leading[4], trailing[1] ?? trailing[4]);
    if (negativeStyle === undefined) {
        return null;
    }
    return {
        prefix: leading[3] ?? '',
        suffix: trailing[3] ?? '',
        isPercent: trailing[2] !== undefined,
        negativeStyle,
        comparator: leading[1] ?? null,
    };
}

function parseDigits(digitText, decimalSeparator, affixes) {
    const match = DIGIT_PATTERNS[decimalSeparator].exec(digitText);
    if (!match) {
        return null;
    }
    const isGrouped = match[2] !== undefined || match[1].includes(',');
    const integerDigits = isGrouped ? match[1].replace(/\D/g, '') : match[1];
    const fractionDigits = match[3] ?? '';
    const magnitude = Number(`${integerDigits}.${fractionDigits}`);
    return {
        value: affixes.negativeStyle ? 0 - magnitude : magnitude,
        decimalCount: fractionDigits.length,
        prefix: affixes.prefix,
        suffix: affixes.suffix,
        isPercent: affixes.isPercent,
        isGrouped,
        negativeStyle: affixes.negativeStyle,
        comparator: affixes.comparator,
        hasLeadingZero: integerDigits.length > 1 && integerDigits[0] === '0',
        isAmbiguous: false,
    };
}

/** Parses `text` with each decimal separator; returns null if it is a number with neither. */
export function parseNumberCandidates(text) {
    const trimmedText = text.trim();
    const match = trimmedText.length <= MAX_NUMBER_LENGTH && AFFIXED_NUMBER.exec(trimmedText);
    const affixes = match && parseAffixes(match[1], match[3]);
    if (!affixes) {
        return null;
    }
    const withPoint = parseDigits(match[2], '.', affixes);
    const withComma = /[.,]/.test(match[2]) ? parseDigits(match[2], ',', affixes) : withPoint;
    return withPoint || withComma ? { withPoint, withComma } : null;
}

/** Returns the separator that most of the parseNumberCandidates results require, or null. */
export function chooseDecimalSeparator(candidatesList) {
    let pointMajority = 0;
    candidatesList.forEach((candidates) => {
        if (candidates) {
            pointMajority += (candidates.withComma ? 0 : 1) - (candidates.withPoint ? 0 : 1);
        }
    });
    if (pointMajority === 0) {
        return null;
    }
    return pointMajority > 0 ? '.' : ',';
}

/** Selects the parseNumberCandidates result that applies under `decimalSeparator`. */
export function selectNumber(candidates, decimalSeparator) {
    if (!candidates) {
        return null;
    }
    const { withPoint, withComma } = candidates;
    if (decimalSeparator) {
        return decimalSeparator === '.' ? withPoint : withComma;
    }
    const isAmbiguous = withPoint && withComma && withPoint !== withComma;
    return isAmbiguous ? { ...withPoint, isAmbiguous: true } : (withPoint ?? withComma);
}

/**
 * Parses `text` as a number, or returns null. Dates, times, codes and values with a unit are null.
 *
 * - `value` is the value as displayed: 12 for "12%", -12 for "(12.00)".
 * - `prefix` and `suffix` hold the currency with its spacing ("$", " €"), never a sign or "%".
 * - `negativeStyle` is null, 'minus', 'parentheses' or 'trailing'.
 * - `comparator` is the "<" of "<0,05", or null.
 * - `isAmbiguous` is true when `decimalSeparator` is null and the value depends on it ("1,204");
 *   `value` then assumes a decimal point.
 */
export function parseNumber(text, decimalSeparator) {
    return selectNumber(parseNumberCandidates(text), decimalSeparator);
}

/** Tests whether `text` is a year from 1900 to 2099, which often heads a column. */
export function isYear(text) {
    return /^(?:19|20)\d\d$/.test(text);
}
