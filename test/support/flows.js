import { screen } from '@testing-library/react-native';
import { pressButton } from './renderApp.js';

/** Matches the accessible name of the Scans row whose title starts with `title`. */
const getRowName = (title) => new RegExp(`^${title}.*, `);

export const findSheetRow = (title) => screen.findByRole('button', { name: getRowName(title) });
export const querySheetRows = (title) =>
    screen.queryAllByRole('button', { name: getRowName(title) });

/** From Scans, opens the sheet and waits for the editor. */
export async function openSheet(title) {
    await pressButton(getRowName(title));
    await screen.findByRole('button', { name: 'Export' });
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
