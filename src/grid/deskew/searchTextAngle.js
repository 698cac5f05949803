import { getMean } from '../../sheet/statistics.js';

const DEGREE = Math.PI / 180;
const STEP = 0.5 * DEGREE;
const STEP_COUNT = 30;
const MAX_BOX_COUNT = 200;
const BINS_PER_TEXT_HEIGHT = 2;
/** Bins wrap around; unrelated boxes that meet in one add a little noise to every angle. */
const BIN_COUNT = 2048;
/** Columns break the tie with angles at which each row lines up with the next column's next row. */
const COLUMN_WEIGHT = 0.5;
const HEIGHT_WEIGHT = 5;

/** Scores how closely `positions`, in bins, coincide: each pair adds more the nearer it is. */
function scoreAlignment(positions) {
    const counts = new Uint16Array(BIN_COUNT);
    const getCount = (bin) => counts[bin & (BIN_COUNT - 1)];
    let score = 0;
    for (const position of positions) {
        const bin = Math.round(position);
        score += 2 * getCount(bin) + getCount(bin - 1) + getCount(bin + 1);
        counts[bin & (BIN_COUNT - 1)]++;
    }
    return score;
}

/**
 * Returns how much the heights of `boxes` vary, in pixels, if their text is tilted by `tilt`. Tilt
 * makes the box of a longer text taller, so the true tilt leaves the least variation.
 */
function getHeightDeviation(boxes, tilt) {
    const slope = Math.abs(Math.tan(tilt));
    const heights = boxes.map(({ width, height }) => height - width * slope);
    const meanHeight = getMean(heights, (height) => height);
    return getMean(heights, (height) => Math.abs(height - meanHeight));
}

/**
 * Returns the angle within 15° of `readingAngle` at which the boxes of `lines` best form rows and
 * columns. It serves text that is too short to show its own direction.
 */
export function searchTextAngle(lines, readingAngle, textHeight) {
    const isSideways = Math.abs(Math.sin(readingAngle)) > Math.SQRT1_2;
    const boxes = lines
        .slice(0, MAX_BOX_COUNT)
        .map(({ bounds }) =>
            isSideways ? { ...bounds, width: bounds.height, height: bounds.width } : bounds,
        );
    let best = { angle: readingAngle, score: 0 };
    for (let step = -STEP_COUNT; step <= STEP_COUNT; step++) {
        const tilt = step * STEP;
        const angle = readingAngle + tilt;
        const cos = (Math.cos(angle) * BINS_PER_TEXT_HEIGHT) / textHeight;
        const sin = (Math.sin(angle) * BINS_PER_TEXT_HEIGHT) / textHeight;
        const rowScore = scoreAlignment(boxes.map(({ x, y }) => y * cos - x * sin));
        const columnScore = scoreAlignment(
            boxes.map(({ x, y, width }) => (x - width / 2) * cos + y * sin),
        );
        const heightPenalty = (HEIGHT_WEIGHT * getHeightDeviation(boxes, tilt)) / textHeight;
        // Small tilts are the likelier ones.
        const score =
            (rowScore + COLUMN_WEIGHT * columnScore) / (1 + heightPenalty + Math.abs(tilt));
        if (score > best.score) best = { angle, score };
    }
    return best.angle;
}
