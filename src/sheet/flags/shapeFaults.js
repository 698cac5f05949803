/** Faults in columns of codes, dates and times, whose values share one shape such as AA9999. */

import { findMode } from '../statistics.js';
import { areLookalikes, DIGIT_BY_LOOKALIKE } from './lookalikes.js';
import { getTokenShape } from './parseCellText.js';

const MIN_REGULAR_COUNT = 3;
const MIN_REGULAR_SHARE = 0.7;
const MAX_DIFFERENCE_COUNT = 2;
/** Shorter codes, such as shelves A1 and B12, vary in length on purpose. */
const MIN_FIXED_LENGTH = 5;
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

/** Folds runs that vary in length on purpose: words, and the day in "9/3/2026". */
function foldShape(shape) {
    return shape
        .replace(/A+/g, 'A')
        .replace(/9+/g, (run) => (run.length <= 3 ? '9' : run))
        .replace(/\s/g, '');
}

function findFault(text, shape, regularShape, regularTexts) {
    const createFault = (suggestion) => ({
        reason: 'wrongShape',
        message: `Not in the same form as the others, such as ${regularTexts[0]}`,
        suggestion,
    });
    if (foldShape(shape) === foldShape(regularShape)) {
        return null;
    }
    if (shape.length !== regularShape.length) {
        const isNearMiss =
            Math.abs(shape.length - regularShape.length) === 1 &&
            regularShape.length >= MIN_FIXED_LENGTH;
        return isNearMiss ? createFault(null) : null;
    }
    const differingIndices = shape
        .split('')
        .flatMap((symbol, index) => (symbol === regularShape[index] ? [] : [index]));
    return differingIndices.length <= MAX_DIFFERENCE_COUNT
        ? createFault(repairText(text, differingIndices, regularShape, regularTexts))
        : null;
}

/** Returns { row, fault } for each value of `column` that narrowly misses the common shape. */
export function findShapeFaults({ tokens, firstValueRow }) {
    const entries = [];
    let valueCount = 0;
    tokens.forEach((token, row) => {
        if (row >= firstValueRow && (token.kind === 'text' || token.kind === 'number')) {
            valueCount++;
            const shape = getTokenShape(token);
            if (shape) {
                entries.push({ row, text: token.text, shape });
            }
        }
    });
    const { value: regularShape, count } = findMode(entries.map(({ shape }) => shape));
    if (count < MIN_REGULAR_COUNT || count < valueCount * MIN_REGULAR_SHARE) {
        return [];
    }
    const regularTexts = entries
        .filter(({ shape }) => shape === regularShape)
        .map(({ text }) => text);
    return entries
        .filter(({ shape }) => shape !== regularShape)
        .map(({ row, text, shape }) => ({
            row,
            fault: findFault(text, shape, regularShape, regularTexts),
        }))
        .filter(({ fault }) => fault);
}
