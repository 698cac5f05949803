import { findRulingLines } from '../../../src/grid/image/findRulingLines.js';
import { getMax, getMean, getMin } from '../../../src/sheet/statistics.js';
import {
    COLUMN_EDGES,
    createHorizontalRule,
    createRectangle,
    createRules,
    createWords,
    getShadowIllumination,
    renderPage,
    ROW_EDGES,
    toRadians,
} from './renderPage.js';

const NO_LINES = { horizontal: [], vertical: [] };
const POSITION_TOLERANCE = 1.5;
/** Each end of a line may stop short by 10 pixels, since a junction hides a rule's edges. */
const LENGTH_TOLERANCE = 20;
const TABLE_WIDTH = COLUMN_EDGES.at(-1) - COLUMN_EDGES[0];
const TABLE_HEIGHT = ROW_EDGES.at(-1) - ROW_EDGES[0];

/** Returns the lines of a generated page as `{ position, start, end }` in page coordinates. */
function findLines(pageOptions, textLayoutChanges) {
    const { greyImage, textLayout, toPage } = renderPage(pageOptions);
    const lines = findRulingLines(greyImage, { ...textLayout, ...textLayoutChanges });
    const describeLines = (polylines, along, across) =>
        polylines
            .map((polyline) => polyline.map(toPage))
            .map((points) => ({
                position: getMean(points, (point) => point[across]),
                start: getMin(points, (point) => point[along]),
                end: getMax(points, (point) => point[along]),
            }))
            .sort((first, second) => first.position - second.position);
    return {
        horizontal: describeLines(lines.horizontal, 'x', 'y'),
        vertical: describeLines(lines.vertical, 'y', 'x'),
    };
}

function expectWholeRules(lines, expectedPositions, expectedLength) {
    expect(lines).toHaveLength(expectedPositions.length);
    lines.forEach(({ position, start, end }, index) => {
        expect(Math.abs(position - expectedPositions[index])).toBeLessThan(POSITION_TOLERANCE);
        expect(end - start).toBeGreaterThan(expectedLength - LENGTH_TOLERANCE);
    });
}

describe('findRulingLines', () => {
    test.each([
        ['on a square page', {}],
        ['at 10° clockwise', { angle: toRadians(10) }],
        ['at 10° anticlockwise', { angle: toRadians(-10) }],
        ['on a sideways page', { angle: toRadians(94) }],
        ['on an upside-down page', { angle: toRadians(-177) }],
        ['under keystone', { keystone: 0.25 }],
        ['on a curled page', { curl: 14 }],
        ['under a shadow', { getIllumination: getShadowIllumination }],
        ['in a blurred photo', { blur: 3 }],
        ['in a noisy photo', { noiseAmplitude: 14 }],
        ['beside large text', { zoom: 2.2 }],
        ['beside small text', { zoom: 0.5 }],
        ['when thick', { shapes: createRules({ thickness: 4 }) }],
        ['when thinner than a pixel', { shapes: createRules({ thickness: 0.25 }), angle: 0.05 }],
        ['when faint', { shapes: createRules({ level: 202 }) }],
        [
            'when light on dark',
            {
                shapes: createRules({ level: 230 }),
                words: createWords({ level: 230 }),
                paperLevel: 50,
            },
        ],
    ])('finds each rule once %s', (_, pageOptions) => {
        const { horizontal, vertical } = findLines({ shapes: createRules(), ...pageOptions });
        expectWholeRules(horizontal, ROW_EDGES, TABLE_WIDTH);
        expectWholeRules(vertical, COLUMN_EDGES, TABLE_HEIGHT);
    });

    test('finds both borders of a shaded band', () => {
        const { horizontal } = findLines({ shapes: [createRectangle(65, 158, 270, 28, 205)] });
        expectWholeRules(horizontal, [158, 186], TABLE_WIDTH);
    });

    test('reports a double rule as one line', () => {
        const shapes = [createHorizontalRule(156.5), createHorizontalRule(159.5)];
        expectWholeRules(findLines({ shapes }).horizontal, [158], TABLE_WIDTH);
    });

    test('ends a rule where a spanning cell interrupts it', () => {
        const shapes = [
            createHorizontalRule(186, { end: 155 }),
            createHorizontalRule(186, { start: 245 }),
        ];
        expectWholeRules(findLines({ shapes }).horizontal, [186, 186], 90);
    });

    test('finds nothing in recognised text', () => {
        expect(findLines({})).toEqual(NO_LINES);
    });

    test('finds nothing in text that the recogniser skipped', () => {
        expect(findLines({}, { textBoxes: [] })).toEqual(NO_LINES);
    });

    test('finds nothing at the border of a shadow', () => {
        expect(findLines({ getIllumination: getShadowIllumination })).toEqual(NO_LINES);
    });

    test('finds nothing in noise', () => {
        expect(findLines({ words: [], noiseAmplitude: 20 })).toEqual(NO_LINES);
    });

    test('does not take a dash for a rule', () => {
        const shapes = [createHorizontalRule(200, { start: 190, end: 204 })];
        expect(findLines({ shapes, words: [] })).toEqual(NO_LINES);
    });

    test('does not take a column of unread 1s for a rule', () => {
        const shapes = Array.from({ length: 15 }, (_, row) =>
            createRectangle(200, 80 + 16 * row, 1.5, 10),
        );
        expect(findLines({ shapes, words: [] })).toEqual(NO_LINES);
    });

    test('finds nothing when the text is too small to tell from rules', () => {
        expect(findLines({ shapes: createRules(), zoom: 0.2 })).toEqual(NO_LINES);
    });
});
