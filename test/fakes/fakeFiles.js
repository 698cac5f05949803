const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

/**
 * Returns an in-memory `files` service, with its contents open to inspection:
 * - `storedImages`: Map of image path to the URI that it was copied from.
 * - `cachedImages`: Set of cache URIs; `addCachedImage(uri?)` adds one and returns it.
 * - `exports`: array of { fileName, bytes, uri, writtenAt }, oldest first.
 * Set `isFull` to reject saveImage and writeExport.
 */
export function createFakeFiles() {
    let fileCount = 0;

    function assertFreeSpace() {
        if (files.isFull) throw new Error('The file system is full.');
    }

    const files = {
        storedImages: new Map(),
        cachedImages: new Set(),
        exports: [],
        isFull: false,
        isExcludedFromBackup: false,

        addCachedImage(uri = `${CACHE_URI}image-${++fileCount}.jpg`) {
            files.cachedImages.add(uri);
            return uri;
        },
        async saveImage(sourceUri, imageName) {
            assertFreeSpace();
            const imagePath = `${imageName}${sourceUri.match(/\.\w+$/)?.[0] ?? '.jpg'}`;
            files.storedImages.set(imagePath, sourceUri);
            return imagePath;
        },
        getImageUri: (imagePath) => `${DOCUMENT_URI}${imagePath}`,
        async deleteImage(imagePath) {
            files.storedImages.delete(imagePath);
        },
        async listImagePaths() {
            return Array.from(files.storedImages.keys());
        },
        async deleteCachedImage(uri) {
            files.cachedImages.delete(uri);
        },
        async clearImageCaches() {
            files.cachedImages.clear();
        },
        async writeExport(fileName, bytes) {
            assertFreeSpace();
            const uri = `${CACHE_URI}exports/${++fileCount}/${fileName}`;
            files.exports.push({ fileName, bytes, uri, writtenAt: Date.now() });
            return uri;
        },
        async deleteExports({ minAgeMs }) {
            files.exports = files.exports.filter((file) => Date.now() - file.writtenAt < minAgeMs);
        },
        async excludeImagesFromBackup() {
            files.isExcludedFromBackup = true;
        },
    };
    return files;
}
