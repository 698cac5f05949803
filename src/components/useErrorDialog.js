import { useCallback } from 'react';
import { describeError } from '../utilities/describeError.js';
import { useDialogs } from './DialogContext.js';

/** Returns `showError(error, fallback?)`; see `describeError` for `fallback`. */
export function useErrorDialog() {
    const { showDialog } = useDialogs();
    return useCallback(
        (error, fallback) => showDialog(describeError(error, fallback)),
        [showDialog],
    );
}
