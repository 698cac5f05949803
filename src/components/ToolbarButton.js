import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** An icon above its label. */
export default function ToolbarButton({
    icon,
    label,
    color = 'text',
    isActive = false,
    style,
    ...touchableProps
}) {
    const contentColor = isActive ? 'primary' : color;
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={contentColor} />
            <AppText
                variant="caption"
                font={isActive ? 'bold' : 'medium'}
                color={contentColor}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: MIN_TOUCH_SIZE,
        minHeight: BUTTON_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
    },
});
