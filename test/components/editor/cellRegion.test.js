import { findCellRegion } from '../../../src/components/editor/cellRegion.js';
import { EMPTY_CELL } from '../../../src/sheet/table.js';

const createBox = (x, y) => ({ x, y, w: 0.25, h: 0.125 });
const createCell = (x, y, pageIndex = 0) => ({ text: 'a', bbox: createBox(x, y), pageIndex });
const B2 = { row: 1, col: 1 };

function findRegion(rows, position, imagePaths = ['first.jpg', 'second.jpg']) {
    return findCellRegion({ rows, imagePaths }, position);
}

test('a recognised cell lies at its own box on its own page', () => {
    const region = findRegion([[createCell(0.5, 0.25, 1)]], { row: 0, col: 0 });
    expect(region).toEqual({ pageIndex: 1, box: createBox(0.5, 0.25) });
});

test('an empty cell lies where its row and its column cross', () => {
    const rows = [
        [createCell(0, 0), createCell(0.5, 0)],
        [createCell(0, 0.5), EMPTY_CELL],
    ];
    expect(findRegion(rows, B2).box).toEqual(createBox(0.5, 0.5));
});

test('an empty cell follows the tilt of the nearest row', () => {
    const rows = [
        [createCell(0, 0), createCell(0.5, 0.125)],
        [createCell(0, 0.5), EMPTY_CELL],
    ];
    expect(findRegion(rows, B2).box).toEqual(createBox(0.5, 0.625));
});

test('an empty cell takes its position from its own page only', () => {
    const rows = [
        [createCell(0, 0.75), createCell(0.25, 0.75)],
        [createCell(0, 0, 1), EMPTY_CELL],
        [createCell(0, 0.25, 1), createCell(0.5, 0.25, 1)],
    ];
    expect(findRegion(rows, B2)).toEqual({ pageIndex: 1, box: createBox(0.5, 0) });
});

test('a cell of an inserted row has no region', () => {
    const rows = [
        [createCell(0, 0), createCell(0.5, 0)],
        [EMPTY_CELL, EMPTY_CELL],
    ];
    expect(findRegion(rows, B2)).toBeNull();
});

test('a cell has no region once its photo is deleted', () => {
    expect(findRegion([[createCell(0, 0)]], { row: 0, col: 0 }, [])).toBeNull();
});
