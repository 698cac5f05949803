import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from './palettes.js';

export const fonts = {
    regular: 'DMSans_400Regular',
    medium: 'DMSans_500Medium',
    bold: 'DMSans_700Bold',
    mono: 'DMMono_400Regular',
};

export const textVariants = {
    display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
    headline: { fontFamily: fonts.bold, fontSize: 25, lineHeight: 32 },
    title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 28 },
    heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 8, card: 12, sheet: 22, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const STRIPE_HEIGHT = 5;
export const MAX_CONTENT_WIDTH = 600;
export const ANIMATION_DURATION_MS = 200;

/** Font scale limit for headers and toolbars, whose width cannot grow with the text. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Fills the width of a phone and centres the content on a tablet. */
export const contentColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

export function useColors() {
    return useColorScheme() === 'dark' ? darkColors : lightColors;
}

const styleCaches = new Map([
    [lightColors, new Map()],
    [darkColors, new Map()],
]);

function getStyles(createStyles, colors) {
    const cache = styleCaches.get(colors);
    if (!cache.has(createStyles)) cache.set(createStyles, createStyles(colors));
    return cache.get(createStyles);
}

/** Returns `createStyles(colors)`, computed once per palette for all instances of a component. */
export function useThemedStyles(createStyles) {
    return getStyles(createStyles, useColors());
}
