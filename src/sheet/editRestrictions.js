import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from './limits.js';
import { joinTexts } from './mergeCells.js';
import { isSplittableText } from './splitColumn.js';
import { getColCount, isBlankCell } from './table.js';

const CELL_LIMIT_TEXT = `${MAX_CELL_LENGTH} characters`;
const ROW_LIMIT_REASON = `A scan holds at most ${MAX_ROW_COUNT} rows`;
const COL_LIMIT_REASON = `A scan holds at most ${MAX_COL_COUNT} columns`;
const MERGE_LENGTH_REASON = `A merged cell would be longer than ${CELL_LIMIT_TEXT}`;

function exceedsLengthWhenMerged(first, second) {
    return joinTexts(first.text, second.text).length > MAX_CELL_LENGTH;
}

function getMergeRestriction(table, { col }) {
    if (col >= getColCount(table) - 1) {
        return 'There is no column to the right';
    }
    const isTooLong = table.rows.some((cells) =>
        exceedsLengthWhenMerged(cells[col], cells[col + 1]),
    );
    return isTooLong ? MERGE_LENGTH_REASON : null;
}

function getRowMergeRestriction({ rows }, { row }) {
    if (row === 0) {
        return 'There is no row above';
    }
    const isTooLong = rows[row].some((cell, col) =>
        exceedsLengthWhenMerged(rows[row - 1][col], cell),
    );
    return isTooLong ? MERGE_LENGTH_REASON : null;
}

function getSplitRestriction(table, { col }) {
    if (getColCount(table) >= MAX_COL_COUNT) {
        return COL_LIMIT_REASON;
    }
    const isSplittable = table.rows.some((cells) => isSplittableText(cells[col].text));
    return isSplittable ? null : 'No cell in this column has two parts';
}

function getShiftRestriction(table, { row, direction, col = 0 }) {
    const cells = table.rows[row];
    if (cells.slice(col).every(isBlankCell)) {
        return 'There is nothing to shift';
    }
    if (direction === 'left') {
        const hasGap = cells.slice(0, col + 1).some(isBlankCell);
        return hasGap ? null : 'There is no empty cell to the left';
    }
    const canGrow = cells.length < MAX_COL_COUNT || isBlankCell(cells[cells.length - 1]);
    return canGrow ? null : COL_LIMIT_REASON;
}

const RESTRICTIONS = {
    cellEdit: (table, { text }) =>
        text.length > MAX_CELL_LENGTH ? `A cell holds at most ${CELL_LIMIT_TEXT}` : null,
    rowInsert: (table) => (table.rows.length >= MAX_ROW_COUNT ? ROW_LIMIT_REASON : null),
    rowDelete: (table) => (table.rows.length <= 1 ? 'A scan needs at least one row' : null),
    colInsert: (table) => (getColCount(table) >= MAX_COL_COUNT ? COL_LIMIT_REASON : null),
    colDelete: (table) => (getColCount(table) <= 1 ? 'A scan needs at least one column' : null),
    merge: getMergeRestriction,
    rowMerge: getRowMergeRestriction,
    colSplit: getSplitRestriction,
    rowShift: getShiftRestriction,
};

/** Returns why `edit` is unavailable, in the user's words, or null if it can be applied. */
export function getEditRestriction(table, { type, payload }) {
    return RESTRICTIONS[type]?.(table, payload) ?? null;
}
