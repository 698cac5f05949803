import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../public/tesseract', import.meta.url));

// The worker loads the one core that matches the browser's WebAssembly features.
const MODULE_PATHS = [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies the files that tesseract.js would otherwise download from a CDN into dev/public. */
export async function copyTesseractFiles() {
    const require = createRequire(import.meta.url);
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const modulePath of MODULE_PATHS) {
        const outputPath = path.join(OUTPUT_DIRECTORY, path.basename(modulePath));
        await copyFile(require.resolve(modulePath), outputPath);
    }
}
