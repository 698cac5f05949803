import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ResumableZoom, useImageResolution } from 'react-native-zoom-toolkit';
import { lightColors } from '../../styles/palettes.js';
import { spacing } from '../../styles/theme.js';
import { fitSize } from '../../utilities/cropGeometry.js';
import AppText from '../AppText.js';
import { useLayoutSize } from '../useLayoutSize.js';
import { scaleBox } from './cellRegion.js';

const MAX_ZOOM = 8;
const MARK_MARGIN = 2;
const SELECTION_MARGIN = 4;

/** iOS decodes a photo at its layout size, so this multiple keeps it sharp when zoomed. */
const RESOLUTION_FACTOR = 3;

/** One path for all boxes, since a page can hold thousands of flags. */
function buildBoxPath(boxes, size, margin) {
    return boxes
        .map((box) => scaleBox(box, size, margin))
        .map(({ left, top, width, height }) => `M${left} ${top}h${width}v${height}h${-width}z`)
        .join('');
}

function getImageStyle({ width, height }) {
    return {
        width: width * RESOLUTION_FACTOR,
        height: height * RESOLUTION_FACTOR,
        transform: [{ scale: 1 / RESOLUTION_FACTOR }],
    };
}

/** One zoomable photo. The marks use the light palette in both themes, since they lie on paper. */
export default function PhotoPage({ imageUri, label, flaggedBoxes, selectedBox }) {
    const [frame, handleLayout] = useLayoutSize();
    const { resolution, error } = useImageResolution({ uri: imageUri });
    const size = resolution && frame && fitSize(resolution, frame);

    return (
        <View accessible role="img" aria-label={label} onLayout={handleLayout} style={styles.page}>
            {error && (
                <AppText color="onPhotoMuted" style={styles.error}>
                    This photo can’t be opened. Your table is not affected.
                </AppText>
            )}
            {size && (
                <ResumableZoom maxScale={MAX_ZOOM} extendGestures>
                    <View style={size}>
                        <Image
                            testID="photo-image"
                            source={{ uri: imageUri }}
                            // Android otherwise reduces the photo to at most 2,048 pixels.
                            resizeMethod="none"
                            accessibilityIgnoresInvertColors
                            style={[styles.image, getImageStyle(size)]}
                        />
                        <Svg width={size.width} height={size.height} style={styles.marks}>
                            <Path
                                testID="photo-flag-marks"
                                d={buildBoxPath(flaggedBoxes, size, MARK_MARGIN)}
                                fill={lightColors.flagMarker}
                                fillOpacity={0.25}
                                stroke={lightColors.flagMarker}
                                strokeLinejoin="round"
                            />
                            {selectedBox && (
                                <Path
                                    testID="photo-selection-outline"
                                    d={buildBoxPath([selectedBox], size, SELECTION_MARGIN)}
                                    fill="none"
                                    stroke={lightColors.primary}
                                    strokeWidth={2}
                                    strokeLinejoin="round"
                                />
                            )}
                        </Svg>
                    </View>
                </ResumableZoom>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
    error: { padding: spacing.xl, textAlign: 'center' },
    image: { position: 'absolute', transformOrigin: 'top left' },
    marks: { position: 'absolute' },
});
