import { getDistance, getMidpoint, toPixels } from '../geometry.js';

/**
 * A RecognisedLine in image pixels. `bounds` is the axis-aligned box, given by its centre and size;
 * `box` is null when the recogniser gave no corners; `words` is empty when it gave no words.
 * @typedef {{text: string, confidence: number, bounds: object, box: ?OrientedBox,
 *     isAngleReliable: boolean, words: object[]}} Line
 */

const MIN_BOX_SIZE_PIXELS = 1;
/** Recognisers report short text as level even when it is not. */
const MAX_LEVEL_ANGLE = (0.5 * Math.PI) / 180;
const MAX_SHORT_ASPECT_RATIO = 6;

function readBounds({ x, y, w, h }, { width, height }) {
    return {
        x: (x + w / 2) * width,
        y: (y + h / 2) * height,
        width: Math.max(MIN_BOX_SIZE_PIXELS, w * width),
        height: Math.max(MIN_BOX_SIZE_PIXELS, h * height),
    };
}

function readOrientedBox(corners, imageSize) {
    if (corners?.length !== 4) return null;
    const [topLeft, topRight, bottomRight, bottomLeft] = corners.map((corner) =>
        toPixels(corner, imageSize),
    );
    const start = getMidpoint(topLeft, bottomLeft);
    const end = getMidpoint(topRight, bottomRight);
    const width = getDistance(start, end);
    const height = (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2;
    if (!(Math.min(width, height) >= MIN_BOX_SIZE_PIXELS)) return null;
    const { x, y } = getMidpoint(start, end);
    return { x, y, width, height, angle: Math.atan2(end.y - start.y, end.x - start.x) };
}

/** Returns the words with their offsets in `line.text`; none unless they cover all of it. */
function readWords(line, imageSize) {
    const words = [];
    let end = 0;
    for (const { text, confidence, bbox } of line.words ?? []) {
        if (!text.trim()) continue;
        const offset = line.text.indexOf(text, end);
        const isNextText = offset >= 0 && !line.text.slice(end, offset).trim();
        if (!isNextText || !(bbox.w > 0 && bbox.h > 0)) return [];
        words.push({ text, confidence, offset, bounds: readBounds(bbox, imageSize) });
        end = offset + text.length;
    }
    return line.text.slice(end).trim() ? [] : words;
}

function isShortAndLevel({ angle, width, height }) {
    return Math.abs(angle) < MAX_LEVEL_ANGLE && width < MAX_SHORT_ASPECT_RATIO * height;
}

function readLine(line, imageSize) {
    const box = readOrientedBox(line.corners, imageSize);
    return {
        text: line.text,
        confidence: line.confidence,
        bounds: readBounds(line.bbox, imageSize),
        box,
        isAngleReliable: !box || !isShortAndLevel(box),
        words: readWords(line, imageSize),
    };
}

function compareLines(first, second) {
    return (
        first.bounds.y - second.bounds.y ||
        first.bounds.x - second.bounds.x ||
        Number(first.text > second.text) - Number(first.text < second.text)
    );
}

/** Converts RecognisedLines to Lines, sorted so that the input order has no effect. */
export function readLines(recognisedLines, imageSize) {
    return recognisedLines
        .filter((line) => line.text.trim())
        .map((line) => readLine(line, imageSize))
        .sort(compareLines);
}
