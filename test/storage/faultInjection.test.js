import { getTextRows } from '../../src/sheet/table.js';
import { StorageError } from '../../src/storage/errors.js';
import { createFaultyDevice, FAULTS } from './faultyDevice.js';
import {
    createDevice,
    createProcessingSheet,
    createReadySheet,
    createRepository,
    createTableWithNewPage,
    createTextTable,
    FLAGGED_COUNTS,
    launchRepository,
    listImages,
    listKeys,
} from './storageFixtures.js';

const EDITED_ROWS = [['Nut'], ['Screw'], ['Rivet']];
const EDITED_COUNTS = { low: 1, medium: 2, high: 3 };

function saveEdit(repository, { id, imagePaths }) {
    return repository.saveTable(id, createTextTable(EDITED_ROWS, imagePaths), EDITED_COUNTS);
}

/** Each receives a library of a two-page `sheet`, a ready `otherSheet` and a `processingSheet`. */
const OPERATIONS = {
    create: ({ repository }) => createProcessingSheet(repository, 'New'),
    'finish a scan': ({ repository, processingSheet }) => saveEdit(repository, processingSheet),
    edit: ({ repository, sheet }) => saveEdit(repository, sheet),
    rename: ({ repository, sheet }) => repository.updateSheet(sheet.id, { title: 'Renamed' }),
    'record an export': ({ repository, sheet }) =>
        repository.updateSheet(sheet.id, { lastExportedAt: '2026-03-01T10:00:00.000Z' }),
    'add a page': async ({ repository, sheet }) => {
        const table = await createTableWithNewPage(repository, sheet.id);
        await repository.saveTable(sheet.id, table, FLAGGED_COUNTS);
    },
    'leave the editor after a cancelled page': ({ repository, otherSheet }) =>
        repository.releaseImages(otherSheet.id, { keepImages: true }),
    'leave the editor without keeping photos': ({ repository, sheet }) =>
        repository.releaseImages(sheet.id, { keepImages: false }),
    'delete all photos': ({ repository }) => repository.deleteAllImages(),
    delete: ({ repository, sheet }) => repository.deleteSheet(sheet.id),
    'delete all': ({ repository }) => repository.deleteAllSheets(),
    launch: ({ faultyDevice }) => launchRepository(faultyDevice),
};

async function createLibrary(fault) {
    const device = createDevice();
    const faultyDevice = createFaultyDevice(device, fault);
    const repository = createRepository(faultyDevice);
    const { id } = await createReadySheet(repository, 'Target');
    const table = await createTableWithNewPage(repository, id);
    const sheet = await repository.saveTable(id, table, FLAGGED_COUNTS);
    const otherSheet = await createReadySheet(repository, 'Other');
    await repository.storePageImage(otherSheet.id, 'file:///cache/abandoned-page.jpg');
    const processingSheet = await createProcessingSheet(repository, 'Processing');
    device.files.addCachedImage();
    return { device, faultyDevice, repository, sheet, otherSheet, processingSheet };
}

/** Relaunches and returns all that the user can see of each sheet, without ids and clock times. */
async function readSheetStates(device) {
    const repository = await launchRepository(device);
    const states = [];
    for (const { id, createdAt, updatedAt, imagePaths, ...fields } of repository.getSheets()) {
        const table = fields.status === 'ready' ? await repository.loadTable(id) : null;
        states.push({
            ...fields,
            textRows: table && getTextRows(table),
            photos: imagePaths.map((path) => device.files.storedImages.get(path) ?? 'missing'),
        });
    }
    return states.sort((first, second) => first.title.localeCompare(second.title));
}

/** Runs the operation with the fault at write `faultIndex`, then relaunches. */
async function runTrial(operation, fault, faultIndex) {
    const library = await createLibrary(fault);
    library.faultyDevice.scheduleFault(faultIndex);
    const error = await operation(library).then(
        () => null,
        (rejection) => rejection,
    );
    const writeCount = library.faultyDevice.getWriteCount();
    const states = await readSheetStates(library.device);
    return { ...library, error, writeCount, states };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
    describe.each(Object.entries(FAULTS))('with %s at each write', (_, fault) => {
        let earlierStates;
        let laterStates;
        const trials = [];

        beforeAll(async () => {
            earlierStates = await readSheetStates((await createLibrary(fault)).device);
            const cleanTrial = await runTrial(operation, fault, Infinity);
            expect(cleanTrial.error).toBeNull();
            expect(cleanTrial.writeCount).toBeGreaterThan(0);
            laterStates = cleanTrial.states;
            for (let faultIndex = 0; faultIndex < cleanTrial.writeCount; faultIndex++) {
                trials.push(await runTrial(operation, fault, faultIndex));
            }
        });

        test('leaves every sheet in its earlier or later state', () => {
            for (const state of trials.flatMap((trial) => trial.states)) {
                expect([...earlierStates, ...laterStates]).toContainEqual(state);
            }
        });

        test('neither loses nor duplicates a sheet', () => {
            const counts = [earlierStates.length, laterStates.length];
            for (const { states } of trials) {
                expect(states.length).toBeGreaterThanOrEqual(Math.min(...counts));
                expect(states.length).toBeLessThanOrEqual(Math.max(...counts));
            }
        });

        test('either reports a StorageError or takes effect', () => {
            const successfulTrials = trials.filter(({ error }) => !(error instanceof StorageError));
            expect(successfulTrials.map(({ error }) => error).filter(Boolean)).toEqual([]);
            for (const { states } of successfulTrials) expect(states).toEqual(laterStates);
        });

        test('leaves no orphan after the next launch', () => {
            for (const { device, states } of trials) {
                const readyStates = states.filter((state) => state.status === 'ready');
                expect(listKeys(device)).toHaveLength(states.length + readyStates.length);
                expect(listImages(device)).toHaveLength(
                    states.flatMap((state) => state.photos).length,
                );
            }
        });

        test('leaves no cached image after the next launch', () => {
            for (const { device } of trials) expect(device.files.cachedImages.size).toBe(0);
        });
    });
});

describe.each(Object.entries(FAULTS))('a launch without keeping photos, with %s', (_, fault) => {
    const launch = (device) => launchRepository(device, { keepImages: false });
    const launchFaultyDevice = ({ faultyDevice }) => launch(faultyDevice);

    test('is completed by the next launch, whichever write failed', async () => {
        const { states, writeCount } = await runTrial(launchFaultyDevice, fault, Infinity);
        expect(states.flatMap((state) => state.photos)).toEqual([]);
        for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
            const { device, faultyDevice } = await createLibrary(fault);
            faultyDevice.scheduleFault(faultIndex);
            await launch(faultyDevice);
            await launch(device);
            expect(listImages(device)).toEqual([]);
            expect(await readSheetStates(device)).toEqual(states);
        }
    });
});

describe('after a commit that was rejected but took effect', () => {
    const fault = FAULTS['an error after the write took effect'];
    const COMMIT_WRITE_INDEX = 1;

    async function rejectNewPage() {
        const library = await createLibrary(fault);
        const { repository, faultyDevice, sheet } = library;
        const table = await createTableWithNewPage(repository, sheet.id);
        faultyDevice.scheduleFault(COMMIT_WRITE_INDEX);
        await expect(repository.saveTable(sheet.id, table, FLAGGED_COUNTS)).rejects.toThrow();
        return { ...library, table };
    }

    test('a retry saves the table', async () => {
        const { device, repository, sheet, table } = await rejectNewPage();
        await repository.saveTable(sheet.id, table, FLAGGED_COUNTS);
        expect(await (await launchRepository(device)).loadTable(sheet.id)).toEqual(table);
    });

    test('leaving the editor keeps the earlier state whole', async () => {
        const earlierStates = await readSheetStates((await createLibrary(fault)).device);
        const { device, repository, sheet } = await rejectNewPage();
        await repository.releaseImages(sheet.id, { keepImages: true });
        expect(await readSheetStates(device)).toEqual(earlierStates);
    });

    test('deleting all photos keeps the cells', async () => {
        const { device, repository, sheet } = await rejectNewPage();
        await repository.deleteAllImages();
        const table = await (await launchRepository(device)).loadTable(sheet.id);
        expect(table.rows).toHaveLength(sheet.rowCount);
    });
});
