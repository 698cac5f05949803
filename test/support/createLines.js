export const IMAGE_SIZE = { width: 1600, height: 1200 };

const MARGIN = 0.05;
const MAX_ROW_PITCH = 0.06;
const COLUMN_GAP_IN_CHARACTERS = 5;

/** A cell is its text, or `{ text, confidence }`. */
const toCell = (cell) => (typeof cell === 'string' ? { text: cell, confidence: 1 } : cell);

/** Lays `rows` out as a square, left-aligned table: `{ text, confidence, bbox }[][]`. */
export function layOutCells(rows) {
    const cells = rows.map((row) => row.map(toCell));
    const columnStarts = [0];
    cells[0].forEach((_, col) => {
        const length = Math.max(...cells.map((row) => row[col].text.length));
        columnStarts.push(columnStarts[col] + length + COLUMN_GAP_IN_CHARACTERS);
    });
    const rowPitch = Math.min(MAX_ROW_PITCH, (1 - 2 * MARGIN) / cells.length);
    const height = rowPitch / 2;
    const characterWidth = Math.min(height * 0.4, (1 - 2 * MARGIN) / columnStarts.at(-1));

    return cells.map((rowCells, row) =>
        rowCells.map((cell, col) => ({
            ...cell,
            bbox: {
                x: MARGIN + columnStarts[col] * characterWidth,
                y: MARGIN + row * rowPitch,
                w: Math.max(cell.text.length, 1) * characterWidth,
                h: height,
            },
        })),
    );
}

/** Returns the recognised lines of a photo of `rows`: one line for each cell with text. */
export function createLines(rows) {
    return layOutCells(rows)
        .flat()
        .filter((cell) => cell.text !== '');
}
