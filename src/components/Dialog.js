import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    ANIMATION_DURATION_MS,
    radius,
    spacing,
    STRIPE_HEIGHT,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';
import Overlay from './Overlay.js';
import { useAnnouncement } from './useAnnouncement.js';

/** The banded dialog. `children` are its fields and buttons. */
export default function Dialog({ title, message, onClose, children }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    useAnnouncement(title);
    return (
        <Overlay onClose={onClose} style={styles.overlay}>
            <Animated.View
                role="dialog"
                exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
                style={[styles.dialog, { marginBottom: insets.bottom + spacing.sm }]}
            >
                <View style={styles.band} />
                <ScrollView
                    keyboardShouldPersistTaps="always"
                    alwaysBounceVertical={false}
                    style={styles.scrollArea}
                    contentContainerStyle={styles.content}
                >
                    <View style={styles.text}>
                        <AppText role="heading" variant="title" style={styles.centredText}>
                            {title}
                        </AppText>
                        {message && (
                            <AppText color="textMuted" style={styles.centredText}>
                                {message}
                            </AppText>
                        )}
                    </View>
                    {children}
                </ScrollView>
            </Animated.View>
        </Overlay>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        overlay: { alignItems: 'center', justifyContent: 'center' },
        dialog: {
            width: '86%',
            maxWidth: 400,
            flexShrink: 1,
            overflow: 'hidden',
            boxShadow: `0 0 0 1px ${colors.dialogOutline}`,
            borderRadius: radius.sheet,
        },
        band: {
            height: spacing.md + STRIPE_HEIGHT,
            borderBottomWidth: STRIPE_HEIGHT,
            borderBottomColor: colors.accent,
            backgroundColor: colors.header,
        },
        scrollArea: { flexGrow: 0, backgroundColor: colors.surface },
        content: { gap: spacing.md, padding: spacing.lg + spacing.xs },
        text: { gap: spacing.sm, marginBottom: spacing.xs },
        centredText: { textAlign: 'center' },
    });
