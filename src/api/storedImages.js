import { Directory, File, Paths } from 'expo-file-system';
import BackupExclusion from '../../modules/backup-exclusion/index.js';
import { deleteIfPresent, ensureDirectory, listFiles, writeVerified } from './fileOperations.js';

/** An imagePath is relative to this directory, whose URI changes when iOS updates the app. */
function getImageDirectory() {
    return new Directory(Paths.document, 'images');
}

function getImageFile(imagePath) {
    return new File(getImageDirectory(), imagePath);
}

/** Copies an image into permanent storage and resolves to its imagePath. */
export async function saveImage(sourceUri, imageName) {
    const source = new File(sourceUri);
    const imagePath = imageName + source.extension;
    const destination = new File(ensureDirectory(getImageDirectory()), imagePath);
    await writeVerified(destination, source.size, () =>
        source.copy(destination, { overwrite: true }),
    );
    return imagePath;
}

export function getImageUri(imagePath) {
    return getImageFile(imagePath).uri;
}

export async function deleteImage(imagePath) {
    deleteIfPresent(getImageFile(imagePath));
}

export async function listImagePaths() {
    return listFiles(getImageDirectory()).map((file) => file.name);
}

/** AsyncStorage excludes itself from iOS backups; the document directory does not. */
export async function excludeImagesFromBackup() {
    await BackupExclusion?.excludeFromBackup(ensureDirectory(getImageDirectory()).uri);
}
