import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_IMAGE_EDGE } from '../sheet/limits.js';
import { clamp } from '../sheet/statistics.js';
import { rotateSize } from '../utilities/cropGeometry.js';

const PHOTO_SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.92 };
const ANALYSIS_SAVE_OPTIONS = { format: SaveFormat.JPEG, compress: 0.8, base64: true };
const QUARTER_TURN_DEGREES = 90;

/** Runs `addTransforms(context)` on the image at `uri` and saves the result to the cache. */
async function renderImage(uri, addTransforms, saveOptions) {
    const context = ImageManipulator.manipulate(uri);
    let renderedImage;
    try {
        await addTransforms(context);
        renderedImage = await context.renderAsync();
        return await renderedImage.saveAsync(saveOptions);
    } finally {
        // Each holds a native bitmap of up to 64 MB until it is released.
        renderedImage?.release();
        context.release();
    }
}

/** Converts a normalised interval to at least one whole pixel inside [0, pixelCount]. */
function getPixelSpan(start, length, pixelCount) {
    const first = clamp(Math.round(start * pixelCount), 0, pixelCount - 1);
    const end = Math.min(Math.round((start + length) * pixelCount), pixelCount);
    return { origin: first, size: Math.max(end - first, 1) };
}

/** Android throws when origin + size exceeds the bitmap, so the rectangle is clamped. */
function getCropRectangle(cropBox, { width, height }) {
    const xSpan = getPixelSpan(cropBox.x, cropBox.w, width);
    const ySpan = getPixelSpan(cropBox.y, cropBox.h, height);
    return { originX: xSpan.origin, originY: ySpan.origin, width: xSpan.size, height: ySpan.size };
}

/**
 * Android resizes bilinearly, so one step of more than 2:1 would skip pixels and break up thin
 * ruling lines. Each step here at most halves the image.
 */
async function resizeInSteps(context, { width, height }) {
    const source = await context.renderAsync();
    const stepCount = Math.ceil(Math.log2(source.width / width));
    source.release();
    for (let step = Math.max(stepCount, 1) - 1; step >= 0; step -= 1) {
        context.resize({ width: width * 2 ** step, height: height * 2 ** step });
    }
}

function decodeBase64(base64) {
    const binaryString = atob(base64);
    const bytes = new Uint8Array(binaryString.length);
    for (let index = 0; index < bytes.length; index += 1) {
        bytes[index] = binaryString.charCodeAt(index);
    }
    return bytes;
}

/**
 * Creates the `images` service. Every image enters through `importImage`, so the other functions
 * only see upright, opaque JPEG files of a bounded size.
 *
 * - `normaliseImage(uri, maxEdge)` writes such a file and resolves to `{ uri, width, height }`.
 * - `verifyJpeg(uri)` throws when the file is truncated.
 * - `deleteCachedImage(uri)` deletes a cache file.
 */
export function createImages({ normaliseImage, verifyJpeg, deleteCachedImage }) {
    return {
        importImage(uri) {
            return normaliseImage(uri, MAX_IMAGE_EDGE);
        },

        /** Rotates `image` clockwise, then crops it to `cropBox`, into a new cache file. */
        async transformImage(image, { quarterTurnCount, cropBox }) {
            const addTransforms = (context) => {
                if (quarterTurnCount !== 0) {
                    context.rotate(quarterTurnCount * QUARTER_TURN_DEGREES);
                }
                if (cropBox) {
                    const rotatedSize = rotateSize(image, quarterTurnCount);
                    context.crop(getCropRectangle(cropBox, rotatedSize));
                }
            };
            const result = await renderImage(image.uri, addTransforms, PHOTO_SAVE_OPTIONS);
            try {
                await verifyJpeg(result.uri);
            } catch (error) {
                await deleteCachedImage(result.uri);
                throw error;
            }
            return { uri: result.uri, width: result.width, height: result.height };
        },

        /** Resolves to the bytes of the image at `uri`, scaled to `size` and encoded as JPEG. */
        async readScaledJpeg(uri, size) {
            const addTransforms = (context) => resizeInSteps(context, size);
            const result = await renderImage(uri, addTransforms, ANALYSIS_SAVE_OPTIONS);
            await deleteCachedImage(result.uri);
            return decodeBase64(result.base64);
        },
    };
}
