import { toNormalised } from '../geometry.js';
import { findUnreadMarks } from '../image/findUnreadMarks.js';
import { getMax, getMin } from '../statistics.js';

/** How far the outermost rows and columns reach beyond their text, in text heights. */
const OUTER_MARGIN = 0.6;

function getRegion(row, column, { transform }, imageSize) {
    const left = Number.isFinite(column.start) ? column.start : column.left - OUTER_MARGIN;
    const right = Number.isFinite(column.end) ? column.end : column.right + OUTER_MARGIN;
    const top = Math.max(row.start, getMin(row.blocks, (block) => block.top) - 2 * OUTER_MARGIN);
    const bottom = Math.min(
        row.end,
        getMax(row.blocks, (block) => block.bottom) + 2 * OUTER_MARGIN,
    );
    const corners = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
    return corners.map((corner) => toNormalised(transform.toImage(corner), imageSize));
}

/** Gives confidence 0 and a box to each empty cell whose region of the image holds ink. */
export function addUnreadMarks(cells, { rows, columns, page, greyImage, imageSize }) {
    const emptyPositions = cells.flatMap((rowCells, row) =>
        rowCells.flatMap((cell, col) => (cell.text ? [] : { row, col })),
    );
    const regions = emptyPositions.map(({ row, col }) =>
        getRegion(rows[row], columns[col], page, imageSize),
    );
    const markBoxes = findUnreadMarks(greyImage, { ...page.textLayout, regions });
    const markedCells = cells.map((rowCells) => [...rowCells]);
    emptyPositions.forEach(({ row, col }, index) => {
        const bbox = markBoxes[index];
        if (bbox) markedCells[row][col] = { text: '', confidence: 0, bbox };
    });
    return markedCells;
}
