import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../styles/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

const TONES = {
    info: { icon: 'information-outline', background: 'primaryTint', iconColor: 'primary' },
    error: { icon: 'alert-circle-outline', background: 'dangerTint', iconColor: 'danger' },
};

/** An inline message. `action`, a `{ label, onPress }`, is a button below it. */
export default function Notice({ tone = 'info', icon, title, message, action, onDismiss }) {
    const colors = useColors();
    const { icon: defaultIcon, background, iconColor } = TONES[tone];
    return (
        <View style={[styles.notice, { backgroundColor: colors[background] }]}>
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
            {action && <Button variant="surface" isCompact {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    dismissButton: { margin: -spacing.sm },
});
