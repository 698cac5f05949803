import * as fc from 'fast-check';
import { analyseTable, listFlaggedCells } from '../../../src/sheet/analyseTable.js';
import { getEditRestriction } from '../../../src/sheet/edits.js';
import { createTable, getColCount, getTextRows } from '../../../src/sheet/table.js';
import { measureColumns } from '../../../src/state/editor/columnSizes.js';
import {
    createEditorState,
    getFlaggedCount,
    getTable,
} from '../../../src/state/editor/editorState.js';
import { editorTransitions } from '../../../src/state/editor/editorTransitions.js';

const SEED = 20;
const {
    applyEdit,
    closeCellEditor,
    confirmCell,
    moveSelection,
    openCell,
    redo,
    setDraftText,
    undo,
} = editorTransitions;
const A2 = { row: 1, col: 0 };

function createState() {
    const textRows = [
        ['Item', 'Qty'],
        ['Oat flour', '12'],
        ['Butter', '2O'],
        ['Honey', '9'],
        ['Cocoa', '15'],
    ];
    const rows = textRows.map((texts) =>
        texts.map((text) => ({ text, confidence: 1, bbox: null })),
    );
    return createEditorState(createTable({ rows, headerRow: true }, []), 'medium');
}

const typeInCell = (state, position, text) => setDraftText(openCell(state, position), text);
const getText = (state, { row, col }) => getTextRows(getTable(state))[row][col];

test('undo takes back typed text that is not confirmed yet', () => {
    const state = undo(typeInCell(createState(), A2, 'Rye'));
    expect([getText(state, A2), state.draftText]).toEqual(['Oat flour', null]);
});

test('redo restores typed text that undo took back', () => {
    const state = redo(undo(typeInCell(createState(), A2, 'Rye')));
    expect(getText(state, A2)).toBe('Rye');
});

test('undo selects the cell that it changed', () => {
    const edited = confirmCell(typeInCell(createState(), A2, 'Rye'));
    const otherCellSelected = closeCellEditor(openCell(edited, { row: 3, col: 1 }));
    expect(undo(otherCellSelected).selection).toEqual(A2);
});

test('undoing a structural edit clears the selection, whose indices have moved', () => {
    const edit = { type: 'rowInsert', payload: { row: 5 } };
    const inserted = applyEdit(createState(), edit, { row: 5, col: null });
    expect(undo(inserted).selection).toBeNull();
});

test('a second Confirm after the sheet has closed changes nothing', () => {
    const confirmed = confirmCell(openCell(createState(), { row: 2, col: 1 }), '20');
    expect(confirmCell(confirmed)).toBe(confirmed);
});

test('a cell edit measures only its own column again', () => {
    const state = createState();
    const edited = confirmCell(typeInCell(state, A2, 'Stoneground oat flour'));
    expect(edited.columnSizes[0].textWidth).toBeGreaterThan(state.columnSizes[0].textWidth);
    expect(edited.columnSizes[1]).toBe(state.columnSizes[1]);
});

test('a title that is alone in its row does not widen its column', () => {
    const state = createState();
    const inserted = applyEdit(state, { type: 'rowInsert', payload: { row: 1 } }, null);
    const titled = confirmCell(typeInCell(inserted, A2, 'Dry goods, second delivery'));
    expect(titled.columnSizes).toEqual(state.columnSizes);
});

const STRUCTURAL_TYPES = ['rowInsert', 'rowDelete', 'colInsert', 'colDelete', 'headerToggle'];

function runStep(state, { kind, rowSeed, colSeed, text }) {
    const table = getTable(state);
    const position = { row: rowSeed % table.rows.length, col: colSeed % getColCount(table) };
    if (kind === 'type') return typeInCell(state, position, text);
    if (kind === 'move') return moveSelection(state, 1);
    if (!STRUCTURAL_TYPES.includes(kind)) return editorTransitions[kind](state);
    const edit = { type: kind, payload: position };
    return getEditRestriction(table, edit) ? state : applyEdit(state, edit, null);
}

const stepsArbitrary = fc.array(
    fc.record({
        kind: fc.constantFrom(
            ...['type', 'move', 'confirmCell', 'openNextFlaggedCell', 'undo', 'redo'],
            ...STRUCTURAL_TYPES,
        ),
        rowSeed: fc.nat(),
        colSeed: fc.nat(),
        text: fc.constantFrom('', '7', '1O5', '1,204.50', 'Wholemeal flour'),
    }),
    { maxLength: 30, size: 'max' },
);

function assertAfterAnySteps(checkState) {
    const property = fc.property(stepsArbitrary, (steps) => {
        checkState(steps.reduce(runStep, createState()));
    });
    fc.assert(property, { seed: SEED });
}

test('after any steps, the counter equals the number of flagged cells', () => {
    assertAfterAnySteps((state) => {
        const flaggedCells = listFlaggedCells(analyseTable(getTable(state)), 'medium');
        expect(getFlaggedCount(state)).toBe(flaggedCells.length);
    });
});

test('after any steps, the column sizes equal a fresh measurement', () => {
    assertAfterAnySteps((state) => {
        const table = getTable(state);
        expect(state.columnSizes).toEqual(measureColumns(table, analyseTable(table)));
    });
});
