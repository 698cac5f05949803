const MIN_RELATIVE_CONTRAST = 0.16;
const MIN_ABSOLUTE_CONTRAST = 16;
const MIN_GLYPH_AREA = 5;
const MIN_LETTER_HEIGHT = 7;

/** Returns the summed-area table of `pixels`, which has one extra row and column of zeros. */
function computeIntegralImage({ width, height, pixels }) {
    const stride = width + 1;
    const sums = new Uint32Array(stride * (height + 1));
    for (let y = 0; y < height; y += 1) {
        let rowSum = 0;
        for (let x = 0; x < width; x += 1) {
            rowSum += pixels[y * width + x];
            sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + rowSum;
        }
    }
    return sums;
}

/**
 * Returns a mask of the pixels that are darker (`polarity` 1) or lighter (`polarity` -1) than
 * the mean within `radius` pixels. A local threshold is unaffected by shadows and shaded rows.
 */
export function computeInkMask(greyImage, polarity, radius) {
    const { width, height, pixels } = greyImage;
    const sums = computeIntegralImage(greyImage);
    const stride = width + 1;
    const mask = new Uint8Array(width * height);
    for (let y = 0; y < height; y += 1) {
        const top = Math.max(y - radius, 0);
        const bottom = Math.min(y + radius + 1, height);
        for (let x = 0; x < width; x += 1) {
            const left = Math.max(x - radius, 0);
            const right = Math.min(x + radius + 1, width);
            const bottomSum = sums[bottom * stride + right] - sums[bottom * stride + left];
            const topSum = sums[top * stride + right] - sums[top * stride + left];
            const mean = (bottomSum - topSum) / ((right - left) * (bottom - top));
            const contrast = (mean - pixels[y * width + x]) * polarity;
            const minContrast = Math.max(mean * MIN_RELATIVE_CONTRAST, MIN_ABSOLUTE_CONTRAST);
            mask[y * width + x] = contrast > minContrast ? 1 : 0;
        }
    }
    return { width, height, pixels: mask };
}

/**
 * Clears, in `output`, the runs of at least `minLength` pixels along one row or column. A run
 * may stray one pixel sideways (`sideStep`), as a slightly slanted line does.
 */
function eraseRuns(input, output, { start, step, sideStep, count, minLength }) {
    const hasInk = (index) => input[index] || input[index - sideStep] || input[index + sideStep];
    let runLength = 0;
    for (let offset = 0; offset <= count; offset += 1) {
        if (offset < count && hasInk(start + offset * step)) {
            runLength += 1;
            continue;
        }
        for (let distance = 1; runLength >= minLength && distance <= runLength; distance += 1) {
            output[start + (offset - distance) * step] = 0;
        }
        runLength = 0;
    }
}

/** Returns `mask` without straight runs of `minLength`, which detaches text from ruling lines. */
export function eraseRulingLines({ width, height, pixels }, minLength) {
    const output = pixels.slice();
    const alongRow = { step: 1, sideStep: width, count: width, minLength };
    const alongColumn = { step: width, sideStep: 1, count: height, minLength };
    for (let y = 0; y < height; y += 1) {
        eraseRuns(pixels, output, { ...alongRow, start: y * width });
    }
    for (let x = 0; x < width; x += 1) {
        eraseRuns(pixels, output, { ...alongColumn, start: x });
    }
    return { width, height, pixels: output };
}

/** Clears the 8-connected component at `startIndex` from `pixels` and returns its bounds. */
function extractComponent({ width, height, pixels }, startIndex) {
    const box = { left: width, top: height, right: 0, bottom: 0, area: 0 };
    const stack = [startIndex];
    pixels[startIndex] = 0;
    while (stack.length > 0) {
        const index = stack.pop();
        const x = index % width;
        const y = (index - x) / width;
        box.left = Math.min(box.left, x);
        box.top = Math.min(box.top, y);
        box.right = Math.max(box.right, x + 1);
        box.bottom = Math.max(box.bottom, y + 1);
        box.area += 1;
        for (let row = Math.max(y - 1, 0); row <= Math.min(y + 1, height - 1); row += 1) {
            for (let col = Math.max(x - 1, 0); col <= Math.min(x + 1, width - 1); col += 1) {
                if (pixels[row * width + col]) {
                    pixels[row * width + col] = 0;
                    stack.push(row * width + col);
                }
            }
        }
    }
    return { ...box, width: box.right - box.left, height: box.bottom - box.top };
}

/** Returns the bounding boxes of the connected components of `mask`, in pixels. */
export function findGlyphs(mask) {
    const remaining = { ...mask, pixels: mask.pixels.slice() };
    const glyphs = [];
    for (let index = 0; index < remaining.pixels.length; index += 1) {
        if (remaining.pixels[index]) {
            glyphs.push(extractComponent(remaining, index));
        }
    }
    return glyphs.filter(({ area }) => area >= MIN_GLYPH_AREA);
}

/** Tests whether `glyph` has the proportions of a letter or a digit. */
export function isLetterShaped({ width, height, area }) {
    return (
        height >= MIN_LETTER_HEIGHT &&
        width > height * 0.3 &&
        width < height * 2 &&
        area > width * height * 0.2
    );
}
