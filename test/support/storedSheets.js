import { analyseTable, countFlags } from '../../src/sheet/analyseTable.js';
import { createTable } from '../../src/sheet/table.js';
import { createSettingsRepository } from '../../src/storage/settingsRepository.js';
import { createSheetRepository } from '../../src/storage/sheetRepository.js';
import { createFakeFiles } from '../fakes/fakeFiles.js';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore.js';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { IMAGE_SIZE, layOutCells } from './createLines.js';

async function openRepository({ keyValueStore, files, system }) {
    const repository = createSheetRepository({ keyValueStore, files, createId: system.createId });
    await repository.loadLibrary({ keepImages: true });
    return repository;
}

/**
 * Stores a sheet; call it before `renderApp`. A cell of `rows` is its text, or
 * `{ text, confidence }`. Any `status` but 'ready' stores the photo without a table.
 */
export async function seedSheet(
    services,
    { title = 'Supplies', rows = SUPPLY_ROWS, headerRow = true, status = 'ready' } = {},
) {
    const repository = await openRepository(services);
    const image = { uri: 'file:///library/photo.jpg', ...IMAGE_SIZE };
    const sheet = await repository.createSheet({ title, image, cropCorners: null });
    if (status !== 'ready') return repository.updateSheet(sheet.id, { status });
    const table = createTable({ rows: layOutCells(rows), headerRow }, sheet.imagePaths);
    return repository.saveTable(sheet.id, table, countFlags(analyseTable(table)));
}

/** Stores settings; call it before `renderApp`. */
export function seedSettings({ keyValueStore, system }, changes) {
    const { usesDecimalComma } = system;
    return createSettingsRepository({ keyValueStore, usesDecimalComma }).updateSettings(changes);
}

/** Opens a copy of the stored data, so that launch recovery does not change the original. */
async function openStoredCopy({ keyValueStore, files, system }) {
    const filesCopy = createFakeFiles();
    files.storedImages.forEach((uri, path) => filesCopy.storedImages.set(path, uri));
    const storeCopy = createFakeKeyValueStore(Object.fromEntries(keyValueStore.entries));
    return openRepository({ keyValueStore: storeCopy, files: filesCopy, system });
}

/** Returns the sheets that a relaunch would list now. */
export async function readStoredSheets(services) {
    return (await openStoredCopy(services)).getSheets();
}

/** Returns the table that a relaunch would open now. */
export async function readStoredTable(services, sheetId) {
    return (await openStoredCopy(services)).loadTable(sheetId);
}

export async function expectNothingStored(services) {
    expect(await readStoredSheets(services)).toEqual([]);
    expect(services.files.storedImages.size).toBe(0);
}
