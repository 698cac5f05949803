import { toNormalised } from '../geometry.js';
import { findUnreadMarks } from '../image/findUnreadMarks.js';
import { EMPTY_GRID_CELL } from './createCells.js';
import { findGridSlots } from './findGridSlots.js';

const hasContent = (cell) => cell.bbox !== null;

/** Returns the corners, in normalised image coordinates, of the region where two Slots cross. */
function getRegion(rowSlot, columnSlot, { toImage }, imageSize) {
    const corners = [
        { x: columnSlot.start, y: rowSlot.start },
        { x: columnSlot.end, y: rowSlot.start },
        { x: columnSlot.end, y: rowSlot.end },
        { x: columnSlot.start, y: rowSlot.end },
    ];
    return corners.map((corner) => toNormalised(toImage(corner), imageSize));
}

/** Removes the rows and columns that were added for a blank Slot and turned out to hold no ink. */
function removeBlankSlots(cells, columnSlots) {
    const isColumnKept = columnSlots.map(
        ({ index }, col) => index !== null || cells.some((rowCells) => hasContent(rowCells[col])),
    );
    return cells
        .filter((rowCells) => rowCells.some(hasContent))
        .map((rowCells) => rowCells.filter((_, col) => isColumnKept[col]));
}

/**
 * Gives confidence 0 and a box to each position that holds ink but no text, so that it is flagged.
 * A ruled row or column that the recogniser skipped entirely is added in the same way.
 */
export function addUnreadMarks(textCells, { rows, columns, page, greyImage, imageSize }) {
    const { rowSlots, columnSlots } = findGridSlots(rows, columns, page);
    const cells = rowSlots.map((rowSlot) =>
        columnSlots.map(({ index }) => textCells[rowSlot.index]?.[index] ?? EMPTY_GRID_CELL),
    );
    const emptyPositions = cells.flatMap((rowCells, row) =>
        rowCells.flatMap((cell, col) => (hasContent(cell) ? [] : { row, col })),
    );
    const regions = emptyPositions.map(({ row, col }) =>
        getRegion(rowSlots[row], columnSlots[col], page.transform, imageSize),
    );
    const markBoxes = findUnreadMarks(greyImage, { ...page.imageAnalysis, regions });
    emptyPositions.forEach(({ row, col }, index) => {
        const bbox = markBoxes[index];
        if (bbox) cells[row][col] = { text: '', confidence: 0, bbox };
    });
    return removeBlankSlots(cells, columnSlots);
}
