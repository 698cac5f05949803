/** Formats a count with its regular English noun: "1 cell", "3 cells". */
export function formatCount(count, noun) {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
