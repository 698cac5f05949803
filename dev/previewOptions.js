/**
 * The switches of the preview. Each is a URL parameter whose default is its first value.
 * Values map to their labels in the desktop panel.
 */
export const SWITCHES = {
    camera: {
        label: 'Camera',
        values: { sample: 'Sample', webcam: 'Webcam', denied: 'Denied', none: 'None' },
    },
    recogniser: {
        label: 'Recogniser',
        values: { working: 'Working', slow: 'Slow', failing: 'Failing', oversized: '203 rows' },
    },
    disk: { label: 'Disk', values: { free: 'Free', full: 'Full', unreadable: 'Unreadable' } },
    shareSheet: {
        label: 'Share sheet',
        values: { download: 'Download', cancel: 'Cancel', failing: 'Failing' },
    },
    settingsTab: { label: 'Settings tab', values: { working: 'Working', crashing: 'Crashing' } },
    keyboard: { label: 'Keyboard', values: { off: 'Hidden', on: 'Drawn' } },
};

/** Returns the value of each switch in the page's address. */
export function getSwitches() {
    const parameters = new URLSearchParams(window.location.search);
    const entries = Object.entries(SWITCHES).map(([name, { values }]) => {
        const allowedValues = Object.keys(values);
        const value = parameters.get(name) ?? allowedValues[0];
        if (!allowedValues.includes(value)) {
            throw new Error(`${name} must be one of ${allowedValues.join(', ')}, not "${value}".`);
        }
        return [name, value];
    });
    return Object.fromEntries(entries);
}

/** Returns a URL parameter and removes it from the address, so that a reload does not repeat it. */
export function consumeParameter(name) {
    const url = new URL(window.location.href);
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    window.history.replaceState(null, '', url);
    return value;
}
