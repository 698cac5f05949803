/** The evidence that two columns are the same. Positive scores favour a match; unknown is 0. */

import { compareContent } from './columnProfile.js';
import { getSpanCentre, getSpanOverlap } from './pageGeometry.js';
import { getSimilarity } from './textSimilarity.js';

/** Outweighs position and content together, either way. */
const HEADER_WEIGHT = 3;
const CONTENT_WEIGHT = 1.5;
/** Content similarity above this favours a match. */
const NEUTRAL_CONTENT_SIMILARITY = 0.5;
/** Headers less similar than this are different; above it they may be misread. */
const NEUTRAL_HEADER_SIMILARITY = 0.35;
/** Edges this many characters apart no longer count as aligned. */
const ALIGNMENT_TOLERANCE = 3;

function scoreHeaders(tableProfile, pageProfile, commonHeaders) {
    const { header: first } = tableProfile;
    const { header: second } = pageProfile;
    if (!first || !second) return 0;
    // 'Debit' resembles 'Credit', but is no misreading of it when both sides have a 'Debit'.
    if (first !== second && (commonHeaders.has(first) || commonHeaders.has(second))) {
        return -HEADER_WEIGHT;
    }
    const similarity = getSimilarity(first, second);
    if (similarity >= NEUTRAL_HEADER_SIMILARITY) return HEADER_WEIGHT * similarity ** 2;
    const isInconclusive =
        tableProfile.isHeaderTyped || first.includes(second) || second.includes(first);
    return isInconclusive ? 0 : -HEADER_WEIGHT;
}

/**
 * Scores header and content, which do not depend on how the two photos are aligned.
 * `commonHeaders` is the Set of headers that occur in both the table and the page.
 */
export function scoreTexts(tableProfile, pageProfile, commonHeaders) {
    const contentScore =
        tableProfile.content && pageProfile.content
            ? compareContent(tableProfile.content, pageProfile.content) - NEUTRAL_CONTENT_SIMILARITY
            : 0;
    return scoreHeaders(tableProfile, pageProfile, commonHeaders) + CONTENT_WEIGHT * contentScore;
}

/** Returns a score from -1 for distant spans to 1 for equal ones, for any text alignment. */
export function scoreSpans(first, second, characterWidth) {
    const tolerance = ALIGNMENT_TOLERANCE * characterWidth;
    const overlap = getSpanOverlap(first, second);
    if (overlap <= 0) return Math.max(-1, overlap / tolerance);
    const union = Math.max(first.end, second.end) - Math.min(first.start, second.start);
    const edgeDistance = Math.min(
        Math.abs(first.start - second.start),
        Math.abs(first.end - second.end),
        Math.abs(getSpanCentre(first) - getSpanCentre(second)),
    );
    return (overlap / union + Math.max(0, 1 - edgeDistance / tolerance)) / 2;
}
