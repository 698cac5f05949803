async function downloadFile(uri) {
    const [objectUrl, encodedFileName] = uri.split('#');
    const link = document.createElement('a');
    link.href = objectUrl;
    link.download = decodeURIComponent(encodedFileName);
    link.click();
    return true;
}

/** The `share` service for each value of the `shareSheet` switch. */
export const SHARE_SERVICES = {
    download: { shareFile: downloadFile },
    cancel: { shareFile: async () => false },
    failing: { shareFile: () => Promise.reject(new Error('Simulated share sheet failure.')) },
};
