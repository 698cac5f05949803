import { getCorners, isInsidePolygon, toNormalised, toPixels } from '../geometry.js';
import { findRulingLines } from '../image/findRulingLines.js';
import { getMax, getMean, getMedian, getMin } from '../statistics.js';
import { readLines } from '../text/readLines.js';
import { splitWords } from '../text/splitWords.js';
import { createPageTransform } from './createPageTransform.js';
import { estimateTextAngle } from './estimateTextAngle.js';

const NO_RULINGS = { horizontal: [], vertical: [] };
/** Bounds the page's size in text heights when the boxes are degenerate. */
const MIN_TEXT_HEIGHT_SHARE = 1 / 1000;

function getTextHeight(wordsByLine, imageSize) {
    const heights = wordsByLine.map((words) => getMax(words, ({ box }) => box.height));
    const minHeight = MIN_TEXT_HEIGHT_SHARE * Math.max(imageSize.width, imageSize.height);
    return Math.max(minHeight, getMedian(heights));
}

/** Returns the description of the text that the functions in image/ take. */
function describeText(wordsByLine, textAngle, textHeight, imageSize) {
    return {
        angle: textAngle,
        textHeight: textHeight / imageSize.height,
        textBoxes: wordsByLine
            .flat()
            .map(({ box }) => getCorners(box).map((corner) => toNormalised(corner, imageSize))),
    };
}

function findRulings(greyImage, textLayout, imageSize) {
    const { horizontal, vertical } = findRulingLines(greyImage, textLayout);
    const scalePolyline = (polyline) => polyline.map((point) => toPixels(point, imageSize));
    return { horizontal: horizontal.map(scalePolyline), vertical: vertical.map(scalePolyline) };
}

function placeWord(word, transform, textAngle, textHeight) {
    const { box } = word;
    const { x, y } = transform.toPage(box);
    const isRotated = Math.abs(Math.sin(box.angle - textAngle)) > Math.SQRT1_2;
    const width = (isRotated ? box.height : box.width) / textHeight;
    const height = (isRotated ? box.width : box.height) / textHeight;
    return {
        text: word.text,
        confidence: word.confidence,
        box,
        lineIndex: word.lineIndex,
        isAttached: word.isAttached,
        followsRuling: word.followsRuling,
        left: x - width / 2,
        right: x + width / 2,
        y,
        height,
        isRotated,
    };
}

function placeRuling(polyline, transform) {
    const points = polyline.map(transform.toPage);
    return {
        x: getMean(points, ({ x }) => x),
        y: getMean(points, ({ y }) => y),
        left: getMin(points, ({ x }) => x),
        right: getMax(points, ({ x }) => x),
        top: getMin(points, ({ y }) => y),
        bottom: getMax(points, ({ y }) => y),
    };
}

/** Returns the text and the ruling lines in page coordinates; null when the crop holds no text. */
export function deskewPage({ lines: recognisedLines, imageSize, cropCorners, greyImage }) {
    const lines = readLines(recognisedLines, imageSize);
    if (lines.length === 0) return null;
    const textAngle = estimateTextAngle(lines);
    const cropOutline = cropCorners?.map((corner) => toPixels(corner, imageSize));
    const isInsideCrop = ({ box }) => !cropOutline || isInsidePolygon(box, cropOutline);
    const wordsByLine = splitWords(lines, textAngle)
        .map((words) => words.filter(isInsideCrop))
        .filter((words) => words.length > 0);
    if (wordsByLine.length === 0) return null;

    const textHeight = getTextHeight(wordsByLine, imageSize);
    const textLayout = greyImage && describeText(wordsByLine, textAngle, textHeight, imageSize);
    const rulings = greyImage ? findRulings(greyImage, textLayout, imageSize) : NO_RULINGS;
    const transform = createPageTransform({
        lines,
        wordsByLine,
        rulings,
        cropCorners: cropOutline,
        textAngle,
        textHeight,
    });
    return {
        wordsByLine: wordsByLine.map((words) =>
            words.map((word) => placeWord(word, transform, textAngle, textHeight)),
        ),
        horizontalRulings: rulings.horizontal.map((polyline) => placeRuling(polyline, transform)),
        verticalRulings: rulings.vertical.map((polyline) => placeRuling(polyline, transform)),
        textAngle,
        textLayout,
        transform,
    };
}
