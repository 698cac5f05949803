import { addUnreadMarks } from './cells/addUnreadMarks.js';
import { applyLimits } from './cells/applyLimits.js';
import { createCells } from './cells/createCells.js';
import { hasHeaderRow } from './cells/hasHeaderRow.js';
import { assignColumns } from './columns/assignColumns.js';
import { findColumns } from './columns/findColumns.js';
import { findPhrases } from './columns/findPhrases.js';
import { deskewPage } from './deskew/deskewPage.js';
import { QUARTER_TURN } from './geometry.js';
import { describeTextRows } from './rows/describeTextRows.js';
import { findRows } from './rows/findRows.js';
import { joinWrappedLines } from './rows/joinWrappedLines.js';
import { groupTextRows } from './text/groupTextRows.js';

function createGrid(cells, textAngle) {
    return {
        ...applyLimits(cells),
        headerRow: hasHeaderRow(cells),
        isSingleColumn: cells[0]?.length === 1,
        quarterTurnCount: (4 - Math.round(textAngle / QUARTER_TURN)) % 4,
    };
}

/**
 * Arranges recognised text in rows and columns; docs/grid-building.md explains the stages.
 *
 * A cell is `{ text, confidence, bbox }`, with `bbox` normalised in the image. An empty position
 * has null for both; a position with ink that the recogniser skipped has no text and confidence 0.
 *
 * @param {object} input
 * @param {RecognisedLine[]} input.lines - In any order; `corners` and `words` are optional.
 * @param {{width: number, height: number}} input.imageSize - In pixels.
 * @param {?Point[]} [input.cropCorners] - Four normalised corners; text outside them is dropped.
 * @param {?GreyImage} [input.greyImage] - From decodeGreyImage, for ruling lines and unread ink.
 * @returns {{rows: object[][], headerRow: boolean, isSingleColumn: boolean,
 *     droppedRowCount: number, droppedColCount: number, truncatedCellCount: number,
 *     quarterTurnCount: number}} `rows` is empty when there is no text; `quarterTurnCount` is the
 *     number of clockwise quarter turns that make the image upright.
 */
export function buildGrid({ lines, imageSize, cropCorners = null, greyImage = null }) {
    const page = deskewPage({ lines, imageSize, cropCorners, greyImage });
    if (!page) return createGrid([], 0);

    const phraseRows = findPhrases(groupTextRows(page.wordsByLine), page.verticalRulings);
    const columns = findColumns(phraseRows);
    const fragmentRows = assignColumns(phraseRows, columns);

    const textRows = describeTextRows(fragmentRows, columns, page.horizontalRulings);
    const blocks = joinWrappedLines(textRows, columns);
    const rows = findRows(blocks, textRows);

    const textCells = createCells(rows, columns, imageSize);
    const cells = greyImage
        ? addUnreadMarks(textCells, { rows, columns }, { page, greyImage, imageSize, cropCorners })
        : textCells;
    return createGrid(cells, page.textAngle);
}
