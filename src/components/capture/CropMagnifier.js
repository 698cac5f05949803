import { StyleSheet, View } from 'react-native';
import { radius, spacing, useThemedStyles } from '../../styles/theme.js';
import CropImage from './CropImage.js';

const DIAMETER = 104;
const BORDER_WIDTH = 3;
const ZOOM = 2;

/** Shows the area around `corner`, on the side of the screen that the finger does not cover. */
export default function CropMagnifier({ corner, size, ...imageProps }) {
    const styles = useThemedStyles(createStyles);
    const centre = DIAMETER / 2 - BORDER_WIDTH;
    const zoomedSize = { width: size.width * ZOOM, height: size.height * ZOOM };
    const isCornerAtTopLeft = corner.x < 0.5 && corner.y < 0.5;
    return (
        <View style={[styles.magnifier, isCornerAtTopLeft ? styles.right : styles.left]}>
            <View
                style={[
                    styles.content,
                    {
                        left: centre - corner.x * zoomedSize.width,
                        top: centre - corner.y * zoomedSize.height,
                    },
                ]}
            >
                <CropImage size={zoomedSize} {...imageProps} />
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        magnifier: {
            position: 'absolute',
            top: spacing.sm,
            width: DIAMETER,
            height: DIAMETER,
            overflow: 'hidden',
            borderWidth: BORDER_WIDTH,
            borderColor: colors.onPhoto,
            borderRadius: radius.pill,
            backgroundColor: colors.photoBackground,
            pointerEvents: 'none',
        },
        left: { left: spacing.lg },
        right: { right: spacing.lg },
        content: { position: 'absolute' },
    });
