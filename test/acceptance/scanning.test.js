import { screen } from '@testing-library/react-native';
import { getTextRows } from '../../src/sheet/table.js';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { pressButton, renderApp } from '../support/renderApp.js';
import { readStoredSheets, readStoredTable } from '../support/storedSheets.js';

test('acceptance check 2: offline scan', async () => {
    const services = await renderApp();
    await pressButton('New scan');
    await pressButton('Take photo');
    await pressButton('Shutter');
    await pressButton('Read table');
    expect(await screen.findByText('5 rows × 3 columns')).toBeOnTheScreen();
    const [sheet] = await readStoredSheets(services);
    expect(getTextRows(await readStoredTable(services, sheet.id))).toEqual(SUPPLY_ROWS);
});
