import { buildGrid } from '../../src/grid/buildGrid.js';
import { photographPage } from './support/photographPage.js';
import { formatRows, getCorners } from './support/recognisePage.js';

const readPhoto = (pageText) => formatRows(buildGrid(photographPage(pageText)));

/** Returns the `[row, col]` of each cell that has ink but no text. */
function findUnreadPositions(pageText) {
    return buildGrid(photographPage(pageText)).rows.flatMap((cells, row) =>
        cells.flatMap(({ text, confidence }, col) =>
            !text && confidence === 0 ? [[row, col]] : [],
        ),
    );
}

describe('ruling lines', () => {
    test('join the lines between them when every row is ruled', () => {
        const page = `
            ------------------------------
            Monday         Tuesday
            ------------------------------
            Maths          English
            Mr Jones       Ms Patel
            ------------------------------
            Art            Physics
            Ms Lee         Mr Okoro
            ------------------------------`;
        expect(readPhoto(page)).toEqual([
            'Monday|Tuesday',
            'Maths Mr Jones|English Ms Patel',
            'Art Ms Lee|Physics Mr Okoro',
        ]);
    });

    test('join a tall header above a single row', () => {
        const page = `
            ------------------------------
            Less           More
            than 1         than 5
            year           years
            ------------------------------
            12%            40%
            ------------------------------`;
        expect(readPhoto(page)).toEqual(['Less than 1 year|More than 5 years', '12%|40%']);
    });

    test('join a header that has a line below it but none above', () => {
        const page = `
                       Start            End
                       Month            Month
            ----------------------------------------
            Term       April            June`;
        expect(readPhoto(page)).toEqual(['|Start Month|End Month', 'Term|April|June']);
    });

    test('outweigh one wide space in a ruled column', () => {
        const page = `
            |  Country  |  Fund  |  Total   EURbn  |
            |  Austria  |  2.3   |  5.5            |
            |  Cyprus   |  0.2   |  0.4            |`;
        expect(readPhoto(page)[0]).toBe('Country|Fund|Total EURbn');
    });

    test('separate lines that read as one wrapped cell', () => {
        const page = `
            Soup of the day,      4.50
            ------------------------------
            bread roll
            ------------------------------
            Cheese               12.00`;
        expect(readPhoto(page)).toEqual(['Soup of the day,|4.50', 'bread roll|', 'Cheese|12.00']);
    });

    test('do not end a label that they stop beside, however its lines are spaced', () => {
        const page = `
                           Training        230.4
            Rural          ---------------------

            development    Investment      356.7
            grants
            ------------------------------------
            Fisheries      Fleet           677.4`;
        expect(readPhoto(page)[0]).toBe('Rural development grants|Training|230.4');
    });

    test('do not join the body when only the header is ruled', () => {
        const page = `
            Staff list
            North store
            ------------------------------
            Name           Team
            ------------------------------
            Amal           Sales
            Chen           Stores
            ------------------------------
            Correct in March`;
        expect(readPhoto(page).slice(3, 5)).toEqual(['Amal|Sales', 'Chen|Stores']);
    });

    test('do not join the rows of a ruled group', () => {
        const page = `
            ------------------------------
            Name           Team
            ------------------------------
            Amal           Sales
            Chen           Sales
            Dora           Sales
            ------------------------------
            Emil           Office
            Femi           Office
            Gita           Office
            ------------------------------`;
        expect(readPhoto(page)).toHaveLength(7);
    });
});

describe('unread ink', () => {
    test('marks the cells with a check mark and no others', () => {
        const page = `
            Name       Monday     Tuesday
            Amal         ✓
            Chen                     ✓
            Dora`;
        expect(findUnreadPositions(page)).toEqual([
            [1, 1],
            [2, 2],
        ]);
    });

    test('adds a ruled row in which nothing was read', () => {
        const page = `
            ------------------------------
            Count          Price
            ------------------------------
              ✓              ✓
            ------------------------------
            120            0.15
            ------------------------------`;
        expect(findUnreadPositions(page)).toEqual([
            [1, 0],
            [1, 1],
        ]);
    });

    test('adds a ruled column in which nothing was read', () => {
        const page = `
            |  ✓  |  Bolts    |  120  |
            |  ✓  |  Washers  |  850  |
            |     |  Hinges   |  160  |`;
        expect(findUnreadPositions(page)).toEqual([
            [0, 0],
            [1, 0],
        ]);
    });

    test('adds an unruled column whose heading was not read', () => {
        const page = `
            Pupil      10     ✓     12
            Amal
            Chen              ✓
            Dora
            Emil`;
        expect(findUnreadPositions(page)).toEqual([
            [0, 2],
            [2, 2],
        ]);
    });

    test('adds an unruled column without a heading when most rows have a mark', () => {
        const page = `
                Bolts       120
            ✓   Washers     850
            ✓   Hinges      160`;
        expect(readPhoto(page)).toEqual(['|Bolts|120', '|Washers|850', '|Hinges|160']);
    });

    test('adds unruled columns as far as the horizontal ruling lines reach', () => {
        const page = `
            Pupil      ✓      ✓      ✓
            ------------------------------
            Amal       ✓             ✓
            Chen              ✓`;
        expect(readPhoto(page)).toEqual(['Pupil|||', 'Amal|||', 'Chen|||']);
    });

    test('adds no column for marks outside the crop corners', () => {
        const input = photographPage(`
            ✓   Washers     850
            ✓   Hinges      160`);
        const left = input.lines[0].bbox.x;
        const cropCorners = getCorners({ x: left, y: 0, w: 1 - left, h: 1 });
        expect(formatRows(buildGrid({ ...input, cropCorners }))).toEqual([
            'Washers|850',
            'Hinges|160',
        ]);
    });

    test('adds no column for marks to one side of their heading', () => {
        const page = `
            Item       Paid         Price
            Bolts           ✓        0.15
            Washers         ✓        0.05`;
        expect(findUnreadPositions(page)).toEqual([
            [1, 1],
            [2, 1],
        ]);
    });

    test('adds no column for one stray mark', () => {
        const page = `
            Bolts          120
            Washers   ✓    850
            Hinges         160`;
        expect(readPhoto(page)).toEqual(['Bolts|120', 'Washers|850', 'Hinges|160']);
    });

    test('adds no column for an empty space between ruling lines', () => {
        const page = `
            |     |  Bolts    |  120  |
            |     |  Washers  |  850  |
            |     |  Hinges   |  160  |`;
        expect(readPhoto(page)).toEqual(['Bolts|120', 'Washers|850', 'Hinges|160']);
    });
});
