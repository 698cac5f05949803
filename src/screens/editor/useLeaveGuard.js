import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialogs } from '../../components/DialogContext.js';
import { useEditorState, useEditorStore } from '../../state/editor/EditorContext.js';
import { hasDraft } from '../../state/editor/editorState.js';
import { describeError } from '../../utilities/describeError.js';
import { useRouteActions } from '../useRouteActions.js';

const LEAVE_ACTIONS = [
    { id: 'stay', label: 'Keep editing' },
    { id: 'leave', label: 'Leave without saving', variant: 'dangerTint' },
];

/** Saves when another screen covers the editor, and asks before unsaved edits are left behind. */
export function useLeaveGuard() {
    const navigation = useNavigation();
    const route = useRoute();
    const { dispatchToOwnRoute } = useRouteActions();
    const store = useEditorStore();
    const { showDialog } = useDialogs();
    const hasUnsavedEdits = useEditorState((state) => state.isUnsaved || hasDraft(state));

    useEffect(
        () =>
            navigation.addListener('blur', () => {
                store.actions.closeCellEditor();
                store.saveNow();
            }),
        [navigation, store],
    );

    async function confirmLeaving(error) {
        const choice = await showDialog({
            title: describeError(error).title,
            message: 'Your latest edits aren’t saved. If you leave now, they will be lost.',
            actions: LEAVE_ACTIONS,
        });
        return choice === 'leave';
    }

    /** An incoming share resets the stack; the editor and its edits then stay beneath that scan. */
    function resetAboveEditor({ routes: [tabsRoute, ...scanRoutes] }) {
        const routes = [tabsRoute, route, ...scanRoutes];
        navigation.reset({ index: routes.length - 1, routes });
    }

    usePreventRemove(hasUnsavedEdits, async ({ data: { action } }) => {
        const error = await store.saveNow();
        if (error && action.type === 'RESET') {
            resetAboveEditor(action.payload);
        } else if (!error || (await confirmLeaving(error))) {
            store.discardUnsavedEdits();
            dispatchToOwnRoute(action);
        }
    });
}
