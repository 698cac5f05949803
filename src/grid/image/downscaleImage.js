/** Shrinks a grey image to `size` by area averaging, which keeps lines thinner than a pixel. */
export function downscaleImage(image, size) {
    return shrinkRowsAndTranspose(shrinkRowsAndTranspose(image, size.width), size.height);
}

function shrinkRowsAndTranspose({ width, height, pixels }, rowLength) {
    const scale = width / rowLength;
    const transposedPixels = new Uint8Array(rowLength * height);
    for (let outputX = 0; outputX < rowLength; outputX++) {
        const start = outputX * scale;
        const end = Math.min(width, start + scale);
        for (let y = 0; y < height; y++) {
            let sum = 0;
            for (let x = Math.floor(start); x < end; x++) {
                sum += pixels[y * width + x] * (Math.min(x + 1, end) - Math.max(x, start));
            }
            transposedPixels[outputX * height + y] = Math.round(sum / scale);
        }
    }
    return { width: height, height: rowLength, pixels: transposedPixels };
}
