import { buildGrid } from '../../src/grid/buildGrid.js';
import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from '../../src/sheet/limits.js';
import { formatRows, recognisePage } from './support/recognisePage.js';

const IMAGE_SIZE = { width: 1000, height: 1000 };

const buildPageGrid = (pageText, options) => buildGrid(recognisePage(pageText, options));

function buildLineGrid(text, bbox = { x: 0.1, y: 0.1, w: 0.8, h: 0.05 }) {
    return buildGrid({ lines: [{ text, confidence: 1, bbox }], imageSize: IMAGE_SIZE });
}

function printNumbers(rowCount, colCount) {
    return `${'100    '.repeat(colCount)}\n`.repeat(rowCount);
}

describe('cells', () => {
    test('an empty position has no confidence and no box', () => {
        const { rows } = buildPageGrid('Name     Mark\nAmal\nChen       12');
        expect(rows[1][1]).toEqual({ text: '', confidence: null, bbox: null });
    });

    test('a cell has the lowest confidence of its words', () => {
        const input = recognisePage('Rye bread     2.35');
        input.lines[0].words[1].confidence = 0.4;
        expect(buildGrid(input).rows[0][0].confidence).toBe(0.4);
    });

    test('a cell keeps its box in the coordinates of the tilted image', () => {
        const input = recognisePage('Hexagon bolts     120\nSpring washers     85', {
            tiltDegrees: 8,
        });
        const { x, y, w, h } = input.lines[3].bbox;
        expect(buildGrid(input).rows[1][1].bbox).toEqual({
            x: expect.closeTo(x),
            y: expect.closeTo(y),
            w: expect.closeTo(w),
            h: expect.closeTo(h),
        });
    });

    test('words that the recogniser did not separate by a space stay attached', () => {
        const input = recognisePage('東京 駅前     1200');
        input.lines[0].text = '東京駅前';
        expect(formatRows(buildGrid(input))).toEqual(['東京駅前|1200']);
    });

    test('text is kept when the words do not cover their line', () => {
        const input = recognisePage('Rye bread     2.35');
        input.lines[0].words.pop();
        expect(formatRows(buildGrid(input))).toEqual(['Rye bread|2.35']);
    });

    test('text is kept when its box has no size', () => {
        expect(formatRows(buildLineGrid('Total', { x: 0.5, y: 0.5, w: 0, h: 0 }))).toEqual([
            'Total',
        ]);
    });
});

describe('no table', () => {
    test('no lines give no rows', () => {
        expect(buildGrid({ lines: [], imageSize: IMAGE_SIZE }).rows).toEqual([]);
    });

    test('ruling lines alone give no rows', () => {
        expect(buildLineGrid('| |').rows).toEqual([]);
    });

    test('a list is reported as a single column', () => {
        expect(buildPageGrid('Milk\nEggs\nRye bread').isSingleColumn).toBe(true);
    });
});

describe('header suggestion', () => {
    test.each([
        ['labels', 'Item      Count\nBolts       120', true],
        ['years', 'Site      2025     2026\nNorth      120      140', true],
        ['values', 'Bolts       120\nNuts         85', false],
        ['a title', 'Stock\nBolts       120\nNuts         85', false],
    ])('a first row of %s', (_, pageText, expected) => {
        expect(buildPageGrid(pageText).headerRow).toBe(expected);
    });
});

describe('limits', () => {
    test('rows beyond the limit are dropped and counted', () => {
        const { rows, droppedRowCount } = buildPageGrid(printNumbers(MAX_ROW_COUNT + 3, 2));
        expect([rows.length, droppedRowCount]).toEqual([MAX_ROW_COUNT, 3]);
    });

    test('columns beyond the limit are dropped and counted', () => {
        const { rows, droppedColCount } = buildPageGrid(printNumbers(2, MAX_COL_COUNT + 4));
        expect([rows[0].length, droppedColCount]).toEqual([MAX_COL_COUNT, 4]);
    });

    test('a long text is truncated and counted', () => {
        const { rows, truncatedCellCount } = buildLineGrid('a'.repeat(MAX_CELL_LENGTH + 1));
        expect([rows[0][0].text.length, truncatedCellCount]).toEqual([MAX_CELL_LENGTH, 1]);
    });

    test('truncation does not split a surrogate pair', () => {
        const keptText = 'a'.repeat(MAX_CELL_LENGTH - 1);
        expect(buildLineGrid(`${keptText}😀`).rows[0][0].text).toBe(keptText);
    });
});
