import { dragBy, getControl, getScanCard, longPress } from '../browser/actions.js';
import { defineState, expectText, pressButton } from './defineState.js';

const LIBRARY = { seed: 'library' };
const LONG_TEXT = { seed: 'long-text' };
const TYPING = { ...LIBRARY, keyboard: 'on' };

const searchFor = (query) => (page) => getControl(page, 'Search by title', 'searchbox').fill(query);
const swipeScan = (page) => dragBy(getScanCard(page, 'March statement'), { x: -140, y: 0 });
const openScanMenu = (page) => longPress(getScanCard(page, 'Supplier prices'));
const openSettings = pressButton('Settings', 'tab');

export const LIBRARY_STATES = {
    'launch-failed': defineState({ disk: 'unreadable' }, expectText('Couldn’t open your scans')),
    'scans-empty': defineState({}, expectText('No scans yet')),
    'scans-list': defineState(LIBRARY, expectText('Bus timetable')),
    'scans-long-titles': defineState(LONG_TEXT, expectText('Supplier prices')),
    'scans-unreadable': defineState({ seed: 'damaged' }, expectText('can’t be opened')),
    'scans-new-scan-failed': defineState(
        { ...LIBRARY, share: 'stock-count', recogniser: 'failing' },
        pressButton('Read table'),
        pressButton('Keep for later'),
    ),
    'scans-search': defineState(TYPING, searchFor('st')),
    'scans-no-results': defineState(TYPING, searchFor('invoice'), expectText('No scans found')),
    'scans-swipe': defineState(LIBRARY, swipeScan),
    'scans-menu': defineState(LONG_TEXT, openScanMenu, expectText('Rename')),
    'scans-rename': defineState(TYPING, openScanMenu, pressButton(/Rename$/), expectText('Save')),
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
        pressButton('Keep original photos', 'switch'),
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
