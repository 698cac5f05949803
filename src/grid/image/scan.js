/**
 * A scan reads an image along one axis, so that the same code finds lines of either direction.
 * `along` runs with the lines and `across` runs across them, both in pixels. The image is cut into
 * narrow strips, numbered along the axis; within a strip any ruling line is practically straight.
 */

export const STRIP_WIDTH = 5;

/** Returns the scan for lines that run in the direction `angle`, along the nearer image axis. */
export function createScan({ width, height }, angle) {
    const dx = Math.cos(angle);
    const dy = Math.sin(angle);
    if (Math.abs(dx) >= Math.abs(dy)) {
        return {
            slope: dy / dx,
            stripCount: Math.floor(width / STRIP_WIDTH),
            acrossLength: height,
            alongStride: 1,
            acrossStride: width,
            createPoint: (along, across) => ({ x: along / width, y: across / height }),
        };
    }
    return {
        slope: dx / dy,
        stripCount: Math.floor(height / STRIP_WIDTH),
        acrossLength: width,
        alongStride: width,
        acrossStride: 1,
        createPoint: (along, across) => ({ x: across / width, y: along / height }),
    };
}

/** Returns the index of the pixel at position `across` in the middle of a strip. */
export function getPixelIndex({ alongStride, acrossStride }, stripIndex, across) {
    const along = stripIndex * STRIP_WIDTH + (STRIP_WIDTH >> 1);
    return along * alongStride + Math.floor(across) * acrossStride;
}

/**
 * Converts `{ firstStripIndex, positions }`, one `across` a strip, to normalised points: the middle
 * of each strip, and the outer borders of the first and the last.
 */
export function createPolyline({ slope, createPoint }, { firstStripIndex, positions }) {
    const start = firstStripIndex * STRIP_WIDTH;
    const halfRise = (slope * STRIP_WIDTH) / 2;
    return [
        createPoint(start, positions[0] - halfRise),
        ...positions.map((across, index) =>
            createPoint(start + (index + 0.5) * STRIP_WIDTH, across),
        ),
        createPoint(
            start + positions.length * STRIP_WIDTH,
            positions[positions.length - 1] + halfRise,
        ),
    ];
}
