import { createVote } from '../findSeparators.js';

/** Boxes are padded, so a separator may pass this far inside one, in text heights. */
export const BOX_PADDING = 0.15;
/** What a separator costs at the narrowest space of a phrase, relative to one through a word. */
const SPACE_COST = 0.1;
const MAX_PROSE_WEIGHT = 0.25;
const RULING_WEIGHT = 0.5;
const RULING_MARGIN = 0.2;
const RULING_SCOPE = 0.6;

/**
 * Returns the weight of each text row's votes. A row outside the table or with one phrase may be a
 * title, a letterhead or a paragraph, so a whole run of them counts for one table row at most.
 */
function getRowWeights(phraseRows) {
    const isProse = phraseRows.map(({ phrases, isInTable }) => !isInTable || phrases.length === 1);
    const weights = phraseRows.map(() => 1);
    let runStart = 0;
    for (let index = 0; index < phraseRows.length; index++) {
        if (!isProse[index]) runStart = index + 1;
        else if (!isProse[index + 1]) {
            const runLength = index + 1 - runStart;
            weights.fill(Math.min(MAX_PROSE_WEIGHT, 1 / runLength), runStart, index + 1);
        }
    }
    return weights;
}

/** Votes against a separator through `phrase`, less strongly at its spaces. */
function addPhraseVotes(votes, { words, gapScores, left, right }, rowWeight) {
    const scope = { start: left + BOX_PADDING, end: right - BOX_PADDING };
    votes.push(createVote(scope.start, scope.end, -rowWeight));
    for (let index = 1; index < words.length; index++) {
        const start = words[index - 1].right - BOX_PADDING;
        const end = words[index].left + BOX_PADDING;
        votes.push(createVote(start, end, rowWeight * (1 + SPACE_COST * gapScores[index]), scope));
    }
}

/** Returns the votes for column separators in gaps and on ruling lines, and against any in text. */
export function collectColumnVotes(phraseRows) {
    const rowWeights = getRowWeights(phraseRows);
    const votes = [];
    phraseRows.forEach(({ phrases, rulingPositions }, rowIndex) => {
        phrases.forEach((phrase, index) => {
            addPhraseVotes(votes, phrase, rowWeights[rowIndex]);
            if (index === 0) return;
            const start = phrases[index - 1].right - BOX_PADDING;
            votes.push(
                createVote(
                    start,
                    phrase.left + BOX_PADDING,
                    rowWeights[rowIndex] * phrase.gapScores[0],
                ),
            );
        });
        for (const x of rulingPositions) {
            const scope = { start: x - RULING_SCOPE, end: x + RULING_SCOPE };
            votes.push(createVote(x - RULING_MARGIN, x + RULING_MARGIN, RULING_WEIGHT, scope));
        }
    });
    return votes;
}
