import { createVote, findInterval, findSeparators } from '../findSeparators.js';

export function assignRows(blocks, table, rulings) {
    const votes = [];
    const lastCells = [];
    const { textRows } = table;
    const isBridged = textRows.map(() => false);
    for (const cell of blocks) {
        for (let col = cell.col; col <= cell.lastCol; col++) {
            const above = lastCells[col];
            if (above) {
                const margin = Math.min(0.3, (cell.top - above.bottom) / 3);
                votes.push(createVote(above.bottom + margin, cell.top - margin, 1));
            }
            lastCells[col] = cell;
        }
        votes.push(createVote(cell.top - 0.3, cell.bottom + 0.3, -0.005));
        for (
            let index = cell.fragments[0].textRowIndex + 1;
            index <= cell.fragments[cell.fragments.length - 1].textRowIndex;
            index++
        )
            isBridged[index] = true;
    }
    textRows.forEach(({ y }, index) => {
        if (index === 0 || isBridged[index]) return;
        const previousY = textRows[index - 1].y;
        const isRuled = table.bandIndices[index] !== table.bandIndices[index - 1];
        const isApart =
            y - previousY > Math.max(0.9, 0.75 * table.rowPitch) &&
            !table.isFullyRuled &&
            index >= table.bodyStart;
        if ((isRuled && y - previousY > 0.9) || isApart)
            votes.push(createVote(previousY + 0.3, y - 0.3, 1));
    });
    for (const { y } of rulings) votes.push(createVote(y - 0.1, y + 0.1, 0.02));
    const separators = findSeparators(votes, 0.5);
    const rows = Array.from({ length: separators.length + 1 }, (_, index) => ({
        start: separators[index - 1] ?? -Infinity,
        end: separators[index] ?? Infinity,
        blocks: [],
    }));
    for (const cell of blocks) rows[findInterval(separators, cell.top)].blocks.push(cell);
    return rows.filter((row) => row.blocks.length > 0);
}
