/** Deletes a cached image. A failure is ignored, because the next launch clears the caches. */
export function discardCachedImage(files, uri) {
    return files.deleteCachedImage(uri).catch(() => {});
}
