import { applyEdit } from '../../../src/sheet/edits.js';
import { buildTable, findFlags, patchCell } from '../tableBuilders.js';

const GRADED_CONFIDENCES = [0.999, 0.998, 0.997, 0.996, 0.995, 0.994, 0.993];

function buildScoredColumn(confidences, text = 'Bolts') {
    return confidences.reduce(
        (table, confidence, row) => patchCell(table, row, 0, { confidence }),
        buildTable(confidences.map(() => text)),
    );
}

function findFlaggedConfidences(table, threshold) {
    return findFlags(table, threshold).map(({ row }) => table.rows[row][0].confidence);
}

test.each([
    ['low', []],
    ['medium', [0.3]],
    ['high', [0.3, 0.5]],
])('with three confidence levels, the %s threshold flags %j', (threshold, expected) => {
    const table = buildScoredColumn([1, 1, 1, 1, 1, 1, 0.3, 0.5]);
    expect(findFlaggedConfidences(table, threshold)).toEqual(expected);
});

test('a recogniser whose scores are all modest is judged by the threshold alone', () => {
    const table = buildScoredColumn([0.9, 0.82, 0.76, 0.71, 0.68, 0.6, 0.52, 0.41]);
    expect(findFlaggedConfidences(table, 'medium')).toEqual([0.41]);
});

test('a word that scores far below the rest of its sheet is flagged', () => {
    const table = buildScoredColumn([...GRADED_CONFIDENCES, 0.93]);
    expect(findFlaggedConfidences(table, 'medium')).toEqual([0.93]);
});

test('a number must score lower than a word to be an outlier', () => {
    const table = buildScoredColumn([...GRADED_CONFIDENCES, 0.93, 0.8], '120');
    expect(findFlaggedConfidences(table, 'medium')).toEqual([0.8]);
});

test('unread marks do not hide an outlier among the words that were read', () => {
    const table = buildScoredColumn([...GRADED_CONFIDENCES, 0.93]);
    const unreadCell = { ...table.rows[0][0], text: '', confidence: 0 };
    const rows = table.rows.map((cells) => [...cells, unreadCell, unreadCell]);
    expect(findFlags({ ...table, rows }).filter(({ col }) => col === 0)).toMatchObject([
        { row: 7 },
    ]);
});

test('the low threshold ignores outliers', () => {
    expect(findFlags(buildScoredColumn([...GRADED_CONFIDENCES, 0.6]), 'low')).toEqual([]);
});

test('a sheet that is read well throughout has no outliers', () => {
    expect(findFlags(buildScoredColumn([...GRADED_CONFIDENCES, 0.97]), 'medium')).toEqual([]);
});

test('correcting an outlier does not make the next lowest cell one', () => {
    const table = buildScoredColumn([0.99, 0.985, 0.98, 0.97, 0.96, 0.92, 0.6, 0.55]);
    const correctedTable = [6, 7].reduce(
        (source, row) =>
            applyEdit(source, { type: 'cellEdit', payload: { row, col: 0, text: 'Nuts' } }),
        table,
    );
    expect(findFlags(correctedTable, 'medium')).toEqual([]);
});
