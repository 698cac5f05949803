import { useCallback } from 'react';
import { useDialogs } from './DialogContext.js';

/** Returns `confirmDeletion({ title, message, label })`, which resolves to true on Delete. */
export function useDeleteConfirmation() {
    const { showDialog } = useDialogs();
    return useCallback(
        async ({ title, message, label }) => {
            const actions = [
                { id: 'delete', label, variant: 'danger' },
                { id: 'cancel', label: 'Cancel' },
            ];
            return (await showDialog({ title, message, actions })) === 'delete';
        },
        [showDialog],
    );
}
