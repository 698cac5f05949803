import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import {
    ANIMATION_DURATION_MS,
    MIN_TOUCH_SIZE,
    radius,
    spacing,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** A row that is one switch control, so that its label is part of the touch target. */
export default function SwitchRow({ label, description, value, onChange, style }) {
    const styles = useThemedStyles(createStyles);
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [
            {
                translateX: withTiming(value ? THUMB_TRAVEL : 0, {
                    duration: ANIMATION_DURATION_MS,
                }),
            },
        ],
    }));
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={description}
            onPress={() => onChange(!value)}
            style={[styles.row, style]}
        >
            <View style={styles.labels}>
                <AppText>{label}</AppText>
                {description && (
                    <AppText variant="detail" color="textMuted">
                        {description}
                    </AppText>
                )}
            </View>
            <View style={[styles.track, value && styles.checkedTrack]}>
                <Animated.View style={[styles.thumb, thumbPosition]} />
            </View>
        </Touchable>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        row: {
            minHeight: MIN_TOUCH_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
        },
        labels: { flex: 1 },
        track: {
            width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
            padding: TRACK_PADDING,
            borderRadius: radius.pill,
            backgroundColor: colors.switchTrack,
        },
        checkedTrack: { backgroundColor: colors.primary },
        thumb: {
            width: THUMB_SIZE,
            height: THUMB_SIZE,
            borderRadius: radius.pill,
            backgroundColor: colors.surface,
        },
    });
