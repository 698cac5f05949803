import { join } from 'node:path';

import { readCases, readGridInput } from '../../bench/corpus.js';
import { buildGrid } from '../../src/grid/buildGrid.js';
import { createTable } from '../../src/sheet/table.js';
import { findFlags } from './tableBuilders.js';

const CORPUS_DIRECTORY = join(__dirname, '../fixtures/regression');

test.each(readCases(CORPUS_DIRECTORY))('$id has exactly the expected flags', (corpusCase) => {
    const table = createTable(buildGrid(readGridInput(CORPUS_DIRECTORY, corpusCase)), []);
    expect(findFlags(table).map(({ row, col }) => [row, col])).toEqual(corpusCase.expectedFlags);
});
