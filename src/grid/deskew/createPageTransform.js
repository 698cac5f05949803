import { getAngleDifference, getDistance, QUARTER_TURN } from '../geometry.js';
import { getMax, getMean } from '../statistics.js';
import { getLineAxis } from './estimateTextAngle.js';
import { fitColumnOffset } from './fitColumnOffset.js';
import { fitRowOffset } from './fitRowOffset.js';

/** Standard deviations, in text heights, of the offset between the two ends of a guide. */
const LINE_AXIS_DEVIATION = 0.2;
const RULING_DEVIATION = 0.08;
const CROP_EDGE_DEVIATION = 1;
const MIN_AXIS_LENGTH = 2;
const MAX_GUIDE_COUNT = 400;
const INVERSE_ITERATION_COUNT = 4;

/** Returns the similarity transform to level axes, centred on the text, in text heights. */
function createLevelFrame(words, textAngle, textHeight) {
    const originX = getMean(words, ({ box }) => box.x);
    const originY = getMean(words, ({ box }) => box.y);
    const cos = Math.cos(textAngle);
    const sin = Math.sin(textAngle);
    return {
        fromImage: ({ x, y }) => ({
            x: ((x - originX) * cos + (y - originY) * sin) / textHeight,
            y: ((y - originY) * cos - (x - originX) * sin) / textHeight,
        }),
        toImage: ({ x, y }) => ({
            x: originX + (x * cos - y * sin) * textHeight,
            y: originY + (x * sin + y * cos) * textHeight,
        }),
    };
}

function getSegments(polyline, deviation) {
    return polyline.slice(1).map((to, index) => ({ from: polyline[index], to, deviation }));
}

/** Returns the segments, in the level frame, that run along a row or a column of the page. */
function collectGuides({ lines, rulings, cropCorners }, frame) {
    const axes = lines.map(getLineAxis).filter(Boolean);
    const cropOutline = cropCorners ? [...cropCorners, cropCorners[0]] : [];
    const toFrame = ({ from, to, deviation = LINE_AXIS_DEVIATION }) => ({
        from: frame.fromImage(from),
        to: frame.fromImage(to),
        deviation,
    });
    const sample = (guides) =>
        guides.filter((_, index) => index % Math.ceil(guides.length / MAX_GUIDE_COUNT) === 0);
    const guides = [
        ...sample(axes)
            .map(toFrame)
            .filter(({ from, to }) => to.x - from.x >= MIN_AXIS_LENGTH),
        ...sample(
            [...rulings.horizontal, ...rulings.vertical].flatMap((polyline) =>
                getSegments(polyline, RULING_DEVIATION),
            ),
        ).map(toFrame),
        ...getSegments(cropOutline, CROP_EDGE_DEVIATION).map(toFrame),
    ];
    const isRowGuide = ({ from, to }) => Math.abs(to.x - from.x) > Math.abs(to.y - from.y);
    return {
        rowGuides: guides.filter(isRowGuide),
        columnGuides: guides.filter((guide) => !isRowGuide(guide)),
    };
}

/** Returns the centre and the horizontal extent of one line's words in the level frame. */
function measureLine(words, frame, textHeight) {
    const firstBox = words[0].box;
    const lastBox = words[words.length - 1].box;
    const first = frame.fromImage(firstBox);
    const last = frame.fromImage(lastBox);
    const left = first.x - firstBox.width / textHeight / 2;
    const right = last.x + lastBox.width / textHeight / 2;
    return { x: (left + right) / 2, y: (first.y + last.y) / 2, left, right };
}

/**
 * Returns the mapping between image pixels and page coordinates, in which rows are level, columns
 * are plumb and the unit is one text height.
 * @returns {{toPage: (point) => Point, toImage: (point) => Point}}
 */
export function createPageTransform({
    lines,
    wordsByLine,
    rulings,
    cropCorners,
    textAngle,
    textHeight,
}) {
    const frame = createLevelFrame(wordsByLine.flat(), textAngle, textHeight);
    const boxes = wordsByLine.map((words) => measureLine(words, frame, textHeight));
    const radius = Math.max(
        1,
        getMax(boxes, ({ left, right, y }) => Math.max(-left, right, Math.abs(y))),
    );
    const { rowGuides, columnGuides } = collectGuides({ lines, rulings, cropCorners }, frame);

    const getRowOffset = fitRowOffset(boxes, rowGuides, radius);
    const levelRows = ({ x, y, left, right }) => ({ x, y: y - getRowOffset(x, y), left, right });
    const getColumnOffset = fitColumnOffset(
        boxes.map(levelRows),
        columnGuides.map(({ from, to, deviation }) => ({
            from: levelRows(from),
            to: levelRows(to),
            deviation,
        })),
        radius,
    );

    return {
        toPage(imagePoint) {
            const { x, y } = levelRows(frame.fromImage(imagePoint));
            return { x: x - getColumnOffset(x, y), y };
        },
        toImage(pagePoint) {
            let { x, y } = pagePoint;
            for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
                x = pagePoint.x + getColumnOffset(x, pagePoint.y);
                y = pagePoint.y + getRowOffset(x, y);
            }
            return frame.toImage({ x, y });
        },
    };
}
