import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { copyTesseractFiles } from './copyTesseractFiles.js';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};
const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

/** Returns `port` if it is free, or any free port for 0. Rejects if `port` is in use. */
async function findFreePort(port) {
    const server = createServer().listen(port, 'localhost');
    await once(server, 'listening');
    const freePort = server.address().port;
    await once(server.close(), 'close');
    return freePort;
}

async function waitForPage(url, expoProcess) {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (expoProcess.exitCode === null && Date.now() < deadline) {
        // The connection is refused until Expo listens.
        const response = await fetch(url).catch(() => null);
        if (response?.ok) {
            return response.text();
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Expo did not serve ${url} (exit code ${expoProcess.exitCode}).`);
}

/** Builds the bundle, so that the first page load does not wait on a cold Metro cache. */
async function buildBundle(url, html) {
    const [, bundlePath] = html.match(/<script src="([^"]+\.bundle[^"]*)"/);
    const response = await fetch(new URL(bundlePath, url));
    await response.arrayBuffer();
}

/**
 * Starts Expo's development server for dev/ and resolves once the bundle is built.
 * A `port` of 0 takes any free port. `stdio` is passed to `child_process.spawn`.
 */
export async function startPreviewServer({ port, stdio }) {
    const freePort = await findFreePort(port);
    await copyTesseractFiles();
    const expoProcess = spawn(
        process.execPath,
        [EXPO_CLI_PATH, 'start', PROJECT_ROOT, '--web', '--localhost', '--port', `${freePort}`],
        { env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio },
    );
    const stop = () => expoProcess.kill();
    process.once('exit', stop);

    const url = `http://localhost:${freePort}`;
    try {
        await buildBundle(url, await waitForPage(url, expoProcess));
    } catch (error) {
        stop();
        throw error;
    }
    return { url, stop };
}
