import { screen } from '@testing-library/react-native';
import { SUPPLY_ROWS } from '../fixtures/tables.js';
import {
    addPage,
    HEADER,
    JOINED_ROWS,
    leaveEditor,
    NEW_ROWS,
    openEditorWithTwoPages,
    scanPage,
} from '../support/addPageFlows.js';
import { createLines } from '../support/createLines.js';
import {
    getCell,
    getGridText,
    openEditor,
    readStoredText,
    typeInCell,
} from '../support/editorFlows.js';
import {
    pressButton,
    restartApp,
    selectMenuAction,
    setLayout,
    waitUntil,
} from '../support/renderApp.js';
import { readStoredSheets } from '../support/storedSheets.js';

describe('joining', () => {
    test('the rows of a page without a header are appended', async () => {
        await openEditorWithTwoPages();
        expect(getGridText()).toEqual(JOINED_ROWS);
    });

    test('the added rows are counted', async () => {
        await openEditorWithTwoPages();
        expect(screen.getByText('3 rows added')).toBeOnTheScreen();
    });

    test('a repeated header is left out', async () => {
        const { services } = await openEditor();
        await addPage(services, [HEADER, ...NEW_ROWS]);
        expect(getGridText()).toEqual(JOINED_ROWS);
    });

    test('a column that is entirely empty on the page stays empty', async () => {
        const { services } = await openEditor();
        const rows = NEW_ROWS.map(([item, , price]) => [item, '', price]);
        await addPage(services, rows);
        expect(getGridText()).toEqual([...SUPPLY_ROWS, ...rows]);
    });

    test('a page shot from another distance joins the same columns', async () => {
        const { services } = await openEditor();
        const shrinkBox = ({ x, y, w, h }) => ({
            x: x / 2 + 0.3,
            y: y / 2 + 0.2,
            w: w / 2,
            h: h / 2,
        });
        const lines = createLines(NEW_ROWS).map((line) => ({
            ...line,
            bbox: shrinkBox(line.bbox),
        }));
        await scanPage(services, lines);
        await waitUntil(() => screen.getByText('3 rows added'));
        expect(getGridText()).toEqual(JOINED_ROWS);
    });

    test('a column that the user deleted is added again, not dropped', async () => {
        const { services } = await openEditor();
        await pressButton('Column B');
        await selectMenuAction('Delete column');
        await addPage(services, [HEADER, ...NEW_ROWS]);
        expect(screen.getByText('3 rows and 1 column added')).toBeOnTheScreen();
        expect(getGridText().slice(4, 6)).toEqual([['Brackets', '', '1.85'], NEW_ROWS[0]]);
    });

    test('columns that the user merged are merged on the new page too', async () => {
        const { services } = await openEditor();
        await pressButton('Column A');
        await selectMenuAction('Merge with column on the right');
        await addPage(services, [HEADER, ...NEW_ROWS]);
        expect(getGridText()[5]).toEqual(['Screws North', '4.20']);
    });

    test('adding a page is one undo step', async () => {
        await openEditorWithTwoPages();
        await pressButton('Undo');
        expect(getGridText()).toEqual(SUPPLY_ROWS);
    });

    test('existing edits and confirmations are untouched', async () => {
        const { services } = await openEditor();
        await typeInCell('A2', 'Nuts');
        await pressButton('Confirm');
        await addPage(services, NEW_ROWS);
        expect(getCell('A2')).toHaveAccessibleName('Item, row 2, Nuts, reviewed');
    });

    test('the running balance is checked across the page break', async () => {
        const { services } = await openEditor({
            rows: [
                ['Details', 'Amount', 'Balance'],
                ['Opening', '100.00', '100.00'],
                ['Sales', '25.50', '125.50'],
                ['Interest', '14.25', '139.75'],
                ['Refund', '31.10', '170.85'],
                ['Grant', '42.00', '212.85'],
            ],
        });
        await addPage(services, [
            ['Deposit', '76.40', '229.25'],
            ['Tips', '12.30', '241.55'],
            ['Fees', '20.05', '261.60'],
        ]);
        expect(getCell('B7')).toHaveAccessibleName(/needs review$/);
    });
});

describe('overlapping photos', () => {
    const OVERLAP_ROWS = SUPPLY_ROWS.slice(-2);

    async function answerOverlapQuestion(answer) {
        const { services } = await openEditor();
        await scanPage(services, createLines([...OVERLAP_ROWS, ...NEW_ROWS]));
        await screen.findByText('2 repeated rows');
        await pressButton(answer);
    }

    test('the repeated rows can be removed', async () => {
        await answerOverlapQuestion('Remove repeats');
        expect(getGridText()).toEqual(JOINED_ROWS);
    });

    test('the repeated rows can be kept', async () => {
        await answerOverlapQuestion('Keep all rows');
        expect(getGridText()).toEqual([...SUPPLY_ROWS, ...OVERLAP_ROWS, ...NEW_ROWS]);
    });

    test('Cancel adds nothing', async () => {
        await answerOverlapQuestion('Cancel');
        expect(getGridText()).toEqual(SUPPLY_ROWS);
    });

    test('the same page twice adds nothing, and says so', async () => {
        const { services } = await openEditor();
        await scanPage(services, createLines(SUPPLY_ROWS));
        await pressButton('Remove repeats');
        expect(screen.getByText('That page has no new rows')).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
    });
});

describe('the sheet stays exactly as it was', () => {
    async function expectUnchanged({ services, sheet }) {
        expect(await readStoredSheets(services)).toEqual([sheet]);
        expect(await readStoredText(services, sheet)).toEqual(SUPPLY_ROWS);
        expect([...services.files.storedImages.keys()]).toEqual(sheet.imagePaths);
    }

    test('after Cancel', async () => {
        const editor = await openEditor();
        const resumeRecogniser = editor.services.recogniser.pause();
        await scanPage(editor.services, createLines(NEW_ROWS));
        await pressButton('Cancel');
        resumeRecogniser();
        await leaveEditor(editor.services);
        await expectUnchanged(editor);
    });

    test('after a photo with no text', async () => {
        const editor = await openEditor();
        await scanPage(editor.services, []);
        await screen.findByText(/^No text found/);
        await pressButton('Cancel');
        await expectUnchanged(editor);
    });

    test('after a failure of the recogniser', async () => {
        const editor = await openEditor();
        editor.services.recogniser.error = new Error('Recognition failed.');
        await scanPage(editor.services, []);
        await screen.findByRole('button', { name: 'Retry' });
        await expectUnchanged(editor);
    });

    test('after the page’s photo cannot be stored', async () => {
        const editor = await openEditor();
        editor.services.files.isFull = true;
        await scanPage(editor.services, createLines(NEW_ROWS));
        await screen.findByText('Not enough space');
        await pressButton('Cancel');
        await leaveEditor(editor.services);
        await expectUnchanged(editor);
    });

    test('after a kill while the page is read', async () => {
        const editor = await openEditor();
        editor.services.recogniser.pause();
        await scanPage(editor.services, createLines(NEW_ROWS));
        await restartApp(editor.services);
        await expectUnchanged(editor);
    });
});

describe('a long sheet', () => {
    const createLongRows = (rowCount) => [
        HEADER,
        ...Array.from({ length: rowCount - 1 }, (_, row) => ['Pins', 'West', `${row + 1}.25`]),
    ];

    async function overflowSheet() {
        const editor = await openEditor({ rows: createLongRows(199) });
        setLayout(screen.getByTestId('grid'), { width: 390, height: 600 });
        await scanPage(editor.services, createLines(NEW_ROWS));
        await screen.findByText(/200 rows, so 2 rows of this page would be left out/);
        return editor;
    }

    test('scrolls to the first new row', async () => {
        const { services } = await openEditor({ rows: createLongRows(100) });
        setLayout(screen.getByTestId('grid'), { width: 390, height: 600 });
        await addPage(services, NEW_ROWS);
        await waitUntil(() => expect(getCell('A101')).toHaveTextContent('Screws'));
    });

    test('at the row limit, can be left as it is', async () => {
        const { services, sheet } = await overflowSheet();
        await pressButton('Cancel');
        expect(await leaveEditor(services)).toEqual([sheet]);
    });

    test('at the row limit, can take the rows that fit', async () => {
        const { services } = await overflowSheet();
        await pressButton('Add what fits');
        expect(await leaveEditor(services)).toMatchObject([{ rowCount: 200 }]);
    });

    test('at the row limit, can put the whole page in a new scan', async () => {
        const { services } = await overflowSheet();
        await pressButton('Put page in a new scan');
        await screen.findByRole('button', { name: /^Rename Scan / });
        expect(getGridText()).toEqual(NEW_ROWS);
        expect(await leaveEditor(services)).toMatchObject([{ rowCount: 3 }, { rowCount: 199 }]);
    });
});
