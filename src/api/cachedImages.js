import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImageImport from '../../modules/image-import/index.js';
import { deleteIfPresent, ensureDirectory, listFiles } from './fileOperations.js';

const IMPORT_DIRECTORY_NAME = 'ImageImport';
/** Where expo-camera, expo-image-picker and expo-image-manipulator write, inside the cache. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
const JPEG_END_MARKER = [0xff, 0xd9];
/** Rounded down, because some Android versions report modification times in whole seconds. */
const LAUNCH_TIME = new Date().setMilliseconds(0);

/** The iOS App Group, where the share extension puts its copies. Empty on Android. */
function getAppGroupDirectories() {
    return Object.values(Paths.appleSharedContainers);
}

/** Resolves `..` segments and the iOS alias of /var, so that URIs can be compared. */
function getCanonicalUri(uri) {
    return new URL(uri).href.replace('file:///private/var/', 'file:///var/');
}

/** Whether `uri` is a copy that the app owns, as opposed to a stored image or a user's file. */
export function isCachedImage(uri) {
    return [Paths.cache, ...getAppGroupDirectories()].some((directory) =>
        getCanonicalUri(uri).startsWith(getCanonicalUri(directory.uri)),
    );
}

export async function deleteCachedImage(uri) {
    if (isCachedImage(uri)) {
        deleteIfPresent(new File(uri));
    }
}

/**
 * Deletes the images that earlier processes left in the cache. Those of this process can be in use
 * by an open screen or an incoming share, whose owner deletes them with `deleteCachedImage`.
 */
export async function clearImageCaches() {
    const subdirectories = [IMPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map(
        (name) => new Directory(Paths.cache, name),
    );
    // expo-share-intent copies Android shares to the root of the cache.
    [Paths.cache, ...subdirectories]
        .flatMap(listFiles)
        .filter((file) => file.lastModified < LAUNCH_TIME)
        .forEach(deleteIfPresent);
}

/**
 * Deletes the share extension's copies, except `retainedUri` (null for none). They keep the
 * modification time of the original, so only the share listener knows which one is in use.
 */
export function clearShareExtensionCopies(retainedUri) {
    const retainedName = retainedUri && new File(retainedUri).name;
    getAppGroupDirectories()
        .flatMap(listFiles)
        // Hidden files are the container's own metadata.
        .filter((file) => !file.name.startsWith('.') && file.name !== retainedName)
        .forEach(deleteIfPresent);
}

/** Writes an upright, opaque JPEG of at most `maxEdge` pixels on its long edge to the cache. */
export async function normaliseImage(sourceUri, maxEdge) {
    const directory = ensureDirectory(new Directory(Paths.cache, IMPORT_DIRECTORY_NAME));
    const { uri } = new File(directory, `${randomUUID()}.jpg`);
    const { width, height } = await ImageImport.normaliseImage(sourceUri, uri, maxEdge);
    return { uri, width, height };
}

/** On a full disk, expo-image-manipulator rejects on iOS but leaves a truncated file on Android. */
export async function verifyJpeg(uri) {
    if (Platform.OS !== 'android') {
        return;
    }
    const lastBytes = (await new File(uri).bytes()).slice(-JPEG_END_MARKER.length);
    if (!JPEG_END_MARKER.every((byte, index) => lastBytes[index] === byte)) {
        throw new Error(`${uri} is truncated: it has no JPEG end marker`);
    }
}
