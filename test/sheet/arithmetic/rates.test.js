import { buildTable, findFlags } from '../tableBuilders.js';

const PRICE_LINES = [
    'Item | Net | Gross',
    'Screws | 188,57 | 224,40',
    'Plugs | 106,10 | 126,26',
    'Hooks | 78,70 | 93,65',
    'Nails | 12,96 | 15,42',
    'Hinges | 46,11 | 54,87',
    'Bits | 35,84 | 42,65',
];

const findPriceFlags = (line) => findFlags(buildTable([...PRICE_LINES, line]));

test.each([
    ['result', 'Drill | 142,72 | 109,84', { text: '109,84', suggestion: '169,84' }],
    ['base', 'Drill | 192,72 | 169,84', { text: '192,72', suggestion: '142,72' }],
])('a misread %s is repaired', (_, line, expected) => {
    expect(findPriceFlags(line)).toMatchObject([{ ...expected, reason: 'rateMismatch' }]);
});

test.each([
    ['the same rate', 'Drill | 142,72 | 169,84'],
    ['a lower tax rate', 'Manual | 23,95 | 25,63'],
    ['a slightly different rate', 'Drill | 142,72 | 169,94'],
    ['a round rate that one digit would turn into the usual one', 'Manual | 100,00 | 110,00'],
])('a row with %s is not flagged', (_, line) => {
    expect(findPriceFlags(line)).toEqual([]);
});

test('a rate that has a real exception is not checked', () => {
    const matchingLines = ['Saw | 20,10 | 23,92', 'File | 30,10 | 35,82'];
    const failingLines = ['Offer | 14,27 | 15,49', 'Drill | 142,72 | 109,84'];
    expect(findFlags(buildTable([...PRICE_LINES, ...matchingLines, ...failingLines]))).toEqual([]);
});

test('the times of two buses are not taken to be in proportion', () => {
    const firstTimes = [1005, 1110, 1114, 1121, 1127, 1133, 1140];
    const lines = firstTimes.map((time) => `${time} | ${time + 100}`);
    expect(findFlags(buildTable(['Bus 1 | Bus 2', ...lines]))).toEqual([]);
});
