import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds the sheet repository. */
export const LibraryContext = createContext(null);

export const useSheetRepository = () => useContext(LibraryContext);

/** Returns every sheet, newest first. */
export function useSheets() {
    const { subscribe, getSheets } = useSheetRepository();
    return useSyncExternalStore(subscribe, getSheets);
}

/** Returns one sheet, or undefined after it is deleted. */
export function useSheet(sheetId) {
    const { subscribe, getSheets } = useSheetRepository();
    return useSyncExternalStore(subscribe, () => getSheets().find(({ id }) => id === sheetId));
}
