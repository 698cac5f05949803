import { readFile } from 'node:fs/promises';

import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';

import { getControl, pressControl } from '../../../dev/browser/actions.js';

/** From the editor, shares the table as `format` and returns the path of the download. */
async function downloadExport(page, format) {
    const hasFlaggedCells = await getControl(page, 'Next flagged').isVisible();
    await pressControl(page, 'Export');
    await pressControl(page, format, 'radio');
    const downloadPromise = page.waitForEvent('download');
    await pressControl(page, 'Share');
    if (hasFlaggedCells) {
        await pressControl(page, 'Export anyway');
    }
    const download = await downloadPromise;
    await getControl(page, 'Share').waitFor({ state: 'detached' });
    return download.path();
}

/** Exports a CSV file and returns its rows, as parsed by a library that the app does not use. */
export async function exportCsvRows(page) {
    return parse(await readFile(await downloadExport(page, 'CSV')), { bom: true });
}

/** Exports an XLSX file and returns its rows, as parsed by a library that the app does not use. */
export async function exportXlsxRows(page) {
    const workbook = await new ExcelJS.Workbook().xlsx.readFile(await downloadExport(page, 'XLSX'));
    const [worksheet] = workbook.worksheets;
    // ExcelJS indexes rows and cells from 1.
    return worksheet.getRows(1, worksheet.rowCount).map((row) => row.values.slice(1));
}
