import * as fc from 'fast-check';

import { formatNumber } from '../../src/sheet/formatNumber.js';
import {
    chooseDecimalSeparator,
    parseNumber,
    parseNumberCandidates,
} from '../../src/sheet/numbers.js';

describe('parseNumber', () => {
    test.each([
        ['120', '.', 120],
        ['.5', '.', 0.5],
        ['+3.10', '.', 3.1],
        ['1,204.50', '.', 1204.5],
        ['1.204,50', ',', 1204.5],
        ['1 204,50', ',', 1204.5],
        ['1\u202f204,50', ',', 1204.5],
        ["1'204.50", '.', 1204.5],
        ['1,23,456.00', '.', 123456],
        ['\u221212.00', '.', -12],
        ['-$5.00', '.', -5],
        ['$-5.00', '.', -5],
        ['($5.00)', '.', -5],
        ['Rs.500', '.', 500],
        ['EUR 12,00', ',', 12],
    ])('reads %s with separator %s as %d', (text, separator, value) => {
        expect(parseNumber(text, separator).value).toBe(value);
    });

    test.each([
        ['7.40', { decimalCount: 2 }],
        ['$5.00', { prefix: '$', suffix: '' }],
        ['5.00 €', { prefix: '', suffix: ' €' }],
        ['12 %', { value: 12, isPercent: true, suffix: '' }],
        ['1,204.5', { isGrouped: true }],
        ['-12.00', { value: -12, negativeStyle: 'minus' }],
        ['(12.00)', { value: -12, negativeStyle: 'parentheses' }],
        ['12.00-', { value: -12, negativeStyle: 'trailing' }],
        ['<0.05', { value: 0.05, comparator: '<' }],
        ['00742', { value: 742, hasLeadingZero: true }],
        ['0.5', { hasLeadingZero: false }],
    ])('describes the notation of %s', (text, expected) => {
        expect(parseNumber(text, '.')).toMatchObject(expected);
    });

    test.each([
        '',
        '-',
        '02/03/2026',
        '02.03.2026',
        '2026-03-02',
        '14:30',
        '12 kg',
        '12E3',
        'A1',
        '1O5',
        '(12.00',
        '-12-',
        '--5',
        '12,34,56',
        '12.',
    ])('rejects "%s"', (text) => {
        expect(parseNumber(text, null)).toBeNull();
    });

    test('rejects a number that uses the other decimal separator', () => {
        expect(parseNumber('1,5', '.')).toBeNull();
    });

    test('needs no separator for a number that shows its own', () => {
        expect(parseNumber('1.204,50', null)).toMatchObject({ value: 1204.5, isAmbiguous: false });
    });

    test('marks a number as ambiguous when its value depends on an unknown separator', () => {
        expect(parseNumber('1,204', null).isAmbiguous).toBe(true);
    });

    test('rejects a run of digits that is too long to be a quantity', () => {
        expect(parseNumber(`0.${'1'.repeat(200)}`, '.')).toBeNull();
    });

    test('reads a negative zero as zero', () => {
        expect(parseNumber('-0.00', '.').value).toBe(0);
    });

    test('reads back any number that formatNumber writes', () => {
        const separators = fc.constantFrom('.', '.,', '. ', ".'", ',', ',.', ', ');
        const format = fc.record({
            decimalCount: fc.integer({ min: 0, max: 3 }),
            negativeStyle: fc.constantFrom('minus', 'parentheses', 'trailing'),
            prefix: fc.constantFrom('', '$', 'CHF '),
            suffix: fc.constantFrom('', ' €'),
            isPercent: fc.boolean(),
        });
        const property = fc.property(fc.integer(), format, separators, (units, notation, marks) => {
            const [decimalSeparator, groupSeparator = ''] = marks;
            const value = units / 10 ** notation.decimalCount;
            const text = formatNumber(value, { ...notation, decimalSeparator, groupSeparator });
            expect(parseNumber(text, decimalSeparator).value).toBe(value);
        });
        fc.assert(property, { seed: 1, numRuns: 500 });
    });
});

describe('chooseDecimalSeparator', () => {
    test.each([
        [['1,204', '3.50'], '.'],
        [['1.204', '3,50'], ','],
        [['1.204.000', '950'], ','],
        [['0,125'], ','],
        [['1,50', '2,75', '3.10'], ','],
        [['1,204', '950'], null],
        [['Price', '02.03.2026'], null],
    ])('decides on %j', (texts, expected) => {
        expect(chooseDecimalSeparator(texts.map(parseNumberCandidates))).toBe(expected);
    });
});
