/** Below this text height in pixels, rules and letters blend and the image tells nothing. */
const MIN_TEXT_SIZE = 4;
/** The filters span a few pixels, so larger text would look soft and halftone screens coarse. */
const MAX_TEXT_SIZE = 28;
const MIN_IMAGE_EDGE = 8;

/**
 * Halves `greyImage` until its text is small enough for the filters. Returns the image with
 * `textSize`, the text height in pixels, or null when the text or the image is too small.
 */
export function fitImageToText(greyImage, textHeight) {
    const textSize = textHeight * greyImage.height;
    if (Math.min(greyImage.width, greyImage.height) < MIN_IMAGE_EDGE) return null;
    if (textSize > MAX_TEXT_SIZE) return fitImageToText(halveImage(greyImage), textHeight);
    return textSize >= MIN_TEXT_SIZE ? { ...greyImage, textSize } : null;
}

/** A special case of downscaleImage, several times faster because it runs on the phone. */
function halveImage({ width, height, pixels }) {
    const halfWidth = width >> 1;
    const halfHeight = height >> 1;
    const halvedPixels = new Uint8Array(halfWidth * halfHeight);
    for (let y = 0; y < halfHeight; y++) {
        for (let x = 0; x < halfWidth; x++) {
            const top = 2 * (y * width + x);
            const bottom = top + width;
            const sum = pixels[top] + pixels[top + 1] + pixels[bottom] + pixels[bottom + 1];
            halvedPixels[y * halfWidth + x] = (sum + 2) >> 2;
        }
    }
    return { width: halfWidth, height: halfHeight, pixels: halvedPixels };
}
