import { runRead, runWrite, StorageError } from './errors.js';
import { createExternalStore } from './externalStore.js';
import { getSheetIdFromKey, getSheetKey, isSheetKey, serialiseRecord } from './format.js';
import { parseSheetRecord } from './sheetRecord.js';

/** ISO timestamps in UTC sort as strings. */
function compareNewestFirst(first, second) {
    if (first.createdAt === second.createdAt) return 0;
    return first.createdAt < second.createdAt ? 1 : -1;
}

/**
 * Keeps the sheet records { cellsRevision, sheet } in `keyValueStore` and a copy in memory.
 * Subscribers see changes only at `publishSheets`, so that a bulk operation renders once.
 */
export function createRecordStore(keyValueStore) {
    const recordsById = new Map();
    const unreadableIds = new Set();
    const sheetList = createExternalStore([]);
    let hasUnpublishedChanges = false;

    /** Replaces the record in memory only. */
    function cacheRecord(record) {
        recordsById.set(record.sheet.id, record);
        hasUnpublishedChanges = true;
    }

    async function listStoredIds() {
        const keys = await runRead('list the keys', () => keyValueStore.getAllKeys());
        return keys.filter(isSheetKey).map(getSheetIdFromKey);
    }

    return {
        subscribe: sheetList.subscribe,
        getSheets: sheetList.getSnapshot,
        listStoredIds,
        listUnreadableIds: () => Array.from(unreadableIds),
        cacheRecord,
        listRecords: () => Array.from(recordsById.values()),
        findRecord: (sheetId) => recordsById.get(sheetId),

        getRecord(sheetId) {
            if (!recordsById.has(sheetId)) {
                throw new StorageError('SHEET_NOT_FOUND', `No sheet has sheetId ${sheetId}.`);
            }
            return recordsById.get(sheetId);
        },

        /** Reads the stored records that are not in memory; returns the readable ones. */
        async loadRecords() {
            const sheetIds = (await listStoredIds()).filter((id) => !recordsById.has(id));
            const entries = await runRead('read the sheet records', () =>
                keyValueStore.multiGet(sheetIds.map(getSheetKey)),
            );
            const jsonByKey = new Map(entries);
            const records = [];
            unreadableIds.clear();
            for (const sheetId of sheetIds) {
                const record = parseSheetRecord(sheetId, jsonByKey.get(getSheetKey(sheetId)));
                if (record) records.push(record);
                else unreadableIds.add(sheetId);
            }
            records.forEach(cacheRecord);
            hasUnpublishedChanges = true;
            return records;
        },

        /** The commit point of every change: one atomic setItem. */
        async writeRecord(record) {
            const key = getSheetKey(record.sheet.id);
            await runWrite(`write ${key}`, () =>
                keyValueStore.setItem(key, serialiseRecord(record)),
            );
            cacheRecord(record);
        },

        /** The commit point of a deletion: one atomic removeItem. */
        async removeRecord(sheetId) {
            const key = getSheetKey(sheetId);
            await runWrite(`remove ${key}`, () => keyValueStore.removeItem(key));
            if (recordsById.delete(sheetId) || unreadableIds.delete(sheetId)) {
                hasUnpublishedChanges = true;
            }
        },

        publishSheets() {
            if (!hasUnpublishedChanges) return;
            hasUnpublishedChanges = false;
            // Reversed first, so that of two sheets with one timestamp the later insertion leads.
            const sheets = Array.from(recordsById.values(), (record) => record.sheet).reverse();
            sheetList.setSnapshot(sheets.sort(compareNewestFirst));
        },
    };
}
