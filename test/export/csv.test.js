import { buildCsv } from '../../src/export/csv.js';
import { decodeText, readCsvRows } from './readers.js';

function buildCsvBody(rows, delimiter = ',') {
    return decodeText(buildCsv(rows, { delimiter }).subarray(3));
}

test('starts with the UTF-8 byte-order mark', () => {
    expect([...buildCsv([['é']], { delimiter: ',' })]).toEqual([
        0xef, 0xbb, 0xbf, 0xc3, 0xa9, 13, 10,
    ]);
});

test('ends every line with CRLF', () => {
    expect(
        buildCsvBody([
            ['a', 'b'],
            ['c', ''],
        ]),
    ).toBe('a,b\r\nc,\r\n');
});

test.each([',', ';', '\t'])('quotes a field that contains the delimiter %j', (delimiter) => {
    expect(buildCsvBody([[`a${delimiter}b`, 'c']], delimiter)).toBe(
        `"a${delimiter}b"${delimiter}c\r\n`,
    );
});

test('leaves a decimal comma unquoted when the delimiter is a semicolon', () => {
    expect(buildCsvBody([['3,40', '1.204,50']], ';')).toBe('3,40;1.204,50\r\n');
});

test('doubles inner quotes', () => {
    expect(buildCsvBody([['5" pipe']])).toBe('"5"" pipe"\r\n');
});

test.each(['\n', '\r', '\r\n'])('quotes a field that contains the line break %j', (lineBreak) => {
    expect(buildCsvBody([[`a${lineBreak}b`]])).toBe(`"a${lineBreak}b"\r\n`);
});

test('writes an empty row of a one-column sheet as a quoted field', () => {
    expect(buildCsvBody([['a'], [''], ['b']])).toBe('a\r\n""\r\nb\r\n');
});

test('puts the formula guard inside the quotes', () => {
    expect(readCsvRows(buildCsv([['=SUM(1,2)']], { delimiter: ',' }))).toEqual([["'=SUM(1,2)"]]);
});

test('gives every line as many fields as the longest row', () => {
    expect(buildCsvBody([['a'], ['b', 'c'], []])).toBe('a,\r\nb,c\r\n,\r\n');
});

test('writes only the byte-order mark for no rows', () => {
    expect(buildCsvBody([])).toBe('');
});

test('uses a comma when the options are omitted', () => {
    expect(readCsvRows(buildCsv([['a', 'b']]))).toEqual([['a', 'b']]);
});
