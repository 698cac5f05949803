import { formatDelimitedLines } from './delimitedText.js';

/** An inner quote needs no quoting in a paste, so `5" pipe` also reads well in a message. */
const QUOTE_PATTERN = /^"|[\t\r\n]/;

/** Returns `rows` (string[][]) as the tab-separated text that spreadsheets paste into cells. */
export function buildClipboardText(rows) {
    return formatDelimitedLines(rows, { delimiter: '\t', quotePattern: QUOTE_PATTERN }).join('\n');
}
