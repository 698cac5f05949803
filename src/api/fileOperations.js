import { File } from 'expo-file-system';

/** Creates `directory` and its parents where they are missing, and returns it. */
export function ensureDirectory(directory) {
    directory.create({ intermediates: true, idempotent: true });
    return directory;
}

export function listEntries(directory) {
    return directory.exists ? directory.list() : [];
}

export function listFiles(directory) {
    return listEntries(directory).filter((entry) => entry instanceof File);
}

export function deleteIfPresent(entry) {
    if (entry.exists) {
        entry.delete();
    }
}

/**
 * Runs `write`, which must give `file` exactly `byteCount` bytes, and leaves no file if it fails.
 * Writes are not atomic, and a full disk can truncate one without an error.
 */
export async function writeVerified(file, byteCount, write) {
    try {
        await write();
        if (file.size !== byteCount) {
            throw new Error(`Wrote ${file.size} of ${byteCount} bytes to ${file.uri}`);
        }
    } catch (error) {
        deleteIfPresent(file);
        throw error;
    }
}
