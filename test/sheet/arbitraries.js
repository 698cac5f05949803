import * as fc from 'fast-check';

import { getEditRestriction } from '../../src/sheet/edits.js';
import { commitEdit, createHistory } from '../../src/sheet/history.js';
import { getColCount } from '../../src/sheet/table.js';
import { buildTable, patchCell, UNREAD } from './tableBuilders.js';

/** Tables in which the column rules and every arithmetic check are active. */
const SEED_TABLES = [
    [
        'Code | Item | Qty | Price | Amount',
        'KO4410 | Steel bolts | 12 | 1.50 | 18.00',
        'BO4411 | Steel bolts | 3 | 24.10 | 72.30',
        'KO4412 | Steel bolts | 7 | 11.25 | 78.75',
        'BO4413 | Brass hinges | 20 | 0.85 | 17.00',
        ' | Total | 42 | | 186.05',
    ],
    [
        'Entry | Out | In | Balance | Weight',
        '02/03/2026 Opening | | | 2,100.00 | 1.5 g',
        '03/03/2026 Rent | 1,250.00 | | 850.00 | 2.0 g',
        '05/03/2026 Salary | | 900.00 | 1,750.00 | 0.4 g',
        '06/03/2026 Bus fare | 12.00 | | 1,738.00 | 7.1 g',
        '09/03/2026 Electricity | 83.20 | | 1,654.80 | 3.3 g',
    ],
    [
        'Product | Opening | In | Out | Closing',
        'Lager | 180 | 48 | 14 | 214',
        'Cider | 101 | 24 | 3 | 122',
        'Tonic | 148 | - | 26 | 122',
        'Juice | 196 | 48 | 1 | 243',
        'Crisps | 55 | 48 | 11 | 92',
    ],
].map((lines) => buildTable(lines));

const EDIT_TYPES = [
    'cellEdit',
    'rowInsert',
    'rowDelete',
    'colInsert',
    'colDelete',
    'merge',
    'rowMerge',
    'colSplit',
    'rowShift',
    'colConfirm',
    'headerToggle',
];

const index = fc.nat(100);
const text = fc.oneof(
    fc.constantFrom(
        '',
        '-',
        'Total',
        'Subtotal',
        'Total due now',
        'Discount',
        'Steel bo1ts',
        '1O5',
        '<0,05',
        '0.59',
        '(12.00',
        '€4.00',
        '12 kg',
    ),
    fc.integer({ min: -2000, max: 20000 }).map(String),
    fc.integer({ min: -2000, max: 20000 }).map((cents) => (cents / 100).toFixed(2)),
    fc.string({ unit: fc.constantFrom(...'0159.,-() %$Olgk\n'), maxLength: 8 }),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
);
const confidence = fc.integer({ min: 1, max: 100 }).map((percent) => percent / 100);
const misreading = fc.oneof(
    fc.record({ text, confidence }),
    fc.record({ confidence }),
    fc.constant(buildTable([UNREAD]).rows[0][0]),
);

function applyMisreading(table, [row, col, changes]) {
    return patchCell(table, row % table.rows.length, col % getColCount(table), changes);
}

/** A seed table with some cells misread. */
export const tableArbitrary = fc
    .tuple(
        fc.constantFrom(...SEED_TABLES),
        fc.array(fc.tuple(index, index, misreading), { maxLength: 10 }),
    )
    .map(([table, misreadings]) => misreadings.reduce(applyMisreading, table));

/** Edits whose indices are not yet reduced to the size of a table. */
export const editsArbitrary = fc.array(
    fc.record({
        type: fc.oneof(fc.constant('cellEdit'), fc.constantFrom(...EDIT_TYPES)),
        row: index,
        col: index,
        text,
        direction: fc.constantFrom('left', 'right'),
    }),
    { maxLength: 20, size: 'max' },
);

/** Commits each of `edits` that is available; returns { edit, before, history } for each step. */
export function playEdits(table, edits) {
    const steps = [];
    let history = createHistory(table);
    edits.forEach(({ type, row, col, ...rest }) => {
        const before = history.present;
        const payload = { ...rest, row: row % before.rows.length, col: col % getColCount(before) };
        const edit = { type, payload };
        history = getEditRestriction(before, edit) ? history : commitEdit(history, edit);
        if (history.present !== before) {
            steps.push({ edit, before, history });
        }
    });
    return steps;
}
