import { openScan, pressControl, waitForText } from '../browser/actions.js';

// URL parameters that several states share.
export const LIBRARY = { seed: 'library' };
export const LONG_TEXT = { seed: 'long-text' };
export const LIBRARY_WITH_KEYBOARD = { ...LIBRARY, keyboard: 'on' };

/** Returns a state that opens the preview with the URL `parameters` and runs `steps` in order. */
export function defineState(parameters, ...steps) {
    return {
        parameters,
        async runSteps(page) {
            for (const step of steps) {
                await step(page);
            }
        },
    };
}

// Each of these returns a step, which is a function of the page.
export const pressButton = (name) => (page) => pressControl(page, name);
export const pressRadio = (name) => (page) => pressControl(page, name, 'radio');
export const pressSwitch = (name) => (page) => pressControl(page, name, 'switch');
export const selectTab = (name) => (page) => pressControl(page, name, 'tab');
export const expectText = (text) => (page) => waitForText(page, text);
export const openSheet = (title) => (page) => openScan(page, title);
