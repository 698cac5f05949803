import { fireEvent, screen, within } from '@testing-library/react-native';
import { describeCell } from '../../src/components/editor/cellNames.js';
import { fonts } from '../../src/styles/theme.js';
import { createNumberRows } from '../fixtures/tables.js';
import { getCell, openEditor, pressCell, queryCell, typeText } from '../support/editorFlows.js';
import { flushPromises, pressButton, setLayout, waitUntil } from '../support/renderApp.js';

// A cell calls describeCell once per render, so its calls list the cells that rendered.
jest.mock('../../src/components/editor/cellNames.js', () => {
    const cellNames = jest.requireActual('../../src/components/editor/cellNames.js');
    return { ...cellNames, describeCell: jest.fn(cellNames.describeCell) };
});

const FAR_OFFSET = 100000;

async function openLargestSheet(rows = createNumberRows(200, 50)) {
    await openEditor({ rows });
    setLayout(screen.getByTestId('grid'), { width: 390, height: 600 });
}

async function scrollGrid({ x, y }) {
    const event = { nativeEvent: { contentOffset: { x, y } } };
    fireEvent.scroll(screen.getByTestId('grid-horizontal-scroll'), event);
    fireEvent.scroll(screen.getByTestId('grid-vertical-scroll'), event);
    await flushPromises();
}

const countMountedCells = () => screen.getAllByTestId(/^cell-[A-Z]+\d+$/).length;

describe('at 200 × 50', () => {
    test('at most 500 cells are mounted', async () => {
        await openLargestSheet();
        expect(countMountedCells()).toBeLessThanOrEqual(500);
        await scrollGrid({ x: 2000, y: 4000 });
        expect(countMountedCells()).toBeLessThanOrEqual(500);
    });

    test('scrolling to the end mounts the last cell and unmounts the first', async () => {
        await openLargestSheet();
        await scrollGrid({ x: FAR_OFFSET, y: FAR_OFFSET });
        expect(getCell('AX200')).toBeOnTheScreen();
        expect(queryCell('A2')).toBeNull();
    });

    test('the header row stays mounted at the end', async () => {
        await openLargestSheet();
        await scrollGrid({ x: 0, y: FAR_OFFSET });
        expect(getCell('A1')).toHaveTextContent('Sensor 1');
    });

    test('an edit re-renders only the cell that changed', async () => {
        await openLargestSheet();
        await pressCell('B3');
        describeCell.mockClear();
        await typeText('12345');
        await pressButton('Confirm');
        const renderedCells = describeCell.mock.calls.map(([{ row, col }]) => ({ row, col }));
        expect(renderedCells).toEqual([{ row: 2, col: 1 }]);
    });

    test('Next flagged scrolls to a cell that is far out of view', async () => {
        const rows = createNumberRows(200, 50);
        rows[149][25] = { text: '12345', confidence: 0.1 };
        await openLargestSheet(rows);
        await pressButton('Next flagged');
        await waitUntil(() => expect(getCell('Z150')).toBeSelected());
    });
});

test('numbers are right-aligned in DM Mono', async () => {
    await openEditor();
    const numberStyle = { fontFamily: fonts.mono, textAlign: 'right' };
    expect(within(getCell('C2')).getByText('3.40')).toHaveStyle(numberStyle);
});

test('words are set in DM Sans', async () => {
    await openEditor();
    expect(within(getCell('A2')).getByText('Bolts')).toHaveStyle({ fontFamily: fonts.regular });
});

test('a cell reads as its column header, row and value', async () => {
    await openEditor();
    expect(getCell('B3')).toHaveAccessibleName('Shelf, row 3, South');
});

test('selecting a cell highlights its row and column indices', async () => {
    await openEditor();
    await pressCell('B3');
    expect(screen.getByRole('button', { name: 'Row 3' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Column B' })).toBeSelected();
});
