import { clipboard } from '../../src/api/clipboard.js';
import { haptics } from '../../src/api/haptics.js';
import { keyValueStore } from '../../src/api/keyValueStore.js';
import { system } from '../../src/api/system.js';
import { CAMERA_SERVICES } from './camera.js';
import { createBrowserImages } from './images.js';
import { incomingShare } from './incomingShare.js';
import { picker } from './picker.js';
import { RECOGNISER_SERVICES } from './recogniser/recogniser.js';
import { SHARE_SERVICES } from './share.js';

async function rejectWrite() {
    throw new Error('Simulated ENOSPC: no space left on device.');
}

async function rejectRead() {
    throw new Error('Simulated EIO: input/output error.');
}

/** The `keyValueStore` service for each value of the `disk` switch. */
const KEY_VALUE_STORES = {
    free: keyValueStore,
    full: { ...keyValueStore, setItem: rejectWrite },
    unreadable: { ...keyValueStore, getAllKeys: rejectRead },
};

function throwRenderError() {
    throw new Error('Simulated render error.');
}

/** The `system` service for each value of the `settingsTab` switch. The tab renders the version. */
const SYSTEM_SERVICES = {
    working: system,
    crashing: { ...system, getAppVersion: throwRenderError },
};

async function openSettings() {
    window.alert('On a phone, this opens the system settings of Gridlift.');
}

/** Returns the `services` prop of App: device adapters that run in a browser, and stand-ins. */
export function createServices({ switches, files }) {
    const isDiskFull = switches.disk === 'full';
    return {
        recogniser: RECOGNISER_SERVICES[switches.recogniser],
        camera: CAMERA_SERVICES[switches.camera],
        share: SHARE_SERVICES[switches.shareSheet],
        files: isDiskFull ? { ...files, saveImage: rejectWrite, writeExport: rejectWrite } : files,
        keyValueStore: KEY_VALUE_STORES[switches.disk],
        images: createBrowserImages(files),
        system: { ...SYSTEM_SERVICES[switches.settingsTab], openSettings },
        picker,
        incomingShare,
        clipboard,
        haptics,
    };
}
