import { isYear } from '../../sheet/numbers.js';
import { getMedian, getMin, getQuantile, getShare } from '../../sheet/statistics.js';
import { findBands } from './findBands.js';
import { findStackedPairs, isValuePair } from './findStackedPairs.js';

const MAX_DATA_LABEL_SHARE = 0.5;
const MAX_HEADER_TEXT_ROW_COUNT = 8;
/** Perspective changes the row pitch down the page, so it is measured within this many rows. */
const PITCH_WINDOW_RADIUS = 8;
const MIN_PITCH_SAMPLE_COUNT = 2;
/** Rows are further apart than wrapped lines, so the row pitch is among the larger pitches. */
const ROW_PITCH_QUANTILE = 0.75;

const hasKey = ({ fragments }) => fragments[0].col === 0;

/** Returns the number of text rows up to the last one that has labels above columns of values. */
function findHeaderEnd(textRows, columns) {
    let headerEnd = 0;
    for (const [index, { fragments }] of textRows.slice(0, MAX_HEADER_TEXT_ROW_COUNT).entries()) {
        const candidates = fragments.filter(({ col }) => col > 0 && columns[col].holdsValues);
        if (candidates.length === 0) continue;
        const isUnit = (text) => text.startsWith('(') && fragments[0].col > 0;
        const labelShare = getShare(
            candidates,
            ({ text, isValue }) => !isValue || isYear(text) || isUnit(text),
        );
        if (labelShare <= MAX_DATA_LABEL_SHARE) break;
        headerEnd = index + 1;
    }
    return headerEnd;
}

/** Returns the number of text rows above the first ruling line if they can be one row, else 0. */
function findRuledHeaderEnd(textRows, pairsByTextRow, bands) {
    const end = bands[0].textRowIndices.length;
    if (end === textRows.length || end > MAX_HEADER_TEXT_ROW_COUNT) return 0;
    const keyCount = textRows.slice(0, end).filter(hasKey).length;
    return keyCount <= 1 && !pairsByTextRow.slice(0, end).flat().some(isValuePair) ? end : 0;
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
        const startsRow = pairs.some((pair) => isValuePair(pair) && isConsecutive(pair));
        // Beside a wrapped cell the values are further apart than the rows' nearest lines.
        return startsRow ? getMin(pairs, ({ pitch }) => pitch) : null;
    });
    // The space below the header is often larger.
    const headerIndex = textRows.findIndex(({ fragments }) => fragments.length > 1);
    const startPitches = textRows.map(({ y, fragments }, index) =>
        fragments.length > 1 && index > headerIndex + 1 ? y - textRows[index - 1].y : null,
    );
    return textRows.map(({ y }, index) => {
        const samples = getWindow(valuePitches, index);
        if (samples.length >= MIN_PITCH_SAMPLE_COUNT) return getMedian(samples);
        const pitch = y - (textRows[index - 1]?.y ?? y);
        return getQuantile(getWindow(startPitches, index), ROW_PITCH_QUANTILE) ?? pitch;
    });
}

/**
 * Adds to each text row what row detection needs to know about it: whether it has text in the first
 * column (`hasKey`) or a value in a column of values (`hasAmount`), and its surroundings.
 * @returns {{y: number, fragments: Fragment[], pairs: StackedPair[], band: Band, isHeader: boolean,
 *     hasKey: boolean, hasAmount: boolean, rowPitch: number}[]}
 */
export function describeTextRows(textRows, columns, rulings) {
    const pairsByTextRow = findStackedPairs(textRows, rulings);
    const bands = findBands(textRows, pairsByTextRow, columns, rulings);
    const headerEnd = Math.max(
        findHeaderEnd(textRows, columns),
        findRuledHeaderEnd(textRows, pairsByTextRow, bands),
    );
    const rowPitches = measureRowPitches(textRows, pairsByTextRow);
    return textRows.map(({ y, fragments }, index) => ({
        y,
        fragments,
        pairs: pairsByTextRow[index],
        band: bands[index],
        // A title has text in the first column only.
        isHeader: index < headerEnd && fragments.some(({ col }) => col > 0),
        hasKey: hasKey({ fragments }),
        hasAmount: fragments.some(
            ({ col, isValue }) => isValue && col > 0 && columns[col].holdsValues,
        ),
        rowPitch: rowPitches[index],
    }));
}
