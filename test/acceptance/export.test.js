import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { decodeText, getValueRows, readWorksheet } from '../export/readers.js';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import { pressBackButton } from '../support/deviceEvents.js';
import { openExportSheet, shareFile } from '../support/exportFlows.js';
import { openSheet } from '../support/flows.js';
import { pressButton, pressControl, restartApp } from '../support/renderApp.js';

const NUMBER_SWITCH = 'Store numbers as numbers';
const ROWS_WITH_THREE_FLAGS = [
    ['Item', 'Shelf'],
    ['Bolts', { text: 'North', confidence: 0.2 }],
    [
        { text: 'Washers', confidence: 0.2 },
        { text: 'South', confidence: 0.2 },
    ],
];

async function shareWorksheet(services) {
    const { bytes } = await shareFile(services);
    // Parsing takes several turns of the event loop, in which the app's timers fire.
    return act(() => readWorksheet(bytes));
}

test('acceptance check 4: CSV quoting', async () => {
    const services = await openExportSheet({
        rows: [
            ['Item', 'Note'],
            ['Bolts', 'a,"b"'],
        ],
    });
    await pressControl('radio', 'CSV');
    await pressControl('radio', 'Comma');
    const { bytes } = await shareFile(services);
    expect(decodeText(bytes)).toBe('\uFEFFItem,Note\r\nBolts,"a,""b"""\r\n');
});

test('acceptance check 5: XLSX export', async () => {
    const services = await openExportSheet({
        title: 'Supplies',
        settings: { exportFormat: 'csv' },
    });
    await pressControl('radio', 'XLSX');
    const worksheet = await shareWorksheet(services);
    expect(getValueRows(worksheet)).toEqual(SUPPLY_ROWS);
    expect(worksheet.name).toBe('Supplies');
});

test('acceptance check 6: unreviewed warning', async () => {
    await openExportSheet({ rows: ROWS_WITH_THREE_FLAGS });
    await pressButton('Share');
    expect(screen.getByText('3 cells not reviewed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export anyway' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review' })).toBeOnTheScreen();
});

describe('unreviewed warning', () => {
    test('Export anyway shares the file', async () => {
        const services = await openExportSheet({ rows: ROWS_WITH_THREE_FLAGS });
        await pressButton('Share');
        expect((await shareFile(services, 'Export anyway')).fileName).toBe('Supplies.xlsx');
    });

    test('Review opens the first flagged cell instead of sharing', async () => {
        const services = await openExportSheet({ rows: ROWS_WITH_THREE_FLAGS });
        await pressButton('Share');
        await pressButton('Review');
        expect(await screen.findByLabelText('Cell text')).toHaveDisplayValue('North');
        expect(services.files.exports).toEqual([]);
    });

    test('dismissing it returns to the Export sheet with the choices kept', async () => {
        await openExportSheet({ rows: ROWS_WITH_THREE_FLAGS });
        await pressControl('radio', 'CSV');
        await pressButton('Share');
        await pressBackButton();
        expect(await screen.findByRole('radio', { name: 'CSV' })).toBeChecked();
    });

    test('Copy waits for Copy anyway', async () => {
        const { clipboard } = await openExportSheet({ rows: ROWS_WITH_THREE_FLAGS });
        await pressButton('Copy');
        expect(clipboard.copyText).not.toHaveBeenCalled();
        await pressButton('Copy anyway');
        expect(clipboard.copyText).toHaveBeenCalledTimes(1);
    });
});

describe('format and delimiter', () => {
    const rows = [
        ['Item', 'Price'],
        ['Bolts', '3,40'],
    ];
    const settings = { exportFormat: 'csv', delimiter: ';' };

    test('start from the settings', async () => {
        const { bytes } = await shareFile(await openExportSheet({ rows, settings }));
        expect(decodeText(bytes)).toBe('\uFEFFItem;Price\r\nBolts;3,40\r\n');
    });

    test('the chosen delimiter overrides the setting', async () => {
        const services = await openExportSheet({ rows, settings });
        await pressControl('radio', 'Tab');
        const { bytes } = await shareFile(services);
        expect(decodeText(bytes)).toBe('\uFEFFItem\tPrice\r\nBolts\t3,40\r\n');
    });

    test.each([
        ['csv', 'text/csv'],
        ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
    ])('a %s file is shared as %s', async (exportFormat, expectedMimeType) => {
        const { mimeType } = await shareFile(await openExportSheet({ settings: { exportFormat } }));
        expect(mimeType).toBe(expectedMimeType);
    });
});

describe('file name', () => {
    test('defaults to the title', async () => {
        await openExportSheet({ title: 'Supplies' });
        expect(screen.getByLabelText('File name')).toHaveDisplayValue('Supplies');
    });

    test.each([
        ['has its invalid characters replaced', 'Q1/Q2: stock', 'Q1_Q2_ stock.xlsx'],
        ['reverts to the title when blank', '  ', 'Supplies.xlsx'],
    ])('%s', async (_, name, expectedFileName) => {
        const services = await openExportSheet({ title: 'Supplies' });
        fireEvent.changeText(screen.getByLabelText('File name'), name);
        expect((await shareFile(services)).fileName).toBe(expectedFileName);
    });

    test('is the only field while the keyboard is open', async () => {
        await openExportSheet();
        useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true }));
        fireEvent(screen.getByLabelText('File name'), 'focus');
        expect(screen.queryByRole('radio', { name: 'CSV' })).toBeNull();
    });

    test('does not rename the worksheet', async () => {
        const services = await openExportSheet({ title: 'Supplies' });
        fireEvent.changeText(screen.getByLabelText('File name'), 'For Ann');
        expect((await shareWorksheet(services)).name).toBe('Supplies');
    });
});

describe('values that Excel would alter', () => {
    const rows = [['Code'], ['00742'], ['00743']];
    const settings = { exportFormat: 'csv' };

    test('are counted when the format is CSV', async () => {
        await openExportSheet({ rows, settings });
        expect(screen.getByText('Excel would change 2 values')).toBeOnTheScreen();
    });

    test('are kept after Use XLSX', async () => {
        const services = await openExportSheet({ rows, settings });
        await pressButton('Use XLSX');
        expect(getValueRows(await shareWorksheet(services))).toEqual(rows);
    });

    test('are not mentioned when there are none', async () => {
        await openExportSheet({ settings });
        expect(screen.queryByText(/Excel would change/)).toBeNull();
    });
});

describe(NUMBER_SWITCH, () => {
    test('stores the numbers of the body as numbers', async () => {
        const services = await openExportSheet({ rows: [['2024'], ['1.204,50']] });
        await pressControl('switch', NUMBER_SWITCH);
        expect(getValueRows(await shareWorksheet(services))).toEqual([['2024'], [1204.5]]);
    });

    test('includes a first row that is not a header', async () => {
        const services = await openExportSheet({ rows: [['12'], ['8']], headerRow: false });
        await pressControl('switch', NUMBER_SWITCH);
        expect(getValueRows(await shareWorksheet(services))).toEqual([[12], [8]]);
    });

    test('is remembered after a restart', async () => {
        const services = await openExportSheet({ title: 'Supplies' });
        await pressControl('switch', NUMBER_SWITCH);
        await restartApp(services);
        await openSheet('Supplies');
        await pressButton('Export');
        expect(screen.getByRole('switch', { name: NUMBER_SWITCH })).toBeChecked();
    });

    test('applies to this export when it cannot be remembered', async () => {
        const services = await openExportSheet({ rows: [['Qty'], ['12']] });
        services.keyValueStore.isFull = true;
        await pressControl('switch', NUMBER_SWITCH);
        expect(await screen.findByText(/Couldn’t remember this choice/)).toBeOnTheScreen();
        expect(getValueRows(await shareWorksheet(services))).toEqual([['Qty'], [12]]);
    });

    describe('with an ambiguous value', () => {
        const sheet = { rows: [['Qty'], ['1,234']], settings: { storeNumbers: true } };

        test('keeps it as text by default', async () => {
            const services = await openExportSheet(sheet);
            expect(getValueRows(await shareWorksheet(services))).toEqual([['Qty'], ['1,234']]);
        });

        test('stores it with the chosen reading', async () => {
            const services = await openExportSheet(sheet);
            await pressControl('radio', 'Thousands');
            expect(getValueRows(await shareWorksheet(services))).toEqual([['Qty'], [1234]]);
        });
    });
});
