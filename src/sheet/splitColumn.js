import { EMPTY_CELL } from './table.js';

/** Returns a [leftCell, rightCell] pair for each of `cells`. */
export function splitColumn(cells) {
    return cells.map((cell) => {
        const match = /^(\S+)\s+([^]+)$/.exec(cell.text.trim());
        return match
            ? [
                  { ...cell, text: match[1] },
                  { ...cell, text: match[2] },
              ]
            : [cell, EMPTY_CELL];
    });
}

export function isSplittableText(text) {
    return /\S\s+\S/.test(text);
}
