import { useCallback, useState } from 'react';

/** Returns `[size, onLayout]`; `size` is null until the view that takes `onLayout` is measured. */
export function useLayoutSize() {
    const [size, setSize] = useState(null);
    const onLayout = useCallback(({ nativeEvent: { layout } }) => {
        // A hidden view measures as empty; its last size is still the one to draw with.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    }, []);
    return [size, onLayout];
}
