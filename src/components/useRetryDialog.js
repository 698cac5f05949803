import { useCallback } from 'react';
import { describeError } from '../utilities/describeError.js';
import { useDialogs } from './DialogContext.js';

const ACTIONS = [
    { id: 'retry', label: 'Try again' },
    { id: 'cancel', label: 'Cancel' },
];

/**
 * Returns `confirmRetry(error)`, which shows `error` and resolves to true on Try again. That button
 * is not offered for a deleted sheet.
 */
export function useRetryDialog() {
    const { showDialog } = useDialogs();
    return useCallback(
        async (error) => {
            const actions = error.code === 'SHEET_NOT_FOUND' ? undefined : ACTIONS;
            return (await showDialog({ ...describeError(error), actions })) === 'retry';
        },
        [showDialog],
    );
}
