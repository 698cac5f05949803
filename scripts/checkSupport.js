import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs an installed Expo tool in `directory` and returns its output. Throws if it fails. */
export function runExpoTool(toolName, toolArguments, directory) {
    return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', toolName), toolArguments, {
        cwd: directory,
        env: EXPO_ENVIRONMENT,
        encoding: 'utf8',
        stdio: 'pipe',
        maxBuffer: MAX_OUTPUT_BYTES,
    });
}

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(tmpdir(), 'gridlift-'));
    process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

/** Returns the absolute paths of the files below `directory` whose names end in `suffix`. */
export function findFiles(directory, suffix) {
    return readdirSync(directory, { recursive: true })
        .filter((relativePath) => relativePath.endsWith(suffix))
        .map((relativePath) => path.join(directory, relativePath));
}

export function readText(...pathSegments) {
    return readFileSync(path.join(...pathSegments), 'utf8');
}

export function readJson(...pathSegments) {
    return JSON.parse(readText(...pathSegments));
}

/** Prints the result of one check. A failed check makes the process exit with code 1. */
export function reportCheck(description, hasPassed) {
    console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
    if (!hasPassed) {
        process.exitCode = 1;
    }
}

/** Checks that two lists of strings are equal, ignoring order, and prints both if they are not. */
export function reportListCheck(description, actualItems, expectedItems) {
    const [actual, expected] = [actualItems, expectedItems].map((items) =>
        items.toSorted().join(', '),
    );
    const details = actual === expected ? '' : `: expected [${expected}], found [${actual}]`;
    reportCheck(description + details, actual === expected);
}
