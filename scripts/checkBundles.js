// Exports the iOS and Android bundles to a temporary directory and checks their size and contents.
import { statSync } from 'node:fs';
import path from 'node:path';
import {
    createTemporaryDirectory,
    PROJECT_ROOT,
    readJson,
    readText,
    reportCheck,
    reportListCheck,
    runExpoTool,
} from './checkSupport.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_000_000;
const ICON_FONT_NAME = 'MaterialCommunityIcons';
/** Source map entries are relative to the project root and start with a slash. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench|scripts)\/|\/node_modules\/tesseract/;

/** The theme names each font after its file, such as DMSans_700Bold. */
function getThemeFontNames() {
    return readText(PROJECT_ROOT, 'src/styles/theme.js').match(/\b[A-Za-z]+_\d{3}[A-Za-z]+\b/g);
}

function checkSize(platform, bundlePath) {
    const { size } = statSync(bundlePath);
    reportCheck(
        `${platform}: ${size} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`,
        bundlePath.endsWith('.hbc') && size < MAX_BYTECODE_BYTES,
    );
}

function checkSources(platform, bundlePath) {
    const { sources } = readJson(`${bundlePath}.map`);
    reportCheck(
        `${platform}: the device adapters are bundled`,
        sources.includes('/src/api/deviceServices.js'),
    );
    reportListCheck(
        `${platform}: no development code is bundled`,
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
    );
}

/** Exported assets are named by their hash; the asset map gives the original names. */
function checkFonts(platform, assets, assetMap) {
    const fontNames = assets
        .filter(({ ext }) => ['ttf', 'otf'].includes(ext))
        .map((asset) => path.basename(asset.path))
        .map((hash) => Object.values(assetMap).find(({ fileHashes }) => fileHashes.includes(hash)))
        .map(({ name }) => name);
    reportListCheck(`${platform}: one icon font and the theme's text fonts`, fontNames, [
        ICON_FONT_NAME,
        ...getThemeFontNames(),
    ]);
}

const outputDirectory = createTemporaryDirectory();
const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const outputArguments = ['--output-dir', outputDirectory, '--source-maps', '--dump-assetmap'];
runExpoTool('expo', ['export', ...platformArguments, ...outputArguments], PROJECT_ROOT);

const { fileMetadata } = readJson(outputDirectory, 'metadata.json');
const assetMap = readJson(outputDirectory, 'assetmap.json');
for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    checkSize(platform, path.join(outputDirectory, bundle));
    checkSources(platform, path.join(outputDirectory, bundle));
    checkFonts(platform, assets, assetMap);
}
