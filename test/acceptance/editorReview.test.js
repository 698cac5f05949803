import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FLAGGED_ROWS } from '../fixtures/tables.js';
import { pressBackButton } from '../support/deviceEvents.js';
import {
    getCell,
    getCellField,
    openEditor,
    pressCell,
    pressReturnKey,
    queryCellField,
    typeInCell,
    typeText,
} from '../support/editorFlows.js';
import { pressButton, waitUntil } from '../support/renderApp.js';

const openFlaggedSheet = () => openEditor({ rows: FLAGGED_ROWS });

async function confirmBothFlags() {
    await pressButton('Next flagged');
    await pressButton('Confirm');
    await pressButton('Confirm');
}

describe('review', () => {
    test('acceptance check 3: flagged review', async () => {
        await openFlaggedSheet();
        expect(screen.getByText('2 cells to review')).toBeOnTheScreen();
        expect(screen.getAllByTestId('flag-fill')).toHaveLength(2);

        await pressButton('Next flagged');
        await typeText('North');
        await pressButton('Confirm');
        expect(screen.getByText('1 cell to review')).toBeOnTheScreen();

        await pressButton('Confirm');
        await pressButton('Done');
        expect(screen.getByText('0 cells to review')).toBeOnTheScreen();
        expect(getCell('B2')).toHaveTextContent('North');
        await waitUntil(() => expect(screen.queryAllByTestId('flag-fill')).toHaveLength(0));
    });

    test('Confirm moves to the next flagged cell in the same text field', async () => {
        await openFlaggedSheet();
        await pressButton('Next flagged');
        const field = getCellField();
        await pressButton('Confirm');
        expect(getCellField()).toBe(field);
        expect(field).toHaveDisplayValue('6.1O');
    });

    test('a flagged cell says why it is flagged', async () => {
        await openFlaggedSheet();
        await pressCell('C4');
        expect(screen.getByText(/letter O/)).toBeOnTheScreen();
    });

    test('a cell with unread marks asks for the text in the photo', async () => {
        await openEditor({ rows: [['Bolts', { text: '', confidence: 0 }]], headerRow: false });
        await pressButton('Column B, row 1, not read, needs review');
        expect(getCellField()).toHaveProp('placeholder', expect.stringMatching(/^Type /));
    });

    test('one tap applies a suggestion and confirms the cell', async () => {
        await openFlaggedSheet();
        await pressCell('C4');
        await pressButton('Use 6.10');
        expect(getCell('C4')).toHaveAccessibleName('Price, row 4, 6.10, reviewed');
    });

    test('skipping a flagged cell leaves it flagged', async () => {
        await openFlaggedSheet();
        await pressButton('Next flagged');
        await pressButton('Next flagged cell');
        expect(screen.getByRole('heading', { name: 'C4 · Price' })).toBeOnTheScreen();
        expect(getCell('B2')).toHaveAccessibleName('Shelf, row 2, Narth, needs review');
    });

    test('the last Confirm ends in "All reviewed", which offers Export', async () => {
        await openFlaggedSheet();
        await confirmBothFlags();
        expect(screen.getByText('All reviewed')).toBeOnTheScreen();
        fireEvent.press(screen.getAllByRole('button', { name: 'Export' }).at(-1));
        expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
    });

    test('each Confirm plays a light haptic', async () => {
        const { services } = await openFlaggedSheet();
        await confirmBothFlags();
        expect(services.haptics.playLightImpact).toHaveBeenCalledTimes(2);
    });

    test('reaching 0 plays a success haptic', async () => {
        const { services } = await openFlaggedSheet();
        await confirmBothFlags();
        expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
    });

    test('the counter is announced when it changes', async () => {
        await openFlaggedSheet();
        await pressButton('Next flagged');
        AccessibilityInfo.announceForAccessibility.mockClear();
        await pressButton('Confirm');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 cell to review');
    });

    test('undoing a Confirm flags the cell again', async () => {
        await openFlaggedSheet();
        await confirmBothFlags();
        await pressButton('Undo');
        expect(screen.getByText('1 cell to review')).toBeOnTheScreen();
    });
});

describe('cell editor', () => {
    test('Confirm closes the editor of a cell that is not flagged', async () => {
        await openFlaggedSheet();
        await typeInCell('A2', 'Screws');
        await pressButton('Confirm');
        expect(queryCellField()).toBeNull();
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('the keyboard’s return key confirms', async () => {
        await openEditor();
        await typeInCell('A2', 'Screws');
        await pressReturnKey();
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('Clear empties the cell', async () => {
        await openEditor();
        await pressCell('A2');
        await pressButton('Clear');
        await pressButton('Confirm');
        expect(getCell('A2')).toHaveAccessibleName('Item, row 2, empty, reviewed');
    });

    test('the field neither corrects nor capitalises', async () => {
        await openEditor();
        await pressCell('A2');
        expect(getCellField().props).toMatchObject({ autoCorrect: false, autoCapitalize: 'none' });
    });

    test('the field holds 2,000 characters', async () => {
        await openEditor();
        await pressCell('A2');
        expect(getCellField()).toHaveProp('maxLength', 2000);
    });

    test('Next cell continues on the following row', async () => {
        await openEditor();
        await pressCell('C2');
        await pressButton('Next cell');
        expect(getCellField()).toHaveDisplayValue('Washers');
    });

    test('the first cell has no previous cell', async () => {
        await openEditor();
        await pressCell('A1');
        expect(screen.getByRole('button', { name: 'Previous cell' })).toBeDisabled();
    });

    test('Android’s back button closes the cell editor and stays in the grid', async () => {
        await openEditor();
        await pressCell('A2');
        await pressBackButton();
        expect(queryCellField()).toBeNull();
        expect(getCell('A2')).toBeOnTheScreen();
    });

    test.each([
        ['Close', () => pressButton('Close cell editor')],
        ['Android’s back button', pressBackButton],
        ['Next cell', () => pressButton('Next cell')],
        ['tapping another cell', () => pressCell('B3')],
        ['tapping an index', () => pressButton('Row 4')],
    ])('%s keeps typed text', async (_, leaveCell) => {
        await openEditor();
        await typeInCell('A2', 'Screws');
        await leaveCell();
        expect(getCell('A2')).toHaveTextContent('Screws');
    });

    test('Export includes text that is still in the field', async () => {
        const { services } = await openEditor();
        await typeInCell('A2', 'Screws');
        await pressButton('Export');
        await pressButton('Copy');
        expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('Screws'));
    });
});
