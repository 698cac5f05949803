import { screen } from '@testing-library/react-native';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { addPage, HEADER, JOINED_ROWS, NEW_ROWS } from '../support/addPageFlows.js';
import { createLines } from '../support/createLines.js';
import { getGridText, openEditor } from '../support/editorFlows.js';
import { scanPhoto, waitForEditor } from '../support/flows.js';
import { pressButton, renderApp } from '../support/renderApp.js';

const TITLE_ROW = ['Hardware', '', ''];
const TITLED_ROWS = [TITLE_ROW, ...SUPPLY_ROWS];
const ACCEPT_LABEL = 'Use it as the scan’s name';

const querySuggestion = () => screen.queryByText('Row 1 looks like a title.');

async function scanRows(rows) {
    const services = await renderApp();
    services.recogniser.lines = createLines(rows);
    await scanPhoto();
    await waitForEditor();
    return services;
}

describe('accepting a printed title', () => {
    test('renames the scan', async () => {
        await scanRows(TITLED_ROWS);

        await pressButton(ACCEPT_LABEL);

        expect(screen.getByRole('button', { name: /^Rename.*Hardware/ })).toBeOnTheScreen();
    });

    test('leaves the same grid as a photo without a title', async () => {
        await scanRows(TITLED_ROWS);

        await pressButton(ACCEPT_LABEL);

        expect(getGridText()).toEqual(SUPPLY_ROWS);
        expect(screen.getByRole('switch', { name: 'First row is header' })).toBeChecked();
    });

    test('is one undo step for the grid', async () => {
        await scanRows(TITLED_ROWS);
        await pressButton(ACCEPT_LABEL);

        await pressButton('Undo');

        expect(screen.getByText('6 rows × 3 columns')).toBeOnTheScreen();
    });

    test('leaves the title out of a further page', async () => {
        const services = await scanRows(TITLED_ROWS);
        await pressButton(ACCEPT_LABEL);

        await addPage(services, [TITLE_ROW, HEADER, ...NEW_ROWS]);

        expect(getGridText()).toEqual(JOINED_ROWS);
    });
});

describe('the title suggestion', () => {
    test('can be dismissed', async () => {
        await scanRows(TITLED_ROWS);

        await pressButton('Dismiss');

        expect(querySuggestion()).not.toBeOnTheScreen();
    });

    test('is not shown for a table without a title', async () => {
        await scanRows(SUPPLY_ROWS);

        expect(querySuggestion()).not.toBeOnTheScreen();
    });

    test('is not shown when a saved scan is opened', async () => {
        await openEditor({ rows: TITLED_ROWS, headerRow: false });

        expect(querySuggestion()).not.toBeOnTheScreen();
    });
});
