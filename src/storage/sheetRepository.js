import { deferFailureToLaunch, runRead, runWrite } from './errors.js';
import { getImageName, getSheetIdFromImagePath } from './format.js';
import { removeOrphans } from './orphans.js';
import { createRecordStore } from './recordStore.js';
import { recoverLibrary } from './recovery.js';
import { createSheetRecord, normaliseTitle, patchSheetRecord } from './sheetRecord.js';
import { readTable, writeTable } from './tableStore.js';
import { createTaskQueue } from './taskQueue.js';

function copyImage({ files, createId }, sheetId, imageUri) {
    return runWrite(`copy the image of sheet ${sheetId}`, () =>
        files.saveImage(imageUri, getImageName(sheetId, createId())),
    );
}

/** Deletes the unreferenced data of the sheets in scope, and every cached copy of a photo. */
async function removeAllCopies(storage, isInScope) {
    await removeOrphans(storage, isInScope);
    await deferFailureToLaunch(() => storage.files.clearImageCaches());
}

async function createSheet(storage, { title, image, cropCorners = null }) {
    const { recordStore } = storage;
    const id = storage.createId();
    try {
        const imagePath = await copyImage(storage, id, image.uri);
        const imageSize = { width: image.width, height: image.height };
        const record = createSheetRecord({ id, title, imagePath, imageSize, cropCorners });
        await recordStore.writeRecord(record);
        return record.sheet;
    } catch (error) {
        // A rejected write can leave a partial image, or on iOS a record that is flushed later.
        await deferFailureToLaunch(() => recordStore.removeRecord(id));
        await removeOrphans(storage, (sheetId) => sheetId === id);
        throw error;
    }
}

/** A blank `title` keeps the previous one. */
async function updateSheet({ recordStore }, sheetId, { title = '', status, lastExportedAt }) {
    const previousRecord = recordStore.getRecord(sheetId);
    const previous = previousRecord.sheet;
    if (status === 'failed' && previous.status === 'processing') {
        // Holds even if a full disk rejects the write, since the next launch sets the same status.
        recordStore.cacheRecord(patchSheetRecord(previousRecord, { status }));
    }
    const nextTitle = normaliseTitle(title) || previous.title;
    const record = patchSheetRecord(previousRecord, {
        title: nextTitle,
        updatedAt: nextTitle === previous.title ? previous.updatedAt : new Date().toISOString(),
        status: status ?? previous.status,
        lastExportedAt: lastExportedAt ?? previous.lastExportedAt,
    });
    await recordStore.writeRecord(record);
    return record.sheet;
}

/** Returns the path of a new page image, which is an orphan until a saved table lists it. */
function storePageImage(storage, sheetId, imageUri) {
    return copyImage(storage, storage.recordStore.getRecord(sheetId).sheet.id, imageUri);
}

/** Deletes the page images that the sheet does not list or, without `keepImages`, all of them. */
async function releaseImages(storage, sheetId, { keepImages }) {
    const { recordStore, files } = storage;
    const record = recordStore.findRecord(sheetId);
    // The editor also closes because its sheet was deleted, together with the images.
    if (!record) return;
    const imagePaths = keepImages ? record.sheet.imagePaths : [];
    const storedPaths = await runRead('list the images', () => files.listImagePaths());
    const hasImagesToDelete = storedPaths.some(
        (path) => getSheetIdFromImagePath(path) === sheetId && !imagePaths.includes(path),
    );
    if (!hasImagesToDelete && imagePaths.length === record.sheet.imagePaths.length) return;

    // Written even when unchanged, to supersede a rejected write that names the deleted pages.
    await recordStore.writeRecord(patchSheetRecord(record, { imagePaths }));
    const removeData = keepImages ? removeOrphans : removeAllCopies;
    await removeData(storage, (id) => id === sheetId);
}

async function deleteAllImages(storage) {
    const { recordStore } = storage;
    const releasedIds = new Set();
    try {
        for (const record of recordStore.listRecords()) {
            if (record.sheet.imagePaths.length > 0) {
                await recordStore.writeRecord(patchSheetRecord(record, { imagePaths: [] }));
            }
            releasedIds.add(record.sheet.id);
        }
    } finally {
        await removeAllCopies(storage, (sheetId) => releasedIds.has(sheetId));
    }
}

async function deleteSheet(storage, sheetId) {
    await storage.recordStore.removeRecord(sheetId);
    await removeAllCopies(storage, (id) => id === sheetId);
}

/** Deletes every stored sheet, unreadable ones included, and every export file. */
async function deleteAllSheets(storage) {
    const { recordStore, files } = storage;
    const loadedIds = recordStore.listRecords().map((record) => record.sheet.id);
    const remainingIds = new Set([...loadedIds, ...(await recordStore.listStoredIds())]);
    try {
        for (const sheetId of [...remainingIds]) {
            await recordStore.removeRecord(sheetId);
            remainingIds.delete(sheetId);
        }
    } finally {
        await removeAllCopies(storage, (sheetId) => !remainingIds.has(sheetId));
    }
    await runWrite('delete the export files', () => files.deleteExports({ minAgeMs: 0 }));
}

/**
 * Returns the library of sheets, as an external store for useSyncExternalStore. Operations run one
 * at a time in call order and reject with a StorageError. See docs/storage.md for the guarantees.
 */
export function createSheetRepository({ keyValueStore, files, createId }) {
    const recordStore = createRecordStore(keyValueStore);
    const storage = { keyValueStore, files, createId, recordStore };
    const enqueue = createTaskQueue();

    function bindOperation(operation) {
        return (...parameters) =>
            enqueue(async () => {
                try {
                    return await operation(storage, ...parameters);
                } finally {
                    recordStore.publishSheets();
                }
            });
    }

    return {
        subscribe: recordStore.subscribe,
        getSheets: recordStore.getSheets,
        getUnreadableCount: () => recordStore.listUnreadableIds().length,
        loadLibrary: bindOperation(recoverLibrary),
        createSheet: bindOperation(createSheet),
        saveTable: bindOperation(writeTable),
        loadTable: bindOperation(readTable),
        updateSheet: bindOperation(updateSheet),
        storePageImage: bindOperation(storePageImage),
        releaseImages: bindOperation(releaseImages),
        deleteAllImages: bindOperation(deleteAllImages),
        deleteSheet: bindOperation(deleteSheet),
        deleteAllSheets: bindOperation(deleteAllSheets),
    };
}
