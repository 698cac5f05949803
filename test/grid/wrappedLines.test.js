import { buildGrid } from '../../src/grid/buildGrid.js';
import { formatRows, readPage, recognisePage } from './support/recognisePage.js';

/** Moves a line down by `distance` text heights. */
function shiftLine({ text, confidence, bbox }, distance) {
    return { text, confidence, bbox: { ...bbox, y: bbox.y + distance * bbox.h } };
}

describe('wrapped lines', () => {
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
            ['2', '8.00'].includes(line.text) ? shiftLine(line, 0.625) : line,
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

    test('joins wrapped Japanese without a space', () => {
        const page = `
            03/02     東京駅前の書店で     1200
                      雑誌を購入
            03/03     交通費            480`;
        expect(readPage(page)[0]).toBe('03/02|東京駅前の書店で雑誌を購入|1200');
    });

    test('joins a capitalised line that is slightly nearer than the next row', () => {
        const input = recognisePage(`
            Forest Service              2,157
            Coast Guard                 8,344
            Patent Office                 454
            Environmental Protection    3,255
            Agency`);
        const lines = input.lines.map((line) =>
            line.text === 'Agency' ? shiftLine(line, -0.2) : line,
        );
        expect(formatRows(buildGrid({ ...input, lines })).at(-1)).toBe(
            'Environmental Protection Agency|3,255',
        );
    });

    test('does not join a full row that is slightly nearer than the others', () => {
        const input = recognisePage(`
            Name     Team
            Amal     Sales
            Chen     Stores
            Dora     Office
            Emil     Garage`);
        const lines = input.lines.map((line) =>
            ['Emil', 'Garage'].includes(line.text) ? shiftLine(line, -0.2) : line,
        );
        expect(formatRows(buildGrid({ ...input, lines })).at(-1)).toBe('Emil|Garage');
    });

    test('joins a capitalised label that wraps above its amounts as an earlier one does', () => {
        const page = `
            Forest Service              2,157
            Department of Health and
            Human Services              8,344
            Environmental Protection
            Agency                      3,255`;
        expect(readPage(page).at(-1)).toBe('Environmental Protection Agency|3,255');
    });
});
