import { analyseTable, getFlag, listFlaggedCells } from '../../src/sheet/analyseTable.js';
import { createTable } from '../../src/sheet/table.js';

/** Stands for a position with marks that the recogniser did not read. */
export const UNREAD = '<unread>';

function buildGridCell(text, row, col) {
    const bbox = { x: col / 100, y: row / 1000, w: 0.01, h: 0.001 };
    if (text === UNREAD) {
        return { text: '', confidence: 0, bbox };
    }
    return text === '' ? { text, confidence: null, bbox: null } : { text, confidence: 1, bbox };
}

/** Builds a table from rows of texts, or from lines whose cells are separated by "|". */
export function buildTable(lines, { headerRow = true } = {}) {
    const textRows = lines.map((line) =>
        Array.isArray(line) ? line : line.split('|').map((text) => text.trim()),
    );
    const rows = textRows.map((texts, row) =>
        texts.map((text, col) => buildGridCell(text, row, col)),
    );
    return createTable({ rows, headerRow }, []);
}

/** Builds a table of one column: a header above `texts`. */
export function buildColumn(texts) {
    return buildTable([['Heading'], ...texts.map((text) => [text])]);
}

/** Returns `table` with `changes` applied to one cell. */
export function patchCell(table, row, col, changes) {
    const patchRow = (cells) =>
        cells.map((cell, index) => (index === col ? { ...cell, ...changes } : cell));
    return {
        ...table,
        rows: table.rows.map((cells, index) => (index === row ? patchRow(cells) : cells)),
    };
}

/** Returns { row, col, text, reason, message, suggestion } for each flagged cell. */
export function listFlags(analysis, threshold = 'medium') {
    return listFlaggedCells(analysis, threshold).map(({ row, col }) => ({
        row,
        col,
        text: analysis.table.rows[row][col].text,
        ...getFlag(analysis, row, col, threshold),
    }));
}

export function findFlags(table, threshold) {
    return listFlags(analyseTable(table), threshold);
}
