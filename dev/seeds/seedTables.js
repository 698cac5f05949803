import { MAX_COL_COUNT, MAX_ROW_COUNT } from '../../src/sheet/limits.js';
import { EMPTY_CELL } from '../../src/sheet/table.js';
import cellBoxes from '../samples/cellBoxes.json';
import { getSample, SAMPLE_IMAGE_SIZE } from '../samples/samples.js';

const HIGH_CONFIDENCE = 0.97;
const BUS_STOPS = ['Station', 'Market', 'Library', 'Hospital', 'College', 'Park', 'Mill', 'Quay'];

function createCell(text, fields) {
    return text === ''
        ? EMPTY_CELL
        : { ...EMPTY_CELL, text, confidence: HIGH_CONFIDENCE, ...fields };
}

function createRows(header, rowCount, getTexts) {
    const body = Array.from({ length: rowCount - 1 }, (_, index) => getTexts(index + 1));
    return [header, ...body].map((texts) => texts.map((text) => createCell(text)));
}

function normaliseBox([x, y, w, h]) {
    const { width, height } = SAMPLE_IMAGE_SIZE;
    return { x: x / width, y: y / height, w: w / width, h: h / height };
}

/** Returns the cells printed on the samples, one page each, under the first page's header. */
export function createSampleRows(sampleIds) {
    return sampleIds.flatMap((sampleId, pageIndex) =>
        getSample(sampleId)
            .rows.map((texts, row) =>
                texts.map((text, col) =>
                    createCell(text, {
                        pageIndex,
                        bbox: normaliseBox(cellBoxes[sampleId][row][col]),
                    }),
                ),
            )
            .slice(pageIndex === 0 ? 0 : 1),
    );
}

/** Returns `rows` with each of `misreadings`, { row, col, text?, confidence? }, applied. */
export function applyMisreadings(rows, misreadings) {
    const changedRows = rows.map((cells) => [...cells]);
    for (const { row, col, ...changes } of misreadings) {
        changedRows[row][col] = { ...rows[row][col], ...changes };
    }
    return changedRows;
}

export function createTimetableRows() {
    const formatTime = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
    return createRows(['Route', ...BUS_STOPS], 24, (row) => [
        row % 3 === 0 ? 'Express' : 'Local',
        ...BUS_STOPS.map((_, stopIndex) => formatTime(330 + row * 40 + stopIndex * 6)),
    ]);
}

/** Returns a table at the size limit. The cell in row 200 and column 50 reads "200.50". */
export function createLargestRows() {
    const colNumbers = Array.from({ length: MAX_COL_COUNT - 1 }, (_, index) => index + 2);
    const header = ['Sensor', ...colNumbers.map((colNumber) => `Day ${colNumber - 1}`)];
    return createRows(header, MAX_ROW_COUNT, (row) => [
        `Sensor ${row}`,
        ...colNumbers.map((colNumber) => `${row + 1}.${String(colNumber).padStart(2, '0')}`),
    ]);
}

/** Returns a stock count that is too close to the row limit to take another page. */
export function createNearlyFullRows() {
    const [header, ...body] = getSample('stock-count').rows;
    return createRows(header, MAX_ROW_COUNT - 4, (row) => [
        `E-${row}`,
        ...body[row % body.length].slice(1),
    ]);
}
