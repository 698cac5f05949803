import { getMean } from '../../sheet/statistics.js';

/** Lines whose centres differ by less than this many text heights are in the same text row. */
const MAX_CENTRE_OFFSET = 0.5;

/**
 * Groups recognised lines that are level with each other into text rows. A row of the table has
 * one text row, or several if its cells wrap.
 * @returns {{y: number, words: PageWord[]}[]} Top to bottom, with words from left to right.
 */
export function groupTextRows(wordsByLine) {
    const lines = wordsByLine
        .map((words) => ({
            words,
            y: getMean(words, (word) => word.y),
            left: words[0].left,
        }))
        .sort((first, second) => first.y - second.y);
    const groups = [];
    let group = null;
    for (const line of lines) {
        if (!group || line.y - group.y >= MAX_CENTRE_OFFSET) {
            group = { y: line.y, lines: [] };
            groups.push(group);
        }
        group.lines.push(line);
        group.y += (line.y - group.y) / group.lines.length;
    }
    return groups.map(({ y, lines: groupLines }) => ({
        y,
        words: groupLines
            .sort((first, second) => first.left - second.left)
            .flatMap((line) => line.words),
    }));
}
