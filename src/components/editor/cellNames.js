import { hasUnreadMarks } from '../../sheet/table.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns the spreadsheet letter of a zero-based column: A … Z, AA, AB … */
export function formatColumnLetter(col) {
    const letter = ALPHABET[col % ALPHABET.length];
    const prefixCol = Math.floor(col / ALPHABET.length) - 1;
    return prefixCol < 0 ? letter : formatColumnLetter(prefixCol) + letter;
}

export function formatCellAddress({ row, col }) {
    return `${formatColumnLetter(col)}${row + 1}`;
}

/** Returns the header that describes a cell, or '' for a header cell or a table without one. */
export function getHeaderText(table, { row, col }) {
    return table.headerRow && row !== 0 ? table.rows[0][col].text : '';
}

/** Returns the first text with a letter to the left of a cell, which identifies its row, or ''. */
export function getRowLabel(table, { row, col }) {
    return table.rows[row].slice(0, col).find((cell) => /\p{L}/u.test(cell.text))?.text ?? '';
}

/** Returns `name`, followed by the header text if there is one: "B4 · Qty". */
export function appendHeaderText(name, headerText) {
    return headerText ? `${name} · ${headerText}` : name;
}

/** Returns what a screen reader says for a cell: column header, row, value and review state. */
export function describeCell({ cell, row, col, headerText, isFlagged }) {
    const reviewState = isFlagged ? 'needs review' : cell.reviewed && 'reviewed';
    const columnName = headerText || `Column ${formatColumnLetter(col)}`;
    const value = cell.text || (hasUnreadMarks(cell) ? 'not read' : 'empty');
    return [columnName, `row ${row + 1}`, value, reviewState].filter(Boolean).join(', ');
}
