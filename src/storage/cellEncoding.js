import { EMPTY_CELL } from '../sheet/table.js';
import { StorageError } from './errors.js';
import { parseRecord, serialiseRecord } from './format.js';
import { isTooLarge, MAX_VALUE_BYTE_COUNT } from './valueSize.js';

/** Box coordinates are stored as integers; one unit is 0.4 px of the largest stored image. */
const BOX_SCALE = 10000;
const ENCODED_EMPTY_CELL = 0;
const FIELD_COUNT_WITHOUT_BOX = 4;
const FIELD_COUNT_WITH_BOX = 8;

function encodeCell({ text, confidence, reviewed, pageIndex, bbox }) {
    if (bbox) {
        return [
            text,
            confidence,
            reviewed ? 1 : 0,
            pageIndex,
            Math.round(bbox.x * BOX_SCALE),
            Math.round(bbox.y * BOX_SCALE),
            Math.round(bbox.w * BOX_SCALE),
            Math.round(bbox.h * BOX_SCALE),
        ];
    }
    const isEmpty = text === '' && confidence === null && !reviewed;
    return isEmpty ? ENCODED_EMPTY_CELL : [text, confidence, reviewed ? 1 : 0, pageIndex];
}

function decodeBox(fields) {
    return {
        x: fields[4] / BOX_SCALE,
        y: fields[5] / BOX_SCALE,
        w: fields[6] / BOX_SCALE,
        h: fields[7] / BOX_SCALE,
    };
}

// Fields are read by index because array destructuring allocates an iterator per cell on Hermes.
function decodeCell(fields) {
    if (fields === ENCODED_EMPTY_CELL) return EMPTY_CELL;
    return {
        text: fields[0],
        confidence: fields[1],
        reviewed: fields[2] === 1,
        pageIndex: fields[3],
        bbox: fields.length === FIELD_COUNT_WITH_BOX ? decodeBox(fields) : null,
    };
}

function isEncodedCell(fields) {
    if (fields === ENCODED_EMPTY_CELL) return true;
    return (
        Array.isArray(fields) &&
        typeof fields[0] === 'string' &&
        (fields.length === FIELD_COUNT_WITH_BOX || fields.length === FIELD_COUNT_WITHOUT_BOX)
    );
}

function isEncodedRow(row, colCount) {
    return Array.isArray(row) && row.length === colCount && row.every(isEncodedCell);
}

/** Serialises Cell[][]. Throws SHEET_TOO_LARGE when the result exceeds MAX_VALUE_BYTE_COUNT. */
export function encodeCells(rows) {
    const json = serialiseRecord({ rows: rows.map((cells) => cells.map(encodeCell)) });
    if (isTooLarge(json)) {
        throw new StorageError(
            'SHEET_TOO_LARGE',
            `The encoded rows exceed ${MAX_VALUE_BYTE_COUNT} bytes.`,
        );
    }
    return json;
}

/** Returns the Cell[][] in `json`. Throws READ_FAILED when it is missing or malformed. */
export function decodeCells(json) {
    const rows = parseRecord(json)?.rows;
    if (!Array.isArray(rows) || !rows.every((row) => isEncodedRow(row, rows[0]?.length))) {
        throw new StorageError('READ_FAILED', 'The cells record is missing or malformed.');
    }
    return rows.map((row) => row.map(decodeCell));
}
