import { toPixels } from '../geometry.js';

/** Converts normalised `points` to the pixel coordinates of an image. */
export function convertToPixels(points, imageSize) {
    return points.map((point) => toPixels(point, imageSize));
}

/** Returns one byte a pixel: 1 inside any of the convex `quads` (in pixels), and 0 elsewhere. */
export function createMask(imageSize, quads) {
    const mask = new Uint8Array(imageSize.width * imageSize.height);
    const fillSpan = (startIndex, endIndex) => mask.fill(1, startIndex, endIndex);
    for (const quad of quads) visitSpans(imageSize, quad, fillSpan);
    return mask;
}

/**
 * Calls `visit(startIndex, endIndex)` for each row of pixels inside the convex `quad` (in pixels),
 * clipped to the image. `endIndex` is exclusive.
 */
export function visitSpans({ width, height }, quad, visit) {
    const [a, b, c, d] = quad;
    const firstRow = Math.max(0, Math.round(Math.min(a.y, b.y, c.y, d.y)));
    const endRow = Math.min(height, Math.round(Math.max(a.y, b.y, c.y, d.y)));
    for (let row = firstRow; row < endRow; row++) {
        const y = row + 0.5;
        let left = width;
        let right = 0;
        let start = d;
        for (let cornerIndex = 0; cornerIndex < 4; cornerIndex++) {
            const end = quad[cornerIndex];
            if ((start.y - y) * (end.y - y) <= 0 && start.y !== end.y) {
                const x = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
                if (x < left) left = x;
                if (x > right) right = x;
            }
            start = end;
        }
        const startColumn = left < 0 ? 0 : Math.round(left);
        const endColumn = right > width ? width : Math.round(right);
        if (startColumn < endColumn) visit(row * width + startColumn, row * width + endColumn);
    }
}

/**
 * Moves the sides of `quad` outwards: by `alongPadding` in the direction from its first corner to
 * its second, and by `acrossPadding` in the other. A negative padding moves them inwards.
 */
export function padQuad([a, b, c, d], alongPadding, acrossPadding) {
    const along = scaleVector(b.x - a.x + c.x - d.x, b.y - a.y + c.y - d.y, alongPadding);
    const across = scaleVector(d.x - a.x + c.x - b.x, d.y - a.y + c.y - b.y, acrossPadding);
    return [
        { x: a.x - along.x - across.x, y: a.y - along.y - across.y },
        { x: b.x + along.x - across.x, y: b.y + along.y - across.y },
        { x: c.x + along.x + across.x, y: c.y + along.y + across.y },
        { x: d.x - along.x + across.x, y: d.y - along.y + across.y },
    ];
}

/** Returns the rectangle that covers the segment from `start` to `end`, `radius` to each side. */
export function createSegmentQuad(start, end, radius) {
    const normal = scaleVector(start.y - end.y, end.x - start.x, radius);
    return [
        { x: start.x - normal.x, y: start.y - normal.y },
        { x: end.x - normal.x, y: end.y - normal.y },
        { x: end.x + normal.x, y: end.y + normal.y },
        { x: start.x + normal.x, y: start.y + normal.y },
    ];
}

function scaleVector(x, y, length) {
    const scale = length / (Math.hypot(x, y) || 1);
    return { x: x * scale, y: y * scale };
}
