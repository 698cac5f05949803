import { getTextRows } from '../../src/sheet/table.js';
import {
    createDevice,
    createReadySheet,
    createTableWithNewPage,
    FLAGGED_COUNTS,
    launchRepository,
    listImages,
    listKeys,
    TEXT_ROWS,
} from './storageFixtures.js';

let device;
let repository;
let sheet;
let table;

beforeEach(async () => {
    device = createDevice();
    repository = await launchRepository(device);
    sheet = await createReadySheet(repository);
    table = await createTableWithNewPage(repository, sheet.id);
});

const saveTable = (savedTable) => repository.saveTable(sheet.id, savedTable, FLAGGED_COUNTS);

const SHEET_DELETIONS = {
    deleteSheet: () => repository.deleteSheet(sheet.id),
    deleteAllSheets: () => repository.deleteAllSheets(),
};
const IMAGE_DELETIONS = {
    deleteAllImages: () => repository.deleteAllImages(),
    'releaseImages without keepImages': () =>
        repository.releaseImages(sheet.id, { keepImages: false }),
};

describe.each(Object.entries({ ...SHEET_DELETIONS, ...IMAGE_DELETIONS }))(
    '%s',
    (_, runDeletion) => {
        test('removes the photo of every page', async () => {
            await saveTable(table);
            await runDeletion();
            expect(listImages(device)).toEqual([]);
        });

        test('removes the cached copies', async () => {
            device.files.addCachedImage();
            await runDeletion();
            expect(device.files.cachedImages.size).toBe(0);
        });
    },
);

describe.each(Object.entries(SHEET_DELETIONS))('%s', (_, runDeletion) => {
    test('removes the record and the cells', async () => {
        await runDeletion();
        expect(listKeys(device)).toEqual([]);
    });

    test('keeps the settings', async () => {
        await device.keyValueStore.setItem('settings', '{}');
        await runDeletion();
        expect(listKeys(device)).toContain('settings');
    });

    test('works when no value can be written', async () => {
        device.keyValueStore.isFull = true;
        await runDeletion();
        expect(repository.getSheets()).toEqual([]);
    });
});

describe.each(Object.entries(IMAGE_DELETIONS))('%s', (_, runDeletion) => {
    test('keeps the cells', async () => {
        await runDeletion();
        expect(getTextRows(await repository.loadTable(sheet.id))).toEqual(TEXT_ROWS);
    });

    test('covers a save that was queued before it', async () => {
        await Promise.all([saveTable(table), runDeletion()]);
        expect(repository.getSheets()[0].imagePaths).toEqual([]);
    });

    test('is not undone by a later save that names the deleted photos', async () => {
        await runDeletion();
        await saveTable(table);
        const loadedTable = await repository.loadTable(sheet.id);
        expect(loadedTable.imagePaths).toEqual([]);
        expect(getTextRows(loadedTable)).toEqual(getTextRows(table));
    });
});

describe('deleteSheet', () => {
    test('leaves the other sheets whole', async () => {
        const otherSheet = await createReadySheet(repository, 'Other');
        await repository.deleteSheet(sheet.id);
        expect(repository.getSheets()).toEqual([otherSheet]);
        expect(listImages(device)).toEqual(otherSheet.imagePaths);
        expect(getTextRows(await repository.loadTable(otherSheet.id))).toEqual(TEXT_ROWS);
    });
});

describe('deleteAllSheets', () => {
    test('removes the export files', async () => {
        await device.files.writeExport('Stock.csv', new Uint8Array(1));
        await repository.deleteAllSheets();
        expect(device.files.exports).toEqual([]);
    });
});

describe('releaseImages with keepImages', () => {
    test('deletes the photo of a page that was undone', async () => {
        const earlierTable = await repository.loadTable(sheet.id);
        await saveTable(table);
        await saveTable(earlierTable);
        await repository.releaseImages(sheet.id, { keepImages: true });
        expect(listImages(device)).toEqual(sheet.imagePaths);
    });

    test('keeps the photo of a page that was undone and redone', async () => {
        const earlierTable = await repository.loadTable(sheet.id);
        await saveTable(table);
        await saveTable(earlierTable);
        await saveTable(table);
        await repository.releaseImages(sheet.id, { keepImages: true });
        expect(listImages(device)).toEqual(table.imagePaths);
    });

    test('does nothing for a deleted sheet', async () => {
        await repository.deleteSheet(sheet.id);
        await repository.releaseImages(sheet.id, { keepImages: true });
        expect(listKeys(device)).toEqual([]);
    });
});

describe('saveTable with one deleted photo', () => {
    test('keeps the remaining cells on their own photo', async () => {
        await repository.deleteAllImages();
        const imagePath = await repository.storePageImage(sheet.id, 'file:///cache/third.jpg');
        await saveTable({ ...table, imagePaths: [table.imagePaths[0], imagePath] });
        const { rows, imagePaths } = await repository.loadTable(sheet.id);
        const getPhoto = ([cell]) => cell.bbox && imagePaths[cell.pageIndex];
        expect(rows.map(getPhoto)).toEqual([null, null, imagePath]);
    });
});
