import { screen } from '@testing-library/react-native';
import { FLAGGED_ROWS } from '../fixtures/tables.js';
import { addPage, NEW_ROWS } from '../support/addPageFlows.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { getCell, openEditor, pressCell, typeInCell } from '../support/editorFlows.js';
import { openSheet, scanWithoutKeepingPhotos, shareImage } from '../support/flows.js';
import { flushPromises, pressButton, setLayout } from '../support/renderApp.js';

const queryCropPreview = () => screen.queryByRole('img', { name: 'This cell in the photo' });
const countBoxes = (testID) => screen.getByTestId(testID).props.d.split('M').length - 1;

async function openPhotoViewer() {
    await pressButton('Photo');
    setLayout(screen.getByRole('img', { name: 'Original photo' }), { width: 390, height: 600 });
}

async function reopenScan() {
    await pressButton('Back');
    await openSheet('Scan');
}

test('the cell editor previews the cell in the sheet’s photo', async () => {
    const { services, sheet } = await openEditor();
    await pressCell('B2');
    setLayout(queryCropPreview(), { width: 358, height: 68 });
    const uri = services.files.getImageUri(sheet.imagePaths[0]);
    expect(await screen.findByTestId('cell-crop-image')).toHaveProp('source', { uri });
});

test('the photo viewer marks each flagged cell', async () => {
    await openEditor({ rows: FLAGGED_ROWS });
    await openPhotoViewer();
    expect(countBoxes('photo-flag-marks')).toBe(2);
});

test('the photo viewer outlines the selected cell', async () => {
    await openEditor();
    await pressCell('B2');
    await pressButton('Close cell editor');
    await openPhotoViewer();
    expect(countBoxes('photo-selection-outline')).toBe(1);
});

test('Android’s back button closes the photo viewer and stays in the grid', async () => {
    await openEditor();
    await openPhotoViewer();
    await pressBackButton();
    expect(screen.queryByText('Original photo')).toBeNull();
    expect(getCell('A2')).toBeOnTheScreen();
});

test('an incoming share closes the photo viewer, so the back button leaves Crop', async () => {
    const { services } = await openEditor();
    await openPhotoViewer();
    await shareImage(services);
    await pressBackButton();
    expect(getCell('A2')).toBeOnTheScreen();
});

describe('with "keep photos" off', () => {
    test('the photo is available until the editor is left', async () => {
        await scanWithoutKeepingPhotos();
        await pressCell('A2');
        expect(queryCropPreview()).toBeOnTheScreen();
    });

    test('leaving deletes the photo', async () => {
        const services = await scanWithoutKeepingPhotos();
        await pressButton('Back');
        await flushPromises();
        expect(services.files.storedImages.size).toBe(0);
    });

    test('leaving keeps the last edit', async () => {
        await scanWithoutKeepingPhotos();
        await typeInCell('A2', 'Screws');
        await reopenScan();
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('a reopened sheet has no Photo button', async () => {
        await scanWithoutKeepingPhotos();
        await reopenScan();
        expect(screen.queryByRole('button', { name: 'Photo' })).toBeNull();
    });

    test('a reopened sheet has no preview', async () => {
        await scanWithoutKeepingPhotos();
        await reopenScan();
        await pressCell('A2');
        expect(queryCropPreview()).toBeNull();
    });

    test('the photo of an added page is not shown for an earlier cell', async () => {
        const services = await scanWithoutKeepingPhotos();
        await reopenScan();
        await addPage(services, NEW_ROWS);
        await pressCell('A2');
        expect(queryCropPreview()).toBeNull();
    });
});
