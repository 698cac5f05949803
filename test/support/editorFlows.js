import { fireEvent, screen } from '@testing-library/react-native';
import { getTextRows } from '../../src/sheet/table.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { openSheet } from './flows.js';
import { flushPromises, renderApp } from './renderApp.js';
import { readStoredTable, seedSheet } from './storedSheets.js';

/** Stores a sheet titled "Supplies", launches the app and opens it. Returns `services`, `sheet`. */
export async function openEditor(sheetOptions) {
    const services = createFakeServices();
    const sheet = await seedSheet(services, sheetOptions);
    await renderApp(services);
    await openSheet(sheet.title);
    return { services, sheet };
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

export async function pressReturnKey() {
    fireEvent(getCellField(), 'submitEditing');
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
