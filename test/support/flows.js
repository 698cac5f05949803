import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices.js';
import { flushPromises, pressButton, renderApp } from './renderApp.js';
import { seedSettings } from './storedSheets.js';

export const SHARED_URI = 'file:///cache/shared.jpg';

/** Matches the accessible name of the Scans row whose title starts with `title`. */
const getRowName = (title) => new RegExp(`^${title}.*, `);

export const findSheetRow = (title) => screen.findByRole('button', { name: getRowName(title) });
export const querySheetRows = (title) =>
    screen.queryAllByRole('button', { name: getRowName(title) });

export const waitForEditor = () => screen.findByRole('button', { name: 'Export' });

/** From Scans, opens the sheet and waits for the editor. */
export async function openSheet(title) {
    await pressButton(getRowName(title));
    await waitForEditor();
}

/** From Scans, picks a photo and stops on Crop. */
export async function openCrop() {
    await pressButton('New scan');
    await pressButton('Choose photo');
}

/** From Scans, picks a photo and starts reading it. */
export async function scanPhoto() {
    await openCrop();
    await pressButton('Read table');
}

export const queryCrop = () => screen.queryByRole('button', { name: 'Read table' });

/** Shares the image at `uri` to the running app, which opens Crop. */
export async function shareImage({ incomingShare }, uri = SHARED_URI) {
    await act(async () => incomingShare.shareImage(uri));
    await flushPromises();
}

/** Launches the app with Keep original photos off, scans a photo and returns the services. */
export async function scanWithoutKeepingPhotos() {
    const services = createFakeServices();
    await seedSettings(services, { keepImages: false });
    await renderApp(services);
    await scanPhoto();
    await waitForEditor();
    return services;
}
