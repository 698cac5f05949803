import { applyEdit } from '../../../src/sheet/edits.js';
import { joinPage } from '../../../src/sheet/pages/joinPage.js';
import {
    createPage,
    createStatement,
    FIRST_ROWS,
    getAddedTexts,
    HEADER,
    NEXT_ROWS,
} from './pageFixtures.js';

const OVERLAP_ROWS = FIRST_ROWS.slice(-3);
const REMOVE_REPEATS = { removeRepeats: true };

const createOverlappingPage = (textRows = OVERLAP_ROWS) => createPage([...textRows, ...NEXT_ROWS]);
const countRepeats = (table, page) => joinPage(table, page).repeatedRowCount;

describe('overlapping rows', () => {
    test('are counted', () => {
        expect(countRepeats(createStatement(), createOverlappingPage())).toBe(3);
    });

    test('are kept by default', () => {
        expect(getAddedTexts(createStatement(), createOverlappingPage())).toEqual([
            ...OVERLAP_ROWS,
            ...NEXT_ROWS,
        ]);
    });

    test('are left out with removeRepeats', () => {
        const page = createOverlappingPage();
        expect(getAddedTexts(createStatement(), page, REMOVE_REPEATS)).toEqual(NEXT_ROWS);
    });

    test('are found when there is only one', () => {
        expect(countRepeats(createStatement(), createOverlappingPage([FIRST_ROWS[5]]))).toBe(1);
    });

    test('are found when the same page is added twice', () => {
        expect(countRepeats(createStatement(), createPage([HEADER, ...FIRST_ROWS]))).toBe(6);
    });

    test('are found despite misread characters', () => {
        const page = createOverlappingPage([
            ['07/03/2O26', 'lnvoice paid', '', '420,00', '1,221.45'],
            ['09/03/2026', 'Train tickel', '31.90', '', '1,189.55'],
            ['12/03/2026', 'Office rent', '650.00', '', '589.55'],
        ]);
        expect(countRepeats(createStatement(), page)).toBe(3);
    });

    test('include an illegible row between two matches', () => {
        const page = createOverlappingPage([
            FIRST_ROWS[3],
            ['', 'Tr~n', '3', '', ''],
            FIRST_ROWS[5],
        ]);
        expect(countRepeats(createStatement(), page)).toBe(3);
    });

    test('are found despite a correction by the user', () => {
        const edit = { type: 'cellEdit', payload: { row: 6, col: 1, text: 'Landlord, March' } };
        const page = createOverlappingPage([FIRST_ROWS[5]]);
        expect(countRepeats(applyEdit(createStatement(), edit), page)).toBe(1);
    });

    test('are found after the user deleted a column', () => {
        const table = applyEdit(createStatement(), { type: 'colDelete', payload: { col: 1 } });
        expect(countRepeats(table, createOverlappingPage())).toBe(3);
    });

    test('are found below a row that the edge of the photo cut', () => {
        const page = createOverlappingPage([['', 'Elcc', '', '', ''], ...OVERLAP_ROWS]);
        expect(countRepeats(createStatement(), page)).toBe(3);
    });

    test('exclude a row that the table lacks', () => {
        const table = applyEdit(createStatement(), { type: 'rowDelete', payload: { row: 5 } });
        expect(getAddedTexts(table, createOverlappingPage(), REMOVE_REPEATS)).toEqual([
            FIRST_ROWS[4],
            ...NEXT_ROWS,
        ]);
    });

    test('exclude the good copy of a last row that the edge of the photo cut', () => {
        const table = createPage([HEADER, ...FIRST_ROWS.slice(0, 5), ['', 'Offi', '', '', '']]);
        expect(getAddedTexts(table, createOverlappingPage(), REMOVE_REPEATS)).toEqual([
            FIRST_ROWS[5],
            ...NEXT_ROWS,
        ]);
    });
});

describe('no overlap is reported', () => {
    test('for rows that repeat the middle of the table', () => {
        const page = createOverlappingPage(FIRST_ROWS.slice(1, 3));
        expect(countRepeats(createStatement(), page)).toBe(0);
    });

    test('for the same payment on another day', () => {
        const page = createOverlappingPage([['13/03/2026', 'Office rent', '650.00', '', '539.55']]);
        expect(countRepeats(createStatement(), page)).toBe(0);
    });

    test('for numbered rows that differ by one character', () => {
        const createRows = (numbers) =>
            numbers.map((number) => [`Item ${number}`, `SK-10${number}`, `${number}.00`]);
        const table = createPage(createRows([21, 22, 23, 24]), { headerRow: false });
        expect(countRepeats(table, createPage(createRows([25, 26, 27])))).toBe(0);
    });

    test('for a register in which only the names differ', () => {
        const layout = Array.from({ length: 11 }, (_, col) => ({ left: 8 * col }));
        const createRegister = (names) =>
            createPage(
                names.map((name) => [name, ...new Array(10).fill('P')]),
                { layout, headerRow: false },
            );
        const table = createRegister(['Amara', 'Jonas', 'Priya']);
        expect(countRepeats(table, createRegister(['Tomasz', 'Wen', 'Yusuf']))).toBe(0);
    });
});
