import { useCallback } from 'react';
import { MAX_TITLE_LENGTH } from '../sheet/limits.js';
import { describeError } from '../utilities/describeError.js';
import { useDialogs } from './DialogContext.js';

/**
 * Returns `promptRename(currentTitle, saveTitle)`. A blank entry keeps `currentTitle`. When
 * `saveTitle` rejects, the error is shown and the user can try again with the text they typed.
 */
export function useRenamePrompt() {
    const { showPrompt, showDialog } = useDialogs();
    return useCallback(
        async function promptRename(initialValue, saveTitle) {
            const entry = await showPrompt({
                title: 'Rename scan',
                label: 'Title',
                initialValue,
                maxLength: MAX_TITLE_LENGTH,
                confirmLabel: 'Save',
            });
            const title = entry?.trim();
            if (!title) return;
            try {
                await saveTitle(title);
            } catch (error) {
                const actions = [
                    { id: 'retry', label: 'Try again' },
                    { id: 'cancel', label: 'Cancel' },
                ];
                const choice = await showDialog({ ...describeError(error), actions });
                if (choice === 'retry') await promptRename(title, saveTitle);
            }
        },
        [showPrompt, showDialog],
    );
}
