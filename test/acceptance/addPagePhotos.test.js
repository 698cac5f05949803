import { screen } from '@testing-library/react-native';
import {
    addPage,
    JOINED_ROWS,
    leaveEditor,
    NEW_ROWS,
    openEditorWithTwoPages,
} from '../support/addPageFlows.js';
import { getGridText, pressCell } from '../support/editorFlows.js';
import { openSheet, scanWithoutKeepingPhotos } from '../support/flows.js';
import { pressButton, setLayout } from '../support/renderApp.js';

test('a new cell’s preview comes from its own page', async () => {
    const { services } = await openEditorWithTwoPages();
    await pressCell('A6');
    setLayout(screen.getByLabelText('This cell in the photo'), { width: 358, height: 68 });
    const uri = services.files.getImageUri([...services.files.storedImages.keys()][1]);
    expect(await screen.findByTestId('cell-crop-image')).toHaveProp('source', { uri });
});

test('the photo viewer opens on the page of the selected row', async () => {
    await openEditorWithTwoPages();
    await pressButton('Photo');
    expect(screen.getByRole('heading', { name: 'Page 2 of 2' })).toBeOnTheScreen();
});

test('the photo viewer pages through the photos', async () => {
    await openEditorWithTwoPages();
    await pressButton('Photo');
    await pressButton('Previous page');
    expect(screen.getByRole('heading', { name: 'Page 1 of 2' })).toBeOnTheScreen();
});

test('the photo of an undone page is deleted on leaving', async () => {
    const { services, sheet } = await openEditorWithTwoPages();
    await pressButton('Undo');
    await leaveEditor(services);
    expect([...services.files.storedImages.keys()]).toEqual(sheet.imagePaths);
});

test('Delete removes the photo of every page', async () => {
    const { services } = await openEditorWithTwoPages();
    await leaveEditor(services);
    await pressButton('Delete Supplies');
    await pressButton('Delete');
    expect(services.files.storedImages.size).toBe(0);
});

describe('with "keep photos" off', () => {
    async function leaveTwoPageScan() {
        const services = await scanWithoutKeepingPhotos();
        await addPage(services, NEW_ROWS);
        await leaveEditor(services);
        return services;
    }

    test('leaving removes the photo of every page', async () => {
        const { files } = await leaveTwoPageScan();
        expect(files.storedImages.size).toBe(0);
    });

    test('leaving keeps the rows of every page', async () => {
        await leaveTwoPageScan();
        await openSheet('Scan');
        expect(getGridText()).toEqual(JOINED_ROWS);
    });
});
