import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds the settings repository. */
export const SettingsContext = createContext(null);

/** `updateSettings(changes)` rejects with a StorageError when the write fails. */
export function useSettings() {
    const { subscribe, getSettings, updateSettings } = useContext(SettingsContext);
    return { settings: useSyncExternalStore(subscribe, getSettings), updateSettings };
}
