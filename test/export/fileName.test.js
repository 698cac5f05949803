import { buildFileName } from '../../src/export/fileName.js';

test.each([
    ['appends the extension', 'Supplier prices', 'Supplier prices.csv'],
    ['does not repeat a typed extension', 'prices.CSV', 'prices.csv'],
    ['keeps another extension', 'prices.v2', 'prices.v2.csv'],
    ['replaces the characters that Windows rejects', 'a<>:"/\\|?*b', 'a_________b.csv'],
    ['replaces the characters that Android rejects', 'a[1]^2', 'a_1__2.csv'],
    ['replaces control characters', 'a\u0000b\nc', 'a_b_c.csv'],
    ['cannot name a parent directory', '../../prices', '_.._prices.csv'],
    ['removes leading dots', '.prices', 'prices.csv'],
    ['removes trailing dots and spaces', 'prices. . ', 'prices.csv'],
    ['avoids a device name', 'CON', 'CON_.csv'],
    ['avoids a device name before a dot', 'lpt1.old', 'lpt1_.old.csv'],
    ['keeps a name that only starts like a device name', 'Contacts', 'Contacts.csv'],
    ['truncates to 200 UTF-8 bytes', '表'.repeat(80), `${'表'.repeat(66)}.csv`],
    ['drops an emoji that straddles the limit', `${'a'.repeat(198)}😀`, `${'a'.repeat(198)}.csv`],
    ['falls back when nothing remains', ' ... ', 'Scan.csv'],
])('%s', (_, name, expectedFileName) => {
    expect(buildFileName(name, 'csv')).toBe(expectedFileName);
});
