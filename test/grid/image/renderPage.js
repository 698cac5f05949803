/** Renders generated photos of a table. Page coordinates are pixels before any distortion. */

import { createRandom } from '../../../bench/speed/generators.js';

// Globals are slow to read in Jest's sandbox, and these are read for every sample.
const { floor, round } = Math;

const IMAGE_EDGE = 400;
const CENTRE = IMAGE_EDGE / 2;
const SUBPIXEL_OFFSETS = [0.125, 0.375, 0.625, 0.875];
const TEXT_HEIGHT = 14;
const LETTER_PITCH = 7;
const PAPER = 220;
const INK = 40;

/** The boundaries of a table of 5 rows and 3 columns. */
export const ROW_EDGES = [130, 158, 186, 214, 242, 270];
export const COLUMN_EDGES = [65, 155, 245, 335];

export const createRectangle = (x, y, w, h, level = INK) => ({ x, y, w, h, level });

export function createHorizontalRule(y, { thickness = 1, level, start = 65, end = 335 } = {}) {
    return createRectangle(start, y - thickness / 2, end - start, thickness, level);
}

function createVerticalRule(x, { thickness = 1, level } = {}) {
    return createRectangle(x - thickness / 2, 130, thickness, 140, level);
}

export const createRules = (options) => [
    ...ROW_EDGES.map((y) => createHorizontalRule(y, options)),
    ...COLUMN_EDGES.map((x) => createVerticalRule(x, options)),
];

export function getCellBox(row, col) {
    return { x: COLUMN_EDGES[col], y: ROW_EDGES[row], w: 90, h: 28 };
}

/** Returns the box and the strokes of a word of letters shaped like L, whose feet line up. */
export function createWord(row, col, { level, letterCount = 9 } = {}) {
    const x = COLUMN_EDGES[col] + 6;
    const y = ROW_EDGES[row] + 7;
    return {
        box: { x, y, w: letterCount * LETTER_PITCH, h: TEXT_HEIGHT },
        strokes: Array.from({ length: letterCount }, (_, index) => [
            createRectangle(x + index * LETTER_PITCH + 1, y + 2, 1.5, 10, level),
            createRectangle(x + index * LETTER_PITCH + 1, y + 10.5, 4.5, 1.5, level),
        ]).flat(),
    };
}

export function createWords({ level, isSkipped = () => false } = {}) {
    return [0, 1, 2, 3, 4].flatMap((row) =>
        [0, 1, 2].flatMap((col) => (isSkipped(row, col) ? [] : createWord(row, col, { level }))),
    );
}

/** Returns the mappings between page coordinates and normalised image coordinates. */
function createProjection({ angle = 0, keystone = 0, curl = 0 }) {
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const getSag = (x) => (curl * x * x) / (CENTRE * CENTRE);
    return {
        toImage(pageX, pageY) {
            const y = pageY - CENTRE + getSag(pageX - CENTRE);
            const x = (pageX - CENTRE) * (1 + (keystone * y) / CENTRE);
            return {
                x: 0.5 + (x * cos - y * sin) / IMAGE_EDGE,
                y: 0.5 + (x * sin + y * cos) / IMAGE_EDGE,
            };
        },
        toPage(point) {
            const dx = (point.x - 0.5) * IMAGE_EDGE;
            const dy = (point.y - 0.5) * IMAGE_EDGE;
            const y = dy * cos - dx * sin;
            const x = (dx * cos + dy * sin) / (1 + (keystone * y) / CENTRE);
            return { x: x + CENTRE, y: y - getSag(x) + CENTRE };
        },
    };
}

/** Paints `rectangles` at four samples a pixel each way; returns `getLevel(pagePoint)`. */
function paintPage(rectangles, paperLevel) {
    const scale = SUBPIXEL_OFFSETS.length;
    const toSample = (position) => round(position * scale);
    const edge = toSample(IMAGE_EDGE);
    const samples = new Uint8Array(edge * edge).fill(paperLevel);
    for (const { x, y, w, h, level } of rectangles) {
        for (let row = toSample(y); row < toSample(y + h); row++) {
            samples.fill(level, row * edge + toSample(x), row * edge + toSample(x + w));
        }
    }
    return ({ x, y }) =>
        x < 0 || x >= IMAGE_EDGE
            ? paperLevel
            : (samples[floor(y * scale) * edge + floor(x * scale)] ?? paperLevel);
}

/**
 * Returns `greyImage`, the `textLayout` of `words`, and the mappings `toPage` and `toQuad`.
 * `getIllumination` maps a normalised point to a factor; `zoom` multiplies the image size;
 * `blur` widens the area that a pixel averages.
 */
export function renderPage({
    shapes = [],
    words = createWords(),
    paperLevel = PAPER,
    noiseAmplitude = 2,
    getIllumination = () => 1,
    zoom = 1,
    blur = 1,
    ...distortion
} = {}) {
    const { toImage, toPage } = createProjection(distortion);
    const getLevel = paintPage([...shapes, ...words.flatMap((word) => word.strokes)], paperLevel);
    const offsets = SUBPIXEL_OFFSETS.map((offset) => 0.5 + blur * (offset - 0.5));
    const sampleCount = offsets.length * offsets.length;
    const random = createRandom(1);
    const edge = round(zoom * IMAGE_EDGE);
    const pixels = new Uint8Array(edge * edge).map((_, index) => {
        const x = index % edge;
        const y = (index - x) / edge;
        let sum = 0;
        for (const dy of offsets) {
            for (const dx of offsets)
                sum += getLevel(toPage({ x: (x + dx) / edge, y: (y + dy) / edge }));
        }
        const level = (sum / sampleCount) * getIllumination({ x: x / edge, y: y / edge });
        return round(level + noiseAmplitude * (2 * random() - 1));
    });
    const toQuad = ({ x, y, w, h }) => [
        toImage(x, y),
        toImage(x + w, y),
        toImage(x + w, y + h),
        toImage(x, y + h),
    ];
    return {
        greyImage: { width: edge, height: edge, pixels },
        textLayout: {
            textHeight: TEXT_HEIGHT / IMAGE_EDGE,
            angle: distortion.angle ?? 0,
            textBoxes: words.map(({ box }) => toQuad(box)),
        },
        toPage,
        toQuad,
    };
}

/** Halves the light along a soft diagonal border through the middle of the image. */
export const getShadowIllumination = ({ x, y }) => 0.75 + 0.25 * Math.tanh(40 * (x + y - 1));

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
