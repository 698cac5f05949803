import { Text } from 'react-native';
import { fonts, textVariants, useColors } from '../styles/theme.js';

/**
 * The base text component. `variant` is a key of `textVariants`, `color` a palette key and
 * `font` a key of `fonts` that overrides the variant's.
 */
export default function AppText({ variant = 'body', color = 'text', font, style, ...textProps }) {
    const colors = useColors();
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[
                textVariants[variant],
                { color: colors[color] },
                font && { fontFamily: fonts[font] },
                style,
            ]}
            {...textProps}
        />
    );
}
