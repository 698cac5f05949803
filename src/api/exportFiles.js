import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ensureDirectory, listEntries, listFiles, writeVerified } from './fileOperations.js';

function getExportDirectory() {
    return new Directory(Paths.cache, 'exports');
}

/**
 * Writes an export and resolves to its URI. Each export has its own directory, because a share
 * target may still be reading an earlier export of the same name.
 */
export async function writeExport(fileName, bytes) {
    const directory = ensureDirectory(new Directory(getExportDirectory(), randomUUID()));
    // expo-file-system leaves characters such as [ unescaped, and Android rejects such a URI.
    const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
    await writeVerified(file, bytes.length, () => file.write(bytes));
    return file.uri;
}

/** Deletes the exports written at least `minAgeMs` ago; 0 deletes all of them. */
export async function deleteExports({ minAgeMs }) {
    const isRecent = (file) => Math.abs(Date.now() - file.lastModified) < minAgeMs;
    for (const directory of listEntries(getExportDirectory())) {
        if (!listFiles(directory).some(isRecent)) {
            directory.delete();
        }
    }
}
