import { isLetterShaped } from './findGlyphs.js';

const MAX_TILT_DEGREES = 15;
const TILT_STEP_DEGREES = 0.25;
const BINS_PER_LETTER_HEIGHT = 3;

/** Scores how tightly the letters' baselines fall into lines that run at `angle` radians. */
function scoreAlignment(letters, angle, binSize) {
    const counts = new Map();
    for (const { left, right, bottom } of letters) {
        const offset = bottom * Math.cos(angle) - ((left + right) / 2) * Math.sin(angle);
        const bin = Math.round(offset / binSize);
        counts.set(bin, (counts.get(bin) ?? 0) + 1);
    }
    return [...counts.values()].reduce((sum, count) => sum + count * count, 0);
}

/** Returns the median letter height, weighted by height so that specks do not decide it. */
function measureLetterHeight(letters) {
    const heights = letters.map(({ height }) => height).sort((a, b) => a - b);
    let remainingWeight = heights.reduce((sum, height) => sum + height, 0) / 2;
    return heights.find((height) => (remainingWeight -= height) <= 0);
}

/**
 * Returns the typical `letterHeight` in pixels and the text's clockwise `angle` in radians,
 * or null when no glyph looks like a letter.
 */
export function measureText(glyphs) {
    const letters = glyphs.filter(isLetterShaped);
    if (letters.length === 0) {
        return null;
    }
    const letterHeight = measureLetterHeight(letters);
    let best = { angle: 0, score: 0 };
    // Smaller angles come first, so that they win a tie.
    for (let degrees = 0; degrees <= MAX_TILT_DEGREES; degrees += TILT_STEP_DEGREES) {
        for (const angle of [(degrees * Math.PI) / 180, (-degrees * Math.PI) / 180]) {
            const score = scoreAlignment(letters, angle, letterHeight / BINS_PER_LETTER_HEIGHT);
            if (score > best.score) {
                best = { angle, score };
            }
        }
    }
    return { letterHeight, angle: best.angle };
}
