import { fireEvent, screen } from '@testing-library/react-native';
import { createNumberRows } from '../fixtures/tables.js';
import { createLines } from '../support/createLines.js';
import { findSheetRow, scanPhoto, shareImage } from '../support/flows.js';
import {
    flushPromises,
    pressButton,
    pressControl,
    renderApp,
    selectMenuAction,
    selectTab,
    waitUntil,
} from '../support/renderApp.js';
import { expectNothingStored, readStoredSheets } from '../support/storedSheets.js';

/** Longer than the two timers with which readPage yields to the event loop. */
const SCAN_SETTLE_MS = 50;

/**
 * Interrupts a scan with a share, then cancels the shared one, which leaves the first running
 * behind Scans. Returns the services and `finishScan()`.
 */
async function startBackgroundScan() {
    const services = await renderApp();
    const resumeRecogniser = services.recogniser.pause();
    await scanPhoto();
    await shareImage(services);
    await pressButton('Read table');
    await pressButton('Cancel');

    async function finishScan() {
        resumeRecogniser();
        await flushPromises(SCAN_SETTLE_MS);
    }
    return { services, finishScan };
}

async function typeTitle(title) {
    fireEvent(await findSheetRow('Scan '), 'longPress');
    await selectMenuAction('Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('a background scan is listed as being read', async () => {
    await startBackgroundScan();

    expect(await findSheetRow('Scan ')).toHaveAccessibleName(/Reading table…/);
});

test('a background scan cannot be opened yet', async () => {
    await startBackgroundScan();

    await pressButton(/^Scan /);

    expect(screen.getByText('This scan is still being read.')).toBeOnTheScreen();
});

test('a background scan is finished', async () => {
    const { finishScan } = await startBackgroundScan();

    await finishScan();

    expect(await findSheetRow('Scan .*5 rows by 3 columns')).toBeOnTheScreen();
});

test('a background scan keeps a title that it was given meanwhile', async () => {
    const { finishScan } = await startBackgroundScan();
    await typeTitle('Hardware');
    await pressButton('Save');

    await finishScan();

    expect(await findSheetRow('Hardware, 5 rows')).toBeOnTheScreen();
});

test('a background scan stays deleted when it was deleted meanwhile', async () => {
    const { services, finishScan } = await startBackgroundScan();
    await pressButton(/^Delete Scan /);
    await pressButton('Delete');

    await finishScan();

    await expectNothingStored(services);
});

test('a background scan keeps no photo when the photos were deleted meanwhile', async () => {
    const { services, finishScan } = await startBackgroundScan();
    await selectTab('Settings');
    await pressControl('switch', 'Keep original photos');
    await pressButton('Delete photos');

    await finishScan();

    await waitUntil(async () =>
        expect(await readStoredSheets(services)).toMatchObject([
            { status: 'ready', imagePaths: [] },
        ]),
    );
});

test('a background scan offers Retry in the list after a failure', async () => {
    const { services, finishScan } = await startBackgroundScan();
    services.recogniser.error = new Error('Recognition failed.');

    await finishScan();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a background scan reports that it had no text', async () => {
    const { services, finishScan } = await startBackgroundScan();
    services.recogniser.lines = [];

    await finishScan();

    expect(await screen.findByText(/^No text was found/)).toBeOnTheScreen();
});

test('a background scan reports its dropped rows', async () => {
    const { services, finishScan } = await startBackgroundScan();
    services.recogniser.lines = createLines(createNumberRows(203, 2));

    await finishScan();

    expect(await screen.findByText(/^3 rows left out/)).toBeOnTheScreen();
});

test('renaming a background scan that then has no text offers no retry', async () => {
    const { services, finishScan } = await startBackgroundScan();
    services.recogniser.lines = [];
    await typeTitle('Hardware');

    await finishScan();

    await screen.findByText('This scan is gone');
    expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
});

test('a background scan that meets a full disk is listed as failed', async () => {
    const { services, finishScan } = await startBackgroundScan();
    services.keyValueStore.isFull = true;

    await finishScan();

    expect(await findSheetRow('Scan .*Couldn’t be read')).toBeOnTheScreen();
});
