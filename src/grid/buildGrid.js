const EMPTY_POSITION = { text: '', confidence: null, bbox: null };

const getCentreY = ({ bbox }) => bbox.y + bbox.h / 2;

/** Arranges recognised lines in rows and columns. */
export function buildGrid({ lines }) {
    const textLines = lines.filter((line) => line.text.trim());
    const heights = textLines.map((line) => line.bbox.h).sort((a, b) => a - b);
    const textHeight = heights[heights.length >> 1];
    const columns = [];
    for (const { bbox } of [...textLines].sort((a, b) => a.bbox.x - b.bbox.x)) {
        const column = columns[columns.length - 1];
        if (column && bbox.x <= column.right)
            column.right = Math.max(column.right, bbox.x + bbox.w);
        else columns.push({ right: bbox.x + bbox.w });
    }
    const rows = [];
    let rowCentre = -Infinity;
    for (const line of [...textLines].sort((a, b) => getCentreY(a) - getCentreY(b))) {
        if (getCentreY(line) - rowCentre >= textHeight / 2)
            rows.push(columns.map(() => EMPTY_POSITION));
        rowCentre = getCentreY(line);
        const row = rows[rows.length - 1];
        const col = columns.findIndex((column) => line.bbox.x <= column.right);
        const text = `${row[col].text} ${line.text}`.trim();
        row[col] = { text, confidence: line.confidence, bbox: line.bbox };
    }
    return {
        rows,
        headerRow: rows.length > 1 && columns.length > 1,
        isSingleColumn: columns.length === 1,
        droppedRowCount: 0,
        droppedColCount: 0,
        truncatedCellCount: 0,
        quarterTurnCount: 0,
    };
}
