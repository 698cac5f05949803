import { useCallback } from 'react';
import { describeError } from '../utilities/describeError.js';
import { useDialogs } from './DialogContext.js';

const ACTIONS = [
    { id: 'retry', label: 'Try again' },
    { id: 'cancel', label: 'Cancel' },
];

/** Returns `confirmRetry(error)`, which shows `error` and resolves to true on Try again. */
export function useRetryDialog() {
    const { showDialog } = useDialogs();
    return useCallback(
        async (error) =>
            (await showDialog({ ...describeError(error), actions: ACTIONS })) === 'retry',
        [showDialog],
    );
}
