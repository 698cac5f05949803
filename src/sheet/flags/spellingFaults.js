/** Faults in words, judged against the other words of their column. */

import { findSingleEdit } from '../findSingleEdit.js';
import { countOccurrences } from '../statistics.js';
import { areLookalikes, LETTERS } from './lookalikes.js';

const MIN_REPEAT_COUNT = 3;
const MAX_REPEATED_VALUE_COUNT = 20;
/** One differing letter in a shorter word is usually meant: "Group A", "Jun" and "Jul". */
const MIN_WORD_LENGTH = 5;
const LONG_WORD = new RegExp(`^[${LETTERS}]{${MIN_WORD_LENGTH},}$`);
const MIN_CAPITALISED_COUNT = 5;

function getWordAt(text, index) {
    const end = text.indexOf(' ', index);
    return text.slice(text.lastIndexOf(' ', index - 1) + 1, end < 0 ? text.length : end);
}

/** Tests whether `text` is `repeatedText` with one character misread, lost or added. */
function isMisspelling(text, repeatedText) {
    const index = findSingleEdit(text, repeatedText);
    if (index < 0) {
        return false;
    }
    if (text.length === repeatedText.length && areLookalikes(text[index], repeatedText[index])) {
        // In a code or a one-letter word, another letter is another value: "Type O", "Type D".
        const hasDigit = /\d/.test(text[index] + repeatedText[index]);
        return hasDigit || /[A-Za-z]{2}/.test(getWordAt(repeatedText, index));
    }
    // A difference at the very end is a plural or a numbered variant.
    const isAtEnd = index === Math.max(text.length, repeatedText.length) - 1;
    return !isAtEnd && LONG_WORD.test(getWordAt(repeatedText, index));
}

function findNearDuplicate(text, repeatedTexts) {
    const suggestion = repeatedTexts.find((repeatedText) => isMisspelling(text, repeatedText));
    return suggestion
        ? { reason: 'nearDuplicate', message: 'Spelt differently in other rows', suggestion }
        : null;
}

/** Finds "lowa" among capitalised names. */
function findMisreadCapital(text) {
    if (!/^l[a-z]{3}/.test(text)) {
        return null;
    }
    const message = 'The other rows start with a capital letter';
    return { reason: 'misreadLetter', message, suggestion: `I${text.slice(1)}` };
}

/** Returns { row, fault } for each text of `column` that is spelt unlike the other rows. */
export function findSpellingFaults({ tokens, firstValueRow }) {
    const texts = tokens
        .filter((token, row) => row >= firstValueRow && token.kind === 'text')
        .map(({ text }) => text);
    const counts = countOccurrences(texts);
    const repeatedTexts = [...counts.keys()]
        .filter((text) => counts.get(text) >= MIN_REPEAT_COUNT)
        .slice(0, MAX_REPEATED_VALUE_COUNT);
    const lowerCaseCount = texts.filter((text) => text[0] >= 'a' && text[0] <= 'z').length;
    const isCapitalised = lowerCaseCount === 1 && texts.length > MIN_CAPITALISED_COUNT;

    const faults = [];
    tokens.forEach(({ kind, text }, row) => {
        if (row < firstValueRow || kind !== 'text') {
            return;
        }
        const fault =
            (counts.get(text) === 1 && findNearDuplicate(text, repeatedTexts)) ||
            (isCapitalised && findMisreadCapital(text));
        if (fault) {
            faults.push({ row, fault });
        }
    });
    return faults;
}
