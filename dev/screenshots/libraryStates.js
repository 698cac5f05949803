import { dragBy, getControl, getScanCard, longPress, shareSample } from '../browser/actions.js';
import {
    defineState,
    expectText,
    LIBRARY,
    LIBRARY_WITH_KEYBOARD,
    LONG_TEXT,
    pressButton,
    pressSwitch,
    selectTab,
} from './defineState.js';

const searchFor = (query) => (page) => getControl(page, 'Search by title', 'searchbox').fill(query);
const swipeScan = (page) => dragBy(getScanCard(page, 'March statement'), { x: -140, y: 0 });
const openScanMenu = (page) => longPress(getScanCard(page, 'Supplier prices'));
const openSettings = selectTab('Settings');

export const LIBRARY_STATES = {
    'launch-failed': defineState({ disk: 'unreadable' }, expectText('Couldn’t open your scans')),
    'render-error': defineState(
        { settingsTab: 'crashing' },
        openSettings,
        expectText('Back to Scans'),
    ),
    'scans-empty': defineState({}, expectText('No scans yet')),
    'scans-list': defineState(LIBRARY, expectText('Bus timetable')),
    'scans-long-titles': defineState(LONG_TEXT, expectText('Supplier prices')),
    'scans-unreadable': defineState({ seed: 'damaged' }, expectText('can’t be opened')),
    'scans-new-scan-failed': defineState(
        { ...LIBRARY, share: 'stock-count', recogniser: 'failing' },
        pressButton('Read table'),
        pressButton('Keep for later'),
    ),
    'scans-processing': defineState(
        { ...LIBRARY, share: 'stock-count', recogniser: 'slow' },
        pressButton('Read table'),
        expectText('This happens on your phone'),
        (page) => shareSample(page, 'fruit-order'),
        pressButton('Read table'),
        pressButton('Cancel'),
        expectText('Bus timetable'),
    ),
    'scans-search': defineState(LIBRARY_WITH_KEYBOARD, searchFor('st')),
    'scans-no-results': defineState(
        LIBRARY_WITH_KEYBOARD,
        searchFor('invoice'),
        expectText('No scans found'),
    ),
    'scans-swipe': defineState(LIBRARY, swipeScan),
    'scans-menu': defineState(LONG_TEXT, openScanMenu, expectText('Rename')),
    'scans-rename': defineState(
        LIBRARY_WITH_KEYBOARD,
        openScanMenu,
        pressButton(/Rename$/),
        expectText('Save'),
    ),
    'scans-delete': defineState(
        LONG_TEXT,
        openScanMenu,
        pressButton(/Delete$/),
        expectText('Delete this scan?'),
    ),
    settings: defineState(LIBRARY, openSettings, expectText('Default format')),
    'settings-format': defineState({}, openSettings, pressButton(/^Default format/)),
    'settings-delimiter': defineState({}, openSettings, pressButton(/^CSV delimiter/)),
    'settings-language': defineState({}, openSettings, pressButton(/^Language/)),
    'settings-delete-photos': defineState(
        LIBRARY,
        openSettings,
        pressSwitch('Keep original photos'),
        expectText('Delete photos'),
    ),
    'settings-delete-all': defineState(
        LIBRARY,
        openSettings,
        pressButton('Delete all scans'),
        expectText('Delete all scans?'),
    ),
    'settings-deleted': defineState(
        LIBRARY,
        openSettings,
        pressButton('Delete all scans'),
        pressButton('Delete all'),
        expectText('All scans deleted'),
    ),
};
