import { getCentre, getExtent, getY } from '../geometry.js';
import { getMax, getMean } from '../../sheet/statistics.js';
import { collectGuides } from './collectGuides.js';
import { fitColumnOffset } from './fitColumnOffset.js';
import { fitRowOffset } from './fitRowOffset.js';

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

/** Returns the centre and the horizontal extent of one line's words in the level frame. */
function measureLine(words, frame, textHeight) {
    const extents = words.map(({ box }) => {
        const { x, y } = frame.fromImage(box);
        const halfWidth = box.width / textHeight / 2;
        return { left: x - halfWidth, right: x + halfWidth, y };
    });
    const extent = getExtent(extents);
    return { x: getCentre(extent), y: getMean(extents, getY), ...extent };
}

/**
 * Returns the mapping between image pixels and page coordinates, in which rows are level, columns
 * are vertical and the unit is one text height.
 * @returns {{toPage: (point) => Point, toImage: (point) => Point}}
 */
export function createPageTransform(evidence, { textAngle, textHeight }) {
    const { wordsByLine } = evidence;
    const frame = createLevelFrame(wordsByLine.flat(), textAngle, textHeight);
    const boxes = wordsByLine.map((words) => measureLine(words, frame, textHeight));
    const radius = Math.max(
        1,
        getMax(boxes, ({ left, right, y }) => Math.max(-left, right, Math.abs(y))),
    );
    const { rowGuides, columnGuides } = collectGuides(evidence, frame);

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
