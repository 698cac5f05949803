import { formatDelimitedLines } from './delimitedText.js';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
/** Parsers skip a blank line, so a row of one empty field is written as a quoted field. */
const EMPTY_FIELD = '""';

/** Encodes `rows` (string[][]) as UTF-8 CSV with a byte-order mark and CRLF line endings. */
export function buildCsv(rows, { delimiter = ',' } = {}) {
    const quotePattern = new RegExp(`[${delimiter}"\r\n]`);
    const content = formatDelimitedLines(rows, { delimiter, quotePattern })
        .map((line) => (line || EMPTY_FIELD) + LINE_ENDING)
        .join('');
    return new TextEncoder().encode(BYTE_ORDER_MARK + content);
}
