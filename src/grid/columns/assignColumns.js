import { getExtent } from '../geometry.js';
import { getMean } from '../../sheet/statistics.js';
import { joinWords } from '../text/joinWords.js';
import { isValue } from '../text/textPatterns.js';
import { findColumnSpan } from './findColumnSpan.js';
import { splitPhrase } from './splitPhrase.js';

/**
 * The text of one text row in one cell, which covers the columns from `col` to `lastCol`.
 * @typedef {{words: PageWord[], text: string, isValue: boolean, col: number, lastCol: number,
 *     left: number, right: number, y: number, textRowIndex: number}} Fragment
 */

/** Gives each group of words columns of its own, or else appends it to the previous group. */
function assignColumnSpans(wordGroups, columns, separators) {
    const spans = [];
    for (const words of wordGroups) {
        const { col, lastCol } = findColumnSpan(getExtent(words), columns, separators);
        const previous = spans[spans.length - 1];
        if (previous && lastCol <= previous.col) {
            previous.words = previous.words.concat(words);
            continue;
        }
        const firstFreeCol = previous ? Math.max(col, previous.col + 1) : col;
        if (previous) previous.lastCol = Math.min(previous.lastCol, firstFreeCol - 1);
        spans.push({ words, col: firstFreeCol, lastCol });
    }
    return spans;
}

function createFragment({ words, col, lastCol }, textRowIndex) {
    const text = joinWords(words);
    const { left, right } = getExtent(words);
    const y = getMean(words, (word) => word.y);
    return { words, text, isValue: isValue(text), col, lastCol, left, right, y, textRowIndex };
}

/**
 * Distributes the phrases of each text row over the columns.
 * @returns {{y: number, fragments: Fragment[]}[]}
 */
export function assignColumns(phraseRows, columns) {
    const separators = columns.slice(1).map((column) => column.start);
    return phraseRows.map(({ y, phrases }, textRowIndex) => {
        const wordGroups = phrases.flatMap((phrase) =>
            splitPhrase(phrase, columns, separators, phrases.length === 1),
        );
        const spans = assignColumnSpans(wordGroups, columns, separators);
        return { y, fragments: spans.map((span) => createFragment(span, textRowIndex)) };
    });
}
