import { getAxisPoint } from '../geometry.js';
import { estimateTextWidth } from './textPatterns.js';

/**
 * Text without whitespace. `lineIndex` and `offset` locate it in the recognised lines; `isAttached`
 * means that no whitespace precedes it there, `followsRuling` that a ruling line read as text does.
 * @typedef {{text: string, confidence: number, box: OrientedBox, lineIndex: number,
 *     offset: number, isAttached: boolean, followsRuling: boolean}} Word
 */

/** Ruling lines as recognisers read them: vertical bars and dot leaders. */
const RULING_PATTERN = /[|¦│｜]|\.(?: ?\.){3,}|…{2,}/g;
const MIN_DETERMINANT = 0.3;
const MIN_SIZE_SHARE = 0.3;

/** Returns the OrientedBox at `angle` whose axis-aligned box is `bounds`. */
function orientBounds(bounds, angle) {
    const cos = Math.abs(Math.cos(angle));
    const sin = Math.abs(Math.sin(angle));
    const determinant = cos * cos - sin * sin;
    const { x, y, width, height } = bounds;
    // Near 45° the bounds do not determine the box.
    if (Math.abs(determinant) < MIN_DETERMINANT) return { x, y, width, height, angle };
    const minSize = MIN_SIZE_SHARE * Math.min(width, height);
    return {
        x,
        y,
        width: Math.max(minSize, (width * cos - height * sin) / determinant),
        height: Math.max(minSize, (height * cos - width * sin) / determinant),
        angle,
    };
}

/** Returns the part of `box` that holds `text.slice(start, end)`, by estimated glyph widths. */
function sliceBox(box, text, start, end) {
    if (end - start === text.length) return box;
    const scale = box.width / estimateTextWidth(text);
    const left = scale * estimateTextWidth(text.slice(0, start));
    const width = scale * estimateTextWidth(text.slice(start, end));
    const { x, y } = getAxisPoint(box, left + (width - box.width) / 2);
    return { x, y, width, height: box.height, angle: box.angle };
}

/** Returns the smallest parts of `line` that have a measured box: its words, or else itself. */
function getMeasuredParts(line, textAngle) {
    const { text, confidence } = line;
    const lineBox = line.isAngleReliable ? line.box : null;
    if (line.words.length === 0) {
        const box = lineBox ?? orientBounds(line.bounds, textAngle);
        return [{ text, confidence, offset: 0, box }];
    }
    return line.words.map((word) => {
        const box = orientBounds(word.bounds, lineBox?.angle ?? textAngle);
        if (lineBox) box.height = lineBox.height;
        return {
            text: word.text,
            confidence: word.confidence ?? confidence,
            offset: word.offset,
            box,
        };
    });
}

function splitLine(line, lineIndex, textAngle) {
    const visibleText = line.text.replace(RULING_PATTERN, (ruling) => ' '.repeat(ruling.length));
    const words = [];
    let previousEnd = 0;
    for (const part of getMeasuredParts(line, textAngle)) {
        const partText = visibleText.slice(part.offset, part.offset + part.text.length);
        let end = 0;
        for (const text of partText.match(/\S+/g) ?? []) {
            const start = partText.indexOf(text, end);
            end = start + text.length;
            const precedingText = line.text.slice(previousEnd, part.offset + start);
            words.push({
                text,
                confidence: part.confidence,
                box: sliceBox(part.box, part.text, start, end),
                lineIndex,
                offset: part.offset + start,
                isAttached: words.length > 0 && precedingText === '',
                followsRuling: precedingText.trim() !== '',
            });
            previousEnd = part.offset + end;
        }
    }
    return words;
}

/** Returns the Words of each Line, without the ruling lines that were read as text. */
export function splitWords(lines, textAngle) {
    return lines.map((line, lineIndex) => splitLine(line, lineIndex, textAngle));
}
