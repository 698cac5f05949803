import { useDialogs } from '../../components/DialogContext.js';
import {
    buildOverflowDialog,
    buildRepeatsDialog,
    describeJoin,
} from '../../components/editor/addPageMessages.js';
import { useToast } from '../../components/ToastContext.js';
import { useRetryDialog } from '../../components/useRetryDialog.js';
import { joinPage } from '../../sheet/pages/joinPage.js';
import { createTable } from '../../sheet/table.js';
import { useEditorStore } from '../../state/editor/EditorContext.js';
import { getTable } from '../../state/editor/editorState.js';
import { useSheetRepository } from '../../state/LibraryContext.js';
import { useScan } from '../../state/scan/ScanContext.js';
import { useRouteActions } from '../useRouteActions.js';

/** Returns `addPage()`, which scans another page and appends its rows as one undo step. */
export function useAddPage(sheet, showNotices) {
    const { replaceRoute } = useRouteActions();
    const repository = useSheetRepository();
    const { getState, actions } = useEditorStore();
    const { startScan, createScanFromPage } = useScan();
    const { showDialog } = useDialogs();
    const { showToast } = useToast();
    const confirmRetry = useRetryDialog();

    function joinToSheet(page, imagePaths, removeRepeats) {
        return joinPage(getTable(getState()), createTable(page.grid, imagePaths), {
            removeRepeats,
            sheetTitle: sheet.title,
        });
    }

    /** Resolves with 'remove' or 'keep'; any other result cancels the page. */
    async function askAboutRepeats({ repeatedRowCount }) {
        return repeatedRowCount === 0 ? 'keep' : showDialog(buildRepeatsDialog(repeatedRowCount));
    }

    async function appendPage(page, removeRepeats) {
        const imagePath = await repository.storePageImage(sheet.id, page.image.uri);
        // Joined again, because the user can edit the table while the image is copied.
        const join = joinToSheet(page, [imagePath], removeRepeats);
        const selection = { row: join.firstAddedRow, col: null, isScrolledToTop: true };
        actions.applyEdit({ type: 'tableReplace', payload: { table: join.table } }, selection);
        showNotices(page.notices);
        showToast(describeJoin(join));
    }

    async function openAsNewScan(page) {
        const newSheetId = await createScanFromPage(page);
        replaceRoute('Editor', { sheetId: newSheetId, notices: page.notices });
    }

    /** Runs `storePage`, and offers to repeat it after a failure while the page is still cached. */
    async function runWithRetry(storePage) {
        try {
            await storePage();
        } catch (error) {
            if (await confirmRetry(error)) await runWithRetry(storePage);
        }
    }

    async function handlePageRead(page) {
        const joinWithRepeats = joinToSheet(page, [], false);
        const repeatsChoice = await askAboutRepeats(joinWithRepeats);
        if (repeatsChoice !== 'remove' && repeatsChoice !== 'keep') return;
        const removeRepeats = repeatsChoice === 'remove';
        const join = removeRepeats ? joinToSheet(page, [], true) : joinWithRepeats;
        const isOverflowing = join.overflowRowCount > 0 || join.overflowColCount > 0;
        if (!isOverflowing && join.addedRowCount === 0) {
            showToast('That page has no new rows');
            return;
        }
        const choice = isOverflowing ? await showDialog(buildOverflowDialog(join)) : 'append';
        if (choice === 'append') await runWithRetry(() => appendPage(page, removeRepeats));
        if (choice === 'newScan') await runWithRetry(() => openAsNewScan(page));
    }

    return () => startScan({ onPageRead: handlePageRead });
}
