import XLSX from 'xlsx/dist/xlsx.mini.min.js';

import { fitColumnWidths } from './columnWidths.js';
import { findNumberCells } from './numberCells.js';
import { countColumns } from './textRows.js';
import { removeNonCharacters } from './unicode.js';
import { buildWorksheetName } from './worksheetName.js';

const TEXT_FORMAT = '@';
/** Excel's documented limit is 200 to 250 number formats, depending on its language. */
const MAX_NUMBER_FORMAT_COUNT = 200;
/** Control characters, and an underscore that a reader would take for the start of `_xHHHH_`. */
const ESCAPED_CHARACTER_PATTERN =
    /[\u0000-\u0008\u000B-\u001F]|_(?=x[\dA-Fa-f]{1,4}[_\u0000-\u0008\u000B-\u001F])/g;

function escapeCharacter(character) {
    return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function createTextCell(text) {
    const value = removeNonCharacters(text).replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter);
    return { t: 's', v: value, z: TEXT_FORMAT };
}

/** Returns a dense SheetJS worksheet: an array of rows, with undefined for an empty cell. */
function createCells(rows, numberCells) {
    const formats = new Set();
    function createCell(text, number) {
        if (number && (formats.has(number.format) || formats.size < MAX_NUMBER_FORMAT_COUNT)) {
            formats.add(number.format);
            return { t: 'n', v: number.value, z: number.format };
        }
        return text === '' ? undefined : createTextCell(text);
    }
    return rows.map((texts, row) =>
        texts.map((text, col) => createCell(text, numberCells?.[row][col])),
    );
}

/**
 * Returns the defined name that Excel requires beside a filter. SheetJS 0.18.5 overwrites `Ref`
 * without doubling the apostrophes of the worksheet name, which corrupts a workbook named
 * "Bob's prices", so the setter discards that value.
 */
function createFilterName(worksheetName, range) {
    const absoluteRange = range.replace(/[A-Z]+|\d+/g, '$$$&');
    return {
        Name: '_xlnm._FilterDatabase',
        Sheet: 0,
        Hidden: true,
        get Ref() {
            return `'${worksheetName.replace(/'/g, "''")}'!${absoluteRange}`;
        },
        set Ref(_unescapedReference) {},
    };
}

function getRange(rows) {
    const lastCol = Math.max(1, countColumns(rows)) - 1;
    const lastRow = Math.max(1, rows.length) - 1;
    return XLSX.utils.encode_range({ s: { r: 0, c: 0 }, e: { r: lastRow, c: lastCol } });
}

/**
 * Encodes `rows` (string[][]) as a workbook of one worksheet named after `title`. Every cell is
 * text unless `storeNumbers` is set; `ambiguousReading` ('text', 'thousands' or 'decimals') then
 * decides values such as "1,234". `headerRow` puts a filter on the first row.
 */
export function buildXlsx(
    rows,
    { title = '', headerRow = false, storeNumbers = false, ambiguousReading } = {},
) {
    const worksheetName = buildWorksheetName(title);
    const range = getRange(rows);
    const numberCells = storeNumbers
        ? findNumberCells(rows, { headerRow, ambiguousReading })
        : null;
    const worksheet = createCells(rows, numberCells);
    worksheet['!ref'] = range;
    worksheet['!cols'] = fitColumnWidths(rows, { headerRow }).map((width) => ({ wch: width }));

    const workbook = XLSX.utils.book_new();
    XLSX.utils.book_append_sheet(workbook, worksheet, worksheetName);
    if (headerRow) {
        worksheet['!autofilter'] = { ref: range };
        workbook.Workbook = { Names: [createFilterName(worksheetName, range)] };
    }
    // Without Node's Buffer, type 'buffer' is a Uint8Array; type 'array' copies through a string.
    return new Uint8Array(
        XLSX.write(workbook, { bookType: 'xlsx', type: 'buffer', bookSST: true }),
    );
}
