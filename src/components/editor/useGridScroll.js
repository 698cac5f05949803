import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
    useAnimatedScrollHandler,
    useReducedMotion,
    useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getMountedRange, getRevealOffset } from './gridLayout.js';

function isSameRange(first, second) {
    return Object.keys(first).every((bound) => first[bound] === second[bound]);
}

/**
 * Drives the grid's two scroll views: follows their offsets to decide what is mounted, and
 * scrolls to keep `selection` visible. `scrollX` is a shared value for the UI thread.
 */
export function useGridScroll(layout, selection) {
    const verticalRef = useRef(null);
    const horizontalRef = useRef(null);
    const scrollX = useSharedValue(0);
    const isMotionReduced = useReducedMotion();
    const latestOffset = useRef({ x: 0, y: 0 });
    const [renderedOffset, setRenderedOffset] = useState({ x: 0, y: 0 });
    const mountedRange = getMountedRange(layout, renderedOffset);

    function updateOffset(change) {
        const offset = { ...latestOffset.current, ...change };
        latestOffset.current = offset;
        if (!isSameRange(getMountedRange(layout, offset), mountedRange)) setRenderedOffset(offset);
    }

    const handleHorizontalScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
        scrollX.set(x);
        scheduleOnRN(updateOffset, { x });
    });

    const revealSelection = useEffectEvent(() => {
        const offset = latestOffset.current;
        const { x, y } = getRevealOffset(layout, offset, selection);
        // An animation over more than one viewport would pass rows that are not mounted.
        const isNearby =
            Math.abs(y - offset.y) < layout.bodyHeight && Math.abs(x - offset.x) < layout.bodyWidth;
        const animated = isNearby && !isMotionReduced;
        horizontalRef.current.scrollTo({ x, animated });
        verticalRef.current.scrollTo({ y, animated });
        if (!animated) updateOffset({ x, y });
    });

    useEffect(() => {
        if (!selection) return undefined;
        // Android runs scroll commands before it applies the content size of the same commit.
        const frame = requestAnimationFrame(() => revealSelection());
        return () => cancelAnimationFrame(frame);
    }, [selection, layout.bodyHeight, layout.bodyWidth, layout.coveredHeight]);

    return {
        mountedRange,
        scrollX,
        verticalRef,
        horizontalRef,
        handleVerticalScroll: (event) => updateOffset({ y: event.nativeEvent.contentOffset.y }),
        handleHorizontalScroll,
    };
}
