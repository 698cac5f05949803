import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useSheetRepository } from '../LibraryContext.js';
import { useSettings } from '../SettingsContext.js';
import { createEditorStore } from './editorStore.js';

/**
 * Loads a sheet into an editor store, saves it when the app leaves the foreground, and closes it
 * on unmount. Returns `{ store, loadError, retryLoad }`; the first two are null while loading.
 */
export function useEditorSession(sheetId) {
    const repository = useSheetRepository();
    const { settings } = useSettings();
    const [store, setStore] = useState(null);
    const [loadError, setLoadError] = useState(null);

    const openTable = useEffectEvent((table) => {
        const saveTable = (...content) => repository.saveTable(sheetId, ...content);
        setStore(createEditorStore({ table, threshold: settings.threshold, saveTable }));
    });

    const closeSession = useEffectEvent(async () => {
        await store.saveNow();
        // Leaving has already asked about edits that cannot be saved; this stops the retries.
        store.discardUnsavedEdits();
        // A failure needs no message: the next launch deletes the same images.
        await repository
            .releaseImages(sheetId, { keepImages: settings.keepImages })
            .catch(() => null);
    });

    useEffect(() => {
        if (loadError) return;
        repository
            .loadTable(sheetId)
            .then((table) => openTable(table))
            .catch(setLoadError);
    }, [repository, sheetId, loadError]);

    useEffect(() => {
        if (!store) return undefined;
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState !== 'active') store.saveNow();
        });
        return () => {
            subscription.remove();
            closeSession();
        };
    }, [store]);

    return { store, loadError, retryLoad: () => setLoadError(null) };
}
