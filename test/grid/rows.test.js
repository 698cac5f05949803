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

describe('row detection', () => {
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

    test('keeps a lower-case label with values of its own as a row', () => {
        const page = `
            Carbohydrate        7.3 g
            of which sugars     6.8 g`;
        expect(readPage(page)).toEqual(['Carbohydrate|7.3 g', 'of which sugars|6.8 g']);
    });

    test('keeps a heading above several lower-case labels as a row', () => {
        const page = `
            Grants          626
            Staff costs
              salaries      340
              pensions      125`;
        expect(readPage(page).slice(1, 3)).toEqual(['Staff costs|', 'salaries|340']);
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

    test('keeps a short section heading as a row below a label that wraps', () => {
        const page = `
            Forest Service              2,157
            Department of Health and
            Human Services              8,344
            Other
            Coast Guard                 3,255`;
        expect(readPage(page).slice(-2)).toEqual(['Other|', 'Coast Guard|3,255']);
    });
});
