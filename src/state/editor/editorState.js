/**
 * The editor's state and its transitions. Each transition is `(state, ...arguments) -> state`.
 *
 * selection:  { row, col } | null. A whole row has `col` null and a whole column `row` null.
 * mode:       'grid' (no sheet is open), 'edit' (one cell), 'review' (Confirm goes on to the next
 *             flagged cell) or 'allReviewed'.
 * draftText:  the text in the cell editor's field once it has been changed, or null.
 * lastMarkText: the text last entered for unread marks, or null.
 * rowRemoval: { row } after the edit that removed `row`, for the collapse animation, or null.
 */
import { analyseTable, countFlags, findFlaggedCell, getFlag } from '../../sheet/analyseTable.js';
import { commitEdit, createHistory, redoEdit, undoEdit } from '../../sheet/history.js';
import { getColCount, hasUnreadMarks } from '../../sheet/table.js';
import { measureColumns } from './columnSizes.js';
import { findChangedCell } from './findChangedCell.js';

const CHECK_MARK = '✓';
const ROW_REMOVAL_TYPES = ['rowDelete', 'rowMerge'];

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

function setHistory(state, history) {
    if (history === state.history) return state;
    const table = history.present;
    const analysis = analyseTable(table, state.analysis);
    const previous = { table: getTable(state), columnSizes: state.columnSizes };
    return {
        ...state,
        history,
        analysis,
        flaggedCounts: countFlags(analysis),
        columnSizes: measureColumns(table, analysis, previous),
    };
}

function editSelectedCell(state, text) {
    const { row, col } = state.selection;
    const edit = { type: 'cellEdit', payload: { row, col, text } };
    const lastMarkText = text && hasUnreadMarks(getSelectedCell(state)) ? text : state.lastMarkText;
    return { ...setHistory(state, commitEdit(state.history, edit)), draftText: null, lastMarkText };
}

/** Every transition that leaves the cell starts here, so typed text is never dropped. */
function commitDraft(state) {
    if (hasDraft(state)) return editSelectedCell(state, state.draftText);
    return state.draftText === null ? state : { ...state, draftText: null };
}

function select(state, selection) {
    return { ...commitDraft(state), selection, mode: 'grid' };
}

function openCell(state, { row, col }) {
    const committed = commitDraft(state);
    const isFlagged = getFlag(committed.analysis, row, col, state.threshold) !== null;
    return { ...committed, selection: { row, col }, mode: isFlagged ? 'review' : 'edit' };
}

function openFlaggedCell(state, from, direction) {
    const committed = commitDraft(state);
    const selection = findFlaggedCell(committed.analysis, state.threshold, from, direction);
    return selection
        ? { ...committed, selection, mode: 'review' }
        : { ...committed, selection: null, mode: 'allReviewed' };
}

function openNextFlaggedCell(state) {
    const { row = null, col = null } = state.selection ?? {};
    return openFlaggedCell(state, row === null || col === null ? null : { row, col }, 1);
}

/** Returns the cell after (direction 1) or before (-1) the selection in reading order, or null. */
function findAdjacentCell(state, direction) {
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

function moveSelection(state, direction) {
    if (!isCellEditorOpen(state)) return state;
    if (state.mode === 'review') return openFlaggedCell(state, state.selection, direction);
    const selection = findAdjacentCell(state, direction) ?? state.selection;
    return { ...commitDraft(state), selection };
}

/** Confirms the open cell with `suggestion`, or with the text in the field. */
function confirmCell(state, suggestion) {
    if (!isCellEditorOpen(state)) return state;
    const text = suggestion ?? state.draftText ?? getSelectedCell(state).text;
    const confirmed = editSelectedCell(state, text);
    return state.mode === 'review'
        ? openFlaggedCell(confirmed, state.selection, 1)
        : { ...confirmed, mode: 'grid' };
}

/** The Return key: confirms, and outside a review goes on to the cell below, as a spreadsheet does. */
function submitCell(state) {
    const confirmed = confirmCell(state);
    if (state.mode !== 'edit') return confirmed;
    const { row, col } = state.selection;
    const isLastRow = row === getTable(state).rows.length - 1;
    return isLastRow ? confirmed : { ...confirmed, selection: { row: row + 1, col }, mode: 'edit' };
}

/** Applies a structural `edit` as one undo step, then selects `selection`. */
function applyEdit(state, edit, selection) {
    const closed = select(state, selection);
    const rowRemoval = ROW_REMOVAL_TYPES.includes(edit.type) ? { row: edit.payload.row } : null;
    return { ...setHistory(closed, commitEdit(closed.history, edit)), rowRemoval };
}

/** Selects the cell that an undo or redo changed. After a structural step, indices have moved. */
function stepHistory(state, step) {
    const committed = commitDraft(state);
    const stepped = setHistory(committed, step(committed.history));
    if (stepped === committed) return committed;
    const changedCell = findChangedCell(getTable(committed), getTable(stepped));
    return changedCell && isCellEditorOpen(state)
        ? openCell(stepped, changedCell)
        : select(stepped, changedCell);
}

export const editorTransitions = {
    select,
    openCell,
    openNextFlaggedCell,
    openFirstFlaggedCell: (state) => openFlaggedCell(state, null, 1),
    moveSelection,
    setDraftText: (state, draftText) => (isCellEditorOpen(state) ? { ...state, draftText } : state),
    commitDraft,
    confirmCell,
    submitCell,
    closeCellEditor: (state) => select(state, state.selection),
    applyEdit,
    undo: (state) => stepHistory(state, undoEdit),
    redo: (state) => stepHistory(state, redoEdit),
};
