import { useRef, useState } from 'react';

/** Returns `[run, isRunning]`. While the async `action` is pending, further calls are ignored. */
export function useSingleFlight(action) {
    const [isRunning, setIsRunning] = useState(false);
    // State alone is too late for a second tap that arrives before the next render.
    const isRunningRef = useRef(false);

    async function run(...args) {
        if (isRunningRef.current) return;
        isRunningRef.current = true;
        setIsRunning(true);
        try {
            await action(...args);
        } finally {
            isRunningRef.current = false;
            setIsRunning(false);
        }
    }

    return [run, isRunning];
}
