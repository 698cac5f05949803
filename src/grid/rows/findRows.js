import { createVote, findInterval, findSeparators } from '../findSeparators.js';

/** Every vote gets a separator. */
const VOTE_WEIGHT = 1;
/** In text heights. */
const TEXT_MARGIN = 0.3;
const MIN_ROW_DISTANCE = 0.9;
/** Text rows nearer than this share of the row pitch are one row with unlevel cells. */
const MIN_ROW_PITCH_SHARE = 0.75;

function createRowGapVote(upperY, lowerY) {
    const margin = Math.min(TEXT_MARGIN, (lowerY - upperY) / 3);
    return createVote(upperY + margin, lowerY - margin, VOTE_WEIGHT);
}

/** Requires a separator between each two blocks of a column. */
function collectBlockVotes(blocks) {
    const votes = [];
    const lastBlockByCol = [];
    for (const block of blocks) {
        for (let col = block.col; col <= block.lastCol; col++) {
            const above = lastBlockByCol[col];
            if (above) votes.push(createRowGapVote(above.bottom, block.top));
            lastBlockByCol[col] = block;
        }
    }
    return votes;
}

function areSeparateRows(upperRow, lowerRow) {
    const distance = lowerRow.y - upperRow.y;
    if (distance < MIN_ROW_DISTANCE) return false;
    if (lowerRow.band !== upperRow.band) return true;
    if (lowerRow.band.isSingleRow || (lowerRow.isHeader && upperRow.isHeader)) return false;
    return distance > MIN_ROW_PITCH_SHARE * lowerRow.rowPitch;
}

/** Requires a separator between distant text rows that no block joins, even in other columns. */
function collectTextRowVotes(textRows, blocks) {
    const isJoinedToPrevious = textRows.map(() => false);
    for (const { fragments } of blocks) {
        const lastIndex = fragments[fragments.length - 1].textRowIndex;
        isJoinedToPrevious.fill(true, fragments[0].textRowIndex + 1, lastIndex + 1);
    }
    return textRows.flatMap((textRow, index) => {
        const previous = textRows[index - 1];
        const isSeparate =
            previous && !isJoinedToPrevious[index] && areSeparateRows(previous, textRow);
        return isSeparate ? createRowGapVote(previous.y, textRow.y) : [];
    });
}

/**
 * Groups Blocks into rows. A block that spans several rows goes into the first.
 * @returns {{start: number, end: number, blocks: Block[]}[]}
 */
export function findRows(blocks, textRows) {
    const votes = [...collectBlockVotes(blocks), ...collectTextRowVotes(textRows, blocks)];
    const separators = findSeparators(votes, VOTE_WEIGHT / 2);
    const rows = [-Infinity, ...separators].map((start, index) => ({
        start,
        end: separators[index] ?? Infinity,
        blocks: [],
    }));
    for (const block of blocks) rows[findInterval(separators, block.top)].blocks.push(block);
    return rows.filter((row) => row.blocks.length > 0);
}
