import { useMemo } from 'react';
import {
    buildColumnMenu,
    buildMergeMenu,
    buildRowMenu,
} from '../../components/editor/editMenus.js';
import { useToast } from '../../components/ToastContext.js';
import { useActionMenu } from '../../components/useActionMenu.js';
import { getEditRestriction } from '../../sheet/edits.js';
import { useEditorStore } from '../../state/editor/EditorContext.js';
import { getTable } from '../../state/editor/editorState.js';

const lowerCaseInitial = (text) => text[0].toLowerCase() + text.slice(1);

/** Returns the menu's message: one line for each distinct reason why an item is disabled. */
function describeRestrictions(items, restrictions) {
    const lines = [...new Set(restrictions)].filter(Boolean).map((reason) => {
        const { label } = items[restrictions.indexOf(reason)];
        return `Can’t ${lowerCaseInitial(label)}: ${lowerCaseInitial(reason)}.`;
    });
    return lines.length > 0 ? lines.join('\n') : undefined;
}

/** Returns stable functions that open the row, column and merge menus for the selection. */
export function useEditMenus() {
    const { getState, actions } = useEditorStore();
    const showActionMenu = useActionMenu();
    const { showToast } = useToast();

    return useMemo(() => {
        function showMenu(buildMenu) {
            const table = getTable(getState());
            const { title, items } = buildMenu(getState().selection, table);
            const restrictions = items.map(({ edit }) => getEditRestriction(table, edit));
            showActionMenu({
                title,
                message: describeRestrictions(items, restrictions),
                actions: items.map(({ edit, selection, ...item }, index) => ({
                    ...item,
                    isDisabled: restrictions[index] !== null,
                    onPress: () => actions.applyEdit(edit, selection),
                })),
            });
        }

        const isSelected = (axis) => (getState().selection?.[axis] ?? null) !== null;

        return {
            openRowMenu() {
                if (isSelected('row')) showMenu(buildRowMenu);
                else showToast('Tap a cell or a row number first');
            },
            openColumnMenu() {
                if (isSelected('col')) showMenu(buildColumnMenu);
                else showToast('Tap a cell or a column letter first');
            },
            openMergeMenu() {
                if (getState().selection) showMenu(buildMergeMenu);
                else showToast('Tap a cell or a column letter first');
            },
            openIndexMenu(selection) {
                actions.select(selection);
                showMenu(selection.col === null ? buildRowMenu : buildColumnMenu);
            },
        };
    }, [getState, actions, showActionMenu, showToast]);
}
