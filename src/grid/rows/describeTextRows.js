import { findInterval } from '../findSeparators.js';
import { getOverlap } from '../geometry.js';
import { getMax, getMedian, getQuantile, getShare, getSum } from '../statistics.js';
import { isYear } from '../text/textPatterns.js';
import { findStackedPairs } from './findStackedPairs.js';

/** Ruling lines between two text rows start a band when they cross this share of the table. */
const MIN_BAND_RULING_SHARE = 0.5;
const MIN_RULED_BAND_COUNT = 3;
const MIN_SINGLE_ROW_BAND_SHARE = 0.7;
const MAX_BAND_SIZE_SHARE = 0.6;
const MAX_HEADER_TEXT_ROW_COUNT = 8;
/** Perspective changes the row pitch down the page, so it is measured within this many rows. */
const PITCH_WINDOW_RADIUS = 8;
const MIN_PITCH_SAMPLE_COUNT = 2;
/** Rows are further apart than wrapped lines, so the row pitch is among the larger pitches. */
const ROW_PITCH_QUANTILE = 0.75;

const isValuePair = ({ upper, lower }) => upper.isValue && lower.isValue;

/** Returns, for each text row, the index of its band: the area between two ruling lines. */
function findBandIndices(textRows, columns, rulings) {
    const table = { left: columns[0].left, right: columns[columns.length - 1].right };
    const positions = rulings.map((ruling) => ruling.y);
    let bandIndex = 0;
    return textRows.map(({ y }, index) => {
        const previousY = textRows[index - 1]?.y ?? y;
        const between = rulings.slice(
            findInterval(positions, previousY),
            findInterval(positions, y),
        );
        const length = getSum(between, (ruling) => Math.max(0, getOverlap(ruling, table)));
        if (length > MIN_BAND_RULING_SHARE * (table.right - table.left)) bandIndex++;
        return bandIndex;
    });
}

/**
 * Returns, for each band, whether it is one row. None is unless the table is ruled throughout:
 * many tables have lines only around the header, the totals or groups of rows.
 */
function findSingleRowBands(bandIndices, pairsByTextRow) {
    const bands = [];
    bandIndices.forEach((bandIndex, index) => {
        bands[bandIndex] ??= { size: 0, hasStackedValues: false };
        bands[bandIndex].size++;
        bands[bandIndex].hasStackedValues ||= pairsByTextRow[index].some(
            (pair) =>
                pair.lower.col > 0 &&
                isValuePair(pair) &&
                !pair.isRuled &&
                bandIndices[pair.upper.textRowIndex] === bandIndex,
        );
    });
    const isRuledThroughout =
        bands.length >= MIN_RULED_BAND_COUNT &&
        getShare(bands, (band) => !band.hasStackedValues) >= MIN_SINGLE_ROW_BAND_SHARE &&
        getMax(bands, (band) => band.size) <= MAX_BAND_SIZE_SHARE * bandIndices.length;
    return bands.map((band) => isRuledThroughout && !band.hasStackedValues);
}

/** Returns the number of text rows up to the last one that has labels above columns of values. */
function findHeaderEnd(textRows, columns) {
    let headerEnd = 0;
    for (const [index, { fragments }] of textRows.slice(0, MAX_HEADER_TEXT_ROW_COUNT).entries()) {
        const candidates = fragments.filter(({ col }) => col > 0 && columns[col].holdsValues);
        if (candidates.length === 0) continue;
        const labelShare = getShare(candidates, ({ text, isValue }) => !isValue || isYear(text));
        if (labelShare <= 0.5) break;
        headerEnd = index + 1;
    }
    return headerEnd;
}

function getWindow(values, index) {
    const start = Math.max(0, index - PITCH_WINDOW_RADIUS);
    return values.slice(start, index + PITCH_WINDOW_RADIUS + 1).filter(Boolean);
}

/**
 * Returns the usual distance between rows around each text row. Values on consecutive text rows
 * give it exactly; otherwise text rows with several fragments are the likeliest to start a row.
 */
function measureRowPitches(textRows, pairsByTextRow) {
    const valuePitches = pairsByTextRow.map((pairs, index) => {
        const isConsecutive = ({ upper }) => upper.col > 0 && upper.textRowIndex === index - 1;
        return pairs.find((pair) => isValuePair(pair) && isConsecutive(pair))?.pitch;
    });
    const firstIndex = textRows.findIndex(({ fragments }) => fragments.length > 1);
    const startPitches = textRows.map(({ y, fragments }, index) =>
        index > firstIndex && fragments.length > 1 ? y - textRows[index - 1].y : null,
    );
    return textRows.map(({ y }, index) => {
        const samples = getWindow(valuePitches, index);
        if (samples.length >= MIN_PITCH_SAMPLE_COUNT) return getMedian(samples);
        const pitch = y - (textRows[index - 1]?.y ?? y);
        return getQuantile(getWindow(startPitches, index), ROW_PITCH_QUANTILE) ?? pitch;
    });
}

/**
 * Adds to each text row what row detection needs to know about its surroundings.
 * @returns {{y: number, fragments: Fragment[], pairs: StackedPair[], bandIndex: number,
 *     isInSingleRowBand: boolean, isHeader: boolean, hasKey: boolean, hasAmount: boolean,
 *     rowPitch: number}[]}
 */
export function describeTextRows(textRows, columns, rulings) {
    const pairsByTextRow = findStackedPairs(textRows, rulings);
    const bandIndices = findBandIndices(textRows, columns, rulings);
    const singleRowBands = findSingleRowBands(bandIndices, pairsByTextRow);
    const headerEnd = findHeaderEnd(textRows, columns);
    const rowPitches = measureRowPitches(textRows, pairsByTextRow);
    return textRows.map(({ y, fragments }, index) => ({
        y,
        fragments,
        pairs: pairsByTextRow[index],
        bandIndex: bandIndices[index],
        isInSingleRowBand: singleRowBands[bandIndices[index]],
        // A title has text in the first column only.
        isHeader: index < headerEnd && fragments.some(({ col }) => col > 0),
        hasKey: fragments[0].col === 0,
        hasAmount: fragments.some(
            ({ col, isValue }) => isValue && col > 0 && columns[col].holdsValues,
        ),
        rowPitch: rowPitches[index],
    }));
}
