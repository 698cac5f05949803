import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { findSheetRow, scanPhoto } from '../support/flows.js';
import {
    flushPromises,
    pressButton,
    renderApp,
    restartApp,
    waitUntil,
} from '../support/renderApp.js';
import { expectNothingStored, seedSettings } from '../support/storedSheets.js';

describe('without text', () => {
    async function scanBlankWall() {
        const services = await renderApp();
        services.recogniser.lines = [];
        await scanPhoto();
        await screen.findByText('No text found.');
        return services;
    }

    test('acceptance check 9: no text', async () => {
        const services = await scanBlankWall();

        expect(screen.getByText('Try closer, straighter, brighter')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
        await expectNothingStored(services);
    });

    test('Retake opens the Source sheet', async () => {
        await scanBlankWall();

        await pressButton('Retake');

        expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    });
});

describe('while recognition is slow', () => {
    async function startSlowScan() {
        const services = await renderApp();
        const resume = services.recogniser.pause();
        await scanPhoto();
        await screen.findByRole('button', { name: 'Cancel' });
        return { services, resume };
    }

    test('progress is shown', async () => {
        await startSlowScan();

        expect(screen.getByText('Reading table…')).toBeOnTheScreen();
    });

    test('Cancel discards a late result', async () => {
        const { services, resume } = await startSlowScan();

        await pressButton('Cancel');
        resume();
        await flushPromises();
        await flushPromises();

        expect(screen.getByText('No scans yet')).toBeOnTheScreen();
        await expectNothingStored(services);
    });

    test('Cancel during the write of the table leaves nothing', async () => {
        const { services, resume } = await startSlowScan();
        let finishWrite;
        const setItem = jest.spyOn(services.keyValueStore, 'setItem');
        setItem.mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
        resume();
        await waitUntil(() => expect(setItem).toHaveBeenCalled());

        await pressButton('Cancel');
        finishWrite();
        await flushPromises();

        await expectNothingStored(services);
    });

    test('the back button cancels', async () => {
        const { services } = await startSlowScan();

        await pressBackButton();

        await expectNothingStored(services);
    });

    test('a kill leaves a failed scan at the next launch', async () => {
        const { services } = await startSlowScan();

        await restartApp(services);

        expect(screen.getByText(/^Couldn’t be read/)).toBeOnTheScreen();
    });

    test('a disk that fills up shows Not enough space', async () => {
        const { services, resume } = await startSlowScan();

        services.keyValueStore.isFull = true;
        resume();

        expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    });

    test('leaving after the disk filled up leaves no sheet', async () => {
        const { services, resume } = await startSlowScan();
        services.keyValueStore.isFull = true;
        resume();
        await screen.findByText('Not enough space');

        await pressBackButton();

        await expectNothingStored(services);
    });
});

describe('after the recogniser throws', () => {
    async function startFailingScan() {
        const services = await renderApp();
        services.recogniser.error = new Error('Recognition failed.');
        await scanPhoto();
        await screen.findByText('Couldn’t read this photo');
        services.recogniser.error = null;
        return services;
    }

    test('Retry reads the same photo', async () => {
        await startFailingScan();

        await pressButton('Retry');

        expect(await screen.findByText('5 rows × 3 columns')).toBeOnTheScreen();
    });

    test('Discard scan removes the scan', async () => {
        const services = await startFailingScan();

        await pressButton('Discard scan');

        await expectNothingStored(services);
    });

    test('Keep for later lists the scan as failed', async () => {
        await startFailingScan();

        await pressButton('Keep for later');

        expect(await findSheetRow('Scan ')).toHaveAccessibleName(/Couldn’t be read/);
    });
});

test('with "keep photos" off, leaving a failed scan deletes it with its photo', async () => {
    const services = createFakeServices();
    await seedSettings(services, { keepImages: false });
    services.recogniser.error = new Error('Recognition failed.');
    await renderApp(services);
    await scanPhoto();
    await screen.findByText('Couldn’t read this photo');

    await pressBackButton();

    await expectNothingStored(services);
});
