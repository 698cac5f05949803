import { guardFormula } from './formulaGuard.js';

/** Returns one line per row. A field that matches `quotePattern` is quoted as in RFC 4180. */
export function formatDelimitedLines(rows, { delimiter, quotePattern }) {
    function formatField(text) {
        const field = guardFormula(text);
        return quotePattern.test(field) ? `"${field.replace(/"/g, '""')}"` : field;
    }
    return rows.map((texts) => texts.map(formatField).join(delimiter));
}
