import { File, Paths } from 'expo-file-system';
import BackupExclusion from '../../modules/backup-exclusion/index.js';
import {
    deleteImage,
    excludeImagesFromBackup,
    getImageUri,
    listImagePaths,
    saveImage,
} from '../../src/api/storedImages.js';
import { createFile, resetFileSystem } from './fileSystemSupport.js';

jest.mock('../../modules/backup-exclusion/index.js', () => ({ excludeFromBackup: jest.fn() }));

let source;

beforeEach(() => {
    resetFileSystem();
    source = createFile(Paths.cache, 'ImageManipulator/photo.jpg', [7, 8, 9]);
});

function mockTruncatedCopy() {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (destination) => {
        destination.write(Uint8Array.of(7));
    });
}

test("saveImage returns a relative path with the source's extension", async () => {
    expect(await saveImage(source.uri, 'page')).toBe('page.jpg');
});

test('a saved image outlives its source', async () => {
    const imagePath = await saveImage(source.uri, 'page');
    source.delete();
    expect([...(await new File(getImageUri(imagePath)).bytes())]).toEqual([7, 8, 9]);
});

test('saveImage rejects when the copy is truncated', async () => {
    mockTruncatedCopy();
    await expect(saveImage(source.uri, 'page')).rejects.toThrow('Wrote 1 of 3 bytes');
});

test('a failed saveImage leaves no file', async () => {
    mockTruncatedCopy();
    await expect(saveImage(source.uri, 'page')).rejects.toThrow();
    expect(await listImagePaths()).toEqual([]);
});

test('listImagePaths is empty on a fresh install', async () => {
    expect(await listImagePaths()).toEqual([]);
});

test('deleteImage deletes only the given image', async () => {
    await saveImage(source.uri, 'first');
    await deleteImage(await saveImage(source.uri, 'second'));
    expect(await listImagePaths()).toEqual(['first.jpg']);
});

test('deleteImage accepts a missing image', async () => {
    await expect(deleteImage('missing.jpg')).resolves.toBeUndefined();
});

test('the directory excluded from backups contains images saved later', async () => {
    await excludeImagesFromBackup();
    const [directoryUri] = BackupExclusion.excludeFromBackup.mock.lastCall;
    const imageUri = getImageUri(await saveImage(source.uri, 'page'));
    expect(Paths.relative(directoryUri, imageUri)).toBe('page.jpg');
});
