import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EditorNotices from '../../components/editor/EditorNotices.js';
import EditorToolbar from '../../components/editor/EditorToolbar.js';
import Grid from '../../components/editor/Grid.js';
import ReviewBar from '../../components/editor/ReviewBar.js';
import { useToast } from '../../components/ToastContext.js';
import { useEditorActions, useEditorState } from '../../state/editor/EditorContext.js';
import { getFlaggedCount, getTable } from '../../state/editor/editorState.js';
import ExportSheet from '../ExportSheet.js';
import CellEditorSheet from './CellEditorSheet.js';
import SheetHeader from './SheetHeader.js';
import SheetPhotos from './SheetPhotos.js';
import { useAddPage } from './useAddPage.js';
import { useEditMenus } from './useEditMenus.js';
import { useLeaveGuard } from './useLeaveGuard.js';
import { useReviewFeedback } from './useReviewFeedback.js';
import { useTitleSuggestion } from './useTitleSuggestion.js';

const HEADER_TOGGLE = { type: 'headerToggle', payload: {} };

/** Returns how much of the screen's bottom lies behind the cell editor and the keyboard. */
function useCoveredHeight(cellEditorHeight) {
    const keyboardHeight = useKeyboardState((state) => state.height);
    const insets = useSafeAreaInsets();
    // The keyboard covers the cell editor's bottom inset.
    return cellEditorHeight + Math.max(0, keyboardHeight - insets.bottom);
}

/** The editor of the sheet in EditorContext. Only a new scan has `initialNotices`. */
export default function SheetEditor({ sheet, initialNotices, onBack }) {
    const navigation = useNavigation();
    const actions = useEditorActions();
    const table = useEditorState(getTable);
    const analysis = useEditorState((state) => state.analysis);
    const columnSizes = useEditorState((state) => state.columnSizes);
    const threshold = useEditorState((state) => state.threshold);
    const selection = useEditorState((state) => state.selection);
    const rowRemoval = useEditorState((state) => state.rowRemoval);
    const saveError = useEditorState((state) => state.saveError);
    const isCellEditorVisible = useEditorState((state) => state.mode !== 'grid');
    const flaggedCount = useEditorState(getFlaggedCount);

    const [notices, setNotices] = useState(initialNotices ?? []);
    const [overlay, setOverlay] = useState(null);
    const [cellEditorHeight, setCellEditorHeight] = useState(0);
    const coveredHeight = useCoveredHeight(cellEditorHeight);
    const { hideToast } = useToast();
    const menus = useEditMenus();
    const addPage = useAddPage(sheet, setNotices);
    const titleSuggestion = useTitleSuggestion(sheet.id, initialNotices !== undefined);
    useLeaveGuard();
    useReviewFeedback(flaggedCount);

    // An overlay beneath another screen would consume Android's back button.
    useEffect(() => navigation.addListener('blur', () => setOverlay(null)), [navigation]);

    // A toast about the grid would cover whatever opens above the grid.
    useEffect(() => {
        if (isCellEditorVisible || overlay) hideToast();
    }, [isCellEditorVisible, overlay, hideToast]);

    const closeOverlay = () => setOverlay(null);

    function openExport() {
        actions.closeCellEditor();
        setOverlay('export');
    }

    function startReview() {
        closeOverlay();
        actions.openFirstFlaggedCell();
    }

    return (
        <>
            <View collapsable={false} aria-hidden={overlay !== null} style={styles.content}>
                <SheetHeader sheet={sheet} onBack={onBack} onExport={openExport} />
                <EditorNotices
                    saveError={saveError}
                    titleSuggestion={titleSuggestion}
                    notices={notices}
                    isCompact={isCellEditorVisible}
                    onDismissNotices={() => setNotices([])}
                />
                <Grid
                    table={table}
                    analysis={analysis}
                    columnSizes={columnSizes}
                    threshold={threshold}
                    selection={selection}
                    rowRemoval={rowRemoval}
                    coveredHeight={isCellEditorVisible ? coveredHeight : 0}
                    onCellPress={actions.openCell}
                    onIndexPress={menus.openIndexMenu}
                />
                {!isCellEditorVisible && (
                    <>
                        <ReviewBar
                            flaggedCount={flaggedCount}
                            onNextFlagged={actions.openNextFlaggedCell}
                        />
                        <EditorToolbar
                            hasHeaderRow={table.headerRow}
                            hasPhoto={table.imagePaths.length > 0}
                            onRowPress={menus.openRowMenu}
                            onColumnPress={menus.openColumnMenu}
                            onMergePress={menus.openMergeMenu}
                            onHeaderPress={() => actions.applyEdit(HEADER_TOGGLE, selection)}
                            onPhotoPress={() => setOverlay('photos')}
                            onAddPagePress={addPage}
                        />
                    </>
                )}
            </View>
            {isCellEditorVisible && (
                <CellEditorSheet onExport={openExport} onHeightChange={setCellEditorHeight} />
            )}
            {overlay === 'photos' && <SheetPhotos onClose={closeOverlay} />}
            {overlay === 'export' && (
                <ExportSheet
                    sheet={sheet}
                    table={table}
                    flaggedCount={flaggedCount}
                    onReview={startReview}
                    onClose={closeOverlay}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
