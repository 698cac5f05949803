import { Pressable, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, spacing, useThemedStyles } from '../styles/theme.js';
import { useBackButton } from './useBackButton.js';

/**
 * Covers its parent and keeps `children` between the status bar and the keyboard. It is not a
 * native modal, because iOS cannot present the picker or the share sheet while one is closing.
 * Without `isModal` there is no scrim, and the content behind stays interactive.
 */
export default function Overlay({ isModal = true, onClose, style, children }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
    useBackButton(onClose);

    // keyboardOffset is negative while open. The keyboard covers the children's bottom inset.
    const keyboardPadding = useAnimatedStyle(() => ({
        paddingBottom: Math.max(0, -keyboardOffset.get() - insets.bottom),
    }));

    return (
        <Animated.View
            accessibilityViewIsModal={isModal}
            onAccessibilityEscape={onClose}
            style={[
                styles.overlay,
                { paddingTop: insets.top + spacing.sm },
                style,
                keyboardPadding,
            ]}
        >
            {isModal && (
                <Animated.View
                    entering={FadeIn.duration(ANIMATION_DURATION_MS)}
                    exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
                    style={StyleSheet.absoluteFill}
                >
                    <Pressable
                        role="button"
                        aria-label="Close"
                        onPress={onClose}
                        style={styles.scrim}
                    />
                </Animated.View>
            )}
            {children}
        </Animated.View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
        scrim: { flex: 1, backgroundColor: colors.scrim },
    });
