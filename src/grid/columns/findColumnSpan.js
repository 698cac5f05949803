import { findInterval } from '../findSeparators.js';
import { getCentre, getOverlap, getWidth } from '../geometry.js';

/** A phrase covers a column when it overlaps this share of its text, or one text height. */
const MIN_COVERED_SHARE = 1 / 3;

/** Returns the first and last column that `extent` covers; at least the one at its centre. */
export function findColumnSpan(extent, columns, separators) {
    const isCovered = ({ typical }) =>
        getOverlap(extent, typical) > Math.min(1, MIN_COVERED_SHARE * getWidth(typical));
    const centreCol = findInterval(separators, getCentre(extent));
    let col = findInterval(separators, extent.left);
    let lastCol = findInterval(separators, extent.right);
    while (col < centreCol && !isCovered(columns[col])) col++;
    while (lastCol > centreCol && !isCovered(columns[lastCol])) lastCol--;
    return { col, lastCol };
}
