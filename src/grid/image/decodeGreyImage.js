import jpeg from 'jpeg-js';

import { downscaleImage } from './downscaleImage.js';

/** Decoding time is proportional to the pixel count; this many fit the budget without a JIT. */
const MAX_ANALYSIS_PIXEL_COUNT = 300000;
const CHANNEL_COUNT = 3;

/** Returns the size at which an image is analysed: the same aspect ratio, and never larger. */
export function getAnalysisSize({ width, height }) {
    const scale = Math.min(1, Math.sqrt(MAX_ANALYSIS_PIXEL_COUNT / (width * height)));
    return {
        width: Math.max(1, Math.floor(width * scale)),
        height: Math.max(1, Math.floor(height * scale)),
    };
}

/** Decodes a JPEG file to `{ width, height, pixels }`, one byte a pixel, at its analysis size. */
export function decodeGreyImage(jpegBytes) {
    // Without the colour transform the channels stay YCbCr, and Y is the grey level.
    const { width, height, data } = jpeg.decode(jpegBytes, {
        useTArray: true,
        formatAsRGBA: false,
        colorTransform: false,
    });
    const pixels = new Uint8Array(width * height);
    for (let index = 0, pixelCount = pixels.length; index < pixelCount; index++) {
        pixels[index] = data[index * CHANNEL_COUNT];
    }
    const image = { width, height, pixels };
    const size = getAnalysisSize(image);
    return size.width === width && size.height === height ? image : downscaleImage(image, size);
}
