import { createVote, findInterval, findSeparators } from '../findSeparators.js';
import { getMedian, getQuantile } from '../statistics.js';

/** Boxes are padded, so a separator may pass this far inside one, in text heights. */
const BOX_PADDING = 0.15;
const MIN_SEPARATOR_SCORE = 0.4;

function collectVotes({ phrases, rulings }) {
    const votes = [];
    const scale = phrases.length === 1 ? 0.5 : 1;
    phrases.forEach((phrase, index) => {
        const left = phrase.left + BOX_PADDING;
        const right = phrase.right - BOX_PADDING;
        if (index > 0) {
            votes.push(
                createVote(phrases[index - 1].right - BOX_PADDING, left, phrase.gapScores[0]),
            );
        }
        votes.push(createVote(left, right, -scale * 1));
        phrase.words.forEach((word, wordIndex) => {
            if (wordIndex === 0) return;
            const weight = scale * (1 + 0.5 * phrase.gapScores[wordIndex]);
            votes.push(
                createVote(
                    phrase.words[wordIndex - 1].right - BOX_PADDING,
                    word.left + BOX_PADDING,
                    weight,
                    left,
                    right,
                ),
            );
        });
    });
    for (const { x } of rulings) votes.push(createVote(x - 0.2, x + 0.2, 0.5, x - 0.6, x + 0.6));
    return votes;
}

/** Returns the columns from left to right, each with its boundaries and the extent of its text. */
export function findColumns(phraseRows) {
    const candidates = findSeparators(phraseRows.flatMap(collectVotes), MIN_SEPARATOR_SCORE);
    const phrasesByInterval = Array.from({ length: candidates.length + 1 }, () => []);
    for (const phrase of phraseRows.flatMap((row) => row.phrases)) {
        const first = findInterval(candidates, phrase.left + 2 * BOX_PADDING);
        const last = findInterval(candidates, phrase.right - 2 * BOX_PADDING);
        if (first >= last)
            phrasesByInterval[findInterval(candidates, (phrase.left + phrase.right) / 2)].push(
                phrase,
            );
    }
    const columns = phrasesByInterval.flatMap((phrases, index) => {
        if (phrases.length === 0) return [];
        const lefts = phrases.map((phrase) => phrase.left);
        const rights = phrases.map((phrase) => phrase.right);
        return {
            start: candidates[index - 1] ?? -Infinity,
            end: candidates[index] ?? Infinity,
            left: getQuantile(lefts, 0),
            right: getQuantile(rights, 1),
            typicalLeft: getMedian(lefts),
            typicalRight: getMedian(rights),
        };
    });
    return columns.length
        ? columns
        : [{ start: -Infinity, end: Infinity, left: 0, right: 0, typicalLeft: 0, typicalRight: 0 }];
}
