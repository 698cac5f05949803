import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { buildClipboardText } from '../../src/export/clipboardText.js';
import { buildCsv } from '../../src/export/csv.js';
import { buildFileName } from '../../src/export/fileName.js';
import { guardFormula } from '../../src/export/formulaGuard.js';
import { buildWorksheetName } from '../../src/export/worksheetName.js';
import { buildXlsx } from '../../src/export/xlsx.js';
import { getValueRows, readCsvRows, readWorksheet } from './readers.js';

const TEXT_RUNS = { seed: 6, numRuns: 1000 };
const WORKBOOK_RUNS = { seed: 6, numRuns: 150 };

/** Uniform code points almost never hit the characters that these formats treat specially. */
const syntaxFragment = fc.constantFrom(
    ...',;\t\r\n"\' =+-@<>&.:/\\[]_\u0000\u001F\u0085\u2028\uFEFF01',
    ...['_x', '_x0041', '_x000d_', ']]>', '&amp;', '😀', '表', 'CON', 'History'],
);
const codePoint = fc
    .string({ unit: 'binary', minLength: 1, maxLength: 1 })
    .filter((character) => !'\uFFFE\uFFFF'.includes(character));
const cellText = fc.string({ unit: fc.oneof(syntaxFragment, codePoint), maxLength: 8 });
const title = fc.string({
    unit: fc.oneof(syntaxFragment, codePoint, fc.constantFrom('\uD83D', '\uDE00', '\uFFFF')),
    maxLength: 80,
    size: 'max',
});
const delimiter = fc.constantFrom(',', ';', '\t');

function createGridArbitrary(minColCount) {
    return fc.integer({ min: minColCount, max: 5 }).chain((colCount) => {
        const row = fc.array(cellText, { minLength: colCount, maxLength: colCount });
        return fc.array(row, { minLength: 1, maxLength: 6 });
    });
}

function guardRows(rows) {
    return rows.map((texts) => texts.map(guardFormula));
}

test('csv-parse reads any grid back from the CSV', () => {
    const property = fc.property(createGridArbitrary(1), delimiter, (rows, delimiter) => {
        expect(readCsvRows(buildCsv(rows, { delimiter }), delimiter)).toEqual(guardRows(rows));
    });
    fc.assert(property, TEXT_RUNS);
});

test('csv-parse reads any grid back from the clipboard text', () => {
    const options = { delimiter: '\t', record_delimiter: '\n', relax_quotes: true };
    const property = fc.property(createGridArbitrary(2), (rows) => {
        expect(parse(buildClipboardText(rows), options)).toEqual(guardRows(rows));
    });
    fc.assert(property, TEXT_RUNS);
});

test('exceljs reads any grid back from the XLSX', async () => {
    const property = fc.asyncProperty(createGridArbitrary(1), async (rows) => {
        const worksheet = await readWorksheet(buildXlsx(rows, { title: 'Grid' }));
        const size = { rowCount: rows.length, colCount: rows[0].length };
        expect(getValueRows(worksheet, size)).toEqual(rows);
    });
    await fc.assert(property, WORKBOOK_RUNS);
});

test('exceljs reads the worksheet name back for any title', async () => {
    const property = fc.asyncProperty(title, async (title) => {
        // exceljs decodes the XML entities of a worksheet name twice.
        fc.pre(!buildWorksheetName(title).includes('&amp;'));
        const worksheet = await readWorksheet(buildXlsx([['a']], { title, headerRow: true }));
        expect(worksheet.name).toBe(buildWorksheetName(title));
    });
    await fc.assert(property, WORKBOOK_RUNS);
});

test('any column of amounts is stored with its values in each notation', async () => {
    const amounts = fc.array(fc.integer({ min: -1e9, max: 1e9 }), { minLength: 1, maxLength: 6 });
    const locale = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'en-IN');
    const property = fc.asyncProperty(amounts, locale, async (centAmounts, locale) => {
        const values = centAmounts.map((cents) => cents / 100);
        const { format } = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
        const rows = values.map((value) => [format(value)]);
        const worksheet = await readWorksheet(buildXlsx(rows, { title: 'A', storeNumbers: true }));
        expect(getValueRows(worksheet).flat()).toEqual(values);
    });
    await fc.assert(property, WORKBOOK_RUNS);
});

test("any title gives a worksheet name within Excel's rules", () => {
    const property = fc.property(title, (title) => {
        expect(buildWorksheetName(title)).toMatch(/^(?!'|history$)[^[\]:*?/\\]{1,31}(?<!')$/i);
    });
    fc.assert(property, TEXT_RUNS);
});

test('any title gives a visible file name of valid characters', () => {
    const property = fc.property(title, (title) => {
        expect(buildFileName(title, 'csv')).toMatch(/^(?!\.)[^<>:"/\\|?*[\]\p{Cc}\p{Cs}]+\.csv$/u);
    });
    fc.assert(property, TEXT_RUNS);
});

test('any title gives a file name within 255 bytes', () => {
    const property = fc.property(title, (title) => {
        expect(Buffer.byteLength(buildFileName(title, 'xlsx'))).toBeLessThanOrEqual(255);
    });
    fc.assert(property, TEXT_RUNS);
});
