import { findInterval } from '../findSeparators.js';
import { getOverlap } from '../geometry.js';
import { getMax, getMean, getMin } from '../statistics.js';
import { isValue, joinTexts } from '../text/textPatterns.js';

const getCentre = ({ left, right }) => (left + right) / 2;
const getExtent = (words) => ({
    left: getMin(words, (word) => word.left),
    right: getMax(words, (word) => word.right),
});

function getAlignmentError({ left, right }, { typicalLeft, typicalRight }) {
    const leftError = left - typicalLeft;
    const rightError = right - typicalRight;
    return Math.min(
        Math.abs(leftError),
        Math.abs(rightError),
        Math.abs(leftError + rightError) / 2,
    );
}

/** Returns the words of `phrase` in one group per cell: several if it covers several cells. */
function splitPhrase(phrase, columns, separators, isAlone) {
    const pieces = [];
    phrase.words.forEach((word, index) => {
        const col = findInterval(separators, getCentre(word));
        if (pieces[pieces.length - 1]?.col !== col)
            pieces.push({ col, words: [], gapScore: phrase.gapScores[index] });
        pieces[pieces.length - 1].words.push(word);
    });
    if (pieces.length === 1 || phrase.words[0].isRotated) return [phrase.words];
    const isFitting = ({ col, words }) => {
        const extent = getExtent(words);
        const overflow = Math.max(
            (columns[col - 1]?.typicalRight ?? -Infinity) - extent.left,
            extent.right - (columns[col + 1]?.typicalLeft ?? Infinity),
        );
        return overflow < 0.3 && getAlignmentError(extent, columns[col]) < (isAlone ? 0.3 : 0.7);
    };
    return pieces.every(isFitting) ? pieces.map((piece) => piece.words) : [phrase.words];
}

/** Returns the first and last column whose text the extent overlaps; else the one it lies in. */
function findColumnSpan(extent, columns, separators) {
    let col = findInterval(separators, extent.left);
    let lastCol = findInterval(separators, extent.right);
    const isCovered = ({ typicalLeft: left, typicalRight: right }) =>
        getOverlap(extent, { left, right }) > Math.min(1, (right - left) / 3);
    const centreCol = findInterval(separators, getCentre(extent));
    while (col < centreCol && !isCovered(columns[col])) col++;
    while (lastCol > centreCol && !isCovered(columns[lastCol])) lastCol--;
    return { col, lastCol };
}

function joinWords(words) {
    let { text } = words[0];
    for (let index = 1; index < words.length; index++) {
        const word = words[index];
        const previous = words[index - 1];
        const isSameLine = word.lineIndex === previous.lineIndex;
        const isNumberPiece =
            !isSameLine &&
            /\d[.,]\d/.test(text.slice(-2) + word.text.slice(0, 2)) &&
            (/[.,]$/.test(text) || /^[.,]/.test(word.text));
        if (isSameLine) text += word.isAttached ? word.text : ` ${word.text}`;
        else text = isNumberPiece ? text + word.text : joinTexts(text, word.text);
    }
    return text;
}

function createFragment({ words, col, lastCol }, textRowIndex) {
    const text = joinWords(words);
    const { left, right } = getExtent(words);
    return {
        words,
        text,
        isValue: isValue(text),
        col,
        lastCol,
        left,
        right,
        y: getMean(words, (word) => word.y),
        textRowIndex,
    };
}

/** Returns the text rows as fragments: the text of one text row in one column. */
export function assignColumns(phraseRows, columns) {
    const separators = columns.slice(1).map((column) => column.start);
    return phraseRows.map(({ y, phrases }, textRowIndex) => {
        const groups = [];
        for (const words of phrases.flatMap((phrase) =>
            splitPhrase(phrase, columns, separators, phrases.length === 1),
        )) {
            const extent = getExtent(words);
            const { col, lastCol } = findColumnSpan(extent, columns, separators);
            const previous = groups[groups.length - 1];
            if (!previous || lastCol > previous.col) {
                const firstFreeCol = previous ? Math.max(col, previous.col + 1) : col;
                if (previous) previous.lastCol = Math.min(previous.lastCol, firstFreeCol - 1);
                groups.push({ words, col: firstFreeCol, lastCol });
            } else previous.words = previous.words.concat(words);
        }
        return { y, fragments: groups.map((group) => createFragment(group, textRowIndex)) };
    });
}
