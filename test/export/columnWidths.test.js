import { fitColumnWidths } from '../../src/export/columnWidths.js';

function fitWidths(rows, headerRow = false) {
    return fitColumnWidths(rows, { headerRow });
}

test('fits the longest text of each column', () => {
    expect(
        fitWidths([
            ['a'.repeat(10), 'b'],
            ['a', 'b'.repeat(20)],
        ]),
    ).toEqual([12, 22]);
});

test('gives an empty column the minimum width', () => {
    expect(fitWidths([['']])).toEqual([8]);
});

test('limits the width of a long text', () => {
    expect(fitWidths([['a'.repeat(2000)]])).toEqual([60]);
});

test('counts a CJK character twice', () => {
    expect(fitWidths([['表'.repeat(10)]])).toEqual([22]);
});

test('leaves room for the filter button in the header', () => {
    expect(fitWidths([['a'.repeat(10)]], true)).toEqual([14]);
});

test('does not widen the first column for a title row', () => {
    expect(
        fitWidths([
            ['Supplier prices, second quarter', ''],
            ['Salt', '6'],
        ]),
    ).toEqual([8, 8]);
});
