import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from '../../sheet/limits.js';

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

const isTooLong = (cell) => cell.text.length > MAX_CELL_LENGTH;

function truncateCell(cell) {
    if (!isTooLong(cell)) return cell;
    const text = cell.text.slice(0, MAX_CELL_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
    return { ...cell, text };
}

/** Cuts the grid to the size limits of a sheet, and counts what was cut. */
export function applyLimits(cells) {
    const keptCells = cells.slice(0, MAX_ROW_COUNT).map((row) => row.slice(0, MAX_COL_COUNT));
    return {
        rows: keptCells.map((row) => row.map(truncateCell)),
        droppedRowCount: cells.length - keptCells.length,
        droppedColCount: Math.max(0, (cells[0]?.length ?? 0) - MAX_COL_COUNT),
        truncatedCellCount: keptCells.flat().filter(isTooLong).length,
    };
}
