import { visitSpans } from './quads.js';

const GREY_LEVEL_COUNT = 256;
/** The distance from a pixel to the background that it is compared with: text heights, pixels. */
const STROKE_RADIUS = 0.15;
const MIN_STROKE_RADIUS = 2;
/** A second sample, this many radii away, reaches beyond a bullet or a filled check box. */
const FAR_SAMPLE_FACTOR = 3;

/**
 * Returns the connected components of ink inside `quad` and outside `image.mask`, each as an array
 * of `{ index, contrast }`. Ink is a stroke, dark or light, that differs by `image.minContrast`
 * from the background on both sides, which a shadow or the border of a band does not.
 */
export function findInkComponents(image, quad) {
    const { pixels, mask, minContrast } = image;
    const spans = [];
    visitSpans(image, quad, (startIndex, endIndex) => spans.push({ startIndex, endIndex }));
    const background = getMedianLevel(image, spans);
    const radius = Math.max(MIN_STROKE_RADIUS, Math.round(STROKE_RADIUS * image.textSize));
    const inkByIndex = new Map();
    for (const { startIndex, endIndex } of spans) {
        for (let index = startIndex; index < endIndex; index++) {
            const darkness = background - pixels[index];
            if ((darkness < minContrast && darkness > -minContrast) || mask[index]) continue;
            const sign = darkness > 0 ? 1 : -1;
            const contrast = Math.max(
                measureStroke(image, index, sign, radius),
                measureStroke(image, index, sign, radius * image.width),
            );
            if (contrast >= minContrast) inkByIndex.set(index, { index, contrast });
        }
    }
    return extractComponents(inkByIndex, image.width);
}

function getMedianLevel({ pixels, mask }, spans) {
    const histogram = new Int32Array(GREY_LEVEL_COUNT);
    let pixelCount = 0;
    for (const { startIndex, endIndex } of spans) {
        for (let index = startIndex; index < endIndex; index++) {
            if (mask[index]) continue;
            histogram[pixels[index]]++;
            pixelCount++;
        }
    }
    let level = 0;
    for (let count = histogram[0]; count < pixelCount / 2; count += histogram[level]) level++;
    return level;
}

/** Returns the lesser contrast of the two sides, each sampled at `offset` and further out. */
function measureStroke(image, index, sign, offset) {
    return Math.min(
        Math.max(
            getContrast(image, index, sign, offset),
            getContrast(image, index, sign, FAR_SAMPLE_FACTOR * offset),
        ),
        Math.max(
            getContrast(image, index, sign, -offset),
            getContrast(image, index, sign, -FAR_SAMPLE_FACTOR * offset),
        ),
    );
}

function getContrast({ pixels, mask }, index, sign, offset) {
    const level = pixels[index + offset];
    // Paper between two dark rules or words would otherwise pass for a light stroke.
    if (level === undefined || (sign < 0 && mask[index + offset])) return 0;
    return sign * (level - pixels[index]);
}

/** Empties `inkByIndex` into 8-connected components. */
function extractComponents(inkByIndex, width) {
    const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
    const components = [];
    inkByIndex.forEach((seed) => {
        const component = [seed];
        inkByIndex.delete(seed.index);
        for (let visitedCount = 0; visitedCount < component.length; visitedCount++) {
            for (let direction = 0; direction < offsets.length; direction++) {
                const neighbour = inkByIndex.get(
                    component[visitedCount].index + offsets[direction],
                );
                if (neighbour === undefined) continue;
                inkByIndex.delete(neighbour.index);
                component.push(neighbour);
            }
        }
        components.push(component);
    });
    return components;
}
