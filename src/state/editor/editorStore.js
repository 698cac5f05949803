import { createAutosaver } from './autosaver.js';
import { createEditorState, getTable } from './editorState.js';
import { editorTransitions } from './editorTransitions.js';

/**
 * Holds the state of one open sheet and saves it through `saveTable(table, flaggedCounts)`.
 * It lives outside React so that typed text can still be committed while the screen unmounts.
 * `actions` has one function per transition in editorTransitions.js.
 */
export function createEditorStore({ table, threshold, saveTable }) {
    const listeners = new Set();
    let state = { ...createEditorState(table, threshold), isUnsaved: false, saveError: null };

    const autosaver = createAutosaver({
        save: () => saveTable(getTable(state), state.flaggedCounts),
        onStatusChange: ({ isUnsaved, error }) =>
            setState({ ...state, isUnsaved, saveError: error }),
    });

    function setState(nextState) {
        const hasTableChanged = getTable(nextState) !== getTable(state);
        state = nextState;
        if (hasTableChanged) autosaver.scheduleSave();
        listeners.forEach((listener) => listener());
    }

    const actions = Object.fromEntries(
        Object.entries(editorTransitions).map(([name, transition]) => [
            name,
            (...parameters) => setState(transition(state, ...parameters)),
        ]),
    );

    return {
        actions,
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        /** Commits typed text and saves at once. Resolves with the error, or with null. */
        saveNow() {
            actions.commitDraft();
            return autosaver.flush();
        },
        discardUnsavedEdits: autosaver.discardChanges,
    };
}
