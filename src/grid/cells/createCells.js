import { getBoundingBox } from '../geometry.js';
import { joinTexts } from '../../sheet/mergeCells.js';
import { getMin } from '../../sheet/statistics.js';

export const EMPTY_GRID_CELL = Object.freeze({ text: '', confidence: null, bbox: null });

function createCell(fragments, imageSize) {
    if (fragments.length === 0) return EMPTY_GRID_CELL;
    const words = fragments.flatMap((fragment) => fragment.words);
    return {
        text: fragments.map((fragment) => fragment.text).reduce(joinTexts),
        confidence: getMin(words, (word) => word.confidence),
        bbox: getBoundingBox(
            words.map((word) => word.box),
            imageSize,
        ),
    };
}

/** Returns the rectangular array of cells, each with its text, lowest confidence and box. */
export function createCells(rows, columns, imageSize) {
    return rows.map(({ blocks }) => {
        const fragmentsByCol = columns.map(() => []);
        for (const { col, fragments } of blocks) fragmentsByCol[col].push(...fragments);
        return fragmentsByCol.map((fragments) => createCell(fragments, imageSize));
    });
}
