import { removeNonCharacters, truncateToUtf8Bytes } from './unicode.js';

const MAX_BASE_NAME_BYTES = 200;
const FALLBACK_BASE_NAME = 'Scan';
/** Windows rejects the first nine; Android's URI parser rejects the brackets and the caret. */
const INVALID_CHARACTER_PATTERN = /[<>:"/\\|?*[\]^\u0000-\u001F\u007F-\u009F]/g;
/** A leading dot hides the file, and Windows drops trailing dots and spaces. */
const INVALID_EDGE_PATTERN = /^[\s.]+|[\s.]+$/g;
/** Windows reserves these device names with any extension. */
const DEVICE_NAME_PATTERN = /^(?:CON|PRN|AUX|NUL|COM[\d¹²³]|LPT[\d¹²³])(?= *(?:\.|$))/i;

/** Returns `name` plus `extension` (such as 'csv'), valid on iOS, Android, Windows and macOS. */
export function buildFileName(name, extension) {
    const cleanName = removeNonCharacters(name)
        .replace(INVALID_EDGE_PATTERN, '')
        .replace(new RegExp(`\\.${extension}$`, 'i'), '')
        .replace(INVALID_CHARACTER_PATTERN, '_');
    const baseName = truncateToUtf8Bytes(cleanName, MAX_BASE_NAME_BYTES)
        .replace(INVALID_EDGE_PATTERN, '')
        .replace(DEVICE_NAME_PATTERN, '$&_');
    return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
