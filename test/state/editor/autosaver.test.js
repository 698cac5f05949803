import {
    AUTOSAVE_DELAY_MS,
    AUTOSAVE_RETRY_DELAY_MS,
    createAutosaver,
} from '../../../src/state/editor/autosaver.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestAutosaver() {
    const save = jest.fn().mockResolvedValue();
    const onStatusChange = jest.fn();
    return { save, onStatusChange, ...createAutosaver({ save, onStatusChange }) };
}

test('changes in quick succession are saved once', async () => {
    const { save, scheduleSave } = createTestAutosaver();
    scheduleSave();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
    scheduleSave();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS * 4);
    expect(save).toHaveBeenCalledTimes(1);
});

test('flush saves without waiting for the delay', async () => {
    const { save, scheduleSave, flush } = createTestAutosaver();
    scheduleSave();
    await flush();
    expect(save).toHaveBeenCalledTimes(1);
});

test('flush writes nothing when nothing has changed', async () => {
    const { save, flush } = createTestAutosaver();
    await flush();
    expect(save).not.toHaveBeenCalled();
});

test('a change during a save is saved before flush resolves', async () => {
    const { save, scheduleSave, flush } = createTestAutosaver();
    save.mockImplementationOnce(async () => scheduleSave());
    scheduleSave();
    await flush();
    expect(save).toHaveBeenCalledTimes(2);
});

test('a failed save reports its error and stays unsaved', async () => {
    const { save, onStatusChange, scheduleSave, flush } = createTestAutosaver();
    const error = new Error('disk full');
    save.mockRejectedValue(error);
    scheduleSave();
    expect(await flush()).toBe(error);
    expect(onStatusChange).toHaveBeenLastCalledWith({ isUnsaved: true, error });
});

test('a failed save is retried until it succeeds', async () => {
    const { save, onStatusChange, scheduleSave, flush } = createTestAutosaver();
    save.mockRejectedValueOnce(new Error('first')).mockRejectedValueOnce(new Error('second'));
    scheduleSave();
    await flush();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_DELAY_MS * 2);
    expect(onStatusChange).toHaveBeenLastCalledWith({ isUnsaved: false, error: null });
});

test('discarded changes are not retried', async () => {
    const { save, scheduleSave, flush, discardChanges } = createTestAutosaver();
    save.mockRejectedValue(new Error('disk full'));
    scheduleSave();
    await flush();
    discardChanges();
    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_DELAY_MS * 2);
    expect(save).toHaveBeenCalledTimes(1);
});
