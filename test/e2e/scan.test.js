import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import {
    addSamplePage,
    dragBy,
    editCell,
    getCell,
    getCentre,
    getControl,
    openScan,
    pressControl,
    scanSample,
    waitForEditor,
    waitForText,
} from '../../dev/browser/actions.js';
import { getSample, SAMPLE_IMAGE_SIZE } from '../../dev/samples/samples.js';
import { FRUIT_ORDER, STATEMENT_PAGES } from '../../dev/samples/sampleTables.js';
import { exportCsvRows, exportXlsxRows } from './support/exportedFiles.js';
import { setUpPreview } from './support/preview.js';

const PHOTO_PATH = fileURLToPath(
    new URL('../../dev/public/samples/fruit-order.jpg', import.meta.url),
);
const CORRECTED_ROWS = FRUIT_ORDER.with(2, ['Pears, "Comice"', '40', '21.75']);

const openApp = setUpPreview();

/** Picks the photo of a printed 5 × 3 table through the file chooser, which opens Crop. */
async function pickPhoto(page) {
    await pressControl(page, 'New scan');
    await pressControl(page, 'Choose photo');
    const fileChooserPromise = page.waitForEvent('filechooser');
    await pressControl(page, 'Browse…');
    await (await fileChooserPromise).setFiles(PHOTO_PATH);
}

async function scanAndCorrectPhoto(page) {
    await pickPhoto(page);
    await pressControl(page, 'Read table');
    await editCell(page, 'A3', CORRECTED_ROWS[2][0]);
    await getControl(page, 'Add page').waitFor();
}

test('a picked photo is read, corrected and exported as CSV', async (testContext) => {
    const page = await openApp(testContext);

    await scanAndCorrectPhoto(page);

    assert.deepEqual(await exportCsvRows(page), CORRECTED_ROWS);
});

test('a picked photo is read, corrected and exported as XLSX', async (testContext) => {
    const page = await openApp(testContext);

    await scanAndCorrectPhoto(page);

    assert.deepEqual(await exportXlsxRows(page), CORRECTED_ROWS);
});

test('no request leaves localhost between launch and export', async (testContext) => {
    const requestUrls = [];
    const page = await openApp(testContext, {
        onContext: (context) => context.on('request', (request) => requestUrls.push(request.url())),
    });

    await scanAndCorrectPhoto(page);
    await exportCsvRows(page);
    await exportXlsxRows(page);

    // The language data shows that the requests of the OCR worker are recorded too.
    assert.ok(requestUrls.some((url) => url.endsWith('eng.traineddata.gz')));
    const origins = requestUrls
        .filter((url) => !url.startsWith('data:'))
        .map((url) => new URL(url).origin);
    assert.deepEqual([...new Set(origins)], [new URL(page.url()).origin]);
});

test('a corrected scan survives a reload', async (testContext) => {
    const page = await openApp(testContext);
    await scanAndCorrectPhoto(page);
    await pressControl(page, 'Back');
    await getControl(page, 'New scan').waitFor();

    await page.reload();
    await openScan(page, 'Scan ');

    assert.deepEqual(await exportCsvRows(page), CORRECTED_ROWS);
});

test('the photo of a scan survives a reload', async (testContext) => {
    const page = await openApp(testContext);
    await scanSample(page, 'fruit-order');
    await waitForEditor(page);

    await page.reload();
    await openScan(page, 'Scan ');
    await pressControl(page, 'Photo');

    const photoWidth = await page
        .locator('img[src^="blob:"]')
        .last()
        .evaluate((image) => image.decode().then(() => image.naturalWidth));
    assert.equal(photoWidth, SAMPLE_IMAGE_SIZE.width);
});

test('dragging a crop corner moves that corner alone', async (testContext) => {
    const page = await openApp(testContext);
    await pickPhoto(page);
    const draggedCorner = page.getByLabel('Top left corner');
    const otherCorner = page.getByLabel('Top right corner');
    await draggedCorner.hover();
    const draggedStart = await getCentre(draggedCorner);
    const otherStart = await getCentre(otherCorner);

    await dragBy(draggedCorner, { x: 60, y: 90 });

    const draggedEnd = await getCentre(draggedCorner);
    // A pan begins only after the pointer has moved a few pixels.
    const tolerance = 15;
    assert.ok(Math.abs(draggedEnd.x - draggedStart.x - 60) <= tolerance, `x is ${draggedEnd.x}`);
    assert.ok(Math.abs(draggedEnd.y - draggedStart.y - 90) <= tolerance, `y is ${draggedEnd.y}`);
    assert.deepEqual(await getCentre(otherCorner), otherStart);
});

test('a column outside the crop corners is left out', async (testContext) => {
    const page = await openApp(testContext);
    await pickPhoto(page);
    await page.getByLabel('Top left corner').hover();
    const left = await getCentre(page.getByLabel('Top left corner'));
    const right = await getCentre(page.getByLabel('Top right corner'));
    // The first column ends at 42% of the photo's width.
    const offset = { x: (right.x - left.x) * 0.42, y: 0 };

    await dragBy(page.getByLabel('Top left corner'), offset);
    await dragBy(page.getByLabel('Bottom left corner'), offset);
    await pressControl(page, 'Read table');
    await waitForEditor(page);

    const expectedRows = FRUIT_ORDER.map((row) => row.slice(1));
    assert.deepEqual(await exportCsvRows(page), expectedRows);
});

test('a photo without text ends in "No text found" and saves no scan', async (testContext) => {
    const page = await openApp(testContext);

    await scanSample(page, 'blank-wall');
    await waitForText(page, 'No text found');
    await page.reload();

    await waitForText(page, 'No scans yet');
});

test('a sample clicked in the desktop panel is read in the phone frame', async (testContext) => {
    const page = await openApp(testContext, {
        viewport: { width: 1280, height: 900 },
        parameters: { frame: 'on' },
    });
    const phone = page.frameLocator('iframe');
    await waitForText(phone, 'No scans yet');

    await pressControl(page, 'Fruit order');
    await pressControl(phone, 'Read table');

    assert.equal(await getCell(phone, 'C5').textContent(), '19.90');
});

test('three statement pages export with one title and one header', async (testContext) => {
    const page = await openApp(testContext);
    await scanSample(page, 'statement-1');
    await waitForEditor(page);

    await addSamplePage(page, 'statement-2');
    await waitForText(page, '8 rows added');
    await addSamplePage(page, 'statement-3');
    await waitForText(page, '6 rows added');

    const [header] = STATEMENT_PAGES[0];
    const titleRow = [getSample('statement-1').heading, '', '', '', ''];
    const expectedRows = [titleRow, header, ...STATEMENT_PAGES.flatMap((rows) => rows.slice(1))];
    assert.deepEqual(await exportCsvRows(page), expectedRows);
});
