import AsyncStorage from '@react-native-async-storage/async-storage';
import { subDays } from 'date-fns/subDays';

import { keyValueStore } from '../../src/api/keyValueStore.js';
import { system } from '../../src/api/system.js';
import { analyseTable, countFlags } from '../../src/sheet/analyseTable.js';
import { isCellsKey, isSheetKey } from '../../src/storage/format.js';
import { createRecordStore } from '../../src/storage/recordStore.js';
import { patchSheetRecord } from '../../src/storage/sheetRecord.js';
import { createSheetRepository } from '../../src/storage/sheetRepository.js';
import { getSampleUri, SAMPLE_IMAGE_SIZE } from '../samples/samples.js';
import { SEEDS } from './seeds.js';

async function storeScan(repository, { title, sampleIds, rows }) {
    // A sheet cannot be created without a photo, so one that has none is given one and released.
    const [firstUri, ...otherUris] = (sampleIds ?? ['blank-wall']).map(getSampleUri);
    const image = { uri: firstUri, ...SAMPLE_IMAGE_SIZE };
    const sheet = await repository.createSheet({ title, image });
    if (!rows) {
        return repository.updateSheet(sheet.id, { status: 'failed' });
    }
    const otherPaths = await Promise.all(
        otherUris.map((uri) => repository.storePageImage(sheet.id, uri)),
    );
    const table = { rows, headerRow: true, imagePaths: [...sheet.imagePaths, ...otherPaths] };
    await repository.saveTable(sheet.id, table, countFlags(analyseTable(table)));
    await repository.releaseImages(sheet.id, { keepImages: sampleIds !== undefined });
    return sheet;
}

/** The repository always stamps the current time, so this rewrites the stored record. */
async function backdateSheet(sheetId, { ageInDays, isExported }) {
    const recordStore = createRecordStore(keyValueStore);
    await recordStore.loadRecords();
    const createdAt = subDays(new Date(), ageInDays).toISOString();
    await recordStore.writeRecord(
        patchSheetRecord(recordStore.getRecord(sheetId), {
            createdAt,
            updatedAt: createdAt,
            lastExportedAt: isExported ? createdAt : null,
        }),
    );
}

async function corruptValue(sheetId, damagedValue) {
    const isDamagedKey = damagedValue === 'record' ? isSheetKey : isCellsKey;
    const keys = await keyValueStore.getAllKeys();
    const key = keys.find((candidate) => isDamagedKey(candidate) && candidate.includes(sheetId));
    await keyValueStore.setItem(key, 'not JSON');
}

/** Replaces the stored scans and settings with the scans of `SEEDS[seedName]`. */
export async function seedLibrary(seedName, files) {
    if (!Object.hasOwn(SEEDS, seedName)) {
        throw new Error(`seed must be one of ${Object.keys(SEEDS).join(', ')}, not "${seedName}".`);
    }
    await AsyncStorage.clear();
    const repository = createSheetRepository({ keyValueStore, files, createId: system.createId });
    for (const scan of SEEDS[seedName].createScans()) {
        const sheet = await storeScan(repository, scan);
        await backdateSheet(sheet.id, scan);
        if (scan.damagedValue) {
            await corruptValue(sheet.id, scan.damagedValue);
        }
    }
}
