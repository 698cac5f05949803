import { buildTable, findFlags } from '../tableBuilders.js';

const STOCK_LINES = [
    'Product | Opening | Received | Sold | Closing',
    'Lager | 180 | 48 | 14 | 214',
    'Cider | 101 | 24 | 3 | 122',
    'Tonic | 148 | – | 26 | 122',
    'Juice | 196 | 48 | 1 | 243',
];
const MARK_LINES = [
    'No | Test 1 | Test 2 | Test 3 | Total',
    '1 | 50 | 68 | 93 | 211',
    '2 | 58 | 63 | 54 | 175',
    '3 | 15 | 49 | 81 | 145',
];

test('rows that add up have no flags', () => {
    expect(findFlags(buildTable(STOCK_LINES))).toEqual([]);
});

test('a sum that several misreadings could explain is flagged without a suggestion', () => {
    expect(findFlags(buildTable([...MARK_LINES, '4 | 86 | 61 | 41 | 168']))).toMatchObject([
        { text: '168', message: 'The row works out to 188, not 168', suggestion: null },
    ]);
});

test('the only cell in which one digit would fit is repaired', () => {
    expect(findFlags(buildTable([...STOCK_LINES, 'Crisps | 55 | 48 | 77 | 32']))).toMatchObject([
        { text: '77', reason: 'rowSumMismatch', suggestion: '71' },
    ]);
});

test('a lost sign in a difference is repaired', () => {
    const lines = ['300 | 512 | 212', '736 | 590 | -146', '121 | 423 | 302', '73 | 70 | 3'];
    expect(findFlags(buildTable(['Expected | Counted | Difference', ...lines]))).toMatchObject([
        { text: '3', suggestion: '-3' },
    ]);
});

test('a row that no misreading explains is taken to follow another rule', () => {
    expect(findFlags(buildTable([...MARK_LINES, '4 | 86 | 61 | 41 | 63']))).toEqual([]);
});

test('small numbers that add up by coincidence are not checked', () => {
    const lines = ['A | B | C', '1 | 2 | 3', '2 | 2 | 4', '3 | 2 | 5', '4 | 4 | 1'];
    expect(findFlags(buildTable(lines))).toEqual([]);
});
