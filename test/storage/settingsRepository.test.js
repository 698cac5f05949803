import { createSettingsRepository } from '../../src/storage/settingsRepository.js';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore.js';

const DEFAULT_SETTINGS = {
    exportFormat: 'xlsx',
    delimiter: ',',
    language: 'auto',
    threshold: 'medium',
    keepImages: true,
    storeNumbers: false,
};

let keyValueStore;

beforeEach(() => {
    keyValueStore = createFakeKeyValueStore();
});

function createRepository({ hasDecimalComma = false } = {}) {
    return createSettingsRepository({ keyValueStore, usesDecimalComma: () => hasDecimalComma });
}

describe('settings', () => {
    test('have defaults on a fresh install', async () => {
        expect(await createRepository().loadSettings()).toEqual(DEFAULT_SETTINGS);
    });

    test('default to a semicolon where the region writes decimal commas', async () => {
        const settings = await createRepository({ hasDecimalComma: true }).loadSettings();
        expect(settings.delimiter).toBe(';');
    });

    test('keep concurrent changes across a relaunch', async () => {
        const repository = createRepository();
        await Promise.all([
            repository.updateSettings({ threshold: 'high' }),
            repository.updateSettings({ delimiter: '\t' }),
        ]);
        expect(await createRepository().loadSettings()).toEqual({
            ...DEFAULT_SETTINGS,
            threshold: 'high',
            delimiter: '\t',
        });
    });

    test('notify subscribers of a change', async () => {
        const repository = createRepository();
        await repository.loadSettings();
        const thresholds = [];
        repository.subscribe(() => thresholds.push(repository.getSettings().threshold));
        await repository.updateSettings({ threshold: 'low' });
        expect(thresholds).toEqual(['low']);
    });

    test('stay as they were when the write fails', async () => {
        const repository = createRepository();
        keyValueStore.isFull = true;
        await expect(repository.updateSettings({ keepImages: false })).rejects.toMatchObject({
            code: 'WRITE_FAILED',
        });
        expect(repository.getSettings()).toEqual(DEFAULT_SETTINGS);
    });

    test.each([
        ['malformed', '{"version":1,"settings":{"keepImages":false'],
        ['of a newer version', '{"version":2,"settings":{"keepImages":false}}'],
    ])('fall back to defaults that keep photos when the record is %s', async (_, json) => {
        keyValueStore.entries.set('settings', json);
        expect(await createRepository().loadSettings()).toEqual(DEFAULT_SETTINGS);
    });

    test('replace only the invalid fields of a record', async () => {
        const settings = { threshold: 'high', keepImages: 0 };
        keyValueStore.entries.set('settings', JSON.stringify({ version: 1, settings }));
        expect(await createRepository().loadSettings()).toEqual({
            ...DEFAULT_SETTINGS,
            threshold: 'high',
        });
    });

    test('report a failed read', async () => {
        keyValueStore.isUnreadable = true;
        await expect(createRepository().loadSettings()).rejects.toMatchObject({
            code: 'READ_FAILED',
        });
    });

    test('are not reset by a change that follows a failed read', async () => {
        await createRepository().updateSettings({ language: 'de' });
        const repository = createRepository();
        keyValueStore.isUnreadable = true;
        await expect(repository.loadSettings()).rejects.toThrow();
        keyValueStore.isUnreadable = false;
        expect((await repository.updateSettings({ threshold: 'low' })).language).toBe('de');
    });
});
