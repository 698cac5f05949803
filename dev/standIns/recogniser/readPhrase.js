import { createWorker, OEM, PSM } from 'tesseract.js';

import { readGreyImage } from './canvas.js';

const FILES_URL = new URL('/tesseract', window.location.href).href;
const LINE_HEIGHT = 32;
const MARGIN = 12;
const PADDING_FRACTION = 0.1;
const INK_QUANTILE = 0.04;
const PAPER_QUANTILE = 0.7;
const MAX_GREY = 255;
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
function encodeLine({ width, height, pixels }, polarity) {
    const values = polarity > 0 ? pixels : pixels.map((value) => MAX_GREY - value);
    const sortedValues = values.slice().sort();
    const ink = sortedValues[Math.floor(values.length * INK_QUANTILE)];
    const paper = sortedValues[Math.floor(values.length * PAPER_QUANTILE)];
    const gain = MAX_GREY / Math.max(paper - ink, 1);

    const outputWidth = width + 2 * MARGIN;
    const outputHeight = height + 2 * MARGIN;
    const output = new Uint8ClampedArray(outputWidth * outputHeight).fill(MAX_GREY);
    for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
            output[(y + MARGIN) * outputWidth + x + MARGIN] = (values[y * width + x] - ink) * gain;
        }
    }
    return new Blob([`P5 ${outputWidth} ${outputHeight} ${MAX_GREY}\n`, output]);
}

/** Returns the words in `phrase`, a box of `canvas`, as { text, confidence, left, right }. */
export async function readPhrase(worker, canvas, phrase) {
    const padding = phrase.letterHeight * PADDING_FRACTION;
    const scale = LINE_HEIGHT / phrase.letterHeight;
    const lineCanvas = new OffscreenCanvas(
        Math.ceil((phrase.width + 2 * padding) * scale),
        Math.ceil((phrase.height + 2 * padding) * scale),
    );
    const context = lineCanvas.getContext('2d', { willReadFrequently: true });
    context.scale(scale, scale);
    context.drawImage(canvas, padding - phrase.left, padding - phrase.top);

    const image = encodeLine(readGreyImage(lineCanvas), phrase.polarity);
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });
    const toCanvasX = (x) => phrase.left - padding + (x - MARGIN) / scale;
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
