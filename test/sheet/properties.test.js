import * as fc from 'fast-check';

import { analyseTable, countFlags, getFlag } from '../../src/sheet/analyseTable.js';
import { applyEdit } from '../../src/sheet/edits.js';
import { createHistory, redoEdit, undoEdit } from '../../src/sheet/history.js';
import { getColCount, getTextRows } from '../../src/sheet/table.js';
import { editsArbitrary, playEdits, tableArbitrary } from './arbitraries.js';
import { findFlags, listFlags } from './tableBuilders.js';

const PARAMETERS = { seed: 1, numRuns: 100 };
const DESTRUCTIVE_TYPES = ['cellEdit', 'rowDelete', 'colDelete'];

function assertForEditSequences(check) {
    const property = fc.property(tableArbitrary, editsArbitrary, (table, edits) => {
        const snapshot = JSON.stringify(table);
        const steps = playEdits(table, edits);
        check({ table, snapshot, steps, history: steps.at(-1)?.history ?? createHistory(table) });
    });
    fc.assert(property, PARAMETERS);
}

/** Calls `check` with the incremental analysis after each edit, and then after each undo. */
function assertForAnalyses(check) {
    assertForEditSequences(({ table, steps }) => {
        const editedTables = steps.map((step) => step.history.present);
        const undoneTables = steps.map((step) => step.before).reverse();
        let analysis = analyseTable(table);
        [...editedTables, ...undoneTables].forEach((nextTable) => {
            analysis = analyseTable(nextTable, analysis);
            check(analysis);
        });
    });
}

function countFlagsCellByCell(analysis, threshold) {
    return analysis.table.rows
        .flatMap((cells, row) => cells.map((_, col) => getFlag(analysis, row, col, threshold)))
        .filter(Boolean).length;
}

function sortCharacters(table) {
    return [...getTextRows(table).flat().join('').replace(/\s/g, '')].sort().join('');
}

test('undoing any sequence of edits restores the table exactly', () => {
    assertForEditSequences(({ snapshot, steps, history }) => {
        expect(JSON.stringify(steps.reduce(undoEdit, history).present)).toBe(snapshot);
    });
});

test('redo repeats each edit that was undone', () => {
    assertForEditSequences(({ steps, history }) => {
        let current = steps.reduce(undoEdit, history);
        steps.forEach(({ before, edit }) => {
            current = redoEdit(current);
            expect(current.present).toEqual(applyEdit(before, edit));
        });
    });
});

test('the table stays rectangular', () => {
    assertForEditSequences(({ history: { present } }) => {
        expect(present.rows.filter((cells) => cells.length !== getColCount(present))).toEqual([]);
    });
});

test('only typing and deleting lose text', () => {
    assertForEditSequences(({ steps }) => {
        steps
            .filter(({ edit }) => !DESTRUCTIVE_TYPES.includes(edit.type))
            .forEach(({ before, history }) => {
                expect(sortCharacters(history.present)).toBe(sortCharacters(before));
            });
    });
});

test('an incremental analysis equals a fresh one', () => {
    const summariseAnalysis = (analysis) => ({
        numericColumns: analysis.columns.map((column) => column.isNumeric),
        flags: ['low', 'medium', 'high'].map((threshold) => listFlags(analysis, threshold)),
    });
    assertForAnalyses((analysis) => {
        expect(summariseAnalysis(analysis)).toEqual(
            summariseAnalysis(analyseTable(analysis.table)),
        );
    });
});

test('countFlags equals the number of flagged cells', () => {
    assertForAnalyses((analysis) => {
        expect(countFlags(analysis)).toEqual({
            low: countFlagsCellByCell(analysis, 'low'),
            medium: countFlagsCellByCell(analysis, 'medium'),
            high: countFlagsCellByCell(analysis, 'high'),
        });
    });
});

test('a higher threshold never flags fewer cells', () => {
    assertForAnalyses((analysis) => {
        const counts = ['low', 'medium', 'high'].map((name) =>
            countFlagsCellByCell(analysis, name),
        );
        expect(counts).toEqual([...counts].sort((first, second) => first - second));
    });
});

test('a suggestion always differs from the text of its cell', () => {
    assertForAnalyses((analysis) => {
        expect(listFlags(analysis).filter((flag) => flag.suggestion === flag.text)).toEqual([]);
    });
});

test('confirming a cell unchanged removes only its own flag', () => {
    const property = fc.property(tableArbitrary, (table) => {
        const flags = findFlags(table);
        flags.forEach((flag) => {
            const confirmedTable = applyEdit(table, { type: 'cellEdit', payload: flag });
            expect(findFlags(confirmedTable)).toEqual(flags.filter((other) => other !== flag));
        });
    });
    fc.assert(property, PARAMETERS);
});
