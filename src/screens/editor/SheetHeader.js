import EditorHeader from '../../components/editor/EditorHeader.js';
import EditorTitle from '../../components/editor/EditorTitle.js';
import ExportPill from '../../components/editor/ExportPill.js';
import IconButton from '../../components/IconButton.js';
import { useRenamePrompt } from '../../components/useRenamePrompt.js';
import { canRedo, canUndo } from '../../sheet/history.js';
import { getColCount } from '../../sheet/table.js';
import { useEditorActions, useEditorState } from '../../state/editor/EditorContext.js';
import { getTable, hasDraft } from '../../state/editor/editorState.js';
import { useSheetRepository } from '../../state/LibraryContext.js';

/** The editor's header for a loaded sheet. Typed text counts as the latest undo step. */
export default function SheetHeader({ sheet, onBack, onExport }) {
    const repository = useSheetRepository();
    const promptRename = useRenamePrompt();
    const actions = useEditorActions();
    const rowCount = useEditorState((state) => getTable(state).rows.length);
    const colCount = useEditorState((state) => getColCount(getTable(state)));
    const isUndoAvailable = useEditorState((state) => canUndo(state.history) || hasDraft(state));
    const isRedoAvailable = useEditorState((state) => canRedo(state.history) && !hasDraft(state));

    function renameSheet() {
        actions.closeCellEditor();
        promptRename(sheet.title, (title) => repository.updateSheet(sheet.id, { title }));
    }

    const buttons = (
        <>
            <IconButton
                icon="undo"
                label="Undo"
                color="onHeader"
                disabled={!isUndoAvailable}
                onPress={actions.undo}
            />
            <IconButton
                icon="redo"
                label="Redo"
                color="onHeader"
                disabled={!isRedoAvailable}
                onPress={actions.redo}
            />
            <ExportPill onPress={onExport} />
        </>
    );
    return (
        <EditorHeader onBack={onBack} actions={buttons}>
            <EditorTitle
                title={sheet.title}
                rowCount={rowCount}
                colCount={colCount}
                onPress={renameSheet}
            />
        </EditorHeader>
    );
}
