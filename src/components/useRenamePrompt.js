import { useCallback } from 'react';
import { MAX_TITLE_LENGTH } from '../sheet/limits.js';
import { useDialogs } from './DialogContext.js';
import { useRetryDialog } from './useRetryDialog.js';

/**
 * Returns `promptRename(currentTitle, saveTitle)`. A blank entry keeps `currentTitle`. When
 * `saveTitle` rejects, the error is shown and the user can try again with the text they typed.
 */
export function useRenamePrompt() {
    const { showPrompt } = useDialogs();
    const confirmRetry = useRetryDialog();
    return useCallback(
        async function promptRename(initialValue, saveTitle) {
            let typedText = '';
            const entry = await showPrompt({
                title: 'Rename scan',
                label: 'Title',
                initialValue,
                maxLength: MAX_TITLE_LENGTH,
                confirmLabel: 'Save',
                onChangeText: (text) => (typedText = text),
            });
            // `entry` is null when an incoming share or another dialog has dismissed the prompt.
            const title = (entry ?? typedText).trim();
            if (!title) return;
            try {
                await saveTitle(title);
            } catch (error) {
                if (await confirmRetry(error)) await promptRename(title, saveTitle);
            }
        },
        [showPrompt, confirmRetry],
    );
}
