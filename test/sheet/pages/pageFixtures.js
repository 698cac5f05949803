import { joinPage } from '../../../src/sheet/pages/joinPage.js';
import { createTable, getTextRows } from '../../../src/sheet/table.js';

const CHARACTER_WIDTH = 0.01;
const ROW_PITCH = 0.03;

/** A statement's columns: the edge that each is aligned to, in characters from the left. */
export const STATEMENT_LAYOUT = [
    { left: 0 },
    { left: 13 },
    { right: 46 },
    { right: 58 },
    { right: 72 },
];
export const HEADER = ['Date', 'Description', 'Debit', 'Credit', 'Balance'];
export const FIRST_ROWS = [
    ['01/03/2026', 'Opening deposit', '', '900.00', '900.00'],
    ['02/03/2026', 'Corner bakery', '12.40', '', '887.60'],
    ['04/03/2026', 'Electricity', '86.15', '', '801.45'],
    ['07/03/2026', 'Invoice paid', '', '420.00', '1,221.45'],
    ['09/03/2026', 'Train ticket', '31.90', '', '1,189.55'],
    ['12/03/2026', 'Office rent', '650.00', '', '539.55'],
];
export const NEXT_ROWS = [
    ['15/03/2026', 'Stationery', '23.75', '', '515.80'],
    ['18/03/2026', 'Customer refund', '', '64.20', '580.00'],
    ['21/03/2026', 'Phone contract', '29.99', '', '550.01'],
];

/** Returns the Table of `textRows` printed in `layout` and photographed at `scale` and `shift`. */
export function createPage(textRows, options = {}) {
    const { layout = STATEMENT_LAYOUT, scale = 1, shift = 0.05 } = options;
    const { headerRow = true, imagePath = 'page.jpg' } = options;
    const createCell = (text, row, col) => {
        if (text === '') return { text, confidence: null, bbox: null };
        const left = layout[col].left ?? layout[col].right - text.length;
        const bbox = {
            x: shift + left * CHARACTER_WIDTH * scale,
            y: row * ROW_PITCH * scale,
            w: text.length * CHARACTER_WIDTH * scale,
            h: (ROW_PITCH / 2) * scale,
        };
        return { text, confidence: 0.9, bbox };
    };
    const rows = textRows.map((texts, row) => texts.map((text, col) => createCell(text, row, col)));
    return createTable({ rows, headerRow }, [imagePath]);
}

export function createStatement() {
    return createPage([HEADER, ...FIRST_ROWS], { imagePath: 'first.jpg' });
}

export function selectCols(items, cols) {
    return cols.map((col) => items[col]);
}

/** Returns a statement page on which only the columns at `cols` were found. */
export function createPartialPage(textRows, cols, options) {
    return createPage(
        textRows.map((texts) => selectCols(texts, cols)),
        { layout: selectCols(STATEMENT_LAYOUT, cols), ...options },
    );
}

/** Joins the page and returns the texts of the added rows. */
export function getAddedTexts(table, pageTable, options) {
    const result = joinPage(table, pageTable, options);
    return getTextRows(result.table).slice(result.firstAddedRow);
}
