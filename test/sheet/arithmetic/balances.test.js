import { buildTable, findFlags } from '../tableBuilders.js';

const STATEMENTS = {
    'a signed amount column': [
        'Entry | Amount | Balance',
        'Opening | | 2,100.00',
        'Bakery | -4.50 | 2,095.50',
        'Rent | -1,250.00 | 845.50',
        'Salary | 900.00 | 1,745.50',
        'Bus | -12.30 | 1,733.20',
        'Power | -83.20 | 1,650.00',
    ],
    'debit and credit columns': [
        'Entry | Debit | Credit | Balance',
        'Opening | | | 2,100.00',
        'Bakery | 4.50 | | 2,095.50',
        'Rent | 1,250.00 | | 845.50',
        'Salary | | 900.00 | 1,745.50',
        'Bus | 12.30 | | 1,733.20',
        'Power | 83.20 | | 1,650.00',
    ],
};
const DATE_ORDERS = {
    'oldest first': (lines) => lines,
    'newest first': ([header, ...lines]) => [header, ...lines.reverse()],
};

function findFlagsAfterMisreading(lines, text, misreadText) {
    return findFlags(buildTable(lines.map((line) => line.replace(text, misreadText))));
}

describe.each(
    Object.keys(STATEMENTS).flatMap((layout) =>
        Object.keys(DATE_ORDERS).map((order) => [layout, order]),
    ),
)('a statement with %s, %s', (layout, order) => {
    const lines = DATE_ORDERS[order](STATEMENTS[layout]);

    test('has no flags when it is read correctly', () => {
        expect(findFlags(buildTable(lines))).toEqual([]);
    });

    test.each([
        ['amount', '900.00', '800.00'],
        ['balance', '1,745.50', '1,145.50'],
        ['opening balance', '2,100.00', '2,700.00'],
    ])('repairs a misread %s', (_, text, misreadText) => {
        expect(findFlagsAfterMisreading(lines, text, misreadText)).toMatchObject([
            { text: misreadText, reason: 'balanceMismatch', suggestion: text },
        ]);
    });

    test('flags the balance after a missing row', () => {
        const table = buildTable(lines.filter((line) => !line.startsWith('Rent')));
        expect(findFlags(table)).toMatchObject([{ text: '1,745.50', suggestion: null }]);
    });

    test('checks several amounts against one balance at the end of the day', () => {
        expect(findFlagsAfterMisreading(lines, '845.50', '')).toEqual([]);
    });
});

test('a misread balance is repaired in a statement with only three steps', () => {
    const lines = STATEMENTS['a signed amount column'].slice(0, 5);
    expect(findFlagsAfterMisreading(lines, '845.50', '345.50')).toMatchObject([
        { suggestion: '845.50' },
    ]);
});

test('a lost minus sign is repaired', () => {
    const flags = findFlagsAfterMisreading(STATEMENTS['a signed amount column'], '-12.30', '12.30');
    expect(flags).toMatchObject([{ text: '12.30', suggestion: '-12.30' }]);
});

test('a debit in the credit column is flagged without a suggestion', () => {
    const lines = STATEMENTS['debit and credit columns'];
    expect(findFlagsAfterMisreading(lines, '12.30 | |', '| 12.30 |')).toMatchObject([
        { text: '12.30', message: expect.stringContaining('wrong column'), suggestion: null },
    ]);
});

test('amounts that are printed without signs are not flagged', () => {
    const lines = [...STATEMENTS['a signed amount column'], 'Interest | 1.10 | 1,651.10'];
    expect(findFlags(buildTable(lines.map((line) => line.replace('-', ''))))).toEqual([]);
});

test('a balance that is carried forward to the next page follows', () => {
    const [header, ...lines] = STATEMENTS['a signed amount column'];
    lines.splice(3, 0, 'Carried forward | | 845.50', header, 'Brought forward | | 845.50');
    expect(findFlags(buildTable([header, ...lines]))).toEqual([]);
});

test('small numbers that accumulate by coincidence are not checked', () => {
    expect(findFlags(buildTable(['A | B', '3 | 1', '1 | 2', '2 | 4', '1 | 3']))).toEqual([]);
});
