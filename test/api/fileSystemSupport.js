import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with that library's own in-memory file system.

export function resetFileSystem() {
    jest.restoreAllMocks();
    for (const directory of [Paths.cache, Paths.document]) {
        directory.list().forEach((entry) => entry.delete());
    }
}

export function createFile(directory, relativePath, bytes = [1, 2, 3]) {
    const file = new File(directory, relativePath);
    file.create({ intermediates: true, overwrite: true });
    file.write(Uint8Array.from(bytes));
    return file;
}

/** Makes every file report `timestamp` as its modification time. */
export function mockModificationTime(timestamp) {
    jest.spyOn(Object.getPrototypeOf(File.prototype), 'lastModified', 'get').mockReturnValue(
        timestamp,
    );
}

/** Gives the app an empty iOS App Group container and returns it. */
export function mockAppGroup() {
    const container = new Directory('file:///var/AppGroup/');
    if (container.exists) {
        container.delete();
    }
    container.create({ intermediates: true });
    jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ group: container });
    return container;
}
