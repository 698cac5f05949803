import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { openSheet, querySheetRows, scanPhoto } from '../support/flows.js';
import { pressButton, renderApp } from '../support/renderApp.js';
import { readStoredTable, seedSheet } from '../support/storedSheets.js';

const SHARED_URI = 'file:///cache/shared.jpg';

const shareImage = (services, uri = SHARED_URI) =>
    act(async () => services.incomingShare.shareImage(uri));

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

test('a share keeps the text that is being typed in the editor', async () => {
    const services = createFakeServices();
    const sheet = await seedSheet(services);
    await renderApp(services);
    await openSheet('Supplies');
    await pressButton(/Bolts/);
    fireEvent.changeText(screen.getByDisplayValue('Bolts'), 'Screws');

    await shareImage(services);
    await pressButton('Read table');

    await waitFor(async () =>
        expect((await readStoredTable(services, sheet.id)).rows[1][0].text).toBe('Screws'),
    );
});

test('a scan that a share interrupts is still finished', async () => {
    const services = await renderApp();
    const resume = services.recogniser.pause();
    await scanPhoto();

    await shareImage(services);
    await pressButton('Read table');
    resume();
    await screen.findByRole('button', { name: 'Export' });
    await pressBackButton();

    expect(querySheetRows('Scan .*5 rows by 3 columns')).toHaveLength(2);
});
