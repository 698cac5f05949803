/** Widths are in characters of the workbook's default font. */
const MIN_WIDTH = 8;
const MAX_WIDTH = 60;
const PADDING_WIDTH = 2;
const FILTER_BUTTON_WIDTH = 2;
/** Hangul, CJK and full-width forms, which are twice as wide as a digit. */
const WIDE_CHARACTER_PATTERN = /[\u1100-\u115F\u2E80-\uD7A3\uF900-\uFAFF\uFF01-\uFF60]/g;

function measureText(text) {
    return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** A title overflows into the empty cells beside it, so it need not widen its column. */
function isTitleRow(texts) {
    return texts.length > 1 && texts.slice(1).every((text) => text === '') && /\D\s/.test(texts[0]);
}

/** Returns the width that fits the content of each column of `rows`. */
export function fitColumnWidths(rows, { headerRow }) {
    const widths = [];
    rows.forEach((texts, row) => {
        if (row === 0 && isTitleRow(texts)) {
            return;
        }
        const extraWidth = PADDING_WIDTH + (headerRow && row === 0 ? FILTER_BUTTON_WIDTH : 0);
        texts.forEach((text, col) => {
            widths[col] = Math.max(widths[col] ?? MIN_WIDTH, measureText(text) + extraWidth);
        });
    });
    return widths.map((width) => Math.min(width, MAX_WIDTH));
}
