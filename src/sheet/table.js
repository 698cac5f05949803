/**
 * The table model. Values are immutable, and edits share every row and cell that they leave alone.
 *
 * Cell:  { text, confidence: number|null, reviewed, bbox: Box|null, pageIndex }
 * Table: { rows: Cell[][], headerRow, imagePaths: string[] }, with rows of equal length
 *
 * `confidence` is null for an empty position and for typed text. A cell with no text and
 * confidence 0 holds marks that the recogniser did not read.
 */

export const EMPTY_CELL = Object.freeze({
    text: '',
    confidence: null,
    reviewed: false,
    bbox: null,
    pageIndex: 0,
});

function createCell({ text, confidence, bbox }) {
    if (text === '' && confidence === null && bbox === null) {
        return EMPTY_CELL;
    }
    return { text, confidence, reviewed: false, bbox, pageIndex: 0 };
}

/** Converts the result of buildGrid to a table whose cells are unreviewed and on page 0. */
export function createTable(grid, imagePaths) {
    return {
        rows: grid.rows.map((cells) => cells.map(createCell)),
        headerRow: grid.headerRow,
        imagePaths,
    };
}

export function getTextRows(table) {
    return table.rows.map((cells) => cells.map((cell) => cell.text));
}

export function getColCount(table) {
    return table.rows[0]?.length ?? 0;
}

export function getColumnCells(table, col) {
    return table.rows.map((cells) => cells[col]);
}

/** Ignores `reviewed`, so that confirming a cell does not start an arithmetic check. */
export function isUnread(cell) {
    return cell.text === '' && cell.confidence === 0;
}

export function hasUnreadMarks(cell) {
    return isUnread(cell) && !cell.reviewed;
}

/** Tests whether the cell has neither text nor unread marks, so that dropping it loses nothing. */
export function isBlankCell(cell) {
    return cell.text === '' && !hasUnreadMarks(cell);
}
