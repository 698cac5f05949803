import { darkColors, lightColors } from '../../src/styles/palettes.js';

const MIN_TEXT_CONTRAST = 4.5;

/** Every [text, background] pair of palette keys that the app draws. */
const TEXT_PAIRS = [
    ...['background', 'surface', 'primaryTint'].flatMap((background) =>
        ['text', 'textMuted', 'primary'].map((text) => [text, background]),
    ),
    ['onHeader', 'header'],
    ['onHeaderMuted', 'header'],
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
    ['onDanger', 'danger'],
    ['danger', 'surface'],
    ['text', 'dangerTint'],
    ['danger', 'dangerTint'],
    ['flagText', 'flagFill'],
    ['flagText', 'surface'],
    ['text', 'flagFill'],
    ['onPhoto', 'photoBackground'],
    ['onPhotoMuted', 'photoBackground'],
];

/** Relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
function getLuminance(color) {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const value = parseInt(hex, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
    const luminances = colors.map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['light', lightColors],
    ['dark', darkColors],
])('the %s palette', (_, colors) => {
    test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
        expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
        );
    });
});
