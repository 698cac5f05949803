import { applyEdit } from '../../src/sheet/edits.js';
import { getTextRows } from '../../src/sheet/table.js';
import { buildTable, patchCell, UNREAD } from './tableBuilders.js';

const table = buildTable(['a | b | c', 'd | e | f']);

const performEdit = (source, type, payload) => applyEdit(source, { type, payload });
const getLines = (source) => getTextRows(source).map((texts) => texts.join('|'));

test.each([
    ['rowInsert', { row: 1 }, ['a|b|c', '||', 'd|e|f']],
    ['rowInsert', { row: 2 }, ['a|b|c', 'd|e|f', '||']],
    ['rowDelete', { row: 0 }, ['d|e|f']],
    ['colInsert', { col: 0 }, ['|a|b|c', '|d|e|f']],
    ['colDelete', { col: 1 }, ['a|c', 'd|f']],
    ['merge', { col: 1 }, ['a|b c', 'd|e f']],
    ['rowMerge', { row: 1 }, ['a d|b e|c f']],
])('%s with %j rearranges the texts', (type, payload, expected) => {
    expect(getLines(performEdit(table, type, payload))).toEqual(expected);
});

test('headerToggle switches the header row', () => {
    expect(performEdit(table, 'headerToggle', {}).headerRow).toBe(false);
});

test('tableReplace gives the new table', () => {
    const replacement = buildTable(['x']);
    expect(performEdit(table, 'tableReplace', { table: replacement })).toBe(replacement);
});

test('an unknown edit type throws', () => {
    expect(() => performEdit(table, 'sort', {})).toThrow('Unknown edit.type: sort');
});

test('a restricted edit throws', () => {
    expect(() => performEdit(table, 'rowMerge', { row: 0 })).toThrow('There is no row above');
});

describe('cellEdit', () => {
    const uncertainTable = patchCell(table, 1, 1, { confidence: 0.2 });

    test('new text is reviewed and has no confidence', () => {
        const { rows } = performEdit(uncertainTable, 'cellEdit', { row: 1, col: 1, text: 'x' });
        expect(rows[1][1]).toMatchObject({ text: 'x', confidence: null, reviewed: true });
    });

    test('unchanged text is reviewed and keeps its confidence', () => {
        const { rows } = performEdit(uncertainTable, 'cellEdit', { row: 1, col: 1, text: 'e' });
        expect(rows[1][1]).toMatchObject({ confidence: 0.2, reviewed: true });
    });

    test('the cell keeps its box for the crop preview', () => {
        const { rows } = performEdit(table, 'cellEdit', { row: 1, col: 1, text: '' });
        expect(rows[1][1].bbox).toBe(table.rows[1][1].bbox);
    });

    test('other rows are shared with the previous table', () => {
        expect(performEdit(table, 'cellEdit', { row: 1, col: 1, text: 'x' }).rows[0]).toBe(
            table.rows[0],
        );
    });
});

describe('merged cells', () => {
    const mergeFirstCells = (source) => performEdit(source, 'merge', { col: 0 }).rows[0][0];

    test('have no stray space where one part is empty', () => {
        expect(mergeFirstCells(buildTable([' | b'])).text).toBe('b');
    });

    test('have no space within a script that is written without spaces', () => {
        expect(mergeFirstCells(buildTable(['東京 | 本社'])).text).toBe('東京本社');
    });

    test('take the lower confidence', () => {
        expect(mergeFirstCells(patchCell(table, 0, 1, { confidence: 0.2 })).confidence).toBe(0.2);
    });

    test('do not inherit uncertainty that the user has already cleared', () => {
        const source = patchCell(table, 0, 1, { confidence: 0.2, reviewed: true });
        expect(mergeFirstCells(source).confidence).toBe(1);
    });

    test('are unreviewed if either part is', () => {
        expect(mergeFirstCells(patchCell(table, 0, 0, { reviewed: true })).reviewed).toBe(false);
    });

    test('keep the uncertainty of unread marks', () => {
        const source = buildTable([['a', UNREAD]]);
        expect(mergeFirstCells(source)).toMatchObject({ text: 'a', confidence: 0 });
    });

    test('cover both boxes', () => {
        expect(mergeFirstCells(table).bbox).toEqual({ x: 0, y: 0, w: 0.02, h: 0.001 });
    });

    test('keep the first box when the parts are on different pages', () => {
        const cell = mergeFirstCells(patchCell(table, 0, 1, { pageIndex: 1 }));
        expect(cell).toMatchObject({ bbox: table.rows[0][0].bbox, pageIndex: 0 });
    });
});

describe('rowShift', () => {
    const shiftRow = (lines, payload) =>
        getLines(performEdit(buildTable(lines), 'rowShift', { row: 0, ...payload }));

    test('right moves the row into its empty last cell', () => {
        expect(shiftRow(['a | b |'], { direction: 'right' })).toEqual(['|a|b']);
    });

    test('right leaves the cells before col in position', () => {
        expect(shiftRow(['a | b |'], { direction: 'right', col: 1 })).toEqual(['a||b']);
    });

    test('right adds a column when the last cell has text', () => {
        expect(shiftRow(['a | b', 'c | d'], { direction: 'right' })).toEqual(['|a|b', 'c|d|']);
    });

    test('left moves the row into its empty first cell', () => {
        expect(shiftRow([' | a | b'], { direction: 'left' })).toEqual(['a|b|']);
    });

    test('left closes the nearest gap before col', () => {
        expect(shiftRow([' | a | | b'], { direction: 'left', col: 3 })).toEqual(['|a|b|']);
    });
});

describe('colConfirm', () => {
    test('reviews the cells of that column only', () => {
        const { rows } = performEdit(table, 'colConfirm', { col: 1 });
        expect(
            rows
                .flat()
                .filter((cell) => cell.reviewed)
                .map((cell) => cell.text),
        ).toEqual(['b', 'e']);
    });

    test('reviews unread marks', () => {
        expect(
            performEdit(buildTable([UNREAD]), 'colConfirm', { col: 0 }).rows[0][0].reviewed,
        ).toBe(true);
    });
});
