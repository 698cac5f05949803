import { getTextRows } from '../../src/sheet/table.js';
import {
    createDevice,
    createProcessingSheet,
    createReadySheet,
    createTextTable,
    FLAGGED_COUNTS,
    launchRepository,
    listImages,
    listKeys,
    listTitles,
    PHOTO,
    TEXT_ROWS,
} from './storageFixtures.js';

let device;
let repository;

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2026-03-01T10:00:00Z') });
    device = createDevice();
    repository = await launchRepository(device);
});

afterEach(() => jest.useRealTimers());

function saveTexts(sheet, textRows) {
    const table = createTextTable(textRows, sheet.imagePaths);
    return repository.saveTable(sheet.id, table, FLAGGED_COUNTS);
}

describe('createSheet', () => {
    test('stores a processing sheet with what Retry needs', async () => {
        const cropCorners = [0, 1, 2, 3].map((index) => ({ x: index / 4, y: 0.5 }));
        const sheet = await repository.createSheet({ title: 'Stock', image: PHOTO, cropCorners });
        expect(sheet).toMatchObject({
            status: 'processing',
            imagePaths: listImages(device),
            imageSize: { width: 3000, height: 4000 },
            cropCorners,
        });
    });

    test.each(['keyValueStore', 'files'])('leaves nothing when %s is full', async (service) => {
        device[service].isFull = true;
        await expect(createProcessingSheet(repository)).rejects.toMatchObject({
            code: 'WRITE_FAILED',
        });
        expect([...repository.getSheets(), ...listKeys(device), ...listImages(device)]).toEqual([]);
    });
});

describe('saveTable', () => {
    test('makes the sheet ready', async () => {
        expect((await createReadySheet(repository)).status).toBe('ready');
    });

    test('summarises the table in the sheet', async () => {
        expect(await createReadySheet(repository)).toMatchObject({
            rowCount: 2,
            colCount: 2,
            headerRow: true,
            flaggedCounts: FLAGGED_COUNTS,
        });
    });

    test('stores a table that the next launch loads', async () => {
        const { id, imagePaths } = await createReadySheet(repository);
        const table = await (await launchRepository(device)).loadTable(id);
        expect(table).toEqual(createTextTable(TEXT_ROWS, imagePaths));
    });

    test('keeps one revision of the cells', async () => {
        await saveTexts(await createReadySheet(repository), [['Nut']]);
        expect(listKeys(device).filter((key) => key.startsWith('cells:'))).toHaveLength(1);
    });

    test('applies saves in call order when an earlier write is slower', async () => {
        const sheet = await createReadySheet(repository);
        const { setItem } = device.keyValueStore;
        jest.spyOn(device.keyValueStore, 'setItem').mockImplementationOnce(async (key, value) => {
            await new Promise((resolve) => setTimeout(resolve, 1000));
            await setItem(key, value);
        });
        const saves = Promise.all([saveTexts(sheet, [['first']]), saveTexts(sheet, [['second']])]);
        await jest.runAllTimersAsync();
        await saves;
        expect(getTextRows(await repository.loadTable(sheet.id))).toEqual([['second']]);
    });

    test('keeps a rename that is still queued', async () => {
        const sheet = await createReadySheet(repository);
        repository.updateSheet(sheet.id, { title: 'Renamed' });
        expect((await saveTexts(sheet, [['Nut']])).title).toBe('Renamed');
    });

    test('refuses an oversized table before any write', async () => {
        const sheet = await createReadySheet(repository);
        const setItem = jest.spyOn(device.keyValueStore, 'setItem');
        const textRows = new Array(200).fill(new Array(5).fill('x'.repeat(2000)));
        await expect(saveTexts(sheet, textRows)).rejects.toMatchObject({ code: 'SHEET_TOO_LARGE' });
        expect(setItem).not.toHaveBeenCalled();
    });

    test('does not bring a deleted sheet back', async () => {
        const sheet = await createReadySheet(repository);
        repository.deleteSheet(sheet.id);
        await expect(saveTexts(sheet, [['Nut']])).rejects.toMatchObject({
            code: 'SHEET_NOT_FOUND',
        });
        expect(listKeys(device)).toEqual([]);
    });
});

describe('loadTable', () => {
    test('rejects when the store cannot be read', async () => {
        const { id } = await createReadySheet(repository);
        device.keyValueStore.isUnreadable = true;
        await expect(repository.loadTable(id)).rejects.toMatchObject({ code: 'READ_FAILED' });
    });

    test('never takes missing cells for an empty table', async () => {
        const { id } = await createReadySheet(repository);
        device.keyValueStore.entries.delete(
            listKeys(device).find((key) => key.startsWith('cells:')),
        );
        await expect(repository.loadTable(id)).rejects.toMatchObject({ code: 'READ_FAILED' });
    });
});

describe('updateSheet', () => {
    test.each([
        ['trims the title', '  March  ', 'March'],
        ['keeps the title when the new one is blank', '   ', 'Stock'],
        ['cuts the title to 80 characters', 'x'.repeat(81), 'x'.repeat(80)],
        ['does not cut an emoji in half', `${'x'.repeat(79)}📦`, 'x'.repeat(79)],
    ])('%s', async (_, title, expectedTitle) => {
        const { id } = await createReadySheet(repository);
        expect((await repository.updateSheet(id, { title })).title).toBe(expectedTitle);
    });

    test('changes only lastExportedAt for an export', async () => {
        const sheet = await createReadySheet(repository);
        jest.advanceTimersByTime(1000);
        const lastExportedAt = new Date().toISOString();
        const updatedSheet = await repository.updateSheet(sheet.id, { lastExportedAt });
        expect(updatedSheet).toEqual({ ...sheet, lastExportedAt });
    });

    test('lists a scan as failed even when that status cannot be written', async () => {
        const { id } = await createProcessingSheet(repository);
        device.keyValueStore.isFull = true;
        await expect(repository.updateSheet(id, { status: 'failed' })).rejects.toThrow();
        expect(repository.getSheets()[0].status).toBe('failed');
    });

    test('leaves the list unchanged when the write fails', async () => {
        const { id } = await createReadySheet(repository);
        device.keyValueStore.isFull = true;
        await expect(repository.updateSheet(id, { title: 'Renamed' })).rejects.toThrow();
        expect(listTitles(repository)).toEqual(['Stock']);
    });
});

describe('the sheet list', () => {
    test('is newest first after a relaunch', async () => {
        await createReadySheet(repository, 'Later');
        jest.setSystemTime(new Date('2026-02-01T10:00:00Z'));
        await createReadySheet(repository, 'Earlier');
        expect(listTitles(await launchRepository(device))).toEqual(['Later', 'Earlier']);
    });

    test('keeps its reference while nothing changes', async () => {
        const { id } = await createReadySheet(repository);
        const sheets = repository.getSheets();
        await repository.loadTable(id);
        expect(repository.getSheets()).toBe(sheets);
    });

    test('notifies a subscriber once for a bulk deletion', async () => {
        await createReadySheet(repository);
        await createReadySheet(repository);
        const listener = jest.fn();
        repository.subscribe(listener);
        await repository.deleteAllSheets();
        expect(listener).toHaveBeenCalledTimes(1);
    });

    test('stops notifying after unsubscription', async () => {
        const listener = jest.fn();
        const unsubscribe = repository.subscribe(listener);
        unsubscribe();
        await createReadySheet(repository);
        expect(listener).not.toHaveBeenCalled();
    });
});
