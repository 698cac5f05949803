import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    SlideOutDown,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
    ANIMATION_DURATION_MS,
    contentColumn,
    radius,
    spacing,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';
import Overlay from './Overlay.js';

const CLOSE_DRAG_DISTANCE = 60;

/**
 * A sheet that is shown while mounted. `children` scroll; `header` and `footer` stay visible.
 * `onLayout` reports the sheet's own frame, which includes the bottom inset.
 */
export default function BottomSheet({
    title,
    header,
    footer,
    isModal,
    onClose,
    onLayout,
    children,
}) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    // An `entering` animation would discard the layout change of a keyboard that opens during it.
    const slideOffset = useSharedValue(useWindowDimensions().height);
    useEffect(() => {
        slideOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    }, [slideOffset]);
    const slidePosition = useAnimatedStyle(() => ({
        transform: [{ translateY: slideOffset.get() }],
    }));
    const dragGesture = Gesture.Pan()
        .activeOffsetY(spacing.sm)
        .onUpdate((event) => slideOffset.set(Math.max(0, event.translationY)))
        .onEnd((event) => {
            if (event.translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
            slideOffset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
        });

    return (
        <Overlay isModal={isModal} onClose={onClose} style={styles.overlay}>
            <Animated.View
                exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
                onLayout={onLayout}
                style={styles.frame}
            >
                <Animated.View
                    style={[
                        styles.sheet,
                        { paddingBottom: insets.bottom + spacing.md },
                        slidePosition,
                    ]}
                >
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false} style={styles.section}>
                            <View style={styles.handle} />
                            {title && (
                                <AppText role="heading" variant="title" style={styles.title}>
                                    {title}
                                </AppText>
                            )}
                            {header}
                        </View>
                    </GestureDetector>
                    <ScrollView
                        keyboardShouldPersistTaps="always"
                        alwaysBounceVertical={false}
                        style={styles.scrollArea}
                        contentContainerStyle={[styles.section, styles.content]}
                    >
                        {children}
                    </ScrollView>
                    {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
                </Animated.View>
            </Animated.View>
        </Overlay>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        overlay: { justifyContent: 'flex-end' },
        frame: { ...contentColumn, flexShrink: 1 },
        sheet: {
            flexShrink: 1,
            borderWidth: StyleSheet.hairlineWidth,
            borderBottomWidth: 0,
            borderColor: colors.border,
            borderTopLeftRadius: radius.sheet,
            borderTopRightRadius: radius.sheet,
            backgroundColor: colors.surface,
            boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.16)',
        },
        section: { paddingHorizontal: spacing.lg },
        handle: {
            width: 38,
            height: 5,
            alignSelf: 'center',
            marginTop: spacing.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.border,
        },
        title: { paddingVertical: spacing.md },
        scrollArea: { flexGrow: 0 },
        content: { gap: spacing.md },
        footer: { paddingTop: spacing.md },
    });
