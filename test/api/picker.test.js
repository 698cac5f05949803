import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { picker } from '../../src/api/picker.js';

jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
    getPendingResultAsync: jest.fn(),
}));

const URI = 'file:///ImagePicker/photo.heic';
const SUCCESS_RESULT = { canceled: false, assets: [{ uri: URI }] };

test('pickImage resolves to the URI of the chosen photo', async () => {
    launchImageLibraryAsync.mockResolvedValue(SUCCESS_RESULT);
    expect(await picker.pickImage()).toBe(URI);
});

test('pickImage resolves to null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickImage()).toBeNull();
});

test('pickImage requests the original file, so that the picker does not decode it', async () => {
    await picker.pickImage();
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ quality: 1, preferredAssetRepresentationMode: 'current' }),
    );
});

test('getPendingImage resolves to the photo chosen before the activity was destroyed', async () => {
    getPendingResultAsync.mockResolvedValue(SUCCESS_RESULT);
    expect(await picker.getPendingImage()).toBe(URI);
});

test('getPendingImage resolves to null after an ordinary launch', async () => {
    getPendingResultAsync.mockResolvedValue(null);
    expect(await picker.getPendingImage()).toBeNull();
});
