import { getCorners, getX, getY, isInsidePolygon, toNormalised } from '../geometry.js';
import { findRulingLines } from '../image/findRulingLines.js';
import { convertToPixels } from '../image/quads.js';
import { getMax, getMean, getMedian, getMin } from '../../sheet/statistics.js';
import { readLines } from '../text/readLines.js';
import { splitWords } from '../text/splitWords.js';
import { createPageTransform } from './createPageTransform.js';
import { estimateTextAngle } from './estimateTextAngle.js';

/**
 * A Word with its position in page coordinates: rows are level, columns are vertical and the unit
 * is one text height. `isRotated` means that it runs across the other text, as narrow headings do.
 * @typedef {Word & {left: number, right: number, y: number, isRotated: boolean}} PageWord
 */

const NO_RULING_LINES = { horizontal: [], vertical: [] };
/** As a share of the image's long edge. It bounds the page's size when boxes are degenerate. */
const MIN_TEXT_HEIGHT = 1 / 1000;

function measureTextHeight(wordsByLine, { width, height }) {
    const lineHeights = wordsByLine.map((words) => getMax(words, ({ box }) => box.height));
    return Math.max(MIN_TEXT_HEIGHT * Math.max(width, height), getMedian(lineHeights));
}

function cropWords(wordsByLine, cropOutline) {
    const isInside = ({ box }) => !cropOutline || isInsidePolygon(box, cropOutline);
    return wordsByLine.map((words) => words.filter(isInside)).filter((words) => words.length > 0);
}

/** Returns the options that the functions of image/ take, including the ruling lines. */
function analyseImage(greyImage, wordsByLine, { textAngle, textHeight, imageSize }) {
    const getQuad = ({ box }) => getCorners(box).map((corner) => toNormalised(corner, imageSize));
    const textLayout = {
        angle: textAngle,
        textHeight: textHeight / imageSize.height,
        textBoxes: wordsByLine.flat().map(getQuad),
    };
    return { ...textLayout, rulingLines: findRulingLines(greyImage, textLayout) };
}

/** Returns the PageWords of one line, from left to right. */
function mapWordsToPage(words, { toPage }, { textAngle, textHeight }) {
    const isRotated = Math.abs(Math.sin(words[0].box.angle - textAngle)) > Math.SQRT1_2;
    // Rotated headings differ in length but end at the same height, where a level one would be.
    const getBottom = ({ box }) => toPage(box).y + box.width / textHeight / 2;
    const rotatedY = isRotated ? getMax(words, getBottom) - 0.5 : null;
    const pageWords = words.map((word) => {
        const { x, y } = toPage(word.box);
        const halfWidth = (isRotated ? word.box.height : word.box.width) / textHeight / 2;
        return { ...word, left: x - halfWidth, right: x + halfWidth, y: rotatedY ?? y, isRotated };
    });
    return pageWords.sort((first, second) => first.left - second.left);
}

/** Returns the ruling lines as straight segments in page coordinates, sorted by position. */
function mapRulingsToPage({ horizontal, vertical }, { toPage }) {
    const mapPolyline = (polyline) => polyline.map(toPage);
    const horizontalRulings = horizontal.map(mapPolyline).map((points) => ({
        y: getMean(points, getY),
        left: getMin(points, getX),
        right: getMax(points, getX),
    }));
    const verticalRulings = vertical.map(mapPolyline).map((points) => ({
        x: getMean(points, getX),
        top: getMin(points, getY),
        bottom: getMax(points, getY),
    }));
    return {
        horizontalRulings: horizontalRulings.sort((first, second) => first.y - second.y),
        verticalRulings: verticalRulings.sort((first, second) => first.x - second.x),
    };
}

/**
 * Moves the words inside the crop, and the image's ruling lines, to page coordinates.
 * @returns {?{wordsByLine: PageWord[][], horizontalRulings: object[], verticalRulings: object[],
 *     transform: object, textAngle: number, imageAnalysis: ?object}} null when there is no text.
 */
export function deskewPage({ lines: recognisedLines, imageSize, cropCorners, greyImage }) {
    const scalePoints = (points) => convertToPixels(points, imageSize);
    const lines = readLines(recognisedLines, imageSize);
    const textAngle = estimateTextAngle(lines);
    const allWordsByLine = splitWords(lines, textAngle);
    const cropOutline = cropCorners && scalePoints(cropCorners);
    const wordsByLine = cropWords(allWordsByLine, cropOutline);
    if (wordsByLine.length === 0) return null;

    const metrics = { textAngle, textHeight: measureTextHeight(wordsByLine, imageSize), imageSize };
    const imageAnalysis = greyImage && analyseImage(greyImage, allWordsByLine, metrics);
    const { horizontal, vertical } = imageAnalysis?.rulingLines ?? NO_RULING_LINES;
    const rulings = {
        horizontal: horizontal.map(scalePoints),
        vertical: vertical.map(scalePoints),
    };
    const transform = createPageTransform({ lines, wordsByLine, rulings, cropOutline }, metrics);
    return {
        wordsByLine: wordsByLine.map((words) => mapWordsToPage(words, transform, metrics)),
        ...mapRulingsToPage(rulings, transform),
        transform,
        textAngle,
        imageAnalysis,
    };
}
