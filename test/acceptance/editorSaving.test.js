import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { FLAGGED_ROWS } from '../fixtures/tables.js';
import { setAppState } from '../support/deviceEvents.js';
import {
    getCell,
    openEditor,
    queryCell,
    readStoredText,
    typeInCell,
} from '../support/editorFlows.js';
import { findSheetRow, openSheet, shareImage } from '../support/flows.js';
import { flushPromises, pressButton, renderApp, waitUntil } from '../support/renderApp.js';
import { seedSheet } from '../support/storedSheets.js';

const readStoredA2 = async ({ services, sheet }) => (await readStoredText(services, sheet))[1][0];

async function confirmEdit() {
    await typeInCell('A2', 'Screws');
    await pressButton('Confirm');
}

async function openEditorWithFailedSave() {
    const editor = await openEditor();
    editor.services.keyValueStore.isFull = true;
    await confirmEdit();
    await waitUntil(() => screen.getByText('Not enough space'));
    return editor;
}

describe('saving', () => {
    test('an edit is saved without any further action', async () => {
        const editor = await openEditor();
        await confirmEdit();
        await waitUntil(async () => expect(await readStoredA2(editor)).toBe('Screws'));
    });

    test('backgrounding the app saves typed text at once', async () => {
        const editor = await openEditor();
        await typeInCell('A2', 'Screws');
        await setAppState('background');
        await flushPromises();
        expect(await readStoredA2(editor)).toBe('Screws');
    });

    test('Back saves typed text at once', async () => {
        const editor = await openEditor();
        await typeInCell('A2', 'Screws');
        await pressButton('Back');
        await findSheetRow('Supplies');
        expect(await readStoredA2(editor)).toBe('Screws');
    });

    test('an incoming share saves typed text', async () => {
        const editor = await openEditor();
        await typeInCell('A2', 'Screws');
        await shareImage(editor.services);
        expect(await readStoredA2(editor)).toBe('Screws');
    });

    test('the list shows the new count after a review', async () => {
        await openEditor({ rows: FLAGGED_ROWS });
        await pressButton('Next flagged');
        await pressButton('Confirm');
        await pressButton('Back');
        expect(await findSheetRow('Supplies')).toHaveAccessibleName(/1 (cell )?to review/);
    });
});

describe('a failed save', () => {
    test('says "Not enough space" and keeps the edit on screen', async () => {
        await openEditorWithFailedSave();
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('is retried by itself, which removes the message', async () => {
        const editor = await openEditorWithFailedSave();
        editor.services.keyValueStore.isFull = false;
        await waitUntil(() => expect(screen.queryAllByText('Not enough space')).toHaveLength(0));
        expect(await readStoredA2(editor)).toBe('Screws');
    });

    test('makes Back ask first, and "Keep editing" stays', async () => {
        await openEditorWithFailedSave();
        await pressButton('Back');
        await pressButton('Keep editing');
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('can be left behind, which keeps the last saved sheet', async () => {
        const editor = await openEditorWithFailedSave();
        await pressButton('Back');
        await pressButton('Leave without saving');
        expect(queryCell('A2')).toBeNull();
        expect(await readStoredA2(editor)).toBe('Bolts');
    });

    test('keeps the edits beneath a scan that an incoming share starts', async () => {
        const { services, sheet } = await openEditorWithFailedSave();
        const { keyValueStore } = services;
        const { setItem } = keyValueStore;
        keyValueStore.isFull = false;
        keyValueStore.setItem = (key, value) =>
            key.includes(sheet.id)
                ? Promise.reject(new Error('Write failed.'))
                : setItem(key, value);
        await shareImage(services);
        await pressButton('Read table');
        await screen.findByRole('button', { name: /^Rename Scan / });
        await pressButton('Back');
        expect(getCell('A2')).toHaveTextContent('Screws');
    });
});

describe('an unreadable sheet', () => {
    async function openUnreadableSheet() {
        const services = createFakeServices();
        await seedSheet(services);
        await renderApp(services);
        services.keyValueStore.isUnreadable = true;
        await pressButton(/^Supplies/);
        await screen.findByText('Couldn’t open this scan');
        return services;
    }

    test('opens with "Try again" once it can be read', async () => {
        const services = await openUnreadableSheet();
        services.keyValueStore.isUnreadable = false;
        await pressButton('Try again');
        expect(getCell('A2')).toHaveTextContent('Bolts');
    });

    test('is not overwritten', async () => {
        const services = await openUnreadableSheet();
        const storedEntries = new Map(services.keyValueStore.entries);
        await pressButton('Back to Scans');
        expect(services.keyValueStore.entries).toEqual(storedEntries);
    });
});

describe('leaving the editor', () => {
    test('keeps the photo by default', async () => {
        const { services } = await openEditor();
        await pressButton('Back');
        await flushPromises();
        expect(services.files.storedImages.size).toBe(1);
    });

    test('does not save a sheet that was only looked at', async () => {
        const { services } = await openEditor();
        const storedEntries = new Map(services.keyValueStore.entries);
        await typeInCell('A2', 'Bolts');
        await pressButton('Back');
        await openSheet('Supplies');
        expect(services.keyValueStore.entries).toEqual(storedEntries);
    });
});
