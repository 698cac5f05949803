import { getColCount } from '../../sheet/table.js';

/** Approximate advance widths in em. Text cannot be measured synchronously on a phone. */
const MONO_WIDTH = 0.6;
const NARROW_WIDTH = 0.3;
const REGULAR_WIDTH = 0.58;
const CAPITAL_WIDTH = 0.68;
const WIDE_WIDTH = 1;
const BOLD_FACTOR = 1.08;
const NARROW_CHARACTERS = " .,:;'!|iljI";
const WIDE_CHARACTERS = 'mwMW@%';
const FIRST_CJK_CHARACTER = '\u2e80';

/** Longer text wraps, so measuring further would not widen the column. */
const MAX_TEXT_WIDTH = 15;
const MIN_WRAPPED_HEADER_WIDTH = 7;
const WRAPPED_HEADER_FRACTION = 0.65;

function getCharacterWidth(character) {
    if (NARROW_CHARACTERS.includes(character)) return NARROW_WIDTH;
    if (character >= FIRST_CJK_CHARACTER || WIDE_CHARACTERS.includes(character)) return WIDE_WIDTH;
    return character >= 'A' && character <= 'Z' ? CAPITAL_WIDTH : REGULAR_WIDTH;
}

function measureProportionalText(text) {
    let width = 0;
    for (let index = 0; index < text.length && width < MAX_TEXT_WIDTH; index++) {
        width += getCharacterWidth(text[index]);
    }
    return width;
}

/** Cells are immutable and shared between edits, so each is measured once. */
const proportionalWidths = new WeakMap();

function measureProportionalCell(cell) {
    if (!proportionalWidths.has(cell)) {
        proportionalWidths.set(cell, measureProportionalText(cell.text));
    }
    return proportionalWidths.get(cell);
}

/** A long header of several words takes two lines, so that it does not widen a narrow column. */
function measureHeaderCell(cell) {
    const width = measureProportionalCell(cell) * BOLD_FACTOR;
    const wrappedWidth = Math.max(MIN_WRAPPED_HEADER_WIDTH, width * WRAPPED_HEADER_FRACTION);
    return cell.text.includes(' ') ? Math.min(width, wrappedWidth) : width;
}

function measureColumn({ rows, headerRow }, col, isNumeric) {
    let width = headerRow ? measureHeaderCell(rows[0][col]) : 0;
    for (let row = headerRow ? 1 : 0; row < rows.length; row++) {
        const cell = rows[row][col];
        const cellWidth = isNumeric ? cell.text.length * MONO_WIDTH : measureProportionalCell(cell);
        width = Math.max(width, cellWidth);
    }
    return { isNumeric, textWidth: Math.min(width, MAX_TEXT_WIDTH) };
}

/**
 * Returns `{ isNumeric, textWidth }` per column, with `textWidth` in em. With `changedCell`, the
 * only position that differs since `previousSizes`, the other columns are reused.
 */
export function measureColumns(table, analysis, previousSizes, changedCell) {
    return Array.from({ length: getColCount(table) }, (_, col) => {
        const { isNumeric } = analysis.columns[col];
        const isUnchanged =
            changedCell && changedCell.col !== col && previousSizes[col].isNumeric === isNumeric;
        return isUnchanged ? previousSizes[col] : measureColumn(table, col, isNumeric);
    });
}
