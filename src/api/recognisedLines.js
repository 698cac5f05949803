import { getBoundingBox } from '../utilities/cropGeometry.js';

const CORNER_COUNT = 4;

/** Points outside the image are not clamped, because that would change the angle of the text. */
function normaliseCorners(corners, { width, height, isYAxisUp }) {
    return corners.map(({ x, y }) => ({
        x: x / width,
        y: isYAxisUp ? 1 - y / height : y / height,
    }));
}

/** Returns the part of the corners' bounding box inside the image, or null if it has no area. */
function findVisibleBox(corners) {
    if (corners.length !== CORNER_COUNT) {
        return null;
    }
    const box = getBoundingBox(corners);
    return box.w > 0 && box.h > 0 ? box : null;
}

function convertWord({ text, confidence, corners }, coordinateSpace) {
    return { text, confidence, bbox: findVisibleBox(normaliseCorners(corners, coordinateSpace)) };
}

function convertLine(nativeLine, coordinateSpace) {
    const { text, confidence } = nativeLine;
    const corners = normaliseCorners(nativeLine.corners, coordinateSpace);
    const line = { text, confidence, bbox: findVisibleBox(corners), corners };
    const words = nativeLine.words.map((word) => convertWord(word, coordinateSpace));
    // An incomplete word list would lose text, so the line is then used as a whole.
    const hasAllWordBoxes = words.length > 0 && words.every((word) => word.bbox !== null);
    return hasAllWordBoxes ? { ...line, words } : line;
}

/**
 * Converts the result of the text-recognition module to RecognisedLine[], with coordinates
 * normalised to the image and the origin at its top left. Lines without a position are omitted.
 */
export function convertRecognisedLines({ lines, ...coordinateSpace }) {
    return lines
        .map((line) => convertLine(line, coordinateSpace))
        .filter((line) => line.bbox !== null);
}
