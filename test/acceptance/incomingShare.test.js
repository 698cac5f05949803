import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { openCropForPage, scanPage } from '../support/addPageFlows.js';
import { createLines, IMAGE_SIZE } from '../support/createLines.js';
import { openEditor } from '../support/editorFlows.js';
import {
    openCrop,
    openSheet,
    queryCrop,
    SHARED_URI,
    shareImage,
    waitForEditor,
} from '../support/flows.js';
import { pressButton, renderApp, selectTab, waitUntil } from '../support/renderApp.js';
import { readStoredSheets, seedSheet } from '../support/storedSheets.js';

test('acceptance check 8: incoming share', async () => {
    const services = await renderApp();

    await shareImage(services);

    expect(screen.getByRole('button', { name: 'Read table' })).toBeOnTheScreen();
    expect(services.images.importImage.mock.calls).toEqual([[SHARED_URI]]);
});

test('a share that starts the app opens Crop', async () => {
    const services = createFakeServices();
    services.incomingShare.shareImage(SHARED_URI);

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Read table' })).toBeOnTheScreen();
});

test('a file that is not an image shows a message', async () => {
    const { incomingShare } = await renderApp();

    await act(async () => incomingShare.shareUnsupportedFile());

    expect(screen.getByText('Only images can be read.')).toBeOnTheScreen();
});

test('a file that does not decode shows the same message', async () => {
    const services = await renderApp();

    await shareImage(services, 'file:///cache/mislabelled.pdf');

    expect(await screen.findByText('Only images can be read.')).toBeOnTheScreen();
});

test('a share closes an open Source sheet', async () => {
    const services = await renderApp();
    await pressButton('New scan');

    await shareImage(services);

    expect(screen.queryByText('Take photo')).not.toBeOnTheScreen();
});

test('a photo picked after a share does not answer a later dialog', async () => {
    const services = await renderApp();
    let finishPicking;
    services.picker.pickImage.mockReturnValueOnce(
        new Promise((resolve) => (finishPicking = resolve)),
    );
    await openCrop();
    await act(async () => services.incomingShare.shareUnsupportedFile());

    await act(async () => finishPicking('file:///cache/picked.jpg'));

    expect(screen.getByText('Only images can be read.')).toBeOnTheScreen();
});

test('back from a scan that was shared over Settings goes to Scans', async () => {
    const services = await renderApp();
    await selectTab('Settings');
    await shareImage(services);
    await pressButton('Read table');
    await waitForEditor();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Scans' })).toBeSelected();
});

test.each([
    ['a new scan', openCrop],
    ['an added page', () => openSheet('Supplies').then(openCropForPage)],
])('a share that arrives while the crop of %s is saved stays open', async (_, reachCrop) => {
    const services = createFakeServices();
    await seedSheet(services);
    await renderApp(services);
    await reachCrop();
    let finishCrop;
    services.images.transformImage.mockReturnValueOnce(
        new Promise((resolve) => (finishCrop = resolve)),
    );
    await pressButton('Read table');
    await shareImage(services);

    finishCrop({ uri: services.files.addCachedImage(), ...IMAGE_SIZE });
    await waitUntil(() => expect(services.recogniser.recognise).toHaveBeenCalled());

    expect(queryCrop()).toBeOnTheScreen();
});

test('a share over the question about repeated rows leaves the sheet unchanged', async () => {
    const { services, sheet } = await openEditor();
    await scanPage(services, createLines(SUPPLY_ROWS));
    await screen.findByRole('button', { name: 'Remove repeats' });

    await shareImage(services);

    expect(await readStoredSheets(services)).toEqual([sheet]);
});
