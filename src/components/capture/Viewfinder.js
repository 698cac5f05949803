import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { ANIMATION_DURATION_MS, radius, useColors, useThemedStyles } from '../../styles/theme.js';
import { fitSize } from '../../utilities/cropGeometry.js';
import { useLayoutSize } from '../useLayoutSize.js';

/** iOS crops the photo to the preview's aspect ratio, so the preview has the sensor's. */
const SENSOR_SIZE = { width: 3, height: 4 };

const GUIDE_VIEW_BOX = '0 0 300 400';
const GUIDE_CORNERS =
    'M16 52V24q0-8 8-8h28M248 16h28q8 0 8 8v28M284 348v28q0 8-8 8h-28M52 384H24q-8 0-8-8v-28';
const GUIDE_LINES = 'M105 16V384M195 16V384M16 139H284M16 261H284';

/** Frames the camera preview in `children`, and dims it while `isCapturing`. */
export default function Viewfinder({ isCapturing, children }) {
    const colors = useColors();
    const styles = useThemedStyles(createStyles);
    const [bounds, onLayout] = useLayoutSize();
    return (
        <View onLayout={onLayout} style={styles.area}>
            <View style={[styles.frame, bounds && fitSize(SENSOR_SIZE, bounds)]}>
                {children}
                <View aria-hidden style={styles.guide}>
                    <Svg width="100%" height="100%" viewBox={GUIDE_VIEW_BOX}>
                        <Path
                            d={GUIDE_LINES}
                            stroke={colors.onPhoto}
                            strokeWidth={0.6}
                            opacity={0.45}
                        />
                        <Path
                            d={GUIDE_CORNERS}
                            fill="none"
                            stroke={colors.accent}
                            strokeWidth={3}
                            strokeLinecap="round"
                        />
                    </Svg>
                </View>
                {isCapturing && (
                    <Animated.View
                        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
                        style={[styles.guide, styles.captureScrim]}
                    />
                )}
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
        frame: { overflow: 'hidden', borderRadius: radius.card },
        guide: { position: 'absolute', inset: 0, pointerEvents: 'none' },
        captureScrim: { backgroundColor: colors.scrim },
    });
