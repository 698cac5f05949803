import { openScan, pressControl, waitForText } from '../browser/actions.js';

/** Returns a state that opens the preview with the URL `parameters` and runs `steps` in order. */
export function defineState(parameters, ...steps) {
    return {
        parameters,
        async reach(page) {
            for (const step of steps) {
                await step(page);
            }
        },
    };
}

// Each of these returns a step, which is a function of the page.
export const pressButton = (name, role) => (page) => pressControl(page, name, role);
export const expectText = (text) => (page) => waitForText(page, text);
export const openSheet = (title) => (page) => openScan(page, title);
