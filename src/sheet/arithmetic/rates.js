/**
 * Checks a column that is a fixed multiple of an earlier one: a price with tax, a converted amount,
 * an average of a total, or a share in percent.
 *
 * Pair: { row, base, result }, the two parsed numbers of a row.
 */

import { getMax, getMin } from '../statistics.js';
import { createRepairMismatch, createResultMismatch } from './misreadings.js';
import { countDigits, EPSILON, getUnit } from './precision.js';

const FAULT = {
    reason: 'rateMismatch',
    message: 'This row is not in the same proportion as the others',
};
/** The base is sought among this many numeric columns to the left of the result. */
const MAX_BASE_DISTANCE = 2;
const MIN_MATCH_SHARE = 0.8;
/** Rules out coincidence: this many distinct bases must match, each with this many digits. */
const MIN_MATCH_COUNT = 5;
const MIN_DIGIT_COUNT = 3;
/** Columns whose values barely vary, as in a timetable, are always nearly in proportion. */
const MIN_BASE_RANGE_RATIO = 2;
/** Smaller differences are usually real: spending against a budget, or a moving exchange rate. */
const MIN_RATE_DEVIATION = 0.03;
/** Most pairs of columns are rejected from this many rows, without reading the rest. */
const SAMPLE_PAIR_COUNT = 7;
/** The rate is the median of this many largest pairs, so that one misread pair cannot set it. */
const REFERENCE_PAIR_COUNT = 3;

const getRate = ({ base, result }) => result.value / base.value;
const getBaseMagnitude = ({ base }) => Math.abs(base.value);

function listPairs(baseColumn, resultColumn, maxCount = Infinity) {
    const pairs = [];
    for (let row = 0; row < resultColumn.values.length && pairs.length < maxCount; row++) {
        if (baseColumn.values[row] && resultColumn.values[row]) {
            pairs.push({ row, base: baseColumn.numbers[row], result: resultColumn.numbers[row] });
        }
    }
    return pairs;
}

function findMedianPair(pairs) {
    const sortedPairs = [...pairs].sort((first, second) => getRate(first) - getRate(second));
    return sortedPairs[Math.floor(pairs.length / 2)];
}

function getRoundingError({ base, result }, rate) {
    return (getUnit(result.decimalCount) + Math.abs(rate) * getUnit(base.decimalCount)) / 2;
}

/** Allows for the rounding of `pair`, and for that of the `reference` pair that gives the rate. */
function hasRate(pair, reference) {
    const rate = getRate(reference);
    const scale = getBaseMagnitude(pair) / getBaseMagnitude(reference);
    const tolerance = getRoundingError(pair, rate) + getRoundingError(reference, rate) * scale;
    return Math.abs(pair.base.value * rate - pair.result.value) < tolerance + EPSILON;
}

function selectMatches(pairs, reference) {
    return pairs.filter((pair) => hasRate(pair, reference));
}

function isPrecise({ base, result }) {
    return Math.min(countDigits(base), countDigits(result)) >= MIN_DIGIT_COUNT;
}

/** A whole percentage, as from another tax rate or another quantity, is no misreading. */
function hasWholePercentRate(pair) {
    const rate = Math.round(getRate(pair) * 100) / 100;
    const error = Math.abs(pair.base.value * rate - pair.result.value);
    return error < getUnit(pair.result.decimalCount) / 2 + EPSILON;
}

function differsClearly(rate, otherRate) {
    return Math.abs(rate / otherRate - 1) >= MIN_RATE_DEVIATION;
}

function hasEnoughEvidence(pairs, reference) {
    const matches = selectMatches(pairs, reference);
    const evidence = matches.filter(isPrecise);
    return (
        differsClearly(getRate(reference), 1) &&
        matches.length >= pairs.length * MIN_MATCH_SHARE &&
        new Set(evidence.map(getBaseMagnitude)).size >= MIN_MATCH_COUNT &&
        getMax(evidence, getBaseMagnitude) >=
            getMin(evidence, getBaseMagnitude) * MIN_BASE_RANGE_RATIO
    );
}

/** Returns { pairs, reference } if the columns have a fixed rate, which `reference` gives best. */
function findRelation(baseColumn, resultColumn) {
    const samplePairs = listPairs(baseColumn, resultColumn, SAMPLE_PAIR_COUNT);
    const sampleMedian = findMedianPair(samplePairs);
    if (selectMatches(samplePairs, sampleMedian).length < MIN_MATCH_COUNT) {
        return null;
    }
    const pairs = listPairs(baseColumn, resultColumn);
    const largestMatches = selectMatches(pairs, sampleMedian)
        .sort((first, second) => getBaseMagnitude(second) - getBaseMagnitude(first))
        .slice(0, REFERENCE_PAIR_COUNT);
    const reference = findMedianPair(largestMatches);
    return hasEnoughEvidence(pairs, reference) ? { pairs, reference } : null;
}

/** Returns `number` with each of its digits replaced by each digit. */
function listDigitVariants(number) {
    const text = number.value.toFixed(number.decimalCount);
    return [...text.matchAll(/\d/g)].flatMap(({ index }) =>
        [...'0123456789'].map((digit) => ({
            ...number,
            value: Number(text.slice(0, index) + digit + text.slice(index + 1)),
        })),
    );
}

/** Returns a term per wrong digit that would explain `pair`; `field` is 'base' or 'result'. */
function listDigitRepairs(pair, field, column, reference) {
    return listDigitVariants(pair[field])
        .filter((variant) => hasRate({ ...pair, [field]: variant }, reference))
        .map(({ value, decimalCount }) => ({
            column,
            row: pair.row,
            impliedValue: value,
            decimalCount,
        }));
}

/** Returns the mismatch of `pair`, or null if no wrong digit clearly explains it. */
function explainFailure(pair, reference, baseColumn, resultColumn) {
    if (!isPrecise(pair) || !differsClearly(getRate(pair), getRate(reference))) {
        return null;
    }
    const repairs = [
        ...listDigitRepairs(pair, 'result', resultColumn, reference),
        ...listDigitRepairs(pair, 'base', baseColumn, reference),
    ];
    if (repairs.length === 0) {
        return null;
    }
    const createMismatch = repairs.length === 1 ? createRepairMismatch : createResultMismatch;
    return createMismatch(repairs[0], repairs, FAULT);
}

/** Returns the mismatches of `resultColumn` if it is a multiple of one of `precedingColumns`. */
export function findRateMismatches(resultColumn, precedingColumns) {
    return precedingColumns.slice(-MAX_BASE_DISTANCE).flatMap((baseColumn) => {
        const { pairs = [], reference } = findRelation(baseColumn, resultColumn) ?? {};
        const mismatches = pairs
            .filter((pair) => !hasRate(pair, reference) && !hasWholePercentRate(pair))
            .map((pair) => explainFailure(pair, reference, baseColumn, resultColumn));
        // An unexplained row shows that the rate has exceptions, so the other rows may be some too.
        return mismatches.includes(null) ? [] : mismatches;
    });
}
