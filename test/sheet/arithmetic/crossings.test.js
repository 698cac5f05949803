import { buildTable, findFlags } from '../tableBuilders.js';

test('the cell in both a failed row sum and a failed column total is repaired', () => {
    const table = buildTable([
        'Site | Jan | Feb | Total',
        'North | 412 | 135 | 547',
        'South | 267 | 341 | 578',
        'East | 158 | 620 | 778',
        'West | 341 | 207 | 548',
        'Total | 1148 | 1303 | 2451',
    ]);
    expect(findFlags(table)).toMatchObject([{ text: '267', suggestion: '237' }]);
});

test('a missing row that breaks a balance and a total gets no suggestion', () => {
    const table = buildTable([
        'Entry | Debit | Balance',
        'Opening | | 900.00',
        'Bakery | 14.50 | 885.50',
        'Rent | 250.00 | 635.50',
        'Bus | 12.30 | 585.45',
        'Power | 83.20 | 502.25',
        'Total | 397.75 |',
    ]);
    expect(findFlags(table).map(({ suggestion }) => suggestion)).toEqual([null, null]);
});
