import { createSettingsRepository } from '../../src/storage/settingsRepository.js';
import { createFakeFiles } from '../fakes/fakeFiles.js';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore.js';
import version1 from '../fixtures/stored-format/version-1.json';
import { launchRepository, listImages } from './storageFixtures.js';

// A fixture is data that users have on their phones. Never edit one; add one for a new version.
describe.each([[1, version1]])('data stored in format version %i', (_, fixture) => {
    const { entries, imagePaths, expected } = fixture;
    let device;

    beforeEach(() => {
        device = { keyValueStore: createFakeKeyValueStore(entries), files: createFakeFiles() };
        imagePaths.forEach((imagePath) => device.files.storedImages.set(imagePath, imagePath));
    });

    test('lists its sheets', async () => {
        expect((await launchRepository(device)).getSheets()).toMatchObject(expected.sheets);
    });

    test.each(Object.keys(expected.tables))('opens the table of sheet %s', async (sheetId) => {
        const repository = await launchRepository(device);
        expect(await repository.loadTable(sheetId)).toMatchObject(expected.tables[sheetId]);
    });

    test('keeps its photos', async () => {
        await launchRepository(device);
        expect(listImages(device)).toEqual(imagePaths);
    });

    test('keeps its settings', async () => {
        const repository = createSettingsRepository({ ...device, usesDecimalComma: () => false });
        expect(await repository.loadSettings()).toMatchObject(expected.settings);
    });
});
