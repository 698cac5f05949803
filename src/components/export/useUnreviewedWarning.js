import { useState } from 'react';
import { formatCount } from '../../utilities/formatCount.js';
import { useDialogs } from '../DialogContext.js';

/**
 * `confirmExport(label)` resolves with true when no flagged cell remains or the
 * user chooses the action named `label`. Choosing Review calls `onReview`.
 */
export function useUnreviewedWarning({ flaggedCount, onReview }) {
    const { showDialog } = useDialogs();
    const [isWarningOpen, setIsWarningOpen] = useState(false);

    async function confirmExport(label) {
        if (flaggedCount === 0) return true;
        setIsWarningOpen(true);
        const actionId = await showDialog({
            title: `${formatCount(flaggedCount, 'cell')} not reviewed`,
            message: `${flaggedCount === 1 ? 'It' : 'They'} may have been misread.`,
            actions: [
                { id: 'review', label: 'Review' },
                { id: 'export', label },
            ],
        });
        setIsWarningOpen(false);
        if (actionId === 'review') onReview();
        return actionId === 'export';
    }

    return { isWarningOpen, confirmExport };
}
