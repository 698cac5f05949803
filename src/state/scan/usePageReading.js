import { useEffect, useEffectEvent, useRef, useState } from 'react';

const READING = { status: 'reading' };

/**
 * Runs `read(signal)` on mount and on `retry()`. `status` is 'reading', 'done' (with `page`),
 * 'noText' or 'failed' (with `error`). Only `abort()` stops a run; unmounting lets it finish.
 */
export function usePageReading(read) {
    const [state, setState] = useState(READING);
    const abortController = useRef(null);

    function startRun() {
        abortController.current = new AbortController();
        const { signal } = abortController.current;
        read(signal)
            .then(
                (page) => (page ? { status: 'done', page } : { status: 'noText' }),
                (error) => ({ status: 'failed', error }),
            )
            .then((outcome) => {
                abortController.current = null;
                if (!signal.aborted) setState(outcome);
            });
    }

    const startFirstRun = useEffectEvent(startRun);
    useEffect(() => startFirstRun(), []);

    function retry() {
        if (abortController.current) return;
        setState(READING);
        startRun();
    }

    return { ...state, retry, abort: () => abortController.current?.abort() };
}
