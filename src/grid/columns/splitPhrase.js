import { findInterval } from '../findSeparators.js';
import { getAlignmentError, getCentre, getExtent } from '../geometry.js';
import { startsInLowerCase, startsInUpperCase } from '../text/textPatterns.js';
import { findColumnSpan } from './findColumnSpan.js';

/**
 * Consecutive words of a phrase that may be a cell in the columns from `col` to `lastCol`.
 * @typedef {{words: PageWord[], col: number, lastCol: number}} Piece
 */

/** In text heights. A phrase alone in its row is probably a title, so it must align better. */
const MAX_ALIGNMENT_ERROR = 0.7;
const MAX_LONE_ALIGNMENT_ERROR = 0.3;
const MAX_OVERFLOW = 0.3;

/** Returns a Piece for each column that holds the centre of a word. */
function splitAtSeparators(words, separators) {
    const pieces = [];
    for (const word of words) {
        const col = findInterval(separators, getCentre(word));
        if (pieces[pieces.length - 1]?.col !== col) pieces.push({ words: [], col, lastCol: col });
        pieces[pieces.length - 1].words.push(word);
    }
    return pieces;
}

/** Returns a Piece for each word that starts in upper case, as each of several headings does. */
function splitAtCapitals(words, columns, separators) {
    const groups = [];
    for (const word of words) {
        if (groups.length === 0 || startsInUpperCase(word.text)) groups.push([]);
        groups[groups.length - 1].push(word);
    }
    return groups.map((group) => ({
        words: group,
        ...findColumnSpan(getExtent(group), columns, separators),
    }));
}

/** Tests whether a Piece is left, right or centre aligned in its columns, and stays within them. */
function fitsColumns({ words, col, lastCol }, columns, maxAlignmentError) {
    const extent = getExtent(words);
    const typical = { left: columns[col].typical.left, right: columns[lastCol].typical.right };
    const overflowsLeft = columns[col - 1]?.typical.right - extent.left > MAX_OVERFLOW;
    const overflowsRight = extent.right - columns[lastCol + 1]?.typical.left > MAX_OVERFLOW;
    return (
        getAlignmentError(extent, typical) < maxAlignmentError && !overflowsLeft && !overflowsRight
    );
}

/** Tests whether `piece` reads on from the piece before it. */
function continuesText(piece, previousPiece, column, isAlone) {
    if (piece.col <= previousPiece.lastCol) return true;
    // A column of prose has lines that start in lower case; a title or a heading has only one.
    return startsInLowerCase(piece.words[0].text) && (isAlone || column.holdsValues);
}

/**
 * Returns the words of `phrase` by cell: several groups if each aligns with columns of its own,
 * else one. `isAlone` means that its text row has no other phrase.
 */
export function splitPhrase({ words }, columns, separators, isAlone) {
    if (words.length === 1 || words[0].isRotated) return [words];
    const columnPieces = splitAtSeparators(words, separators);
    if (columnPieces.length === 1) return [words];
    const maxAlignmentError = isAlone ? MAX_LONE_ALIGNMENT_ERROR : MAX_ALIGNMENT_ERROR;
    const isOwnCell = (piece, index, pieces) =>
        fitsColumns(piece, columns, maxAlignmentError) &&
        (index === 0 || !continuesText(piece, pieces[index - 1], columns[piece.col], isAlone));
    // A title can have capitals anywhere, so they count only beside other phrases.
    const candidates = isAlone
        ? [columnPieces]
        : [splitAtCapitals(words, columns, separators), columnPieces];
    const cells = candidates.find((pieces) => pieces.length > 1 && pieces.every(isOwnCell));
    return cells ? cells.map((piece) => piece.words) : [words];
}
