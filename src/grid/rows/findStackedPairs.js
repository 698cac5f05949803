import { findInterval } from '../findSeparators.js';

/**
 * Two fragments, one directly above the other, that may be lines of one cell. `isBranching` means
 * that one of them spans the other and its neighbour, as a group heading does. `adjacentPitch`
 * is the smaller pitch of the pairs directly above and below.
 * @typedef {{upper: Fragment, lower: Fragment, pitch: number, adjacentPitch: number,
 *     isRuled: boolean, isBranching: boolean}} StackedPair
 */

/** Returns a function that tests whether a ruling line passes between two fragments. */
function createRulingTest(rulings) {
    const positions = rulings.map((ruling) => ruling.y);
    return (upper, lower) => {
        const x = (Math.max(upper.left, lower.left) + Math.min(upper.right, lower.right)) / 2;
        return rulings
            .slice(findInterval(positions, upper.y), findInterval(positions, lower.y))
            .some(({ left, right }) => left < x && x < right);
    };
}

/** Returns the fragments directly above `fragment`: several if it spans columns. */
function findFragmentsAbove(fragment, lastFragmentByCol) {
    let nearest = [];
    for (let col = fragment.col; col <= fragment.lastCol; col++) {
        const candidate = lastFragmentByCol[col];
        if (!candidate || nearest.includes(candidate)) continue;
        const nearestIndex = nearest[0]?.textRowIndex ?? -1;
        if (candidate.textRowIndex > nearestIndex) nearest = [candidate];
        else if (candidate.textRowIndex === nearestIndex) nearest.push(candidate);
    }
    return nearest;
}

function measureAdjacentPitches(pairs) {
    const pairByLower = new Map(pairs.map((pair) => [pair.lower, pair]));
    for (const pair of pairs) {
        const above = pairByLower.get(pair.upper);
        if (!above) continue;
        above.adjacentPitch = Math.min(above.adjacentPitch, pair.pitch);
        pair.adjacentPitch = Math.min(pair.adjacentPitch, above.pitch);
    }
}

/** Returns, for each text row, the StackedPairs whose lower fragment is in it. */
export function findStackedPairs(textRows, rulings) {
    const hasRulingBetween = createRulingTest(rulings);
    const lastFragmentByCol = [];
    const pairsByTextRow = textRows.map(({ fragments }) => {
        const uppersByIndex = fragments.map((lower) =>
            findFragmentsAbove(lower, lastFragmentByCol),
        );
        const pairs = [];
        fragments.forEach((lower, index) => {
            for (let col = lower.col; col <= lower.lastCol; col++) lastFragmentByCol[col] = lower;
            const [upper, otherUpper] = uppersByIndex[index];
            if (!upper) return;
            pairs.push({
                upper,
                lower,
                pitch: lower.y - upper.y,
                adjacentPitch: Infinity,
                isRuled: hasRulingBetween(upper, lower),
                isBranching: Boolean(
                    otherUpper ||
                    uppersByIndex[index - 1]?.includes(upper) ||
                    uppersByIndex[index + 1]?.includes(upper),
                ),
            });
        });
        return pairs;
    });
    measureAdjacentPitches(pairsByTextRow.flat());
    return pairsByTextRow;
}

export function isValuePair({ upper, lower }) {
    return upper.isValue && lower.isValue;
}
