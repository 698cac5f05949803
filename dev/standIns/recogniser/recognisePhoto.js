import { drawLevelled } from './canvas.js';
import { findPhrases, measurePhoto } from './findPhrases.js';
import { readPhrase, startWorker } from './readPhrase.js';

const WORKING_LETTER_HEIGHT = 24;
const MAX_WORKING_LONG_EDGE = 3200;
const MIN_CONFIDENCE = 0.35;
const MIN_SHORT_TEXT_CONFIDENCE = 0.75;
const MAX_OVERLAP_FRACTION = 0.4;
const LINE_PADDING_FRACTION = 0.15;

let workerPromise;

function summariseWords({ words, confidence }) {
    const text = words.map((word) => word.text).join(' ');
    const characterCount = text.replace(/[^\p{L}\p{N}]/gu, '').length;
    return { words, text, confidence, characterCount };
}

/** Texture reads as one or two doubtful letters, so those need more confidence. */
function isPlausibleText({ text, confidence, characterCount }) {
    const isShortWord = characterCount <= 2 && !/\d/.test(text);
    const minConfidence = isShortWord ? MIN_SHORT_TEXT_CONFIDENCE : MIN_CONFIDENCE;
    return characterCount > 0 && confidence >= minConfidence;
}

function isCoveredBy(box, other) {
    const width = Math.min(box.right, other.right) - Math.max(box.left, other.left);
    const height = Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top);
    return width > 0 && width * height > box.width * box.height * MAX_OVERLAP_FRACTION;
}

/** Reads the largest phrases first and skips those inside them, such as the holes of letters. */
async function readPhrases(phrases) {
    workerPromise ??= startWorker();
    const worker = await workerPromise;
    const results = [];
    for (const phrase of phrases.toSorted((a, b) => b.width * b.height - a.width * a.height)) {
        if (!results.some((result) => isCoveredBy(phrase, result))) {
            const summary = summariseWords(await readPhrase(worker, phrase));
            if (isPlausibleText(summary)) {
                results.push({ ...phrase, ...summary });
            }
        }
    }
    return results.sort((a, b) => a.top - b.top);
}

function getBoundingBox(points) {
    const x = Math.min(...points.map((point) => point.x));
    const y = Math.min(...points.map((point) => point.y));
    const w = Math.max(...points.map((point) => point.x)) - x;
    const h = Math.max(...points.map((point) => point.y)) - y;
    return { x, y, w, h };
}

/** Converts a phrase to a RecognisedLine, padded as the phones' recognisers pad theirs. */
function createLine(phrase, toImagePoint) {
    const top = phrase.top - phrase.letterHeight * LINE_PADDING_FRACTION;
    const bottom = phrase.bottom + phrase.letterHeight * LINE_PADDING_FRACTION;
    const getCorners = ({ left, right }) => [
        toImagePoint(left, top),
        toImagePoint(right, top),
        toImagePoint(right, bottom),
        toImagePoint(left, bottom),
    ];
    const describeSpan = (span) => ({
        text: span.text,
        confidence: span.confidence,
        bbox: getBoundingBox(getCorners(span)),
    });
    return {
        ...describeSpan(phrase),
        corners: getCorners(phrase),
        words: phrase.words.map(describeSpan),
    };
}

/**
 * Reads the photo at `imageUri` into RecognisedLine objects.
 *
 * Tesseract's page layout analysis skips short cells and fails on ruled, tilted or shaded tables.
 * So this levels the photo, locates each phrase itself, and has Tesseract read one at a time.
 */
export async function recognisePhoto(imageUri) {
    const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
    const textMetrics = measurePhoto(bitmap);
    if (!textMetrics) {
        return [];
    }
    const { letterHeight, angle } = textMetrics;
    const scale = Math.min(
        WORKING_LETTER_HEIGHT / letterHeight,
        MAX_WORKING_LONG_EDGE / Math.max(bitmap.width, bitmap.height),
    );
    const { canvas, toImagePoint } = drawLevelled(bitmap, scale, angle);
    const phrases = await readPhrases(findPhrases(canvas, letterHeight * scale));
    return phrases.map((phrase) => createLine(phrase, toImagePoint));
}
