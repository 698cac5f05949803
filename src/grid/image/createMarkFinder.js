import { getMax, getMedian, getMin } from '../../sheet/statistics.js';
import { estimateNoise } from './estimateNoise.js';
import { findInkComponents } from './findInkComponents.js';
import { fitImageToText } from './fitImageToText.js';
import { convertToPixels, createMask, createSegmentQuad, padQuad, visitSpans } from './quads.js';
import { selectMarks } from './selectMarks.js';

/** In text heights. Word boxes often cut off a little of their first and last letters. */
const TEXT_PADDING_ALONG = 0.2;
const TEXT_PADDING_ACROSS = 0.05;
const REGION_INSET = 0.15;
/** In pixels. A rule is blurred beyond its edges, and runs on beyond their last points. */
const EDGE_RADIUS = 1.5;
const EDGE_EXTENSION = 6;
/** An edge is practically straight over this many of its points. */
const SEGMENT_POINT_COUNT = 5;

/** The least contrast of ink: in grey levels, and relative to the noise and to the text. */
const MIN_CONTRAST = 8;
const MIN_CONTRAST_TO_NOISE = 4;
const MIN_CONTRAST_TO_TEXT = 0.2;
const TEXT_SAMPLE_COUNT = 40;

/**
 * Returns a function that lists the marks (ink that the recogniser skipped) in a normalised quad,
 * as normalised boxes. `rulingLines` is the result of findRulingLines for the other options.
 * @returns {(region: Point[]) => Box[]}
 */
export function createMarkFinder(greyImage, { textHeight, angle, textBoxes, rulingLines }) {
    const fittedImage = fitImageToText(greyImage, textHeight);
    if (fittedImage === null) return () => [];
    const image = prepareImage(fittedImage, textBoxes, rulingLines.edges);
    const inset = REGION_INSET * image.textSize;
    return (region) => {
        const quad = padQuad(convertToPixels(region, image), -inset, -inset);
        const marks = selectMarks(findInkComponents(image, quad), image, angle);
        return marks.map((inkPixels) => getInkBox(inkPixels, image));
    };
}

/** Adds `mask`, which covers the recognised text and the rules, and the contrasts of ink. */
function prepareImage(image, textBoxes, edges) {
    const { textSize } = image;
    const textQuads = textBoxes.map((textBox) => convertToPixels(textBox, image));
    const paddedQuads = textQuads.map((quad) =>
        padQuad(quad, TEXT_PADDING_ALONG * textSize, TEXT_PADDING_ACROSS * textSize),
    );
    const edgeQuads = edges.flatMap((edge) => createEdgeQuads(edge, image));
    const textContrast = measureTextContrast(image, textQuads);
    return {
        ...image,
        mask: createMask(image, [...paddedQuads, ...edgeQuads]),
        textContrast,
        minContrast: Math.max(
            MIN_CONTRAST,
            MIN_CONTRAST_TO_NOISE * estimateNoise(image),
            MIN_CONTRAST_TO_TEXT * textContrast,
        ),
    };
}

function createEdgeQuads(edge, image) {
    const quads = [];
    for (let index = 0; index < edge.length - 1; index += SEGMENT_POINT_COUNT) {
        const endIndex = Math.min(index + SEGMENT_POINT_COUNT, edge.length - 1);
        const [start, end] = convertToPixels([edge[index], edge[endIndex]], image);
        quads.push(padQuad(createSegmentQuad(start, end, EDGE_RADIUS), EDGE_EXTENSION, 0));
    }
    return quads;
}

/** Returns the median range of grey levels in a sample of `textQuads`; 0 when there are none. */
function measureTextContrast(image, textQuads) {
    const step = Math.ceil(textQuads.length / TEXT_SAMPLE_COUNT);
    const sampledQuads = textQuads.filter((_, index) => index % step === 0);
    return getMedian(sampledQuads.map((quad) => measureLevelRange(image, quad))) ?? 0;
}

function measureLevelRange(image, quad) {
    const { pixels } = image;
    let darkestLevel = Infinity;
    let lightestLevel = 0;
    visitSpans(image, quad, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index++) {
            const level = pixels[index];
            if (level < darkestLevel) darkestLevel = level;
            if (level > lightestLevel) lightestLevel = level;
        }
    });
    return Math.max(0, lightestLevel - darkestLevel);
}

function getInkBox(inkPixels, { width, height }) {
    const getPixelColumn = ({ index }) => index % width;
    const getPixelRow = ({ index }) => Math.floor(index / width);
    const left = getMin(inkPixels, getPixelColumn);
    const top = getMin(inkPixels, getPixelRow);
    return {
        x: left / width,
        y: top / height,
        w: (getMax(inkPixels, getPixelColumn) + 1 - left) / width,
        h: (getMax(inkPixels, getPixelRow) + 1 - top) / height,
    };
}
