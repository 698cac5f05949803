// Points and boxes are normalised to 0–1. Corners run clockwise from the top left.
import { clamp } from '../sheet/statistics.js';

export const FULL_IMAGE_CORNERS = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
];

const MIN_CORNER_GAP = 0.04;

/** Clamps one coordinate between the image's edge and the neighbouring corner on that axis. */
function clampCoordinate(value, neighbourValue, edgeValue) {
    return edgeValue === 0
        ? clamp(value, 0, neighbourValue - MIN_CORNER_GAP)
        : clamp(value, neighbourValue + MIN_CORNER_GAP, 1);
}

function isConvex(corners) {
    return corners.every((first, index) => {
        const second = corners[(index + 1) % 4];
        const third = corners[(index + 2) % 4];
        const crossProduct =
            (second.x - first.x) * (third.y - second.y) -
            (second.y - first.y) * (third.x - second.x);
        return crossProduct > 0;
    });
}

/** Moves corner `index` towards `point`, keeping the quadrilateral convex and inside the image. */
export function moveCorner(corners, index, point) {
    const horizontalNeighbour = corners[[1, 0, 3, 2][index]];
    const verticalNeighbour = corners[[3, 2, 1, 0][index]];
    const imageCorner = FULL_IMAGE_CORNERS[index];
    const movedCorners = [...corners];
    movedCorners[index] = {
        x: clampCoordinate(point.x, horizontalNeighbour.x, imageCorner.x),
        y: clampCoordinate(point.y, verticalNeighbour.y, imageCorner.y),
    };
    return isConvex(movedCorners) ? movedCorners : corners;
}

/** Returns `corners` as they lie after the image is rotated clockwise by `quarterTurnCount`. */
export function rotateCorners(corners, quarterTurnCount) {
    if (quarterTurnCount === 0) return corners;
    const rotatedCorners = [3, 0, 1, 2].map((index) => ({
        x: 1 - corners[index].y,
        y: corners[index].x,
    }));
    return rotateCorners(rotatedCorners, quarterTurnCount - 1);
}

/** Returns `box` as it lies after the image is rotated clockwise by `quarterTurnCount`. */
export function rotateBox(box, quarterTurnCount) {
    if (quarterTurnCount === 0) return box;
    const rotatedBox = { x: 1 - box.y - box.h, y: box.x, w: box.h, h: box.w };
    return rotateBox(rotatedBox, quarterTurnCount - 1);
}

export function rotateSize({ width, height }, quarterTurnCount) {
    return quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size, bounds) {
    const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
    return { width: size.width * scale, height: size.height * scale };
}

/** Returns the part of the bounding box of `points` that lies inside the image. */
export function getBoundingBox(points) {
    const xValues = points.map((point) => clamp(point.x, 0, 1));
    const yValues = points.map((point) => clamp(point.y, 0, 1));
    const x = Math.min(...xValues);
    const y = Math.min(...yValues);
    return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/**
 * Returns `cropBox`, the bounding rectangle of `corners`, and `cropCorners`, the same corners
 * relative to that rectangle. Both are null when `corners` cover the whole image.
 */
export function getCrop(corners) {
    const isFullImage = corners.every(
        ({ x, y }, index) => x === FULL_IMAGE_CORNERS[index].x && y === FULL_IMAGE_CORNERS[index].y,
    );
    if (isFullImage) return { cropBox: null, cropCorners: null };

    const cropBox = getBoundingBox(corners);
    const { x, y, w, h } = cropBox;
    return {
        cropBox,
        cropCorners: corners.map((corner) => ({ x: (corner.x - x) / w, y: (corner.y - y) / h })),
    };
}
