import { MAX_CELL_LENGTH } from '../limits.js';
import { mergeCells } from '../mergeCells.js';
import { EMPTY_CELL } from '../table.js';
import { getColumnSpan, measurePage } from './pageGeometry.js';
import { foldText, isTypedCell } from './textSimilarity.js';

/** The content of a column is judged from this many cells, spread over its length. */
const CONTENT_SAMPLE_SIZE = 20;
/** The share of content similarity that comes from patterns; the rest comes from text length. */
const PATTERN_WEIGHT = 0.7;

/** Reduces '12 Mar 2026' to '^9 a 9$' and '1,204.50' to '^9,9.9$'. */
function getTextPattern(text) {
    return `^${text.replace(/\p{L}+(?: \p{L}+)*/gu, 'a').replace(/\d+/g, '9')}$`;
}

/** Returns the frequencies of the character pairs in the patterns, and the mean text length. */
function describeContent(cells) {
    const filledCells = cells.filter((cell) => cell.text !== '');
    if (filledCells.length === 0) return null;
    const stride = Math.ceil(filledCells.length / CONTENT_SAMPLE_SIZE);
    const texts = filledCells.filter((_, index) => index % stride === 0).map((cell) => cell.text);
    const pairShares = new Map();
    for (const pattern of texts.map(getTextPattern)) {
        const share = 1 / (texts.length * (pattern.length - 1));
        for (let index = 1; index < pattern.length; index++) {
            const pair = pattern.slice(index - 1, index + 1);
            pairShares.set(pair, (pairShares.get(pair) ?? 0) + share);
        }
    }
    return { pairShares, meanLength: texts.join('').length / texts.length };
}

/** Returns the 0–1 similarity of the `content` of two profiles. */
export function compareContent(first, second) {
    let commonShare = 0;
    first.pairShares.forEach((share, pair) => {
        commonShare += Math.min(share, second.pairShares.get(pair) ?? 0);
    });
    const lengthRatio =
        Math.min(first.meanLength, second.meanLength) /
        Math.max(first.meanLength, second.meanLength);
    return PATTERN_WEIGHT * commonShare + (1 - PATTERN_WEIGHT) * lengthRatio;
}

/** Returns the cell that merging `colCount` columns from `firstCol` would make of a row. */
export function mergeCellRange(cells, firstCol, colCount) {
    return cells.slice(firstCol, firstCol + colCount).reduce(mergeCells, EMPTY_CELL);
}

/**
 * Describes each column, and each run of up to `maxRunLength` adjacent columns as if merged.
 * `profiles[firstCol][runLength - 1]` is a profile, whose `header` is '' and whose `content` and
 * `span` are null when unknown. `headerIndex` is -1 when `rows` has no header.
 */
export function profileColumns(rows, headerIndex, maxRunLength) {
    const { getCellSpan, characterWidth } = measurePage(rows);
    const colCount = rows[0].length;

    function profileRun(firstCol, runLength) {
        const cells = rows.map((rowCells) => mergeCellRange(rowCells, firstCol, runLength));
        const headerCell = cells[headerIndex] ?? EMPTY_CELL;
        const bodyCells = cells.slice(headerIndex + 1);
        return {
            header: foldText(headerCell.text),
            isHeaderTyped: isTypedCell(headerCell),
            content: describeContent(bodyCells),
            span: getColumnSpan(bodyCells, getCellSpan) ?? getColumnSpan(cells, getCellSpan),
            isTooLong: cells.some((cell) => cell.text.length > MAX_CELL_LENGTH),
        };
    }

    const profiles = rows[0].map((_, firstCol) =>
        Array.from({ length: Math.min(maxRunLength, colCount - firstCol) }, (_, index) =>
            profileRun(firstCol, index + 1),
        ),
    );
    return { profiles, characterWidth, getCellSpan };
}
