import * as fc from 'fast-check';

import { applyEdit } from '../../../src/sheet/edits.js';
import { MAX_COL_COUNT, MAX_ROW_COUNT } from '../../../src/sheet/limits.js';
import { joinPage } from '../../../src/sheet/pages/joinPage.js';
import { getTextRows } from '../../../src/sheet/table.js';
import { createPage, createStatement, FIRST_ROWS, HEADER, NEXT_ROWS } from './pageFixtures.js';

const createNextPage = () => createPage(NEXT_ROWS, { imagePath: 'second.jpg' });
const createEvenLayout = (colCount) =>
    Array.from({ length: colCount }, (_, col) => ({ left: 12 * col }));

function createFullTable(rowCount) {
    const rows = Array.from({ length: rowCount - 1 }, (_, row) => FIRST_ROWS[row % 6]);
    return createPage([HEADER, ...rows]);
}

describe('joinPage', () => {
    test('appends the rows of the page', () => {
        const { table } = joinPage(createStatement(), createNextPage());
        expect(getTextRows(table)).toEqual([HEADER, ...FIRST_ROWS, ...NEXT_ROWS]);
    });

    test('reports what it added', () => {
        expect(joinPage(createStatement(), createNextPage())).toMatchObject({
            firstAddedRow: 7,
            addedRowCount: 3,
            addedColCount: 0,
            repeatedRowCount: 0,
            overflowRowCount: 0,
            overflowColCount: 0,
        });
    });

    test('points each added cell at its own photo', () => {
        const page = createNextPage();
        const { table } = joinPage(createStatement(), page);
        const cell = table.rows[7][1];
        expect(table.imagePaths[cell.pageIndex]).toBe('second.jpg');
        expect(cell.bbox).toEqual(page.rows[0][1].bbox);
    });

    test('shares the existing rows, edits included', () => {
        const edit = { type: 'cellEdit', payload: { row: 2, col: 1, text: 'Bakery' } };
        const editedTable = applyEdit(createStatement(), edit);
        const { table } = joinPage(editedTable, createNextPage());
        editedTable.rows.forEach((cells, row) => expect(table.rows[row]).toBe(cells));
    });

    test('keeps the header setting of the table', () => {
        const page = createPage(NEXT_ROWS, { headerRow: false });
        expect(joinPage(createStatement(), page).table.headerRow).toBe(true);
    });

    test('points no cell of a deleted photo at the new photo', () => {
        const { table } = joinPage({ ...createStatement(), imagePaths: [] }, createNextPage());
        const locatedRows = table.rows.filter((cells) => cells.some((cell) => cell.bbox));
        expect(getTextRows({ rows: locatedRows })).toEqual(NEXT_ROWS);
    });

    test('loses no character of any page that repeats nothing', () => {
        const arbitraryRows = (pattern) =>
            fc.integer({ min: 1, max: 6 }).chain((colCount) => {
                const texts = fc.array(fc.stringMatching(pattern), {
                    minLength: colCount,
                    maxLength: colCount,
                });
                return fc.array(texts, { minLength: 1, maxLength: 6 });
            });
        const sortCharacters = (rows) => [...rows.flat().join('').replace(/ /g, '')].sort();
        const property = fc.property(
            arbitraryRows(/^([a-f2-4]{1,5}( [a-f]{1,4})?)?$/),
            arbitraryRows(/^([t-z679]{1,5}( [t-z]{1,4})?)?$/),
            fc.double({ min: 0.3, max: 2, noNaN: true }),
            (tableRows, pageRows, scale) => {
                const layout = createEvenLayout(6);
                const { table } = joinPage(
                    createPage(tableRows, { layout }),
                    createPage(pageRows, { layout, scale }),
                );
                expect(sortCharacters(getTextRows(table))).toEqual(
                    sortCharacters([...tableRows, ...pageRows]),
                );
            },
        );
        fc.assert(property, { seed: 1, numRuns: 300 });
    });
});

describe('joinPage at the limits', () => {
    test('counts the rows that do not fit', () => {
        const result = joinPage(createFullTable(MAX_ROW_COUNT - 1), createNextPage());
        expect(result).toMatchObject({ addedRowCount: 1, overflowRowCount: 2 });
        expect(result.table.rows).toHaveLength(MAX_ROW_COUNT);
    });

    test('does not count a repeated header as overflow', () => {
        const page = createPage([HEADER, ...NEXT_ROWS]);
        expect(joinPage(createFullTable(MAX_ROW_COUNT - 3), page).overflowRowCount).toBe(0);
    });

    test('does not count removed repeats as overflow', () => {
        const table = createFullTable(MAX_ROW_COUNT - 3);
        const page = createPage([...getTextRows(table).slice(-2), ...NEXT_ROWS]);
        expect(joinPage(table, page, { removeRepeats: true }).overflowRowCount).toBe(0);
    });

    test('counts the new columns that do not fit', () => {
        const layout = createEvenLayout(MAX_COL_COUNT);
        const header = layout.map((_, col) => `Week ${col + 1}`);
        const amounts = layout.map((_, col) => `${col}.50`);
        const page = createPage([[...header.slice(1), 'Total'], amounts], { layout });
        const result = joinPage(createPage([header, amounts], { layout }), page);
        expect(result).toMatchObject({ addedColCount: 0, overflowColCount: 1 });
        expect(result.table.rows[0]).toHaveLength(MAX_COL_COUNT);
    });
});
