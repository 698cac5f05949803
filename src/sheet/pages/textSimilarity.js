/** Compares two readings of one printed text, which differ by the recogniser's errors. */

const MIN_SIMILARITY = 0.7;
/** Bounds the quadratic edit distance; longer texts are compared by their start. */
const MAX_COMPARED_LENGTH = 80;
const CONFUSABLE_CHARACTERS = { o: '0', l: '1', i: '1', '|': '1', s: '5', b: '8', ',': '.' };

/** Removes the differences in case, spacing and look-alike characters. */
export function foldText(text) {
    return text
        .toLowerCase()
        .replace(/\s+|[.:]$/g, '')
        .replace(/rn/g, 'm')
        .replace(/[oli|sb,]/g, (character) => CONFUSABLE_CHARACTERS[character]);
}

function getEditDistance(first, second) {
    const distances = [];
    for (let j = 0; j <= second.length; j++) distances.push(j);
    for (let i = 1; i <= first.length; i++) {
        let diagonal = distances[0];
        distances[0] = i;
        for (let j = 1; j <= second.length; j++) {
            const substitution = diagonal + (first[i - 1] === second[j - 1] ? 0 : 1);
            diagonal = distances[j];
            distances[j] = Math.min(substitution, diagonal + 1, distances[j - 1] + 1);
        }
    }
    return distances[second.length];
}

/** Returns 1 − edit distance ÷ longer length, for two folded texts. */
export function getSimilarity(first, second) {
    if (first === second) return 1;
    const firstStart = first.slice(0, MAX_COMPARED_LENGTH);
    const secondStart = second.slice(0, MAX_COMPARED_LENGTH);
    const longerLength = Math.max(firstStart.length, secondStart.length);
    return 1 - getEditDistance(firstStart, secondStart) / longerLength;
}

export function areSimilarTexts(first, second) {
    const lengthRatio =
        Math.min(first.length, second.length) / Math.max(first.length, second.length);
    // The ratio bounds the similarity and is far cheaper to compute.
    if (lengthRatio < MIN_SIMILARITY) return false;
    return getSimilarity(first, second) >= MIN_SIMILARITY;
}

/** Tests whether most of `text` is digits, as in a number, a date or a code. */
export function isMostlyDigits(text) {
    const digitCount = text.replace(/\D/g, '').length;
    return digitCount > text.replace(/[^\p{L}]/gu, '').length;
}

/** Tests whether the user replaced the recognised text, which is then no longer known. */
export function isTypedCell(cell) {
    return cell.reviewed && cell.confidence === null;
}
