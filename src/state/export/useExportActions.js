import { useEffect, useRef, useState } from 'react';
import { buildClipboardText } from '../../export/clipboardText.js';
import { buildExportFile } from '../../export/exportFile.js';
import { describeError } from '../../utilities/describeError.js';
import { useSheetRepository } from '../LibraryContext.js';
import { useServices } from '../ServicesContext.js';
import { useSingleFlight } from '../useSingleFlight.js';

/** Time for the system share sheet to cover the buttons. Its promise may never settle on iOS. */
const SHARE_LOCK_TIMEOUT_MS = 1500;

const FAILURES = {
    write: {
        title: 'Couldn’t create the file',
        message: 'Check that your phone has free space and try again, or use Copy.',
    },
    share: { title: 'Couldn’t share the file', message: 'Try again, or use Copy.' },
    copy: { title: 'Couldn’t copy the table', message: 'Try again, or use Share.' },
};

/** Resolves when `promise` does, or after `timeoutMs`. */
function waitWithTimeout(promise, timeoutMs) {
    let timer;
    const timeout = new Promise((resolve) => {
        timer = setTimeout(resolve, timeoutMs);
    });
    return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

function waitForFrame() {
    return new Promise((resolve) => requestAnimationFrame(resolve));
}

/**
 * Copies or shares `rows`, one action at a time, each after `confirmExport(label)` resolves with
 * true. `showToast` reports the outcome; `onClose` follows a success while still mounted.
 */
export function useExportActions({ sheetId, rows, confirmExport, showToast, onClose }) {
    const { files, share, clipboard } = useServices();
    const repository = useSheetRepository();
    const [failure, setFailure] = useState(null);
    const [isSharing, setIsSharing] = useState(false);
    const isMounted = useRef(false);

    useEffect(() => {
        isMounted.current = true;
        return () => {
            isMounted.current = false;
        };
    }, []);

    const [runAction] = useSingleFlight(async (confirmLabel, fallbackFailure, action) => {
        setFailure(null);
        try {
            if (await confirmExport(confirmLabel)) await action();
        } catch (error) {
            setFailure(describeError(error, fallbackFailure));
        } finally {
            setIsSharing(false);
        }
    });

    function completeExport(message) {
        showToast(message);
        if (isMounted.current) onClose();
    }

    function recordExport() {
        return repository.updateSheet(sheetId, { lastExportedAt: new Date().toISOString() }).then(
            () => completeExport('Exported'),
            () => completeExport('Exported, but the export date couldn’t be saved'),
        );
    }

    async function shareUri(uri, mimeType) {
        try {
            if (await share.shareFile(uri, mimeType)) await recordExport();
        } catch {
            setFailure(FAILURES.share);
        }
    }

    /** `fileOptions` are those of buildExportFile. */
    function shareTable(fileOptions) {
        return runAction('Export anyway', FAILURES.write, async () => {
            setIsSharing(true);
            // Building a large workbook blocks this thread, so the spinner is drawn first.
            await waitForFrame();
            const { fileName, mimeType, bytes } = buildExportFile(rows, fileOptions);
            const uri = await files.writeExport(fileName, bytes);
            if (!isMounted.current) return;
            await waitWithTimeout(shareUri(uri, mimeType), SHARE_LOCK_TIMEOUT_MS);
        });
    }

    function copyTable() {
        return runAction('Copy anyway', FAILURES.copy, async () => {
            await clipboard.copyText(buildClipboardText(rows));
            completeExport('Copied. Paste it into a spreadsheet.');
        });
    }

    return { failure, isSharing, shareTable, copyTable };
}
