import { getCentre, getWidth } from '../geometry.js';
import { getMax, getMedian, getMin, getShare } from '../../sheet/statistics.js';

/**
 * The range that a row or a column takes up on the page. `index` is its index in the grid, or null
 * for a range in which no text was recognised.
 * @typedef {{start: number, end: number, index: ?number}} Slot
 */

/** In text heights. */
const MIN_SLOT_SIZE = 1;
const ROW_MARGIN = 1.2;
const COLUMN_MARGIN = 0.6;
/** A wider space than this multiple of the median slot is a margin, not a row or a column. */
const MAX_RELATIVE_SLOT_SIZE = 1.5;
const MIN_RULING_LENGTH_SHARE = 0.6;
const MIN_RULED_GAP_SHARE = 0.5;

/** Returns the slots between consecutive ascending ruling line `positions`. */
function findBlankSlots(positions, maxSize) {
    return positions
        .slice(1)
        .map((end, index) => ({ start: positions[index], end, index: null }))
        .filter(({ start, end }) => end - start >= MIN_SLOT_SIZE && end - start <= maxSize);
}

/**
 * Returns the Slots along one axis. In a ruled table they reach to the ruling lines.
 * @param {{start, end, textStart, textEnd}[]} ranges - The rows or the columns.
 * @param {number[]} positions - The ascending positions of the ruling lines that cross the table.
 * @returns {{isRuled: boolean, slots: Slot[]}}
 */
function findSlots(ranges, positions) {
    const positionsByGap = [...ranges, { textStart: Infinity }].map(({ textStart }, index) => {
        const previousTextEnd = ranges[index - 1]?.textEnd ?? -Infinity;
        return positions.filter((position) => previousTextEnd < position && position < textStart);
    });
    const ruledShare = getShare(positionsByGap, (gapPositions) => gapPositions.length > 0);
    if (ruledShare <= MIN_RULED_GAP_SHARE) {
        return {
            isRuled: false,
            slots: ranges.map(({ start, end }, index) => ({ start, end, index })),
        };
    }
    const slots = ranges.map(({ start, end }, index) => ({
        start: positionsByGap[index].at(-1) ?? start,
        end: positionsByGap[index + 1][0] ?? end,
        index,
    }));
    const maxSize = MAX_RELATIVE_SLOT_SIZE * getMedian(slots.map(({ start, end }) => end - start));
    const allSlots = positionsByGap.flatMap((gapPositions, index) => [
        ...findBlankSlots(gapPositions, maxSize),
        ...slots.slice(index, index + 1),
    ]);
    return { isRuled: true, slots: allSlots };
}

function getRowRange({ start, end, blocks }) {
    // A block that spans rows reaches beyond `end`, so only its first line counts.
    const textStart = getMin(blocks, (block) => block.top);
    const textEnd = getMax(blocks, (block) => (block.bottom < end ? block.bottom : block.top));
    return {
        start: Math.max(start, textStart - ROW_MARGIN),
        end: Math.min(end, textEnd + ROW_MARGIN),
        textStart,
        textEnd,
    };
}

function getColumnRange({ start, end, left, right, typical }) {
    const centre = getCentre(typical);
    return {
        start: Number.isFinite(start) ? start : left - COLUMN_MARGIN,
        end: Number.isFinite(end) ? end : right + COLUMN_MARGIN,
        textStart: centre,
        textEnd: centre,
    };
}

/** Returns the Slots of the grid's rows and of its columns. */
export function findGridSlots(rows, columns, { horizontalRulings, verticalRulings }) {
    const rowRanges = rows.map(getRowRange);
    const columnRanges = columns.map(getColumnRange);
    const getMinLength = (ranges) =>
        MIN_RULING_LENGTH_SHARE * (ranges.at(-1).end - ranges[0].start);
    const minWidth = getMinLength(columnRanges);
    const minHeight = getMinLength(rowRanges);
    const longHorizontals = horizontalRulings.filter((ruling) => getWidth(ruling) >= minWidth);
    const longVerticals = verticalRulings.filter(({ top, bottom }) => bottom - top >= minHeight);
    return {
        rowAxis: findSlots(
            rowRanges,
            longHorizontals.map(({ y }) => y),
        ),
        columnAxis: findSlots(
            columnRanges,
            longVerticals.map(({ x }) => x),
        ),
    };
}
