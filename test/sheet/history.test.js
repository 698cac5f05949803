import {
    canRedo,
    canUndo,
    commitEdit,
    createHistory,
    MAX_UNDO_COUNT,
    redoEdit,
    undoEdit,
} from '../../src/sheet/history.js';
import { buildTable } from './tableBuilders.js';

const initialHistory = createHistory(buildTable(['a | b']));

const typeText = (history, text) =>
    commitEdit(history, { type: 'cellEdit', payload: { row: 0, col: 0, text } });

test('a new history can neither undo nor redo', () => {
    expect([canUndo(initialHistory), canRedo(initialHistory)]).toEqual([false, false]);
});

test('undo with no step changes nothing', () => {
    expect(undoEdit(initialHistory)).toBe(initialHistory);
});

test('redo with no step changes nothing', () => {
    expect(redoEdit(initialHistory)).toBe(initialHistory);
});

test('a new edit discards the steps that were undone', () => {
    expect(canRedo(typeText(undoEdit(typeText(initialHistory, 'x')), 'y'))).toBe(false);
});

test('confirming a cell that is already confirmed adds no step', () => {
    const history = typeText(initialHistory, 'a');
    expect(typeText(history, 'a')).toBe(history);
});

test('only the most recent steps are kept', () => {
    const texts = Array.from({ length: MAX_UNDO_COUNT + 5 }, (_, index) => `edit ${index + 1}`);
    const oldestHistory = texts.reduce(undoEdit, texts.reduce(typeText, initialHistory));
    expect(oldestHistory.present.rows[0][0].text).toBe('edit 5');
});
