import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    getCell,
    getCentre,
    getControl,
    openScan,
    pressControl,
    scrollGridToEnd,
    waitForText,
} from '../../dev/browser/actions.js';
import { SUPPLIER_PRICES } from '../../dev/samples/sampleTables.js';
import { exportCsvRows } from './support/exportedFiles.js';
import { setUpPreview } from './support/preview.js';

const LAST_CELL_ADDRESS = 'AX200';
const MAX_MOUNTED_CELL_COUNT = 500;

const openApp = setUpPreview();

/** Takes the suggestion for "2O", retypes "120" and confirms the doubtful "51.75". */
async function reviewSupplierPrices(testContext) {
    const page = await openApp(testContext, { parameters: { seed: 'library' } });
    await openScan(page, 'Supplier prices');
    await waitForText(page, '3 cells to review');
    await pressControl(page, 'Next flagged');
    await pressControl(page, 'Use 20');
    await waitForText(page, '2 cells to review');
    await getControl(page, 'Cell text', 'textbox').fill('1.20');
    await pressControl(page, 'Confirm');
    await waitForText(page, '1 cell to review');
    await pressControl(page, 'Confirm');
    await getControl(page, 'All reviewed', 'heading').waitFor();
    await pressControl(page, 'Done');
    return page;
}

async function openLargestSheet(testContext) {
    const page = await openApp(testContext, { parameters: { seed: 'large' } });
    await openScan(page, 'Sensor readings');
    return page;
}

async function scrollToLastCell(page) {
    await scrollGridToEnd(page);
    await getCell(page, LAST_CELL_ADDRESS).waitFor();
    // Waits until the column indices, which follow a frame later, have stopped moving.
    await getControl(page, 'Column AX').hover();
}

test('reviewing every flagged cell leaves none marked', async (testContext) => {
    const page = await reviewSupplierPrices(testContext);

    assert.equal(await getControl(page, /needs review$/).count(), 0);
    assert.equal(await getControl(page, /, reviewed$/).count(), 3);
});

test('a sheet reviewed to zero exports the printed values', async (testContext) => {
    const page = await reviewSupplierPrices(testContext);

    assert.deepEqual(await exportCsvRows(page), SUPPLIER_PRICES);
});

test('a printed title becomes the name of the scan', async (testContext) => {
    const page = await openApp(testContext, { parameters: { share: 'stock-count' } });
    await pressControl(page, 'Read table');

    await pressControl(page, 'Use it as the scan’s name');

    await getControl(page, /^Rename Stock count/).waitFor();
    assert.equal(await getCell(page, 'A1').textContent(), 'Shelf');
});

test('the last cell of a 200 × 50 sheet scrolls into view', async (testContext) => {
    const page = await openLargestSheet(testContext);

    await scrollToLastCell(page);

    const lastCell = getCell(page, LAST_CELL_ADDRESS);
    const cellBox = await lastCell.boundingBox();
    const gridBox = await page.getByTestId('grid').boundingBox();
    assert.equal(await lastCell.textContent(), '200.50');
    assert.ok(cellBox.x + cellBox.width <= gridBox.x + gridBox.width + 1);
    assert.ok(cellBox.y + cellBox.height <= gridBox.y + gridBox.height + 1);
});

test('the indices and the header stay aligned with the last cell', async (testContext) => {
    const page = await openLargestSheet(testContext);

    await scrollToLastCell(page);

    const cellCentre = await getCentre(getCell(page, LAST_CELL_ADDRESS));
    assert.equal((await getCentre(getControl(page, 'Row 200'))).y, cellCentre.y);
    assert.equal((await getCentre(getControl(page, 'Column AX'))).x, cellCentre.x);
    assert.equal((await getCentre(getCell(page, 'AX1'))).x, cellCentre.x);
});

test('a 200 × 50 sheet mounts at most 500 cells', async (testContext) => {
    const page = await openLargestSheet(testContext);
    const mountedCells = page.getByTestId(/^cell-[A-Z]+\d+$/);

    const countAtStart = await mountedCells.count();
    await scrollToLastCell(page);
    const countAtEnd = await mountedCells.count();

    assert.ok(countAtStart <= MAX_MOUNTED_CELL_COUNT, `${countAtStart} cells at the start`);
    assert.ok(countAtEnd <= MAX_MOUNTED_CELL_COUNT, `${countAtEnd} cells at the end`);
});
