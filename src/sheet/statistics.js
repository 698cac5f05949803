/** Returns the upper median of the non-empty `values`. */
export function getMedian(values) {
    return Float64Array.from(values).sort()[values.length >> 1];
}

/** Returns a Map from each distinct item to its number of occurrences. */
export function countOccurrences(items) {
    const counts = new Map();
    items.forEach((item) => counts.set(item, (counts.get(item) ?? 0) + 1));
    return counts;
}

/** Returns the most frequent item as { value, count }; the first one to occur wins a tie. */
export function findMode(items) {
    let mode = { value: undefined, count: 0 };
    countOccurrences(items).forEach((count, value) => {
        if (count > mode.count) {
            mode = { value, count };
        }
    });
    return mode;
}
