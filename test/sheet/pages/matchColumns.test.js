import { applyEdit } from '../../../src/sheet/edits.js';
import { joinPage } from '../../../src/sheet/pages/joinPage.js';
import { getTextRows } from '../../../src/sheet/table.js';
import {
    createPage,
    createPartialPage,
    createStatement,
    FIRST_ROWS,
    getAddedTexts,
    HEADER,
    NEXT_ROWS,
    selectCols,
    STATEMENT_LAYOUT,
} from './pageFixtures.js';

const DEBIT_ROWS = [NEXT_ROWS[0], NEXT_ROWS[2]];
const CREDIT_ROWS = [NEXT_ROWS[1], ['25/03/2026', 'Interest', '', '1.05', '581.05']];
const OTHER_DISTANCE = { scale: 0.6, shift: 0.3 };

const editStatement = (type, payload) => applyEdit(createStatement(), { type, payload });

function mapBoxes(table, mapBox) {
    const mapCell = (cell) => (cell.bbox ? { ...cell, bbox: mapBox(cell.bbox) } : cell);
    return { ...table, rows: table.rows.map((cells) => cells.map(mapCell)) };
}

describe.each([
    ['the same distance', {}],
    ['further away', OTHER_DISTANCE],
    ['closer', { scale: 1.35, shift: 0.01 }],
])('a page without a header, shot from %s', (_, options) => {
    test('leaves Credit empty when the page has only debits', () => {
        const page = createPartialPage(DEBIT_ROWS, [0, 1, 2, 4], options);
        expect(getAddedTexts(createStatement(), page)).toEqual(DEBIT_ROWS);
    });

    test('leaves Debit empty when the page has only credits', () => {
        const page = createPartialPage(CREDIT_ROWS, [0, 1, 3, 4], options);
        expect(getAddedTexts(createStatement(), page)).toEqual(CREDIT_ROWS);
    });

    test('leaves the first column empty when the page lacks it', () => {
        const page = createPartialPage(NEXT_ROWS, [1, 2, 3, 4], options);
        const expectedRows = NEXT_ROWS.map((texts) => ['', ...texts.slice(1)]);
        expect(getAddedTexts(createStatement(), page)).toEqual(expectedRows);
    });

    test('leaves the last column empty when the page lacks it', () => {
        const page = createPartialPage(CREDIT_ROWS, [0, 1, 3], options);
        const expectedRows = CREDIT_ROWS.map((texts) => [...texts.slice(0, 4), '']);
        expect(getAddedTexts(createStatement(), page)).toEqual(expectedRows);
    });

    test('fills a column that has only its header so far', () => {
        const table = createPage([HEADER, ...FIRST_ROWS.filter((texts) => texts[3] === '')]);
        const page = createPartialPage(CREDIT_ROWS, [0, 1, 3, 4], options);
        expect(getAddedTexts(table, page)).toEqual(CREDIT_ROWS);
    });

    test.each([0, 1, 2, 3, 4])('adds column %i back after the user deleted it', (col) => {
        const result = joinPage(
            editStatement('colDelete', { col }),
            createPage(NEXT_ROWS, options),
        );
        expect(getTextRows(result.table).slice(-4)).toEqual([
            FIRST_ROWS[5].map((text, index) => (index === col ? '' : text)),
            ...NEXT_ROWS,
        ]);
    });

    test.each([0, 1, 2, 3])('merges column %i with the next as the user did', (col) => {
        const page = createPage(NEXT_ROWS, options);
        const expectedRows = getTextRows(applyEdit(page, { type: 'merge', payload: { col } }));
        expect(getAddedTexts(editStatement('merge', { col }), page)).toEqual(expectedRows);
    });

    test('skips a column that the user inserted', () => {
        const table = editStatement('colInsert', { col: 2 });
        const expectedRows = NEXT_ROWS.map((texts) => [
            ...texts.slice(0, 2),
            '',
            ...texts.slice(2),
        ]);
        expect(getAddedTexts(table, createPage(NEXT_ROWS, options))).toEqual(expectedRows);
    });

    test('splits a column that is two columns in the table', () => {
        const textRows = NEXT_ROWS.map(([date, text, ...rest]) => [`${date} ${text}`, ...rest]);
        const layout = selectCols(STATEMENT_LAYOUT, [0, 2, 3, 4]);
        const page = createPage(textRows, { layout, ...options });
        expect(getAddedTexts(createStatement(), page)).toEqual(NEXT_ROWS);
    });
});

describe('matching by position', () => {
    test('matches a third page by the first when the second lacked a column', () => {
        const secondPage = createPartialPage(DEBIT_ROWS, [0, 1, 2, 4], OTHER_DISTANCE);
        const { table } = joinPage(createStatement(), secondPage);
        const thirdPage = createPartialPage(CREDIT_ROWS, [0, 1, 3, 4], { scale: 1.2 });
        expect(getAddedTexts(table, thirdPage)).toEqual(CREDIT_ROWS);
    });

    test('matches the columns of a sideways photo', () => {
        const page = mapBoxes(createPartialPage(CREDIT_ROWS, [0, 1, 3, 4]), ({ x, y, w, h }) => ({
            x: y,
            y: 1 - x - w,
            w: h,
            h: w,
        }));
        expect(getAddedTexts(createStatement(), page)).toEqual(CREDIT_ROWS);
    });

    test('matches the columns after the first photo was deleted', () => {
        const table = { ...createStatement(), imagePaths: [] };
        const page = createPartialPage(CREDIT_ROWS, [0, 1, 3, 4]);
        expect(getAddedTexts(table, page)).toEqual(CREDIT_ROWS);
    });
});

describe('matching by content', () => {
    test('matches the columns when the table has no positions', () => {
        const table = mapBoxes(createStatement(), () => null);
        const page = createPartialPage(NEXT_ROWS, [1, 4]);
        expect(getAddedTexts(table, page).map((texts) => texts.slice(0, 2))).toEqual(
            NEXT_ROWS.map((texts) => ['', texts[1]]),
        );
    });

    test('matches a page with a single column', () => {
        const page = createPartialPage(NEXT_ROWS, [1], OTHER_DISTANCE);
        expect(getAddedTexts(createStatement(), page)[0]).toEqual(['', 'Stationery', '', '', '']);
    });
});

describe('matching by header', () => {
    test('follows the header where positions disagree', () => {
        const textRows = [HEADER, ...CREDIT_ROWS].map((texts) => selectCols(texts, [0, 1, 3, 4]));
        const page = createPage(textRows, { layout: selectCols(STATEMENT_LAYOUT, [0, 1, 2, 4]) });
        expect(getAddedTexts(createStatement(), page)).toEqual(CREDIT_ROWS);
    });

    test('matches columns in another order', () => {
        const textRows = [HEADER, ...NEXT_ROWS].map((texts) => selectCols(texts, [0, 1, 3, 2, 4]));
        expect(getAddedTexts(createStatement(), createPage(textRows))).toEqual(NEXT_ROWS);
    });

    test('matches a column whose header the user retyped', () => {
        const table = editStatement('cellEdit', { row: 0, col: 1, text: 'Payee' });
        expect(getAddedTexts(table, createPage([HEADER, ...NEXT_ROWS]))).toEqual(NEXT_ROWS);
    });

    test('merges columns whose headers the user merged', () => {
        const table = editStatement('merge', { col: 2 });
        const addedTexts = getAddedTexts(table, createPage([HEADER, ...NEXT_ROWS]));
        expect(addedTexts.map((texts) => texts[2])).toEqual(['23.75', '64.20', '29.99']);
    });

    test('adds a column with another header, even in the same position', () => {
        const page = createPage([[...HEADER.slice(0, 4), 'Fee'], ...NEXT_ROWS]);
        const textRows = getTextRows(joinPage(createStatement(), page).table);
        expect(textRows[0]).toEqual([...HEADER, 'Fee']);
        expect(textRows[7].slice(4)).toEqual(['', '515.80']);
    });

    test('keeps the existing cells when it adds a column', () => {
        const table = editStatement('colDelete', { col: 0 });
        const result = joinPage(table, createPage([HEADER, ...NEXT_ROWS]));
        expect(result.addedColCount).toBe(1);
        expect(result.table.rows[2][1]).toBe(table.rows[2][0]);
    });

    test('adds no column that is entirely blank', () => {
        const layout = [...STATEMENT_LAYOUT, { left: 80 }];
        const textRows = NEXT_ROWS.map((texts) => [...texts, '']);
        expect(joinPage(createStatement(), createPage(textRows, { layout })).addedColCount).toBe(0);
    });
});
