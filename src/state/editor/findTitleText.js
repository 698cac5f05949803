import { hasHeaderRow } from '../../grid/cells/hasHeaderRow.js';
import { MAX_TITLE_LENGTH } from '../../sheet/limits.js';

/** Returns the text of row 1 if it is alone in its row and lies above a header row, or null. */
export function findTitleText({ rows, headerRow }) {
    if (headerRow || rows[0].length < 2) return null;
    const [text, otherText] = rows[0].map((cell) => cell.text).filter(Boolean);
    const isTitle = text && !otherText && text.length <= MAX_TITLE_LENGTH;
    return isTitle && hasHeaderRow(rows.slice(1)) ? text : null;
}
