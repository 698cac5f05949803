import { StyleSheet, View } from 'react-native';
import { radius, spacing, useThemedStyles } from '../styles/theme.js';
import ActionLayout from './ActionLayout.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import { useAnnouncement } from './useAnnouncement.js';

/** A full-size empty or error state. `children` are its buttons, fixed at the bottom. */
export default function MessageView({ icon, title, message, children }) {
    const styles = useThemedStyles(createStyles);
    useAnnouncement(title);
    return (
        <View style={styles.view}>
            <ActionLayout actions={children}>
                <View style={styles.badge}>
                    <Icon name={icon} size={56} color="primary" />
                </View>
                <AppText role="heading" variant="headline" style={styles.centredText}>
                    {title}
                </AppText>
                <AppText color="textMuted" style={styles.centredText}>
                    {message}
                </AppText>
            </ActionLayout>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        view: { flex: 1, backgroundColor: colors.background },
        badge: {
            width: 112,
            height: 112,
            alignItems: 'center',
            justifyContent: 'center',
            marginBottom: spacing.md,
            borderRadius: radius.pill,
            backgroundColor: colors.primaryTint,
        },
        centredText: { textAlign: 'center' },
    });
