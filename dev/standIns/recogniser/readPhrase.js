import { createWorker, OEM, PSM } from 'tesseract.js';

import { readGreyImage } from './canvas.js';

const FILES_URL = new URL('/tesseract', window.location.href).href;
const LINE_HEIGHT = 32;
const MARGIN = 12;
const PADDING_FRACTION = 0.12;
const INK_QUANTILE = 0.04;
const PAPER_QUANTILE = 0.7;
const MAX_GREY = 255;
const STRETCHES = [1.1, 1.6];
const SUFFICIENT_CONFIDENCE = 0.9;
const RULE_REMNANT_PATTERN = /^[|_]+|[|_]+$/g;

/** Starts a Tesseract worker that reads single lines and loads its files from this origin. */
export async function startWorker() {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
        workerPath: `${FILES_URL}/worker.min.js`,
        corePath: FILES_URL,
        langPath: FILES_URL,
        cacheMethod: 'none',
    });
    await worker.setParameters({
        tessedit_pageseg_mode: PSM.SINGLE_LINE,
        tessedit_do_invert: '0',
        user_defined_dpi: '300',
    });
    return worker;
}

/** Encodes `greyImage` as a PGM file of black text on white, with a margin. */
function encodeLine({ width, height, pixels }) {
    const sortedValues = pixels.slice().sort();
    const ink = sortedValues[Math.floor(pixels.length * INK_QUANTILE)];
    const paper = sortedValues[Math.floor(pixels.length * PAPER_QUANTILE)];
    const gain = MAX_GREY / Math.max(paper - ink, 1);

    const outputWidth = width + 2 * MARGIN;
    const outputHeight = height + 2 * MARGIN;
    const output = new Uint8ClampedArray(outputWidth * outputHeight).fill(MAX_GREY);
    for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
            output[(y + MARGIN) * outputWidth + x + MARGIN] = (pixels[y * width + x] - ink) * gain;
        }
    }
    return new Blob([`P5 ${outputWidth} ${outputHeight} ${MAX_GREY}\n`, output]);
}

/** Reads `phrase`, widened by `stretch`, into words of { text, confidence, left, right }. */
async function readWords(worker, phrase, stretch) {
    const padding = phrase.letterHeight * PADDING_FRACTION;
    const scale = LINE_HEIGHT / phrase.letterHeight;
    const lineCanvas = new OffscreenCanvas(
        Math.ceil((phrase.width + 2 * padding) * scale * stretch),
        Math.ceil((phrase.height + 2 * padding) * scale),
    );
    const context = lineCanvas.getContext('2d', { willReadFrequently: true });
    context.scale(scale * stretch, scale);
    context.drawImage(phrase.canvas, padding - phrase.left, padding - phrase.top);

    const image = encodeLine(readGreyImage(lineCanvas));
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    const toCanvasX = (x) => phrase.left - padding + (x - MARGIN) / (scale * stretch);
    return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => line.words)
        .map(({ text, confidence, bbox }) => ({
            text: text.replace(RULE_REMNANT_PATTERN, ''),
            confidence: confidence / 100,
            left: Math.max(toCanvasX(bbox.x0), phrase.left),
            right: Math.min(toCanvasX(bbox.x1), phrase.right),
        }))
        .filter(({ text }) => text !== '');
}

/**
 * Returns the `words` in `phrase` and their mean `confidence`. Tesseract drops
 * points and spaces in condensed type, so a doubtful phrase is read again, wider.
 */
export async function readPhrase(worker, phrase) {
    let best = { words: [], confidence: 0 };
    for (const stretch of STRETCHES) {
        const words = await readWords(worker, phrase, stretch);
        const confidence = words.reduce((sum, word) => sum + word.confidence / words.length, 0);
        if (confidence > best.confidence) {
            best = { words, confidence };
        }
        if (best.confidence >= SUFFICIENT_CONFIDENCE) {
            break;
        }
    }
    return best;
}
