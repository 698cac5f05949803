import { findInterval } from '../findSeparators.js';
import { getCentre } from '../geometry.js';
import { clamp, getMedian } from '../../sheet/statistics.js';
import {
    estimateTextWidth,
    hasLetter,
    isQuantity,
    startsInLowerCase,
} from '../text/textPatterns.js';
import { splitLeadingCounts } from './splitLeadingCounts.js';

/**
 * Adjacent words that are probably in one cell. `gapScores[index]` rates the gap before
 * `words[index]`, from -1 (certainly within a cell) to 1 (certainly between cells).
 * @typedef {{words: PageWord[], gapScores: number[], left: number, right: number,
 *     y: number}} Phrase
 */

/** In digit widths. */
const DEFAULT_SPACE_WIDTH = 0.7;
const MAX_SPACE_WIDTH = 1.3;
/** A gap that is this many digit widths wider than a space scores 0. */
const NEUTRAL_EXCESS_WIDTH = 0.8;
/** Added to a gap's score between recognised lines, before lower case and between two values. */
const LINE_BREAK_SCORE = 0.5;
const LOWER_CASE_SCORE = -0.2;
const SEPARATE_VALUES_SCORE = 1.1;
/** A ruling line may lie this far inside a padded word box, in text heights. */
const RULING_TOLERANCE = 0.4;
const MAX_SAMPLE_COUNT = 500;
const MIN_SPACE_SAMPLE_COUNT = 3;
const BULLET = /^[•·.●▪■◦]$/;
const CURRENCY_SYMBOL = /^[$€£¥₹]$/;
const TIME_OR_YEAR = /^(?:(?:[01]\d|2[0-3])[0-5]\d|19\d\d)$/;
const ADJACENT_NUMBERS = /[\d%)a-z] [-+$€£]?\d/;
const SINGLE_VALUES = [
    /^[+(]?[\d-]+\)? [\d-]+$/, // Telephone and account numbers: "7946 0018".
    /(?:^|[^\d.,])\d{1,3} \d{3}(?!\d)/, // Thousands: "1 250,00".
    /\d[./-]\d+[./-]\d+ \d+:\d/, // A date and a time.
    /^\d+ \d\/\d/, // A mixed fraction: "1 1/2".
];

/** Measures the font, since recognisers pad their boxes by different amounts. */
function measureSpacing(textRows) {
    const words = textRows.flatMap((textRow) => textRow.words).slice(0, MAX_SAMPLE_COUNT);
    const digitWidth = getMedian(
        words.map(({ text, left, right }) => (right - left) / estimateTextWidth(text)),
    );
    const neighbours = words
        .slice(1)
        .map((word, index) => ({ previous: words[index], word }))
        .filter(({ previous, word }) => previous.lineIndex === word.lineIndex);
    const spaceWidths = neighbours
        .filter(({ previous, word }) => hasLetter(previous.text) && hasLetter(word.text))
        .map(({ previous, word }) => (word.left - previous.right) / digitWidth);
    return {
        digitWidth,
        spaceWidth:
            spaceWidths.length >= MIN_SPACE_SAMPLE_COUNT
                ? clamp(getMedian(spaceWidths), 0, MAX_SPACE_WIDTH)
                : DEFAULT_SPACE_WIDTH,
        hasMultiWordLines: neighbours.length > 0,
    };
}

function hasRulingBetween(previous, word, rulingPositions) {
    const start = Math.max(getCentre(previous), previous.right - RULING_TOLERANCE);
    const end = Math.min(getCentre(word), word.left + RULING_TOLERANCE);
    return rulingPositions[findInterval(rulingPositions, start)] < end;
}

/** Tests whether `words[index]` is a currency symbol set apart from the amount after it. */
function isCurrencyPrefix(words, index, spacing) {
    const [previous, word, next] = [words[index - 1], words[index], words[index + 1]];
    if (!CURRENCY_SYMBOL.test(word.text) || !next || !isQuantity(next.text)) return false;
    const followsAmount =
        previous &&
        isQuantity(previous.text) &&
        word.left - previous.right < MAX_SPACE_WIDTH * spacing.digitWidth;
    return !followsAmount || (index >= 2 && isCurrencyPrefix(words, index - 2, spacing));
}

/** Tests for two complete numbers, as opposed to the parts of one value. */
function areSeparateValues(first, second) {
    if (TIME_OR_YEAR.test(first) && TIME_OR_YEAR.test(second)) return true;
    const text = `${first} ${second}`;
    return (
        ADJACENT_NUMBERS.test(text) &&
        !SINGLE_VALUES.some((pattern) => pattern.test(text)) &&
        isQuantity(first) &&
        isQuantity(second)
    );
}

/** Tests whether `word` is in lower case, in a recognised line that does not start so. */
function continuesSentence(word, words) {
    if (!startsInLowerCase(word.text)) return false;
    return !startsInLowerCase(words.find(({ lineIndex }) => lineIndex === word.lineIndex).text);
}

function scoreGap(words, index, spacing, rulingPositions) {
    const previous = words[index - 1];
    const word = words[index];
    const isSameLine = previous.lineIndex === word.lineIndex;
    if (word.isRotated) return isSameLine ? -1 : 1;
    if (word.followsRuling) return 1;
    // A ruling line that stops at a spanning cell can be traced on through its letters.
    if (hasRulingBetween(previous, word, rulingPositions) && !continuesSentence(word, words)) {
        return 1;
    }
    if (BULLET.test(previous.text) && hasLetter(word.text)) return -1;
    if (isCurrencyPrefix(words, index - 1, spacing)) return -1;
    if (isCurrencyPrefix(words, index, spacing) && isQuantity(previous.text)) return 1;

    const width = (word.left - previous.right) / spacing.digitWidth;
    let score = width - spacing.spaceWidth - NEUTRAL_EXCESS_WIDTH;
    if (!isSameLine && spacing.hasMultiWordLines) score += LINE_BREAK_SCORE;
    if (score < 1 && areSeparateValues(previous.text, word.text)) score += SEPARATE_VALUES_SCORE;
    if (startsInLowerCase(word.text)) score += LOWER_CASE_SCORE;
    return clamp(score, -1, 1);
}

function groupPhrases(words, gapScores, y) {
    const phrases = [];
    words.forEach((word, index) => {
        const { left, right } = word;
        if (gapScores[index] > 0) phrases.push({ words: [], gapScores: [], left, right, y });
        const phrase = phrases[phrases.length - 1];
        phrase.words.push(word);
        phrase.gapScores.push(gapScores[index]);
        phrase.right = Math.max(phrase.right, right);
    });
    return phrases;
}

/**
 * Splits the words of each text row into Phrases.
 * @returns {{y: number, phrases: Phrase[], rulingPositions: number[]}[]} `rulingPositions` are the
 *     ascending x coordinates of the vertical ruling lines that cross the text row.
 */
export function findPhrases(textRows, verticalRulings) {
    const spacing = measureSpacing(textRows);
    const phraseRows = textRows.map(({ y, words }) => {
        const rulingPositions = verticalRulings
            .filter(({ top, bottom }) => top < y && y < bottom)
            .map(({ x }) => x);
        const gapScores = words.map((_, index) =>
            index === 0 ? 1 : scoreGap(words, index, spacing, rulingPositions),
        );
        return { y, phrases: groupPhrases(words, gapScores, y), rulingPositions };
    });
    return splitLeadingCounts(phraseRows);
}
