import { findInterval } from '../findSeparators.js';
import { getExtent } from '../geometry.js';

/** In text heights. */
const MIN_GAP_WIDTH = 1.5;
const MARGIN_WIDTH = 4;
/** A word box can miss part of its first or last character. */
const TEXT_CLEARANCE = 0.4;
const MIN_MARK_HEIGHT = 0.3;
/** Nearer marks are in one column; half of this pads the column on each side. */
const MIN_COLUMN_DISTANCE = 0.8;

const MIN_MARK_COUNT = 2;
const MIN_MARKED_ROW_SHARE = 0.5;

/** Returns the ranges between the text of the columns, and beside it to the table's sides. */
function findGaps(columns, horizontalRulings) {
    const { left, right } = getExtent(columns);
    const margins = { left: left - MARGIN_WIDTH, right: right + MARGIN_WIDTH };
    const table = getExtent([margins, ...horizontalRulings]);
    const extents = columns.map((column) => column.typical);
    return [...extents, null]
        .map((extent, index) => ({
            start: extents[index - 1]?.right ?? table.left,
            end: extent?.left ?? table.right,
        }))
        .filter(({ start, end }) => end - start >= MIN_GAP_WIDTH)
        .map(({ start, end }) => ({ start: start + TEXT_CLEARANCE, end: end - TEXT_CLEARANCE }));
}

/** Groups `marks` whose horizontal ranges overlap, from left to right. */
function clusterMarks(marks) {
    const clusters = [];
    for (const mark of [...marks].sort((first, second) => first.left - second.left)) {
        const start = mark.left - MIN_COLUMN_DISTANCE / 2;
        const end = mark.right + MIN_COLUMN_DISTANCE / 2;
        if (!(start < clusters.at(-1)?.end)) clusters.push({ start, end, rows: new Set() });
        const cluster = clusters.at(-1);
        cluster.end = Math.max(cluster.end, end);
        cluster.rows.add(mark.row);
    }
    return clusters;
}

/** Returns the index of the first row with several cells of text, which skips a title; else 0. */
function findHeadingRow(textCells) {
    const hasSeveralTexts = (cells) => cells.filter(({ text }) => text).length > 1;
    return Math.max(0, textCells.findIndex(hasSeveralTexts));
}

/**
 * Returns the clusters of marks that are columns. Marks in empty positions can belong to the column
 * around them, so a cluster must lie beside that column's heading, or beside its text in most rows.
 */
function findUnreadColumns({ rowSlots, columns, textCells, horizontalRulings }, findMarks) {
    const marks = findGaps(columns, horizontalRulings).flatMap((gap) =>
        rowSlots.flatMap((rowSlot) =>
            findMarks(rowSlot, gap)
                .filter(({ height }) => height >= MIN_MARK_HEIGHT)
                .map(({ left, right }) => ({ left, right, row: rowSlot.index })),
        ),
    );
    const headingRow = findHeadingRow(textCells);
    const separators = columns.slice(1).map((column) => column.start);
    return clusterMarks(marks).filter(({ start, end, rows }) => {
        const col = findInterval(separators, (start + end) / 2);
        const occupiedRows = [...rows].filter((row) => textCells[row]?.[col].text);
        return (
            rows.size >= MIN_MARK_COUNT &&
            (occupiedRows.includes(headingRow) ||
                occupiedRows.length >= MIN_MARKED_ROW_SHARE * textCells.length)
        );
    });
}

/**
 * Returns `columnSlots` with a Slot for each unruled column that holds ink but no text, such as
 * check marks under a lone digit.
 */
export function addUnreadColumnSlots(columnSlots, grid, findMarks) {
    const unreadSlots = findUnreadColumns(grid, findMarks).map(({ start, end }) => ({
        start,
        end,
        index: null,
    }));
    const getPosition = ({ start, index }) => grid.columns[index]?.typical.left ?? start;
    const slots = [...columnSlots, ...unreadSlots].sort(
        (first, second) => getPosition(first) - getPosition(second),
    );
    // A column of text reaches exactly to an unread column beside it.
    return slots.map((slot, col) => {
        if (slot.index === null) return slot;
        const [before, after] = [slots[col - 1], slots[col + 1]];
        return {
            start: before?.index === null ? before.end : slot.start,
            end: after?.index === null ? after.start : slot.end,
            index: slot.index,
        };
    });
}
