import { isInsidePolygon, toNormalised, toPixels } from '../geometry.js';
import { createMarkFinder } from '../image/createMarkFinder.js';
import { getUnionBox } from '../../sheet/mergeCells.js';
import { addUnreadColumnSlots } from './addUnreadColumnSlots.js';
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

/** Returns the mark in the normalised `bbox`, with its extent and height in page coordinates. */
function measureMark(bbox, { toPage }, imageSize) {
    const start = toPage(toPixels(bbox, imageSize));
    const end = toPage(toPixels({ x: bbox.x + bbox.w, y: bbox.y + bbox.h }, imageSize));
    return {
        bbox,
        left: Math.min(start.x, end.x),
        right: Math.max(start.x, end.x),
        height: Math.abs(end.y - start.y),
    };
}

/** Returns a function that lists the marks inside the crop where two Slots cross. */
function createSlotMarkFinder({ page, greyImage, imageSize, cropCorners }) {
    const findMarkBoxes = createMarkFinder(greyImage, page.imageAnalysis);
    const isInCrop = ({ x, y, w, h }) =>
        !cropCorners || isInsidePolygon({ x: x + w / 2, y: y + h / 2 }, cropCorners);
    return (rowSlot, columnSlot) =>
        findMarkBoxes(getRegion(rowSlot, columnSlot, page.transform, imageSize))
            .filter(isInCrop)
            .map((bbox) => measureMark(bbox, page.transform, imageSize));
}

function createUnreadCell(marks) {
    if (marks.length === 0) return EMPTY_GRID_CELL;
    return { text: '', confidence: 0, bbox: marks.map((mark) => mark.bbox).reduce(getUnionBox) };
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
 * A column or a ruled row that the recogniser skipped entirely is added in the same way.
 */
export function addUnreadMarks(textCells, { rows, columns }, photo) {
    const findMarks = createSlotMarkFinder(photo);
    const { rowAxis, columnAxis } = findGridSlots(rows, columns, photo.page);
    const rowSlots = rowAxis.slots;
    const { horizontalRulings } = photo.page;
    const grid = { rowSlots, columns, textCells, horizontalRulings };
    const columnSlots = columnAxis.isRuled
        ? columnAxis.slots
        : addUnreadColumnSlots(columnAxis.slots, grid, findMarks);
    const cells = rowSlots.map((rowSlot) =>
        columnSlots.map((columnSlot) => {
            const cell = textCells[rowSlot.index]?.[columnSlot.index];
            return cell?.text ? cell : createUnreadCell(findMarks(rowSlot, columnSlot));
        }),
    );
    return removeBlankSlots(cells, columnSlots);
}
