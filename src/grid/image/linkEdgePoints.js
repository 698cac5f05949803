import { getPixelIndex, STRIP_WIDTH } from './scan.js';

/** How far a point may lie from a chain's predicted position, in pixels. */
const POSITION_TOLERANCE = 0.8;
/** How far the slope of a new chain may differ from the scan's; it narrows as the chain grows. */
const SLOPE_TOLERANCE = 0.25;
/** The slope comes from this many recent points, so that a chain follows a curled page. */
const SLOPE_POINT_COUNT = 6;
/** A shorter chain ends at its first gap and is discarded. */
const MIN_POINT_COUNT = 3;
/** The longest gaps, in strips. Text that touches a rule hides it for longer than anything else. */
const MAX_GAP_OUTSIDE_TEXT = 2;
const MAX_GAP = 10;

/** Links the edge points of successive `strips` into smooth chains; returns arrays of points. */
export function linkEdgePoints(strips, { textMask }, scan) {
    const chains = [];
    let openChains = [];
    strips.forEach((points, stripIndex) => {
        const freePoints = new Array(scan.acrossLength).fill(null);
        for (const point of points) freePoints[Math.floor(point.across)] = point;
        // Older chains come first, so a long rule takes its point before a stray chain can.
        openChains = openChains.filter((chain) =>
            advanceChain(chain, stripIndex, freePoints, textMask, scan),
        );
        for (const point of points) {
            if (freePoints[Math.floor(point.across)] === null) continue;
            const chain = { points: [point], slope: scan.slope, gapOutsideText: 0 };
            chains.push(chain);
            openChains.push(chain);
        }
    });
    return chains.map(({ points }) => points).filter(({ length }) => length >= MIN_POINT_COUNT);
}

/** Extends `chain` into a strip, taking from `freePoints`. Returns whether it stays open. */
function advanceChain(chain, stripIndex, freePoints, textMask, scan) {
    const { points } = chain;
    const last = points[points.length - 1];
    const gap = stripIndex - last.stripIndex;
    const distance = gap * STRIP_WIDTH;
    const position = last.across + chain.slope * distance;
    const slopeTolerance = SLOPE_TOLERANCE / Math.min(points.length, SLOPE_POINT_COUNT) ** 1.5;
    const tolerance = POSITION_TOLERANCE + distance * slopeTolerance;
    const point = findNearestPoint(freePoints, last.sign, position, tolerance);
    if (point !== null) {
        freePoints[Math.floor(point.across)] = null;
        appendPoint(chain, point);
        return true;
    }
    if (points.length < MIN_POINT_COUNT) return false;
    if (!textMask[getPixelIndex(scan, stripIndex, position)]) chain.gapOutsideText++;
    return chain.gapOutsideText <= MAX_GAP_OUTSIDE_TEXT && gap <= MAX_GAP;
}

function findNearestPoint(freePoints, sign, position, tolerance) {
    const lastIndex = Math.min(freePoints.length - 1, position + tolerance);
    let nearestPoint = null;
    let nearestDistance = tolerance;
    for (let index = Math.max(0, Math.floor(position - tolerance)); index <= lastIndex; index++) {
        const point = freePoints[index];
        if (point === null || point.sign !== sign) continue;
        const distance = Math.abs(point.across - position);
        if (distance < nearestDistance) {
            nearestPoint = point;
            nearestDistance = distance;
        }
    }
    return nearestPoint;
}

function appendPoint(chain, point) {
    chain.points.push(point);
    const first = chain.points[Math.max(0, chain.points.length - SLOPE_POINT_COUNT)];
    const distance = (point.stripIndex - first.stripIndex) * STRIP_WIDTH;
    chain.slope = (point.across - first.across) / distance;
    chain.gapOutsideText = 0;
}
