/** The key names, image names and version of the stored format. See docs/storage.md. */

export const SETTINGS_KEY = 'settings';

const FORMAT_VERSION = 1;
const SHEET_KEY_PREFIX = 'sheet:';
const CELLS_KEY_PREFIX = 'cells:';

export function getSheetKey(sheetId) {
    return `${SHEET_KEY_PREFIX}${sheetId}`;
}

export function isSheetKey(key) {
    return key.startsWith(SHEET_KEY_PREFIX);
}

export function getCellsKey(sheetId, cellsRevision) {
    return `${CELLS_KEY_PREFIX}${sheetId}:${cellsRevision}`;
}

export function isCellsKey(key) {
    return key.startsWith(CELLS_KEY_PREFIX);
}

/** Returns the sheet id in a sheet key or a cells key. */
export function getSheetIdFromKey(key) {
    return key.split(':')[1];
}

export function getImageName(sheetId, imageId) {
    return `${sheetId}_${imageId}`;
}

export function getSheetIdFromImagePath(imagePath) {
    return imagePath.split('_')[0];
}

export function serialiseRecord(fields) {
    return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Returns the record in `json`, or null when it is missing, malformed or of another version. */
export function parseRecord(json) {
    try {
        const record = JSON.parse(json);
        return record?.version === FORMAT_VERSION ? record : null;
    } catch {
        // Malformed JSON is one of the documented null results.
        return null;
    }
}
