import { useEffect, useRef } from 'react';
import { describeFlaggedCount } from '../../components/editor/describeFlaggedCount.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { useServices } from '../../state/ServicesContext.js';

/** Announces the counter, and plays the success haptic when it falls to 0. */
export function useReviewFeedback(flaggedCount) {
    const { haptics } = useServices();
    const previousCount = useRef(flaggedCount);
    useAnnouncement(describeFlaggedCount(flaggedCount));
    useEffect(() => {
        if (flaggedCount === 0 && previousCount.current > 0) haptics.playSuccess();
        previousCount.current = flaggedCount;
    }, [flaggedCount, haptics]);
}
