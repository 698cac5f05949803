import { getAlignmentError } from '../geometry.js';
import { getSum } from '../statistics.js';
import { startsInLowerCase } from '../text/textPatterns.js';

/** Pitches, as shares of the row pitch, that are clearly smaller and larger than it. */
const TIGHT_PITCH = 0.85;
const LOOSE_PITCH = 1.15;
/** In text heights. */
const SPACE_WIDTH = 0.5;
const MIN_INDENT = 0.4;
const OPEN_ENDING = /(?:[,&/、，-]|\([^)]*|\b(?:and|or|of|the|for|in|to|with|from|by|per))$/;

/** An aside such as "(per 100 g)", but not an item number such as "(a)". */
const PARENTHETICAL = /^\([^)]{3}/;

const getWidth = ({ left, right }) => right - left;

export function isTight({ pitch, lowerRow }) {
    return pitch < TIGHT_PITCH * lowerRow.rowPitch;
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
    return block.hasAmount && lowerRow.hasAmount && upperRow.bandIndex === lowerRow.bandIndex;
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
    { weight: 2, test: isTight },
    { weight: -2, test: ({ pitch, lowerRow }) => pitch > LOOSE_PITCH * lowerRow.rowPitch },
    {
        weight: 2,
        test: ({ lower, block }) =>
            startsInLowerCase(lower.text) && !startsInLowerCase(block.fragments[0].text),
    },
    { weight: 2.5, test: ({ lower }) => PARENTHETICAL.test(lower.text) },
    { weight: 1.5, test: ({ upper }) => !upper.isValue && OPEN_ENDING.test(upper.text) },
    { weight: -2, test: ({ upper }) => upper.text.endsWith(':') },
    { weight: -1.5, test: ({ upper }) => upper.isValue },
    { weight: -1, test: hasRoomForNextWord },
    { weight: -1.5, test: isOutdented },
    // A row starts with its key in the first column; the further lines of its cells have none.
    { weight: 1, test: lacksKey },
    { weight: 1.5, test: (pair) => lacksKey(pair) && isSparse(pair) },
    { weight: -3, test: repeatsAmount },
];

/** Returns the sum of the EVIDENCE that holds for a StackedPair and its context. */
export function scoreContinuation(context) {
    return getSum(EVIDENCE, ({ weight, test }) => (test(context) ? weight : 0));
}
