import { clamp, getMax, getMin } from '../sheet/statistics.js';

/**
 * A rectangle in image pixels, centred on (x, y), whose width runs along `angle` (radians,
 * clockwise).
 * @typedef {{x: number, y: number, width: number, height: number, angle: number}} OrientedBox
 */

export const QUARTER_TURN = Math.PI / 2;

export function toPixels({ x, y }, imageSize) {
    return { x: x * imageSize.width, y: y * imageSize.height };
}

export function toNormalised({ x, y }, imageSize) {
    return { x: x / imageSize.width, y: y / imageSize.height };
}

export function getDistance(from, to) {
    return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMidpoint(from, to) {
    return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
}

/** Returns `angle - referenceAngle`, wrapped to the range -π to π. */
export function getAngleDifference(angle, referenceAngle) {
    const difference = angle - referenceAngle;
    return difference - 2 * Math.PI * Math.round(difference / (2 * Math.PI));
}

/** Returns the point `distance` pixels from the centre of `box` along its width. */
export function getAxisPoint(box, distance) {
    return { x: box.x + distance * Math.cos(box.angle), y: box.y + distance * Math.sin(box.angle) };
}

/** Returns the corners of an OrientedBox, clockwise from the top left of its text. */
export function getCorners({ x, y, width, height, angle }) {
    const cos = Math.cos(angle) / 2;
    const sin = Math.sin(angle) / 2;
    return [
        { x: x - width * cos + height * sin, y: y - width * sin - height * cos },
        { x: x + width * cos + height * sin, y: y + width * sin - height * cos },
        { x: x + width * cos - height * sin, y: y + width * sin + height * cos },
        { x: x - width * cos - height * sin, y: y - width * sin + height * cos },
    ];
}

/** Returns the normalised axis-aligned box around OrientedBoxes, clipped to the image. */
export function getBoundingBox(boxes, imageSize) {
    const corners = boxes.flatMap(getCorners);
    const left = clamp(getMin(corners, (corner) => corner.x) / imageSize.width, 0, 1);
    const right = clamp(getMax(corners, (corner) => corner.x) / imageSize.width, 0, 1);
    const top = clamp(getMin(corners, (corner) => corner.y) / imageSize.height, 0, 1);
    const bottom = clamp(getMax(corners, (corner) => corner.y) / imageSize.height, 0, 1);
    return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Tests by ray casting whether `point` lies inside `polygon`. */
export function isInsidePolygon(point, polygon) {
    const crossedEdges = polygon.filter((from, index) => {
        const to = polygon[(index + 1) % polygon.length];
        if (from.y > point.y === to.y > point.y) return false;
        return point.x < from.x + ((point.y - from.y) / (to.y - from.y)) * (to.x - from.x);
    });
    return crossedEdges.length % 2 === 1;
}

export const getX = (point) => point.x;
export const getY = (point) => point.y;

/** Returns the midpoint of a horizontal extent. */
export function getCentre({ left, right }) {
    return (left + right) / 2;
}

export function getWidth({ left, right }) {
    return right - left;
}

/** Returns the horizontal extent that covers all `extents`. */
export function getExtent(extents) {
    return {
        left: getMin(extents, (extent) => extent.left),
        right: getMax(extents, (extent) => extent.right),
    };
}

/** Returns the length that two horizontal extents share; negative when they are apart. */
export function getOverlap(first, second) {
    return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Returns how far two horizontal extents are from being left, right or centre aligned. */
export function getAlignmentError(first, second) {
    const leftError = first.left - second.left;
    const rightError = first.right - second.right;
    return Math.min(
        Math.abs(leftError),
        Math.abs(rightError),
        Math.abs(leftError + rightError) / 2,
    );
}
