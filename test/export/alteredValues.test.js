import { findAlteredValues } from '../../src/export/alteredValues.js';

test.each([
    ['leading zeros', '00742'],
    ['leading zeros inside spaces', ' 007 '],
    ['an exponent', '12E3'],
    ['a lower-case exponent', '1.5e-3'],
    ['16 digits', '4111111111111111'],
    ['16 digits around a decimal point', '12345678.12345678'],
    ['a phone number', '+447700900123'],
    ['a fraction read as a date', '3/4'],
    ['a range read as a date', '1-2'],
    ['a school year read as a date', '2003-04'],
    ['a code read as a date', 'SEPT2'],
])('reports %s: %j', (_, text) => {
    expect(findAlteredValues([[text]])).toEqual([text]);
});

test.each([
    '',
    '0',
    '0.50',
    '0,05',
    '742',
    '-12.5',
    '123456789012345',
    'A-00742',
    'E3',
    'March',
    '10:30',
    '20-29',
])('does not report %j', (text) => {
    expect(findAlteredValues([[text]])).toEqual([]);
});

test('lists the values in reading order', () => {
    expect(
        findAlteredValues([
            ['a', '01'],
            ['02', 'b'],
        ]),
    ).toEqual(['01', '02']);
});
