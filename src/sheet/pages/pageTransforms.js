/** Candidate mappings { scale, offset } from the new page's positions to the table's. */

import { getSpanCentre } from './pageGeometry.js';

/** Either photo may lack its outer columns, so this many at each side are tried as anchors. */
const ANCHOR_COLUMN_COUNT = 3;
/** The cost per unit of log ratio between a scale and the scale that the text size implies. */
const SCALE_COST = 3;
/** Character widths vary with the content by about this log ratio, which costs nothing. */
const SCALE_TOLERANCE = 0.1;
/** The cost of moving the page by its width: other things being equal, photos are framed alike. */
const SHIFT_COST = 0.2;

function listSpans({ profiles }) {
    return profiles.map(([profile]) => profile.span).filter(Boolean);
}

/** Pairs the `edge`, 'start' or 'end', of each table span with that of each page span. */
function listAnchors(tableSpans, pageSpans, edge) {
    return tableSpans.flatMap((tableSpan) =>
        pageSpans.map((pageSpan) => ({ table: tableSpan[edge], page: pageSpan[edge] })),
    );
}

/**
 * Returns the transforms that align a column at the left of each photo and one at the right, each
 * with a `cost` for being implausible. Returns [] when either side has no positions.
 */
export function listPageTransforms(tableColumns, pageColumns) {
    if (!tableColumns.characterWidth || !pageColumns.characterWidth) return [];
    const textScale = tableColumns.characterWidth / pageColumns.characterWidth;
    const tableSpans = listSpans(tableColumns);
    const pageSpans = listSpans(pageColumns);
    const leftAnchors = listAnchors(
        tableSpans.slice(0, ANCHOR_COLUMN_COUNT),
        pageSpans.slice(0, ANCHOR_COLUMN_COUNT),
        'start',
    );
    const rightAnchors = listAnchors(
        tableSpans.slice(-ANCHOR_COLUMN_COUNT),
        pageSpans.slice(-ANCHOR_COLUMN_COUNT),
        'end',
    );
    const pageCentre = getSpanCentre({ start: pageSpans[0].start, end: pageSpans.at(-1).end });

    function createTransform(anchor, scale) {
        const offset = anchor.table - anchor.page * scale;
        const scaleError = Math.max(0, Math.abs(Math.log(scale / textScale)) - SCALE_TOLERANCE);
        const shift = Math.abs(pageCentre * scale + offset - pageCentre);
        return { scale, offset, cost: SCALE_COST * scaleError + SHIFT_COST * shift };
    }

    return leftAnchors.flatMap((left) => {
        const scales = rightAnchors
            .map((right) => (right.table - left.table) / (right.page - left.page))
            .filter((scale) => scale > 0 && Number.isFinite(scale));
        return [textScale, ...scales].map((scale) => createTransform(left, scale));
    });
}
