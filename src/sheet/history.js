import { applyEdit } from './edits.js';

/**
 * Bounds memory. Snapshots share their cells, so the costliest step, a column edit at 200 × 50,
 * retains 10,000 references.
 */
export const MAX_UNDO_COUNT = 100;

/** History: { past: Table[], present: Table, future: Table[] }, with the nearest step last. */
export function createHistory(table) {
    return { past: [], present: table, future: [] };
}

/** Applies `edit` as one undo step. An edit that changes nothing adds no step. */
export function commitEdit(history, edit) {
    const present = applyEdit(history.present, edit);
    if (present === history.present) {
        return history;
    }
    return { past: [...history.past, history.present].slice(-MAX_UNDO_COUNT), present, future: [] };
}

export function canUndo(history) {
    return history.past.length > 0;
}

export function canRedo(history) {
    return history.future.length > 0;
}

export function undoEdit(history) {
    if (!canUndo(history)) {
        return history;
    }
    const { past, present, future } = history;
    return {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [...future, present],
    };
}

export function redoEdit(history) {
    if (!canRedo(history)) {
        return history;
    }
    const { past, present, future } = history;
    return {
        past: [...past, present],
        present: future[future.length - 1],
        future: future.slice(0, -1),
    };
}
