import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import BottomSheet from '../components/BottomSheet.js';
import ExportActions from '../components/export/ExportActions.js';
import ExportForm from '../components/export/ExportForm.js';
import { useUnreviewedWarning } from '../components/export/useUnreviewedWarning.js';
import { useToast } from '../components/ToastContext.js';
import { findAlteredValues } from '../export/alteredValues.js';
import { findAmbiguousNumbers } from '../export/numberCells.js';
import { getTextRows } from '../sheet/table.js';
import { useExportActions } from '../state/export/useExportActions.js';
import { useExportOptions } from '../state/export/useExportOptions.js';

/** Shown while mounted. `onReview` is called when the user chooses to review the flagged cells. */
export default function ExportSheet({ sheet, table, flaggedCount, onReview, onClose }) {
    const { title } = sheet;
    const { headerRow } = table;
    const { showToast } = useToast();
    const { options, updateOptions } = useExportOptions({
        title,
        onSaveError: () => showToast('Couldn’t remember this choice. It applies to this export.'),
    });
    const { format, storeNumbers, name } = options;

    const rows = useMemo(() => getTextRows(table), [table]);
    const alteredValues = useMemo(
        () => (format === 'csv' ? findAlteredValues(rows) : []),
        [format, rows],
    );
    const ambiguousNumbers = useMemo(
        () => (format === 'xlsx' && storeNumbers ? findAmbiguousNumbers(rows, { headerRow }) : []),
        [format, storeNumbers, rows, headerRow],
    );

    const { isWarningOpen, confirmExport } = useUnreviewedWarning({ flaggedCount, onReview });
    const { failure, isSharing, shareTable, copyTable } = useExportActions({
        sheetId: sheet.id,
        rows,
        confirmExport,
        showToast,
        onClose,
    });

    function handleShare() {
        Keyboard.dismiss();
        shareTable({ ...options, name: name.trim() || title, title, headerRow });
    }

    function handleCopy() {
        Keyboard.dismiss();
        copyTable();
    }

    // The warning replaces the sheet, so that the flagged cells show behind it.
    if (isWarningOpen) return null;
    return (
        <BottomSheet
            title="Export"
            onClose={onClose}
            footer={
                <ExportActions
                    failure={failure}
                    isSharing={isSharing}
                    onCopy={handleCopy}
                    onShare={handleShare}
                />
            }
        >
            <ExportForm
                options={options}
                defaultName={title}
                alteredValues={alteredValues}
                ambiguousNumbers={ambiguousNumbers}
                onChange={updateOptions}
            />
        </BottomSheet>
    );
}
