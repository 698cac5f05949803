/** Captures a surrogate pair first, so that the second alternative sees unpaired ones only. */
const NON_CHARACTER_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF\uFFFE\uFFFF]/g;

/** Removes unpaired surrogates, U+FFFE and U+FFFF, which are not characters and break XML. */
export function removeNonCharacters(text) {
    return text.replace(NON_CHARACTER_PATTERN, '$1');
}

/** Returns the longest prefix of whole code points that is at most `maxByteCount` in UTF-8. */
export function truncateToUtf8Bytes(text, maxByteCount) {
    const encoder = new TextEncoder();
    let prefix = '';
    let byteCount = 0;
    for (const character of text) {
        byteCount += encoder.encode(character).length;
        if (byteCount > maxByteCount) {
            break;
        }
        prefix += character;
    }
    return prefix;
}
