import { getColCount } from '../table.js';
import { areSimilarTexts, foldText, isMostlyDigits, isTypedCell } from './textSimilarity.js';

/** A header can lie below this many title rows. */
const MAX_TITLE_ROW_COUNT = 4;
const MAX_SUBHEADER_ROW_COUNT = 2;
const MIN_CONTAINED_LENGTH = 3;
/** The share of labels that must match when labels cannot be mistaken for a data row. */
const MIN_LABEL_SHARE = 0.5;

const NO_COMMON_LABELS = { matchCount: 0, share: 0 };
const NO_REPEATED_HEADER = { tableHeaderIndex: -1, pageHeaderIndex: -1, repeatedIndices: [] };

const listIndices = (first, count) => Array.from({ length: count }, (_, index) => first + index);
const listFilledCells = (cells) => cells.filter((cell) => cell.text !== '');
const hasDigitCell = (cells) => cells.some((cell) => isMostlyDigits(cell.text));

/** Prepares the filled cells of a row once, as each is compared with every cell of another row. */
function listLabels(cells) {
    return listFilledCells(cells).map((cell) => ({
        text: foldText(cell.text),
        isNumber: isMostlyDigits(cell.text),
        isTyped: isTypedCell(cell),
    }));
}

/** Tests whether two labels are one. A merged or split column holds the label in part. */
function isSameLabel(first, second) {
    if (first.isNumber && second.isNumber) return first.text === second.text;
    const isContained =
        Math.min(first.text.length, second.text.length) >= MIN_CONTAINED_LENGTH &&
        (first.text.includes(second.text) || second.text.includes(first.text));
    return isContained || areSimilarTexts(first.text, second.text);
}

/**
 * Returns the count and share of labels that two rows have in common, in any order. The share is of
 * the smaller row, since the user may have deleted columns, and ignores labels that were retyped.
 */
function compareLabels(tableLabels, pageLabels) {
    const isAmong = (label, labels) => labels.some((other) => isSameLabel(label, other));
    const missingLabels = tableLabels.filter((label) => !isAmong(label, pageLabels));
    const foundCount = tableLabels.length - missingLabels.length;
    if (foundCount === 0) return NO_COMMON_LABELS;
    const matchCount = Math.min(
        foundCount,
        pageLabels.filter((label) => isAmong(label, tableLabels)).length,
    );
    if (matchCount < Math.min(2, tableLabels.length)) return NO_COMMON_LABELS;
    const comparableCount = foundCount + missingLabels.filter((label) => !label.isTyped).length;
    return { matchCount, share: matchCount / Math.min(comparableCount, pageLabels.length) };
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

/** Tells a header from a data row that only contains its labels: "Team A" below "Team". */
function hasEqualLabel(tableLabels, pageLabels) {
    const joinLabels = (labels) => labels.map(({ text }) => text).join('');
    return (
        tableLabels.some(({ text }) => pageLabels.some((label) => label.text === text)) ||
        joinLabels(tableLabels) === joinLabels(pageLabels)
    );
}

/** A header that resembles data must match in full, so that no data row is taken for it. */
function findPageHeader(tableRows, tableHeaderIndex, pageRows) {
    const hasLabels = isLabelRow(tableRows, tableHeaderIndex);
    const tableLabels = listLabels(tableRows[tableHeaderIndex]);
    const matchCounts = pageRows.slice(0, MAX_TITLE_ROW_COUNT + 1).map((cells) => {
        const pageLabels = listLabels(cells);
        const { matchCount, share } = compareLabels(tableLabels, pageLabels);
        const minShare = hasLabels && !hasDigitCell(cells) ? MIN_LABEL_SHARE : 1;
        return share >= minShare && hasEqualLabel(tableLabels, pageLabels) ? matchCount : 0;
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
export function findRepeatedHeader(table, pageRows, sheetTitle) {
    const tableHeaderIndex = findFirstFullRow(table);
    if (tableHeaderIndex < 0) return NO_REPEATED_HEADER;
    const isKnownHeader = table.headerRow || isLabelRow(table.rows, tableHeaderIndex);
    const unrepeatedHeader = isKnownHeader
        ? { ...NO_REPEATED_HEADER, tableHeaderIndex }
        : NO_REPEATED_HEADER;
    const pageHeaderIndex = findPageHeader(table.rows, tableHeaderIndex, pageRows);
    if (pageHeaderIndex < 0) return unrepeatedHeader;

    const titleRows = table.rows.slice(0, tableHeaderIndex);
    if (sheetTitle) titleRows.push([{ text: sheetTitle }]);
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
