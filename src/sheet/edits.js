import { getEditRestriction } from './editRestrictions.js';
import { mergeCells } from './mergeCells.js';
import { splitColumn } from './splitColumn.js';
import { EMPTY_CELL, getColCount, getColumnCells, isBlankCell } from './table.js';

export { getEditRestriction };

/** Returns a copy of `items` with `deleteCount` items at `index` replaced by `newItems`. */
function spliceItems(items, index, deleteCount, ...newItems) {
    const copy = items.slice();
    copy.splice(index, deleteCount, ...newItems);
    return copy;
}

function spliceRows(table, row, deleteCount, ...newRows) {
    return { ...table, rows: spliceItems(table.rows, row, deleteCount, ...newRows) };
}

function mapRows(table, transformRow) {
    return { ...table, rows: table.rows.map(transformRow) };
}

function editCell(table, { row, col, text }) {
    const cell = table.rows[row][col];
    const isUnchanged = text === cell.text;
    if (isUnchanged && cell.reviewed) {
        return table;
    }
    const confidence = isUnchanged ? cell.confidence : null;
    const editedCell = { ...cell, text, confidence, reviewed: true };
    return spliceRows(table, row, 1, spliceItems(table.rows[row], col, 1, editedCell));
}

function insertRow(table, { row }) {
    return spliceRows(table, row, 0, new Array(getColCount(table)).fill(EMPTY_CELL));
}

function insertCol(table, { col }) {
    return mapRows(table, (cells) => spliceItems(cells, col, 0, EMPTY_CELL));
}

function mergeCols(table, { col }) {
    return mapRows(table, (cells) =>
        spliceItems(cells, col, 2, mergeCells(cells[col], cells[col + 1])),
    );
}

function mergeRows(table, { row }) {
    const cells = table.rows[row - 1].map((cell, col) => mergeCells(cell, table.rows[row][col]));
    return spliceRows(table, row - 1, 2, cells);
}

function splitCol(table, { col }) {
    const cellPairs = splitColumn(getColumnCells(table, col), table.headerRow);
    return mapRows(table, (cells, row) => spliceItems(cells, col, 1, ...cellPairs[row]));
}

/** Removes the nearest blank cell at or before `col`, so the cells after it move left. */
function shiftRowLeft(table, row, col) {
    const cells = table.rows[row];
    const gapCol = cells
        .slice(0, col + 1)
        .map(isBlankCell)
        .lastIndexOf(true);
    return spliceRows(table, row, 1, [...spliceItems(cells, gapCol, 1), EMPTY_CELL]);
}

/** Inserts a blank cell at `col`. The table gains a column if the row's last cell is in use. */
function shiftRowRight(table, row, col) {
    const colCount = getColCount(table);
    const hasBlankLastCell = isBlankCell(table.rows[row][colCount - 1]);
    const target = hasBlankLastCell ? table : insertCol(table, { col: colCount });
    return spliceRows(
        target,
        row,
        1,
        spliceItems(target.rows[row].slice(0, -1), col, 0, EMPTY_CELL),
    );
}

function shiftRow(table, { row, direction, col = 0 }) {
    return direction === 'left' ? shiftRowLeft(table, row, col) : shiftRowRight(table, row, col);
}

function confirmCol(table, { col }) {
    const isConfirmed = (cells) => cells[col].reviewed || isBlankCell(cells[col]);
    if (table.rows.every(isConfirmed)) {
        return table;
    }
    return mapRows(table, (cells) =>
        isConfirmed(cells) ? cells : spliceItems(cells, col, 1, { ...cells[col], reviewed: true }),
    );
}

/** Maps each edit type to its operation. An insert's index is that of the new row or column. */
const OPERATIONS = {
    cellEdit: editCell,
    rowInsert: insertRow,
    rowDelete: (table, { row }) => spliceRows(table, row, 1),
    colInsert: insertCol,
    colDelete: (table, { col }) => mapRows(table, (cells) => spliceItems(cells, col, 1)),
    merge: mergeCols,
    rowMerge: mergeRows,
    colSplit: splitCol,
    rowShift: shiftRow,
    colConfirm: confirmCol,
    headerToggle: (table) => ({ ...table, headerRow: !table.headerRow }),
    tableReplace: (table, payload) => payload.table,
};

/**
 * Returns the table after `edit`, which is { type, payload }, or the same table if nothing changes.
 * Throws if getEditRestriction gives a reason, so callers check that first.
 */
export function applyEdit(table, edit) {
    const applyOperation = OPERATIONS[edit.type];
    if (!applyOperation) {
        throw new Error(`Unknown edit.type: ${edit.type}`);
    }
    const restriction = getEditRestriction(table, edit);
    if (restriction) {
        throw new Error(`Edit of type ${edit.type} is restricted: ${restriction}`);
    }
    return applyOperation(table, edit.payload);
}
