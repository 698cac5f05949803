import { StyleSheet, useWindowDimensions, View } from 'react-native';
import BottomSheet from '../../components/BottomSheet.js';
import AllReviewedMessage from '../../components/editor/AllReviewedMessage.js';
import CellCropPreview from '../../components/editor/CellCropPreview.js';
import CellEditorHeading from '../../components/editor/CellEditorHeading.js';
import CellForm from '../../components/editor/CellForm.js';
import {
    appendHeaderText,
    formatCellAddress,
    getHeaderText,
    getRowLabel,
} from '../../components/editor/cellNames.js';
import { findCellRegion } from '../../components/editor/cellRegion.js';
import { describeFlaggedCount } from '../../components/editor/describeFlaggedCount.js';
import FlagReason from '../../components/editor/FlagReason.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { getFlag } from '../../sheet/analyseTable.js';
import { hasUnreadMarks } from '../../sheet/table.js';
import { useEditorActions, useEditorState } from '../../state/editor/EditorContext.js';
import {
    canMoveSelection,
    getFlaggedCount,
    getSelectedCell,
    getTable,
    isCellEditorOpen,
    listSuggestions,
} from '../../state/editor/editorState.js';
import { useServices } from '../../state/ServicesContext.js';
import { spacing } from '../../styles/theme.js';

/** In a lower window, the full form above the keyboard would leave no room for the grid. */
const MIN_FULL_FORM_WINDOW_HEIGHT = 780;
const PREVIEW_HEIGHT = 68;
const COMPACT_PREVIEW_HEIGHT = 48;
const MAX_SINGLE_LINE_LENGTH = 22;

function getCellTitle(state) {
    const { selection } = state;
    return appendHeaderText(
        formatCellAddress(selection),
        getHeaderText(getTable(state), selection),
    );
}

function renderHeading(state, actions) {
    return (
        <CellEditorHeading
            title={getCellTitle(state)}
            rowLabel={getRowLabel(getTable(state), state.selection)}
            counterText={
                state.mode === 'review' ? describeFlaggedCount(getFlaggedCount(state)) : null
            }
            canMoveBack={canMoveSelection(state, -1)}
            canMoveForward={canMoveSelection(state, 1)}
            onMove={actions.moveSelection}
            onClose={actions.closeCellEditor}
        />
    );
}

function CellEditorBody({ state, actions }) {
    const { files, haptics } = useServices();
    const { height, fontScale } = useWindowDimensions();
    const isCompact = height / fontScale < MIN_FULL_FORM_WINDOW_HEIGHT;
    const { selection } = state;
    const table = getTable(state);
    const cell = getSelectedCell(state);
    const flag = getFlag(state.analysis, selection.row, selection.col, state.threshold);
    const region = findCellRegion(table, selection);
    useAnnouncement([getCellTitle(state), flag?.message].filter(Boolean).join('. '));

    function confirmCell(suggestion) {
        haptics.playLightImpact();
        actions.confirmCell(suggestion);
    }

    function submitCell() {
        haptics.playLightImpact();
        actions.submitCell();
    }

    return (
        <View style={styles.body}>
            {region && (
                <CellCropPreview
                    key={region.pageIndex}
                    imageUri={files.getImageUri(table.imagePaths[region.pageIndex])}
                    box={region.box}
                    height={isCompact ? COMPACT_PREVIEW_HEIGHT : PREVIEW_HEIGHT}
                    isFlagged={flag !== null}
                />
            )}
            <CellForm
                address={formatCellAddress(selection)}
                text={state.draftText ?? cell.text}
                isUnread={hasUnreadMarks(cell)}
                isMultiline={cell.text.length > MAX_SINGLE_LINE_LENGTH || cell.text.includes('\n')}
                isCompact={isCompact}
                onChangeText={actions.setDraftText}
                onConfirm={confirmCell}
                onSubmit={submitCell}
            >
                {flag && (
                    <FlagReason
                        message={flag.message}
                        suggestions={listSuggestions(state, flag)}
                        onUseSuggestion={confirmCell}
                    />
                )}
            </CellForm>
        </View>
    );
}

/** The cell editor. It has no scrim, so another cell can be tapped while it is open. */
export default function CellEditorSheet({ onExport, onHeightChange }) {
    const state = useEditorState((editorState) => editorState);
    const actions = useEditorActions();
    const isEditing = isCellEditorOpen(state);
    return (
        <BottomSheet
            isModal={false}
            header={isEditing && renderHeading(state, actions)}
            onClose={actions.closeCellEditor}
            onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        >
            {isEditing && <CellEditorBody state={state} actions={actions} />}
            {state.mode === 'allReviewed' && (
                <AllReviewedMessage onExport={onExport} onClose={actions.closeCellEditor} />
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    body: { gap: spacing.sm },
});
