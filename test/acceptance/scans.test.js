import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { findSheetRow, querySheetRows, shareImage, waitForEditor } from '../support/flows.js';
import { pressButton, renderApp, selectMenuAction } from '../support/renderApp.js';
import { readStoredSheets, seedSettings, seedSheet } from '../support/storedSheets.js';

/** Seeds `sheets` oldest first and launches the app. */
async function renderLibrary(sheets, services = createFakeServices()) {
    for (const sheet of sheets) {
        await seedSheet(services, sheet);
        // Gives each sheet a distinct createdAt.
        await new Promise((resolve) => setTimeout(resolve, 2));
    }
    return renderApp(services);
}

const listTitles = (titlePattern) =>
    screen.queryAllByText(titlePattern).map((text) => text.props.children);

test('acceptance check 1: empty start', async () => {
    await renderApp();

    expect(screen.getByText('No scans yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New scan' })).toBeOnTheScreen();
});

describe('the list', () => {
    test('is ordered newest first', async () => {
        await renderLibrary([{ title: 'Week 1' }, { title: 'Week 2' }]);

        expect(listTitles(/^Week/)).toEqual(['Week 2', 'Week 1']);
    });

    test('shows the size and the date', async () => {
        await renderLibrary([{}]);

        expect(screen.getByText(/^5 × 3 · Today, \d\d:\d\d$/)).toBeOnTheScreen();
    });

    test('shows the unreviewed count', async () => {
        await renderLibrary([{ rows: [['Item', { text: 'Shelf', confidence: 0.1 }]] }]);

        expect(screen.getByText('1 to review')).toBeOnTheScreen();
    });
});

describe('a failed scan', () => {
    test('is read again by Retry', async () => {
        await renderLibrary([{ status: 'failed' }]);

        await pressButton('Retry');

        expect(await screen.findByText('5 rows × 3 columns')).toBeOnTheScreen();
    });

    test('can be kept when Retry meets a full disk', async () => {
        const services = await renderLibrary([{ status: 'failed' }]);
        services.keyValueStore.isFull = true;
        await pressButton('Retry');
        await screen.findByText('Not enough space');

        await pressBackButton();

        expect(await readStoredSheets(services)).toMatchObject([{ status: 'failed' }]);
    });

    test('has no Retry without its photo', async () => {
        const services = createFakeServices();
        await seedSettings(services, { keepImages: false });

        await renderLibrary([{ status: 'failed' }], services);

        expect(screen.getByText(/^Couldn’t be read/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
    });
});

describe('search', () => {
    async function searchLibrary(query) {
        const services = await renderLibrary([{ title: 'Café prices' }, { title: 'Bolt prices' }]);
        fireEvent.changeText(screen.getByLabelText('Search by title'), query);
        return services;
    }

    test('filters by title', async () => {
        await searchLibrary('CAFE');

        expect(listTitles(/prices$/)).toEqual(['Café prices']);
    });

    test('says when nothing matches', async () => {
        await searchLibrary('timetable');

        expect(screen.getByText('No scans found')).toBeOnTheScreen();
    });

    test('does not hide a scan that was shared meanwhile', async () => {
        await shareImage(await searchLibrary('prices'));
        await pressButton('Read table');
        await waitForEditor();

        await pressButton('Back');

        expect(querySheetRows('Scan ')).toHaveLength(1);
    });

    test('Clear search restores the list', async () => {
        await searchLibrary('timetable');

        await pressButton('Clear search');

        expect(listTitles(/prices$/)).toHaveLength(2);
    });
});

describe('delete', () => {
    test('acceptance check 10: delete', async () => {
        const services = await renderLibrary([{ title: 'Week 1' }, { title: 'Week 2' }]);
        const [, keptSheet] = await readStoredSheets(services);

        await pressButton('Delete Week 2');
        await pressButton('Delete');

        await waitFor(() => expect(listTitles(/^Week/)).toEqual(['Week 1']));
        expect([...services.files.storedImages.keys()]).toEqual(keptSheet.imagePaths);
    });

    test('Cancel keeps the scan', async () => {
        await renderLibrary([{}]);

        await pressButton('Delete Supplies');
        await pressButton('Cancel');

        expect(querySheetRows('Supplies')).toHaveLength(1);
    });

    test('is in the long-press menu', async () => {
        await renderLibrary([{}]);

        fireEvent(await findSheetRow('Supplies'), 'longPress');
        await selectMenuAction('Delete');

        expect(screen.getByText('Delete this scan?')).toBeOnTheScreen();
    });
});

test.each([
    ['rename', 'Rename scan'],
    ['delete', 'Delete this scan?'],
])('%s is an accessibility action', async (actionName, dialogTitle) => {
    await renderLibrary([{}]);

    fireEvent(await findSheetRow('Supplies'), 'accessibilityAction', {
        nativeEvent: { actionName },
    });

    expect(await screen.findByText(dialogTitle)).toBeOnTheScreen();
});

describe('rename', () => {
    async function typeTitle(title) {
        const services = await renderLibrary([{}]);
        fireEvent(await findSheetRow('Supplies'), 'longPress');
        await selectMenuAction('Rename');
        fireEvent.changeText(screen.getByDisplayValue('Supplies'), title);
        return services;
    }

    test('changes the title in the list', async () => {
        await typeTitle('Hardware');

        await pressButton('Save');

        expect(await findSheetRow('Hardware')).toBeOnTheScreen();
    });

    test('a blank entry keeps the previous title', async () => {
        await typeTitle('   ');

        await pressButton('Save');

        expect(await findSheetRow('Supplies')).toBeOnTheScreen();
    });

    test('Cancel discards typed text', async () => {
        await typeTitle('Hardware');

        await pressButton('Cancel');

        expect(await findSheetRow('Supplies')).toBeOnTheScreen();
    });

    test('an incoming share saves typed text', async () => {
        const services = await typeTitle('Hardware');

        await shareImage(services);

        expect(await readStoredSheets(services)).toMatchObject([{ title: 'Hardware' }]);
    });

    test('the back button does not discard typed text', async () => {
        await typeTitle('Hardware');

        await pressBackButton();

        expect(screen.getByDisplayValue('Hardware')).toBeOnTheScreen();
    });

    test('a failed write offers the typed title again', async () => {
        const { keyValueStore } = await typeTitle('Hardware');
        keyValueStore.isFull = true;

        await pressButton('Save');
        await pressButton('Try again');

        expect(screen.getByDisplayValue('Hardware')).toBeOnTheScreen();
    });
});
