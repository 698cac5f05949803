import { applyEdit } from '../../../src/sheet/edits.js';
import {
    createPage,
    createStatement,
    FIRST_ROWS,
    getAddedTexts,
    HEADER,
    NEXT_ROWS,
} from './pageFixtures.js';

const createTitle = (text) => ['', text, '', '', ''];

describe('a repeated header is left out', () => {
    test('when it is identical', () => {
        const page = createPage([HEADER, ...NEXT_ROWS]);
        expect(getAddedTexts(createStatement(), page)).toEqual(NEXT_ROWS);
    });

    test('when it is slightly misread', () => {
        const page = createPage([
            ['Dale', 'Descripti0n', 'Deblt', 'Credil', 'BaIance'],
            ...NEXT_ROWS,
        ]);
        expect(getAddedTexts(createStatement(), page)).toEqual(NEXT_ROWS);
    });

    test('when the page was not recognised as having one', () => {
        const page = createPage([HEADER, ...NEXT_ROWS], { headerRow: false });
        expect(getAddedTexts(createStatement(), page)).toEqual(NEXT_ROWS);
    });

    test('when the user retyped several labels', () => {
        const table = ['When', 'Payee', 'Out'].reduce(
            (result, text, col) =>
                applyEdit(result, { type: 'cellEdit', payload: { row: 0, col, text } }),
            createStatement(),
        );
        expect(getAddedTexts(table, createPage([HEADER, ...NEXT_ROWS]))).toEqual(NEXT_ROWS);
    });

    test('with the repeated title above it', () => {
        const table = createPage([createTitle('Statement page 1'), HEADER, ...FIRST_ROWS], {
            headerRow: false,
        });
        const page = createPage([createTitle('Statement page 2'), HEADER, ...NEXT_ROWS]);
        expect(getAddedTexts(table, page)).toEqual(NEXT_ROWS);
    });

    test('with its second row', () => {
        const units = ['', '', 'EUR', 'EUR', 'EUR'];
        const table = createPage([HEADER, units, ...FIRST_ROWS]);
        expect(getAddedTexts(table, createPage([HEADER, units, ...NEXT_ROWS]))).toEqual(NEXT_ROWS);
    });

    test('when its labels are years', () => {
        const header = ['Region', '2024', '2025'];
        const table = createPage([header, ['North', '410', '385']]);
        const page = createPage([header, ['South', '97', '120']]);
        expect(getAddedTexts(table, page)).toEqual([['South', '97', '120']]);
    });

    test('when its labels are years below a repeated title', () => {
        const headerRows = [
            ['', 'Orders', ''],
            ['Region', '2024', '2025'],
        ];
        const table = createPage([...headerRows, ['North', '410', '385']], { headerRow: false });
        const page = createPage([...headerRows, ['South', '97', '120']]);
        expect(getAddedTexts(table, page)).toEqual([['South', '97', '120']]);
    });

    test('in a table of words only', () => {
        const table = createPage([
            ['Name', 'Team'],
            ['Amara', 'Sales'],
        ]);
        const page = createPage([
            ['Narne', 'Team'],
            ['Jonas', 'Support'],
        ]);
        expect(getAddedTexts(table, page)).toEqual([['Jonas', 'Support']]);
    });
});

describe('a row that is not a repeated header is kept', () => {
    test('above the header', () => {
        const title = createTitle('Savings account');
        const page = createPage([title, HEADER, ...NEXT_ROWS]);
        expect(getAddedTexts(createStatement(), page)).toEqual([title, ...NEXT_ROWS]);
    });

    test('when it equals the first row of a table without a header', () => {
        const table = createPage(FIRST_ROWS, { headerRow: false });
        const textRows = [FIRST_ROWS[0], ...NEXT_ROWS];
        expect(getAddedTexts(table, createPage(textRows))).toEqual(textRows);
    });

    test('when it differs by one digit from a data row marked as the header', () => {
        const textRows = [['08/03/2026', ...FIRST_ROWS[0].slice(1)]];
        expect(getAddedTexts(createPage(FIRST_ROWS), createPage(textRows))).toEqual(textRows);
    });

    test('when it shares most words with a data row marked as the header', () => {
        const table = createPage([
            ['Amara', 'Sales', 'Leeds'],
            ['Jonas', 'Support', 'York'],
        ]);
        const textRows = [['Priya', 'Sales', 'Leeds']];
        expect(getAddedTexts(table, createPage(textRows))).toEqual(textRows);
    });

    test('when each of its cells contains the label above it', () => {
        const table = createPage([
            ['Team', 'Coach'],
            ['Team A', 'Coach Amara'],
        ]);
        const textRows = [['Team B', 'Coach Jonas']];
        expect(getAddedTexts(table, createPage(textRows))).toEqual(textRows);
    });

    test('when it carries a balance directly below the header', () => {
        const createCarriedRow = (amount) => ['', 'Brought forward', '', '', amount];
        const table = createPage([HEADER, createCarriedRow('539.50'), ...FIRST_ROWS]);
        const textRows = [createCarriedRow('539.55'), ...NEXT_ROWS];
        expect(getAddedTexts(table, createPage([HEADER, ...textRows]))).toEqual(textRows);
    });
});
