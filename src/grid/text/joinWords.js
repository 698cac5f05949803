import { joinTexts } from '../../sheet/mergeCells.js';
import { isQuantity } from './textPatterns.js';

/** Boxes that overlap by this many text heights both hold the character at the seam. */
const MIN_SHARED_CHARACTER_OVERLAP = 0.15;
const SPLIT_DECIMAL = /\d[.,] \d|\d [.,]\d/;

/** Returns the text and extent of the consecutive `words` of each recognised line. */
function joinWithinLines(words) {
    const groups = [];
    words.forEach((word, index) => {
        if (word.lineIndex !== words[index - 1]?.lineIndex) groups.push([]);
        groups[groups.length - 1].push(word);
    });
    return groups.map((group) => {
        const { left } = group[0];
        const { right } = group[group.length - 1];
        // Reading order differs from the order on the page in right-to-left scripts.
        const text = group
            .sort((first, second) => first.offset - second.offset)
            .map((word, index) => (index === 0 || word.isAttached ? word.text : ` ${word.text}`))
            .join('');
        return { text, left, right };
    });
}

function joinPieces(first, second) {
    const seam = `${first.text.slice(-2)} ${second.text.slice(0, 2)}`;
    const isRepeatedAtSeam =
        first.right - second.left >= MIN_SHARED_CHARACTER_OVERLAP &&
        first.text.endsWith(second.text[0]);
    if (isQuantity(first.text) && isQuantity(second.text)) {
        if (SPLIT_DECIMAL.test(seam)) return first.text + second.text;
        if (isRepeatedAtSeam) return first.text + second.text.slice(1);
    }
    return joinTexts(first.text, second.text);
}

/**
 * Returns the text of `words`, given from left to right. A number that arrived in pieces is
 * restored: "€8" and ".32" give "€8.32"; "£3" overlapping "3.50" gives "£3.50".
 */
export function joinWords(words) {
    if (words.length === 1) return words[0].text;
    return joinWithinLines(words).reduce((joined, piece) => ({
        text: joinPieces(joined, piece),
        right: piece.right,
    })).text;
}
