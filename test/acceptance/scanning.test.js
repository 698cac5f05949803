import { screen } from '@testing-library/react-native';
import { getTextRows } from '../../src/sheet/table.js';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { scanPage } from '../support/addPageFlows.js';
import { createLines } from '../support/createLines.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { openEditor } from '../support/editorFlows.js';
import { findSheetRow, scanPhoto } from '../support/flows.js';
import {
    flushPromises,
    pressButton,
    renderApp,
    restartApp,
    waitUntil,
} from '../support/renderApp.js';
import { readStoredSheets, readStoredTable } from '../support/storedSheets.js';

const findEditor = () => screen.findByText('5 rows × 3 columns');

async function readOnlyTable(services) {
    const [sheet] = await readStoredSheets(services);
    return readStoredTable(services, sheet.id);
}

afterEach(() => jest.restoreAllMocks());

test('acceptance check 2: offline scan', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline.'));
    const services = await renderApp();

    await pressButton('New scan');
    await pressButton('Take photo');
    await pressButton('Shutter');
    await pressButton('Read table');

    expect(await findEditor()).toBeOnTheScreen();
    expect(getTextRows(await readOnlyTable(services))).toEqual(SUPPLY_ROWS);
    expect(fetchSpy).not.toHaveBeenCalled();
});

test('a scan is listed after a restart', async () => {
    const services = await renderApp();
    await scanPhoto();
    await findEditor();

    await restartApp(services);

    expect(await findSheetRow('Scan ')).toBeOnTheScreen();
});

test('a scan is titled with its date and time', async () => {
    await renderApp();

    await scanPhoto();
    await findEditor();

    expect(screen.getByText(/^Scan \d{1,2} \w{3} \d{4}, \d\d\.\d\d$/)).toBeOnTheScreen();
});

test('back from the editor goes to Scans', async () => {
    await renderApp();
    await scanPhoto();
    await findEditor();

    await pressBackButton();

    expect(await findSheetRow('Scan ')).toBeOnTheScreen();
});

test('a finished scan leaves no image in the caches', async () => {
    const { files } = await renderApp();

    await scanPhoto();
    await findEditor();

    expect(files.cachedImages.size).toBe(0);
});

test('text without columns becomes one column, with a notice', async () => {
    const { recogniser } = await renderApp();
    recogniser.lines = createLines([['Milk'], ['Bread'], ['Apples']]);

    await scanPhoto();

    expect(await screen.findByText(/^No columns were found/)).toBeOnTheScreen();
});

test('rows beyond the limit are dropped, with a notice', async () => {
    const { recogniser } = await renderApp();
    recogniser.lines = createLines(Array.from({ length: 203 }, (_, row) => [`Bin ${row}`, '12']));

    await scanPhoto();

    expect(await screen.findByText(/^3 rows left out/)).toBeOnTheScreen();
});

test('a scan succeeds when the pixels cannot be analysed', async () => {
    const { images } = await renderApp();
    images.readScaledJpeg.mockRejectedValue(new Error('Out of memory.'));

    await scanPhoto();

    expect(await findEditor()).toBeOnTheScreen();
});

describe('an upside-down photo', () => {
    function rotateLineHalfTurn({ bbox: { x, y, w, h }, ...line }) {
        const [left, top, right, bottom] = [1 - x - w, 1 - y - h, 1 - x, 1 - y];
        const corners = [
            { x: right, y: bottom },
            { x: left, y: bottom },
            { x: left, y: top },
            { x: right, y: top },
        ];
        return { ...line, bbox: { x: left, y: top, w, h }, corners };
    }

    async function scanUpsideDownPhoto() {
        const services = await renderApp();
        services.recogniser.lines = createLines(SUPPLY_ROWS).map(rotateLineHalfTurn);
        await scanPhoto();
        await findEditor();
        return services;
    }

    test('is stored upright', async () => {
        const services = await scanUpsideDownPhoto();

        const { imagePaths } = await readOnlyTable(services);
        const { calls, results } = services.images.transformImage.mock;
        expect(calls.at(-1)[1].quarterTurnCount).toBe(2);
        expect(services.files.storedImages.get(imagePaths[0])).toBe(
            (await results.at(-1).value).uri,
        );
    });

    test('leaves no cached copy when Add page is cancelled during the rotation', async () => {
        const { services } = await openEditor();
        const { files, images, recogniser } = services;
        const resumeRecogniser = recogniser.pause();
        await scanPage(services, createLines(SUPPLY_ROWS).map(rotateLineHalfTurn));
        let finishRotation;
        images.transformImage.mockReturnValueOnce(
            new Promise((resolve) => (finishRotation = resolve)),
        );
        resumeRecogniser();
        await waitUntil(() => expect(images.transformImage).toHaveBeenCalledTimes(2));

        await pressButton('Cancel');
        finishRotation({ uri: files.addCachedImage() });
        await flushPromises();

        expect(files.cachedImages.size).toBe(0);
    });

    test('has its cell boxes in the upright image', async () => {
        const services = await scanUpsideDownPhoto();

        const { rows } = await readOnlyTable(services);
        expect(rows[0][0].bbox.x).toBeCloseTo(createLines(SUPPLY_ROWS)[0].bbox.x, 2);
    });
});
