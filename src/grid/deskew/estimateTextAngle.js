import { getAngleDifference, getAxisPoint, getDistance, QUARTER_TURN } from '../geometry.js';
import { getMax, getMedian, getMin, getSum } from '../statistics.js';

const DEGREE = Math.PI / 180;
const MAX_SEARCH_ANGLE = 15 * DEGREE;
const SEARCH_STEP = 0.25 * DEGREE;
const MAX_SEARCH_LINE_COUNT = 300;
/** Shorter lines, in text heights, are often reported as level whatever their true direction. */
const MIN_DIRECTED_LENGTH = 3;
const MIN_TOTAL_DIRECTED_LENGTH = 12;

/** Returns the two ends of the axis of `line`, or null when its direction was not measured. */
export function getLineAxis({ box, words }) {
    if (box)
        return { from: getAxisPoint(box, -box.width / 2), to: getAxisPoint(box, box.width / 2) };
    if (words.length < 2) return null;
    return { from: words[0].bounds, to: words[words.length - 1].bounds };
}

const getHeight = ({ box, bounds }) => box?.height ?? Math.min(bounds.width, bounds.height);

function getDirections(lines) {
    return lines.flatMap((line) => {
        const axis = getLineAxis(line);
        if (!axis) return [];
        const { from, to } = axis;
        const angle = Math.atan2(to.y - from.y, to.x - from.x);
        return { angle, length: getDistance(from, to) };
    });
}

/** Returns the multiple of a quarter turn along which most text runs. */
function findReadingAngle(directions) {
    const lengths = [0, 0, 0, 0];
    for (const { angle, length } of directions) {
        lengths[(Math.round(angle / QUARTER_TURN) + 4) % 4] += length;
    }
    return lengths.indexOf(Math.max(...lengths)) * QUARTER_TURN;
}

function getWeightedMedianAngle(directions) {
    const sorted = [...directions].sort((first, second) => first.angle - second.angle);
    let remainingLength = getSum(sorted, ({ length }) => length) / 2;
    return sorted.find(({ length }) => (remainingLength -= length) <= 0).angle;
}

/** Scores how closely `positions` coincide: each pair nearer than `tolerance` adds up to 1. */
function scoreAlignment(positions, tolerance) {
    positions.sort();
    let score = 0;
    for (let index = 1; index < positions.length; index++) {
        for (let other = index - 1; other >= Math.max(0, index - 3); other--) {
            const distance = positions[index] - positions[other];
            if (distance >= tolerance) break;
            score += 1 - distance / tolerance;
        }
    }
    return score;
}

/** Returns the angle near `readingAngle` at which the lines best form rows and columns. */
function searchTextAngle(lines, readingAngle, textHeight) {
    const sample = lines.slice(0, MAX_SEARCH_LINE_COUNT).map(({ bounds }) => bounds);
    const positions = new Float64Array(sample.length);
    const scoreProjection = (project) => {
        for (let index = 0; index < sample.length; index++)
            positions[index] = project(sample[index]);
        return scoreAlignment(positions, textHeight / 2);
    };
    let best = { angle: readingAngle, score: 0 };
    for (let tilt = -MAX_SEARCH_ANGLE; tilt <= MAX_SEARCH_ANGLE; tilt += SEARCH_STEP) {
        const angle = readingAngle + tilt;
        const cos = Math.cos(angle);
        const sin = Math.sin(angle);
        const rowScore = scoreProjection(({ x, y }) => y * cos - x * sin);
        const columnScore = scoreProjection(({ x, y, width }) => (x - width / 2) * cos + y * sin);
        const score = (rowScore + columnScore / 2) * (1 - Math.abs(tilt));
        if (score > best.score) best = { angle, score };
    }
    return best.angle;
}

/** Returns the overall direction of the text in the image, in radians clockwise. */
export function estimateTextAngle(lines) {
    const textHeight = getMedian(lines.map(getHeight));
    const directions = getDirections(lines);
    const readingAngle = findReadingAngle(directions);
    const tilts = directions
        .map(({ angle, length }) => ({ angle: getAngleDifference(angle, readingAngle), length }))
        .filter(({ angle }) => Math.abs(angle) <= QUARTER_TURN / 2)
        .filter(({ length }) => length >= MIN_DIRECTED_LENGTH * textHeight);
    if (getSum(tilts, ({ length }) => length) < MIN_TOTAL_DIRECTED_LENGTH * textHeight) {
        return searchTextAngle(lines, readingAngle, textHeight);
    }
    return readingAngle + getWeightedMedianAngle(tilts);
}
