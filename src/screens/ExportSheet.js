import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import BottomSheet from '../components/BottomSheet.js';
import { useDialogs } from '../components/DialogContext.js';
import ChoiceField from '../components/export/ChoiceField.js';
import CsvOptions from '../components/export/CsvOptions.js';
import ExportActions from '../components/export/ExportActions.js';
import { FORMAT_OPTIONS } from '../components/export/exportOptions.js';
import { useUnreviewedWarning } from '../components/export/useUnreviewedWarning.js';
import XlsxOptions from '../components/export/XlsxOptions.js';
import TextField from '../components/TextField.js';
import { findAlteredValues } from '../export/alteredValues.js';
import { findAmbiguousNumbers } from '../export/numberCells.js';
import { MAX_TITLE_LENGTH } from '../sheet/limits.js';
import { getTextRows } from '../sheet/table.js';
import { useExportActions } from '../state/export/useExportActions.js';
import { useExportOptions } from '../state/export/useExportOptions.js';

/** Shown while mounted. `onReview` is called when the user chooses to review the flagged cells. */
export default function ExportSheet({ sheet, table, flaggedCount, onReview, onClose }) {
    const { title } = sheet;
    const { headerRow } = table;
    const { showToast } = useDialogs();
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

    const confirmExport = useUnreviewedWarning({ flaggedCount, onReview });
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
            <ChoiceField
                label="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={(value) => updateOptions({ format: value })}
            />
            {format === 'csv' ? (
                <CsvOptions
                    options={options}
                    alteredValues={alteredValues}
                    onChange={updateOptions}
                />
            ) : (
                <XlsxOptions
                    options={options}
                    ambiguousNumbers={ambiguousNumbers}
                    onChange={updateOptions}
                />
            )}
            <TextField
                label="File name"
                value={name}
                placeholder={title}
                suffix={`.${format}`}
                maxLength={MAX_TITLE_LENGTH}
                autoCorrect={false}
                returnKeyType="done"
                onChangeText={(value) => updateOptions({ name: value })}
            />
        </BottomSheet>
    );
}
