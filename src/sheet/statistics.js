/** Returns the element at `fraction` (0 to 1) of the sorted `values`; undefined when empty. */
export function getQuantile(values, fraction) {
    const index = Math.min(values.length - 1, Math.floor(values.length * fraction));
    return Float64Array.from(values).sort()[index];
}

export function getMedian(values) {
    return getQuantile(values, 0.5);
}

export function getSum(items, getValue) {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function getMean(items, getValue) {
    return getSum(items, getValue) / items.length;
}

export function getMin(items, getValue) {
    return items.reduce((min, item) => Math.min(min, getValue(item)), Infinity);
}

export function getMax(items, getValue) {
    return items.reduce((max, item) => Math.max(max, getValue(item)), -Infinity);
}

/** Returns the fraction of `items` that satisfy `predicate`; 0 when there are none. */
export function getShare(items, predicate) {
    return items.length > 0 ? items.filter(predicate).length / items.length : 0;
}

export function clamp(value, min, max) {
    return Math.max(min, Math.min(value, max));
}

/** Returns at most `maxCount` of `items`, evenly spaced. */
export function sampleEvenly(items, maxCount) {
    const count = Math.min(items.length, maxCount);
    return Array.from(
        { length: count },
        (_, index) => items[Math.floor((index * items.length) / count)],
    );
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
