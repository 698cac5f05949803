/** Returns the only index at which the arrays differ by reference, or -1. */
function findOnlyDifference(first, second) {
    if (first.length !== second.length) return -1;
    const indices = first.flatMap((item, index) => (item === second[index] ? [] : [index]));
    return indices.length === 1 ? indices[0] : -1;
}

/**
 * Returns `{ row, col }` if the tables differ in exactly one cell, or null. Edits share unchanged
 * rows, so this compares the cells of one row only.
 */
export function findChangedCell(previousTable, table) {
    if (previousTable.headerRow !== table.headerRow) return null;
    const row = findOnlyDifference(previousTable.rows, table.rows);
    if (row < 0) return null;
    const col = findOnlyDifference(previousTable.rows[row], table.rows[row]);
    return col < 0 ? null : { row, col };
}
