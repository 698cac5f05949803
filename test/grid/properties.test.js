import * as fc from 'fast-check';

import { buildGrid } from '../../src/grid/buildGrid.js';
import { readPage, recognisePage } from './support/recognisePage.js';

const RUN_OPTIONS = { seed: 3, numRuns: 200 };
const COLUMN_GAP = ' '.repeat(4);

const coordinate = fc.oneof(
    fc.double({ min: -0.1, max: 1.1, noNaN: true }),
    fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
);
const size = fc.integer({ min: 0, max: 300 }).map((permille) => permille / 1000);
const bbox = fc.record({ x: coordinate, y: coordinate, w: size, h: size });
const corners = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 4,
    maxLength: 4,
});
const confidence = fc.constantFrom(0.3, 0.5, 1);
const imageSize = fc.record({
    width: fc.integer({ min: 1, max: 4000 }),
    height: fc.integer({ min: 1, max: 4000 }),
});

const stripedImage = fc.integer({ min: 2, max: 40 }).map((period) => {
    const [width, height] = [120, 90];
    const isInk = (index) =>
        (index % width) % period === 0 || Math.floor(index / width) % period === 0;
    const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
        isInk(index) ? 0 : 255,
    );
    return { width, height, pixels };
});

/** Lines with arbitrary, unrelated boxes, whose words come from `wordText`. */
function createLinesArbitrary(wordText) {
    const words = fc.array(fc.record({ text: wordText, confidence, bbox }), { maxLength: 4 });
    const line = fc
        .record({
            words,
            confidence,
            bbox,
            corners: fc.option(corners, { nil: undefined }),
            hasWords: fc.boolean(),
        })
        .map(({ hasWords, ...fields }) => ({
            ...fields,
            text: fields.words.map((word) => word.text).join(' '),
            words: hasWords ? fields.words : undefined,
        }));
    return fc.array(line, { maxLength: 30, size: 'max' });
}

const anyLines = createLinesArbitrary(
    fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9.,|$-]{0,5}$/)),
);
const plainLines = createLinesArbitrary(fc.stringMatching(/^[A-Za-z][a-z0-9]{0,6}$/));

const label = fc.stringMatching(/^[A-Z][a-z]{2,7}( [a-z]{2,6})?$/);
const amount = fc.integer({ min: 0, max: 999999 }).map((cents) => (cents / 100).toFixed(2));
const textRows = fc.integer({ min: 1, max: 6 }).chain((amountCount) => {
    const amounts = fc.array(amount, { minLength: amountCount, maxLength: amountCount });
    const row = fc.tuple(label, amounts).map(([first, rest]) => [first, ...rest]);
    return fc.array(row, { minLength: 3, maxLength: 20, size: 'max' });
});

function printTable(rows) {
    const padText = (text, col) => (col === 0 ? text.padEnd(15) : text.padStart(7));
    return rows.map((row) => row.map(padText).join(COLUMN_GAP)).join('\n');
}

function getSortedWords(items) {
    return items.flatMap(({ text }) => text.match(/\S+/g) ?? []).sort();
}

test('any input gives a rectangular grid', () => {
    const input = fc.record({
        lines: anyLines,
        imageSize,
        cropCorners: fc.option(corners, { freq: 2 }),
        greyImage: fc.option(stripedImage, { freq: 2 }),
    });
    const property = fc.property(input, (gridInput) => {
        const rowLengths = buildGrid(gridInput).rows.map((row) => row.length);
        expect(new Set(rowLengths).size).toBeLessThanOrEqual(1);
    });
    fc.assert(property, RUN_OPTIONS);
});

test('every box lies within the image', () => {
    const property = fc.property(anyLines, imageSize, (lines, size) => {
        const boxes = buildGrid({ lines, imageSize: size })
            .rows.flat()
            .flatMap((cell) => cell.bbox ?? []);
        const edges = boxes.flatMap(({ x, y, w, h }) => [x, y, x + w, y + h]);
        expect(edges.filter((edge) => !(edge >= 0 && edge <= 1 + 1e-9))).toEqual([]);
    });
    fc.assert(property, RUN_OPTIONS);
});

test('no word is lost or repeated', () => {
    const property = fc.property(plainLines, imageSize, (lines, size) => {
        const { rows } = buildGrid({ lines, imageSize: size });
        expect(getSortedWords(rows.flat())).toEqual(getSortedWords(lines));
    });
    fc.assert(property, RUN_OPTIONS);
});

test('the order of the lines has no effect', () => {
    const shuffledInputs = textRows.chain((rows) => {
        const input = recognisePage(printTable(rows), { tiltDegrees: 3 });
        const lines = fc.shuffledSubarray(input.lines, { minLength: input.lines.length });
        return fc.tuple(fc.constant(input), lines);
    });
    const property = fc.property(shuffledInputs, ([input, lines]) => {
        expect(buildGrid({ ...input, lines })).toEqual(buildGrid(input));
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 50 });
});

test('a table gives the same grid at any tilt up to 10°', () => {
    const view = fc.record({
        tiltDegrees: fc.integer({ min: -100, max: 100 }).map((tenths) => tenths / 10),
        hasCorners: fc.boolean(),
        hasWords: fc.boolean(),
    });
    const property = fc.property(textRows, view, (rows, options) => {
        expect(readPage(printTable(rows), options)).toEqual(rows.map((row) => row.join('|')));
    });
    fc.assert(property, RUN_OPTIONS);
});
