/**
 * Returns the index at which one character of `first` was replaced, lost or added to give `second`,
 * or -1 if the strings are equal or differ by more.
 */
export function findSingleEdit(first, second) {
    const lengthDifference = first.length - second.length;
    if (first === second || Math.abs(lengthDifference) > 1) {
        return -1;
    }
    let index = 0;
    while (first[index] === second[index]) {
        index++;
    }
    const firstRemainder = first.slice(lengthDifference < 0 ? index : index + 1);
    const secondRemainder = second.slice(lengthDifference > 0 ? index : index + 1);
    return firstRemainder === secondRemainder ? index : -1;
}
