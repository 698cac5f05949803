import { analyseTable, countFlags } from '../../sheet/analyseTable.js';
import { createTable } from '../../sheet/table.js';
import { formatDefaultTitle } from '../../utilities/formatDate.js';
import { discardCachedImage } from './discardCachedImage.js';
import { readPage } from './readPage.js';

function saveGrid(repository, sheetId, grid, imagePaths) {
    const table = createTable(grid, imagePaths);
    return repository.saveTable(sheetId, table, countFlags(analyseTable(table)));
}

/** Returns the first page of `sheet` as `{ uri, width, height }`. */
export function getSheetImage(files, sheet) {
    return { uri: files.getImageUri(sheet.imagePaths[0]), ...sheet.imageSize };
}

/** Stores a cropped image as a new sheet with the status `processing`. */
export function createProcessingSheet(repository, { image, cropCorners }) {
    return repository.createSheet({ title: formatDefaultTitle(new Date()), image, cropCorners });
}

/** Stores a page that is already read as a ready sheet, or rejects and leaves no sheet. */
export async function createSheetFromPage(repository, page) {
    const sheet = await createProcessingSheet(repository, page);
    try {
        await saveGrid(repository, sheet.id, page.grid, sheet.imagePaths);
    } catch (error) {
        await repository.deleteSheet(sheet.id);
        throw error;
    }
    return sheet.id;
}

/**
 * Reads the stored image of `sheet` and saves its table. Resolves to the page, or to null when
 * `signal` is aborted or there is no text, in which case the sheet is deleted. On an error the
 * sheet becomes `failed` and the promise rejects.
 */
export async function readSheet(services, repository, { sheet, language, signal }) {
    const { files } = services;
    const image = getSheetImage(files, sheet);
    let page = null;
    try {
        await repository.updateSheet(sheet.id, { status: 'processing' });
        page = await readPage(services, {
            image,
            cropCorners: sheet.cropCorners,
            language,
            signal,
        });
        if (signal.aborted) return null;
        if (!page) {
            await repository.deleteSheet(sheet.id);
            return null;
        }
        const imagePaths =
            page.image === image
                ? sheet.imagePaths
                : [await repository.storePageImage(sheet.id, page.image.uri)];
        await saveGrid(repository, sheet.id, page.grid, imagePaths);
        return page;
    } catch (error) {
        // If this write fails too, the next launch marks the sheet as failed.
        await repository.updateSheet(sheet.id, { status: 'failed' }).catch(() => {});
        throw error;
    } finally {
        if (page && page.image !== image) await discardCachedImage(files, page.image.uri);
    }
}
