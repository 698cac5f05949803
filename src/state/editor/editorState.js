/**
 * The editor's state and its selectors. editorTransitions.js changes it.
 *
 * selection:  { row, col } | null. A whole row has `col` null and a whole column `row` null.
 * mode:       'grid' (the cell editor is closed), 'edit' (one cell), 'review' (Confirm goes on to
 *             the next flagged cell) or 'allReviewed'.
 * draftText:  the text in the cell editor's field once it has been changed, or null.
 * lastMarkText: the text last entered for unread marks, or null.
 * rowRemoval: { row } after the edit that removed `row`, for the collapse animation, or null.
 */
import { analyseTable, countFlags, getFlag } from '../../sheet/analyseTable.js';
import { createHistory } from '../../sheet/history.js';
import { getColCount, hasUnreadMarks } from '../../sheet/table.js';
import { measureColumns } from './columnSizes.js';

const CHECK_MARK = '✓';

export function createEditorState(table, threshold) {
    const analysis = analyseTable(table);
    return {
        threshold,
        history: createHistory(table),
        analysis,
        flaggedCounts: countFlags(analysis),
        columnSizes: measureColumns(table, analysis),
        selection: null,
        mode: 'grid',
        draftText: null,
        lastMarkText: null,
        rowRemoval: null,
    };
}

export const getTable = (state) => state.history.present;
export const getFlaggedCount = (state) => state.flaggedCounts[state.threshold];
export const isCellEditorOpen = ({ mode }) => mode === 'edit' || mode === 'review';

export function getSelectedCell(state) {
    return getTable(state).rows[state.selection.row][state.selection.col];
}

export function hasDraft(state) {
    return state.draftText !== null && state.draftText !== getSelectedCell(state).text;
}

/**
 * Lists the texts that one tap enters in the selected cell, whose flag is `flag`. Unread marks
 * outside a column of numbers are often check marks, which a phone's keyboard lacks.
 */
export function listSuggestions(state, flag) {
    if (flag.suggestion !== null) return [flag.suggestion];
    const { isNumeric } = state.analysis.columns[state.selection.col];
    if (isNumeric || !hasUnreadMarks(getSelectedCell(state))) return [];
    const repeatableText = state.lastMarkText?.length === 1 ? state.lastMarkText : CHECK_MARK;
    return [...new Set([CHECK_MARK, repeatableText])];
}

/** Returns the cell after (direction 1) or before (-1) the selection in reading order, or null. */
export function findAdjacentCell(state, direction) {
    const table = getTable(state);
    const colCount = getColCount(table);
    const index = state.selection.row * colCount + state.selection.col + direction;
    if (index < 0 || index >= table.rows.length * colCount) return null;
    return { row: Math.floor(index / colCount), col: index % colCount };
}

export function canMoveSelection(state, direction) {
    if (state.mode === 'edit') return findAdjacentCell(state, direction) !== null;
    const { row, col } = state.selection;
    const isFlagged = getFlag(state.analysis, row, col, state.threshold) !== null;
    return getFlaggedCount(state) > (isFlagged ? 1 : 0);
}
