import { parseNumber } from '../sheet/numbers.js';
import { isBlankCell } from '../sheet/table.js';

/** Shorter text fits an ordinary column. */
const MIN_SPILL_LENGTH = 12;

/** Rows are immutable and shared between edits, so each is examined once. */
const spillCols = new WeakMap();

function computeSpillCol(cells) {
    const col = cells.findIndex((cell) => !isBlankCell(cell));
    if (col < 0 || col === cells.length - 1 || cells[col].text.length < MIN_SPILL_LENGTH) return -1;
    const isAlone = cells.every((cell, index) => index === col || isBlankCell(cell));
    return isAlone && parseNumber(cells[col].text, null) === null ? col : -1;
}

/**
 * Returns the column of a title or note that is alone in its row, or -1. As in a spreadsheet, such
 * text spills over the empty cells to its right and does not widen its own column.
 */
export function findSpillCol(cells) {
    if (!spillCols.has(cells)) spillCols.set(cells, computeSpillCol(cells));
    return spillCols.get(cells);
}
