const OPAQUE = 255;

/** Returns the luminance of `canvas` as { width, height, pixels }. */
export function readGreyImage(canvas) {
    const { width, height } = canvas;
    const { data } = canvas.getContext('2d').getImageData(0, 0, width, height);
    const pixels = new Uint8Array(width * height);
    for (let index = 0; index < pixels.length; index += 1) {
        pixels[index] =
            0.3 * data[index * 4] + 0.59 * data[index * 4 + 1] + 0.11 * data[index * 4 + 2];
    }
    return { width, height, pixels };
}

/**
 * Draws `bitmap` scaled by `scale` and turned anticlockwise by `angle` radians, on a canvas that
 * holds all of it. `toImagePoint(x, y)` maps a canvas pixel to normalised bitmap coordinates.
 */
export function drawLevelled(bitmap, scale, angle) {
    const cosine = Math.abs(Math.cos(angle));
    const sine = Math.abs(Math.sin(angle));
    const canvas = new OffscreenCanvas(
        Math.ceil((bitmap.width * cosine + bitmap.height * sine) * scale),
        Math.ceil((bitmap.width * sine + bitmap.height * cosine) * scale),
    );
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.imageSmoothingQuality = 'high';
    context.fillStyle = 'lightgrey';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.translate(canvas.width / 2, canvas.height / 2);
    context.rotate(-angle);
    context.scale(scale, scale);
    context.translate(-bitmap.width / 2, -bitmap.height / 2);
    context.drawImage(bitmap, 0, 0);

    const inverse = context.getTransform().inverse();
    const toImagePoint = (x, y) => {
        const point = inverse.transformPoint({ x, y });
        return { x: point.x / bitmap.width, y: point.y / bitmap.height };
    };
    return { canvas, toImagePoint };
}

/** Draws `greyImage` on a new canvas. */
export function drawGreyImage({ width, height, pixels }) {
    const imageData = new ImageData(width, height);
    imageData.data.fill(OPAQUE);
    for (let index = 0; index < pixels.length; index += 1) {
        imageData.data.fill(pixels[index], index * 4, index * 4 + 3);
    }
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { willReadFrequently: true }).putImageData(imageData, 0, 0);
    return canvas;
}
