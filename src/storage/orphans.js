import { deferFailureToLaunch } from './errors.js';
import { getCellsKey, getSheetIdFromImagePath, getSheetIdFromKey, isCellsKey } from './format.js';

/**
 * Deletes the cells and images that no record names. An orphan is recognised by its name alone, so
 * no cells are read. Only data whose sheet id satisfies `isInScope` is considered. Never rejects.
 */
export async function removeOrphans({ keyValueStore, files, recordStore }, isInScope) {
    function isOrphanCellsKey(key) {
        const sheetId = getSheetIdFromKey(key);
        const record = recordStore.findRecord(sheetId);
        return (
            isInScope(sheetId) && !(record && key === getCellsKey(sheetId, record.cellsRevision))
        );
    }

    function isOrphanImage(imagePath) {
        const sheetId = getSheetIdFromImagePath(imagePath);
        const record = recordStore.findRecord(sheetId);
        return isInScope(sheetId) && !record?.sheet.imagePaths.includes(imagePath);
    }

    // Images go first: they are the largest, and on a full disk removeItem needs free space.
    await deferFailureToLaunch(async () => {
        for (const imagePath of (await files.listImagePaths()).filter(isOrphanImage)) {
            await deferFailureToLaunch(() => files.deleteImage(imagePath));
        }
    });
    await deferFailureToLaunch(async () => {
        const cellsKeys = (await keyValueStore.getAllKeys()).filter(isCellsKey);
        for (const key of cellsKeys.filter(isOrphanCellsKey)) {
            await deferFailureToLaunch(() => keyValueStore.removeItem(key));
        }
    });
}
