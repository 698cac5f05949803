import { buildClipboardText } from '../../src/export/clipboardText.js';

test('separates cells with tabs and rows with line feeds', () => {
    expect(
        buildClipboardText([
            ['Item', 'Price'],
            ['Salt', '1,20'],
        ]),
    ).toBe('Item\tPrice\nSalt\t1,20');
});

test.each(['a\tb', 'a\nb'])('quotes %j so that it pastes into one cell', (text) => {
    expect(buildClipboardText([[text]])).toBe(`"${text}"`);
});

test('quotes a cell that starts with a quote', () => {
    expect(buildClipboardText([['"a" b']])).toBe('"""a"" b"');
});

test('leaves an inner quote as it is', () => {
    expect(buildClipboardText([['5" pipe']])).toBe('5" pipe');
});

test('guards formulas', () => {
    expect(buildClipboardText([['=1+1', '-5']])).toBe("'=1+1\t-5");
});
