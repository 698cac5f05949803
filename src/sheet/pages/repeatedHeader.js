import { getColCount } from '../table.js';
import { areSimilarTexts, foldText, isMostlyDigits, isTypedCell } from './textSimilarity.js';

/** A header can lie below this many title rows. */
const MAX_TITLE_ROW_COUNT = 4;
const MAX_SUBHEADER_ROW_COUNT = 2;
const MIN_CONTAINED_LENGTH = 3;
/** The share of labels that must match when labels cannot be mistaken for a data row. */
const MIN_LABEL_SHARE = 0.5;

const NO_REPEATED_HEADER = { tableHeaderIndex: -1, pageHeaderIndex: -1, repeatedIndices: [] };

const listIndices = (first, count) => Array.from({ length: count }, (_, index) => first + index);
const listFilledCells = (cells) => cells.filter((cell) => cell.text !== '');
const hasDigitCell = (cells) => cells.some((cell) => isMostlyDigits(cell.text));

/** Tests whether two cells hold one label. A merged or split column holds it in part. */
function isSameLabel(firstCell, secondCell) {
    const [shorter, longer] = [foldText(firstCell.text), foldText(secondCell.text)].sort(
        (first, second) => first.length - second.length,
    );
    if (isMostlyDigits(firstCell.text) && isMostlyDigits(secondCell.text)) {
        return shorter === longer;
    }
    const isContained = shorter.length >= MIN_CONTAINED_LENGTH && longer.includes(shorter);
    return isContained || areSimilarTexts(shorter, longer);
}

/**
 * Returns the count and share of labels that two rows have in common, in any order. The share is of
 * the smaller row, since the user may have deleted columns, and ignores labels that were retyped.
 */
function compareLabels(tableRow, pageRow) {
    const tableCells = listFilledCells(tableRow);
    const pageCells = listFilledCells(pageRow);
    const isOnPage = (cell) => pageCells.some((pageCell) => isSameLabel(cell, pageCell));
    const isInTable = (cell) => tableCells.some((tableCell) => isSameLabel(tableCell, cell));
    const matchCount = Math.min(
        tableCells.filter(isOnPage).length,
        pageCells.filter(isInTable).length,
    );
    if (matchCount < Math.min(2, tableCells.length)) return { matchCount: 0, share: 0 };
    const comparableCells = tableCells.filter((cell) => !isTypedCell(cell) || isOnPage(cell));
    return { matchCount, share: matchCount / Math.min(comparableCells.length, pageCells.length) };
}

/** Tests whether the row holds only words and has numbers below it, which no data row does. */
function isLabelRow(rows, row) {
    return !hasDigitCell(rows[row]) && rows.slice(row + 1).some(hasDigitCell);
}

/** Returns the index of the first row that is not a title, or -1. */
function findFirstFullRow(table) {
    const colCount = getColCount(table);
    const minCellCount = Math.max(Math.min(2, colCount), colCount / 2);
    return table.rows
        .slice(0, MAX_TITLE_ROW_COUNT + 1)
        .findIndex((cells) => listFilledCells(cells).length >= minCellCount);
}

/** A header that resembles data must match in full, so that no data row is taken for it. */
function findPageHeader(tableRows, tableHeaderIndex, pageRows) {
    const hasLabels = isLabelRow(tableRows, tableHeaderIndex);
    const matchCounts = pageRows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((cells) => {
        const { matchCount, share } = compareLabels(tableRows[tableHeaderIndex], cells);
        const minShare = hasLabels && !hasDigitCell(cells) ? MIN_LABEL_SHARE : 1;
        return share >= minShare ? matchCount : 0;
    });
    const bestCount = Math.max(...matchCounts);
    return bestCount > 0 ? matchCounts.indexOf(bestCount) : -1;
}

/** Compares the joined text, as a title is cut into cells arbitrarily. Numbers must be equal. */
function isSameHeading(tableRow, pageRow) {
    const joinTexts = (cells) => foldText(cells.map((cell) => cell.text).join(''));
    const joinNumbers = (cells) => joinTexts(cells.filter((cell) => isMostlyDigits(cell.text)));
    return (
        joinNumbers(tableRow) === joinNumbers(pageRow) &&
        areSimilarTexts(joinTexts(tableRow), joinTexts(pageRow))
    );
}

function countRepeatedSubheaders(tableRows, tableHeaderIndex, pageRowsBelowHeader) {
    const candidates = pageRowsBelowHeader.slice(0, MAX_SUBHEADER_ROW_COUNT);
    const firstOtherIndex = candidates.findIndex((cells, index) => {
        const row = tableHeaderIndex + 1 + index;
        return !(
            row < tableRows.length &&
            isLabelRow(tableRows, row) &&
            isSameHeading(tableRows[row], cells)
        );
    });
    return firstOtherIndex < 0 ? candidates.length : firstOtherIndex;
}

/**
 * Finds the table's header at the top of `pageRows`.
 * @returns {{ tableHeaderIndex, pageHeaderIndex, repeatedIndices }} Row indices, -1 where there is
 *     no header. `repeatedIndices` lists the page's header and its repeated titles and subheaders.
 */
export function findRepeatedHeader(table, pageRows) {
    const tableHeaderIndex = findFirstFullRow(table);
    if (tableHeaderIndex < 0) return NO_REPEATED_HEADER;
    const isKnownHeader = table.headerRow || isLabelRow(table.rows, tableHeaderIndex);
    const unrepeatedHeader = isKnownHeader
        ? { ...NO_REPEATED_HEADER, tableHeaderIndex }
        : NO_REPEATED_HEADER;
    const pageHeaderIndex = findPageHeader(table.rows, tableHeaderIndex, pageRows);
    if (pageHeaderIndex < 0) return unrepeatedHeader;

    const titleRows = table.rows.slice(0, tableHeaderIndex);
    const titleIndices = listIndices(0, pageHeaderIndex).filter((row) =>
        titleRows.some((titleRow) => isSameHeading(titleRow, pageRows[row])),
    );
    // Identical data rows can be real, but not below an identical title.
    if (!isKnownHeader && titleIndices.length === 0) return unrepeatedHeader;

    const rowsBelowHeader = pageRows.slice(pageHeaderIndex + 1);
    const subheaderCount = countRepeatedSubheaders(table.rows, tableHeaderIndex, rowsBelowHeader);
    const repeatedIndices = [...titleIndices, ...listIndices(pageHeaderIndex, 1 + subheaderCount)];
    return { tableHeaderIndex, pageHeaderIndex, repeatedIndices };
}
