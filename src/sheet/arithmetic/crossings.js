/** Locates a misread cell from two failed calculations, such as its row's sum and its column's. */

import { createRepairMismatch, listRepairs } from './misreadings.js';
import { EPSILON } from './precision.js';

const MESSAGE = 'Two calculations that do not work out both point to this cell';

/** Returns a Map from each column to a Map from row to the terms of `mismatches` in that cell. */
function indexTerms(mismatches) {
    const termsByColumn = new Map();
    for (const term of mismatches.flatMap(({ terms }) => terms)) {
        const termsByRow = termsByColumn.get(term.column) ?? new Map();
        termsByRow.set(term.row, (termsByRow.get(term.row) ?? []).concat(term));
        termsByColumn.set(term.column, termsByRow);
    }
    return termsByColumn;
}

/**
 * Returns `mismatches`, preceded by a repair for each unresolved one in which exactly one term has
 * a misreading that would repair another calculation too.
 */
export function resolveCrossings(mismatches) {
    const unresolvedMismatches = mismatches.filter(({ isRepair }) => !isRepair);
    const termsByColumn = indexTerms(unresolvedMismatches);
    const isCorroborated = (term) =>
        termsByColumn
            .get(term.column)
            .get(term.row)
            .some(
                (other) =>
                    other !== term && Math.abs(other.impliedValue - term.impliedValue) < EPSILON,
            );
    const repairs = unresolvedMismatches.flatMap(({ terms, fault }) => {
        const crossingTerms = listRepairs(terms.filter(isCorroborated));
        return crossingTerms.length === 1
            ? [createRepairMismatch(crossingTerms[0], terms, { ...fault, message: MESSAGE })]
            : [];
    });
    return [...repairs, ...mismatches];
}
