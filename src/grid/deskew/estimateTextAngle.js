import { getAngleDifference, getAxisPoint, getDistance, QUARTER_TURN } from '../geometry.js';
import { getMedian, getSum } from '../../sheet/statistics.js';
import { searchTextAngle } from './searchTextAngle.js';

/** The direction of a shorter line, in text heights, is too imprecise to use. */
const MIN_DIRECTED_LENGTH = 3;
const MIN_TOTAL_DIRECTED_LENGTH = 12;

/** Returns the two ends of the axis of `line`, or null when its direction was not measured. */
export function getLineAxis({ box, words }) {
    if (box) {
        return { from: getAxisPoint(box, -box.width / 2), to: getAxisPoint(box, box.width / 2) };
    }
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

/** Returns the overall direction of the text in the image, in radians clockwise. */
export function estimateTextAngle(lines) {
    if (lines.length === 0) return 0;
    const textHeight = getMedian(lines.map(getHeight));
    const readingAngle = findReadingAngle(getDirections(lines));
    const tilts = getDirections(lines.filter((line) => line.isAngleReliable))
        .map(({ angle, length }) => ({ angle: getAngleDifference(angle, readingAngle), length }))
        .filter(({ angle }) => Math.abs(angle) <= QUARTER_TURN / 2)
        .filter(({ length }) => length >= MIN_DIRECTED_LENGTH * textHeight);
    if (getSum(tilts, ({ length }) => length) < MIN_TOTAL_DIRECTED_LENGTH * textHeight) {
        return searchTextAngle(lines, readingAngle, textHeight);
    }
    return readingAngle + getWeightedMedianAngle(tilts);
}
