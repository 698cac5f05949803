import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
    const executablePath = process.env.PATH.split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
        .find((candidatePath) => existsSync(candidatePath));
    if (!executablePath) {
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    }
    return executablePath;
}

/** Launches headless Chromium from the CHROMIUM_PATH environment variable or from PATH. */
export function launchBrowser() {
    return chromium.launch({
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        args: ['--disable-gpu', '--disable-quic'],
    });
}
