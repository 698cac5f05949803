import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { openPreview, PHONE_VIEWPORT } from '../browser/openPreview.js';
import { startSession } from '../browser/startSession.js';
import { EDITOR_STATES } from './editorStates.js';
import { EXPORT_STATES } from './exportStates.js';
import { LIBRARY_STATES } from './libraryStates.js';
import { SCAN_STATES } from './scanStates.js';

const USAGE =
    'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--width POINTS] [--height POINTS] ' +
    '[--scale FACTOR] [--theme light|dark] [--states REGEX]';
const STEP_TIMEOUT_MS = 30_000;
const ANIMATION_SETTLE_MS = 900;

/** Each state maps its name to { parameters?, runSteps(page) }. */
const STATES = { ...LIBRARY_STATES, ...SCAN_STATES, ...EDITOR_STATES, ...EXPORT_STATES };

function parseOptions() {
    const { values, positionals } = parseArgs({
        allowPositionals: true,
        options: {
            width: { type: 'string', default: `${PHONE_VIEWPORT.width}` },
            height: { type: 'string', default: `${PHONE_VIEWPORT.height}` },
            scale: { type: 'string', default: '2' },
            theme: { type: 'string', multiple: true, default: ['light', 'dark'] },
            states: { type: 'string', default: '' },
        },
    });
    const stateNames = Object.keys(STATES).filter((name) => new RegExp(values.states).test(name));
    const [width, height, scale] = [values.width, values.height, values.scale].map(Number);
    if (positionals.length !== 1 || stateNames.length === 0 || !(width * height * scale > 0)) {
        console.error(`${USAGE}\n\nStates: ${Object.keys(STATES).join(', ')}`);
        process.exit(1);
    }
    const contextOptions = { viewport: { width, height }, deviceScaleFactor: scale };
    return {
        outputDirectory: positionals[0],
        stateNames,
        colorSchemes: values.theme,
        contextOptions,
    };
}

async function captureState({ browser, url }, options, stateName, colorScheme) {
    const { outputDirectory, contextOptions } = options;
    const { parameters, runSteps } = STATES[stateName];
    const page = await openPreview(browser, url, { parameters, colorScheme, ...contextOptions });
    try {
        page.setDefaultTimeout(STEP_TIMEOUT_MS);
        await runSteps(page);
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        const outputPath = path.join(outputDirectory, `${stateName}.${colorScheme}.png`);
        await page.screenshot({ path: outputPath, caret: 'initial' });
    } finally {
        await page.context().close();
    }
}

const options = parseOptions();
await mkdir(options.outputDirectory, { recursive: true });
const session = await startSession();
for (const stateName of options.stateNames) {
    try {
        await Promise.all(
            options.colorSchemes.map((scheme) => captureState(session, options, stateName, scheme)),
        );
        console.log(`captured ${stateName}`);
    } catch (error) {
        // The remaining states are still worth capturing.
        console.error(`FAILED ${stateName}: ${error.message}`);
        process.exitCode = 1;
    }
}
await session.stop();
