import { listGridNotices } from '../../src/utilities/gridNotices.js';

const COMPLETE_GRID = {
    rows: [[{ text: 'Bolts', confidence: 0.9 }]],
    isSingleColumn: false,
    droppedRowCount: 0,
    droppedColCount: 0,
    truncatedCellCount: 0,
};

test('a complete grid has no notice', () => {
    expect(listGridNotices(COMPLETE_GRID)).toEqual([]);
});

test.each([
    [{ droppedRowCount: 12 }, '12 rows left out. A scan holds up to 200 rows.'],
    [{ droppedColCount: 1 }, '1 column left out. A scan holds up to 50 columns.'],
    [{ truncatedCellCount: 2 }, '2 cells cut short at 2000 characters.'],
])('%o is reported', (changes, expected) => {
    expect(listGridNotices({ ...COMPLETE_GRID, ...changes })).toEqual([expected]);
});

test('a grid whose text is mostly doubtful names the likely causes', () => {
    const rows = [[{ text: '|i~', confidence: 0.2 }]];

    expect(listGridNotices({ ...COMPLETE_GRID, rows })).toEqual([
        expect.stringContaining('sideways, blurred or dim'),
    ]);
});

test('empty cells do not count as doubtful', () => {
    const rows = [[...COMPLETE_GRID.rows[0], { text: '', confidence: null }]];

    expect(listGridNotices({ ...COMPLETE_GRID, rows })).toEqual([]);
});
