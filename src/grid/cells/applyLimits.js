import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from '../../sheet/limits.js';
import { truncateToLength } from '../../sheet/truncateToLength.js';

const isTooLong = (cell) => cell.text.length > MAX_CELL_LENGTH;

function truncateCell(cell) {
    return isTooLong(cell) ? { ...cell, text: truncateToLength(cell.text, MAX_CELL_LENGTH) } : cell;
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
