import { getMax, getMin } from '../sheet/statistics.js';

const BINS_PER_TEXT_HEIGHT = 10;
const SCORE_TOLERANCE = 1e-6;

const toBin = (position) => Math.round(position * BINS_PER_TEXT_HEIGHT);

/**
 * Returns a vote for (weight > 0) or against (weight < 0) a separator between `start` and `end`.
 * The first separator within `scope`, by default the same range, consumes the vote.
 */
export function createVote(start, end, weight, scope) {
    const firstBin = toBin(Math.min(start, end));
    const lastBin = toBin(Math.max(start, end));
    return {
        firstBin,
        lastBin,
        weight,
        firstScopeBin: scope ? Math.min(firstBin, toBin(scope.start)) : firstBin,
        lastScopeBin: scope ? Math.max(lastBin, toBin(scope.end)) : lastBin,
    };
}

/** Among equal scores the widest range wins, then the most central, which halves the recursion. */
function isBetterRange(range, best) {
    if (Math.abs(range.score - best.score) > SCORE_TOLERANCE) return range.score > best.score;
    return range.length === best.length
        ? range.distance < best.distance
        : range.length > best.length;
}

/** Returns the middle bin of a range with the highest total weight, and that weight. */
function findBestBin(votes) {
    const offset = getMin(votes, (vote) => vote.firstBin);
    const changes = new Float64Array(getMax(votes, (vote) => vote.lastBin) - offset + 2);
    for (const { firstBin, lastBin, weight } of votes) {
        changes[firstBin - offset] += weight;
        changes[lastBin - offset + 1] -= weight;
    }
    const middleBin = offset + changes.length / 2;
    let best = { score: -Infinity };
    let score = changes[0];
    let start = 0;
    for (let index = 1; index < changes.length; index++) {
        if (Math.abs(changes[index]) < SCORE_TOLERANCE) continue;
        const length = index - start;
        const bin = offset + start + Math.floor(length / 2);
        const range = { bin, score, length, distance: Math.abs(bin - middleBin) };
        if (isBetterRange(range, best)) best = range;
        score += changes[index];
        start = index;
    }
    return best;
}

/**
 * Places a separator where the votes add up highest, then repeats on either side of it with the
 * votes that it did not consume, until no position reaches `minScore`.
 * @returns {number[]} The positions of the separators, ascending.
 */
export function findSeparators(votes, minScore) {
    if (votes.length === 0) return [];
    const { bin, score } = findBestBin(votes);
    if (score < minScore) return [];
    return [
        ...findSeparators(
            votes.filter((vote) => vote.lastScopeBin < bin),
            minScore,
        ),
        bin / BINS_PER_TEXT_HEIGHT,
        ...findSeparators(
            votes.filter((vote) => vote.firstScopeBin > bin),
            minScore,
        ),
    ];
}

/** Returns the index of the interval between ascending `separators` that holds `position`. */
export function findInterval(separators, position) {
    let low = 0;
    let high = separators.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (separators[middle] < position) low = middle + 1;
        else high = middle;
    }
    return low;
}
