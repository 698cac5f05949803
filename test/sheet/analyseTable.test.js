import { analyseTable, findFlaggedCell } from '../../src/sheet/analyseTable.js';
import { applyEdit } from '../../src/sheet/edits.js';
import { buildColumn, buildTable, findFlags, UNREAD } from './tableBuilders.js';

test('a table without rows has no flags', () => {
    expect(findFlags(buildTable([]))).toEqual([]);
});

test('an empty position is not flagged', () => {
    expect(findFlags(buildTable(['a | ']), 'high')).toEqual([]);
});

test('unread marks are flagged even at the low threshold', () => {
    expect(findFlags(buildTable([['a', UNREAD]]), 'low')).toMatchObject([
        { col: 1, reason: 'unreadMarks' },
    ]);
});

test('an edit reuses the analysis of the other columns', () => {
    const analysis = analyseTable(buildTable(['a | b', '1 | 2']));
    const table = applyEdit(analysis.table, { type: 'colInsert', payload: { col: 0 } });
    expect(analyseTable(table, analysis).columns[2]).toBe(analysis.columns[1]);
});

test.each([
    [['120', '85', '-', '1O5'], true],
    [['£4.50', '(£3.00)'], true],
    [['12 kg', '7.5 kg'], true],
    [['B12', 'S10', 'O44'], false],
    [['02/03/2026', '03/03/2026'], false],
    [['2 Mar', '14 Mar'], false],
    [['Bolts', 'Nuts', 'Hinges', 'Screws', 'Pins', 'Nails', 'Hooks', '12'], false],
])('a column of %j has isNumeric %s', (texts, expected) => {
    expect(analyseTable(buildColumn(texts)).columns[0].isNumeric).toBe(expected);
});

describe('findFlaggedCell', () => {
    const analysis = analyseTable(
        buildTable([
            ['a', UNREAD],
            [UNREAD, 'b'],
        ]),
    );
    const first = { row: 0, col: 1 };
    const last = { row: 1, col: 0 };

    test.each([
        ['starts at the first flag', null, 1, first],
        ['starts at the last flag when going back', null, -1, last],
        ['goes on in reading order', first, 1, last],
        ['wraps at the end', last, 1, first],
        ['goes back from an unflagged cell', { row: 1, col: 1 }, -1, last],
        ['wraps at the start', first, -1, last],
    ])('%s', (_, from, direction, expected) => {
        expect(findFlaggedCell(analysis, 'medium', from, direction)).toEqual(expected);
    });

    test('returns null when nothing is flagged', () => {
        expect(findFlaggedCell(analyseTable(buildTable(['a'])), 'medium', first, 1)).toBeNull();
    });
});
