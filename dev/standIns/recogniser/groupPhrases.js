// Lengths are multiples of the typical letter height.
const MIN_LETTER_HEIGHT = 0.5;
const MAX_LETTER_HEIGHT = 2.8;
const MAX_GLYPH_WIDTH = 8;
const MAX_MARK_WIDTH = 1.6;

// Lengths are multiples of the height of the glyphs or phrase being joined.
const MAX_LETTER_GAP = 1;
const MAX_MARK_GAP = 0.6;
const MAX_MARK_OVERHANG = 0.15;
const MIN_VERTICAL_OVERLAP = 0.55;
const MAX_HEIGHT_RATIO = 2.4;
const MIN_STROKE_WIDTH = 0.15;

function mergeBoxes(first, second) {
    const left = Math.min(first.left, second.left);
    const top = Math.min(first.top, second.top);
    const right = Math.max(first.right, second.right);
    const bottom = Math.max(first.bottom, second.bottom);
    return { left, top, right, bottom, width: right - left, height: bottom - top };
}

function getHorizontalGap(first, second) {
    return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

function getVerticalOverlap(first, second) {
    return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

function isNextLetter(phrase, glyph) {
    const { lastGlyph } = phrase;
    const minHeight = Math.min(lastGlyph.height, glyph.height);
    const maxHeight = Math.max(lastGlyph.height, glyph.height);
    return (
        getHorizontalGap(phrase, glyph) <
            Math.max(maxHeight, phrase.letterHeight) * MAX_LETTER_GAP &&
        getVerticalOverlap(lastGlyph, glyph) > minHeight * MIN_VERTICAL_OVERLAP &&
        maxHeight < minHeight * MAX_HEIGHT_RATIO
    );
}

/** Tests whether `mark` is a point, comma, dash or accent that belongs to `phrase`. */
function isMarkOf(phrase, mark) {
    const { letterBox, letterHeight } = phrase;
    const overlap = getVerticalOverlap(letterBox, mark);
    return (
        getHorizontalGap(letterBox, mark) < letterHeight * MAX_MARK_GAP &&
        overlap > -letterHeight * MAX_MARK_OVERHANG &&
        (mark.width < letterHeight / 2 || overlap >= mark.height)
    );
}

function addLetter(phrases, glyph) {
    const phrase = phrases.find((candidate) => isNextLetter(candidate, glyph));
    if (phrase) {
        Object.assign(phrase, mergeBoxes(phrase, glyph), {
            lastGlyph: glyph,
            letterBox: mergeBoxes(phrase.letterBox, glyph),
            letterHeight: Math.max(phrase.letterHeight, glyph.height),
        });
    } else {
        phrases.push({ ...glyph, lastGlyph: glyph, letterBox: glyph, letterHeight: glyph.height });
    }
}

function addMark(phrases, mark) {
    const phrase = phrases.find((candidate) => isMarkOf(candidate, mark));
    if (phrase) {
        Object.assign(phrase, mergeBoxes(phrase, mark));
    }
    return phrase !== undefined;
}

/** Joins the glyphs of level text into boxes of words that are at most a space apart. */
export function groupPhrases(glyphs, letterHeight) {
    const textGlyphs = glyphs
        .filter(({ height }) => height <= letterHeight * MAX_LETTER_HEIGHT)
        .filter(({ width }) => width <= letterHeight * MAX_GLYPH_WIDTH)
        .sort((a, b) => a.left - b.left);
    const phrases = [];
    const leadingMarks = [];
    for (const glyph of textGlyphs) {
        if (glyph.height >= letterHeight * MIN_LETTER_HEIGHT) {
            addLetter(phrases, glyph);
        } else if (glyph.width <= letterHeight * MAX_MARK_WIDTH && !addMark(phrases, glyph)) {
            leadingMarks.push(glyph);
        }
    }
    leadingMarks.forEach((mark) => addMark(phrases, mark));
    return phrases.filter(({ width, height }) => width > height * MIN_STROKE_WIDTH);
}
