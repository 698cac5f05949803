import { sampleEvenly } from '../../sheet/statistics.js';
import { fitLeastSquares, getDotProduct } from './leastSquares.js';

/** Shear and keystone. */
const getTerms = (u, v) => [v, u * v, v * v];
/** The expected magnitude of each term, as a share of the table's radius. */
const TERM_DEVIATIONS = [0.06, 0.08, 0.01];
/** The tolerance of each pass, in text heights; it narrows as the fit improves. */
const TOLERANCES = [0.6, 0.4, 0.25, 0.15, 0.1];
const LINK_DEVIATION = 0.12;
const LINKED_BOX_COUNT = 3;
const MAX_LINK_COUNT = 300;

/** Pairs each box with the few boxes above it that cover its horizontal centre. */
function linkColumnNeighbours(boxes) {
    const boxesByBucket = new Map();
    const links = [];
    for (const box of [...boxes].sort((first, second) => first.y - second.y)) {
        const boxesAbove = boxesByBucket.get(Math.round(box.x)) ?? [];
        for (const above of boxesAbove) links.push({ from: above, to: box });
        const recentBoxes = [box, ...boxesAbove.slice(0, LINKED_BOX_COUNT - 1)];
        for (let bucket = Math.floor(box.left); bucket <= Math.ceil(box.right); bucket++) {
            boxesByBucket.set(bucket, recentBoxes);
        }
    }
    return sampleEvenly(links, MAX_LINK_COUNT);
}

/** Returns the candidate that best agrees with `coefficients`, weighted by Geman-McClure loss. */
function selectEquation(candidates, coefficients, tolerance) {
    let best = candidates[0];
    for (const equation of candidates) {
        const residual = equation.target - getDotProduct(equation.terms, coefficients);
        equation.weight = 1 / (equation.deviation * (1 + (residual / tolerance) ** 2)) ** 2;
        if (equation.weight > best.weight) best = equation;
    }
    return best;
}

/**
 * Fits the horizontal displacement that shear and keystone give to each point.
 * @param {{x, y, left, right}[]} boxes - The recognised lines, in text heights, with level rows.
 * @param {Guide[]} guides - Pairs of points known to be vertical on the page.
 * @param {number} radius - The distance from the origin to the farthest box.
 * @returns {(x: number, y: number) => number}
 */
export function fitColumnOffset(boxes, guides, radius) {
    const createEquation = (from, to, edge, deviation) => {
        const fromTerms = getTerms(from[edge] / radius, from.y / radius);
        const toTerms = getTerms(to[edge] / radius, to.y / radius);
        const terms = toTerms.map((term, index) => term - fromTerms[index]);
        return { terms, target: to[edge] - from[edge], deviation, weight: 0 };
    };
    // Two boxes of a column share their left edge, their centre or their right edge.
    const alternatives = linkColumnNeighbours(boxes)
        .map(({ from, to }) =>
            ['left', 'x', 'right'].map((edge) => createEquation(from, to, edge, LINK_DEVIATION)),
        )
        .concat(
            guides.map(({ from, to, deviation }) => [createEquation(from, to, 'x', deviation)]),
        );
    const priorDeviations = TERM_DEVIATIONS.map((deviation) => deviation * radius);
    let coefficients = TERM_DEVIATIONS.map(() => 0);
    for (const tolerance of TOLERANCES) {
        const equations = alternatives.map((candidates) =>
            selectEquation(candidates, coefficients, tolerance),
        );
        coefficients = fitLeastSquares(equations, priorDeviations);
    }
    return (x, y) => getDotProduct(getTerms(x / radius, y / radius), coefficients);
}
