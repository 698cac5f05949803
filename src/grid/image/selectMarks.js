import { getMax, getMin, getShare, getSum } from '../../sheet/statistics.js';

/** A speck has less ink than this, in square text heights at the contrast of the text. */
const MIN_INK_AREA = 0.005;
const MIN_PIXEL_COUNT = 2;
/** Ink that mostly borders on the mask is the fringe of a rule or of a neighbouring word. */
const MAX_BORDERING_SHARE = 0.55;
/** The thickness of a piece of a rule: in text heights, plus the pixels that blur adds. */
const MAX_RULE_THICKNESS = 0.2;
const BLUR_THICKNESS = 1;
/** In text heights: longer than a few dashes, and taller than a digit. */
const MIN_RULE_WIDTH = 2;
const MIN_RULE_HEIGHT = 1.2;

/** Returns the ink `components` of one cell that are not specks, fringes or pieces of a rule. */
export function selectMarks(components, image, angle) {
    const shapes = components
        .filter((component) => !isSpeck(component, image) && !isFringe(component, image))
        .map((component) => ({
            component,
            along: projectComponent(component, image, angle),
            across: projectComponent(component, image, angle + Math.PI / 2),
        }));
    const rulePieces = new Set([
        ...findRulePieces(shapes, image, 'along', 'across', MIN_RULE_WIDTH),
        ...findRulePieces(shapes, image, 'across', 'along', MIN_RULE_HEIGHT),
    ]);
    return shapes.filter((shape) => !rulePieces.has(shape)).map(({ component }) => component);
}

function isSpeck(component, { textSize, textContrast }) {
    const inkAmount = getSum(component, ({ contrast }) => contrast);
    const minInkAmount = MIN_INK_AREA * textSize * textSize * textContrast;
    return component.length < MIN_PIXEL_COUNT || inkAmount < minInkAmount;
}

function isFringe(component, { mask, width }) {
    const bordersOnMask = ({ index }) =>
        mask[index - 1] || mask[index + 1] || mask[index - width] || mask[index + width];
    return getShare(component, bordersOnMask) > MAX_BORDERING_SHARE;
}

/** Returns the `{ start, end }` that `component` covers on the axis at `angle`, in pixels. */
function projectComponent(component, { width }, angle) {
    const cos = Math.cos(angle);
    const sin = Math.sin(angle);
    const project = ({ index }) => (index % width) * cos + Math.floor(index / width) * sin;
    return { start: getMin(component, project), end: getMax(component, project) + 1 };
}

/**
 * Returns the thin shapes that line up over `minLength` text heights: dashed rules, dot leaders
 * and lines to write on, which findRulingLines does not report.
 */
function findRulePieces(shapes, { textSize }, lengthAxis, thicknessAxis, minLength) {
    const maxThickness = MAX_RULE_THICKNESS * textSize + BLUR_THICKNESS;
    const thinShapes = shapes.filter(
        (shape) => shape[thicknessAxis].end - shape[thicknessAxis].start <= maxThickness,
    );
    return thinShapes.filter((shape) => {
        const alignedExtents = thinShapes
            .filter(
                (other) =>
                    Math.abs(other[thicknessAxis].start - shape[thicknessAxis].start) <=
                    maxThickness,
            )
            .map((other) => other[lengthAxis]);
        const start = getMin(alignedExtents, (extent) => extent.start);
        return getMax(alignedExtents, (extent) => extent.end) - start >= minLength * textSize;
    });
}
