import { findInterval } from '../findSeparators.js';
import { getAlignmentError, getOverlap } from '../geometry.js';
import { getMax, getMean, getMin } from '../../sheet/statistics.js';
import { joinWords } from '../text/joinWords.js';
import { isValue, startsInLowerCase } from '../text/textPatterns.js';

/**
 * The text of one text row in one cell, which covers the columns from `col` to `lastCol`.
 * @typedef {{words: PageWord[], text: string, isValue: boolean, col: number, lastCol: number,
 *     left: number, right: number, y: number, textRowIndex: number}} Fragment
 */

/** In text heights. A phrase alone in its row is probably a title, so it must align better. */
const MAX_ALIGNMENT_ERROR = 0.7;
const MAX_LONE_ALIGNMENT_ERROR = 0.3;
const MAX_OVERFLOW = 0.3;
/** A gap with a higher score is visibly wider than a space. */
const MAX_SPACE_SCORE = -0.4;
const UNCLOSED_BRACKET = /\([^)]*$/;
/** A phrase covers a column when it overlaps this share of its text, or one text height. */
const MIN_COVERED_SHARE = 1 / 3;

const getCentre = ({ left, right }) => (left + right) / 2;

function getExtent(words) {
    return { left: getMin(words, (word) => word.left), right: getMax(words, (word) => word.right) };
}

/** Tests whether `words` are left, right or centre aligned in column `col`, and stay within it. */
function fitsColumn({ words, col }, columns, maxAlignmentError) {
    const { left, right } = getExtent(words);
    const alignmentError = getAlignmentError({ left, right }, columns[col].typical);
    const overflowsLeft = columns[col - 1]?.typical.right - left > MAX_OVERFLOW;
    const overflowsRight = right - columns[col + 1]?.typical.left > MAX_OVERFLOW;
    return alignmentError < maxAlignmentError && !overflowsLeft && !overflowsRight;
}

/** Tests whether `piece` reads on from the piece before it. */
function continuesText(piece, previousPiece, column, isAlone) {
    if (UNCLOSED_BRACKET.test(joinWords(previousPiece.words))) return true;
    if (piece.gapScore > MAX_SPACE_SCORE) return false;
    // A column of prose has lines that start in lower case; a title or a heading has only one.
    return startsInLowerCase(piece.words[0].text) && (isAlone || column.holdsValues);
}

/** Returns the words of `phrase` by cell: one group if it spans columns, else one per column. */
function splitPhrase({ words, gapScores }, columns, separators, isAlone) {
    if (words.length === 1 || words[0].isRotated) return [words];
    const pieces = [];
    words.forEach((word, index) => {
        const col = findInterval(separators, getCentre(word));
        if (pieces[pieces.length - 1]?.col !== col)
            pieces.push({ col, words: [], gapScore: gapScores[index] });
        pieces[pieces.length - 1].words.push(word);
    });
    if (pieces.length === 1) return [words];
    const isOwnCell = (piece, index) =>
        fitsColumn(piece, columns, isAlone ? MAX_LONE_ALIGNMENT_ERROR : MAX_ALIGNMENT_ERROR) &&
        (index === 0 || !continuesText(piece, pieces[index - 1], columns[piece.col], isAlone));
    return pieces.every(isOwnCell) ? pieces.map((piece) => piece.words) : [words];
}

/** Returns the first and last column that `extent` covers; at least the one at its centre. */
function findColumnSpan(extent, columns, separators) {
    const isCovered = ({ typical }) =>
        getOverlap(extent, typical) >
        Math.min(1, MIN_COVERED_SHARE * (typical.right - typical.left));
    const centreCol = findInterval(separators, getCentre(extent));
    let col = findInterval(separators, extent.left);
    let lastCol = findInterval(separators, extent.right);
    while (col < centreCol && !isCovered(columns[col])) col++;
    while (lastCol > centreCol && !isCovered(columns[lastCol])) lastCol--;
    return { col, lastCol };
}

/** Gives each group of words columns of its own, or else appends it to the previous group. */
function placeWordGroups(wordGroups, columns, separators) {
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
        const spans = placeWordGroups(wordGroups, columns, separators);
        return { y, fragments: spans.map((span) => createFragment(span, textRowIndex)) };
    });
}
