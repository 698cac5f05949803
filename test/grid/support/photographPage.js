import { recognisePage } from './recognisePage.js';

const PAPER_LEVEL = 235;
const INK_LEVEL = 30;
/** In pixels. */
const RULING_THICKNESS = 2;
const STROKE_WIDTH = 3;
const STROKE_INSET = 4;
const RULING_OVERHANG = 6;

const HORIZONTAL_RULING = /^-{3,}$/;
const UNREAD_MARK = '✓';

function fillRectangle({ width, pixels }, { x, y, w, h }) {
    for (let row = Math.round(y); row < y + h; row++) {
        pixels.fill(INK_LEVEL, row * width + Math.round(x), row * width + Math.round(x + w));
    }
}

/** Returns the rectangles that stand for `word`: a ruling line, or a stroke for each character. */
function getInk({ text, bbox }, { width, height }) {
    const [x, y, w, h] = [bbox.x * width, bbox.y * height, bbox.w * width, bbox.h * height];
    if (HORIZONTAL_RULING.test(text)) return { x, y: y + h / 2, w, h: RULING_THICKNESS };
    if (text === '|') {
        const length = h + 2 * RULING_OVERHANG;
        return { x: x + w / 2, y: y - RULING_OVERHANG, w: RULING_THICKNESS, h: length };
    }
    return [...text].map((_, index) => ({
        x: x + (index * w) / text.length + STROKE_INSET,
        y: y + STROKE_INSET,
        w: STROKE_WIDTH,
        h: h - 2 * STROKE_INSET,
    }));
}

/**
 * Returns the input of `buildGrid`, with its image, for a level photo of `pageText`. Dashes and
 * bars are drawn as ruling lines and "✓" as a mark; the recogniser reports none of them.
 */
export function photographPage(pageText) {
    const { lines, imageSize } = recognisePage(pageText);
    const pixels = new Uint8Array(imageSize.width * imageSize.height).fill(PAPER_LEVEL);
    const greyImage = { ...imageSize, pixels };
    const rectangles = lines.flatMap(({ words }) =>
        words.flatMap((word) => getInk(word, imageSize)),
    );
    for (const rectangle of rectangles) fillRectangle(greyImage, rectangle);
    const isRead = ({ text }) =>
        !HORIZONTAL_RULING.test(text) && !['|', UNREAD_MARK].includes(text);
    return { lines: lines.filter(isRead), imageSize, greyImage };
}
