import { useEffectEvent, useLayoutEffect, useMemo } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../styles/theme.js';

/**
 * Slides the rows below a removed row into its place. Returns two shared values: the rows from
 * `firstRow` on are drawn `offset` points below their position.
 */
export function useRowCollapse(rowRemoval, rowHeight) {
    const firstRow = useSharedValue(0);
    const offset = useSharedValue(0);

    const startCollapse = useEffectEvent(() => {
        firstRow.set(rowRemoval.row);
        offset.set(
            withSequence(
                withTiming(rowHeight, { duration: 0 }),
                withTiming(0, { duration: ANIMATION_DURATION_MS }),
            ),
        );
    });
    useLayoutEffect(() => {
        if (rowRemoval) startCollapse();
    }, [rowRemoval]);

    return useMemo(() => ({ firstRow, offset }), [firstRow, offset]);
}
