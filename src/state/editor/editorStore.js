import { createExternalStore } from '../../storage/externalStore.js';
import { createAutosaver } from './autosaver.js';
import { createEditorState, getTable } from './editorState.js';
import { editorTransitions } from './editorTransitions.js';

/**
 * Holds the state of one open sheet and saves it through `saveTable(table, flaggedCounts)`.
 * It lives outside React so that typed text can still be committed while the screen unmounts.
 * `actions` has one function per transition in editorTransitions.js.
 */
export function createEditorStore({ table, threshold, saveTable }) {
    const {
        getSnapshot: getState,
        setSnapshot: setState,
        subscribe,
    } = createExternalStore({
        ...createEditorState(table, threshold),
        isUnsaved: false,
        saveError: null,
    });

    const autosaver = createAutosaver({
        save: () => saveTable(getTable(getState()), getState().flaggedCounts),
        onStatusChange: ({ isUnsaved, error }) =>
            setState({ ...getState(), isUnsaved, saveError: error }),
    });

    function applyTransition(transition, parameters) {
        const previousTable = getTable(getState());
        setState(transition(getState(), ...parameters));
        if (getTable(getState()) !== previousTable) autosaver.scheduleSave();
    }

    const actions = Object.fromEntries(
        Object.entries(editorTransitions).map(([name, transition]) => [
            name,
            (...parameters) => applyTransition(transition, parameters),
        ]),
    );

    return {
        actions,
        getState,
        subscribe,
        /** Commits typed text and saves at once. Resolves with the error, or with null. */
        saveNow() {
            actions.commitDraft();
            return autosaver.flush();
        },
        discardUnsavedEdits: autosaver.discardChanges,
    };
}
