import { formatColumnLetter } from '../../../src/components/editor/cellNames.js';

test.each([
    [0, 'A'],
    [25, 'Z'],
    [26, 'AA'],
    [49, 'AX'],
])('column %i has the letter %s', (col, expectedLetter) => {
    expect(formatColumnLetter(col)).toBe(expectedLetter);
});
