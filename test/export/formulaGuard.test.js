import { guardFormula } from '../../src/export/formulaGuard.js';

test.each([
    '=1+1',
    '@cmd',
    '-2+3',
    '+A1',
    '-A1',
    '-1-1',
    '+44 20 7946',
    '-5 kg',
    '- item',
    '=',
    "-2+3+cmd|' /C calc'!A0",
])('prefixes the formula %j', (text) => {
    expect(guardFormula(text)).toBe(`'${text}`);
});

test.each(['＝1+1', '＋A1', '－A1', '＠cmd'])('prefixes the full-width formula %j', (text) => {
    expect(guardFormula(text)).toBe(`'${text}`);
});

test.each(['\t=1', '\r=1', '\n=1'])('prefixes the leading control character of %j', (text) => {
    expect(guardFormula(text)).toBe(`'${text}`);
});

test.each(['-R$5', '-EUR5'])('prefixes the amount %j, which is also a cell reference', (text) => {
    expect(guardFormula(text)).toBe(`'${text}`);
});

test.each([
    '-12.5',
    '+3',
    '-.5',
    '-0,05',
    '-1,234',
    '+4.2%',
    '-$5.00',
    '-1 204,50',
    '-1.204,50 €',
    "-1'204.50",
    '-5,00 kr',
])('leaves the signed number %j untouched', (text) => {
    expect(guardFormula(text)).toBe(text);
});

test.each(['-', '+'])('leaves the lone sign %j untouched', (text) => {
    expect(guardFormula(text)).toBe(text);
});

test.each(['', 'a=b', 'ann@example.com', '(12.00)', "'quoted"])(
    'leaves the text %j untouched',
    (text) => {
        expect(guardFormula(text)).toBe(text);
    },
);
