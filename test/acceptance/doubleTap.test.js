import { screen } from '@testing-library/react-native';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { createLines } from '../support/createLines.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { getCell, openEditor, readStoredText, typeInCell } from '../support/editorFlows.js';
import { openExportSheet } from '../support/exportFlows.js';
import { findSheetRow, openCrop, scanPhoto, waitForEditor } from '../support/flows.js';
import { doubleTapButton, pressButton, renderApp } from '../support/renderApp.js';
import { readStoredSheets } from '../support/storedSheets.js';

describe('a double tap', () => {
    test('on New scan opens one Source sheet', async () => {
        await renderApp();

        await doubleTapButton('New scan');
        await pressBackButton();

        expect(screen.queryByText('Take photo')).not.toBeOnTheScreen();
    });

    test('on a scan opens one editor', async () => {
        await openEditor();
        await pressButton('Back');

        await doubleTapButton(/^Supplies/);
        await pressBackButton();

        expect(await findSheetRow('Supplies')).toBeOnTheScreen();
    });

    test('on Read table creates one scan', async () => {
        const services = await renderApp();
        await openCrop();

        await doubleTapButton('Read table');
        await waitForEditor();

        expect(await readStoredSheets(services)).toHaveLength(1);
    });

    test('on Crop’s Close leaves the camera open', async () => {
        await renderApp();
        await pressButton('New scan');
        await pressButton('Take photo');
        await pressButton('Shutter');

        await doubleTapButton('Close');

        expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
    });

    test('on the camera’s Close leaves the editor open', async () => {
        await openEditor();
        await pressButton('Add page');
        await pressButton('Take photo');

        await doubleTapButton('Close');

        expect(getCell('A2')).toBeOnTheScreen();
    });

    test('on Back saves typed text', async () => {
        const { services, sheet } = await openEditor();
        await typeInCell('A2', 'Screws');

        await doubleTapButton('Back');

        expect((await readStoredText(services, sheet))[1][0]).toBe('Screws');
    });

    test('on Retry reads the photo once more', async () => {
        const { recogniser } = await renderApp();
        recogniser.error = new Error('Recognition failed.');
        await scanPhoto();

        await doubleTapButton('Retry');

        expect(recogniser.recognise).toHaveBeenCalledTimes(2);
    });

    test('on Retake opens one Source sheet', async () => {
        const { recogniser } = await renderApp();
        recogniser.lines = [];
        await scanPhoto();

        await doubleTapButton('Retake');
        await pressBackButton();

        expect(screen.getByRole('button', { name: 'New scan' })).toBeOnTheScreen();
    });

    test('on the title suggestion is one undo step', async () => {
        const { recogniser } = await renderApp();
        recogniser.lines = createLines([['Hardware', '', ''], ...SUPPLY_ROWS]);
        await scanPhoto();

        await doubleTapButton('Use it as the scan’s name');
        await pressButton('Undo');

        expect(screen.getByText('6 rows × 3 columns')).toBeOnTheScreen();
    });

    test('on Share shares once', async () => {
        const { share } = await openExportSheet();

        await doubleTapButton('Share');
        await screen.findByText('Exported');

        expect(share.shareFile).toHaveBeenCalledTimes(1);
    });
});
