import { buildWorksheetName } from '../../src/export/worksheetName.js';

test.each([
    ['keeps a valid title', 'Supplier prices', 'Supplier prices'],
    ['removes the forbidden characters', 'a[b]c:d*e?f/g\\h', 'abcdefgh'],
    ['removes control characters', 'a\u0000b\nc', 'abc'],
    ['truncates to 31 characters', 'a'.repeat(80), 'a'.repeat(31)],
    ['truncates after removing characters', `[]${'a'.repeat(31)}`, 'a'.repeat(31)],
    ['truncates CJK by characters', '表'.repeat(80), '表'.repeat(31)],
    ['drops an emoji that straddles the limit', `${'a'.repeat(30)}😀`, 'a'.repeat(30)],
    ['removes apostrophes at the edges', "' 'Stock' '", 'Stock'],
    ['removes an apostrophe exposed by truncation', `${'a'.repeat(30)}'s`, 'a'.repeat(30)],
    ['keeps an inner apostrophe', "Bob's prices", "Bob's prices"],
    ['avoids the reserved name', 'history', 'history_'],
    ['breaks up an escape sequence', 'a_x003A_', 'ax003A_'],
    ['falls back when nothing remains', "[*]?'", 'Sheet1'],
])('%s', (_, title, expectedName) => {
    expect(buildWorksheetName(title)).toBe(expectedName);
});
