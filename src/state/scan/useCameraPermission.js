import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../ServicesContext.js';

/** Tracks a denied camera permission, including a change made in the system settings. */
export function useCameraPermission() {
    const { camera } = useServices();
    const [isDenied, setIsDenied] = useState(false);

    useEffect(() => {
        function refreshPermission() {
            camera.getPermission().then(
                ({ status }) => setIsDenied(status === 'denied'),
                // ensurePermission repeats the query and reports its error.
                () => setIsDenied(false),
            );
        }
        refreshPermission();
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') refreshPermission();
        });
        return () => subscription.remove();
    }, [camera]);

    /** Shows the system prompt if the platform still allows it. Resolves to true when granted. */
    async function ensurePermission() {
        let permission = await camera.getPermission();
        if (permission.status !== 'granted' && permission.canAskAgain) {
            permission = await camera.requestPermission();
        }
        const isGranted = permission.status === 'granted';
        setIsDenied(!isGranted);
        return isGranted;
    }

    return { isDenied, ensurePermission };
}
