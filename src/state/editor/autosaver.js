import { createTaskQueue } from '../../storage/taskQueue.js';

export const AUTOSAVE_DELAY_MS = 500;
export const AUTOSAVE_RETRY_DELAY_MS = 5000;

/**
 * Calls `save()` once changes pause, one call at a time, and repeats it until it succeeds.
 * `onStatusChange({ isUnsaved, error })` reports each change; `error` is the last failure or null.
 */
export function createAutosaver({ save, onStatusChange }) {
    let version = 0;
    let savedVersion = 0;
    let error = null;
    let timer = null;
    const enqueue = createTaskQueue();

    function reportStatus() {
        onStatusChange({ isUnsaved: savedVersion < version, error });
    }

    function startTimer(delayMs) {
        clearTimeout(timer);
        timer = setTimeout(flush, delayMs);
    }

    async function saveChanges() {
        clearTimeout(timer);
        try {
            while (savedVersion < version) {
                const pendingVersion = version;
                await save();
                savedVersion = Math.max(savedVersion, pendingVersion);
            }
            error = null;
        } catch (saveError) {
            error = saveError;
            startTimer(AUTOSAVE_RETRY_DELAY_MS);
        }
        reportStatus();
        return error;
    }

    /** Saves at once. Resolves with the error, or with null when everything is saved. */
    function flush() {
        return enqueue(saveChanges);
    }

    function scheduleSave() {
        version += 1;
        startTimer(AUTOSAVE_DELAY_MS);
        reportStatus();
    }

    function discardChanges() {
        clearTimeout(timer);
        savedVersion = version;
    }

    return { scheduleSave, flush, discardChanges };
}
