import { getPixelIndex, STRIP_WIDTH } from './scan.js';

/** The least contrast of an edge point: in grey levels, and as a multiple of the noise. */
const MIN_CONTRAST = 2.5;
const MIN_CONTRAST_TO_NOISE = 1.4;
/** The variance that noise explains, as a multiple of its square. */
const NOISE_VARIANCE_FACTOR = 1.5;
const MAX_ROUGHNESS = 0.8;
/** Relative to the squared contrast. A steeper trend is the end of a stroke, such as a 1. */
const MAX_DRIFT_VARIANCE = 0.08;
/** The sum of the squared distances of a strip's pixels from its middle. */
const POSITION_SQUARE_SUM = (STRIP_WIDTH ** 3 - STRIP_WIDTH) / 12;
/** A printed edge loses half its gradient within this many pixels; a shadow's border does not. */
const MAX_EDGE_RADIUS = 3;

/**
 * Returns, for each strip of `scan`, the points where the brightness changes across the strip:
 * `{ stripIndex, across, sign, contrast, roughness }`. A thin rule of any colour gives two points
 * of opposite sign, and the border of a shaded band gives one.
 */
export function findEdgePoints({ pixels, noise }, scan) {
    // Offsets from the middle of a strip to its pixels, following the slope of the lines.
    const offsets = Array.from({ length: STRIP_WIDTH }, (_, index) => {
        const along = index - (STRIP_WIDTH >> 1);
        return along * scan.alongStride + Math.round(along * scan.slope) * scan.acrossStride;
    });
    const margin = Math.round((STRIP_WIDTH >> 1) * Math.abs(scan.slope));
    return Array.from({ length: scan.stripCount }, (_, stripIndex) => {
        const origin = getPixelIndex(scan, stripIndex, 0);
        const strip = { pixels, noise, offsets, margin, origin, stripIndex };
        return findPeaks(strip, scan, computeGradients(strip, scan));
    });
}

/** Returns the central difference at each position across the strip, summed over its width. */
function computeGradients({ pixels, offsets, margin, origin }, { acrossLength, acrossStride }) {
    const gradients = new Int16Array(acrossLength);
    // The sum is unrolled for STRIP_WIDTH pixels, because this loop reads the whole image.
    const [a, b, c, d, e] = offsets;
    let previousSum = 0;
    let earlierSum = 0;
    for (let across = margin; across < acrossLength - margin; across++) {
        const index = origin + across * acrossStride;
        const sum =
            pixels[index + a] +
            pixels[index + b] +
            pixels[index + c] +
            pixels[index + d] +
            pixels[index + e];
        if (across >= margin + 2) gradients[across - 1] = sum - earlierSum;
        earlierSum = previousSum;
        previousSum = sum;
    }
    return gradients;
}

function findPeaks(strip, { acrossLength, acrossStride }, gradients) {
    const minPeak = STRIP_WIDTH * Math.max(MIN_CONTRAST, MIN_CONTRAST_TO_NOISE * strip.noise);
    const points = [];
    for (let across = 1; across < acrossLength - 1; across++) {
        const gradient = gradients[across];
        if (gradient < minPeak && gradient > -minPeak) continue;
        const sign = gradient > 0 ? 1 : -1;
        const peak = sign * gradient;
        const before = sign * gradients[across - 1];
        const after = sign * gradients[across + 1];
        if (peak < before || peak <= after) continue;
        if (isGradual(gradients, across)) continue;
        const contrast = peak / STRIP_WIDTH;
        const roughness = measureRoughness(strip, across, acrossStride, contrast);
        if (roughness > MAX_ROUGHNESS) continue;
        const subpixelOffset = (after - before) / (2 * (2 * peak - before - after));
        points.push({
            stripIndex: strip.stripIndex,
            across: across + 0.5 + subpixelOffset,
            sign,
            contrast,
            roughness,
        });
    }
    return points;
}

function isGradual(gradients, across) {
    return (
        gradients[across - MAX_EDGE_RADIUS] / gradients[across] > 0.5 &&
        gradients[across + MAX_EDGE_RADIUS] / gradients[across] > 0.5
    );
}

/**
 * Returns the standard deviation of the contrast along the strip, less the noise, relative to its
 * mean: near 0 on a rule, and high on the top or the baseline of letters. A mild linear trend is
 * left out, because a sharp, tilted rule drifts between the rows of pixels.
 */
function measureRoughness({ pixels, noise, offsets, origin }, across, acrossStride, contrast) {
    const centreIndex = origin + across * acrossStride;
    let squareSum = 0;
    let trend = 0;
    for (let offsetIndex = 0; offsetIndex < STRIP_WIDTH; offsetIndex++) {
        const index = centreIndex + offsets[offsetIndex];
        const difference = pixels[index + acrossStride] - pixels[index - acrossStride];
        squareSum += difference * difference;
        trend += difference * (offsetIndex - (STRIP_WIDTH >> 1));
    }
    const trendVariance = (trend * trend) / (POSITION_SQUARE_SUM * STRIP_WIDTH);
    const driftVariance = Math.min(trendVariance, MAX_DRIFT_VARIANCE * contrast * contrast);
    const variance = squareSum / STRIP_WIDTH - contrast * contrast - driftVariance;
    const excessVariance = variance - NOISE_VARIANCE_FACTOR * noise * noise;
    return excessVariance > 0 ? Math.sqrt(excessVariance) / contrast : 0;
}
