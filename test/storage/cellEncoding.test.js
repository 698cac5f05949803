import * as fc from 'fast-check';

import { EMPTY_CELL } from '../../src/sheet/table.js';
import { decodeCells, encodeCells } from '../../src/storage/cellEncoding.js';
import { MAX_VALUE_BYTE_COUNT } from '../../src/storage/valueSize.js';

const BOX = { x: 0.123456789, y: 0.987654321, w: 0.012345678, h: 0.004567891 };

const createCell = (text) => ({ ...EMPTY_CELL, text, confidence: 0.8765432109876543, bbox: BOX });
const createRows = (rowCount, colCount, text) =>
    new Array(rowCount).fill(new Array(colCount).fill(createCell(text)));

describe('cell encoding', () => {
    test('round-trips any cells through UTF-8', () => {
        const coordinate = fc.integer({ min: 0, max: 10000 }).map((value) => value / 10000);
        const cell = fc.record({
            text: fc.string({ unit: 'binary', minLength: 1 }),
            confidence: fc.option(fc.double({ min: 0, max: 1, noNaN: true })),
            reviewed: fc.boolean(),
            pageIndex: fc.nat(20),
            bbox: fc.option(
                fc.record({ x: coordinate, y: coordinate, w: coordinate, h: coordinate }),
            ),
        });
        const cells = fc.array(fc.oneof(cell, fc.constant(EMPTY_CELL)), {
            minLength: 3,
            maxLength: 3,
        });
        const property = fc.property(fc.array(cells), (rows) => {
            expect(decodeCells(Buffer.from(encodeCells(rows)).toString())).toEqual(rows);
        });
        fc.assert(property, { seed: 1 });
    });

    test.each([
        ['unread marks', { ...EMPTY_CELL, confidence: 0 }],
        ['a cleared cell', { ...EMPTY_CELL, reviewed: true }],
    ])('tells %s from an empty position', (_, cell) => {
        expect(decodeCells(encodeCells([[cell]]))).toEqual([[cell]]);
    });

    test('keeps boxes within half a pixel of a 4,000 px image', () => {
        const [[{ bbox }]] = decodeCells(encodeCells([[createCell('a')]]));
        const errors = Object.keys(BOX).map((name) => Math.abs(bbox[name] - BOX[name]) * 4000);
        expect(Math.max(...errors)).toBeLessThan(0.5);
    });

    test('fits a full table with 100 characters in every cell', () => {
        const json = encodeCells(createRows(200, 50, 'x'.repeat(100)));
        expect(Buffer.byteLength(json)).toBeLessThan(MAX_VALUE_BYTE_COUNT);
    });

    test.each([
        ['two-byte', 'é'.repeat(100)],
        ['three-byte', '表'.repeat(70)],
        ['four-byte', '📦'.repeat(50)],
    ])('measures %s characters in bytes', (_, text) => {
        expect(() => encodeCells(createRows(200, 50, text))).toThrow(
            expect.objectContaining({ code: 'SHEET_TOO_LARGE' }),
        );
    });

    test.each([
        ['cut short', '{"version":1,"rows":[[0'],
        ['ragged', '{"version":1,"rows":[[0,0],[0]]}'],
        ['missing a text', '{"version":1,"rows":[[[5,null,0,0]]]}'],
        ['missing a row', '{"version":1,"rows":[null]}'],
        ['of a newer version', '{"version":2,"rows":[[0]]}'],
    ])('rejects a record that is %s', (_, json) => {
        expect(() => decodeCells(json)).toThrow(expect.objectContaining({ code: 'READ_FAILED' }));
    });
});
