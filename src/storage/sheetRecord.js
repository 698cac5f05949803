import { CONFIDENCE_THRESHOLDS, MAX_TITLE_LENGTH } from '../sheet/limits.js';
import { truncateToLength } from '../sheet/truncateToLength.js';
import { parseRecord } from './format.js';

const STATUSES = ['processing', 'ready', 'failed'];
const THRESHOLD_NAMES = Object.keys(CONFIDENCE_THRESHOLDS);

const isString = (value) => typeof value === 'string';
const isTimestamp = (value) => isString(value) && !Number.isNaN(Date.parse(value));

/** Returns `title` trimmed and cut to MAX_TITLE_LENGTH, without splitting a surrogate pair. */
export function normaliseTitle(title) {
    return truncateToLength(title.trim(), MAX_TITLE_LENGTH).trim();
}

/** Returns the record { cellsRevision, sheet } of a sheet that has an image and no cells yet. */
export function createSheetRecord({ id, title, imagePath, imageSize, cropCorners }) {
    const createdAt = new Date().toISOString();
    return {
        cellsRevision: null,
        sheet: {
            id,
            title: normaliseTitle(title),
            createdAt,
            updatedAt: createdAt,
            rowCount: 0,
            colCount: 0,
            headerRow: false,
            imagePaths: [imagePath],
            status: 'processing',
            lastExportedAt: null,
            flaggedCounts: { low: 0, medium: 0, high: 0 },
            imageSize,
            cropCorners,
        },
    };
}

/** Returns a copy of `record` with `changes` applied to its sheet. */
export function patchSheetRecord(record, changes) {
    return { cellsRevision: record.cellsRevision, sheet: { ...record.sheet, ...changes } };
}

function isValidSheet(sheet) {
    return (
        isString(sheet.title) &&
        isTimestamp(sheet.createdAt) &&
        STATUSES.includes(sheet.status) &&
        Number.isInteger(sheet.rowCount) &&
        Number.isInteger(sheet.colCount) &&
        Array.isArray(sheet.imagePaths) &&
        sheet.imagePaths.every(isString) &&
        THRESHOLD_NAMES.every((name) => Number.isInteger(sheet.flaggedCounts?.[name]))
    );
}

/** Returns the record of `sheetId` in `json`, or null when this release cannot read it. */
export function parseSheetRecord(sheetId, json) {
    const record = parseRecord(json);
    if (record?.sheet?.id !== sheetId || !isValidSheet(record.sheet)) return null;
    const { cellsRevision, sheet } = record;
    const hasValidRevision =
        isString(cellsRevision) || (cellsRevision === null && sheet.status !== 'ready');
    return hasValidRevision ? { cellsRevision, sheet } : null;
}
