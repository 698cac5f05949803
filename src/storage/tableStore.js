import { getColCount } from '../sheet/table.js';
import { decodeCells, encodeCells } from './cellEncoding.js';
import { deferFailureToLaunch, runRead, runWrite } from './errors.js';
import { getCellsKey, getSheetIdFromImagePath } from './format.js';
import { patchSheetRecord } from './sheetRecord.js';

/** Returns `table` with only the pages in `imagePaths`; cells of other pages lose their box. */
function restrictPages(table, imagePaths) {
    // With no photo left, no box can point at the wrong one, and boxes help to join a later page.
    if (imagePaths.length === 0) return { ...table, imagePaths };
    const pageIndices = table.imagePaths.map((imagePath) => imagePaths.indexOf(imagePath));
    const remapCell = (cell) => {
        const pageIndex = pageIndices[cell.pageIndex] ?? -1;
        return pageIndex < 0 ? { ...cell, bbox: null, pageIndex: 0 } : { ...cell, pageIndex };
    };
    return { ...table, imagePaths, rows: table.rows.map((cells) => cells.map(remapCell)) };
}

/** A late autosave can name images that have been deleted since its table was loaded. */
async function dropMissingPages(files, sheet, table) {
    if (table.imagePaths.every((imagePath) => sheet.imagePaths.includes(imagePath))) return table;
    const storedPaths = await runRead('list the images', () => files.listImagePaths());
    const imagePaths = table.imagePaths.filter(
        (path) => getSheetIdFromImagePath(path) === sheet.id && storedPaths.includes(path),
    );
    return imagePaths.length === table.imagePaths.length ? table : restrictPages(table, imagePaths);
}

/** Writes the cells under a new revision, commits the record, then removes the old revision. */
export async function writeTable(storage, sheetId, table, flaggedCounts) {
    const { keyValueStore, files, recordStore, createId } = storage;
    const previousRecord = recordStore.getRecord(sheetId);
    const { rows, headerRow, imagePaths } = await dropMissingPages(
        files,
        previousRecord.sheet,
        table,
    );
    const json = encodeCells(rows);
    const cellsRevision = createId();
    const cellsKey = getCellsKey(sheetId, cellsRevision);
    const { sheet } = patchSheetRecord(previousRecord, {
        updatedAt: new Date().toISOString(),
        rowCount: rows.length,
        colCount: getColCount(table),
        status: 'ready',
        headerRow,
        imagePaths,
        flaggedCounts,
    });

    await runWrite(`write ${cellsKey}`, () => keyValueStore.setItem(cellsKey, json));
    // If this rejects, both revisions stay until a later orphan removal: on iOS a rejected setItem
    // remains in the in-memory manifest and can reach the disk with a later write.
    await recordStore.writeRecord({ cellsRevision, sheet });
    if (previousRecord.cellsRevision !== null) {
        const previousKey = getCellsKey(sheetId, previousRecord.cellsRevision);
        await deferFailureToLaunch(() => keyValueStore.removeItem(previousKey));
    }
    return sheet;
}

export async function readTable({ keyValueStore, recordStore }, sheetId) {
    const { cellsRevision, sheet } = recordStore.getRecord(sheetId);
    const cellsKey = getCellsKey(sheetId, cellsRevision);
    const json = await runRead(`read ${cellsKey}`, () => keyValueStore.getItem(cellsKey));
    return { rows: decodeCells(json), headerRow: sheet.headerRow, imagePaths: sheet.imagePaths };
}
