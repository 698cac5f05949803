import { useMemo } from 'react';
import { useActionMenu } from '../useActionMenu.js';
import { useDeleteConfirmation } from '../useDeleteConfirmation.js';
import { useErrorDialog } from '../useErrorDialog.js';
import { useRenamePrompt } from '../useRenamePrompt.js';

/** Returns the stable `actions` object of `SheetRow`, with the dialogs that each action needs. */
export function useSheetActions({ repository, onOpen }) {
    const showActionMenu = useActionMenu();
    const promptRename = useRenamePrompt();
    const confirmDeletion = useDeleteConfirmation();
    const showError = useErrorDialog();

    return useMemo(() => {
        function renameSheet(sheet) {
            promptRename(sheet.title, (title) => repository.updateSheet(sheet.id, { title }));
        }

        async function deleteSheet(sheet) {
            const isConfirmed = await confirmDeletion({
                title: 'Delete this scan?',
                message: `“${sheet.title}” will be removed from this phone. This can’t be undone.`,
                label: 'Delete',
            });
            if (isConfirmed) await repository.deleteSheet(sheet.id).catch(showError);
        }

        function showSheetMenu(sheet) {
            showActionMenu({
                title: sheet.title,
                actions: [
                    { label: 'Rename', icon: 'pencil-outline', onPress: () => renameSheet(sheet) },
                    {
                        label: 'Delete',
                        icon: 'trash-can-outline',
                        isDestructive: true,
                        onPress: () => deleteSheet(sheet),
                    },
                ],
            });
        }

        return { openSheet: onOpen, renameSheet, deleteSheet, showSheetMenu };
    }, [repository, onOpen, showActionMenu, promptRename, confirmDeletion, showError]);
}
