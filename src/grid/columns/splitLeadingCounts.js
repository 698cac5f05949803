import { hasLetter } from '../text/textPatterns.js';

const COUNT = /^\d{1,3}$/;
/** In text heights. */
const MAX_ALIGNMENT_ERROR = 0.25;
const MIN_ALIGNED_LABEL_COUNT = 2;

const startsWithLetter = (word) => word !== undefined && hasLetter(word.text[0]);

function splitFirstWord({ words: [first, ...rest], gapScores, left, right, y }) {
    return [
        { words: [first], gapScores: [gapScores[0]], left, right: first.right, y },
        { words: rest, gapScores: [1, ...gapScores.slice(2)], left: rest[0].left, right, y },
    ];
}

/**
 * Splits a count from the label one space after it ("2 Flat white") if other rows of the table have
 * a label that starts at the same position without a count ("Total").
 */
export function splitLeadingCounts(phraseRows) {
    const labels = phraseRows
        .filter(({ phrases }) => phrases.length > 1)
        .map(({ phrases }) => phrases[0])
        .filter(({ words }) => startsWithLetter(words[0]));
    const isAlignedWithLabels = (word) =>
        labels.filter(({ left }) => Math.abs(left - word.left) < MAX_ALIGNMENT_ERROR).length >=
        MIN_ALIGNED_LABEL_COUNT;
    return phraseRows.map((row) => {
        const [phrase, ...otherPhrases] = row.phrases;
        const [count, label] = phrase.words;
        const hasCount =
            otherPhrases.length > 0 &&
            COUNT.test(count.text) &&
            startsWithLetter(label) &&
            isAlignedWithLabels(label);
        return hasCount ? { ...row, phrases: [...splitFirstWord(phrase), ...otherPhrases] } : row;
    });
}
