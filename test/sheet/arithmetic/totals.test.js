import { buildTable, findFlags, patchCell, UNREAD } from '../tableBuilders.js';

const ITEM_LINES = ['Item | Cost', 'Paper | 12.50', 'Ink | 48.00', 'Pens | 3.10'];

const buildReceipt = (...lines) => buildTable([...ITEM_LINES, ...lines]);

test.each([
    ['a total', ['Total | 63.60']],
    ['a total that is off by rounding', ['Total | 63.61']],
    ['a total that is rounded to a whole number', ['Total | 64']],
    ['a subtotal, tax and a total', ['Subtotal | 63.60', 'VAT | 12.72', 'Total due | 76.32']],
    ['an unsigned discount', ['Subtotal | 63.60', 'Discount | 5.00', 'Total | 58.60']],
    ['a named discount', ['Subtotal | 63.60', '10% discount | 6.36', 'Total | 57.24']],
    ['an unsigned credit', ['Subtotal | 63.60', 'Credit | 5.00', 'Total | 58.60']],
    ['tax that is included', ['Subtotal | 63.60', 'VAT included | 10.60', 'Total | 63.60']],
    ['payment after the total', ['Total | 63.60', 'Cash | 70.00', 'Change | 6.40']],
    [
        'two sections and a grand total',
        ['Subtotal | 63.60', 'Tea | 2.00', 'Milk | 1.15', 'Subtotal | 3.15', 'Grand total | 66.75'],
    ],
    [
        'an item whose name starts with Total',
        ['Total Energies | 55.00', 'Tea | 2.00', 'Total | 120.60'],
    ],
    ['an average that is labelled Total', ['Total | 21.20']],
    ['a last row that is not labelled as a total', ['Desk | 68.60']],
])('a table with %s has no flags', (_, lines) => {
    expect(findFlags(buildReceipt(...lines))).toEqual([]);
});

test('a first item that looks like a year does not break the total', () => {
    const table = buildTable([
        'Item | Count',
        'Bolts | 2000',
        'Nuts | 15000',
        'Pins | 320',
        'Total | 17320',
    ]);
    expect(findFlags(table)).toEqual([]);
});

test('a total above its items is checked', () => {
    const table = buildTable([ITEM_LINES[0], 'Total | 70.25', ...ITEM_LINES.slice(1)]);
    expect(findFlags(table)).toMatchObject([{ text: '70.25', reason: 'totalMismatch' }]);
});

test('a total above items and their sub-items is not flagged', () => {
    const lines = [
        'Total | 100.0',
        'Health | 60.1',
        'Hospitals | 60.1',
        'Transport | 39.9',
        'Roads | 39.8',
    ];
    expect(findFlags(buildTable(['Function | Percent', ...lines]))).toEqual([]);
});

test('a total that no misreading explains is flagged with the sum', () => {
    expect(findFlags(buildReceipt('Total | 70.25'))).toMatchObject([
        { text: '70.25', message: 'The column adds up to 63.60', suggestion: null },
    ]);
});

test('a lost sign is repaired in the notation of the column', () => {
    const table = buildReceipt('Returns | (1.00)', 'Breakage | 7.25', 'Total | 55.35');
    expect(findFlags(table)).toMatchObject([{ text: '7.25', suggestion: '(7.25)' }]);
});

test('a lost decimal point is repaired', () => {
    const table = buildTable(['Item | Cost', 'Paper | 12.50', 'Pens | 310', 'Total | 15.60']);
    expect(findFlags(table)).toMatchObject([{ text: '310', suggestion: '3.10' }]);
});

test('a lost decimal point in the total itself is repaired', () => {
    expect(findFlags(buildReceipt('Total | 6360'))).toMatchObject([
        { text: '6360', suggestion: '63.60' },
    ]);
});

test('the only cell in which one digit would fit is repaired', () => {
    const table = buildTable(['Item | Cost', 'Paper | 22.50', 'Ink | 48.00', 'Total | 65.50']);
    expect(findFlags(table)).toMatchObject([{ text: '48.00', suggestion: '43.00' }]);
});

describe('when several cells could be the misread one', () => {
    const table = buildTable(['Item | Cost', 'Paper | 18.50', 'Ink | 48.00', 'Total | 61.50']);

    test('the total is flagged', () => {
        expect(findFlags(table)).toMatchObject([{ text: '61.50', suggestion: null }]);
    });

    test('a clearly lower confidence decides', () => {
        expect(findFlags(patchCell(table, 1, 1, { confidence: 0.8 }))).toMatchObject([
            { text: '18.50', suggestion: '13.50' },
        ]);
    });
});

test('a misread subtotal is flagged without the total that depends on it', () => {
    const table = buildReceipt(
        'Subtotal | 70.25',
        'VAT | 12.72',
        'Shipping | 4.00',
        'Total | 80.32',
    );
    expect(findFlags(table)).toMatchObject([{ text: '70.25' }]);
});

test.each([
    ['letters', '1O.00'],
    ['unread marks', UNREAD],
])('an addend with %s is flagged without its total', (_, text) => {
    expect(findFlags(buildReceipt(`Tape | ${text}`, 'Total | 73.60'))).toMatchObject([{ row: 4 }]);
});

test('unread marks in one section do not hide a misread subtotal in another', () => {
    const lines = [
        [UNREAD, '3.15'],
        ['3.00', '4.75'],
        ['4.00', '5.15'],
        ['5.00', '6.15'],
        ['6.00', '7.15'],
    ].flatMap(([cost, subtotal]) => [`Tea | ${cost}`, 'Milk | 1.15', `Subtotal | ${subtotal}`]);
    expect(findFlags(buildTable(['Item | Cost', ...lines]))).toMatchObject([
        { reason: 'unreadMarks' },
        { reason: 'totalMismatch' },
    ]);
});

test('a total that fails in every column is not treated as a sum of those rows', () => {
    const table = buildTable([
        'Region | Men | Women',
        'North | 1250 | 1310',
        'of which city | 415 | 472',
        'South | 980 | 1045',
        'Total | 2230 | 2355',
    ]);
    expect(findFlags(table)).toEqual([]);
});
