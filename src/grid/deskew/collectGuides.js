import { sampleEvenly } from '../../sheet/statistics.js';
import { getLineAxis } from './estimateTextAngle.js';

/**
 * Two points that are level, or vertical, on the page to within `deviation` text heights.
 * @typedef {{from: Point, to: Point, deviation: number}} Guide
 */

const RULING_DEVIATION = 0.08;
const LINE_AXIS_DEVIATION = 0.2;
/** Corners placed by thumb are imprecise, so they count only where the text shows little. */
const CROP_EDGE_DEVIATION = 1;
/** In text heights. */
const MIN_AXIS_LENGTH = 2;
/** Ruling lines have a point about every half text height, which is too dense to measure slope. */
const RULING_POINT_STRIDE = 6;
const MAX_GUIDE_COUNT = 150;

function getSegments(polyline, stride) {
    const segments = [];
    for (let index = 0; index < polyline.length - 1; index += stride) {
        const to = polyline[Math.min(index + stride, polyline.length - 1)];
        segments.push({ from: polyline[index], to });
    }
    return segments;
}

const isLevel = ({ from, to }) => Math.abs(to.x - from.x) > Math.abs(to.y - from.y);

/** Returns the Guides, in the level `frame`, given by text lines, ruling lines and crop edges. */
export function collectGuides({ lines, rulings, cropOutline }, frame) {
    const createGuides = (segments, deviation) =>
        sampleEvenly(segments, MAX_GUIDE_COUNT).map(({ from, to }) => ({
            from: frame.fromImage(from),
            to: frame.fromImage(to),
            deviation,
        }));
    const createRulingGuides = (polylines) =>
        createGuides(
            polylines.flatMap((polyline) => getSegments(polyline, RULING_POINT_STRIDE)),
            RULING_DEVIATION,
        );
    const axes = lines
        .filter((line) => line.isAngleReliable)
        .map(getLineAxis)
        .filter(Boolean);
    const axisGuides = createGuides(axes, LINE_AXIS_DEVIATION).filter(
        ({ from, to }) => Math.abs(to.x - from.x) >= MIN_AXIS_LENGTH,
    );
    const cropEdges = cropOutline ? getSegments([...cropOutline, cropOutline[0]], 1) : [];
    const cropGuides = createGuides(cropEdges, CROP_EDGE_DEVIATION);
    return {
        rowGuides: [
            ...axisGuides,
            ...createRulingGuides(rulings.horizontal),
            ...cropGuides.filter(isLevel),
        ],
        columnGuides: [
            ...createRulingGuides(rulings.vertical),
            ...cropGuides.filter((guide) => !isLevel(guide)),
        ],
    };
}
