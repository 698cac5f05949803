import { drawGreyImage, drawLevelled, readGreyImage } from './canvas.js';
import { computeInkMask, eraseRulingLines, findGlyphs } from './findGlyphs.js';
import { groupPhrases } from './groupPhrases.js';
import { measureText } from './measureText.js';

const DARK_TEXT = 1;
const LIGHT_TEXT = -1;
const WHITE = 255;
const MEASURING_LONG_EDGE = 1800;
const MEASURING_RADIUS = 30;
const INK_QUANTILE = 0.05;
const BORDER_QUANTILE = 0.4;
const BORDER_DISTANCE = 2;
const MIN_CONTRAST = 20;
const MIN_CONTRAST_RATIO = 0.4;

// Multiples of the letter height.
const THRESHOLD_RADIUS = 1.2;
const MIN_RULE_LENGTH = 3;

/** Returns the `letterHeight` in pixels and the `angle` of the text in `bitmap`, or null. */
export function measurePhoto(bitmap) {
    const scale = MEASURING_LONG_EDGE / Math.max(bitmap.width, bitmap.height);
    const greyImage = readGreyImage(drawLevelled(bitmap, scale, 0).canvas);
    const glyphs = [DARK_TEXT, LIGHT_TEXT].flatMap((polarity) =>
        findGlyphs(computeInkMask(greyImage, polarity, MEASURING_RADIUS)),
    );
    const textMetrics = measureText(glyphs);
    return textMetrics && { ...textMetrics, letterHeight: textMetrics.letterHeight / scale };
}

function getQuantile(values, quantile) {
    return Int16Array.from(values).sort()[Math.floor(values.length * quantile)];
}

/**
 * Returns by how many grey levels the ink of `phrase` stands out from most of a border around it.
 * It is low for texture, for the edge of a sheet of paper and for the gaps between letters.
 */
function measureContrast({ width, height, pixels }, phrase) {
    const left = Math.max(phrase.left - BORDER_DISTANCE, 0);
    const top = Math.max(phrase.top - BORDER_DISTANCE, 0);
    const right = Math.min(phrase.right + BORDER_DISTANCE, width - 1);
    const bottom = Math.min(phrase.bottom + BORDER_DISTANCE, height - 1);
    const borderValues = [];
    const innerValues = [];
    for (let y = top; y <= bottom; y += 1) {
        for (let x = left; x <= right; x += 1) {
            const isBorder = x === left || x === right || y === top || y === bottom;
            (isBorder ? borderValues : innerValues).push(pixels[y * width + x] * phrase.polarity);
        }
    }
    return getQuantile(borderValues, BORDER_QUANTILE) - getQuantile(innerValues, INK_QUANTILE);
}

/** Returns the phrases of one `polarity`, each with a `canvas` of dark text without rules. */
function findPhrasesOfPolarity(greyImage, polarity, letterHeight) {
    const mask = computeInkMask(greyImage, polarity, Math.round(letterHeight * THRESHOLD_RADIUS));
    const textMask = eraseRulingLines(mask, letterHeight * MIN_RULE_LENGTH);
    const pixels = greyImage.pixels.map((value, index) => {
        const isRulingLine = mask.pixels[index] !== textMask.pixels[index];
        const darkTextValue = polarity === DARK_TEXT ? value : WHITE - value;
        return isRulingLine ? WHITE : darkTextValue;
    });
    const canvas = drawGreyImage({ ...greyImage, pixels });
    const phrases = groupPhrases(findGlyphs(textMask), letterHeight);
    return phrases.map((phrase) => ({ ...phrase, polarity, canvas }));
}

/** Returns the boxes of the dark and light phrases on `canvas`, whose text must be level. */
export function findPhrases(canvas, letterHeight) {
    const greyImage = readGreyImage(canvas);
    const phrases = [DARK_TEXT, LIGHT_TEXT]
        .flatMap((polarity) => findPhrasesOfPolarity(greyImage, polarity, letterHeight))
        .map((phrase) => ({ ...phrase, contrast: measureContrast(greyImage, phrase) }))
        .filter(({ contrast }) => contrast >= MIN_CONTRAST);

    const wordContrasts = phrases
        .filter(({ width, height }) => width > height)
        .map(({ contrast }) => contrast);
    const typicalContrast = getQuantile(wordContrasts, 0.5) ?? 0;
    return phrases.filter(({ contrast }) => contrast >= typicalContrast * MIN_CONTRAST_RATIO);
}
