import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { scanPhoto, waitForEditor } from '../support/flows.js';
import {
    pressButton,
    pressControl,
    renderApp,
    restartApp,
    selectTab,
} from '../support/renderApp.js';
import { readStoredSheets, seedSheet } from '../support/storedSheets.js';

async function renderSettings({ sheets = [], services = createFakeServices() } = {}) {
    for (const sheet of sheets) await seedSheet(services, sheet);
    await renderApp(services);
    await selectTab('Settings');
    return services;
}

test('acceptance check 12: threshold change', async () => {
    const rows = [
        ['Item', 'Shelf'],
        ['Bolts', { text: 'North', confidence: 0.4 }],
        ['Hinges', { text: 'South', confidence: 0.6 }],
    ];
    await renderSettings({ sheets: [{ rows }] });
    await selectTab('Scans');
    expect(screen.getByText('1 to review')).toBeOnTheScreen();

    await selectTab('Settings');
    await pressControl('radio', 'High');
    await selectTab('Scans');

    expect(screen.getByText('2 to review')).toBeOnTheScreen();
});

test.each([
    ['Default format', 'XLSX', 'CSV'],
    ['CSV delimiter', 'Comma', 'Tab'],
    ['Language', 'Automatic', 'German'],
])('%s changes from %s to %s and survives a restart', async (label, defaultValue, newValue) => {
    const services = await renderSettings();

    await pressButton(`${label}, ${defaultValue}`);
    await pressControl('radio', newValue);
    await restartApp(services);
    await selectTab('Settings');

    expect(screen.getByRole('button', { name: `${label}, ${newValue}` })).toBeOnTheScreen();
});

test('the delimiter defaults to a semicolon where numbers have decimal commas', async () => {
    const services = createFakeServices();
    services.system.usesDecimalComma = () => true;

    await renderSettings({ services });

    expect(screen.getByText('Semicolon')).toBeOnTheScreen();
});

test('the chosen language is passed to the recogniser', async () => {
    const { recogniser } = await renderSettings();
    await pressButton('Language, Automatic');
    await pressControl('radio', 'German');

    await selectTab('Scans');
    await scanPhoto();
    await waitForEditor();

    expect(recogniser.recognise).toHaveBeenCalledWith(expect.any(String), 'de-DE');
});

test('a failed write shows Not enough space', async () => {
    const { keyValueStore } = await renderSettings();
    keyValueStore.isFull = true;

    await pressControl('radio', 'High');

    expect(screen.getByText('Not enough space')).toBeOnTheScreen();
});

test('the version is shown', async () => {
    await renderSettings();

    expect(screen.getByText('Gridlift 1.2.3')).toBeOnTheScreen();
});

describe('switching Keep original photos off', () => {
    test('deletes the stored photos and keeps the tables', async () => {
        const services = await renderSettings({ sheets: [{}] });

        await pressControl('switch', 'Keep original photos');
        await pressButton('Delete photos');

        expect(services.files.storedImages.size).toBe(0);
        expect(await readStoredSheets(services)).toMatchObject([{ status: 'ready', rowCount: 5 }]);
    });

    test('changes nothing on Cancel', async () => {
        const { files } = await renderSettings({ sheets: [{}] });

        await pressControl('switch', 'Keep original photos');
        await pressButton('Cancel');

        expect(screen.getByRole('switch', { name: 'Keep original photos' })).toBeChecked();
        expect(files.storedImages.size).toBe(1);
    });

    test('asks nothing when there are no photos', async () => {
        await renderSettings();

        await pressControl('switch', 'Keep original photos');

        expect(screen.getByRole('switch', { name: 'Keep original photos' })).not.toBeChecked();
    });
});

describe('Delete all scans', () => {
    test('removes every sheet and photo', async () => {
        const services = await renderSettings({ sheets: [{}, {}] });

        await pressButton('Delete all scans');
        await pressButton('Delete all');

        expect(await readStoredSheets(services)).toEqual([]);
        expect(services.files.storedImages.size).toBe(0);
    });

    test('removes nothing on Cancel', async () => {
        const services = await renderSettings({ sheets: [{}, {}] });

        await pressButton('Delete all scans');
        await pressButton('Cancel');

        expect(await readStoredSheets(services)).toHaveLength(2);
    });
});
