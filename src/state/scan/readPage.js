import { buildGrid } from '../../grid/buildGrid.js';
import { decodeGreyImage, getAnalysisSize } from '../../grid/image/decodeGreyImage.js';
import { rotateBox, rotateCorners } from '../../utilities/cropGeometry.js';
import { listGridNotices } from '../../utilities/gridNotices.js';
import { discardCachedImage } from './discardCachedImage.js';

/** Lets a queued Cancel tap run between two long synchronous steps. */
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Resolves to null on failure, because `buildGrid` also works without pixels. */
async function loadGreyImage(images, image) {
    try {
        return decodeGreyImage(await images.readScaledJpeg(image.uri, getAnalysisSize(image)));
    } catch {
        return null;
    }
}

/** Rotates a sideways page's image and boxes, so that the editor shows its crops upright. */
async function rotatePageUpright(images, page) {
    const { quarterTurnCount } = page.grid;
    const rotateCell = (cell) => ({
        ...cell,
        bbox: cell.bbox && rotateBox(cell.bbox, quarterTurnCount),
    });
    return {
        ...page,
        grid: { ...page.grid, rows: page.grid.rows.map((row) => row.map(rotateCell)) },
        cropCorners: page.cropCorners && rotateCorners(page.cropCorners, quarterTurnCount),
        image: await images.transformImage(page.image, { quarterTurnCount, cropBox: null }),
    };
}

/**
 * Recognises `image` and builds its grid. Resolves to `{ grid, image, cropCorners, notices }`, or
 * to null when there is no text or `signal` is aborted. For a sideways photo, the result's `image`
 * is a new cached file that the caller must delete.
 */
export async function readPage(services, { image, cropCorners, language, signal }) {
    const { recogniser, images, files } = services;
    const [lines, greyImage] = await Promise.all([
        recogniser.recognise(image.uri, language),
        loadGreyImage(images, image),
    ]);
    await yieldToEventLoop();
    if (signal.aborted) return null;

    const imageSize = { width: image.width, height: image.height };
    const grid = buildGrid({ lines, imageSize, cropCorners, greyImage });
    await yieldToEventLoop();
    if (signal.aborted || grid.rows.length === 0) return null;

    const page = { grid, image, cropCorners, notices: listGridNotices(grid) };
    if (grid.quarterTurnCount === 0) return page;

    const uprightPage = await rotatePageUpright(images, page);
    if (!signal.aborted) return uprightPage;
    await discardCachedImage(files, uprightPage.image.uri);
    return null;
}
