import { buildGrid } from '../../src/grid/buildGrid.js';
import { formatRows, getCorners, readPage, recognisePage } from './support/recognisePage.js';

const PAGE = `
    Description of goods        Shelf        Count        Price
    Hexagon bolts, zinc         A1             120         0.15
    Spring washers              A2              85         0.05
    Butt hinges, brass          B4              16         2.40
    Shelf brackets              C1              44         1.10
    Cup hooks, white            C2             300         0.08
    Door chains                 D7               9         3.75`;
const EXPECTED_ROWS = [
    'Description of goods|Shelf|Count|Price',
    'Hexagon bolts, zinc|A1|120|0.15',
    'Spring washers|A2|85|0.05',
    'Butt hinges, brass|B4|16|2.40',
    'Shelf brackets|C1|44|1.10',
    'Cup hooks, white|C2|300|0.08',
    'Door chains|D7|9|3.75',
];

describe('deskew', () => {
    test('corrects keystone', () => {
        expect(readPage(PAGE, { keystone: 0.25, tiltDegrees: 4 })).toEqual(EXPECTED_ROWS);
    });

    test('corrects page curl', () => {
        expect(readPage(PAGE, { curl: 1.5 })).toEqual(EXPECTED_ROWS);
    });

    test('corrects tilt from the bounding boxes alone', () => {
        expect(readPage(PAGE, { tiltDegrees: 7, hasCorners: false, hasWords: false })).toEqual(
            EXPECTED_ROWS,
        );
    });

    test('corrects tilt when short lines are reported as level', () => {
        const page = `
            Bolts          120         0.15
            Washers         85         0.05
            Hinges          16         2.40
            Hooks          300         0.08`;
        const input = recognisePage(page, { tiltDegrees: 8 });
        const lines = input.lines.map((line) => ({ ...line, corners: getCorners(line.bbox) }));
        expect(formatRows(buildGrid({ ...input, lines }))).toEqual(readPage(page));
    });

    test.each([90, 180, 270, 93, 176])('reads a table turned by %i°', (tiltDegrees) => {
        expect(readPage(PAGE, { tiltDegrees })).toEqual(EXPECTED_ROWS);
    });

    test.each([
        [3, 0],
        [90, 3],
        [180, 2],
        [270, 1],
    ])('reports that text turned by %i° needs %i quarter turns', (tiltDegrees, expectedCount) => {
        expect(buildGrid(recognisePage(PAGE, { tiltDegrees })).quarterTurnCount).toBe(
            expectedCount,
        );
    });

    test('drops text outside the crop corners', () => {
        const input = recognisePage(PAGE);
        const lastRowTop = input.lines.at(-1).bbox.y;
        const cropCorners = getCorners({ x: 0, y: 0, w: 1, h: lastRowTop });
        expect(formatRows(buildGrid({ ...input, cropCorners }))).toEqual(
            EXPECTED_ROWS.slice(0, -1),
        );
    });

    test('trusts the text over imprecise crop corners', () => {
        const cropCorners = [
            { x: 0.02, y: 0.2 },
            { x: 0.99, y: 0.33 },
            { x: 0.93, y: 0.68 },
            { x: 0.08, y: 0.8 },
        ];
        expect(formatRows(buildGrid({ ...recognisePage(PAGE), cropCorners }))).toEqual(
            EXPECTED_ROWS,
        );
    });
});
