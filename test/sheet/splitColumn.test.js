import { applyEdit } from '../../src/sheet/edits.js';
import { getTextRows } from '../../src/sheet/table.js';
import { buildTable, patchCell } from './tableBuilders.js';

const SPLIT_EDIT = { type: 'colSplit', payload: { col: 0 } };

/** Joins each "left|right" with a space, splits the column, and returns it in the same notation. */
function rejoinAndSplit(lines, headerRow = false) {
    const texts = lines.map((line) => line.replace('|', ' '));
    const table = applyEdit(buildTable(texts, { headerRow }), SPLIT_EDIT);
    return getTextRows(table).map((parts) => parts.join('|'));
}

test.each([
    ['a date from a description', ['02/03/2026|Corner bakery', '3/3/2026|Flat 12']],
    ['a date with a month name', ['2 Mar 2026|Corner bakery', 'Mar 14|City water']],
    ['a trailing amount from text', ['Corner bakery|4.50', 'Rent for March|(1,250.00)']],
    ['an amount with spaces', ['Miete März|1 204,50 €', 'Strom|83,20 €']],
    ['an amount from text that ends in a number', ['Branch 12|450.00', 'Rent|9.00']],
    ['a number from its unit', ['12.5|kg', '1 200|sq ft']],
    ['a row number from a name that ends in a number', ['1|Pupil 1041', '2|Pupil 1048']],
    ['row numbers of which some were not read', ['|Pupil 1041', '2|Pupil 1048', '3|Pupil 1055']],
    ['a trailing count from text', ['7 Up|12', 'Cola|40', 'Tonic|6']],
    ['a trailing amount from text that starts with a number', ['2 Teas|4.50', '1 Cake|3.00']],
    ['two numbers', ['120|340', '7.5|12']],
    ['the first word of plain text', ['Ada|King Lovelace', 'Alan|Turing']],
    ['a lone description to the right of the dates', ['|Opening balance', '02/03/2026|Rent']],
    ['a lone amount to the right of the text', ['City water|38.00', '|4.50', 'No charge|']],
])('splits %s', (_, lines) => {
    expect(rejoinAndSplit(lines)).toEqual(lines);
});

test('splits a header above amounts before its last word', () => {
    const lines = ['Paid to|Amount', 'City water|38.00'];
    expect(rejoinAndSplit(lines, true)).toEqual(lines);
});

test('splits a unit that has no space before it', () => {
    const table = applyEdit(buildTable(['250ml'], { headerRow: false }), SPLIT_EDIT);
    expect(getTextRows(table)).toEqual([['250', 'ml']]);
});

test('both parts keep the uncertainty of the cell', () => {
    const table = applyEdit(patchCell(buildTable(['a b']), 0, 0, { confidence: 0.2 }), SPLIT_EDIT);
    expect(table.rows[0].map((cell) => cell.confidence)).toEqual([0.2, 0.2]);
});
