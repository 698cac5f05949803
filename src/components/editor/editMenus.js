/**
 * The contents of the row, column and merge menus: `{ title, items }`. An item is
 * `{ label, icon, edit, selection, isDestructive? }`, where `selection` applies after the edit.
 */
import { getEditRestriction } from '../../sheet/edits.js';
import {
    appendHeaderText,
    formatCellAddress,
    formatColumnLetter,
    getHeaderText,
} from './cellNames.js';

const selectRow = (row) => ({ row, col: null });
const selectColumn = (col) => ({ row: null, col });

function createRowMergeItem(row) {
    return {
        label: 'Merge into row above',
        icon: 'arrow-collapse-up',
        edit: { type: 'rowMerge', payload: { row } },
        selection: selectRow(row - 1),
    };
}

function createColumnMergeItem(label, icon, col) {
    return { label, icon, edit: { type: 'merge', payload: { col } }, selection: selectColumn(col) };
}

const createRightMergeItem = (col) =>
    createColumnMergeItem('Merge with column on the right', 'arrow-collapse-right', col);

/** With a cell selected, the shift starts at that cell; with a row, at its first cell. */
function createShiftItem(direction, selection) {
    const { row, col } = selection;
    const origin = col === null ? '' : ` from ${formatCellAddress(selection)}`;
    return {
        label: `Shift cells ${direction}${origin}`,
        icon: `arrow-${direction}`,
        edit: { type: 'rowShift', payload: { row, direction, col: col ?? 0 } },
        selection,
    };
}

export function buildRowMenu(selection, table) {
    const { row } = selection;
    // Most rows have no gap to shift into, which needs no explanation.
    const leftShiftItem = createShiftItem('left', selection);
    const canShiftLeft = getEditRestriction(table, leftShiftItem.edit) === null;
    return {
        title: `Row ${row + 1}`,
        items: [
            {
                label: 'Insert row above',
                icon: 'table-row-plus-before',
                edit: { type: 'rowInsert', payload: { row } },
                selection: selectRow(row),
            },
            {
                label: 'Insert row below',
                icon: 'table-row-plus-after',
                edit: { type: 'rowInsert', payload: { row: row + 1 } },
                selection: selectRow(row + 1),
            },
            createRowMergeItem(row),
            ...(canShiftLeft ? [leftShiftItem] : []),
            createShiftItem('right', selection),
            {
                label: 'Delete row',
                icon: 'trash-can-outline',
                edit: { type: 'rowDelete', payload: { row } },
                selection: null,
                isDestructive: true,
            },
        ],
    };
}

export function buildColumnMenu({ col }, table) {
    const headerText = getHeaderText(table, selectColumn(col));
    return {
        title: appendHeaderText(`Column ${formatColumnLetter(col)}`, headerText),
        items: [
            {
                label: 'Insert column left',
                icon: 'table-column-plus-before',
                edit: { type: 'colInsert', payload: { col } },
                selection: selectColumn(col),
            },
            {
                label: 'Insert column right',
                icon: 'table-column-plus-after',
                edit: { type: 'colInsert', payload: { col: col + 1 } },
                selection: selectColumn(col + 1),
            },
            createRightMergeItem(col),
            {
                label: 'Split column',
                icon: 'arrow-split-vertical',
                edit: { type: 'colSplit', payload: { col } },
                selection: selectColumn(col),
            },
            {
                label: 'Confirm whole column',
                icon: 'check-all',
                edit: { type: 'colConfirm', payload: { col } },
                selection: selectColumn(col),
            },
            {
                label: 'Delete column',
                icon: 'trash-can-outline',
                edit: { type: 'colDelete', payload: { col } },
                selection: null,
                isDestructive: true,
            },
        ],
    };
}

export function buildMergeMenu({ row, col }) {
    const hasColumn = col !== null;
    return {
        title: 'Merge',
        items: [
            hasColumn &&
                col > 0 &&
                createColumnMergeItem(
                    'Merge with column on the left',
                    'arrow-collapse-left',
                    col - 1,
                ),
            hasColumn && createRightMergeItem(col),
            row !== null && createRowMergeItem(row),
        ].filter(Boolean),
    };
}
