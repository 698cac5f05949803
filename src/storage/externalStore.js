/** Holds an immutable value in the form that React's useSyncExternalStore reads. */
export function createExternalStore(initialSnapshot) {
    const listeners = new Set();
    let snapshot = initialSnapshot;
    return {
        getSnapshot: () => snapshot,
        setSnapshot(nextSnapshot) {
            snapshot = nextSnapshot;
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
