import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS, useThemedStyles } from '../../styles/theme.js';

const MARKER_SIZE = 10;

/** The amber fill and corner marker. It fades once `isVisible` is false, then calls `onHidden`. */
export default function FlagFill({ isVisible, onHidden }) {
    const styles = useThemedStyles(createStyles);
    const opacity = useSharedValue(1);
    const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        if (isVisible) {
            opacity.set(1);
            return;
        }
        opacity.set(
            withTiming(0, { duration: ANIMATION_DURATION_MS }, (isFinished) => {
                if (isFinished) scheduleOnRN(onHidden);
            }),
        );
    }, [isVisible, onHidden, opacity]);

    return (
        <Animated.View testID="flag-fill" style={[styles.fill, fade]}>
            <View style={styles.marker} />
        </Animated.View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        fill: { position: 'absolute', inset: 0, backgroundColor: colors.flagFill },
        marker: {
            alignSelf: 'flex-end',
            borderTopWidth: MARKER_SIZE,
            borderLeftWidth: MARKER_SIZE,
            borderTopColor: colors.flagMarker,
            borderLeftColor: 'transparent',
        },
    });
