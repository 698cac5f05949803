import { clamp, getMedian } from '../../sheet/statistics.js';
import { getPixelIndex, STRIP_WIDTH } from './scan.js';

/** The least median contrast of a chain: in grey levels, and as a multiple of the noise. */
const MIN_CONTRAST = 4;
const MIN_CONTRAST_TO_NOISE = 2.8;
/** A point whose contrast differs from its chain's by more than this factor is something else. */
const MAX_CONTRAST_RATIO = 4;

/** Each strip scores from -1 to 1: above 0 when it is less rough than NEUTRAL_ROUGHNESS. */
const NEUTRAL_ROUGHNESS = 0.33;
const ROUGHNESS_RANGE = 0.15;
const OUTLIER_SCORE = -0.5;
const GAP_SCORE = -1;
/** Inside a text box, letters can both imitate a rule and hide one, so a strip counts less. */
const TEXT_WEIGHT = 0.4;
const MIN_SCORE = 3;

/**
 * Returns the parts of a chain of edge `points` that belong to a ruling line, each as
 * `{ firstStripIndex, positions, score }`. `minLength` is in text heights, and
 * `maxSlopeDeviation` is relative to the slope of `scan`.
 */
export function selectRuleEdges(points, image, scan, { minLength, maxSlopeDeviation }) {
    const minScore = Math.max(MIN_SCORE, (minLength * image.textSize) / STRIP_WIDTH);
    if (points.length < minScore) return [];
    const medianContrast = getMedian(points.map(({ contrast }) => contrast));
    if (medianContrast < Math.max(MIN_CONTRAST, MIN_CONTRAST_TO_NOISE * image.noise)) return [];

    const { positions, scores } = scoreStrips(points, medianContrast, image.textMask, scan);
    return findScoringRuns(scores)
        .filter(({ score }) => score >= minScore)
        .map(({ start, end, score }) => ({
            firstStripIndex: points[0].stripIndex + start,
            positions: positions.slice(start, end),
            score,
        }))
        .filter((edge) => Math.abs(getSlope(edge) - scan.slope) <= maxSlopeDeviation);
}

/** Returns a position and a score for every strip that the chain crosses, gaps included. */
function scoreStrips(points, medianContrast, textMask, scan) {
    const positions = [];
    const scores = [];
    const addStrip = (stripIndex, across, score) => {
        const isInText = textMask[getPixelIndex(scan, stripIndex, across)] === 1;
        positions.push(across);
        scores.push(isInText ? TEXT_WEIGHT * score : score);
    };
    let previous = points[0];
    for (const point of points) {
        const gap = point.stripIndex - previous.stripIndex;
        for (let step = 1; step < gap; step++) {
            const across = previous.across + ((point.across - previous.across) * step) / gap;
            addStrip(previous.stripIndex + step, across, GAP_SCORE);
        }
        addStrip(point.stripIndex, point.across, scorePoint(point, medianContrast));
        previous = point;
    }
    return { positions, scores };
}

function scorePoint({ contrast, roughness }, medianContrast) {
    const ratio = contrast / medianContrast;
    if (ratio > MAX_CONTRAST_RATIO || ratio < 1 / MAX_CONTRAST_RATIO) return OUTLIER_SCORE;
    return clamp((NEUTRAL_ROUGHNESS - roughness) / ROUGHNESS_RANGE, -1, 1);
}

/** Kadane's algorithm, keeping the best run `{ start, end, score }` between each two restarts. */
function findScoringRuns(scores) {
    const runs = [];
    let total = 0;
    scores.forEach((score, index) => {
        if (total <= 0) {
            total = 0;
            runs.push({ start: index, end: index, score: 0 });
        }
        total += score;
        const run = runs[runs.length - 1];
        if (total > run.score) {
            run.end = index + 1;
            run.score = total;
        }
    });
    return runs;
}

function getSlope({ positions }) {
    const lastIndex = positions.length - 1;
    return (positions[lastIndex] - positions[0]) / (lastIndex * STRIP_WIDTH);
}
