import { findAmbiguousNumbers, findNumberCells } from '../../src/export/numberCells.js';

function convertColumn(texts, options = { headerRow: false }) {
    const rows = texts.map((text) => [text]);
    return findNumberCells(rows, options).map(([number], row) => number?.value ?? texts[row]);
}

describe('a number keeps its displayed form', () => {
    test.each([
        ['12', 12, '0'],
        ['0.50', 0.5, '0.00'],
        ['1.204,50', 1204.5, '#,##0.00'],
        ['-1 204,50', -1204.5, '#,##0.00'],
        ['(12.00)', -12, '0.00;\\(0.00\\)'],
        ['12.00-', -12, '0.00;0.00\\-'],
        ['\u22127', -7, '0'],
        ['$5.00', 5, '"$"0.00'],
        ['-$5.00', -5, '"$"0.00'],
        ['3,40 €', 3.4, '0.00" €"'],
        ['12%', 0.12, '0%'],
        ['1.1%', 0.011, '0.0%'],
        ['+4.2%', 0.042, '\\+0.0%;\\-0.0%'],
    ])('%j is %d with the format %s', (text, value, format) => {
        expect(findNumberCells([[text]], { headerRow: false })).toEqual([[{ value, format }]]);
    });
});

test.each([
    ['leading zeros', '00742'],
    ['an alphanumeric code', '12E3'],
    ['a barcode', '4006381333931'],
    ['a phone number', '+420 601 123 456'],
    ['more digits than Excel stores', '1,234,567,890,123,456'],
    ['two lines of digits', '1\n234'],
    ['a bound', '<0,05'],
    ['a date', '12.05.2024'],
    ['a time', '10:30'],
    ['a value with a unit', '5 kg'],
    ['an ambiguous comma', '1,234'],
    ['an ambiguous point', '1.234'],
])('%s stays text: %j', (_, text) => {
    expect(convertColumn([text])).toEqual([text]);
});

test('reads 1,234 as thousands in a column with decimal points', () => {
    expect(convertColumn(['1,234', '3.40'])).toEqual([1234, 3.4]);
});

test('reads 1,234 as a fraction in a column with decimal commas', () => {
    expect(convertColumn(['1,234', '3,40'])).toEqual([1.234, 3.4]);
});

test('converts only the unambiguous cells of a column with both separators', () => {
    expect(convertColumn(['1,234', '3.40', '5.10', '2,50'])).toEqual(['1,234', 3.4, 5.1, 2.5]);
});

test.each([
    ['thousands', [1234, -5678]],
    ['decimals', [1.234, -5.678]],
])('reads ambiguous values as %s on request', (ambiguousReading, expectedValues) => {
    expect(convertColumn(['1,234', '-5.678'], { ambiguousReading })).toEqual(expectedValues);
});

test('ambiguousReading does not override the separator that a column shows', () => {
    expect(convertColumn(['1,234', '3,40'], { ambiguousReading: 'thousands' })).toEqual([
        1.234, 3.4,
    ]);
});

test('decides the separator of each column separately', () => {
    const rows = [
        ['1,234', '1,234'],
        ['3.40', '3,40'],
    ];

    const [firstRow] = findNumberCells(rows, { headerRow: false });

    expect(firstRow.map((number) => number.value)).toEqual([1234, 1.234]);
});

test('keeps digits as long as a zero-padded code of the column as text', () => {
    expect(convertColumn(['00742', '10442', '12'])).toEqual(['00742', '10442', 12]);
});

test('keeps a numeric header as text', () => {
    expect(convertColumn(['2024', '12'], { headerRow: true })).toEqual(['2024', 12]);
});

test('takes no separator from the header', () => {
    expect(convertColumn(['2.1', '1.234'], { headerRow: true })).toEqual(['2.1', '1.234']);
});

test('converts a first row that is not a header', () => {
    expect(convertColumn(['2024', '12'])).toEqual([2024, 12]);
});

test('converts the numbers below a title row and a header', () => {
    const texts = ['Prices 2024', 'Total', '3,40'];

    expect(convertColumn(texts, { headerRow: true })).toEqual(['Prices 2024', 'Total', 3.4]);
});

test('findAmbiguousNumbers lists only the values that their column leaves undecided', () => {
    const rows = [
        ['1,200', '1,500'],
        ['350', '3.40'],
    ];

    expect(findAmbiguousNumbers(rows, { headerRow: false })).toEqual(['1,200']);
});
