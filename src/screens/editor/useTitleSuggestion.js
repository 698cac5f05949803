import { useState } from 'react';
import { useErrorDialog } from '../../components/useErrorDialog.js';
import { useEditorState, useEditorStore } from '../../state/editor/EditorContext.js';
import { getTable } from '../../state/editor/editorState.js';
import { findTitleText } from '../../state/editor/findTitleText.js';
import { useSheetRepository } from '../../state/LibraryContext.js';

/**
 * On a new scan, offers to move a printed title out of the grid and into the sheet's name, which
 * makes the header the first row. Returns `{ accept, dismiss }`, or null.
 */
export function useTitleSuggestion(sheetId, isNewScan) {
    const repository = useSheetRepository();
    const { getState, actions } = useEditorStore();
    const table = useEditorState(getTable);
    const showError = useErrorDialog();
    const [isOffered, setIsOffered] = useState(isNewScan);
    const text = isOffered ? findTitleText(table) : null;

    function accept() {
        // The first tap of a double tap has already changed the table.
        if (getTable(getState()) !== table) return;
        const untitledTable = { ...table, rows: table.rows.slice(1), headerRow: true };
        actions.applyEdit({ type: 'tableReplace', payload: { table: untitledTable } }, null);
        repository.updateSheet(sheetId, { title: text }).catch(showError);
    }

    return text && { accept, dismiss: () => setIsOffered(false) };
}
