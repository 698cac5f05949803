import { isYear } from '../../sheet/numbers.js';
import { getShare } from '../../sheet/statistics.js';
import { isValue } from '../text/textPatterns.js';

const MIN_LABEL_SHARE = 0.75;
const MIN_HEADING_COUNT = 2;

const isLabel = (text) => !isValue(text) || isYear(text);

/** Tests whether the first row names the columns: most of its cells hold labels, not values. */
export function hasHeaderRow(cells) {
    if (cells.length < 2) return false;
    const texts = cells[0].map((cell) => cell.text);
    // The first column holds labels in data rows too, and a title fills only one cell.
    const headings = texts.slice(1).filter(Boolean);
    return (
        headings.length >= Math.min(MIN_HEADING_COUNT, texts.length - 1) &&
        getShare(headings, isLabel) >= MIN_LABEL_SHARE
    );
}
