/** Faults that show in a text by itself, whatever its column holds. */

const BRACKET = /[()[\]{}]/g;
const OPENING_BY_CLOSING = { ')': '(', ']': '[', '}': '{' };
/** "1) Apples" and the footnote mark in "Sales 2)" close a bracket on purpose. */
const LIST_MARKER = /(^|\s)(?:\d\d?|[a-z]|\*+)\)/g;
/** A half-open interval, such as "[10, 20)", mixes its brackets on purpose. */
const INTERVAL = /^[[(][-\d.,]{1,12}[,;] ?[-\d.,]{1,12}[\])]$/;
/** A 5 needs more letters around it than a 0 or a 1, since "Cat5e" and "A5size" are real. */
const DIGIT_IN_WORD =
    /[A-Za-z][a-z][01][a-z]|[A-Za-z][01][a-z]{2}|[a-z]5[a-z]{2}|[a-z]{3}0(?![\d.,])|\b0[a-z]{4}/;
const LETTER_BY_DIGIT = { 0: 'o', 1: 'l', 5: 's' };
/**
 * No common word starts with an l and one of these consonants, but many start with an I.
 * "ltr" and "ltd" are abbreviations.
 */
const L_FOR_CAPITAL_I = /(^|[\s(])l(?!t[dr])(?=[cdfgmnprstv][a-z]{2})/;
/** An amount with cents, or a percentage, in which any zero may be a letter O. */
const AMOUNT = /^[-$£€]?\d[\dO.,]{0,15}(?:[.,][\dO]{2}|%)$/;
const ADDRESS = /@|:\/\/|www\./;

function hasUnbalancedBrackets(text) {
    const openBrackets = [];
    for (const bracket of text.match(BRACKET) ?? []) {
        const opening = OPENING_BY_CLOSING[bracket];
        if (!opening) {
            openBrackets.push(bracket);
        } else if (openBrackets.pop() !== opening) {
            return true;
        }
    }
    return openBrackets.length > 0;
}

function findBracketFault(text) {
    const isFault =
        hasUnbalancedBrackets(text) &&
        hasUnbalancedBrackets(text.replace(LIST_MARKER, '$1')) &&
        !INTERVAL.test(text);
    return isFault
        ? { reason: 'unbalancedBracket', message: 'A bracket has no partner', suggestion: null }
        : null;
}

function findDigitInWord(text) {
    const match = /[015]/.test(text) && DIGIT_IN_WORD.exec(text);
    if (!match || ADDRESS.test(text)) {
        return null;
    }
    const [digit] = /\d/.exec(match[0]);
    return {
        reason: 'digitInWord',
        message: `A digit ${digit} inside a word`,
        suggestion: text.replace(match[0], match[0].replace(digit, LETTER_BY_DIGIT[digit])),
    };
}

function findMisreadCapitalI(text) {
    if (!L_FOR_CAPITAL_I.test(text)) {
        return null;
    }
    return {
        reason: 'misreadLetter',
        message: 'A small l where a capital I is likely',
        suggestion: text.replace(L_FOR_CAPITAL_I, '$1I'),
    };
}

function findLetterInAmount(text) {
    if (!AMOUNT.test(text) || !text.includes('O')) {
        return null;
    }
    const suggestion = text.replace(/O/g, '0');
    return { reason: 'letterInNumber', message: 'A letter O in a number', suggestion };
}

export function findTextFault(text) {
    return (
        findLetterInAmount(text) ??
        findDigitInWord(text) ??
        findMisreadCapitalI(text) ??
        findBracketFault(text)
    );
}
