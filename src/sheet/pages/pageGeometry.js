/** Positions along a row. A Span is { start, end }, in the coordinates of one page's image. */

import { getMedian, getQuantile } from '../statistics.js';

/** Leaves out titles and totals, which reach beyond their column. */
const OUTLIER_SHARE = 0.15;

const SPAN_GETTERS = {
    right: (box) => ({ start: box.x, end: box.x + box.w }),
    left: (box) => ({ start: -box.x - box.w, end: -box.x }),
    down: (box) => ({ start: box.y, end: box.y + box.h }),
    up: (box) => ({ start: -box.y - box.h, end: -box.y }),
};

export const getSpanCentre = (span) => (span.start + span.end) / 2;

export function getSpanOverlap(first, second) {
    return Math.min(first.end, second.end) - Math.max(first.start, second.start);
}

/** Positions compare only within a page. Returns the page that has boxes in the most columns. */
function findReferencePage(rows) {
    const colsByPage = new Map();
    for (const cells of rows) {
        cells.forEach(({ bbox, pageIndex }, col) => {
            if (!bbox) return;
            if (!colsByPage.has(pageIndex)) colsByPage.set(pageIndex, new Set());
            colsByPage.get(pageIndex).add(col);
        });
    }
    const [largestEntry] = [...colsByPage].sort((first, second) => second[1].size - first[1].size);
    return largestEntry?.[0];
}

/** Returns the direction in which rows run in the image, which may be sideways or upside down. */
function findRowDirection(boxRows) {
    let offsetX = 0;
    let offsetY = 0;
    for (const boxes of boxRows.filter((row) => row.length > 1)) {
        offsetX += boxes.at(-1).x - boxes[0].x;
        offsetY += boxes.at(-1).y - boxes[0].y;
    }
    if (Math.abs(offsetX) >= Math.abs(offsetY)) return offsetX >= 0 ? 'right' : 'left';
    return offsetY > 0 ? 'down' : 'up';
}

/**
 * Returns { getCellSpan, characterWidth } for the reference page of `rows`. `getCellSpan(cell)` is
 * null for a cell without a box on that page, and `characterWidth` is null when no cell has one.
 */
export function measurePage(rows) {
    const pageIndex = findReferencePage(rows);
    const isLocated = (cell) => cell.bbox !== null && cell.pageIndex === pageIndex;
    const locatedRows = rows.map((cells) => cells.filter(isLocated));
    const direction = findRowDirection(locatedRows.map((cells) => cells.map((cell) => cell.bbox)));
    const getCellSpan = (cell) => (isLocated(cell) ? SPAN_GETTERS[direction](cell.bbox) : null);
    const characterWidths = locatedRows
        .flat()
        .filter((cell) => cell.text !== '')
        .map((cell) => {
            const { start, end } = getCellSpan(cell);
            return (end - start) / cell.text.length;
        });
    return { getCellSpan, characterWidth: getMedian(characterWidths) || null };
}

/** Returns the Span that holds most of `cells`, or null when none of them is located. */
export function getColumnSpan(cells, getCellSpan) {
    const spans = cells.map(getCellSpan).filter(Boolean);
    if (spans.length === 0) return null;
    const starts = spans.map((span) => span.start);
    const ends = spans.map((span) => span.end);
    return { start: getQuantile(starts, OUTLIER_SHARE), end: getQuantile(ends, 1 - OUTLIER_SHARE) };
}

/** Maps a Span of the new page to the table's coordinates; `transform` is { scale, offset }. */
export function transformSpan(span, { scale, offset }) {
    return { start: span.start * scale + offset, end: span.end * scale + offset };
}
