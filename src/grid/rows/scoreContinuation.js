import { getAlignmentError, getWidth } from '../geometry.js';
import { getSum } from '../../sheet/statistics.js';
import { startsInLowerCase } from '../text/textPatterns.js';

/** Pitches, as shares of the row pitch, that are clearly and slightly smaller than it. */
const TIGHT_PITCH = 0.8;
const REDUCED_PITCH = 0.9;
/** The lines of a cell are evenly spaced: this multiple of an adjacent pitch starts a new one. */
const PARAGRAPH_PITCH = 1.25;
/** In text heights. */
const SPACE_WIDTH = 0.5;
const MIN_INDENT = 0.4;

/** Endings that a cell rarely has: a comma, a hyphen, an unclosed bracket, a conjunction. */
const OPEN_ENDING = /(?:[,&/、，-]|\([^)]*|\b(?:and|or|of|the|for|in|to|with|from|by|per))$/;
/** An aside such as "(per 100 g)", but not an item number such as "(a)". */
const PARENTHETICAL = /^\([^)]{3}/;

export function isTight({ pitch, lowerRow }) {
    return pitch < TIGHT_PITCH * lowerRow.rowPitch;
}

/** Handwritten rows are unevenly spaced, so a text row that fills every column must be tight. */
function isPitchReduced({ pitch, lowerRow, colCount }) {
    const maxShare = lowerRow.fragments.length === colCount ? TIGHT_PITCH : REDUCED_PITCH;
    return pitch < maxShare * lowerRow.rowPitch;
}

/** A cell that spans ruled rows is exempt: a ruling line would have ended it. */
function startsParagraph({ pitch, adjacentPitch, upperRow, lowerRow }) {
    return pitch > PARAGRAPH_PITCH * adjacentPitch && upperRow.band === lowerRow.band;
}

/** Tests whether the first word of `lower` would have fitted at the end of `upper`. */
function hasRoomForNextWord({ upper, lower, column }) {
    return getWidth(upper) + SPACE_WIDTH + getWidth(lower.words[0]) < getWidth(column);
}

function isOutdented({ upper, lower }) {
    return lower.left < upper.left && getAlignmentError(upper, lower) > MIN_INDENT;
}

/** A cell that ruling lines leave open beside several rows is exempt: it spans those rows. */
function repeatsAmount({ upperRow, lowerRow, block }) {
    return block.hasAmount && lowerRow.hasAmount && upperRow.band === lowerRow.band;
}

/** Tests whether `lower` is level with amounts, and the lines above it in a body cell are not. */
export function addsAmount({ upperRow, lowerRow, block }) {
    return lowerRow.hasAmount && !block.hasAmount && !upperRow.isHeader;
}

/**
 * Tests for a label that ends level with its amounts, as an earlier one did. The line below a
 * section heading differs: it is indented, or a row pitch away although it would have fitted.
 */
function wrapsLikeEarlierLabel(pair) {
    if (!pair.hasAmountsOnLaterLines || !addsAmount(pair)) return false;
    const isFlushLeft = Math.abs(pair.upper.left - pair.lower.left) < MIN_INDENT;
    return isFlushLeft && (isPitchReduced(pair) || !hasRoomForNextWord(pair));
}

/** Tests whether `lower` is the first of several lower-case labels that each have amounts. */
function startsLowerCaseList(pair) {
    const { lower, nextRow } = pair;
    if (lower.col > 0 || !addsAmount(pair) || !nextRow?.hasKey || !nextRow.hasAmount) return false;
    return startsInLowerCase(lower.text) && startsInLowerCase(nextRow.fragments[0].text);
}

function lacksKey({ lowerRow, block }) {
    return block.hasKey && !lowerRow.hasKey;
}

/** Tests whether the text row of `lower` has prose in only some of the columns after the first. */
function isSparse({ lowerRow, colCount }) {
    return lowerRow.fragments.filter((fragment) => !fragment.isValue).length < colCount - 1;
}

/** Signs that `lower` continues the cell of `upper` (weight > 0) or starts a cell (weight < 0). */
const EVIDENCE = [
    // Spacing and alignment.
    { weight: 1.5, test: isPitchReduced },
    { weight: 1, test: isTight },
    { weight: -2, test: startsParagraph },
    { weight: -1, test: hasRoomForNextWord },
    { weight: -1.5, test: isOutdented },
    // Wording.
    { weight: 2, test: ({ lower }) => startsInLowerCase(lower.text) },
    { weight: -2, test: startsLowerCaseList },
    { weight: 2.5, test: ({ lower }) => PARENTHETICAL.test(lower.text) },
    { weight: 1.5, test: ({ upper }) => !upper.isValue && OPEN_ENDING.test(upper.text) },
    { weight: -2, test: ({ upper }) => upper.text.endsWith(':') },
    // The other columns: a row has one key, on its first line, and one line of amounts.
    { weight: 1, test: lacksKey },
    { weight: 1.5, test: (pair) => lacksKey(pair) && isSparse(pair) },
    { weight: 1.5, test: wrapsLikeEarlierLabel },
    { weight: -3, test: repeatsAmount },
];

/** Returns the sum of the EVIDENCE that holds for a StackedPair and its context. */
export function scoreContinuation(context) {
    return getSum(EVIDENCE, ({ weight, test }) => (test(context) ? weight : 0));
}
