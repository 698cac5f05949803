import {
    addSamplePage,
    editCell,
    getCell,
    getScanCard,
    scrollGridToEnd,
} from '../browser/actions.js';
import {
    defineState,
    expectText,
    LIBRARY,
    LIBRARY_WITH_KEYBOARD,
    LONG_TEXT,
    openSheet,
    pressButton,
} from './defineState.js';

const openPrices = openSheet('Supplier prices');
const openStatement = openSheet('March statement');
const openNextFlagged = pressButton('Next flagged');
const closeCellEditor = pressButton('Close cell editor');
const pressCell = (address) => (page) => getCell(page, address).click();
const addPage = (sampleId) => (page) => addSamplePage(page, sampleId);
const changeCell = (page) => editCell(page, 'A2', 'Spelt flour');
const reviewPrices = [
    openNextFlagged,
    pressButton('Use 20'),
    pressButton('Use 1.20'),
    pressButton('Confirm'),
];

export const EDITOR_STATES = {
    editor: defineState(LIBRARY, openPrices),
    'editor-long-text': defineState(LONG_TEXT, openPrices),
    'editor-no-photo': defineState(LIBRARY, openSheet('Bus timetable')),
    'editor-last-cell': defineState(
        { seed: 'large' },
        openSheet('Sensor readings'),
        scrollGridToEnd,
    ),
    'editor-load-failed': defineState(
        { seed: 'damaged' },
        (page) => getScanCard(page, 'Supplier prices').click(),
        expectText('Couldn’t open this scan'),
    ),
    'editor-no-selection': defineState(
        LIBRARY,
        openPrices,
        pressButton('Row'),
        expectText('first'),
    ),
    'editor-row-menu': defineState(LIBRARY, openPrices, pressButton('Row 4')),
    'editor-column-menu': defineState(LIBRARY, openPrices, pressButton('Column B')),
    'editor-menu-at-limit': defineState(
        { seed: 'large' },
        openSheet('Sensor readings'),
        pressButton('Row 3'),
    ),
    'editor-merge-menu': defineState(
        LIBRARY,
        openPrices,
        pressCell('B3'),
        closeCellEditor,
        pressButton('Merge'),
    ),
    'editor-rename': defineState(LIBRARY_WITH_KEYBOARD, openPrices, pressButton(/^Rename/)),
    'editor-save-failed': defineState(
        { ...LIBRARY, disk: 'full' },
        openPrices,
        changeCell,
        expectText('Not enough space'),
    ),
    'editor-leave-unsaved': defineState(
        { ...LIBRARY, disk: 'full' },
        openPrices,
        changeCell,
        pressButton('Back'),
        expectText('Keep editing'),
    ),
    'cell-suggestion': defineState(LIBRARY_WITH_KEYBOARD, openPrices, openNextFlagged),
    'cell-unread-marks': defineState(LIBRARY_WITH_KEYBOARD, openStatement, openNextFlagged),
    'cell-arithmetic': defineState(
        LIBRARY_WITH_KEYBOARD,
        openStatement,
        openNextFlagged,
        pressButton(/^Next /),
    ),
    'cell-long-text': defineState({ ...LONG_TEXT, keyboard: 'on' }, openPrices, pressCell('A3')),
    'cell-no-photo': defineState(
        LIBRARY_WITH_KEYBOARD,
        openSheet('Bus timetable'),
        pressCell('B3'),
    ),
    'review-complete': defineState(
        LIBRARY_WITH_KEYBOARD,
        openPrices,
        ...reviewPrices,
        expectText('Done'),
    ),
    'review-closed': defineState(LIBRARY, openPrices, ...reviewPrices, pressButton('Done')),
    photo: defineState(LIBRARY, openPrices, pressCell('A5'), closeCellEditor, pressButton('Photo')),
    'photo-pages': defineState(
        LIBRARY,
        openStatement,
        pressButton('Photo'),
        pressButton('Next page'),
    ),
    'add-page-source': defineState(LIBRARY, openStatement, pressButton('Add page')),
    'add-page-processing': defineState(
        { ...LIBRARY, recogniser: 'slow' },
        openStatement,
        addPage('statement-2'),
        expectText('This happens on your phone'),
    ),
    'add-page-joined': defineState(
        { share: 'statement-1' },
        pressButton('Read table'),
        addPage('statement-2'),
        expectText('rows added'),
    ),
    'add-page-repeats': defineState(
        LIBRARY,
        openStatement,
        addPage('statement-3'),
        expectText('Remove repeats'),
    ),
    'add-page-limit': defineState(
        { seed: 'large' },
        openSheet('Warehouse count'),
        addPage('stock-count'),
        expectText('doesn’t fit'),
    ),
    'add-page-no-text': defineState(
        LIBRARY,
        openStatement,
        addPage('blank-wall'),
        expectText('No text found'),
    ),
};
