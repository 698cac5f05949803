import { findInterval } from '../findSeparators.js';
import { getOverlap, getWidth } from '../geometry.js';
import { getMax, getShare, getSum } from '../../sheet/statistics.js';
import { startsInLowerCase } from '../text/textPatterns.js';
import { isValuePair } from './findStackedPairs.js';

/**
 * The text rows between two horizontal ruling lines, or before the first or after the last.
 * `isSingleRow` means that they are the lines of one row.
 * @typedef {{textRowIndices: number[], isEnclosed: boolean, isSingleRow: boolean}} Band
 */

/** Ruling lines bound a band when they cross this share of the table's width. */
const MIN_RULED_WIDTH_SHARE = 0.5;
/** How far the table's top and bottom border can be from its text, in text heights. */
const MAX_BORDER_DISTANCE = 3;
/** A table is ruled throughout when it has bands mostly of one row, and no body band dominates. */
const MIN_BAND_COUNT = 2;
const MIN_SINGLE_ROW_SHARE = 0.7;
const MAX_BAND_SIZE_SHARE = 0.55;
/** This many text rows that each look like a record are not the lines of one row. */
const MIN_RECORD_COUNT = 3;

function splitAtRulings(textRows, columns, rulings) {
    const table = { left: columns[0].left, right: columns[columns.length - 1].right };
    const positions = rulings.map((ruling) => ruling.y);
    const isRuledBetween = (top, bottom) => {
        const between = rulings.slice(
            findInterval(positions, top),
            findInterval(positions, bottom),
        );
        const length = getSum(between, (ruling) => Math.max(0, getOverlap(ruling, table)));
        return length > MIN_RULED_WIDTH_SHARE * getWidth(table);
    };
    const bands = [];
    textRows.forEach(({ y }, index) => {
        const isRuled = isRuledBetween(textRows[index - 1]?.y ?? y - MAX_BORDER_DISTANCE, y);
        if (isRuled || index === 0) bands.push({ textRowIndices: [], isEnclosed: isRuled });
        bands[bands.length - 1].textRowIndices.push(index);
    });
    const lastY = textRows[textRows.length - 1].y;
    bands[bands.length - 1].isEnclosed &&= isRuledBetween(lastY, lastY + MAX_BORDER_DISTANCE);
    return bands;
}

function isRecord({ fragments }) {
    const startsEveryCell = fragments.every(({ text }) => !startsInLowerCase(text));
    return fragments.length > 1 && fragments[0].col === 0 && startsEveryCell;
}

function holdsSeveralRows({ textRowIndices }, textRows, pairsByTextRow) {
    const isStackedInBand = (pair) =>
        pair.lower.col > 0 && !pair.isRuled && pair.upper.textRowIndex >= textRowIndices[0];
    const hasStackedValues = textRowIndices.some((index) =>
        pairsByTextRow[index].some((pair) => isValuePair(pair) && isStackedInBand(pair)),
    );
    const recordCount = textRowIndices.filter((index) => isRecord(textRows[index])).length;
    return hasStackedValues || recordCount >= MIN_RECORD_COUNT;
}

/** Many tables have lines only around the header, the totals or groups of rows. */
function isRuledThroughout(enclosedBands) {
    const getSize = (band) => band.textRowIndices.length;
    return (
        enclosedBands.length >= MIN_BAND_COUNT &&
        getShare(enclosedBands, (band) => band.isSingleRow) >= MIN_SINGLE_ROW_SHARE &&
        getMax(enclosedBands.slice(1), getSize) <=
            MAX_BAND_SIZE_SHARE * getSum(enclosedBands, getSize)
    );
}

/** Returns the Band of each text row. */
export function findBands(textRows, pairsByTextRow, columns, rulings) {
    const bands = splitAtRulings(textRows, columns, rulings).map((band) => ({
        ...band,
        isSingleRow: band.isEnclosed && !holdsSeveralRows(band, textRows, pairsByTextRow),
    }));
    const isRuled = isRuledThroughout(bands.filter((band) => band.isEnclosed));
    return bands
        .map((band) => ({ ...band, isSingleRow: isRuled && band.isSingleRow }))
        .flatMap((band) => band.textRowIndices.map(() => band));
}
