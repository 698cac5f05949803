import { dragBy, getCentre, pressControl, startDrag, waitForEditor } from '../browser/actions.js';
import { defineState, expectText, LIBRARY, pressButton } from './defineState.js';

const PHOTO = { share: 'supplier-prices' };

/** The table's corners in the supplier-prices photo, normalised. */
const TABLE_CORNERS = {
    'Top right': { x: 0.91, y: 0.195 },
    'Bottom right': { x: 0.96, y: 0.84 },
    'Bottom left': { x: 0.1, y: 0.87 },
    'Top left': { x: 0.1, y: 0.225 },
};

const startScan = pressButton('New scan');
const readTable = pressButton('Read table');
const getHandle = (page, cornerName) => page.getByLabel(`${cornerName} corner`);
const waitForCrop = (page) => getHandle(page, 'Top left').hover();

/** Drags each crop handle to the table, and does not release the last one. */
async function dragCornersToTable(page) {
    const topLeft = await getCentre(getHandle(page, 'Top left'));
    const bottomRight = await getCentre(getHandle(page, 'Bottom right'));
    for (const [cornerName, { x, y }] of Object.entries(TABLE_CORNERS)) {
        const handle = getHandle(page, cornerName);
        const start = await getCentre(handle);
        const offset = {
            x: topLeft.x + x * (bottomRight.x - topLeft.x) - start.x,
            y: topLeft.y + y * (bottomRight.y - topLeft.y) - start.y,
        };
        await (cornerName === 'Top left' ? startDrag : dragBy)(handle, offset);
    }
}

async function pickDamagedImage(page) {
    const fileChooserPromise = page.waitForEvent('filechooser');
    await pressControl(page, 'Browse…');
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles({
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from('?'),
    });
}

export const SCAN_STATES = {
    source: defineState(LIBRARY, startScan, expectText('Take photo')),
    'source-camera-denied': defineState(
        { ...LIBRARY, camera: 'denied' },
        startScan,
        pressButton('Take photo'),
        expectText('Open Settings'),
    ),
    camera: defineState({}, startScan, pressButton('Take photo'), expectText('Torch')),
    'camera-missing': defineState(
        { camera: 'none' },
        startScan,
        pressButton('Take photo'),
        expectText('No camera available'),
    ),
    'share-not-an-image': defineState({ share: 'document' }, expectText('Only images')),
    crop: defineState(PHOTO, waitForCrop),
    'crop-dragging': defineState(PHOTO, waitForCrop, dragCornersToTable),
    'crop-rotated': defineState(PHOTO, waitForCrop, pressButton('Rotate')),
    'crop-unreadable': defineState(
        {},
        startScan,
        pressButton('Choose photo'),
        pickDamagedImage,
        expectText('Try another photo'),
    ),
    'crop-disk-full': defineState(
        { ...PHOTO, disk: 'full' },
        readTable,
        expectText('Not enough space'),
    ),
    processing: defineState(
        { ...PHOTO, recogniser: 'slow' },
        readTable,
        expectText('This happens on your phone'),
    ),
    'processing-no-text': defineState({ share: 'blank-wall' }, readTable, expectText('No text')),
    'processing-failed': defineState(
        { ...PHOTO, recogniser: 'failing' },
        readTable,
        expectText('Couldn’t read this photo'),
    ),
    'result-table': defineState({ share: 'stock-count' }, readTable, waitForEditor),
    'result-titled': defineState(
        { share: 'stock-count' },
        readTable,
        pressButton('Use it as the scan’s name'),
    ),
    'result-illegible': defineState(
        { share: 'stock-count' },
        waitForCrop,
        pressButton('Rotate'),
        readTable,
        expectText('hard to read'),
    ),
    'result-rows-dropped': defineState(
        { ...PHOTO, recogniser: 'oversized' },
        readTable,
        expectText('rows left out'),
    ),
    'result-one-column': defineState({ share: 'shopping-list' }, readTable, waitForEditor),
};
