import { createStore, del, entries, set } from 'idb-keyval';

const imageStore = createStore('gridlift-preview', 'images');

/** Creates the `files` service. Images are blobs in IndexedDB, so they survive a reload. */
export async function createFiles() {
    const storedImages = await entries(imageStore);
    const imageUris = new Map(
        storedImages.map(([imagePath, blob]) => [imagePath, URL.createObjectURL(blob)]),
    );

    return {
        async saveImage(sourceUri, imageName) {
            const imagePath = `${imageName}.jpg`;
            const blob = await (await fetch(sourceUri)).blob();
            await set(imagePath, blob, imageStore);
            imageUris.set(imagePath, URL.createObjectURL(blob));
            return imagePath;
        },

        getImageUri: (imagePath) => imageUris.get(imagePath),

        async deleteImage(imagePath) {
            await del(imagePath, imageStore);
            URL.revokeObjectURL(imageUris.get(imagePath));
            imageUris.delete(imagePath);
        },

        listImagePaths: async () => [...imageUris.keys()],

        // Revoking makes a later use of the URI fail, as it would on a phone.
        async deleteCachedImage(uri) {
            if (![...imageUris.values()].includes(uri)) {
                URL.revokeObjectURL(uri);
            }
        },

        /** The URI's fragment carries `fileName` to the share stand-in. */
        async writeExport(fileName, bytes) {
            const uri = URL.createObjectURL(new Blob([bytes]));
            return `${uri}#${encodeURIComponent(fileName)}`;
        },

        // Object URLs end with the page, and a browser makes no backups.
        deleteExports: async () => {},
        clearImageCaches: async () => {},
        excludeImagesFromBackup: async () => {},
    };
}
