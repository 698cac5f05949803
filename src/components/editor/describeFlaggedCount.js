import { formatCount } from '../../utilities/formatCount.js';

export function describeFlaggedCount(flaggedCount) {
    return `${formatCount(flaggedCount, 'cell')} to review`;
}
