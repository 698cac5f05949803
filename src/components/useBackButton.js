import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Routes Android's back button to `onBack` while `isEnabled`. The subscription survives
 * re-renders, so the overlay that was mounted last keeps priority.
 */
export function useBackButton(onBack, isEnabled = true) {
    const handleBack = useEffectEvent(() => {
        onBack();
        return true;
    });
    useEffect(() => {
        if (!isEnabled) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
        return () => subscription.remove();
    }, [isEnabled]);
}
