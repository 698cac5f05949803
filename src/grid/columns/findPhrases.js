import { clamp, getMedian } from '../statistics.js';
import { estimateTextWidth, isValue } from '../text/textPatterns.js';

const DEFAULT_SPACE_WIDTH = 0.7;
const MIN_SPACE_SAMPLE_COUNT = 3;
const PREFIX_SYMBOL = /^[•·●▪■◦$€£¥₹]$/;
const LETTER = /[A-Za-z]/;

function measureSpacing(textRows) {
    const words = textRows.flatMap((textRow) => textRow.words);
    const digitWidth = getMedian(
        words.map((word) => (word.right - word.left) / estimateTextWidth(word.text)),
    );
    const spaces = [];
    let hasMultiWordLines = false;
    words.forEach((word, index) => {
        const previous = words[index - 1];
        if (previous?.lineIndex !== word.lineIndex) return;
        hasMultiWordLines = true;
        if (LETTER.test(previous.text) && LETTER.test(word.text))
            spaces.push(word.left - previous.right);
    });
    const spaceWidth =
        spaces.length >= MIN_SPACE_SAMPLE_COUNT
            ? clamp(getMedian(spaces), 0, 1.3 * digitWidth)
            : DEFAULT_SPACE_WIDTH * digitWidth;
    return { digitWidth, spaceWidth, hasMultiWordLines };
}

function areSeparateValues(first, second) {
    const isThousandsGroup = /(?:^|[^\d.,])\d{1,3}$/.test(first) && /^\d{3}(?!\d)/.test(second);
    return (
        isValue(first) &&
        isValue(second) &&
        /^[-+$€£]?\d/.test(second) &&
        /[\d%)a-z]$/.test(first) &&
        !isThousandsGroup
    );
}

/** Scores the gap before `words[index]` from -1 (within a cell) to 1 (between two cells). */
function scoreGap(words, index, spacing, verticalRulings) {
    const previous = words[index - 1];
    const word = words[index];
    const isSameLine = previous.lineIndex === word.lineIndex;
    if (word.isRotated && isSameLine) return -1;
    if (word.followsRuling) return 1;
    const from = Math.max((previous.left + previous.right) / 2, previous.right - 0.4);
    const to = Math.min((word.left + word.right) / 2, word.left + 0.4);
    if (verticalRulings.some(({ x }) => x > from && x < to)) return 1;
    const isSuffix =
        index > 1 &&
        isValue(words[index - 2].text) &&
        previous.left - words[index - 2].right < word.left - previous.right &&
        previous.left - words[index - 2].right < 2 * spacing.spaceWidth;
    if (PREFIX_SYMBOL.test(previous.text) && !isSuffix) return -1;
    let score = (word.left - previous.right - spacing.spaceWidth) / spacing.digitWidth - 0.6;
    if (!isSameLine && spacing.hasMultiWordLines) score += 0.5;
    if (score < 1 && areSeparateValues(previous.text, word.text)) score += 0.8;
    return clamp(score, -1, 1);
}

/** Splits each text row into phrases: runs of words that are probably in one cell. */
export function findPhrases(textRows, verticalRulings) {
    const spacing = measureSpacing(textRows);
    return textRows.map(({ y, words }) => {
        const rulings = verticalRulings.filter(({ top, bottom }) => top < y && y < bottom);
        const phrases = [];
        words.forEach((word, index) => {
            const gapScore = index === 0 ? 1 : scoreGap(words, index, spacing, rulings);
            if (gapScore > 0)
                phrases.push({ words: [], gapScores: [], left: word.left, right: word.right });
            const phrase = phrases[phrases.length - 1];
            phrase.words.push(word);
            phrase.gapScores.push(gapScore);
            phrase.right = Math.max(phrase.right, word.right);
        });
        return { y, phrases, rulings };
    });
}
