import { formatCount } from '../../utilities/formatCount.js';
import { useDialogs } from '../DialogContext.js';

/**
 * Returns `confirmExport(label)`, which resolves with true when no flagged cell remains or the
 * user chooses the action named `label`. Choosing Review calls `onReview`.
 */
export function useUnreviewedWarning({ flaggedCount, onReview }) {
    const { showDialog } = useDialogs();
    return async function confirmExport(label) {
        if (flaggedCount === 0) return true;
        const actionId = await showDialog({
            title: `${formatCount(flaggedCount, 'cell')} not reviewed`,
            message: `${flaggedCount === 1 ? 'It' : 'They'} may have been misread.`,
            actions: [
                { id: 'review', label: 'Review' },
                { id: 'export', label },
            ],
        });
        if (actionId === 'review') onReview();
        return actionId === 'export';
    };
}
