const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `text` to at most `maxLength` UTF-16 units, without splitting a surrogate pair. */
export function truncateToLength(text, maxLength) {
    return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}
