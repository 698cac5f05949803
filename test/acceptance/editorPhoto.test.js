import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { FLAGGED_ROWS, getCell, openEditor, pressCell, typeInCell } from './editorSupport.js';
import { openSheet, scanPhoto } from '../support/flows.js';
import { flushPromises, pressButton, renderApp, setLayout } from '../support/renderApp.js';
import { seedSettings } from '../support/storedSheets.js';

const queryCropPreview = () => screen.queryByRole('img', { name: 'This cell in the photo' });
const countBoxes = (testID) => screen.getByTestId(testID).props.d.split('M').length - 1;

async function openPhotoViewer() {
    await pressButton('Photo');
    setLayout(screen.getByRole('img', { name: 'Original photo' }), { width: 390, height: 600 });
}

async function scanWithoutKeepingPhotos() {
    const services = createFakeServices();
    await seedSettings(services, { keepImages: false });
    await renderApp(services);
    await scanPhoto();
    await screen.findByRole('button', { name: 'Export' });
    return services;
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
    await act(async () => services.incomingShare.shareImage('file:///shared/table.jpg'));
    await screen.findByRole('button', { name: 'Read table' });
    await pressBackButton();
    expect(getCell('A2')).toBeOnTheScreen();
});

describe('with "keep photos" off', () => {
    test('the photo is available until the editor is left', async () => {
        await scanWithoutKeepingPhotos();
        await pressCell('A2');
        expect(queryCropPreview()).toBeOnTheScreen();
    });

    test('leaving deletes the photo and keeps the last edit', async () => {
        const services = await scanWithoutKeepingPhotos();
        await typeInCell('A2', 'Screws');
        await pressButton('Back');
        await flushPromises();
        expect(services.files.storedImages.size).toBe(0);
        await openSheet('Scan');
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('a reopened sheet has no Photo button and no preview', async () => {
        await scanWithoutKeepingPhotos();
        await pressButton('Back');
        await openSheet('Scan');
        expect(screen.queryByRole('button', { name: 'Photo' })).toBeNull();
        await pressCell('A2');
        expect(queryCropPreview()).toBeNull();
    });
});
