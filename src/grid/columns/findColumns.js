import { findInterval, findSeparators } from '../findSeparators.js';
import { getCentre, getExtent, getY } from '../geometry.js';
import { getMax, getMedian, getMin, getShare } from '../../sheet/statistics.js';
import { joinWords } from '../text/joinWords.js';
import { isQuantity, isValue } from '../text/textPatterns.js';
import { BOX_PADDING, collectColumnVotes } from './collectColumnVotes.js';

/**
 * `start` and `end` are the separators, infinite at the table's sides; `left` and `right` bound
 * the text; `typical` has the medians of its edges.
 * @typedef {{start: number, end: number, left: number, right: number,
 *     typical: {left: number, right: number}, holdsValues: boolean}} Column
 */

const MIN_SEPARATOR_SCORE = 0.4;
const MIN_TYPICAL_SHARE = 0.5;
/** In text heights. */
const MIN_SPARSE_COLUMN_GAP = 0.8;

const getLeft = (phrase) => phrase.left;
const getRight = (phrase) => phrase.right;

/** Adds `isInTable`: the table runs from the first to the last row with the usual phrase count. */
function markTableRows(phraseRows) {
    const counts = phraseRows.map(({ phrases }) => phrases.length);
    const usualCount = getMedian(counts.filter((count) => count > 1)) ?? 1;
    const isFull = counts.map((count) => count >= usualCount);
    const firstIndex = isFull.indexOf(true);
    const lastIndex = isFull.lastIndexOf(true);
    return phraseRows.map((row, index) => ({
        ...row,
        isInTable: firstIndex <= index && index <= lastIndex,
    }));
}

/** Returns the phrases that lie within each interval between `separators`. */
function groupByInterval(phrases, separators) {
    const groups = [[], ...separators.map(() => [])];
    for (const phrase of phrases) {
        const index = findInterval(separators, getCentre(phrase));
        const crossesStart = phrase.left + 2 * BOX_PADDING < separators[index - 1];
        const crossesEnd = phrase.right - 2 * BOX_PADDING > separators[index];
        if (!crossesStart && !crossesEnd) groups[index].push(phrase);
    }
    return groups;
}

function areInterleaved(first, second) {
    return getMin(first, getY) < getMax(second, getY) && getMin(second, getY) < getMax(first, getY);
}

/**
 * Returns the separators between columns, such as debit and credit, whose amounts no row has
 * together, so that without separate headings no gap votes for them.
 */
function findSparseSeparators(phrases) {
    const sorted = phrases
        .filter(({ words }) => isQuantity(joinWords(words)))
        .sort((first, second) => first.left - second.left);
    const separators = [];
    let right = sorted[0]?.right;
    sorted.forEach((phrase, index) => {
        const isApart = phrase.left - right >= MIN_SPARSE_COLUMN_GAP;
        if (isApart && areInterleaved(sorted.slice(0, index), sorted.slice(index))) {
            separators.push((right + phrase.left) / 2);
        }
        right = Math.max(right, phrase.right);
    });
    return separators;
}

function createColumn(phrases, start, end) {
    return {
        start,
        end,
        ...getExtent(phrases),
        typical: { left: getMedian(phrases.map(getLeft)), right: getMedian(phrases.map(getRight)) },
        holdsValues: getShare(phrases, ({ words }) => isValue(words[0].text)) >= MIN_TYPICAL_SHARE,
    };
}

/** Returns the Columns from left to right; there is at least one. */
export function findColumns(phraseRows) {
    const phrases = phraseRows.flatMap((row) => row.phrases);
    const markedRows = markTableRows(phraseRows);
    const tablePhrases = markedRows.flatMap((row) => (row.isInTable ? row.phrases : []));
    const votedSeparators = findSeparators(collectColumnVotes(markedRows), MIN_SEPARATOR_SCORE);
    const separators = groupByInterval(tablePhrases, votedSeparators)
        .flatMap(findSparseSeparators)
        .concat(votedSeparators)
        .sort((first, second) => first - second);
    const columns = groupByInterval(phrases, separators).flatMap((group, index) =>
        group.length > 0
            ? createColumn(group, separators[index - 1] ?? -Infinity, separators[index] ?? Infinity)
            : [],
    );
    return columns.length > 0 ? columns : [createColumn(phrases, -Infinity, Infinity)];
}
