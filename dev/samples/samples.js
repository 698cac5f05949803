import {
    FRUIT_ORDER,
    SHOPPING_LIST,
    STATEMENT_PAGES,
    STOCK_COUNT,
    SUPPLIER_PRICES,
} from './sampleTables.js';

export const SAMPLE_IMAGE_SIZE = { width: 1350, height: 1800 };

const STATEMENT_POSES = [
    { pitch: 5, roll: 1.2, scale: 1 },
    { pitch: 7, roll: -1.6, scale: 0.93 },
    { pitch: 3, roll: 0.8, scale: 1.03 },
];

/**
 * The sample photos. `design` and `surface` name CSS classes of samplePhoto.css; `pose` is the
 * paper's pitch and roll in degrees and its scale. The cell that holds `fadedPointText` is printed
 * with a faint decimal point, so that the scan has something to review.
 */
export const SAMPLES = [
    {
        id: 'supplier-prices',
        label: 'Supplier prices',
        heading: 'Supplier prices, January',
        rows: SUPPLIER_PRICES,
        fadedPointText: '1.20',
        design: 'ledger',
        surface: 'walnut',
        pose: { pitch: 9, roll: -2.2, scale: 1 },
    },
    {
        id: 'fruit-order',
        label: 'Fruit order',
        rows: FRUIT_ORDER,
        design: 'ruled',
        surface: 'slate',
        pose: { pitch: 4, roll: 1.5, scale: 1 },
    },
    {
        id: 'stock-count',
        label: 'Stock count',
        heading: 'Stock count, aisle 4',
        rows: STOCK_COUNT,
        design: 'banded',
        surface: 'slate',
        pose: { pitch: 6, roll: 2.6, scale: 0.98 },
    },
    ...STATEMENT_PAGES.map((rows, pageIndex) => ({
        id: `statement-${pageIndex + 1}`,
        label: `Statement, page ${pageIndex + 1}`,
        heading: 'Current account statement',
        rows,
        design: 'statement',
        surface: 'oak',
        pose: STATEMENT_POSES[pageIndex],
    })),
    {
        id: 'shopping-list',
        label: 'Plain list',
        rows: SHOPPING_LIST,
        design: 'note',
        surface: 'walnut',
        pose: { pitch: 5, roll: -3, scale: 1 },
    },
    { id: 'blank-wall', label: 'Blank wall', rows: [], surface: 'wall' },
];

export function getSample(sampleId) {
    const sample = SAMPLES.find(({ id }) => id === sampleId);
    if (!sample) {
        throw new Error(`Unknown sampleId "${sampleId}".`);
    }
    return sample;
}

export function getSampleUri(sampleId) {
    return new URL(`/samples/${getSample(sampleId).id}.jpg`, window.location.href).href;
}
