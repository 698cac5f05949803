import { listGridNotices } from '../../src/utilities/gridNotices.js';

const COMPLETE_GRID = {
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
