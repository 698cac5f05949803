import { buildXlsx } from '../../src/export/xlsx.js';
import { decodeText, getValueRows, readWorkbook, readWorksheet } from './readers.js';

const ROWS = [
    ['Item', 'Code', 'Price'],
    ['Wholemeal rye flour', '00742', '3.40'],
    ['Salt', '', '12%'],
];

function exportWorksheet(rows, options) {
    return readWorksheet(buildXlsx(rows, { title: 'Prices', ...options }));
}

test('writes one worksheet named after the title', async () => {
    const workbook = await readWorkbook(buildXlsx(ROWS, { title: 'Q1: <R&D>' }));

    expect(workbook.worksheets.map((worksheet) => worksheet.name)).toEqual(['Q1 <R&D>']);
});

test('stores every cell as text by default', async () => {
    expect(getValueRows(await exportWorksheet(ROWS))).toEqual(ROWS);
});

test('formats text as text, so that editing a code in Excel keeps its zeros', async () => {
    expect((await exportWorksheet(ROWS)).getCell('B2').numFmt).toBe('@');
});

test('stores a formula as text without an apostrophe', async () => {
    expect(getValueRows(await exportWorksheet([['=1+1']]))).toEqual([['=1+1']]);
});

test.each(['a\u0000b', 'a\r\nb', '_x0041_', '_x0041\u0001', '_x005F_x0041_', ' a ', '<&>"\''])(
    'keeps the text %j',
    async (text) => {
        expect(getValueRows(await exportWorksheet([[text]]))).toEqual([[text]]);
    },
);

test.each(['a\uFFFFb', 'a\uFFFEb', 'a\uD83Db'])('drops the non-character of %j', async (text) => {
    expect(getValueRows(await exportWorksheet([[text]]))).toEqual([['ab']]);
});

test('widens a column to fit its content', async () => {
    const worksheet = await exportWorksheet(ROWS);

    expect(worksheet.getColumn(1).width).toBeGreaterThan('Wholemeal rye flour'.length);
});

test('writes an empty worksheet for no rows', async () => {
    expect(getValueRows(await exportWorksheet([]))).toEqual([]);
});

test('names the worksheet Sheet1 when the options are omitted', async () => {
    expect((await readWorksheet(buildXlsx(ROWS))).name).toBe('Sheet1');
});

test('keeps every cell of rows that differ in length', async () => {
    const worksheet = await exportWorksheet([['a'], [], ['b', '2']], { storeNumbers: true });

    expect(getValueRows(worksheet)).toEqual([
        ['a', ''],
        ['', ''],
        ['b', 2],
    ]);
});

describe('filter', () => {
    test('covers the table when the first row is a header', async () => {
        expect((await exportWorksheet(ROWS, { headerRow: true })).autoFilter).toBe('A1:C3');
    });

    test('is absent when the first row is not a header', async () => {
        expect((await exportWorksheet(ROWS, { headerRow: false })).autoFilter).toBeUndefined();
    });

    test('has a defined name that escapes the apostrophe of the worksheet name', () => {
        // The archive is not compressed, so its XML is readable in the bytes.
        const archiveText = decodeText(buildXlsx(ROWS, { title: "Bob's", headerRow: true }));

        expect(archiveText).toContain('>&apos;Bob&apos;&apos;s&apos;!$A$1:$C$3</definedName>');
    });
});

describe('storeNumbers', () => {
    test('stores numbers as numbers and the rest as text', async () => {
        expect(getValueRows(await exportWorksheet(ROWS, { storeNumbers: true }))).toEqual([
            ['Item', 'Code', 'Price'],
            ['Wholemeal rye flour', '00742', 3.4],
            ['Salt', '', 0.12],
        ]);
    });

    test('writes the number format', async () => {
        const worksheet = await exportWorksheet([['$5.00']], { storeNumbers: true });

        expect(worksheet.getCell('A1').numFmt).toBe('"$"0.00');
    });

    test('keeps as text the numbers whose format exceeds the limit of 200', async () => {
        const rows = [...'$£¥€₩₪₫₱₴₹₺₽฿'].flatMap((sign) =>
            Array.from({ length: 9 }, (_, index) => `1.${'5'.repeat(index + 4)}`).map((digits) => [
                sign + digits,
                digits + sign,
            ]),
        );

        const values = getValueRows(await exportWorksheet(rows, { storeNumbers: true })).flat();

        expect(values.slice(199, 201).map((value) => typeof value)).toEqual(['number', 'string']);
    });
});
