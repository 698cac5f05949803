import { screen } from '@testing-library/react-native';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { createLines } from './createLines.js';
import { openEditor } from './editorFlows.js';
import { flushPromises, pressButton, waitUntil } from './renderApp.js';
import { readStoredSheets } from './storedSheets.js';

export const [HEADER] = SUPPLY_ROWS;
export const NEW_ROWS = [
    ['Screws', 'North', '4.20'],
    ['Anchors', 'East', '7.15'],
    ['Rivets', 'South', '5.60'],
];
export const JOINED_ROWS = [...SUPPLY_ROWS, ...NEW_ROWS];

/** From the editor, picks a photo for another page and stops on Crop. */
export async function openCropForPage() {
    await pressButton('Add page');
    await pressButton('Choose photo');
}

/** Runs Add page up to the result of reading a photo with the given recognised `lines`. */
export async function scanPage(services, lines) {
    services.recogniser.lines = lines;
    await openCropForPage();
    await pressButton('Read table');
}

export async function addPage(services, rows) {
    await scanPage(services, createLines(rows));
    await waitUntil(() => screen.getByText(/ added$/));
}

export async function openEditorWithTwoPages() {
    const editor = await openEditor();
    await addPage(editor.services, NEW_ROWS);
    return editor;
}

/** Leaves the editor, which saves it, and returns the stored sheets. */
export async function leaveEditor(services) {
    await pressButton('Back');
    await flushPromises();
    return readStoredSheets(services);
}
