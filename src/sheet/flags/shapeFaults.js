/** Faults in columns of codes, dates and times, whose values share one shape such as AA9999. */

import { findSingleEdit } from '../findSingleEdit.js';
import { countOccurrences, findMode, getMax, getMin } from '../statistics.js';
import { areLookalikes, DIGIT_BY_LOOKALIKE } from './lookalikes.js';
import { getTokenShape, isValueToken } from './parseCellText.js';

const MIN_REGULAR_COUNT = 3;
const MIN_REGULAR_SHARE = 0.7;
const MAX_DIFFERENCE_COUNT = 2;
/** Shorter codes, such as shelves A1 and B12, vary in length on purpose. */
const MIN_FIXED_LENGTH = 5;
const MIN_FIXED_RUN_LENGTH = 4;
/** Among this many codes of one length, another length is suspect whatever its value. */
const MIN_CONCLUSIVE_COUNT = 20;
/** A few values understate the range of a column, so it extends by this many times their spread. */
const RANGE_MARGIN_FACTOR = 2;
const SEPARATOR = /[.,:;/\s-]/;

/** Returns the character that `character` stands for where the shape has `symbol`, or null. */
function repairCharacter(character, symbol, regularCharacters) {
    if (symbol === '9') {
        return DIGIT_BY_LOOKALIKE[character] ?? null;
    }
    if (symbol === 'A') {
        return regularCharacters.find((letter) => areLookalikes(letter, character)) ?? null;
    }
    return SEPARATOR.test(character) || symbol === '/' ? symbol : null;
}

function repairText(text, differingIndices, regularShape, regularTexts) {
    const characters = text.split('');
    differingIndices.forEach((index) => {
        const regularCharacters = regularTexts.map((regularText) => regularText[index]);
        characters[index] = repairCharacter(text[index], regularShape[index], regularCharacters);
    });
    return characters.includes(null) ? null : characters.join('');
}

/** Folds the runs that vary in length on purpose: words, short numbers, and measured values. */
function foldShape(shape) {
    const isMeasurement = /[%(]/.test(shape);
    return shape
        .replace(/A+/g, 'A')
        .replace(/9+/g, (run) => (run.length < MIN_FIXED_RUN_LENGTH || isMeasurement ? '9' : run))
        .replace(/\s/g, '');
}

/**
 * Tests whether `text` differs in length only because it holds an unpadded number that is near the
 * range of the others, as INV-998 is beside INV-1000 and INV-1003.
 */
function continuesRange(text, regularTexts) {
    const listRuns = (code) => code.match(/\d+/g);
    const runs = listRuns(text);
    const regularRunLists = regularTexts.map(listRuns);
    const index = runs.findIndex((run, i) => run.length !== regularRunLists[0][i]?.length);
    if (index < 0 || runs.length !== regularRunLists[0].length) {
        return false;
    }
    const regularRuns = regularRunLists.map((runList) => runList[index]);
    const min = getMin(regularRuns, Number);
    const max = getMax(regularRuns, Number);
    const value = Number(runs[index]);
    const isPadded = [runs[index], ...regularRuns].some((run) => run.startsWith('0'));
    return !isPadded && Math.max(min - value, value - max) <= (max - min) * RANGE_MARGIN_FACTOR;
}

/** Tests whether a character was lost from `text` or added to it. */
function hasWrongLength({ text, shape }, { regularShape, regularTexts, shapeCounts }) {
    // A second length that recurs belongs to the column, as with SK-683 beside SK-5448.
    const isOneOff = shapeCounts.get(shape) === 1 && findSingleEdit(shape, regularShape) >= 0;
    return (
        isOneOff &&
        regularShape.length >= MIN_FIXED_LENGTH &&
        (regularTexts.length >= MIN_CONCLUSIVE_COUNT || !continuesRange(text, regularTexts))
    );
}

function findFault(entry, pattern) {
    const { text, shape } = entry;
    const { regularShape, regularTexts } = pattern;
    if (foldShape(shape) === foldShape(regularShape)) {
        return null;
    }
    const message = `Not in the same form as the others, such as ${regularTexts[0]}`;
    const fault = { reason: 'wrongShape', message, suggestion: null };
    if (shape.length !== regularShape.length) {
        return hasWrongLength(entry, pattern) ? fault : null;
    }
    const indices = shape
        .split('')
        .flatMap((symbol, index) => (symbol === regularShape[index] ? [] : [index]));
    const suggestion = repairText(text, indices, regularShape, regularTexts);
    const isAlphanumeric = indices.every((index) =>
        /[A9]{2}/.test(shape[index] + regularShape[index]),
    );
    const maxDifferenceCount = isAlphanumeric || suggestion ? MAX_DIFFERENCE_COUNT : 1;
    return indices.length <= maxDifferenceCount ? { ...fault, suggestion } : null;
}

/** Returns { row, fault } for each value of `column` that narrowly misses the common shape. */
export function findShapeFaults({ tokens, firstValueRow }) {
    const entries = [];
    let valueCount = 0;
    tokens.forEach((token, row) => {
        if (row >= firstValueRow && isValueToken(token)) {
            valueCount++;
            const shape = getTokenShape(token);
            if (shape) {
                entries.push({ row, text: token.text, shape });
            }
        }
    });
    const shapes = entries.map(({ shape }) => shape);
    const { value: regularShape, count } = findMode(shapes);
    if (count < MIN_REGULAR_COUNT || count < valueCount * MIN_REGULAR_SHARE) {
        return [];
    }
    const regularTexts = entries
        .filter(({ shape }) => shape === regularShape)
        .map(({ text }) => text);
    const pattern = { regularShape, regularTexts, shapeCounts: countOccurrences(shapes) };
    return entries
        .filter(({ shape }) => shape !== regularShape)
        .map((entry) => ({ row: entry.row, fault: findFault(entry, pattern) }))
        .filter(({ fault }) => fault);
}
