import { buildGrid } from '../../src/grid/buildGrid.js';
import { formatRows, readPage, recognisePage } from './support/recognisePage.js';

/** Turns a line of a square image to read upwards, keeping its bottom left corner. */
function rotateUpwards({ text, confidence, bbox: { x, y, w, h } }) {
    const bottom = y + h;
    const corners = [
        { x, y: bottom },
        { x, y: bottom - w },
        { x: x + h, y: bottom - w },
        { x: x + h, y: bottom },
    ];
    return { text, confidence, corners, bbox: { x, y: bottom - w, w: h, h: w } };
}

function lowerByHalfLine({ text, confidence, bbox }) {
    return { text, confidence, bbox: { ...bbox, y: bbox.y + 0.625 * bbox.h } };
}

describe('row detection', () => {
    test('joins the lines of a wrapped header', () => {
        const page = `
                      Unit      Total
            Item      Price     Due
            Bolts      0.15     18.00
            Nuts       0.05      4.25`;
        expect(readPage(page)).toEqual([
            'Item|Unit Price|Total Due',
            'Bolts|0.15|18.00',
            'Nuts|0.05|4.25',
        ]);
    });

    test('joins a unit in brackets to its heading', () => {
        const page = `
            Industry       Payroll
                          ($1,000)
            Mining         174,175
            Farming        309,461`;
        expect(readPage(page)[0]).toBe('Industry|Payroll ($1,000)');
    });

    test('keeps rotated headings of different lengths in one row', () => {
        const input = recognisePage(`
            Name                 Q     Attendance
            Amal Chatterjee      7     9
            Bartholomew Chen     8     6`);
        const lines = input.lines.map((line) =>
            line.text === 'Attendance' ? rotateUpwards(line) : line,
        );
        expect(formatRows(buildGrid({ ...input, lines }))[0]).toBe('Name|Q|Attendance');
    });

    test('joins the description lines of an evenly spaced statement', () => {
        const page = `
            Date      Details                  Out        In    Balance
            02 Mar    CARD PAYMENT            4.50                95.50
                      CORNER BAKERY LONDON
                      4412 9983
            03 Mar    SALARY                          900.00     995.50
            04 Mar    DIRECT DEBIT           60.00               935.50
                      REF 5512`;
        expect(readPage(page)).toEqual([
            'Date|Details|Out|In|Balance',
            '02 Mar|CARD PAYMENT CORNER BAKERY LONDON 4412 9983|4.50||95.50',
            '03 Mar|SALARY||900.00|995.50',
            '04 Mar|DIRECT DEBIT REF 5512|60.00||935.50',
        ]);
    });

    test('joins a description whose amount is on its last line', () => {
        const page = `
            Date      Details               Out        In
            02 Mar    CARD PAYMENT
                      CORNER BAKERY        4.50
            03 Mar    TRANSFER
                      SAVINGS                      900.00`;
        expect(readPage(page)).toEqual([
            'Date|Details|Out|In',
            '02 Mar|CARD PAYMENT CORNER BAKERY|4.50|',
            '03 Mar|TRANSFER SAVINGS||900.00',
        ]);
    });

    test('keeps apart transactions that share one date', () => {
        const page = `
            Date      Details        Out        In
            02 Mar    BAKERY        4.50
                      SALARY                900.00
                      GARAGE       80.00
            03 Mar    BOOKS        21.75`;
        expect(readPage(page).slice(1)).toEqual([
            '02 Mar|BAKERY|4.50|',
            '|SALARY||900.00',
            '|GARAGE|80.00|',
            '03 Mar|BOOKS|21.75|',
        ]);
    });

    test('joins a date that wraps', () => {
        const page = `
            12 Mar    Card payment       4.50
            2026      Bakery

            13 Mar    Transfer          80.00
            2026      Savings

            14 Mar    Direct debit      21.75
            2026      Water`;
        expect(readPage(page)).toEqual([
            '12 Mar 2026|Card payment Bakery|4.50',
            '13 Mar 2026|Transfer Savings|80.00',
            '14 Mar 2026|Direct debit Water|21.75',
        ]);
    });

    test('joins lines whose other cells are centred beside them', () => {
        const input = recognisePage(`
            1     Shelf bracket     13.20

            2     Cup hook           8.00
                  White, 25 mm

            3     Door chain         3.75

            4     Hinge              9.60`);
        const lines = input.lines.map((line) =>
            ['2', '8.00'].includes(line.text) ? lowerByHalfLine(line) : line,
        );
        expect(formatRows(buildGrid({ ...input, lines })).slice(0, 2)).toEqual([
            '1|Shelf bracket|13.20',
            '2|Cup hook White, 25 mm|8.00',
        ]);
    });

    test('joins the subject and room of a timetable', () => {
        const page = `
            Time      Monday      Tuesday

            09:00     Maths       English
                      Room 4      Room 12

            10:00     Art         Physics
                      Studio      Lab 2`;
        expect(readPage(page)).toEqual([
            'Time|Monday|Tuesday',
            '09:00|Maths Room 4|English Room 12',
            '10:00|Art Studio|Physics Lab 2',
        ]);
    });

    test('joins a label that continues in lower case', () => {
        const page = `
            Stainless steel hinge      2.40
            with two screws
            Bracket                    1.10
            Hook                       0.80`;
        expect(readPage(page)).toEqual([
            'Stainless steel hinge with two screws|2.40',
            'Bracket|1.10',
            'Hook|0.80',
        ]);
    });

    test('keeps a lower-case label with values of its own as a row', () => {
        const page = `
            Carbohydrate        7.3 g
            of which sugars     6.8 g`;
        expect(readPage(page)).toEqual(['Carbohydrate|7.3 g', 'of which sugars|6.8 g']);
    });

    test('keeps the section headings of a price list as rows', () => {
        const page = `
            Starters
            Tomato soup       4.50
            Garlic bread      3.20
            Main courses
            Fish pie         12.00
            Risotto          11.50`;
        expect(readPage(page)).toEqual([
            'Starters|',
            'Tomato soup|4.50',
            'Garlic bread|3.20',
            'Main courses|',
            'Fish pie|12.00',
            'Risotto|11.50',
        ]);
    });

    test('keeps apart the rows of a table without numbers', () => {
        const page = `
            Name     Team       Role
            Amal     Sales      Lead
            Chen     Stores
            Dora     Office     Clerk`;
        expect(readPage(page)).toEqual([
            'Name|Team|Role',
            'Amal|Sales|Lead',
            'Chen|Stores|',
            'Dora|Office|Clerk',
        ]);
    });

    test('keeps apart the rows of a group whose key is written once', () => {
        const page = `
            Team       Name      Role
            Sales      Amal      Lead
                       Chen      Agent
            Office     Dora      Clerk
                       Emil      Typist`;
        expect(readPage(page).slice(1)).toEqual([
            'Sales|Amal|Lead',
            '|Chen|Agent',
            'Office|Dora|Clerk',
            '|Emil|Typist',
        ]);
    });

    test('keeps a short title out of the header', () => {
        const page = `
            Stock
            Item      Count
            Bolts       120
            Nuts         85`;
        expect(readPage(page).slice(0, 2)).toEqual(['Stock|', 'Item|Count']);
    });

    test('keeps the address lines of a receipt out of its items', () => {
        const page = `
                 CORNER STORE
                12 Station Road

            MILK                1.20
            RYE BREAD           2.35
            EGGS                3.10

            TOTAL               6.65
            CARD                6.65`;
        expect(readPage(page).slice(-5)).toEqual([
            'MILK|1.20',
            'RYE BREAD|2.35',
            'EGGS|3.10',
            'TOTAL|6.65',
            'CARD|6.65',
        ]);
    });

    test('joins wrapped Japanese without a space', () => {
        const page = `
            03/02     東京駅前の書店で     1200
                      雑誌を購入
            03/03     交通費            480`;
        expect(readPage(page)[0]).toBe('03/02|東京駅前の書店で雑誌を購入|1200');
    });
});
