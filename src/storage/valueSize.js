/** Android writes a larger AsyncStorage value but cannot read it back (2 MB cursor window). */
export const MAX_VALUE_BYTE_COUNT = 1900000;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/**
 * Returns an upper bound on the UTF-8 length of `json`: a surrogate pair counts as 6 bytes, its
 * size in modified UTF-8. Only non-ASCII runs are visited.
 */
function countUtf8Bytes(json) {
    let byteCount = json.length;
    for (const run of json.match(/[\u0080-\uffff]+/g) ?? []) {
        for (let index = 0; index < run.length; index++) {
            byteCount += run.charCodeAt(index) < 0x800 ? 1 : 2;
        }
    }
    return byteCount;
}

/** Tests whether `json` may exceed MAX_VALUE_BYTE_COUNT. A short value is not scanned. */
export function isTooLarge(json) {
    return (
        json.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTE_COUNT &&
        countUtf8Bytes(json) > MAX_VALUE_BYTE_COUNT
    );
}
