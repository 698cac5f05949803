import { deferFailureToLaunch } from './errors.js';
import { removeOrphans } from './orphans.js';
import { patchSheetRecord } from './sheetRecord.js';

/** A share target may still be reading a younger export file. */
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1000;

async function recoverRecord(recordStore, record, keepImages) {
    const status = record.sheet.status === 'processing' ? 'failed' : record.sheet.status;
    const imagePaths = keepImages ? record.sheet.imagePaths : [];
    // The status holds in memory even when a full disk rejects the write. The image paths do not,
    // since a file may be deleted only after the stored record has stopped naming it.
    recordStore.cacheRecord(patchSheetRecord(record, { status }));
    await deferFailureToLaunch(() =>
        recordStore.writeRecord(patchSheetRecord(record, { status, imagePaths })),
    );
}

/**
 * Loads the sheet records and completes whatever the previous run left unfinished.
 * Rejects only when the records cannot be read, and has then changed nothing.
 */
export async function recoverLibrary(storage, { keepImages }) {
    const { recordStore, files } = storage;
    // A sheet already in memory belongs to this run: its scan or its new page may be in progress.
    const activeIds = recordStore.listRecords().map((record) => record.sheet.id);
    const records = await recordStore.loadRecords();
    const unreadableIds = recordStore.listUnreadableIds();

    const needsRecovery = ({ sheet }) =>
        sheet.status === 'processing' || (!keepImages && sheet.imagePaths.length > 0);
    for (const record of records.filter(needsRecovery)) {
        await recoverRecord(recordStore, record, keepImages);
    }

    const protectedIds = new Set([...activeIds, ...unreadableIds]);
    await removeOrphans(storage, (sheetId) => !protectedIds.has(sheetId));
    await deferFailureToLaunch(() => files.clearImageCaches());
    await deferFailureToLaunch(() => files.deleteExports({ minAgeMs: EXPORT_RETENTION_MS }));
    return { unreadableCount: unreadableIds.length };
}
