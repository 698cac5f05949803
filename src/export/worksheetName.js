import { truncateToLength } from '../sheet/truncateToLength.js';
import { removeNonCharacters } from './unicode.js';

const MAX_NAME_LENGTH = 31;
const FALLBACK_NAME = 'Sheet1';
const RESERVED_NAME_PATTERN = /^history$/i;
const FORBIDDEN_CHARACTER_PATTERN = /[[\]:*?/\\\u0000-\u001F\u007F-\u009F]/g;
/** A reader would decode "_x003A_" to a forbidden character, and an escape would not fit. */
const ESCAPE_PREFIX_PATTERN = /_+(?=x[\dA-Fa-f]{1,4}_)/g;
const FORBIDDEN_EDGE_PATTERN = /^[\s']+|[\s']+$/g;

/** Returns the name closest to `title` that Excel accepts for a worksheet. */
export function buildWorksheetName(title) {
    const cleanTitle = removeNonCharacters(title)
        .replace(FORBIDDEN_CHARACTER_PATTERN, '')
        .replace(ESCAPE_PREFIX_PATTERN, '')
        .replace(FORBIDDEN_EDGE_PATTERN, '');
    const name = truncateToLength(cleanTitle, MAX_NAME_LENGTH).replace(FORBIDDEN_EDGE_PATTERN, '');
    return RESERVED_NAME_PATTERN.test(name) ? `${name}_` : name || FALLBACK_NAME;
}
