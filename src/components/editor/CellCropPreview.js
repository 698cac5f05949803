import { Image, StyleSheet, View } from 'react-native';
import { useImageResolution } from 'react-native-zoom-toolkit';
import { lightColors } from '../../styles/palettes.js';
import { radius, spacing, useThemedStyles } from '../../styles/theme.js';
import { fitSize } from '../../utilities/cropGeometry.js';
import { useLayoutSize } from '../useLayoutSize.js';
import { scaleBox } from './cellRegion.js';

/** The image keeps one layout size and moves by transform, so it is decoded once per page. */
const IMAGE_FRAME = { width: 1200, height: 1200 };
const OUTLINE_MARGIN = 5;
const MAX_BOX_HEIGHT_FRACTION = 0.42;
const MAX_BOX_WIDTH_FRACTION = 0.88;

/** Returns the transform that centres `box` in `frame`, and the outline's rectangle there. */
function computeCrop(box, imageSize, frame) {
    const { left, top, width, height } = scaleBox(box, imageSize);
    const scale = Math.min(
        (frame.height * MAX_BOX_HEIGHT_FRACTION) / height,
        (frame.width * MAX_BOX_WIDTH_FRACTION) / width,
    );
    const translateX = frame.width / 2 - (left + width / 2) * scale;
    const translateY = frame.height / 2 - (top + height / 2) * scale;
    const scaledSize = { width: imageSize.width * scale, height: imageSize.height * scale };
    const outline = scaleBox(box, scaledSize, OUTLINE_MARGIN);
    return {
        transform: [{ translateX }, { translateY }, { scale }],
        outline: { ...outline, left: outline.left + translateX, top: outline.top + translateY },
    };
}

/** The part of the photo around `box`, with the box outlined among its neighbours. */
export default function CellCropPreview({ imageUri, box, height, isFlagged }) {
    const styles = useThemedStyles(createStyles);
    const [frame, handleLayout] = useLayoutSize();
    const { resolution, error } = useImageResolution({ uri: imageUri });
    if (error) return null;

    const imageSize = resolution && fitSize(resolution, IMAGE_FRAME);
    const crop = imageSize && frame && computeCrop(box, imageSize, frame);
    return (
        <View
            accessible
            role="img"
            aria-label="This cell in the photo"
            onLayout={handleLayout}
            style={[styles.frame, { height }]}
        >
            {crop && (
                <>
                    <Image
                        testID="cell-crop-image"
                        source={{ uri: imageUri }}
                        // Android otherwise reduces the photo to at most 2,048 pixels.
                        resizeMethod="none"
                        fadeDuration={0}
                        accessibilityIgnoresInvertColors
                        style={[styles.image, imageSize, { transform: crop.transform }]}
                    />
                    <View style={[styles.outline, isFlagged && styles.flagOutline, crop.outline]} />
                </>
            )}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        frame: {
            overflow: 'hidden',
            borderRadius: radius.card,
            backgroundColor: colors.background,
        },
        image: { position: 'absolute', transformOrigin: 'top left' },
        // The outline lies on paper, so it uses the light palette in both themes.
        outline: {
            position: 'absolute',
            borderWidth: 2,
            borderRadius: spacing.xs + 2,
            borderColor: lightColors.primary,
        },
        flagOutline: { borderColor: lightColors.flagMarker },
    });
