import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { radius, useThemedStyles } from '../../styles/theme.js';

const SWEEP_DURATION_MS = 1800;
const BEAM_HEIGHT = 72;
const BEAM_COLORS = ['rgba(148, 254, 236, 0)', 'rgba(148, 254, 236, 0.7)'];

/** The photo at `size`, with a beam that sweeps down it on the UI thread. */
export default function ScanningImage({ uri, size }) {
    const styles = useThemedStyles(createStyles);
    const isMotionReduced = useReducedMotion();
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1));
    }, [progress]);

    const beamPosition = useAnimatedStyle(() => ({
        transform: [{ translateY: progress.get() * (size.height + BEAM_HEIGHT) - BEAM_HEIGHT }],
    }));

    return (
        <View aria-hidden style={styles.frame}>
            <Image source={{ uri }} style={size} />
            {!isMotionReduced && (
                <Animated.View style={[styles.beam, beamPosition]}>
                    <LinearGradient colors={BEAM_COLORS} style={StyleSheet.absoluteFill} />
                </Animated.View>
            )}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        frame: {
            overflow: 'hidden',
            borderRadius: radius.card,
            backgroundColor: colors.onPhoto,
            boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
        },
        beam: {
            position: 'absolute',
            top: 0,
            width: '100%',
            height: BEAM_HEIGHT,
            borderBottomWidth: 3,
            borderBottomColor: colors.header,
        },
    });
