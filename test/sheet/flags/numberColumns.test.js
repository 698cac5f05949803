import { buildColumn, buildTable, findFlags } from '../tableBuilders.js';

const COUNTS = ['120', '85', '240', '77'];
const PRICES = ['7.40', '3.10', '12.00', '1,209.95', '4.25'];
const COMMA_PRICES = ['0,12', '0,31', '1,20', '0,08'];
const THOUSANDS = ['9,594', '48,000', '950', '12,380'];
const POUNDS = ['£1.29', '£1.47', '£3.50'];
const WEIGHTS = ['2.3 g', '11.2 g', '6.5 g', '14.6 g'];

test('a letter O among digits is explained in plain words', () => {
    expect(findFlags(buildColumn([...COUNTS, '2O']))).toMatchObject([
        { message: 'A letter O in a column of numbers', suggestion: '20' },
    ]);
});

test.each([
    ['6l', COUNTS, 'letterInNumber', '61'],
    ['I2B', COUNTS, 'letterInNumber', '128'],
    ['O', COUNTS, 'letterInNumber', '0'],
    ['1x5', COUNTS, 'letterInNumber', null],
    ['1.10B', PRICES, 'letterInNumber', null],
    ['5B', ['1.2M', '3.4M', '7.1M'], 'letterInNumber', null],
    ['05', ['200', '1.5', '50'], 'lostSeparator', '0.5'],
    ['C0,05', COMMA_PRICES, 'letterInNumber', '<0,05'],
    ['S5.00', ['$4.00', '$12.50'], 'letterInNumber', '$5.00'],
    ['1O.5 g', WEIGHTS, 'letterInNumber', '10.5 g'],
    ['1865', PRICES, 'lostSeparator', '18.65'],
    ['41111111111111111111', PRICES, 'lostSeparator', null],
    ['045', COMMA_PRICES, 'lostSeparator', '0,45'],
    ['068', ['6.2', '68', '0.25', '14'], 'lostSeparator', '0.68'],
    ['48', ['5.0', '61.3', '72.8', '44.1', '9.7'], 'lostSeparator', '4.8'],
    ['2 08678 €', ['12,50 €', '1 204,00 €'], 'wrongSeparator', '2 086,78 €'],
    ['235 g', WEIGHTS, 'lostSeparator', '23.5 g'],
    ['7,45', PRICES, 'wrongSeparator', '7.45'],
    ['7 45', PRICES, 'wrongSeparator', '7.45'],
    ['1.204.50', PRICES, 'wrongSeparator', '1,204.50'],
    ['1,20450', PRICES, 'wrongSeparator', '1,204.50'],
    ['34.000', THOUSANDS, 'wrongSeparator', '34,000'],
    ['120 340', COUNTS, 'severalNumbers', null],
    ['12.50 13.10', PRICES, 'severalNumbers', null],
    ['“3.20', PRICES, 'malformedNumber', null],
    ['€1.43', POUNDS, 'wrongCurrency', '£1.43'],
    ['0.59', WEIGHTS, 'misreadUnit', '0.5 g'],
    ['16.4 q', WEIGHTS, 'misreadUnit', '16.4 g'],
    ['0742', ['00741', '00743', '01200', '00090'], 'wrongShape', null],
])('%s among %j is flagged as %s with suggestion %s', (text, others, reason, suggestion) => {
    expect(findFlags(buildColumn([...others, text]))).toMatchObject([{ text, reason, suggestion }]);
});

test.each([
    ['a detection limit', [...COMMA_PRICES, '<0,05']],
    ['codes with leading zeros', ['00742', '00743', '10200', '00009']],
    ['placeholders', [...COUNTS, '-', 'n/a', '…']],
    ['a word in the position of a value', [...COUNTS, 'sold out']],
    ['footnote marks', [...COUNTS, '45*', '*12', '7!', '107 (1)']],
    ['a value with a unit', [...COUNTS, '12 boxes']],
    ['whole prices with a dash', ['12,50', '3,20', '7,90', '120,-']],
    ['fractions', [...COUNTS, '1½']],
    ['an exponent', ['0.5', '0.25', '0.7', '3.1E+4']],
    ['a price per unit', [...PRICES, '1.20/kg']],
    ['pence among pounds', [...POUNDS, '85p']],
    ['one amount grouped by a space', ['3,50', '2,10', '7,25', '1 204,50']],
    ['one count grouped by a space', ['12', '8', '15', '2 500']],
    ['a long note that starts with a number', [...COUNTS, `1${' '.repeat(1990)}x1x`]],
    ['a range', [...COUNTS, '10-12']],
    ['house numbers with letters', [...COUNTS, '12A', '12B']],
    ['outline numbers', ['1', '1.1', '1.1.1', '1.1.2', '1.2', '2']],
    ['litres', ['5l', '10l', '6l']],
    ['weights with two significant digits', ['1.9 g', '0.3 g', '20 g', '4.2 g', '2.6 g']],
    ['mixed units', ['864 kJ', '2.3 g', '11.2 g', '6.5 g', '128 mg']],
    ['numbers without trailing zeros', ['12.5', '13.1', '9.8', '11.4', '12']],
    ['percentages that end in 100', ['12.5', '30.1', '17.4', '40.0', '100']],
    ['thousands grouped by a point', ['1.204', '950', '12.380', '7.000']],
    ['thousands grouped by a space', [...COUNTS, '1 200', '60 000']],
    ['several currencies', [...POUNDS, '$4.00', '€2.10']],
])('a column with %s has no flags', (_, texts) => {
    expect(findFlags(buildColumn(texts))).toEqual([]);
});

describe('an integer among values with one decimal', () => {
    const VALUES = ['61.3', '72.8', '44.1', '9.7', '15.2', '48'];

    test('is flagged when another column prints a trailing zero', () => {
        const lines = VALUES.map((text) => `${text} | 7.0`);
        expect(findFlags(buildTable(['A | B', ...lines]))).toMatchObject([{ suggestion: '4.8' }]);
    });

    test('is not flagged when no column prints one', () => {
        expect(findFlags(buildColumn(VALUES))).toEqual([]);
    });
});

describe('rows that are not data', () => {
    const DATA_LINES = [
        'North | 7.40 | 8.15',
        'South | 3.10 | 2.95',
        'East | 12.00 | 11.60',
        'West | 9.95 | 9.05',
    ];

    test.each([
        [
            'a title and two header rows',
            ['Costs by site | Q1 | ', 'Site | Cost | Cost', ' | 2025 | 2026', ...DATA_LINES],
        ],
        [
            'a repeated header of years',
            ['Site | 2025 | 2026', ...DATA_LINES, 'Depot | 2025 | 2026'],
        ],
        ['a row of sample sizes', ['Site | A | B', ...DATA_LINES, 'Responses | 1200 | 1350']],
        [
            'a row of grouped counts',
            [
                'Term | A | B',
                'Age | 0.527 | 0.288',
                'Urban | 0.295 | 0.427',
                'Union | 0.118 | 0.149',
                'Observations | 4,210 | 3,988',
            ],
        ],
        ['a footnote', ['Site | A | B', ...DATA_LINES, '1) Estimated | Source: survey of 2026 | ']],
    ])('%s are not flagged', (_, lines) => {
        expect(findFlags(buildTable(lines, { headerRow: false }))).toEqual([]);
    });
});
