import { findCellRegion } from '../../components/editor/cellRegion.js';
import PhotoViewer from '../../components/editor/PhotoViewer.js';
import { listFlaggedCells } from '../../sheet/analyseTable.js';
import { useEditorState } from '../../state/editor/EditorContext.js';
import { getTable } from '../../state/editor/editorState.js';
import { useServices } from '../../state/ServicesContext.js';

/** The photo viewer for the open sheet, with its flags and selection. */
export default function SheetPhotos({ onClose }) {
    const { files } = useServices();
    const state = useEditorState((editorState) => editorState);
    const { analysis, threshold, selection } = state;
    const table = getTable(state);

    const flaggedRegions = listFlaggedCells(analysis, threshold)
        .map((position) => findCellRegion(table, position))
        .filter(Boolean);
    const pages = table.imagePaths.map((imagePath, pageIndex) => ({
        imageUri: files.getImageUri(imagePath),
        flaggedBoxes: flaggedRegions
            .filter((region) => region.pageIndex === pageIndex)
            .map((region) => region.box),
    }));
    const { row = null, col = null } = selection ?? {};
    const region = row === null ? null : findCellRegion(table, { row, col: col ?? 0 });

    return (
        <PhotoViewer
            pages={pages}
            selectedPageIndex={region?.pageIndex ?? 0}
            selectedBox={region && col !== null ? region.box : null}
            onClose={onClose}
        />
    );
}
