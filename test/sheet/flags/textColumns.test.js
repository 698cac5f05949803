import { buildColumn, findFlags } from '../tableBuilders.js';

const CODES = ['KO4410', 'BO4411', 'KO4413', 'BO4414'];
const DATES = ['02/03/2026', '03/03/2026', '15/03/2026', '27/03/2026'];
const STATES = ['Idaho', 'Kansas', 'Maine', 'Ohio', 'Texas'];
const STATUSES = ['Delivered', 'Delivered', 'Pending', 'Delivered'];

test.each([
    ['104412', CODES, 'wrongShape', null],
    ['K04412', CODES, 'wrongShape', 'KO4412'],
    ['KO44l2', CODES, 'wrongShape', 'KO4412'],
    ['KO442', CODES, 'wrongShape', null],
    ['O5/03/2026', DATES, 'wrongShape', '05/03/2026'],
    ['05103/2026', DATES, 'wrongShape', '05/03/2026'],
    ['14.30', ['09:15', '10:00', '12:45'], 'wrongShape', '14:30'],
    ['Deliverad', STATUSES, 'nearDuplicate', 'Delivered'],
    ['Delvered', STATUSES, 'nearDuplicate', 'Delivered'],
    ['lowa', STATES, 'misreadLetter', 'Iowa'],
    ['Northern lreland', [], 'misreadLetter', 'Northern Ireland'],
    ['£4.O0', ['Free', 'Not permitted'], 'letterInNumber', '£4.00'],
    ['4O%', [], 'letterInNumber', '40%'],
    ['C0ffee beans', [], 'digitInWord', 'Coffee beans'],
    ['Phenols (as total C', [], 'unbalancedBracket', null],
])('%s among %j is flagged as %s with suggestion %s', (text, others, reason, suggestion) => {
    expect(findFlags(buildColumn([...others, text]))).toMatchObject([{ text, reason, suggestion }]);
});

test.each([
    ['codes that really have the letter O', CODES],
    ['shelves of different lengths', ['A1', 'A2', 'B4', 'C1', 'B12']],
    [
        'codes of two lengths',
        ['SK-5448', 'SK-8418', 'SK-2634', 'SK-1497', 'SK-3692', 'SK-683', 'SK-556'],
    ],
    ['serial numbers that gain a digit', ['INV-998', 'INV-1000', 'INV-1001', 'INV-1003']],
    ['one shorter unpadded code', ['1223-70-8', '1799-61-4', '1586-95-9', '271-13-2']],
    ['codes that start with an O and look like amounts', ['O10.11', 'J45.20', 'E11.65']],
    ['half-open intervals', ['[0, 10)', '(10, 20]']],
    ['abbreviations that start with an l', ['5 ltrs', 'Silva ltda']],
    ['one-letter variants that look alike', ['Type D', 'Type D', 'Type D', 'Type O']],
    ['dates without leading zeros', ['10/3/2026', '12/3/2026', '25/3/2026', '9/3/2026']],
    ['age bands', ['20-29', '30-39', '40-49', '80 +']],
    ['counts with shares', ['1269 (19.9%)', '3212 (50.6%)', '1168 (18.4%)', '705 (11.1%)']],
    ['numbered variants', ['Group A', 'Group A', 'Group A', 'Group B']],
    ['a plural', ['Washer', 'Washer', 'Washer', 'Washers']],
    ['lower-case names', ['apples', 'pears', 'plums', 'figs', 'dates', 'lemons']],
    ['list markers', ['1) Apples', 'b) Pears']],
    [
        'digits that belong in names',
        ['Vitamin B12', 'H2O', '7-Eleven', 'Cat5e', '10mm bolt', 'jo5eph@example.com'],
    ],
])('a column with %s has no flags', (_, texts) => {
    expect(findFlags(buildColumn(texts))).toEqual([]);
});
