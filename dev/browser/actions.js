// User actions on a Playwright page, shared by the browser tests and the screenshots.
import { getSample } from '../samples/samples.js';

const DRAG_STEP_COUNT = 12;
const LONG_PRESS_MS = 800;

/** Locates the control of `role` whose accessible name is `name`, a string or a RegExp. */
export function getControl(page, name, role = 'button') {
    return page.getByRole(role, { name, exact: true });
}

/** Presses the topmost control of that name; sheets and dialogs come last in the document. */
export function pressControl(page, name, role = 'button') {
    return getControl(page, name, role).last().click();
}

export function waitForText(page, text) {
    return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function getScanCard(page, title) {
    return getControl(page, new RegExp(`^${title}`)).first();
}

/** `address` is a spreadsheet address such as "B4". */
export function getCell(page, address) {
    return page.getByTestId(`cell-${address}`);
}

export function waitForEditor(page) {
    return getCell(page, 'A1').waitFor();
}

export async function openScan(page, title) {
    await getScanCard(page, title).click();
    await waitForEditor(page);
}

/** From the Source sheet, picks a sample photo, which opens Crop. */
async function chooseSample(page, sampleId) {
    await pressControl(page, 'Choose photo');
    await pressControl(page, getSample(sampleId).label);
}

/** From Scans, takes a sample photo as far as Processing. */
export async function scanSample(page, sampleId) {
    await pressControl(page, 'New scan');
    await chooseSample(page, sampleId);
    await pressControl(page, 'Read table');
}

/** From the editor, takes a sample photo as far as Processing. */
export async function addSamplePage(page, sampleId) {
    await pressControl(page, 'Add page');
    await chooseSample(page, sampleId);
    await pressControl(page, 'Read table');
}

export async function editCell(page, address, text) {
    await getCell(page, address).click();
    await getControl(page, 'Cell text', 'textbox').fill(text);
    await pressControl(page, 'Confirm');
}

export async function getCentre(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Presses the mouse on `locator` and moves it by `offset` pixels, without releasing it. */
export async function startDrag(locator, offset) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y } = await getCentre(locator);
    await mouse.down();
    await mouse.move(x + offset.x, y + offset.y, { steps: DRAG_STEP_COUNT });
}

export async function dragBy(locator, offset) {
    await startDrag(locator, offset);
    await locator.page().mouse.up();
}

export function longPress(locator) {
    return locator.click({ delay: LONG_PRESS_MS });
}

/** Scrolls the editor's grid to its last row and column. */
export async function scrollGridToEnd(page) {
    for (const testId of ['grid-vertical-scroll', 'grid-horizontal-scroll']) {
        await page.getByTestId(testId).evaluate((element) => {
            element.scrollTop = element.scrollHeight;
            element.scrollLeft = element.scrollWidth;
        });
    }
}

/** Shares a sample photo to the running app, as a click in the desktop panel does. */
export function shareSample(page, sampleId) {
    return page.evaluate((share) => window.postMessage({ share }, location.origin), sampleId);
}
