/** Returns the length of the longest of `rows` (string[][]). */
export function countColumns(rows) {
    return rows.reduce((colCount, texts) => Math.max(colCount, texts.length), 0);
}

/** Returns `rows` with each short row filled with empty texts to the length of the longest. */
export function padRows(rows) {
    const colCount = countColumns(rows);
    return rows.map((texts) => texts.concat(new Array(colCount - texts.length).fill('')));
}
