import { profileColumns } from './columnProfile.js';
import { scoreSpans, scoreTexts } from './columnScores.js';
import { findBestChain } from './findBestChain.js';
import { getSpanOverlap, transformSpan } from './pageGeometry.js';
import { listPageTransforms } from './pageTransforms.js';

const MAX_MERGED_COL_COUNT = 4;
const MAX_SPLIT_COL_COUNT = 2;
/** Makes columns pair up in order when nothing else is known. */
const MATCH_REWARD = 0.4;
/** The reward for each further column of a merged or split match whose position confirms it. */
const RUN_REWARD = 0.3;
/** The share of a column's width that must lie within the other side's column to join its run. */
const MIN_CONTAINED_SHARE = 0.5;
/** Only the page columns within this distance of their expected index are compared. */
const MAX_COL_DISPLACEMENT = 4;

function findCommonHeaders(tableProfiles, pageProfiles) {
    const listHeaders = (profiles) => profiles.map(([profile]) => profile.header);
    const pageHeaders = listHeaders(pageProfiles);
    return new Set(listHeaders(tableProfiles).filter((header) => pageHeaders.includes(header)));
}

/**
 * Lists every possible match, ordered by `tableCol`. A Match pairs `tableColCount` columns from
 * `tableCol` with `pageColCount` columns from `pageCol`; at most one of the counts exceeds 1.
 */
function listCandidates(tableProfiles, pageProfiles) {
    const surplus = pageProfiles.length - tableProfiles.length;
    const isNear = (displacement) =>
        displacement >= Math.min(0, surplus) - MAX_COL_DISPLACEMENT &&
        displacement <= Math.max(0, surplus) + MAX_COL_DISPLACEMENT;
    const commonHeaders = findCommonHeaders(tableProfiles, pageProfiles);
    const candidates = [];
    tableProfiles.forEach((tableRuns, tableCol) => {
        pageProfiles.forEach((pageRuns, pageCol) => {
            if (!isNear(pageCol - tableCol)) return;
            const addCandidate = (tableColCount, pageColCount) => {
                const pageRun = pageRuns[pageColCount - 1];
                if (pageRun.isTooLong) return;
                const textScore = scoreTexts(tableRuns[tableColCount - 1], pageRun, commonHeaders);
                candidates.push({ tableCol, tableColCount, pageCol, pageColCount, textScore });
            };
            for (let count = 1; count <= pageRuns.length; count++) addCandidate(1, count);
            for (let count = 2; count <= tableRuns.length; count++) addCandidate(count, 1);
        });
    });
    return candidates;
}

function isContained(span, outerSpan) {
    return (
        span !== null &&
        getSpanOverlap(span, outerSpan) > MIN_CONTAINED_SHARE * (span.end - span.start)
    );
}

/** Tests whether the first and last column of a run lie within `outerSpan`. */
function isRunContained(spans, firstCol, colCount, outerSpan) {
    return (
        colCount === 1 ||
        (isContained(spans[firstCol][0], outerSpan) &&
            isContained(spans[firstCol + colCount - 1][0], outerSpan))
    );
}

function scorePosition(match, tableSpans, pageSpans, characterWidth) {
    const { tableCol, tableColCount, pageCol, pageColCount } = match;
    const tableSpan = tableSpans[tableCol][tableColCount - 1];
    const pageSpan = pageSpans[pageCol][pageColCount - 1];
    const extraColCount = tableColCount + pageColCount - 2;
    // Without positions, a run must be clearly better than its first or last column alone.
    if (!tableSpan || !pageSpan) return -RUN_REWARD * extraColCount;
    const isPossible =
        isRunContained(tableSpans, tableCol, tableColCount, pageSpan) &&
        isRunContained(pageSpans, pageCol, pageColCount, tableSpan);
    if (!isPossible) return -Infinity;
    return scoreSpans(tableSpan, pageSpan, characterWidth) + RUN_REWARD * extraColCount;
}

/** Adds matches for the remaining columns with equal headers, which lie in another order. */
function addReorderedMatches(matches, tableProfiles, pageProfiles) {
    const allMatches = [...matches];
    const isTableColFree = (col) =>
        !allMatches.some(
            (match) => col >= match.tableCol && col < match.tableCol + match.tableColCount,
        );
    pageProfiles.forEach(([{ header }], pageCol) => {
        if (header === '' || findMatchOfPageCol(matches, pageCol)) return;
        const tableCol = tableProfiles.findIndex(
            ([profile], col) => profile.header === header && isTableColFree(col),
        );
        if (tableCol >= 0) {
            allMatches.push({ tableCol, tableColCount: 1, pageCol, pageColCount: 1 });
        }
    });
    return allMatches;
}

export function findMatchOfPageCol(matches, col) {
    return matches.find(
        ({ pageCol, pageColCount }) => col >= pageCol && col < pageCol + pageColCount,
    );
}

/**
 * Matches the columns of a new page to those of a table by header, position and content.
 * @returns {{ matches, tableSpans, getPageCellSpan }} Match[], the Span of each table column, and
 *     a function that gives a page cell's Span in the table's coordinates. Spans may be null.
 */
export function matchColumns(tableRows, pageRows, { tableHeaderIndex, pageHeaderIndex }) {
    const tableColumns = profileColumns(tableRows, tableHeaderIndex, MAX_SPLIT_COL_COUNT);
    const pageColumns = profileColumns(pageRows, pageHeaderIndex, MAX_MERGED_COL_COUNT);
    const candidates = listCandidates(tableColumns.profiles, pageColumns.profiles);
    const tableSpans = tableColumns.profiles.map((runs) => runs.map((profile) => profile.span));
    const mapSpan = (span, transform) => span && transform && transformSpan(span, transform);

    function alignColumns(transform) {
        const pageSpans = pageColumns.profiles.map((runs) =>
            runs.map((profile) => mapSpan(profile.span, transform)),
        );
        const getScore = (match) =>
            MATCH_REWARD +
            match.textScore +
            scorePosition(match, tableSpans, pageSpans, tableColumns.characterWidth);
        const chain = findBestChain(candidates, getScore, tableSpans.length, pageSpans.length);
        return { transform, matches: chain.matches, score: chain.score - (transform?.cost ?? 0) };
    }

    // The null transform ignores positions. It wins when they are unknown or contradict the text.
    const { transform, matches } = [null, ...listPageTransforms(tableColumns, pageColumns)]
        .map(alignColumns)
        .reduce((best, alignment) => (alignment.score > best.score ? alignment : best));
    return {
        matches: addReorderedMatches(matches, tableColumns.profiles, pageColumns.profiles),
        tableSpans: tableSpans.map(([span]) => span),
        getPageCellSpan: (cell) => mapSpan(pageColumns.getCellSpan(cell), transform),
    };
}
