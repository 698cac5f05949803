import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImageImport from '../../modules/image-import/index.js';
import {
    clearImageCaches,
    clearShareExtensionCopies,
    deleteCachedImage,
    isCachedImage,
    normaliseImage,
    verifyJpeg,
} from '../../src/api/cachedImages.js';
import {
    createFile,
    mockAppGroup,
    mockModificationTime,
    resetFileSystem,
} from './fileSystemSupport.js';

jest.mock('../../modules/image-import/index.js', () => ({ normaliseImage: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const BEFORE_LAUNCH = Date.now() - 20_000;

beforeEach(resetFileSystem);

describe('deleteCachedImage', () => {
    test('deletes a cache file', async () => {
        const file = createFile(Paths.cache, 'Camera/photo.jpg');
        await deleteCachedImage(file.uri);
        expect(file.exists).toBe(false);
    });

    test("deletes the share extension's copy", async () => {
        const file = createFile(mockAppGroup(), 'photo.heic');
        await deleteCachedImage(file.uri);
        expect(file.exists).toBe(false);
    });

    test('retains a file outside the caches', async () => {
        const file = createFile(Paths.document, 'images/page.jpg');
        await deleteCachedImage(file.uri);
        expect(file.exists).toBe(true);
    });

    test('accepts a missing file', async () => {
        await expect(deleteCachedImage(`${Paths.cache.uri}missing.jpg`)).resolves.toBeUndefined();
    });
});

describe('isCachedImage', () => {
    test.each([
        'content://media/external/images/media/1',
        'file:///storage/emulated/0/DCIM/photo.jpg',
        `${Paths.cache.uri}../document/images/page.jpg`,
    ])('is false for %s', (uri) => {
        expect(isCachedImage(uri)).toBe(false);
    });

    test('treats /private/var as /var', () => {
        mockAppGroup();
        expect(isCachedImage('file:///private/var/AppGroup/photo.heic')).toBe(true);
    });
});

describe('clearImageCaches', () => {
    test.each([
        'Camera/photo.jpg',
        'ImagePicker/photo.heic',
        'ImageManipulator/photo.jpg',
        'ImageImport/photo.jpg',
        'shared.png',
    ])('deletes %s left by an earlier process', async (relativePath) => {
        const file = createFile(Paths.cache, relativePath);
        mockModificationTime(BEFORE_LAUNCH);
        await clearImageCaches();
        expect(file.exists).toBe(false);
    });

    test('retains an image that has been open in Crop for a minute', async () => {
        const file = createFile(Paths.cache, 'ImageImport/photo.jpg');
        const writeTime = Date.now();
        mockModificationTime(writeTime);
        jest.spyOn(Date, 'now').mockReturnValue(writeTime + 60_000);
        await clearImageCaches();
        expect(file.exists).toBe(true);
    });

    test('retains a share that has just arrived', async () => {
        const file = createFile(Paths.cache, 'shared.png');
        mockModificationTime(Date.now());
        await clearImageCaches();
        expect(file.exists).toBe(true);
    });

    test('retains exports', async () => {
        const file = createFile(Paths.cache, 'exports/1/Prices.csv');
        mockModificationTime(BEFORE_LAUNCH);
        await clearImageCaches();
        expect(file.exists).toBe(true);
    });
});

describe('clearShareExtensionCopies', () => {
    test('deletes every copy but the retained one', () => {
        const container = mockAppGroup();
        createFile(container, 'screenshot.png');
        clearShareExtensionCopies(createFile(container, 'current.png').uri);
        expect(container.list().map((file) => file.name)).toEqual(['current.png']);
    });

    test.each(['.metadata.plist', 'Library/Preferences/group.plist'])('retains %s', (name) => {
        const file = createFile(mockAppGroup(), name);
        clearShareExtensionCopies(null);
        expect(file.exists).toBe(true);
    });
});

describe('normaliseImage', () => {
    test('resolves to the cache file that the native module wrote', async () => {
        ImageImport.normaliseImage.mockImplementation(async (sourceUri, destinationUri, edge) => {
            new File(destinationUri).write(Uint8Array.of(1));
            return { width: edge, height: edge / 2 };
        });
        const image = await normaliseImage('file:///photo.heic', 4000);
        expect(image).toEqual({ uri: expect.stringMatching(/\.jpg$/), width: 4000, height: 2000 });
        expect(isCachedImage(image.uri) && new File(image.uri).exists).toBe(true);
    });

    test.each(['UNREADABLE_IMAGE', 'WRITE_FAILED'])('rejects with the code %s', async (code) => {
        ImageImport.normaliseImage.mockRejectedValue(Object.assign(new Error(code), { code }));
        await expect(normaliseImage('file:///photo.heic', 4000)).rejects.toMatchObject({ code });
    });
});

describe('verifyJpeg on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    test('accepts a complete file', async () => {
        const file = createFile(Paths.cache, 'photo.jpg', [0xff, 0xd8, 0x01, 0xff, 0xd9]);
        await expect(verifyJpeg(file.uri)).resolves.toBeUndefined();
    });

    test.each([[[0xff, 0xd8, 0x01]], [[]]])('rejects the truncated file %j', async (bytes) => {
        const file = createFile(Paths.cache, 'photo.jpg', bytes);
        await expect(verifyJpeg(file.uri)).rejects.toThrow('truncated');
    });
});
