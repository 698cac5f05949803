import {
    CONFIDENCE_THRESHOLDS,
    MAX_CELL_LENGTH,
    MAX_COL_COUNT,
    MAX_ROW_COUNT,
} from '../sheet/limits.js';
import { formatCount } from './formatCount.js';

const MAX_DOUBTFUL_SHARE = 0.4;

/** Tests whether more than MAX_DOUBTFUL_SHARE of the filled cells are doubtful or unread. */
function isMostlyIllegible({ rows }) {
    const filledCells = rows.flat().filter((cell) => cell.confidence !== null);
    const doubtfulCells = filledCells.filter(
        (cell) => cell.confidence < CONFIDENCE_THRESHOLDS.medium,
    );
    return doubtfulCells.length > MAX_DOUBTFUL_SHARE * filledCells.length;
}

/** Returns one sentence for each way in which `grid` differs from the photographed table. */
export function listGridNotices(grid) {
    const { isSingleColumn, droppedRowCount, droppedColCount, truncatedCellCount } = grid;
    return [
        isMostlyIllegible(grid) &&
            'Much of this photo was hard to read. If it is sideways, blurred or dim, scan it again.',
        isSingleColumn && 'No columns were found, so each line of text is one row.',
        droppedRowCount > 0 &&
            `${formatCount(droppedRowCount, 'row')} left out. A scan holds up to ${MAX_ROW_COUNT} rows.`,
        droppedColCount > 0 &&
            `${formatCount(droppedColCount, 'column')} left out. A scan holds up to ${MAX_COL_COUNT} columns.`,
        truncatedCellCount > 0 &&
            `${formatCount(truncatedCellCount, 'cell')} cut short at ${MAX_CELL_LENGTH} characters.`,
    ].filter(Boolean);
}
