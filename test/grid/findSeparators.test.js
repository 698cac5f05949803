import { createVote, findSeparators } from '../../src/grid/findSeparators.js';

const MIN_SCORE = 0.5;

test('overlapping votes share one separator, in the middle of their overlap', () => {
    expect(findSeparators([createVote(0, 6, 1), createVote(4, 9, 1)], MIN_SCORE)).toEqual([5]);
});

test('disjoint votes get a separator each', () => {
    expect(findSeparators([createVote(6, 8, 1), createVote(0, 2, 1)], MIN_SCORE)).toEqual([1, 7]);
});

test('a negative vote cancels a positive one', () => {
    expect(findSeparators([createVote(2, 4, 1), createVote(0, 9, -1)], MIN_SCORE)).toEqual([]);
});

test('a negative vote that one separator overrules does not block the next', () => {
    const votes = [createVote(0, 9, -1), createVote(1, 3, 2), createVote(6, 8, 1)];
    expect(findSeparators(votes, MIN_SCORE)).toEqual([2, 7]);
});
