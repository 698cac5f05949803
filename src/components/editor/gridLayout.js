import { clamp, getSum } from '../../sheet/statistics.js';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/theme.js';

export const MAX_MOUNTED_CELL_COUNT = 500;
export const CELL_FONT_SIZE = 15;
export const CELL_LINE_HEIGHT = 18;
export const CELL_LINE_COUNT = 2;
export const CELL_PADDING = 10;
export const ROW_INDEX_WIDTH = MIN_TOUCH_SIZE;

const MAX_FONT_SCALE = 2;
const COLUMN_INDEX_HEIGHTS = [MIN_TOUCH_SIZE, 24];
const MIN_COLUMN_WIDTH = 64;
const MAX_COLUMN_WIDTH_FRACTION = 0.8;
const OVERSCAN_ROW_COUNT = 12;
const OVERSCAN_COL_COUNT = 2;

/** Keeps the cells that are in view on the largest tablet within MAX_MOUNTED_CELL_COUNT. */
const MAX_VISIBLE_COL_COUNT = 12;

/** Covers the cell's border and the rounding of glyph advances. */
const TEXT_WIDTH_TOLERANCE = 3;

/** Fits each column to its text, then stretches them all if they do not fill `bodyWidth`. */
function getColumnWidths(columnSizes, fontSize, bodyWidth) {
    const widths = columnSizes.map(({ textWidth }) =>
        clamp(
            Math.ceil(textWidth * fontSize) + 2 * CELL_PADDING + TEXT_WIDTH_TOLERANCE,
            Math.max(MIN_COLUMN_WIDTH, Math.ceil(bodyWidth / MAX_VISIBLE_COL_COUNT)),
            Math.floor(bodyWidth * MAX_COLUMN_WIDTH_FRACTION),
        ),
    );
    const spareWidth = Math.max(0, bodyWidth - getSum(widths, (width) => width));
    return widths.map((width) => width + spareWidth / widths.length);
}

/**
 * Leaves room for the selected cell above the keyboard: the column indices shrink, then
 * disappear, and last the header row scrolls with the others.
 */
function fitPinnedArea(visibleHeight, rowHeight, headerRow) {
    const pinnedRowCount = headerRow && visibleHeight >= 2 * rowHeight ? 1 : 0;
    const spareHeight = visibleHeight - (pinnedRowCount + 1) * rowHeight;
    const columnIndexHeight = COLUMN_INDEX_HEIGHTS.find((height) => height <= spareHeight) ?? 0;
    return { pinnedRowCount, columnIndexHeight };
}

/**
 * Returns the grid's geometry in points. The body is the part that scrolls: it lies right of the
 * row indices and below the column indices and the pinned rows. `viewport.coveredHeight` is the
 * part of the viewport that lies behind the cell editor and the keyboard.
 */
export function computeGridLayout({ columnSizes, rowCount, headerRow, viewport, fontScale }) {
    const scale = Math.min(fontScale, MAX_FONT_SCALE);
    const textHeight = Math.ceil(CELL_LINE_COUNT * CELL_LINE_HEIGHT * scale);
    const rowHeight = Math.max(MIN_TOUCH_SIZE, textHeight + spacing.sm);
    const bodyWidth = viewport.width - ROW_INDEX_WIDTH;
    const visibleHeight = viewport.height - viewport.coveredHeight;
    const { pinnedRowCount, columnIndexHeight } = fitPinnedArea(
        visibleHeight,
        rowHeight,
        headerRow,
    );

    let contentWidth = 0;
    const widths = getColumnWidths(columnSizes, CELL_FONT_SIZE * scale, bodyWidth);
    const columns = widths.map((width, col) => {
        const left = contentWidth;
        contentWidth += width;
        return { col, left, width, isNumeric: columnSizes[col].isNumeric };
    });

    return {
        columns,
        rowCount,
        pinnedRowCount,
        rowHeight,
        columnIndexHeight,
        contentWidth,
        contentHeight: (rowCount - pinnedRowCount) * rowHeight,
        bodyWidth,
        bodyHeight: viewport.height - columnIndexHeight - pinnedRowCount * rowHeight,
        coveredHeight: viewport.coveredHeight,
    };
}

export function getRowTop({ pinnedRowCount, rowHeight }, row) {
    return (row - pinnedRowCount) * rowHeight;
}

function getColumnRange({ columns, contentWidth, bodyWidth }, scrollX) {
    const left = clamp(scrollX, 0, contentWidth - bodyWidth);
    const startCol = columns.filter((column) => column.left + column.width <= left).length;
    const endCol = columns.filter((column) => column.left < left + bodyWidth).length;
    return {
        startCol: Math.max(0, startCol - OVERSCAN_COL_COUNT),
        endCol: Math.min(columns.length, endCol + OVERSCAN_COL_COUNT),
    };
}

/**
 * Returns the half-open ranges of body rows and columns to mount at `offset`: those in view, and
 * as many rows around them as MAX_MOUNTED_CELL_COUNT allows.
 */
export function getMountedRange(layout, offset) {
    const { rowCount, pinnedRowCount, rowHeight, contentHeight, bodyHeight } = layout;
    const { startCol, endCol } = getColumnRange(layout, offset.x);
    const top = clamp(offset.y, 0, contentHeight + layout.coveredHeight - bodyHeight);
    const firstRow = pinnedRowCount + Math.floor(top / rowHeight);
    const visibleRowCount = Math.ceil(bodyHeight / rowHeight) + 1;
    const rowBudget = Math.floor(MAX_MOUNTED_CELL_COUNT / (endCol - startCol)) - pinnedRowCount;
    const overscan = clamp(Math.floor((rowBudget - visibleRowCount) / 2), 0, OVERSCAN_ROW_COUNT);
    return {
        startRow: Math.max(pinnedRowCount, firstRow - overscan),
        endRow: Math.min(rowCount, firstRow + visibleRowCount + overscan),
        startCol,
        endCol,
    };
}

/** Returns the offset nearest to `offset` that shows a span, with a margin where there is room. */
function revealSpan(offset, visibleLength, start, length, preferredMargin) {
    const margin = visibleLength >= length + 2 * preferredMargin ? preferredMargin : 0;
    const minOffset = start + length + margin - visibleLength;
    return Math.max(0, Math.min(Math.max(offset, minOffset), start - margin));
}

function getRevealOffsetY(layout, offsetY, { row, isScrolledToTop }) {
    if (row === null || row < layout.pinnedRowCount) return offsetY;
    const top = getRowTop(layout, row);
    const visibleHeight = layout.bodyHeight - layout.coveredHeight;
    const { rowHeight } = layout;
    // With room for less than two rows, a row at the top leaves no sliver of the one before it.
    const y =
        isScrolledToTop || visibleHeight < 2 * rowHeight
            ? top
            : revealSpan(offsetY, visibleHeight, top, rowHeight, rowHeight);
    return clamp(y, 0, layout.contentHeight - visibleHeight);
}

function getRevealOffsetX({ columns, bodyWidth, contentWidth }, offsetX, { col }) {
    if (col === null) return offsetX;
    const x = revealSpan(offsetX, bodyWidth, columns[col].left, columns[col].width, spacing.lg);
    return clamp(x, 0, contentWidth - bodyWidth);
}

/** Returns the scroll offset at which `selection` is visible and not covered. */
export function getRevealOffset(layout, offset, selection) {
    return {
        x: getRevealOffsetX(layout, offset.x, selection),
        y: getRevealOffsetY(layout, offset.y, selection),
    };
}
