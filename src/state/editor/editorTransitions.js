/** Each transition is `(state, ...arguments) -> state`; editorState.js describes the state. */
import { analyseTable, countFlags, findFlaggedCell, getFlag } from '../../sheet/analyseTable.js';
import { commitEdit, redoEdit, undoEdit } from '../../sheet/history.js';
import { hasUnreadMarks } from '../../sheet/table.js';
import { measureColumns } from './columnSizes.js';
import {
    findAdjacentCell,
    getSelectedCell,
    getTable,
    hasDraft,
    isCellEditorOpen,
} from './editorState.js';
import { findChangedCell } from './findChangedCell.js';

const ROW_REMOVAL_TYPES = ['rowDelete', 'rowMerge'];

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

/** The Return key: confirms, and outside a review opens the cell below. */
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
