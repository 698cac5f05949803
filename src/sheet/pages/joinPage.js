import { MAX_ROW_COUNT } from '../limits.js';
import { EMPTY_CELL, getColCount } from '../table.js';
import { arrangeColumns } from './arrangeColumns.js';
import { matchColumns } from './matchColumns.js';
import { findRepeatedHeader } from './repeatedHeader.js';
import { findRepeatedRows } from './repeatedRows.js';

function setPageIndex(rows, pageIndex) {
    return rows.map((cells) =>
        cells.map((cell) => (cell === EMPTY_CELL ? cell : { ...cell, pageIndex })),
    );
}

/**
 * Removes the boxes of cells whose photo was deleted. The new page reuses their pageIndex, so they
 * would otherwise preview a part of the wrong photo.
 */
function detachDeletedPages({ rows, imagePaths }) {
    const isStale = (cell) => cell.bbox !== null && cell.pageIndex >= imagePaths.length;
    const detachCell = (cell) => (isStale(cell) ? { ...cell, bbox: null } : cell);
    return rows.map((cells) => (cells.some(isStale) ? cells.map(detachCell) : cells));
}

/** Inserts the new columns in the table's rows. They are empty but for the page's header. */
function widenRows(rows, columns, { tableHeaderIndex, pageHeaderIndex }) {
    if (columns.length === rows[0].length) return rows;
    const getNewCell = (row, pageCells) =>
        row === tableHeaderIndex && pageHeaderIndex >= 0 ? pageCells[pageHeaderIndex] : EMPTY_CELL;
    return rows.map((cells, row) =>
        columns.map(({ tableCol, pageCells }) =>
            tableCol === null ? getNewCell(row, pageCells) : cells[tableCol],
        ),
    );
}

/** Finds overlapping rows by the table's own columns; the new ones have nothing to compare. */
function findOverlap(tableRows, bodyRows, columns) {
    const selectTableColumns = (cells) => cells.filter((_, col) => columns[col].tableCol !== null);
    return findRepeatedRows(tableRows, bodyRows.map(selectTableColumns));
}

/**
 * Appends the rows of a further page to `table`. Both tables have at least one row.
 * See docs/pages.md for the rules.
 *
 * @param {Table} table
 * @param {Table} pageTable The new page: createTable(grid, [imagePath]).
 * @param {boolean} [options.removeRepeats] Leaves out the rows counted in `repeatedRowCount`.
 * @param {string} [options.sheetTitle] Counts as a title of `table` that the page may repeat.
 * @returns {{ table, firstAddedRow, addedRowCount, addedColCount, repeatedRowCount,
 *     overflowRowCount, overflowColCount }} The overflow counts are the rows and new columns that
 *     the returned table lacks because of MAX_ROW_COUNT and MAX_COL_COUNT.
 */
export function joinPage(table, pageTable, { removeRepeats = false, sheetTitle = '' } = {}) {
    const pageRows = setPageIndex(pageTable.rows, table.imagePaths.length);
    const header = findRepeatedHeader(table, pageRows, sheetTitle);
    const alignment = { ...header, ...matchColumns(table.rows, pageRows, header) };
    const { columns, overflowColCount } = arrangeColumns(getColCount(table), pageRows, alignment);

    const bodyRows = pageRows
        .map((_, row) => columns.map((column) => column.pageCells[row]))
        .filter((_, row) => !header.repeatedIndices.includes(row));
    const repeatedIndices = findOverlap(table.rows, bodyRows, columns);
    const newRows = bodyRows.filter((_, row) => !(removeRepeats && repeatedIndices.includes(row)));
    const addedRows = newRows.slice(0, MAX_ROW_COUNT - table.rows.length);

    return {
        table: {
            ...table,
            rows: [...widenRows(detachDeletedPages(table), columns, header), ...addedRows],
            imagePaths: [...table.imagePaths, ...pageTable.imagePaths],
        },
        firstAddedRow: table.rows.length,
        addedRowCount: addedRows.length,
        addedColCount: columns.length - getColCount(table),
        repeatedRowCount: repeatedIndices.length,
        overflowRowCount: newRows.length - addedRows.length,
        overflowColCount,
    };
}
