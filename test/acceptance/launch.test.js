import { screen } from '@testing-library/react-native';
import { getSheetKey } from '../../src/storage/format.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { findSheetRow } from '../support/flows.js';
import { pressButton, renderApp, selectTab } from '../support/renderApp.js';
import { seedSheet } from '../support/storedSheets.js';

afterEach(() => jest.restoreAllMocks());

test('the splash screen stays, and no empty state shows, while the library loads', async () => {
    const services = createFakeServices();
    services.keyValueStore.getAllKeys = () => new Promise(() => {});

    await renderApp(services);

    expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByText('No scans yet')).not.toBeOnTheScreen();
});

test('the splash screen is hidden once the library has loaded', async () => {
    const { system } = await renderApp();

    expect(system.hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('the photos are excluded from backups', async () => {
    const { files } = await renderApp();

    expect(files.isExcludedFromBackup).toBe(true);
});

describe('after a failed read', () => {
    async function renderUnreadableLibrary() {
        const services = createFakeServices();
        await seedSheet(services);
        services.keyValueStore.isUnreadable = true;
        return renderApp(services);
    }

    test('an error shows instead of an empty library', async () => {
        await renderUnreadableLibrary();

        expect(screen.getByText('Couldn’t open your scans')).toBeOnTheScreen();
    });

    test('Try again opens the library', async () => {
        const { keyValueStore } = await renderUnreadableLibrary();
        keyValueStore.isUnreadable = false;

        await pressButton('Try again');

        expect(await findSheetRow('Supplies')).toBeOnTheScreen();
    });
});

test('an unreadable record is reported above the other scans', async () => {
    const services = createFakeServices();
    await seedSheet(services);
    services.keyValueStore.entries.set(getSheetKey('damaged'), '{"version":1,"she');

    await renderApp(services);

    expect(screen.getByText('1 scan can’t be opened')).toBeOnTheScreen();
    expect(await findSheetRow('Supplies')).toBeOnTheScreen();
});

test('a render error offers a way back to Scans', async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { system } = await renderApp();
    system.getAppVersion = () => {
        throw new Error('Render failure.');
    };
    await selectTab('Settings');

    await pressButton('Back to Scans');

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('Delete all scans removes the report of an unreadable record', async () => {
    const services = createFakeServices();
    services.keyValueStore.entries.set(getSheetKey('damaged'), '{"version":1,"she');
    await renderApp(services);
    await selectTab('Settings');

    await pressButton('Delete all scans');
    await pressButton('Delete all');
    await selectTab('Scans');

    expect(screen.queryByText('1 scan can’t be opened')).not.toBeOnTheScreen();
});
