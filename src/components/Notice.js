import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../styles/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const TONES = {
    info: { icon: 'information-outline', background: 'primaryTint', iconColor: 'primary' },
    error: { icon: 'alert-circle-outline', background: 'dangerTint', iconColor: 'danger' },
};

/** An inline message. `children` (an action, for example) are laid out below it. */
export default function Notice({
    tone = 'info',
    icon,
    title,
    message,
    onDismiss,
    style,
    children,
}) {
    const colors = useColors();
    const { icon: defaultIcon, background, iconColor } = TONES[tone];
    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
            <View style={styles.row}>
                <Icon name={icon ?? defaultIcon} color={iconColor} />
                <View aria-live="polite" style={styles.text}>
                    {title && (
                        <AppText variant="detail" font="bold">
                            {title}
                        </AppText>
                    )}
                    {message && <AppText variant="detail">{message}</AppText>}
                </View>
                {onDismiss && (
                    <IconButton
                        icon="close"
                        iconSize={20}
                        label="Dismiss"
                        onPress={onDismiss}
                        style={styles.dismissButton}
                    />
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    dismissButton: { margin: -spacing.sm },
});
