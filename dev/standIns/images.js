import { createImages } from '../../src/api/images.js';

const JPEG_QUALITY = 0.92;

/** Does what the native image module does: applies EXIF rotation, scales down, fills with white. */
async function normaliseImage(uri, maxEdge) {
    const blob = await (await fetch(uri)).blob();
    const bitmap = await createImageBitmap(blob).catch((cause) => {
        const error = new Error(`Cannot decode ${uri}.`, { cause });
        throw Object.assign(error, { code: 'UNREADABLE_IMAGE' });
    });
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), width, height };
}

/** Creates the real `images` service over a stand-in for its native module. */
export function createBrowserImages({ deleteCachedImage }) {
    // A blob is written whole or not at all, so there is nothing to verify.
    return createImages({ normaliseImage, verifyJpeg: async () => {}, deleteCachedImage });
}
