import { CONFIDENCE_THRESHOLDS } from '../limits.js';
import { LETTERS } from './lookalikes.js';

/**
 * Recognisers differ in scale, so a cell is also flagged when its uncertainty (1 - confidence) is
 * `factor` times the sheet's median uncertainty and reaches a minimum. The minimum is lower for
 * words: one wrong letter barely moves a word's score, and no other rule can check it.
 */
const OUTLIER_RULES = {
    medium: { factor: 3, minWordUncertainty: 0.04, minFigureUncertainty: 0.15 },
    high: { factor: 2, minWordUncertainty: 0.02, minFigureUncertainty: 0.05 },
};
const WORD = new RegExp(`[${LETTERS}]{2}`);
/** Vision reports three confidence levels, and correct text often has the middle one. */
const MIN_LEVEL_COUNT = 6;
const BIN_COUNT = 1000;

/**
 * Returns the median confidence of the text that was read, or null if the recogniser reports too
 * few levels to rank cells. A corrected cell counts as 0, so that correcting an uncertain cell does
 * not raise the median and flag another.
 */
function getMedianConfidence(rows) {
    const histogram = new Uint16Array(BIN_COUNT + 1);
    let cellCount = 0;
    for (const cells of rows) {
        for (let col = 0; col < cells.length; col++) {
            const { confidence, bbox } = cells[col];
            if (confidence === null ? bbox !== null : confidence > 0) {
                histogram[Math.floor((confidence ?? 0) * BIN_COUNT)]++;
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

function getCutoff(threshold, median) {
    const fixedCutoff = CONFIDENCE_THRESHOLDS[threshold];
    const rule = OUTLIER_RULES[threshold];
    if (!rule || median === null) {
        return { word: fixedCutoff, figure: fixedCutoff };
    }
    const raiseCutoff = (minUncertainty) =>
        Math.max(fixedCutoff, 1 - Math.max(minUncertainty, rule.factor * (1 - median)));
    return {
        word: raiseCutoff(rule.minWordUncertainty),
        figure: raiseCutoff(rule.minFigureUncertainty),
    };
}

/** Returns, for each threshold name, the { word, figure } confidences below which to flag. */
export function getConfidenceCutoffs(rows) {
    const median = getMedianConfidence(rows);
    return {
        low: getCutoff('low', median),
        medium: getCutoff('medium', median),
        high: getCutoff('high', median),
    };
}

export function hasLowConfidence({ text, confidence }, cutoff) {
    if (confidence === null || confidence >= cutoff.word) {
        return false;
    }
    return confidence < cutoff.figure || WORD.test(text);
}
