import { buildTable, findFlags, UNREAD } from '../tableBuilders.js';

const INVOICE_LINES = [
    'Item | Qty | Price | Amount',
    'Bolts | 12 | 1.50 | 18.00',
    'Hinges | 3 | 24.10 | 72.30',
    'Brackets | 7 | 11.25 | 78.75',
];

const findInvoiceFlags = (...lines) => findFlags(buildTable([...INVOICE_LINES, ...lines]));

test.each([
    ['quantity', 'Nuts | 8 | 2.15 | 6.45', { col: 1, suggestion: '3' }],
    ['quantity with an extra digit', 'Nuts | 31 | 2.15 | 6.45', { col: 1, suggestion: '3' }],
    ['price', 'Nuts | 3 | 2.75 | 6.45', { col: 2, suggestion: '2.15' }],
    ['amount', 'Nuts | 3 | 2.15 | 8.45', { col: 3, suggestion: '6.45' }],
])('a misread %s is repaired', (_, line, expected) => {
    expect(findInvoiceFlags(line)).toMatchObject([{ ...expected, reason: 'productMismatch' }]);
});

test('the amount is flagged when no misreading explains it', () => {
    expect(findInvoiceFlags('Nuts | 3 | 2.15 | 9.10')).toMatchObject([
        { col: 3, message: '3 × 2.15 is 6.45, not 9.10', suggestion: null },
    ]);
});

test('a rounded price is allowed for', () => {
    expect(findInvoiceFlags('Nuts | 3 | 3.33 | 10.00')).toEqual([]);
});

test('an unread quantity gets the value that its row implies', () => {
    expect(findInvoiceFlags(`Nuts | ${UNREAD} | 2.15 | 6.45`)).toMatchObject([
        { col: 1, reason: 'unreadMarks', suggestion: '3' },
    ]);
});

test('a misread amount is flagged without the total that it breaks', () => {
    const flags = findInvoiceFlags('Nuts | 3 | 2.15 | 8.45', 'Total | | | 175.50');
    expect(flags).toMatchObject([{ text: '8.45' }]);
});

test('a quantity with a unit keeps it in the suggestion', () => {
    const table = buildTable([
        'Qty | Rate | Amount',
        '8 Pairs | 141.76 | 1,134.08',
        '4 Pairs | 154.14 | 616.56',
        '6 Pairs | 286.00 | 1,430.00',
    ]);
    expect(findFlags(table)).toMatchObject([{ text: '6 Pairs', suggestion: '5 Pairs' }]);
});

test('a row with a discount is not checked', () => {
    const table = buildTable([
        'Qty | Price | Discount | Amount',
        '12 | 1.50 | | 18.00',
        '3 | 24.10 | | 72.30',
        '7 | 11.25 | | 78.75',
        '4 | 5.00 | 10% | 18.00',
    ]);
    expect(findFlags(table)).toEqual([]);
});

test('small numbers that multiply by coincidence are not checked', () => {
    expect(findFlags(buildTable(['A | B | C', '2 | 2 | 4', '2 | 3 | 6', '3 | 3 | 5']))).toEqual([]);
});

test('a total of quantities, prices and amounts is not checked as a product', () => {
    expect(findInvoiceFlags('Total | 22 | 36.85 | 169.05')).toEqual([]);
});

test('a free item is not flagged', () => {
    expect(findInvoiceFlags('Sample | 1 | 2.10 | 0.00')).toEqual([]);
});
