import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { createLines } from '../support/createLines.js';

/**
 * Returns a recogniser that resolves to `lines`, or rejects with `error` when that is set.
 * After `pause()`, calls stay pending until the function that it returns is called.
 */
export function createFakeRecogniser() {
    let resumed = Promise.resolve();
    const recogniser = {
        lines: createLines(SUPPLY_ROWS),
        error: null,
        pause() {
            let resume;
            resumed = new Promise((resolve) => (resume = resolve));
            return resume;
        },
        recognise: jest.fn(async () => {
            await resumed;
            if (recogniser.error) throw recogniser.error;
            return recogniser.lines;
        }),
        listLanguages: async () => [
            { code: 'de-DE', name: 'German' },
            { code: 'en-US', name: 'English' },
        ],
    };
    return recogniser;
}
