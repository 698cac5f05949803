import { act, screen } from '@testing-library/react-native';
import { pressBackButton } from '../support/deviceEvents.js';
import {
    openExportSheet,
    queryShareButton,
    shareFile,
    waitForShareCount,
} from '../support/exportFlows.js';
import { flushPromises, pressButton } from '../support/renderApp.js';
import { readStoredSheets } from '../support/storedSheets.js';

async function readLastExportedAt(services) {
    await flushPromises();
    const [sheet] = await readStoredSheets(services);
    return sheet.lastExportedAt;
}

/** Keeps the next share pending and returns the function that completes it. */
function deferShare({ share }) {
    let resolveShare;
    const result = new Promise((resolve) => {
        resolveShare = resolve;
    });
    share.shareFile.mockReturnValueOnce(result);
    return () => act(async () => resolveShare(true));
}

const waitForIdleShareButton = () => screen.findByRole('button', { name: 'Share', busy: false });

describe('a completed share', () => {
    test('records the export time', async () => {
        const services = await openExportSheet();
        const startTime = Date.now();
        await shareFile(services);
        expect(Date.parse(await readLastExportedAt(services))).toBeGreaterThanOrEqual(startTime);
    });

    test('closes the Export sheet', async () => {
        await shareFile(await openExportSheet());
        await screen.findByText('Exported');
        expect(queryShareButton()).toBeNull();
    });

    test('says so when the export time cannot be saved', async () => {
        const services = await openExportSheet();
        services.keyValueStore.isFull = true;
        await shareFile(services);
        expect(await screen.findByText(/export date couldn’t be saved/)).toBeOnTheScreen();
    });
});

describe('a cancelled share', () => {
    async function cancelShare() {
        const services = await openExportSheet();
        services.share.shareFile.mockResolvedValueOnce(false);
        await shareFile(services);
        return services;
    }

    test('leaves the export time unchanged', async () => {
        expect(await readLastExportedAt(await cancelShare())).toBeNull();
    });

    test('keeps the Export sheet open', async () => {
        await cancelShare();
        expect(await waitForIdleShareButton()).toBeOnTheScreen();
    });
});

describe('a pending share', () => {
    test('does not block another share', async () => {
        const services = await openExportSheet();
        deferShare(services);
        await shareFile(services);
        await waitForIdleShareButton();
        await shareFile(services);
        expect(await screen.findByText('Exported')).toBeOnTheScreen();
    });

    test('is recorded when it completes after the Export sheet was closed', async () => {
        const services = await openExportSheet();
        const completeShare = deferShare(services);
        await shareFile(services);
        await pressBackButton();
        await completeShare();
        expect(await readLastExportedAt(services)).not.toBeNull();
    });

    test('does not close an Export sheet that was opened later', async () => {
        const services = await openExportSheet();
        const completeShare = deferShare(services);
        await shareFile(services);
        await pressBackButton();
        await pressButton('Export');
        await completeShare();
        await screen.findByText('Exported');
        expect(queryShareButton()).toBeOnTheScreen();
    });
});

describe('a failed write', () => {
    async function failWrite() {
        const services = await openExportSheet();
        services.files.isFull = true;
        await pressButton('Share');
        await screen.findByText('Couldn’t create the file');
        return services;
    }

    test('shares nothing', async () => {
        expect((await failWrite()).share.shareFile).not.toHaveBeenCalled();
    });

    test('can be retried', async () => {
        const services = await failWrite();
        services.files.isFull = false;
        await pressButton('Share');
        await waitForShareCount(services, 1);
        expect(await readLastExportedAt(services)).not.toBeNull();
    });
});

describe('a failed share', () => {
    async function failShare() {
        const services = await openExportSheet();
        services.share.shareFile.mockRejectedValueOnce(new Error('No activity found.'));
        await shareFile(services);
        return services;
    }

    test('shows a message', async () => {
        await failShare();
        expect(await screen.findByText('Couldn’t share the file')).toBeOnTheScreen();
    });

    test('leaves the export time unchanged', async () => {
        expect(await readLastExportedAt(await failShare())).toBeNull();
    });
});

describe('Copy', () => {
    test('puts tab-separated text on the clipboard', async () => {
        const { clipboard } = await openExportSheet({
            rows: [
                ['Item', 'Note'],
                ['Bolts', '=spare'],
            ],
        });
        await pressButton('Copy');
        expect(clipboard.copyText).toHaveBeenCalledWith("Item\tNote\nBolts\t'=spare");
    });

    test('leaves the export time unchanged', async () => {
        const services = await openExportSheet();
        await pressButton('Copy');
        await screen.findByText(/^Copied/);
        expect(await readLastExportedAt(services)).toBeNull();
    });

    test('shows a message when the clipboard fails', async () => {
        const { clipboard } = await openExportSheet();
        clipboard.copyText.mockRejectedValueOnce(new Error('Transaction too large.'));
        await pressButton('Copy');
        expect(await screen.findByText('Couldn’t copy the table')).toBeOnTheScreen();
    });
});
