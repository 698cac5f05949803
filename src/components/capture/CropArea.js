import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../styles/theme.js';
import { fitSize, rotateSize } from '../../utilities/cropGeometry.js';
import { useLayoutSize } from '../useLayoutSize.js';
import CropHandle, { HANDLE_SIZE } from './CropHandle.js';
import CropImage from './CropImage.js';
import CropMagnifier from './CropMagnifier.js';

/** The photo with its four corners, or a spinner while `image` is null. */
export default function CropArea({ image, quarterTurnCount, corners, onMoveCorner }) {
    const colors = useColors();
    const [bounds, onLayout] = useLayoutSize();
    const [draggedIndex, setDraggedIndex] = useState(null);

    function renderImage() {
        const size = fitSize(rotateSize(image, quarterTurnCount), {
            width: bounds.width - HANDLE_SIZE,
            height: bounds.height - HANDLE_SIZE,
        });
        const imageProps = { uri: image.uri, quarterTurnCount, corners, size };
        return (
            <>
                <View style={styles.handleArea}>
                    <CropImage {...imageProps} />
                    {corners.map((corner, index) => (
                        <CropHandle
                            key={index}
                            index={index}
                            corner={corner}
                            size={size}
                            onMove={(point) => onMoveCorner(index, point)}
                            onDragChange={(isDragging) =>
                                setDraggedIndex(isDragging ? index : null)
                            }
                        />
                    ))}
                </View>
                {draggedIndex !== null && (
                    <CropMagnifier corner={corners[draggedIndex]} {...imageProps} />
                )}
            </>
        );
    }

    return (
        <View testID="crop-area" onLayout={onLayout} style={styles.area}>
            {image && bounds ? (
                renderImage()
            ) : (
                <ActivityIndicator aria-label="Opening photo" size="large" color={colors.accent} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    handleArea: { padding: HANDLE_SIZE / 2 },
});
