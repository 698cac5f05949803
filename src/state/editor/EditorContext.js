import { createContext, useContext, useSyncExternalStore } from 'react';

/** Holds the editor store of the open sheet. */
export const EditorContext = createContext(null);

export const useEditorStore = () => useContext(EditorContext);

export const useEditorActions = () => useEditorStore().actions;

/** Re-renders only when `selector(state)` changes, so it must not create an object. */
export function useEditorState(selector) {
    const { subscribe, getState } = useEditorStore();
    return useSyncExternalStore(subscribe, () => selector(getState()));
}
