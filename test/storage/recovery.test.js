import {
    createDevice,
    createProcessingSheet,
    createReadySheet,
    createRepository,
    launchRepository,
    listImages,
    listKeys,
    listTitles,
} from './storageFixtures.js';

const HOUR_MS = 60 * 60 * 1000;
const KEEP_IMAGES = { keepImages: true };

let device;
let sheet;

beforeEach(async () => {
    device = createDevice();
    sheet = await createReadySheet(await launchRepository(device));
});

describe('loadLibrary', () => {
    test('marks a processing sheet failed', async () => {
        const { id } = await createProcessingSheet(await launchRepository(device));
        const sheets = (await launchRepository(device)).getSheets();
        expect(sheets).toContainEqual(expect.objectContaining({ id, status: 'failed' }));
    });

    test('keeps the photo of a processing sheet for Retry', async () => {
        const { imagePaths } = await createProcessingSheet(await launchRepository(device));
        await launchRepository(device);
        expect(listImages(device)).toContain(imagePaths[0]);
    });

    test('opens on a full disk', async () => {
        await createProcessingSheet(await launchRepository(device));
        device.keyValueStore.isFull = true;
        const repository = await launchRepository(device, { keepImages: false });
        const statuses = repository.getSheets().map(({ status }) => status);
        expect(statuses.sort()).toEqual(['failed', 'ready']);
    });

    test('opens when the images cannot be listed', async () => {
        jest.spyOn(device.files, 'listImagePaths').mockRejectedValue(new Error('No access.'));
        expect((await launchRepository(device)).getSheets()).toEqual([sheet]);
    });

    test('reads no cells', async () => {
        const getItem = jest.spyOn(device.keyValueStore, 'getItem');
        const multiGet = jest.spyOn(device.keyValueStore, 'multiGet');
        await launchRepository(device);
        const readKeys = [...getItem.mock.calls, ...multiGet.mock.calls].flat(2);
        expect(readKeys).toEqual([`sheet:${sheet.id}`]);
    });

    test('removes every photo without keepImages', async () => {
        const repository = await launchRepository(device, { keepImages: false });
        expect([...listImages(device), ...repository.getSheets()[0].imagePaths]).toEqual([]);
    });

    test('removes only the export files that are a day old', async () => {
        await device.files.writeExport('Old.csv', new Uint8Array(1));
        await device.files.writeExport('Recent.csv', new Uint8Array(1));
        device.files.exports[0].writtenAt -= 25 * HOUR_MS;
        device.files.exports[1].writtenAt -= HOUR_MS;
        await launchRepository(device);
        expect(device.files.exports.map((file) => file.fileName)).toEqual(['Recent.csv']);
    });
});

describe.each(['getAllKeys', 'multiGet'])('when %s fails at launch', (methodName) => {
    let repository;
    let error;

    beforeEach(async () => {
        jest.spyOn(device.keyValueStore, methodName).mockRejectedValueOnce(new Error('I/O error.'));
        repository = createRepository(device);
        error = await repository.loadLibrary({ keepImages: false }).catch((rejection) => rejection);
    });

    test('the failure is reported', () => {
        expect(error.code).toBe('READ_FAILED');
    });

    test('nothing is deleted', () => {
        expect(listImages(device)).toEqual(sheet.imagePaths);
        expect(listKeys(device)).toHaveLength(2);
    });

    test('a second attempt loads the sheets', async () => {
        await repository.loadLibrary(KEEP_IMAGES);
        expect(repository.getSheets()).toEqual([sheet]);
    });

    test('a second attempt leaves a running scan alone', async () => {
        const processingSheet = await createProcessingSheet(repository);
        await repository.loadLibrary({ keepImages: false });
        expect(repository.getSheets()).toContainEqual(processingSheet);
    });
});

describe.each([
    ['is cut short', (json) => json.slice(0, 40)],
    ['has no value', () => null],
    ['is not an object', () => '7'],
    ['lacks a field', (json) => json.replace('"imagePaths"', '"images"')],
    ['has an invalid date', (json) => json.replace('"createdAt":"', '"createdAt":"x')],
    ['has a newer version', (json) => json.replace('"version":1', '"version":2')],
])('a record that %s', (_, damageRecord) => {
    beforeEach(async () => {
        await createReadySheet(await launchRepository(device), 'Other');
        const key = `sheet:${sheet.id}`;
        const { entries } = device.keyValueStore;
        entries.set(key, damageRecord(entries.get(key)));
    });

    test('does not hide the other sheets', async () => {
        expect(listTitles(await launchRepository(device))).toEqual(['Other']);
    });

    test('is counted', async () => {
        const repository = createRepository(device);
        expect(await repository.loadLibrary(KEEP_IMAGES)).toEqual({ unreadableCount: 1 });
        expect(repository.getUnreadableCount()).toBe(1);
    });

    test('is left as it is, with its cells and photo, even without keepImages', async () => {
        const listOwnEntries = () =>
            [...device.keyValueStore.entries].filter(([key]) => key.includes(sheet.id));
        const earlierEntries = listOwnEntries();
        await (await launchRepository(device, { keepImages: false })).deleteAllImages();
        expect(listOwnEntries()).toEqual(earlierEntries);
        expect(listImages(device)).toEqual(sheet.imagePaths);
    });

    test('is removed by deleteAllSheets', async () => {
        const repository = await launchRepository(device);
        await repository.deleteAllSheets();
        expect([...listKeys(device), ...listImages(device)]).toEqual([]);
        expect(repository.getUnreadableCount()).toBe(0);
    });
});
