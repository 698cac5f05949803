import * as fc from 'fast-check';
import {
    computeGridLayout,
    getMountedRange,
    getRevealOffset,
    getRowTop,
    MAX_MOUNTED_CELL_COUNT,
} from '../../../src/components/editor/gridLayout.js';

const SEED = 4;
const PHONE = { width: 390, height: 600, coveredHeight: 0 };
const VIEWPORTS = [
    PHONE,
    { width: 320, height: 380, coveredHeight: 0 },
    { width: 1032, height: 1170, coveredHeight: 0 },
    { width: 1376, height: 830, coveredHeight: 0 },
];

function createLayout({ textWidths = Array(50).fill(1), ...options } = {}) {
    return computeGridLayout({
        columnSizes: textWidths.map((textWidth) => ({ textWidth, isNumeric: false })),
        rowCount: 200,
        headerRow: true,
        viewport: PHONE,
        fontScale: 1,
        ...options,
    });
}

const offsetArbitrary = fc.record({ x: fc.nat(4000), y: fc.nat(9000) });

test('at most 500 cells are mounted at any offset, from a small phone to a large tablet', () => {
    const property = fc.property(
        fc.constantFrom(...VIEWPORTS),
        offsetArbitrary,
        (viewport, offset) => {
            const layout = createLayout({ viewport });
            const { startRow, endRow, startCol, endCol } = getMountedRange(layout, offset);
            const mountedCount = (endRow - startRow + layout.pinnedRowCount) * (endCol - startCol);
            expect(mountedCount).toBeLessThanOrEqual(MAX_MOUNTED_CELL_COUNT);
        },
    );
    fc.assert(property, { seed: SEED });
});

test('a revealed cell lies inside the part of the grid that is not covered', () => {
    const layout = createLayout({ viewport: { ...PHONE, coveredHeight: 420 } });
    const positionArbitrary = fc.record({ row: fc.integer({ min: 1, max: 199 }), col: fc.nat(49) });
    const property = fc.property(offsetArbitrary, positionArbitrary, (offset, position) => {
        const { x, y } = getRevealOffset(layout, offset, position);
        const top = getRowTop(layout, position.row) - y;
        const { left, width } = layout.columns[position.col];
        expect(Math.min(top, left - x)).toBeGreaterThanOrEqual(0);
        expect(top + layout.rowHeight).toBeLessThanOrEqual(layout.bodyHeight - 420);
        expect(left + width - x).toBeLessThanOrEqual(layout.bodyWidth);
    });
    fc.assert(property, { seed: SEED });
});

test('a cell that is already visible causes no scrolling', () => {
    const offset = { x: 0, y: 0 };
    expect(getRevealOffset(createLayout(), offset, { row: 5, col: 2 })).toEqual(offset);
});

test('the column indices shrink before the header is unpinned', () => {
    const layout = createLayout({ viewport: { ...PHONE, coveredHeight: 480 } });
    expect(layout).toMatchObject({ pinnedRowCount: 1, columnIndexHeight: 24 });
});

test('the header is unpinned when it would leave no room for the selected cell', () => {
    expect(createLayout({ viewport: { ...PHONE, coveredHeight: 520 } }).pinnedRowCount).toBe(0);
});

test('a column with longer text is wider', () => {
    const [narrowColumn, wideColumn] = createLayout({ textWidths: [2, 12] }).columns;
    expect(wideColumn.width).toBeGreaterThan(narrowColumn.width);
});

test('a narrow table stretches to the width of the screen', () => {
    const layout = createLayout({ textWidths: [2, 2] });
    expect(layout.contentWidth).toBeCloseTo(layout.bodyWidth);
});

test('rows and columns grow with the text size', () => {
    const textWidths = Array(10).fill(5);
    const [regular, large] = [1, 2].map((fontScale) => createLayout({ textWidths, fontScale }));
    expect(large.rowHeight).toBeGreaterThan(regular.rowHeight * 1.5);
    expect(large.columns[0].width).toBeGreaterThan(regular.columns[0].width * 1.5);
});

test('the last rows stay mounted when the offset lies beyond a table that has shrunk', () => {
    const range = getMountedRange(createLayout({ rowCount: 5 }), { x: 0, y: 5000 });
    expect(range).toMatchObject({ startRow: 1, endRow: 5 });
});
