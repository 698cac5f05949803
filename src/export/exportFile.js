import { buildCsv } from './csv.js';
import { buildFileName } from './fileName.js';
import { buildXlsx } from './xlsx.js';

const FORMATS = {
    csv: { buildBytes: buildCsv, mimeType: 'text/csv' },
    xlsx: {
        buildBytes: buildXlsx,
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    },
};

/**
 * Builds the file to share. `formatOptions` are those of buildCsv or buildXlsx.
 * @returns {{ fileName: string, mimeType: string, bytes: Uint8Array }}
 */
export function buildExportFile(rows, { format, name, ...formatOptions }) {
    const { buildBytes, mimeType } = FORMATS[format];
    return {
        fileName: buildFileName(name, format),
        mimeType,
        bytes: buildBytes(rows, formatOptions),
    };
}
