import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ProcessingView from '../components/capture/ProcessingView.js';
import { useDialogs } from '../components/DialogContext.js';
import { useBackButton } from '../components/useBackButton.js';
import { useErrorDialog } from '../components/useErrorDialog.js';
import { useSheet, useSheetRepository } from '../state/LibraryContext.js';
import { useScan } from '../state/scan/ScanContext.js';
import { getSheetImage, readSheet } from '../state/scan/sheetScan.js';
import { usePageReading } from '../state/scan/usePageReading.js';
import { useServices } from '../state/ServicesContext.js';
import { useSettings } from '../state/SettingsContext.js';
import { useRouteActions } from './useRouteActions.js';

const NO_TEXT_NOTICE = 'No text was found, so it wasn’t saved.';

/** Reads a new or failed sheet's photo, then replaces itself with the editor. */
export default function Processing({ navigation, route }) {
    const services = useServices();
    const repository = useSheetRepository();
    const { settings } = useSettings();
    const { startScan } = useScan();
    const { closeRoute } = useRouteActions();
    const { showDialog } = useDialogs();
    const showError = useErrorDialog();
    const isFocused = useIsFocused();
    // A snapshot, because Cancel and "No text found" delete the sheet while this is on screen.
    const [sheet] = useState(useSheet(route.params.sheetId));
    const [image] = useState(() => getSheetImage(services.files, sheet));

    /** Once a share has covered or removed this screen, only a dialog can report a loss. */
    function reportInterruptedScan(notices) {
        if (notices.length > 0)
            showDialog({ title: 'Your previous scan', message: notices.join(' ') });
    }

    const reading = usePageReading(async (signal) => {
        const { language } = settings;
        const result = await readSheet(services, repository, { sheet, language, signal });
        if (!signal.aborted && !navigation.isFocused()) {
            reportInterruptedScan(result?.notices ?? [NO_TEXT_NOTICE]);
        }
        return result;
    });
    const { page } = reading;

    // An incoming share may cover this screen; the editor then opens on return.
    useEffect(() => {
        if (page && isFocused) {
            navigation.replace('Editor', { sheetId: sheet.id, notices: page.notices });
        }
    }, [page, isFocused, navigation, sheet]);

    function cancelScan() {
        if (!navigation.isFocused()) return;
        reading.abort();
        closeRoute();
        if (reading.status !== 'noText') repository.deleteSheet(sheet.id).catch(showError);
    }

    // A failed write discards a new scan, but never one that was already in the list.
    const isFromList = sheet.status === 'failed';
    const canKeep =
        reading.status === 'failed' &&
        (isFromList || (reading.error.code !== 'WRITE_FAILED' && settings.keepImages));
    useBackButton(cancelScan, isFocused && !canKeep);

    return (
        <ProcessingView
            title="New scan"
            image={image}
            reading={reading}
            onCancel={cancelScan}
            onRetake={() => {
                cancelScan();
                startScan();
            }}
            onKeep={canKeep ? closeRoute : null}
        />
    );
}
