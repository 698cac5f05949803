import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getTextRows } from '../../src/sheet/table.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { openSheet } from '../support/flows.js';
import { flushPromises, renderApp } from '../support/renderApp.js';
import { readStoredTable, seedSettings, seedSheet } from '../support/storedSheets.js';

/** B2 is flagged for its confidence, and C4 for a letter among digits, with "6.10" suggested. */
export const FLAGGED_ROWS = [
    ['Item', 'Shelf', 'Price'],
    ['Bolts', { text: 'Narth', confidence: 0.2 }, '3.40'],
    ['Washers', 'South', '2.95'],
    ['Hinges', 'East', '6.1O'],
    ['Brackets', 'West', '1.85'],
];

/** Returns rows of distinct numbers below a header row. */
export function createNumberRows(rowCount, colCount) {
    return Array.from({ length: rowCount }, (_, row) =>
        Array.from({ length: colCount }, (_, col) =>
            row === 0
                ? `Sensor ${col + 1}`
                : String(10000 + ((row * 7919 + col * col * 31) % 9973)),
        ),
    );
}

/** Stores a sheet titled "Supplies", launches the app and opens it. Returns `services`, `sheet`. */
export async function openEditor({ settings, ...sheetOptions } = {}) {
    const services = createFakeServices();
    const sheet = await seedSheet(services, sheetOptions);
    if (settings) await seedSettings(services, settings);
    await renderApp(services);
    await openSheet(sheet.title);
    return { services, sheet };
}

/** Like waitFor, then runs inside act the effects that a save has left pending meanwhile. */
export async function waitUntil(assertion) {
    await waitFor(assertion);
    await flushPromises();
}

/** `address` is a spreadsheet address such as "B2". */
export const getCell = (address) => screen.getByTestId(`cell-${address}`);
export const queryCell = (address) => screen.queryByTestId(`cell-${address}`);
export const getCellField = () => screen.getByLabelText('Cell text');
export const queryCellField = () => screen.queryByLabelText('Cell text');

export async function pressCell(address) {
    fireEvent.press(getCell(address));
    await flushPromises();
}

/** Replaces the text in the open cell editor. */
export async function typeText(text) {
    fireEvent.changeText(getCellField(), text);
    await flushPromises();
}

/** Opens the cell and types `text`, without confirming it. */
export async function typeInCell(address, text) {
    await pressCell(address);
    await typeText(text);
}

/** Returns the text of the mounted cells, row by row. */
export function getGridText() {
    const rows = [];
    for (const cell of screen.getAllByTestId(/^cell-[A-Z]+\d+$/)) {
        const row = Number(cell.props.testID.match(/\d+$/)[0]) - 1;
        rows[row] = [...(rows[row] ?? []), cell.findByType('Text').props.children];
    }
    return rows;
}

export async function readStoredText(services, sheet) {
    return getTextRows(await readStoredTable(services, sheet.id));
}
