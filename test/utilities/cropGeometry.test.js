import * as fc from 'fast-check';
import {
    fitSize,
    FULL_IMAGE_CORNERS,
    getCrop,
    moveCorner,
    rotateBox,
    rotateCorners,
} from '../../src/utilities/cropGeometry.js';

const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
const moves = fc.array(fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate })));

const applyMoves = (moveList) =>
    moveList.reduce((corners, move) => moveCorner(corners, ...move), FULL_IMAGE_CORNERS);

describe('moveCorner', () => {
    test('moves one corner and leaves the others', () => {
        const corners = moveCorner(FULL_IMAGE_CORNERS, 0, { x: 0.2, y: 0.1 });

        expect(corners).toEqual([{ x: 0.2, y: 0.1 }, ...FULL_IMAGE_CORNERS.slice(1)]);
    });

    test('refuses a position that makes the outline concave', () => {
        expect(moveCorner(FULL_IMAGE_CORNERS, 0, { x: 0.7, y: 0.7 })).toBe(FULL_IMAGE_CORNERS);
    });

    test('keeps every corner inside the image', () => {
        const isInside = ({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1;
        fc.assert(
            fc.property(moves, (moveList) => {
                expect(applyMoves(moveList).every(isInside)).toBe(true);
            }),
            { seed: 1 },
        );
    });

    test('never lets corners cross', () => {
        fc.assert(
            fc.property(moves, (moveList) => {
                const [topLeft, topRight, bottomRight, bottomLeft] = applyMoves(moveList);
                expect(topLeft.x).toBeLessThan(topRight.x);
                expect(bottomLeft.x).toBeLessThan(bottomRight.x);
                expect(topLeft.y).toBeLessThan(bottomLeft.y);
                expect(topRight.y).toBeLessThan(bottomRight.y);
            }),
            { seed: 1 },
        );
    });
});

test('rotateCorners carries the top left corner to the top right', () => {
    const corners = moveCorner(FULL_IMAGE_CORNERS, 0, { x: 0.25, y: 0.5 });

    expect(rotateCorners(corners, 1)[1]).toEqual({ x: 0.5, y: 0.25 });
});

test('rotateBox carries a top left box to the top right and swaps its sides', () => {
    const rotatedBox = rotateBox({ x: 0, y: 0, w: 0.5, h: 0.25 }, 1);

    expect(rotatedBox).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
});

test('fitSize keeps the aspect ratio', () => {
    const size = fitSize({ width: 4000, height: 2000 }, { width: 300, height: 600 });

    expect(size).toEqual({ width: 300, height: 150 });
});

describe('getCrop', () => {
    test('is null for the whole image', () => {
        expect(getCrop(rotateCorners(FULL_IMAGE_CORNERS, 1))).toEqual({
            cropBox: null,
            cropCorners: null,
        });
    });

    test('gives the corners relative to their bounding rectangle', () => {
        const { cropCorners } = getCrop([
            { x: 0.5, y: 0.25 },
            { x: 0.75, y: 0.25 },
            { x: 0.75, y: 0.75 },
            { x: 0.25, y: 0.75 },
        ]);

        expect(cropCorners).toEqual([{ x: 0.5, y: 0 }, ...FULL_IMAGE_CORNERS.slice(1)]);
    });
});
