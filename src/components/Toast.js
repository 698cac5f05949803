import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, radius, spacing, useThemedStyles } from '../styles/theme.js';
import AppText from './AppText.js';
import { useAnnouncement } from './useAnnouncement.js';

const TOAST_DURATION_MS = 3000;

/** Clears the editor's toolbar and review bar, and the tab bar with its floating button. */
const BOTTOM_OFFSET = 140;

export default function Toast({ message, onTimeout }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
    const position = isKeyboardVisible
        ? { top: insets.top + spacing.sm }
        : { bottom: insets.bottom + BOTTOM_OFFSET };

    useAnnouncement(message);
    useEffect(() => {
        const timer = setTimeout(onTimeout, TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [onTimeout]);

    return (
        <Animated.View
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
            style={[styles.toast, position]}
        >
            <AppText variant="detail" font="medium" color="surface">
                {message}
            </AppText>
        </Animated.View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        toast: {
            position: 'absolute',
            maxWidth: '90%',
            alignSelf: 'center',
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.md,
            borderRadius: radius.card,
            backgroundColor: colors.text,
            pointerEvents: 'none',
        },
    });
