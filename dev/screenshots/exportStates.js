import { editCell, getControl } from '../browser/actions.js';
import {
    defineState,
    expectText,
    LIBRARY,
    LONG_TEXT,
    openSheet,
    pressButton,
    pressRadio,
    pressSwitch,
} from './defineState.js';

const exportPrices = [openSheet('Supplier prices'), pressButton('Export')];
const exportStock = [openSheet('Stock count'), pressButton('Export')];
const chooseCsv = pressRadio('CSV');
const shareTable = pressButton('Share');
const focusFileName = (page) => getControl(page, 'File name', 'textbox').click();

export const EXPORT_STATES = {
    'export-xlsx': defineState(LIBRARY, ...exportPrices),
    'export-xlsx-numbers': defineState(
        LIBRARY,
        ...exportPrices,
        pressSwitch('Store numbers as numbers'),
    ),
    'export-xlsx-ambiguous': defineState(
        LIBRARY,
        openSheet('Stock count'),
        (page) => editCell(page, 'C2', '1,240'),
        pressButton('Export'),
        pressSwitch('Store numbers as numbers'),
        expectText('Thousands'),
    ),
    'export-csv': defineState(LIBRARY, ...exportStock, chooseCsv),
    'export-csv-altered-values': defineState(LIBRARY, ...exportPrices, chooseCsv),
    'export-file-name': defineState(
        { ...LONG_TEXT, keyboard: 'on' },
        ...exportPrices,
        focusFileName,
    ),
    'export-unreviewed': defineState(
        LIBRARY,
        ...exportPrices,
        shareTable,
        expectText('not reviewed'),
    ),
    'export-copied': defineState(
        LIBRARY,
        ...exportStock,
        pressButton('Copy'),
        expectText(/copied/i),
    ),
    'export-disk-full': defineState(
        { ...LIBRARY, disk: 'full' },
        ...exportStock,
        shareTable,
        expectText(/Not enough space|Couldn’t create/),
    ),
    'export-share-failed': defineState(
        { ...LIBRARY, shareSheet: 'failing' },
        ...exportStock,
        shareTable,
        expectText('Couldn’t share'),
    ),
};
