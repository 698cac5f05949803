import { getSum } from '../statistics.js';
import { areSimilarTexts, foldText, isTypedCell } from './textSimilarity.js';

const SIMILAR_CELL_SCORE = 0.5;
const MIN_ROW_SCORE = 0.6;
const MIN_MEAN_SCORE = 0.8;
/** One row is weak evidence of an overlap, so it must match almost exactly. */
const MIN_SINGLE_ROW_SCORE = 0.95;
/** The edge of a photo can cut through this many rows, which then match nothing. */
const MAX_CUT_ROW_COUNT = 1;
const NO_STEP = [0, 0];
/** [tableStep, pageStep] past a mismatch: a misread row, a deleted row, an inserted row. */
const RECOVERY_STEPS = [
    [1, 1],
    [0, 1],
    [1, 0],
];

const foldRows = (rows) => rows.map((cells) => cells.map((cell) => foldText(cell.text)));

/** Weights each column by its share of distinct values: equal ticks say less than equal names. */
function getColumnWeights(textRows) {
    return textRows[0].map(
        (_, col) => new Set(textRows.map((texts) => texts[col])).size / textRows.length,
    );
}

/** Returns `scoreRows(tableRow, pageRow)`, the 0–1 similarity of the rows at those indices. */
function createRowScorer(tableRows, pageRows) {
    const tableTexts = foldRows(tableRows);
    const pageTexts = foldRows(pageRows);
    const weights = getColumnWeights([...tableTexts, ...pageTexts]);
    return (tableRow, pageRow) => {
        if (tableRow >= tableRows.length || pageRow >= pageRows.length) return 0;
        let score = 0;
        let comparedWeight = 0;
        let typedWeight = 0;
        weights.forEach((weight, col) => {
            const tableText = tableTexts[tableRow][col];
            const pageText = pageTexts[pageRow][col];
            if (tableText === '' && pageText === '') return;
            if (tableText !== pageText && isTypedCell(tableRows[tableRow][col])) {
                typedWeight += weight;
                return;
            }
            comparedWeight += weight;
            if (tableText === pageText) score += weight;
            else if (areSimilarTexts(tableText, pageText)) score += weight * SIMILAR_CELL_SCORE;
        });
        // Corrected cells are ignored, unless they are most of the row.
        return score === 0 ? 0 : score / Math.max(comparedWeight, typedWeight);
    };
}

/** Follows matching rows from a pair of indices, stepping over one mismatch at a time. */
function traceOverlap(scoreRows, firstTableRow, firstPageRow) {
    const overlap = { pageIndices: [], scores: [], tableEnd: firstTableRow, pageEnd: firstPageRow };
    const isMatchAfter = ([tableStep, pageStep]) =>
        scoreRows(overlap.tableEnd + tableStep, overlap.pageEnd + pageStep) >= MIN_ROW_SCORE;

    let step = isMatchAfter(NO_STEP) ? NO_STEP : null;
    while (step) {
        const [tableStep, pageStep] = step;
        // A misread row between two matches is a repeat. A row that the table lacks is not.
        if (tableStep === 1 && pageStep === 1) overlap.pageIndices.push(overlap.pageEnd);
        overlap.pageIndices.push(overlap.pageEnd + pageStep);
        overlap.scores.push(scoreRows(overlap.tableEnd + tableStep, overlap.pageEnd + pageStep));
        overlap.tableEnd += tableStep + 1;
        overlap.pageEnd += pageStep + 1;
        step = [NO_STEP, ...RECOVERY_STEPS].find(isMatchAfter);
    }
    return overlap;
}

const sumScores = ({ scores }) => getSum(scores, (score) => score);

function hasEnoughEvidence(overlap, tableRowCount) {
    const { scores, pageIndices, tableEnd } = overlap;
    if (scores.length === 0) return false;
    if (scores.length === 1) {
        const isAtBoundary = tableEnd === tableRowCount && pageIndices[0] === 0;
        return isAtBoundary && scores[0] >= MIN_SINGLE_ROW_SCORE;
    }
    return (
        tableRowCount - tableEnd <= MAX_CUT_ROW_COUNT &&
        sumScores(overlap) / scores.length >= MIN_MEAN_SCORE
    );
}

/**
 * Returns the indices of the rows at the start of `pageRows` that repeat the end of `tableRows`.
 * Both are Cell[][] with the same columns.
 */
export function findRepeatedRows(tableRows, pageRows) {
    if (tableRows.length === 0 || pageRows.length === 0) return [];
    const scoreRows = createRowScorer(tableRows, pageRows);
    const overlaps = [];
    for (let pageRow = 0; pageRow <= MAX_CUT_ROW_COUNT; pageRow++) {
        for (let tableRow = 0; tableRow < tableRows.length; tableRow++) {
            overlaps.push(traceOverlap(scoreRows, tableRow, pageRow));
        }
    }
    const [bestOverlap] = overlaps
        .filter((overlap) => hasEnoughEvidence(overlap, tableRows.length))
        .sort((first, second) => sumScores(second) - sumScores(first));
    return bestOverlap?.pageIndices ?? [];
}
