import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../styles/theme.js';
import { rotateSize } from '../../utilities/cropGeometry.js';

/** Draws the rotated image at `size`, outlines `corners` and dims everything outside them. */
export default function CropImage({ uri, quarterTurnCount, corners, size }) {
    const colors = useColors();
    const { width, height } = size;
    const outline = `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
    return (
        <View aria-hidden style={[styles.frame, size]}>
            <Image
                source={{ uri }}
                fadeDuration={0}
                style={[
                    rotateSize(size, quarterTurnCount),
                    // White shows dark text in a transparent PNG.
                    { backgroundColor: colors.onPhoto },
                    { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] },
                ]}
            />
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <Path
                    d={`M0 0H${width}V${height}H0Z${outline}`}
                    fill={colors.scrim}
                    fillRule="evenodd"
                />
                <Path
                    d={outline}
                    fill="none"
                    stroke={colors.header}
                    strokeWidth={4}
                    opacity={0.5}
                />
                <Path d={outline} fill="none" stroke={colors.accent} strokeWidth={2} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { alignItems: 'center', justifyContent: 'center' },
});
