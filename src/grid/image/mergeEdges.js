/**
 * Merges `edges` that run side by side, at most `maxDistance` pixels apart, into lines of the same
 * shape, `{ firstStripIndex, positions }`. Both sides of a rule, or of a double rule, become one
 * line, at their mean position weighted by score.
 */
export function mergeEdges(edges, stripCount, maxDistance) {
    const groups = [];
    for (const edge of [...edges].sort((first, second) => second.score - first.score)) {
        let group = groups.find((candidate) => isAlongside(candidate, edge, maxDistance));
        if (group === undefined) {
            group = createGroup(stripCount);
            groups.push(group);
        }
        addEdge(group, edge);
    }
    return groups.map(({ start, end, positions }) => ({
        firstStripIndex: start,
        positions: Array.from(positions.subarray(start, end)),
    }));
}

function createGroup(stripCount) {
    return {
        start: stripCount,
        end: 0,
        positions: new Float32Array(stripCount),
        weights: new Float32Array(stripCount),
    };
}

function isAlongside(group, { firstStripIndex, positions }, maxDistance) {
    const start = Math.max(group.start, firstStripIndex);
    const end = Math.min(group.end, firstStripIndex + positions.length);
    for (let stripIndex = start; stripIndex < end; stripIndex++) {
        const distance = group.positions[stripIndex] - positions[stripIndex - firstStripIndex];
        if (Math.abs(distance) > maxDistance) return false;
    }
    return start < end;
}

function addEdge(group, { firstStripIndex, positions, score }) {
    positions.forEach((position, index) => {
        const stripIndex = firstStripIndex + index;
        group.weights[stripIndex] += score;
        const share = score / group.weights[stripIndex];
        group.positions[stripIndex] += share * (position - group.positions[stripIndex]);
    });
    group.start = Math.min(group.start, firstStripIndex);
    group.end = Math.max(group.end, firstStripIndex + positions.length);
}
