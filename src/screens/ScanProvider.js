import { StackActions } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useDialogs } from '../components/DialogContext.js';
import { useSheetRepository } from '../state/LibraryContext.js';
import { ScanContext } from '../state/scan/ScanContext.js';
import { createSheetFromPage } from '../state/scan/sheetScan.js';
import SourceSheet from './SourceSheet.js';

/** Provides `useScan`: it connects the Source sheet to the Camera and Crop routes. */
export default function ScanProvider({ navigation, children }) {
    const { showOverlay } = useDialogs();
    const repository = useSheetRepository();
    // Route params must be serialisable, so the editor's callback is held here.
    const pageCallback = useRef(null);

    const scanFlow = useMemo(() => {
        async function chooseSource({ isAddingPage }) {
            const source = await showOverlay(SourceSheet, { isAddingPage });
            if (!source) return;
            const action = source.isCamera
                ? StackActions.push('Camera', { isAddingPage })
                : StackActions.push('Crop', { sourceUri: source.uri, isAddingPage });
            navigation.dispatch(action);
        }

        function startScan({ onPageRead } = {}) {
            pageCallback.current = onPageRead;
            chooseSource({ isAddingPage: Boolean(onPageRead) });
        }

        return {
            startScan,
            chooseSource,
            deliverPage: (page) => pageCallback.current(page),
            createScanFromPage: (page) => createSheetFromPage(repository, page),
        };
    }, [navigation, repository, showOverlay]);

    return <ScanContext value={scanFlow}>{children}</ScanContext>;
}
