import { MAX_COL_COUNT } from '../limits.js';
import { splitColumn } from '../splitColumn.js';
import { EMPTY_CELL, isBlankCell } from '../table.js';
import { mergeCellRange } from './columnProfile.js';
import { findMatchOfPageCol } from './matchColumns.js';
import { getSpanOverlap } from './pageGeometry.js';

/** Divides a page column in two. A cell that lies over only one table column stays whole. */
function splitPageColumn(cells, tableCol, { tableSpans, getPageCellSpan, pageHeaderIndex }) {
    const cellPairs = splitColumn(cells, pageHeaderIndex === 0).map((cellPair, row) => {
        const span = getPageCellSpan(cells[row]);
        const [isOverLeft, isOverRight] = [tableSpans[tableCol], tableSpans[tableCol + 1]].map(
            (tableSpan) => Boolean(span && tableSpan) && getSpanOverlap(span, tableSpan) > 0,
        );
        if (isOverLeft === isOverRight) return cellPair;
        return isOverLeft ? [cells[row], EMPTY_CELL] : [EMPTY_CELL, cells[row]];
    });
    return [cellPairs.map((pair) => pair[0]), cellPairs.map((pair) => pair[1])];
}

/** Returns one { tableCol, pageCells } for each column of the table. */
function fillTableColumns(tableColCount, pageRows, alignment) {
    const columns = Array.from({ length: tableColCount }, (_, tableCol) => ({
        tableCol,
        pageCells: pageRows.map(() => EMPTY_CELL),
    }));
    for (const match of alignment.matches) {
        const cells = pageRows.map((row) => mergeCellRange(row, match.pageCol, match.pageColCount));
        const cellColumns =
            match.tableColCount === 1 ? [cells] : splitPageColumn(cells, match.tableCol, alignment);
        cellColumns.forEach((pageCells, index) => {
            columns[match.tableCol + index].pageCells = pageCells;
        });
    }
    return columns;
}

/** Returns the unmatched, non-blank page columns, each with the table column that it precedes. */
function listNewColumns(tableColCount, pageRows, matches) {
    const newColumns = [];
    let nextTableCol = tableColCount;
    for (let pageCol = pageRows[0].length - 1; pageCol >= 0; pageCol--) {
        const match = findMatchOfPageCol(matches, pageCol);
        const pageCells = pageRows.map((cells) => cells[pageCol]);
        if (match) nextTableCol = match.tableCol;
        else if (!pageCells.every(isBlankCell)) newColumns.unshift({ nextTableCol, pageCells });
    }
    return newColumns;
}

/**
 * Lays out the columns of the joined table, given the `alignment`: the results of matchColumns and
 * findRepeatedHeader.
 * @returns {{ columns, overflowColCount }} Each column is { tableCol, pageCells }: its index in the
 *     table, or null for a new column, and its cell in each of `pageRows`.
 */
export function arrangeColumns(tableColCount, pageRows, alignment) {
    const newColumns = listNewColumns(tableColCount, pageRows, alignment.matches);
    const addedColumns = newColumns.slice(0, MAX_COL_COUNT - tableColCount);
    const columns = fillTableColumns(tableColCount, pageRows, alignment);
    const listAddedBefore = (tableCol) =>
        addedColumns
            .filter((column) => column.nextTableCol === tableCol)
            .map(({ pageCells }) => ({ tableCol: null, pageCells }));
    return {
        columns: [
            ...columns.flatMap((column) => [...listAddedBefore(column.tableCol), column]),
            ...listAddedBefore(tableColCount),
        ],
        overflowColCount: newColumns.length - addedColumns.length,
    };
}
