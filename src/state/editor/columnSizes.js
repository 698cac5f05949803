import { findSpillCol } from '../../utilities/findSpillCol.js';
import { findChangedCell } from './findChangedCell.js';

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
const MIN_WRAPPED_HEADER_WIDTH = 6.5;
const MAX_WRAPPED_HEADER_WIDTH = 9;
const WRAPPED_HEADER_FRACTION = 0.62;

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
    return cell.text.includes(' ')
        ? Math.min(width, wrappedWidth, MAX_WRAPPED_HEADER_WIDTH)
        : width;
}

const measureMonoCell = (cell) => cell.text.length * MONO_WIDTH;

function measureColumn({ rows, headerRow }, spillCols, col, isNumeric) {
    const measureBodyCell = isNumeric ? measureMonoCell : measureProportionalCell;
    let width = 0;
    for (let row = 0; row < rows.length; row++) {
        if (spillCols[row] === col) continue;
        const measureCell = headerRow && row === 0 ? measureHeaderCell : measureBodyCell;
        width = Math.max(width, measureCell(rows[row][col]));
    }
    return { isNumeric, textWidth: Math.min(width, MAX_TEXT_WIDTH) };
}

/** Returns the columns whose size the step from `previousTable` can affect, or null for all. */
function findAffectedCols(previousTable, table) {
    const changedCell = findChangedCell(previousTable, table);
    if (!changedCell) return null;
    const { row, col } = changedCell;
    return [col, findSpillCol(previousTable.rows[row]), findSpillCol(table.rows[row])];
}

/**
 * Returns `{ isNumeric, textWidth }` per column, with `textWidth` in em. Given `previous`, which is
 * `{ table, columnSizes }`, a cell edit measures only the columns that it affects.
 */
export function measureColumns(table, analysis, previous) {
    const affectedCols = previous ? findAffectedCols(previous.table, table) : null;
    const spillCols = table.rows.map(findSpillCol);
    return analysis.columns.map(({ isNumeric }, col) => {
        const isUnchanged =
            affectedCols &&
            !affectedCols.includes(col) &&
            previous.columnSizes[col].isNumeric === isNumeric;
        return isUnchanged
            ? previous.columnSizes[col]
            : measureColumn(table, spillCols, col, isNumeric);
    });
}
