import {
    applyMisreadings,
    createLargestRows,
    createNearlyFullRows,
    createSampleRows,
    createTimetableRows,
} from './seedTables.js';

function createScan(title, ageInDays, sampleIds, misreadings = []) {
    const rows = applyMisreadings(createSampleRows(sampleIds), misreadings);
    return { title, ageInDays, sampleIds, rows };
}

function createLibrary() {
    return [
        createScan(
            'Supplier prices',
            0,
            ['supplier-prices'],
            [
                { row: 3, col: 1, text: '2O' },
                { row: 6, col: 2, text: '120' },
                { row: 10, col: 3, confidence: 0.41 },
            ],
        ),
        { ...createScan('Stock count, aisle 4', 1, ['stock-count']), isExported: true },
        createScan(
            'March statement',
            3,
            ['statement-1', 'statement-2', 'statement-3'],
            [
                { row: 5, col: 2, text: '', confidence: 0 },
                { row: 12, col: 4, text: '2,356.93' },
                { row: 19, col: 1, text: 'Card takinqs', confidence: 0.38 },
            ],
        ),
        { title: 'Fruit order', ageInDays: 4, sampleIds: ['fruit-order'] },
        { title: 'Bus timetable', ageInDays: 21, rows: createTimetableRows(), isExported: true },
    ];
}

function createLongTextLibrary() {
    const [supplierPrices, ...otherScans] = createLibrary();
    const rows = applyMisreadings(supplierPrices.rows, [
        { row: 0, col: 1, text: 'Quantity ordered, in sacks of 25 kg' },
        { row: 2, col: 0, text: 'Rye flour, stoneground, organic, from the autumn harvest' },
    ]);
    return [{ ...supplierPrices, rows }, ...otherScans].map((scan) => ({
        ...scan,
        title: `${scan.title} for the north warehouse and both shops, second revision`,
    }));
}

function createDamagedLibrary() {
    const [supplierPrices, stockCount, ...otherScans] = createLibrary();
    return [
        { ...supplierPrices, damagedValue: 'cells' },
        { ...stockCount, damagedValue: 'record' },
        ...otherScans,
    ];
}

/**
 * The values of the `seed` URL parameter. A scan is { title, ageInDays, sampleIds?, rows?,
 * isExported?, damagedValue? }: without `sampleIds` it has no photo, and without `rows` it has
 * failed. `damagedValue` names the stored value to corrupt, 'record' or 'cells'.
 */
export const SEEDS = {
    empty: { label: 'Empty', createScans: () => [] },
    library: { label: 'Five', createScans: createLibrary },
    'long-text': { label: 'Long text', createScans: createLongTextLibrary },
    damaged: { label: 'Damaged', createScans: createDamagedLibrary },
    large: {
        label: '200 × 50',
        createScans: () => [
            { title: 'Sensor readings', ageInDays: 0, rows: createLargestRows() },
            { title: 'Warehouse count', ageInDays: 1, rows: createNearlyFullRows() },
        ],
    },
};
