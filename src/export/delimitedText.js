import { guardFormula } from './formulaGuard.js';
import { padRows } from './textRows.js';

/**
 * Returns one line per row. As in RFC 4180, every line has the same number of fields, and a field
 * that matches `quotePattern` is quoted.
 */
export function formatDelimitedLines(rows, { delimiter, quotePattern }) {
    function formatField(text) {
        const field = guardFormula(text);
        return quotePattern.test(field) ? `"${field.replace(/"/g, '""')}"` : field;
    }
    return padRows(rows).map((texts) => texts.map(formatField).join(delimiter));
}
