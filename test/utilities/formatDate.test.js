import { formatDefaultTitle, formatListDate } from '../../src/utilities/formatDate.js';

const NOW = new Date(2027, 0, 11, 10, 0);

test.each([
    ['Today, 09:38', new Date(2027, 0, 11, 9, 38)],
    ['Yesterday', new Date(2027, 0, 10, 23, 59)],
    ['8 Jan', new Date(2027, 0, 8)],
    ['21 Dec 2026', new Date(2026, 11, 21)],
])('formatListDate gives "%s"', (expected, date) => {
    expect(formatListDate(date.toISOString(), NOW)).toBe(expected);
});

test('formatDefaultTitle gives the date and the time without a colon', () => {
    expect(formatDefaultTitle(new Date(2027, 0, 7, 16, 2))).toBe('Scan 7 Jan 2027, 16.02');
});
