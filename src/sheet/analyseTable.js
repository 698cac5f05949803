import { checkArithmetic } from './arithmetic/checkArithmetic.js';
import { analyseColumn } from './flags/analyseColumn.js';
import { collectFaults } from './flags/collectFaults.js';
import { getConfidenceCutoffs, hasLowConfidence } from './flags/confidence.js';
import { getColCount, getColumnCells, hasUnreadMarks } from './table.js';

const UNREAD_MARKS_FLAG = {
    reason: 'unreadMarks',
    message: 'There are marks here that could not be read',
    suggestion: null,
};
const LOW_CONFIDENCE_FLAG = {
    reason: 'lowConfidence',
    message: 'This was hard to read',
    suggestion: null,
};

function hasSameCells(column, rows, col) {
    if (column?.cells.length !== rows.length) {
        return false;
    }
    const { cells } = column;
    for (let row = 0; row < rows.length; row++) {
        if (cells[row] !== rows[row][col]) {
            return false;
        }
    }
    return true;
}

/** Analyses each column, reusing those of `previous` that have the same cells. */
function analyseColumns(table, previous) {
    const previousColumns = previous?.columns ?? [];
    const canReuse = previous?.table.headerRow === table.headerRow;
    const colCount = getColCount(table);
    const unusedColumns = new Set(canReuse ? previousColumns : []);
    return Array.from({ length: colCount }, (_, col) => {
        // A column edit moves the columns to its right by the change in the column count.
        const unchangedColumn = [col, col + previousColumns.length - colCount]
            .map((index) => previousColumns[index])
            .find((column) => unusedColumns.has(column) && hasSameCells(column, table.rows, col));
        unusedColumns.delete(unchangedColumn);
        return (
            unchangedColumn ??
            analyseColumn(getColumnCells(table, col), table.headerRow, previousColumns[col])
        );
    });
}

/**
 * Derives the flags of `table`. `previousAnalysis`, of any table, only saves work: the result is
 * the same without it. Read the result with the functions below and `columns[col].isNumeric`.
 */
export function analyseTable(table, previousAnalysis) {
    if (previousAnalysis?.table === table) {
        return previousAnalysis;
    }
    const columns = analyseColumns(table, previousAnalysis);
    const arithmetic = checkArithmetic(columns, previousAnalysis?.arithmetic);
    return {
        table,
        columns,
        arithmetic,
        faults: collectFaults(columns, arithmetic),
        cutoffs: getConfidenceCutoffs(table.rows),
    };
}

/**
 * Returns { reason, message, suggestion } if the cell needs review at `threshold` ('low', 'medium'
 * or 'high'), or null.
 */
export function getFlag(analysis, row, col, threshold) {
    const cell = analysis.table.rows[row][col];
    if (cell.reviewed) {
        return null;
    }
    const fault = analysis.faults[col].get(row);
    if (fault) {
        return fault;
    }
    if (!hasLowConfidence(cell, analysis.cutoffs[threshold])) {
        return null;
    }
    return hasUnreadMarks(cell) ? UNREAD_MARKS_FLAG : LOW_CONFIDENCE_FLAG;
}

/** Returns the { row, col } of each cell that is flagged at `threshold`, in reading order. */
export function listFlaggedCells(analysis, threshold) {
    const { table, faults, cutoffs } = analysis;
    const cutoff = cutoffs[threshold].word;
    const rowsWithFaults = new Set(faults.flatMap((faultsByRow) => [...faultsByRow.keys()]));
    const positions = [];
    table.rows.forEach((cells, row) => {
        const hasFaults = rowsWithFaults.has(row);
        for (let col = 0; col < cells.length; col++) {
            const isCandidate = hasFaults || (cells[col].confidence ?? 1) < cutoff;
            if (isCandidate && getFlag(analysis, row, col, threshold)) {
                positions.push({ row, col });
            }
        }
    });
    return positions;
}

/** Returns the number of flagged cells at each threshold. */
export function countFlags(analysis) {
    const positions = listFlaggedCells(analysis, 'high');
    const countAt = (threshold) =>
        positions.filter(({ row, col }) => getFlag(analysis, row, col, threshold)).length;
    return { low: countAt('low'), medium: countAt('medium'), high: positions.length };
}

/**
 * Returns the flagged cell after (`direction` 1) or before (-1) `from` in reading order, wrapping
 * at the end, or null if none is flagged. A null `from` gives the first or the last one.
 */
export function findFlaggedCell(analysis, threshold, from, direction) {
    const positions = listFlaggedCells(analysis, threshold);
    if (direction < 0) {
        positions.reverse();
    }
    const isBeyond = ({ row, col }) => (row - from.row || col - from.col) * direction > 0;
    return (from && positions.find(isBeyond)) ?? positions[0] ?? null;
}
