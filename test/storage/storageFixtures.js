import { randomUUID } from 'node:crypto';

import { createTable } from '../../src/sheet/table.js';
import { createSheetRepository } from '../../src/storage/sheetRepository.js';
import { createFakeFiles } from '../fakes/fakeFiles.js';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore.js';

export const FLAGGED_COUNTS = { low: 0, medium: 1, high: 2 };
export const PHOTO = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };
export const TEXT_ROWS = [
    ['Item', 'Qty'],
    ['Bolt', '12'],
];

/** Returns what survives a relaunch: the key-value store and the files. */
export function createDevice() {
    return { keyValueStore: createFakeKeyValueStore(), files: createFakeFiles() };
}

export function createRepository({ keyValueStore, files }) {
    return createSheetRepository({ keyValueStore, files, createId: randomUUID });
}

export async function launchRepository(device, { keepImages = true } = {}) {
    const repository = createRepository(device);
    await repository.loadLibrary({ keepImages });
    return repository;
}

export function createTextTable(textRows, imagePaths) {
    const createCell = (text) => ({ text, confidence: 0.9, bbox: { x: 0, y: 0, w: 0.5, h: 0.25 } });
    const rows = textRows.map((texts) => texts.map(createCell));
    return createTable({ rows, headerRow: true }, imagePaths);
}

export function createProcessingSheet(repository, title = 'Stock') {
    return repository.createSheet({ title, image: PHOTO, cropCorners: null });
}

export async function createReadySheet(repository, title = 'Stock') {
    const { id, imagePaths } = await createProcessingSheet(repository, title);
    return repository.saveTable(id, createTextTable(TEXT_ROWS, imagePaths), FLAGGED_COUNTS);
}

/** Stores a further page image and returns the sheet's table with one row from it, unsaved. */
export async function createTableWithNewPage(repository, sheetId) {
    const table = await repository.loadTable(sheetId);
    const imagePath = await repository.storePageImage(sheetId, 'file:///cache/next-page.jpg');
    const pageIndex = table.imagePaths.length;
    const [cells] = createTextTable([['Washer', '40']], []).rows;
    return {
        ...table,
        rows: [...table.rows, cells.map((cell) => ({ ...cell, pageIndex }))],
        imagePaths: [...table.imagePaths, imagePath],
    };
}

export const listKeys = (device) => Array.from(device.keyValueStore.entries.keys());
export const listImages = (device) => Array.from(device.files.storedImages.keys());
export const listTitles = (repository) => repository.getSheets().map((sheet) => sheet.title);
