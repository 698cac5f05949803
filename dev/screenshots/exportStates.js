import { editCell, getControl } from '../browser/actions.js';
import { defineState, expectText, openSheet, pressButton } from './defineState.js';

const LIBRARY = { seed: 'library' };

const exportPrices = [openSheet('Supplier prices'), pressButton('Export')];
const exportStock = [openSheet('Stock count'), pressButton('Export')];
const chooseCsv = pressButton('CSV', 'radio');
const share = pressButton('Share');
const focusFileName = (page) => getControl(page, 'File name', 'textbox').click();

export const EXPORT_STATES = {
    'export-xlsx': defineState(LIBRARY, ...exportPrices),
    'export-xlsx-numbers': defineState(
        LIBRARY,
        ...exportPrices,
        pressButton('Store numbers as numbers', 'switch'),
    ),
    'export-xlsx-ambiguous': defineState(
        LIBRARY,
        openSheet('Stock count'),
        (page) => editCell(page, 'C2', '1,240'),
        pressButton('Export'),
        pressButton('Store numbers as numbers', 'switch'),
        expectText('Thousands'),
    ),
    'export-csv': defineState(LIBRARY, ...exportStock, chooseCsv),
    'export-csv-altered-values': defineState(LIBRARY, ...exportPrices, chooseCsv),
    'export-file-name': defineState(
        { seed: 'long-text', keyboard: 'on' },
        ...exportPrices,
        focusFileName,
    ),
    'export-unreviewed': defineState(LIBRARY, ...exportPrices, share, expectText('not reviewed')),
    'export-copied': defineState(
        LIBRARY,
        ...exportStock,
        pressButton('Copy'),
        expectText(/copied/i),
    ),
    'export-disk-full': defineState(
        { ...LIBRARY, disk: 'full' },
        ...exportStock,
        share,
        expectText(/Not enough space|Couldn’t create/),
    ),
    'export-share-failed': defineState(
        { ...LIBRARY, shareSheet: 'failing' },
        ...exportStock,
        share,
        expectText('Couldn’t share'),
    ),
};
