import { join } from 'node:path';

import { readCases, readGridInput } from '../../bench/corpus.js';
import { buildGrid } from '../../src/grid/buildGrid.js';

const CORPUS_DIRECTORY = join(__dirname, '../fixtures/regression');

function getExpectedRows({ rowCount, colCount, cells }) {
    const rows = Array.from({ length: rowCount }, () => new Array(colCount).fill(''));
    for (const { row, col, text } of cells) rows[row][col] = text;
    return rows;
}

test.each(readCases(CORPUS_DIRECTORY))('builds the exact grid of $id', (corpusCase) => {
    const { rows } = buildGrid(readGridInput(CORPUS_DIRECTORY, corpusCase));
    expect(rows.map((row) => row.map((cell) => cell.text))).toEqual(
        getExpectedRows(corpusCase.expected),
    );
});
