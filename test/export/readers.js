/** Reads exported files with libraries that share no code with the app's writers. */
import { parse } from 'csv-parse/sync';
// The self-contained bundle: under jest-expo the main entry resolves to an untransformed ES module.
import ExcelJS from 'exceljs/dist/exceljs.bare.js';

/** Decodes UTF-8 `bytes`, keeping the byte-order mark. */
export function decodeText(bytes) {
    return Buffer.from(bytes).toString('utf8');
}

export function readCsvRows(bytes, delimiter = ',') {
    return parse(Buffer.from(bytes), { bom: true, delimiter, record_delimiter: '\r\n' });
}

export async function readWorkbook(bytes) {
    return new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
}

export async function readWorksheet(bytes) {
    return (await readWorkbook(bytes)).worksheets[0];
}

/** Returns the cell values of `worksheet`, with '' for an empty cell. */
export function getValueRows(
    worksheet,
    { rowCount = worksheet.rowCount, colCount = worksheet.columnCount } = {},
) {
    return Array.from({ length: rowCount }, (_, row) =>
        Array.from(
            { length: colCount },
            (_, col) => worksheet.getCell(row + 1, col + 1).value ?? '',
        ),
    );
}
