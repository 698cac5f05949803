import { fireEvent, screen } from '@testing-library/react-native';
import { createNumberRows, FLAGGED_ROWS, SUPPLY_ROWS } from '../fixtures/tables.js';
import { getCell, getGridText, openEditor, pressCell } from '../support/editorFlows.js';
import {
    getActionMenu,
    pressButton,
    pressControl,
    selectMenuAction,
} from '../support/renderApp.js';
import { readStoredSheets } from '../support/storedSheets.js';

const ROWS = [
    ['Item', 'Size', 'Note'],
    ['Hex bolts', 'M8', ''],
    ['', 'zinc', 'new'],
];

async function runMenuAction(indexName, label) {
    await pressButton(indexName);
    await selectMenuAction(label);
}

async function selectCell(address) {
    await pressCell(address);
    await pressButton('Close cell editor');
}

function getDisabledActions() {
    const { options, disabledButtonIndices } = getActionMenu();
    return disabledButtonIndices.map((index) => options[index]);
}

const formatGrid = () =>
    getGridText()
        .map((texts) => texts.join('|'))
        .join(' / ');

const MENU_ACTIONS = [
    ['Row 2', 'Insert row above', 'Item|Size|Note / || / Hex bolts|M8| / |zinc|new'],
    ['Row 2', 'Insert row below', 'Item|Size|Note / Hex bolts|M8| / || / |zinc|new'],
    ['Row 2', 'Delete row', 'Item|Size|Note / |zinc|new'],
    ['Row 3', 'Merge into row above', 'Item|Size|Note / Hex bolts|M8 zinc|new'],
    ['Row 3', 'Shift cells left', 'Item|Size|Note / Hex bolts|M8| / zinc|new|'],
    ['Row 2', 'Shift cells right', 'Item|Size|Note / |Hex bolts|M8 / |zinc|new'],
    ['Column B', 'Insert column left', 'Item||Size|Note / Hex bolts||M8| / ||zinc|new'],
    ['Column B', 'Insert column right', 'Item|Size||Note / Hex bolts|M8|| / |zinc||new'],
    ['Column B', 'Merge with column on the right', 'Item|Size Note / Hex bolts|M8 / |zinc new'],
    ['Column A', 'Split column', 'Item||Size|Note / Hex|bolts|M8| / ||zinc|new'],
];

test('acceptance check 11: undo', async () => {
    await openEditor();
    await runMenuAction('Column B', 'Delete column');
    expect(getGridText()).toEqual(SUPPLY_ROWS.map(([item, , price]) => [item, price]));

    await pressButton('Undo');
    expect(getGridText()).toEqual(SUPPLY_ROWS);
});

test.each(MENU_ACTIONS)('%s: "%s" is one undo step', async (indexName, label, expectedGrid) => {
    await openEditor({ rows: ROWS });
    await runMenuAction(indexName, label);
    expect(formatGrid()).toBe(expectedGrid);

    await pressButton('Undo');
    expect(getGridText()).toEqual(ROWS);
});

test('Redo repeats an undone edit', async () => {
    await openEditor();
    await runMenuAction('Row 2', 'Delete row');
    await pressButton('Undo');
    await pressButton('Redo');
    expect(getCell('A2')).toHaveTextContent('Washers');
});

test('Undo and Redo are disabled before the first edit', async () => {
    await openEditor();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

test('confirming a column clears only that column’s flags', async () => {
    await openEditor({ rows: FLAGGED_ROWS });
    await runMenuAction('Column B', 'Confirm whole column');
    expect(getCell('B2')).toHaveAccessibleName(/, reviewed$/);
    expect(getCell('C4')).toHaveAccessibleName(/, needs review$/);
});

test('the toolbar acts on the row of the selected cell', async () => {
    await openEditor();
    await selectCell('B3');
    await runMenuAction('Row', 'Delete row');
    expect(getCell('A3')).toHaveTextContent('Hinges');
});

test('a shift starts at the selected cell', async () => {
    await openEditor({ rows: ROWS });
    await selectCell('B2');
    await runMenuAction('Row', 'Shift cells right from B2');
    expect(getGridText()[1]).toEqual(['Hex bolts', '', 'M8']);
});

test('Merge joins the selected column with its left neighbour', async () => {
    await openEditor();
    await selectCell('B2');
    await runMenuAction('Merge', 'Merge with column on the left');
    expect(getCell('A2')).toHaveTextContent('Bolts North');
});

test.each(['Row', 'Column', 'Merge'])(
    '%s asks for a selection when there is none',
    async (name) => {
        await openEditor();
        await pressButton(name);
        expect(screen.getByText(/^Tap a cell or .* first$/)).toBeOnTheScreen();
    },
);

test('the last column cannot be deleted, and the menu says why', async () => {
    await openEditor({ rows: [['Milk'], ['Eggs']] });
    await pressButton('Column A');
    expect(getDisabledActions()).toContain('Delete column');
    expect(getActionMenu().message).toContain('needs at least one column');
});

test('no row can be inserted at the limit, and the menu says why', async () => {
    await openEditor({ rows: createNumberRows(200, 2) });
    await pressButton('Row 2');
    expect(getDisabledActions()).toEqual(
        expect.arrayContaining(['Insert row above', 'Insert row below']),
    );
    expect(getActionMenu().message).toContain('at most 200 rows');
});

test('turning "First row is header" off makes the first row ordinary data', async () => {
    await openEditor();
    await pressControl('switch', 'First row is header');
    expect(screen.getByRole('switch', { name: 'First row is header' })).not.toBeChecked();
    expect(getCell('B2')).toHaveAccessibleName('Column B, row 2, North');
});

test('tapping the title renames the sheet', async () => {
    const { services } = await openEditor();
    await pressButton('Rename Supplies');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Hardware');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Rename Hardware' })).toBeOnTheScreen();
    expect(await readStoredSheets(services)).toMatchObject([{ title: 'Hardware' }]);
});

describe('a toast about the grid', () => {
    test.each([
        ['the cell editor opens', () => pressCell('A2')],
        ['the Export sheet opens', () => pressButton('Export')],
        ['the editor is left', () => pressButton('Back')],
    ])('disappears when %s', async (_, leaveGrid) => {
        await openEditor();
        await pressButton('Row');
        await leaveGrid();
        expect(screen.queryByText(/^Tap a cell/)).toBeNull();
    });
});
