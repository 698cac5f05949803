import { estimateNoise } from './estimateNoise.js';
import { findEdgePoints } from './findEdgePoints.js';
import { fitImageToText } from './fitImageToText.js';
import { linkEdgePoints } from './linkEdgePoints.js';
import { mergeEdges } from './mergeEdges.js';
import { convertToPixels, createMask } from './quads.js';
import { createPolyline, createScan } from './scan.js';
import { selectRuleEdges } from './selectRuleEdges.js';

/**
 * `minLength`, in text heights, exceeds the longest dash and the tallest letter. Keystone tilts
 * vertical rules more than horizontal ones, hence their larger `maxSlopeDeviation`.
 */
const HORIZONTAL_LIMITS = { minLength: 2, maxSlopeDeviation: 0.2 };
const VERTICAL_LIMITS = { minLength: 1.3, maxSlopeDeviation: 0.4 };
/** No text fits between edges that are closer than this many text heights. */
const MERGE_DISTANCE = 0.5;
/** Blur keeps the two edges of even the thinnest rule nearly this many pixels apart. */
const MIN_MERGE_DISTANCE = 3.5;

/**
 * Finds the rules of a table, dark or light, and the borders of its shaded bands.
 *
 * `textHeight` is a fraction of the image height, `angle` is the text direction in radians
 * (clockwise, in pixel space) and `textBoxes` are the normalised quads of the recognised text.
 * Returns normalised polylines: `horizontal` along the text, `vertical` across it, and `edges`,
 * the outlines of both before merging, which createMarkFinder masks.
 */
export function findRulingLines(greyImage, { textHeight, angle, textBoxes }) {
    const fittedImage = fitImageToText(greyImage, textHeight);
    if (fittedImage === null) return { horizontal: [], vertical: [], edges: [] };
    const textQuads = textBoxes.map((textBox) => convertToPixels(textBox, fittedImage));
    const image = {
        ...fittedImage,
        noise: estimateNoise(fittedImage),
        textMask: createMask(fittedImage, textQuads),
    };
    const horizontal = findParallelLines(image, angle, HORIZONTAL_LIMITS);
    const vertical = findParallelLines(image, angle + Math.PI / 2, VERTICAL_LIMITS);
    return {
        horizontal: horizontal.lines,
        vertical: vertical.lines,
        edges: [...horizontal.edges, ...vertical.edges],
    };
}

function findParallelLines(image, angle, limits) {
    const scan = createScan(image, angle);
    const chains = linkEdgePoints(findEdgePoints(image, scan), image, scan);
    const edges = chains.flatMap((points) => selectRuleEdges(points, image, scan, limits));
    const mergeDistance = Math.max(MIN_MERGE_DISTANCE, MERGE_DISTANCE * image.textSize);
    const lines = mergeEdges(edges, scan.stripCount, mergeDistance);
    return {
        lines: lines.map((line) => createPolyline(scan, line)),
        edges: edges.map((edge) => createPolyline(scan, edge)),
    };
}
