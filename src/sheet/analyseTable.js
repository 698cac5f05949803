import { CONFIDENCE_THRESHOLDS } from './limits.js';
import { parseNumber } from './numbers.js';
import { getColCount, hasUnreadMarks } from './table.js';

function analyseColumn(table, col) {
    const texts = table.rows.map((cells) => cells[col].text).filter(Boolean);
    return { isNumeric: texts.filter((text) => parseNumber(text, null)).length > texts.length / 2 };
}

export function analyseTable(table) {
    const columns = Array.from({ length: getColCount(table) }, (_, col) =>
        analyseColumn(table, col),
    );
    return { table, columns };
}

export function getFlag(analysis, row, col, threshold) {
    const cell = analysis.table.rows[row][col];
    if (cell.reviewed) {
        return null;
    }
    if (hasUnreadMarks(cell)) {
        return { reason: 'unreadMarks', message: 'Marks here could not be read', suggestion: null };
    }
    if (cell.confidence !== null && cell.confidence < CONFIDENCE_THRESHOLDS[threshold]) {
        return { reason: 'lowConfidence', message: 'This was hard to read', suggestion: null };
    }
    const suggestion = cell.text.replace(/O/g, '0');
    if (
        analysis.columns[col].isNumeric &&
        suggestion !== cell.text &&
        parseNumber(suggestion, null)
    ) {
        return {
            reason: 'letterInNumber',
            message: 'A letter O in a column of numbers',
            suggestion,
        };
    }
    return null;
}

export function listFlaggedCells(analysis, threshold) {
    return analysis.table.rows
        .flatMap((cells, row) => cells.map((_, col) => ({ row, col })))
        .filter(({ row, col }) => getFlag(analysis, row, col, threshold));
}

export function countFlags(analysis) {
    return {
        low: listFlaggedCells(analysis, 'low').length,
        medium: listFlaggedCells(analysis, 'medium').length,
        high: listFlaggedCells(analysis, 'high').length,
    };
}

/** Returns the flagged cell after (direction 1) or before (-1) `from` in reading order; wraps. */
export function findFlaggedCell(analysis, threshold, from, direction) {
    const positions = listFlaggedCells(analysis, threshold);
    if (direction < 0) {
        positions.reverse();
    }
    const isBeyond = ({ row, col }) => (row - from.row || col - from.col) * direction > 0;
    return (from && positions.find(isBeyond)) ?? positions[0] ?? null;
}
