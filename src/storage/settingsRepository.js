import { CONFIDENCE_THRESHOLDS } from '../sheet/limits.js';
import { runRead, runWrite } from './errors.js';
import { createExternalStore } from './externalStore.js';
import { parseRecord, serialiseRecord, SETTINGS_KEY } from './format.js';
import { createTaskQueue } from './taskQueue.js';

const isBoolean = (value) => typeof value === 'boolean';

const VALIDATORS = {
    exportFormat: (value) => ['csv', 'xlsx'].includes(value),
    delimiter: (value) => [',', ';', '\t'].includes(value),
    language: (value) => typeof value === 'string' && value !== '',
    threshold: (value) => Object.keys(CONFIDENCE_THRESHOLDS).includes(value),
    keepImages: isBoolean,
    storeNumbers: isBoolean,
};

/** keepImages defaults to true, so that unreadable settings never cause photos to be deleted. */
function getDefaultSettings(hasDecimalComma) {
    return {
        exportFormat: 'xlsx',
        delimiter: hasDecimalComma ? ';' : ',',
        language: 'auto',
        threshold: 'medium',
        keepImages: true,
        storeNumbers: false,
    };
}

/** Returns `settings` with every valid field of `changes` applied. */
function mergeSettings(settings, changes) {
    return Object.fromEntries(
        Object.entries(VALIDATORS).map(([name, isValid]) => [
            name,
            isValid(changes?.[name]) ? changes[name] : settings[name],
        ]),
    );
}

/** Returns the settings, as an external store for useSyncExternalStore. */
export function createSettingsRepository({ keyValueStore, usesDecimalComma }) {
    const defaultSettings = getDefaultSettings(usesDecimalComma());
    const store = createExternalStore(defaultSettings);
    const enqueue = createTaskQueue();
    let isLoaded = false;

    async function loadSettings() {
        const json = await runRead('read the settings', () => keyValueStore.getItem(SETTINGS_KEY));
        store.setSnapshot(mergeSettings(defaultSettings, parseRecord(json)?.settings));
        isLoaded = true;
        return store.getSnapshot();
    }

    async function updateSettings(changes) {
        // Otherwise a change after a failed read would replace the stored values with defaults.
        if (!isLoaded) await loadSettings();
        const settings = mergeSettings(store.getSnapshot(), changes);
        await runWrite('write the settings', () =>
            keyValueStore.setItem(SETTINGS_KEY, serialiseRecord({ settings })),
        );
        store.setSnapshot(settings);
        return settings;
    }

    return {
        subscribe: store.subscribe,
        getSettings: store.getSnapshot,
        loadSettings: () => enqueue(loadSettings),
        updateSettings: (changes) => enqueue(() => updateSettings(changes)),
    };
}
