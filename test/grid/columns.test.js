import { buildGrid } from '../../src/grid/buildGrid.js';
import { formatRows, readPage, recognisePage } from './support/recognisePage.js';

describe('column detection', () => {
    test('finds left, centre, right and decimal aligned columns', () => {
        const page = `
            Item         Grade     Count     Weight
            Bolts          A       1,200      12.5
            Wing nuts     AAA          8       0.125
            Pins           B          45     300`;
        expect(readPage(page)).toEqual([
            'Item|Grade|Count|Weight',
            'Bolts|A|1,200|12.5',
            'Wing nuts|AAA|8|0.125',
            'Pins|B|45|300',
        ]);
    });

    test('keeps a left-aligned heading in the column of its right-aligned values', () => {
        const page = `
            Item      Qty           Bin
            Bolts           12      A1
            Nuts             8      B2`;
        expect(readPage(page)).toEqual(['Item|Qty|Bin', 'Bolts|12|A1', 'Nuts|8|B2']);
    });

    test('separates debit and credit on a page without headings', () => {
        const page = `
            02/03    Bakery       4.50                95.50
            03/03    Salary               900.00     995.50
            04/03    Rent       600.00               395.50`;
        expect(readPage(page)).toEqual([
            '02/03|Bakery|4.50||95.50',
            '03/03|Salary||900.00|995.50',
            '04/03|Rent|600.00||395.50',
        ]);
    });

    test('keeps the empty columns of a grade sheet between a title and a footnote', () => {
        const page = `
            Class 7B mathematics marks for the spring term

            Name          Quiz     Test     Essay     Exam
            Amal
            Bartholomew    7
            Chen
            Dora                    12
            Emil

            Marks are provisional until moderated in June`;
        expect(readPage(page)).toEqual([
            'Class 7B mathematics marks for the spring term||||',
            'Name|Quiz|Test|Essay|Exam',
            'Amal||||',
            'Bartholomew|7|||',
            'Chen||||',
            'Dora||12||',
            'Emil||||',
            'Marks are provisional until moderated in June||||',
        ]);
    });

    test('finds the columns of a short table below a long paragraph', () => {
        const paragraph = 'Thank you for your order, which left our store today.\n'.repeat(12);
        const page = `${paragraph}
Item              Count           Price
Bolts               120            0.15
Nuts                 85            0.05`;
        expect(readPage(page).slice(-3)).toEqual([
            'Item|Count|Price',
            'Bolts|120|0.15',
            'Nuts|85|0.05',
        ]);
    });

    test('keeps debit and credit apart below a letterhead that covers both', () => {
        const page = `
            Ms A Okoro             Account no. 1234
            12 Station Road        Sort code 102030
            Leeds                  Statement no. 14

            Date     Details      Debit      Credit     Balance
            02/03    Bakery        4.50                   95.50
            03/03    Salary                  900.00      995.50
            04/03    Rent        600.00                  395.50`;
        expect(readPage(page).slice(3, 6)).toEqual([
            'Date|Details|Debit|Credit|Balance',
            '02/03|Bakery|4.50||95.50',
            '03/03|Salary||900.00|995.50',
        ]);
    });

    test('separates debit and credit whose headings arrived as one line', () => {
        const page = `
            Details    Withdrawals Deposits
            Bakery            4.50
            Salary                   900.00
            Rent            600.00`;
        expect(readPage(page).slice(0, 3)).toEqual([
            'Details|Withdrawals|Deposits',
            'Bakery|4.50|',
            'Salary||900.00',
        ]);
    });

    test('splits group headings that arrived as one line at their capitals', () => {
        const page = `
            Group      Before the diet After the diet
                       Mean      Range  Mean    Range
            Control    10.4       8-57  28.0     8-56
            Treated    11.2       9-61  21.5     7-49`;
        expect(readPage(page)[0]).toBe('Group|Before the diet||After the diet|');
    });

    test('keeps a column for each heading of one narrow digit', () => {
        const input = recognisePage('Pupil     1     2     3\nAmal', {
            hasCorners: false,
            hasWords: false,
        });
        const lines = input.lines.map((line) =>
            line.text.length === 1 ? { ...line, bbox: { ...line.bbox, w: line.bbox.w / 2 } } : line,
        );
        expect(formatRows(buildGrid({ ...input, lines }))[0]).toBe('Pupil|1|2|3');
    });

    test('puts a spanning heading in the first column that it covers', () => {
        const page = `
                      First half year     Second half year
            Site      Sales     Costs     Sales      Costs
            North       120        80       140         90
            South       200       150       210        160`;
        expect(readPage(page).slice(0, 2)).toEqual([
            '|First half year||Second half year|',
            'Site|Sales|Costs|Sales|Costs',
        ]);
    });

    test('reads a single row', () => {
        expect(readPage('Bolts     120     0.15')).toEqual(['Bolts|120|0.15']);
    });

    test('reads a numbered list as one column', () => {
        expect(readPage('1. Milk\n2. Eggs\n3. Rye bread')).toEqual([
            '1. Milk',
            '2. Eggs',
            '3. Rye bread',
        ]);
    });

    test('reads a paragraph as one line per row', () => {
        const textRows = [
            'The meeting opened at',
            'nine, and the minutes of',
            'the last one were read.',
        ];
        expect(readPage(textRows.join('\n'))).toEqual(textRows);
    });
});
