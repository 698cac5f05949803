import { createVote } from '../findSeparators.js';
import { getCentre, getWidth } from '../geometry.js';

/** Boxes are padded, so a separator may pass this far inside one, in text heights. */
export const BOX_PADDING = 0.15;
const MIN_INK_WIDTH = 0.25;
/** What a separator costs at the narrowest space of a phrase, relative to one through a word. */
const SPACE_COST = 0.1;
const MAX_PROSE_WEIGHT = 0.25;
const RULING_WEIGHT = 0.5;
/** In a row with enough vertical ruling lines, a gap counts for less than a ruling line. */
const RULED_ROW_GAP_WEIGHT = 0.3;
const MIN_RULING_COUNT = 3;
/** In text heights. */
const RULING_MARGIN = 0.2;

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

/** Returns the extent of the ink in a padded box; a narrow glyph keeps a minimal one. */
function getInkExtent(box) {
    const centre = getCentre(box);
    const halfWidth = Math.max(MIN_INK_WIDTH, getWidth(box) - 2 * BOX_PADDING) / 2;
    return { start: centre - halfWidth, end: centre + halfWidth };
}

function createGapVote(before, after, weight, scope) {
    return createVote(getInkExtent(before).end, getInkExtent(after).start, weight, scope);
}

/** Votes against a separator through `phrase`, less strongly at its spaces. */
function addPhraseVotes(votes, phrase, rowWeight) {
    const { words, gapScores } = phrase;
    const extent = getInkExtent(phrase);
    votes.push(createVote(extent.start, extent.end, -rowWeight));
    for (let index = 1; index < words.length; index++) {
        const weight = rowWeight * (1 + SPACE_COST * gapScores[index]);
        votes.push(createGapVote(words[index - 1], words[index], weight, extent));
    }
}

/** Returns the votes for column separators in gaps and on ruling lines, and against any in text. */
export function collectColumnVotes(phraseRows) {
    const rowWeights = getRowWeights(phraseRows);
    const votes = [];
    phraseRows.forEach(({ phrases, rulingPositions }, rowIndex) => {
        const isRuled = rulingPositions.length >= MIN_RULING_COUNT;
        const gapWeight = rowWeights[rowIndex] * (isRuled ? RULED_ROW_GAP_WEIGHT : 1);
        phrases.forEach((phrase, index) => {
            addPhraseVotes(votes, phrase, rowWeights[rowIndex]);
            if (index === 0) return;
            votes.push(createGapVote(phrases[index - 1], phrase, gapWeight * phrase.gapScores[0]));
        });
        for (const x of rulingPositions) {
            votes.push(createVote(x - RULING_MARGIN, x + RULING_MARGIN, RULING_WEIGHT));
        }
    });
    return votes;
}
