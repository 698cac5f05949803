import { MAX_CELL_LENGTH, MAX_COL_COUNT, MAX_ROW_COUNT } from '../sheet/limits.js';
import { formatCount } from './formatCount.js';

/** Returns one sentence for each way in which `grid` differs from the photographed table. */
export function listGridNotices(grid) {
    const { isSingleColumn, droppedRowCount, droppedColCount, truncatedCellCount } = grid;
    return [
        isSingleColumn && 'No columns were found, so each line of text is one row.',
        droppedRowCount > 0 &&
            `${formatCount(droppedRowCount, 'row')} left out. A scan holds up to ${MAX_ROW_COUNT} rows.`,
        droppedColCount > 0 &&
            `${formatCount(droppedColCount, 'column')} left out. A scan holds up to ${MAX_COL_COUNT} columns.`,
        truncatedCellCount > 0 &&
            `${formatCount(truncatedCellCount, 'cell')} cut short at ${MAX_CELL_LENGTH} characters.`,
    ].filter(Boolean);
}
