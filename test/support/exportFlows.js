import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { openSheet } from './flows.js';
import { pressButton, renderApp } from './renderApp.js';
import { seedSettings, seedSheet } from './storedSheets.js';

/** Launches the app with one stored sheet, opens its Export sheet and returns the services. */
export async function openExportSheet({ settings = {}, title = 'Supplies', ...sheetOptions } = {}) {
    const services = createFakeServices();
    await seedSettings(services, settings);
    await seedSheet(services, { title, ...sheetOptions });
    await renderApp(services);
    await openSheet(title);
    await pressButton('Export');
    return services;
}

export async function waitForShareCount({ share }, shareCount) {
    await waitFor(() => expect(share.shareFile).toHaveBeenCalledTimes(shareCount));
}

/** Presses the button `label` and returns the file that reaches the system share sheet. */
export async function shareFile(services, label = 'Share') {
    const { calls } = services.share.shareFile.mock;
    const shareCount = calls.length + 1;
    await pressButton(label);
    await waitForShareCount(services, shareCount);
    const [uri, mimeType] = calls.at(-1);
    return { ...services.files.exports.find((file) => file.uri === uri), mimeType };
}

export const queryShareButton = () => screen.queryByRole('button', { name: 'Share' });
