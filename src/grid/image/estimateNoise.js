import { getQuantile } from '../../sheet/statistics.js';

const SAMPLE_COUNT = 1000;
const SAMPLE_LENGTH = 8;
/** Its multiples spread the samples evenly, whatever the image width. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
/** Even a dense table leaves this share of the samples on plain background. */
const BACKGROUND_QUANTILE = 0.3;

/** Returns the typical difference, in grey levels, between nearby pixels of plain background. */
export function estimateNoise({ width, pixels }) {
    const rowOffset = 2 * width;
    const lastStart = pixels.length - rowOffset - SAMPLE_LENGTH;
    const deviations = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
        const start = Math.floor(((sampleIndex * GOLDEN_RATIO) % 1) * lastStart);
        let squareSum = 0;
        for (let index = start; index < start + SAMPLE_LENGTH; index++) {
            const difference = pixels[index + rowOffset] - pixels[index];
            squareSum += difference * difference;
        }
        return Math.sqrt(squareSum / SAMPLE_LENGTH);
    });
    return getQuantile(deviations, BACKGROUND_QUANTILE);
}
