import { getEditRestriction } from '../../src/sheet/edits.js';
import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from '../../src/sheet/limits.js';
import { buildTable, UNREAD } from './tableBuilders.js';

const HALF_CELL = 'x'.repeat(MAX_CELL_LENGTH / 2);
const TABLES = {
    'one cell': buildTable(['a']),
    'an empty row': buildTable([' | ']),
    'unread marks in its first cell': buildTable([[UNREAD, 'a']]),
    'the most rows': buildTable(new Array(MAX_ROW_COUNT).fill('a')),
    'the most columns': buildTable([new Array(MAX_COL_COUNT).fill('a b')]),
    'long cells': buildTable(new Array(2).fill([HALF_CELL, HALF_CELL])),
};

test.each([
    ['rowInsert', 'the most rows', { row: 0 }, 'A scan holds at most 200 rows'],
    ['colInsert', 'the most columns', { col: 0 }, 'A scan holds at most 50 columns'],
    ['colSplit', 'the most columns', { col: 0 }, 'A scan holds at most 50 columns'],
    [
        'rowShift',
        'the most columns',
        { row: 0, direction: 'right' },
        'A scan holds at most 50 columns',
    ],
    ['rowDelete', 'one cell', { row: 0 }, 'A scan needs at least one row'],
    ['colDelete', 'one cell', { col: 0 }, 'A scan needs at least one column'],
    ['merge', 'one cell', { col: 0 }, 'There is no column to the right'],
    ['rowMerge', 'one cell', { row: 0 }, 'There is no row above'],
    ['colSplit', 'one cell', { col: 0 }, 'No cell in this column has two parts'],
    ['rowShift', 'one cell', { row: 0, direction: 'left' }, 'There is no empty cell to the left'],
    [
        'rowShift',
        'unread marks in its first cell',
        { row: 0, direction: 'left' },
        'There is no empty cell to the left',
    ],
    ['rowShift', 'an empty row', { row: 0, direction: 'right' }, 'There is nothing to shift'],
    ['merge', 'long cells', { col: 0 }, 'A merged cell would be longer than 2000 characters'],
    ['rowMerge', 'long cells', { row: 1 }, 'A merged cell would be longer than 2000 characters'],
])('%s is restricted in a table with %s', (type, tableName, payload, reason) => {
    expect(getEditRestriction(TABLES[tableName], { type, payload })).toBe(reason);
});

describe('cellEdit', () => {
    const getRestriction = (text) =>
        getEditRestriction(TABLES['one cell'], {
            type: 'cellEdit',
            payload: { row: 0, col: 0, text },
        });

    test('accepts text of the maximum length', () => {
        expect(getRestriction(HALF_CELL + HALF_CELL)).toBeNull();
    });

    test('rejects longer text', () => {
        expect(getRestriction(`${HALF_CELL} ${HALF_CELL}`)).toBe(
            'A cell holds at most 2000 characters',
        );
    });
});
