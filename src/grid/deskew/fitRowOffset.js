import { sampleEvenly } from '../../sheet/statistics.js';
import { fitLeastSquares, getDotProduct } from './leastSquares.js';

/** Tilt, keystone, and page curl with its variation from top to bottom. */
const getTerms = (u, v) => [u, u * v, u * u, u * u * u, u * u * v, u * v * v, u * u * u * u];
/** The expected magnitude of each term, as a share of the table's radius. */
const TERM_DEVIATIONS = [0.05, 0.08, 0.03, 0.015, 0.02, 0.01, 0.005];
/** Near neighbours are linked first; each fit then makes longer links unambiguous. */
const LINK_LENGTHS = [0, 3, 6, 12, 24, Infinity, Infinity];
/** In text heights. */
const MAX_LINK_OFFSET = 0.6;
const LINK_DEVIATION = 0.12;
const BUCKETS_PER_TEXT_HEIGHT = 4;
const MAX_LINK_COUNT = 300;

/** Pairs each box with the nearest box on its left at about the same corrected height. */
function linkRowNeighbours(boxes, coefficients, maxLength) {
    const bucketRadius = Math.ceil(MAX_LINK_OFFSET * BUCKETS_PER_TEXT_HEIGHT);
    const lastEntryByBucket = new Map();
    const links = [];
    for (const box of boxes) {
        const y = box.y - getDotProduct(box.terms, coefficients);
        const bucket = Math.round(y * BUCKETS_PER_TEXT_HEIGHT);
        let nearest = null;
        for (let index = bucket - bucketRadius; index <= bucket + bucketRadius; index++) {
            const entry = lastEntryByBucket.get(index);
            if (!entry || Math.abs(entry.y - y) > MAX_LINK_OFFSET) continue;
            if (entry.box.x > box.left) continue;
            if (!nearest || entry.box.x > nearest.x) nearest = entry.box;
        }
        const isLinked = nearest && box.left - nearest.right <= maxLength;
        if (isLinked) links.push({ from: nearest, to: box });
        lastEntryByBucket.set(bucket, { box, y });
    }
    return sampleEvenly(links, MAX_LINK_COUNT);
}

function createEquation(from, to, deviation) {
    const terms = to.terms.map((term, index) => term - from.terms[index]);
    return { terms, target: to.y - from.y, deviation, weight: 1 / deviation ** 2 };
}

/** Lowers the weight of an equation that disagrees with `coefficients` (Cauchy loss). */
function reweightEquation(equation, coefficients) {
    const residual = equation.target - getDotProduct(equation.terms, coefficients);
    equation.weight = 1 / (equation.deviation ** 2 + residual ** 2 / 2);
}

/**
 * Fits the vertical displacement that keystone and page curl give to each point: a polynomial under
 * which the guides, and each box and its left neighbour, are as level as possible.
 * @param {{x, y, left, right}[]} boxes - The recognised lines, in text heights.
 * @param {Guide[]} guides - Pairs of points known to be level on the page.
 * @param {number} radius - The distance from the origin to the farthest box.
 * @returns {(x: number, y: number) => number}
 */
export function fitRowOffset(boxes, guides, radius) {
    const addTerms = ({ x, y, left, right }) => ({
        x,
        y,
        left,
        right,
        terms: getTerms(x / radius, y / radius),
    });
    const sortedBoxes = boxes.map(addTerms).sort((first, second) => first.x - second.x);
    const guideEquations = guides.map(({ from, to, deviation }) =>
        createEquation(addTerms(from), addTerms(to), deviation),
    );
    const priorDeviations = TERM_DEVIATIONS.map((deviation) => deviation * radius);
    let coefficients = fitLeastSquares(guideEquations, priorDeviations);
    for (const maxLength of LINK_LENGTHS) {
        const equations = linkRowNeighbours(sortedBoxes, coefficients, maxLength)
            .map(({ from, to }) => createEquation(from, to, LINK_DEVIATION))
            .concat(guideEquations);
        for (const equation of equations) reweightEquation(equation, coefficients);
        coefficients = fitLeastSquares(equations, priorDeviations);
    }
    return (x, y) => getDotProduct(getTerms(x / radius, y / radius), coefficients);
}
