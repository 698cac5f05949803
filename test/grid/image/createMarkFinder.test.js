import * as fc from 'fast-check';

import { createMarkFinder } from '../../../src/grid/image/createMarkFinder.js';
import { findRulingLines } from '../../../src/grid/image/findRulingLines.js';
import {
    createHorizontalRule,
    createRectangle,
    createRules,
    createWord,
    createWords,
    getCellBox,
    getShadowIllumination,
    renderPage,
    toRadians,
} from './renderPage.js';

/** Every test examines the middle cell, which spans x 155 to 245 and y 186 to 214. */
const CELL_BOX = getCellBox(2, 1);
const isSkipped = (row, col) => row === 2 && col === 1;
const OTHER_WORDS = createWords({ isSkipped });

const createDigit = (level) => [createRectangle(199, 195, 1.5, 10, level)];
const createSequence = (length, createShape) =>
    Array.from({ length }, (_, index) => createShape(index));
const DASH = [createRectangle(197, 200, 5, 1)];
const CHECK_MARK = createSequence(10, (step) =>
    createRectangle(195 + step, 204 - 1.4 * Math.abs(step - 3), 1.5, 1.5),
);

const CONDITIONS = [
    ['between rules', {}],
    ['without rules', { background: [] }],
    ['between thick rules', { background: createRules({ thickness: 5 }) }],
    ['at 10° of tilt', { angle: toRadians(10) }],
    ['on a sideways page', { angle: toRadians(-86) }],
    ['under keystone and curl', { keystone: 0.25, curl: 14 }],
    ['under the border of a shadow', { getIllumination: getShadowIllumination }],
    ['in a shaded band', { background: [createRectangle(65, 186, 270, 28, 150)] }],
    ['in a noisy photo', { noiseAmplitude: 10 }],
    ['in a blurred photo', { blur: 2.5 }],
    ['beside large text', { zoom: 2.2 }],
    ['beside small text', { zoom: 0.6 }],
];

function findMarks(greyImage, textLayout, regions) {
    const rulingLines = findRulingLines(greyImage, textLayout);
    return regions.flatMap(createMarkFinder(greyImage, { ...textLayout, rulingLines }));
}

function findMark({ marks = [], background = createRules(), region = CELL_BOX, ...pageOptions }) {
    const page = renderPage({
        words: OTHER_WORDS,
        shapes: [...background, ...marks],
        ...pageOptions,
    });
    return findMarks(page.greyImage, page.textLayout, [page.toQuad(region)])[0] ?? null;
}

describe('a cell with unread ink', () => {
    test.each(CONDITIONS)('has its dash found %s', (_, options) => {
        expect(findMark({ ...options, marks: DASH })).not.toBeNull();
    });

    test.each([
        ['a lone digit', createDigit()],
        ['a check mark', CHECK_MARK],
        ['a pencil stroke', createDigit(160)],
        ['a filled square', [createRectangle(196, 196, 8, 8)]],
        ['a digit next to a rule', [createRectangle(239, 195, 1.5, 10)]],
        ['a whole word', createWord(2, 1).strokes],
    ])('is found when it holds %s', (_, marks) => {
        expect(findMark({ marks })).not.toBeNull();
    });

    test('is found when the ink is light on dark', () => {
        const background = [createRectangle(155, 186, 90, 28, 50)];
        expect(findMark({ background, marks: createDigit(230) })).not.toBeNull();
    });

    test('gets the box of its ink', () => {
        expect(findMark({ marks: [createRectangle(200, 196, 2, 8)] })).toEqual({
            x: 0.5,
            y: 0.49,
            w: 0.005,
            h: 0.02,
        });
    });
});

describe('an empty cell', () => {
    const OVERSIZED_REGION = { x: 149, y: 180, w: 102, h: 40 };

    test.each(CONDITIONS)('has no mark %s', (_, options) => {
        expect(findMark(options)).toBeNull();
    });

    test.each(CONDITIONS)('has no mark when its region overshoots %s', (_, options) => {
        expect(findMark({ ...options, region: OVERSIZED_REGION })).toBeNull();
    });

    test.each([
        ['a speck of dust', [createRectangle(200, 200, 1, 1, 120)]],
        ['print showing through the page', createWord(2, 1, { level: 200 }).strokes],
        ['a line to write on', [createHorizontalRule(206, { start: 165, end: 235 })]],
        ['dot leaders', createSequence(12, (step) => createRectangle(165 + 6 * step, 204, 2, 2))],
        [
            'a dashed horizontal rule',
            createSequence(30, (step) => createRectangle(65 + 9 * step, 208, 5, 1)),
        ],
        [
            'a dashed vertical rule',
            createSequence(23, (step) => createRectangle(238, 130 + 6 * step, 1, 3)),
        ],
    ])('has no mark for %s', (_, marks) => {
        expect(findMark({ marks })).toBeNull();
    });

    test('has no mark for recognised text that reaches into it', () => {
        const words = [createWord(2, 0, { letterCount: 18 })];
        expect(findMark({ words, background: [] })).toBeNull();
    });
});

test('returns a box within the image, or null, for any image and regions', () => {
    const coordinate = fc.double({ min: -0.5, max: 1.5, noNaN: true });
    const quad = fc.array(fc.record({ x: coordinate, y: coordinate }), {
        minLength: 4,
        maxLength: 4,
    });
    const edge = fc.integer({ min: 1, max: 48 });
    const image = fc
        .tuple(edge, edge)
        .chain(([width, height]) =>
            fc
                .uint8Array({ minLength: width * height, maxLength: width * height })
                .map((pixels) => ({ width, height, pixels })),
        );
    const options = fc.record({
        regions: fc.array(quad),
        textBoxes: fc.array(quad, { maxLength: 2 }),
        textHeight: fc.integer({ min: 0, max: 150 }).map((percent) => percent / 100),
        angle: fc.integer({ min: -180, max: 180 }).map(toRadians),
    });
    const isWithinImage = ({ x, y, w, h }) => x >= 0 && y >= 0 && Math.max(x + w, y + h) < 1 + 1e-9;
    fc.assert(
        fc.property(image, options, (greyImage, { regions, ...textLayout }) => {
            expect(findMarks(greyImage, textLayout, regions).every(isWithinImage)).toBe(true);
        }),
        { seed: 1, numRuns: 300 },
    );
});
