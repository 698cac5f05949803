import { isBlankCell } from './table.js';

/** Scripts written without spaces: CJK ideographs and punctuation, kana, full-width forms. */
const UNSPACED_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/;

/** Joins two texts with a space, unless one is empty or they meet in a script without spaces. */
export function joinTexts(first, second) {
    if (first === '' || second === '') {
        return first + second;
    }
    const isUnspaced =
        UNSPACED_CHARACTER.test(first[first.length - 1]) && UNSPACED_CHARACTER.test(second[0]);
    return isUnspaced ? first + second : `${first} ${second}`;
}

export function getUnionBox(first, second) {
    const x = Math.min(first.x, second.x);
    const y = Math.min(first.y, second.y);
    return {
        x,
        y,
        w: Math.max(first.x + first.w, second.x + second.w) - x,
        h: Math.max(first.y + first.h, second.y + second.h) - y,
    };
}

function mergeLocations(first, second) {
    if (first.bbox && second.bbox && first.pageIndex === second.pageIndex) {
        return { bbox: getUnionBox(first.bbox, second.bbox), pageIndex: first.pageIndex };
    }
    const { bbox, pageIndex } = first.bbox ? first : second;
    return { bbox, pageIndex };
}

/** Returns the lowest confidence of the unreviewed cells, or of both if both are reviewed. */
function mergeConfidences(first, second) {
    const unreviewedCells = [first, second].filter((cell) => !cell.reviewed);
    const confidences = (unreviewedCells.length > 0 ? unreviewedCells : [first, second])
        .map((cell) => cell.confidence)
        .filter((confidence) => confidence !== null);
    return confidences.length > 0 ? Math.min(...confidences) : null;
}

/** Joins two cells as joinTexts does. The result is reviewed only if both parts are. */
export function mergeCells(first, second) {
    if (isBlankCell(second)) {
        return first;
    }
    if (isBlankCell(first)) {
        return second;
    }
    return {
        text: joinTexts(first.text, second.text),
        confidence: mergeConfidences(first, second),
        reviewed: first.reviewed && second.reviewed,
        ...mergeLocations(first, second),
    };
}
