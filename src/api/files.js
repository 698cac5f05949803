import { clearImageCaches, deleteCachedImage } from './cachedImages.js';
import { deleteExports, writeExport } from './exportFiles.js';
import {
    deleteImage,
    excludeImagesFromBackup,
    getImageUri,
    listImagePaths,
    saveImage,
} from './storedImages.js';

export const files = {
    saveImage,
    getImageUri,
    deleteImage,
    listImagePaths,
    excludeImagesFromBackup,
    deleteCachedImage,
    clearImageCaches,
    writeExport,
    deleteExports,
};
