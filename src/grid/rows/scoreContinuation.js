import { getAlignmentError } from '../geometry.js';
import { getSum } from '../../sheet/statistics.js';
import { startsInLowerCase } from '../text/textPatterns.js';

/** Pitches, as shares of the row pitch, that are clearly smaller and larger than it. */
const TIGHT_PITCH = 0.8;
const LOOSE_PITCH = 1.15;
/** The lines of a cell are evenly spaced: this multiple of an adjacent pitch starts a new one. */
const PARAGRAPH_PITCH = 1.25;
/** In text heights. */
const SPACE_WIDTH = 0.5;
const MIN_INDENT = 0.4;

/** Endings that a cell rarely has: a comma, a hyphen, an unclosed bracket, a conjunction. */
const OPEN_ENDING = /(?:[,&/、，-]|\([^)]*|\b(?:and|or|of|the|for|in|to|with|from|by|per))$/;
/** An aside such as "(per 100 g)", but not an item number such as "(a)". */
const PARENTHETICAL = /^\([^)]{3}/;

const getWidth = ({ left, right }) => right - left;

export function isTight({ pitch, lowerRow }) {
    return pitch < TIGHT_PITCH * lowerRow.rowPitch;
}

function isLoose({ pitch, adjacentPitch, lowerRow }) {
    return pitch > LOOSE_PITCH * lowerRow.rowPitch || pitch > PARAGRAPH_PITCH * adjacentPitch;
}

/** Tests whether the first word of `lower` would have fitted at the end of `upper`. */
function hasRoomForNextWord({ upper, lower, column }) {
    return getWidth(upper) + SPACE_WIDTH + getWidth(lower.words[0]) < getWidth(column);
}

function isOutdented({ upper, lower }) {
    return lower.left < upper.left && getAlignmentError(upper, lower) > MIN_INDENT;
}

function continuesInLowerCase({ lower, block, column }) {
    const isLowerCaseUsual = column.isLowerCase && startsInLowerCase(block.fragments[0].text);
    return startsInLowerCase(lower.text) && !isLowerCaseUsual;
}

/** A cell that ruling lines leave open beside several rows is exempt: it spans those rows. */
function repeatsAmount({ upperRow, lowerRow, block }) {
    return block.hasAmount && lowerRow.hasAmount && upperRow.band === lowerRow.band;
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
    { weight: 2.5, test: isTight },
    { weight: -2, test: isLoose },
    { weight: -1, test: hasRoomForNextWord },
    { weight: -1.5, test: isOutdented },
    // Wording.
    { weight: 2, test: continuesInLowerCase },
    { weight: 2.5, test: ({ lower }) => PARENTHETICAL.test(lower.text) },
    { weight: 1.5, test: ({ upper }) => !upper.isValue && OPEN_ENDING.test(upper.text) },
    { weight: -2, test: ({ upper }) => upper.text.endsWith(':') },
    { weight: -1.5, test: ({ upper }) => upper.isValue },
    // The other columns: a row has one key, on its first line, and one line of amounts.
    { weight: 1, test: lacksKey },
    { weight: 1.5, test: (pair) => lacksKey(pair) && isSparse(pair) },
    { weight: -3, test: repeatsAmount },
];

/** Returns the sum of the EVIDENCE that holds for a StackedPair and its context. */
export function scoreContinuation(context) {
    return getSum(EVIDENCE, ({ weight, test }) => (test(context) ? weight : 0));
}
