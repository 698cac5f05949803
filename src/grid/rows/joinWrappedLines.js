import { getAlignmentError } from '../geometry.js';
import { getMax, getMean } from '../../sheet/statistics.js';
import { isValuePair } from './findStackedPairs.js';
import { addsAmount, isTight, scoreContinuation } from './scoreContinuation.js';

/**
 * The lines of one cell. `top` and `bottom` are the centres of the first and last; `hasKey` means
 * that the first is level with text in the first column, `hasAmount` that any is with an amount.
 * @typedef {{fragments: Fragment[], col: number, lastCol: number, top: number, bottom: number,
 *     hasKey: boolean, hasAmount: boolean}} Block
 */

/** In text heights. */
const MAX_WRAP_PITCH = 2;
const MAX_HEADER_ALIGNMENT_ERROR = 1;
const LEVEL_TOLERANCE = 0.5;

const MIN_CONTINUATION_SCORE = 1.5;

/** Tests for a date or a range of times that wraps in the first column: "12 Mar" over "2026". */
function isWrappedKey(pair) {
    const { lower, lowerRow } = pair;
    const isOnlyValue = lowerRow.fragments.every((other) => other === lower || !other.isValue);
    return lower.col === 0 && isOnlyValue && isTight(pair);
}

/** Returns whether a pair is one cell, or null if ruling lines and values do not settle it. */
function decideByStructure(pair) {
    const { upper, lower, upperRow, lowerRow, column } = pair;
    if (pair.isRuled || pair.isBranching) return false;
    const isInOneBand = lowerRow.band.isSingleRow && lowerRow.band === upperRow.band;
    const isHeader = upperRow.isHeader && lowerRow.isHeader;
    if (isHeader && getAlignmentError(upper, lower) > MAX_HEADER_ALIGNMENT_ERROR) return false;
    if (isInOneBand) return true;
    if (pair.pitch > MAX_WRAP_PITCH) return false;
    if (isValuePair(pair) && column.holdsValues) return isWrappedKey(pair);
    if (isHeader) return true;
    return lower.isValue && column.holdsValues ? false : null;
}

/**
 * Returns the pairs of one text row whose lower fragment continues the cell above it. The pairs
 * that the structure leaves open are decided together, so that a row is never half joined.
 */
function selectContinuations(pairs) {
    const decisions = pairs.map(decideByStructure);
    const joined = pairs.filter((_, index) => decisions[index] === true);
    // Where one cell of a row ends, all do. A ruling line proves nothing about the cells that it
    // does not cross: they may span rows.
    const ended = pairs.filter((pair, index) => decisions[index] === false && !pair.isRuled);
    const lowestEndY = getMax(ended, ({ upper }) => upper.y);
    const isInEndedRow = ({ block }) => lowestEndY >= block.top - LEVEL_TOLERANCE;
    const undecided = pairs.filter(
        (pair, index) => decisions[index] === null && !isInEndedRow(pair),
    );
    const isContinued =
        undecided.length > 0 && getMean(undecided, scoreContinuation) >= MIN_CONTINUATION_SCORE;
    return isContinued ? [...joined, ...undecided] : joined;
}

function createBlock({ col, lastCol, y }, textRow) {
    return {
        fragments: [],
        col,
        lastCol,
        top: y,
        bottom: y,
        hasKey: textRow.hasKey,
        hasAmount: false,
    };
}

/** Groups the fragments of described text rows into Blocks, in reading order. */
export function joinWrappedLines(textRows, columns) {
    const blocks = [];
    const blockByFragment = new Map();
    let hasAmountsOnLaterLines = false;
    for (const textRow of textRows) {
        const pairs = textRow.pairs.map((pair) => ({
            ...pair,
            block: blockByFragment.get(pair.upper),
            column: columns[pair.lower.col],
            colCount: columns.length,
            upperRow: textRows[pair.upper.textRowIndex],
            lowerRow: textRow,
            nextRow: textRows[pair.lower.textRowIndex + 1],
            hasAmountsOnLaterLines,
        }));
        // A single column is a list or a paragraph, which keeps one line per row.
        const continuations = columns.length > 1 ? selectContinuations(pairs) : [];
        hasAmountsOnLaterLines ||= continuations.some(addsAmount);
        for (const { lower, block } of continuations) blockByFragment.set(lower, block);
        for (const fragment of textRow.fragments) {
            if (!blockByFragment.has(fragment)) {
                blocks.push(createBlock(fragment, textRow));
                blockByFragment.set(fragment, blocks[blocks.length - 1]);
            }
            const block = blockByFragment.get(fragment);
            block.fragments.push(fragment);
            block.bottom = fragment.y;
            block.hasAmount ||= textRow.hasAmount;
        }
    }
    return blocks;
}
