import { ActivityIndicator, StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radius, spacing, useColors } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
    primary: { background: 'primary', content: 'onPrimary' },
    secondary: { background: 'primaryTint', content: 'primary' },
    surface: { background: 'surface', content: 'primary' },
    accent: { background: 'accent', content: 'onAccent' },
    dangerTint: { background: 'dangerTint', content: 'danger' },
    danger: { background: 'danger', content: 'onDanger' },
};

/** `isBusy` shows a spinner instead of `icon` and ignores presses. */
export default function Button({
    label,
    icon,
    trailingIcon,
    variant = 'primary',
    isCompact = false,
    isBusy = false,
    onPress,
    style,
    ...touchableProps
}) {
    const colors = useColors();
    const { background, content } = VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            onPress={isBusy ? undefined : onPress}
            style={[
                styles.button,
                isCompact && styles.compact,
                { backgroundColor: colors[background] },
                style,
            ]}
            {...touchableProps}
        >
            {isBusy && <ActivityIndicator color={colors[content]} />}
            {icon && !isBusy && <Icon name={icon} size={22} color={content} />}
            <AppText
                variant={isCompact ? 'body' : 'heading'}
                font="bold"
                color={content}
                style={styles.label}
            >
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} size={22} color={content} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radius.card,
    },
    compact: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs },
    label: { flexShrink: 1, textAlign: 'center' },
});
