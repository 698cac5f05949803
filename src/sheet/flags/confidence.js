import { CONFIDENCE_THRESHOLDS } from '../limits.js';

/**
 * Recognisers differ in scale, so a cell is also doubtful when its doubt (1 - confidence) is
 * `factor` times the sheet's median doubt and at least `minDoubt`.
 */
const OUTLIER_RULES = {
    medium: { factor: 4, minDoubt: 0.05 },
    high: { factor: 3, minDoubt: 0.03 },
};
/** Vision reports three confidence levels, and correct text often has the middle one. */
const MIN_LEVEL_COUNT = 6;
const BIN_COUNT = 1000;

/**
 * Returns the median confidence, or null if the recogniser reports too few levels to rank cells.
 * A corrected cell counts as confidence 0, so correcting a doubtful cell leaves the median as it is.
 */
function getMedianConfidence(rows) {
    const histogram = new Uint16Array(BIN_COUNT + 1);
    let cellCount = 0;
    for (const cells of rows) {
        for (let col = 0; col < cells.length; col++) {
            const { confidence, bbox } = cells[col];
            if (confidence !== null || bbox !== null) {
                histogram[(confidence * BIN_COUNT) | 0]++;
                cellCount++;
            }
        }
    }
    let levelCount = 0;
    let medianBin = 0;
    let lowerCount = 0;
    for (let bin = 0; bin <= BIN_COUNT; bin++) {
        if (histogram[bin] > 0) {
            levelCount++;
            medianBin = lowerCount <= cellCount / 2 ? bin : medianBin;
            lowerCount += histogram[bin];
        }
    }
    return levelCount >= MIN_LEVEL_COUNT ? medianBin / BIN_COUNT : null;
}

/** Returns, for each threshold name, the confidence below which a cell of `rows` is flagged. */
export function getConfidenceCutoffs(rows) {
    const median = getMedianConfidence(rows);
    const cutoffs = { ...CONFIDENCE_THRESHOLDS };
    if (median !== null) {
        Object.entries(OUTLIER_RULES).forEach(([threshold, { factor, minDoubt }]) => {
            const outlierCutoff = 1 - Math.max(minDoubt, factor * (1 - median));
            cutoffs[threshold] = Math.max(cutoffs[threshold], outlierCutoff);
        });
    }
    return cutoffs;
}
