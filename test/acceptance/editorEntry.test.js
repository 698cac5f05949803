import { screen } from '@testing-library/react-native';
import {
    getCellField,
    getGridText,
    openEditor,
    pressCell,
    pressReturnKey,
    queryCellField,
    typeInCell,
    typeText,
} from '../support/editorFlows.js';
import { pressButton } from '../support/renderApp.js';

const UNREAD = { text: '', confidence: 0 };
const CHECKLIST_ROWS = [
    ['Room', 'Locked'],
    ['Office', UNREAD],
    ['Kitchen', UNREAD],
];

describe('unread marks', () => {
    async function reviewRows(rows) {
        await openEditor({ rows });
        await pressButton('Next flagged');
    }

    test('become a check mark with one tap', async () => {
        await reviewRows(CHECKLIST_ROWS);

        await pressButton('Use ✓');

        expect(getGridText()[1]).toEqual(['Office', '✓']);
    });

    test('offer the character typed for the previous mark', async () => {
        await reviewRows(CHECKLIST_ROWS);

        await typeText('x');
        await pressButton('Confirm');

        expect(screen.getByRole('button', { name: 'Use x' })).toBeOnTheScreen();
    });

    test('offer no check mark in a column of numbers', async () => {
        await reviewRows([
            ['Room', 'Desks'],
            ['Office', UNREAD],
            ['Hall', '12'],
            ['Lab', '30'],
            ['Shop', '14'],
        ]);

        expect(screen.queryByRole('button', { name: 'Use ✓' })).not.toBeOnTheScreen();
    });

    test('are dismissed by a button that says the cell stays empty', async () => {
        await reviewRows(CHECKLIST_ROWS);

        await pressButton('Leave empty');

        expect(screen.getByText('1 cell to review')).toBeOnTheScreen();
    });
});

describe('the Return key outside a review', () => {
    test('opens the cell below', async () => {
        await openEditor();
        await typeInCell('A2', 'Screws');

        await pressReturnKey();

        expect(getCellField()).toHaveDisplayValue('Washers');
    });

    test('leaves the keyboard open', async () => {
        await openEditor();

        await pressCell('A2');

        expect(getCellField()).toHaveProp('submitBehavior', 'submit');
    });

    test('closes the cell editor in the last row', async () => {
        await openEditor();
        await pressCell('A5');

        await pressReturnKey();

        expect(queryCellField()).not.toBeOnTheScreen();
    });
});

test('the cell editor names the row, which may be scrolled out of view', async () => {
    await openEditor();

    await pressCell('C3');

    expect(screen.getAllByText('Washers')).toHaveLength(2);
});
