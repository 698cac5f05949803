import { createContext, useContext } from 'react';

export const ScanContext = createContext(null);

/**
 * Returns the scan flow:
 * - `startScan({ onPageRead }?)` opens the Source sheet. With `onPageRead`, the page is passed to
 *   that callback instead of becoming a new sheet; its cached image is deleted afterwards.
 * - `chooseSource({ isAddingPage })` reopens the Source sheet for the scan in progress.
 * - `deliverPage(page)` calls `onPageRead`.
 * - `createScanFromPage(page)` stores a page as a new sheet and returns the sheet's id.
 */
export const useScan = () => useContext(ScanContext);
