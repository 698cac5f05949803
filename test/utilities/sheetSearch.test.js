import { createSheetSearch } from '../../src/utilities/sheetSearch.js';

test.each([
    ['case', 'Supplier Prices', 'sUPPLIER'],
    ['accents in the title', 'Crème brûlée', 'creme brulee'],
    ['accents in the query', 'Cafe', 'café'],
    ['letters with a stroke', 'Łódź', 'lodz'],
    ['the sharp s', 'Straße', 'strasse'],
    ['word order', 'Stock count, aisle 4', 'aisle stock'],
    ['surrounding spaces', 'Timetable', '  time '],
])('ignores %s', (_, title, query) => {
    expect(createSheetSearch([{ title }, { title: 'Other' }])(query)).toEqual([{ title }]);
});

test('treats regular expression characters as text', () => {
    expect(createSheetSearch([{ title: 'Prices' }])('.*')).toEqual([]);
});

test('a blank query lists every sheet', () => {
    const sheets = [{ title: 'Prices' }];

    expect(createSheetSearch(sheets)(' ')).toBe(sheets);
});
