/**
 * Returns { score, matches }: the order-preserving chain of `candidates`, which are ordered by
 * `tableCol`, with the highest sum of `getScore`. See matchColumns.js for the shape of a Match.
 */
export function findBestChain(candidates, getScore, tableColCount, pageColCount) {
    const emptyChain = { score: 0, match: null, previous: null };
    const chooseChain = (first, second) => (second.score > first.score ? second : first);
    // chains[t][p] is the best chain that uses only the first t table and p page columns.
    const chains = Array.from({ length: tableColCount + 1 }, () =>
        new Array(pageColCount + 1).fill(emptyChain),
    );
    let index = 0;
    for (let tableCol = 0; tableCol < tableColCount; tableCol++) {
        for (; candidates[index]?.tableCol === tableCol; index++) {
            const match = candidates[index];
            const previous = chains[tableCol][match.pageCol];
            const score = previous.score + getScore(match);
            const targets = chains[tableCol + match.tableColCount];
            const pageEnd = match.pageCol + match.pageColCount;
            if (score > targets[pageEnd].score) targets[pageEnd] = { score, match, previous };
        }
        const nextChains = chains[tableCol + 1];
        for (let pageCol = 1; pageCol <= pageColCount; pageCol++) {
            const shorterChain = chooseChain(chains[tableCol][pageCol], nextChains[pageCol - 1]);
            nextChains[pageCol] = chooseChain(shorterChain, nextChains[pageCol]);
        }
    }
    const bestChain = chains[tableColCount][pageColCount];
    const matches = [];
    for (let chain = bestChain; chain.match; chain = chain.previous) matches.unshift(chain.match);
    return { score: bestChain.score, matches };
}
