import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, useThemedStyles } from '../../styles/theme.js';
import { FULL_IMAGE_CORNERS } from '../../utilities/cropGeometry.js';

export const HANDLE_SIZE = 56;

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.1;

/**
 * One draggable corner. Its parent has the image's `size` plus half a handle on each side, because
 * Android delivers no touches outside a parent's bounds.
 */
export default function CropHandle({ index, corner, size, onMove, onDragChange }) {
    const styles = useThemedStyles(createStyles);
    const [cornerAtDragStart, setCornerAtDragStart] = useState(null);
    const dragOrigin = cornerAtDragStart ?? corner;

    const dragGesture = Gesture.Pan()
        .withTestId(`crop-corner-${index}`)
        .runOnJS(true)
        .minDistance(0)
        .onBegin(() => {
            setCornerAtDragStart(corner);
            onDragChange(true);
        })
        .onUpdate(({ translationX, translationY }) =>
            onMove({
                x: dragOrigin.x + translationX / size.width,
                y: dragOrigin.y + translationY / size.height,
            }),
        )
        .onFinalize(() => {
            setCornerAtDragStart(null);
            onDragChange(false);
        });

    function handleAccessibilityAction({ nativeEvent: { actionName } }) {
        const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
        const imageCorner = FULL_IMAGE_CORNERS[index];
        onMove({
            x: corner.x + step * (0.5 - imageCorner.x),
            y: corner.y + step * (0.5 - imageCorner.y),
        });
    }

    return (
        <GestureDetector gesture={dragGesture}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={`${CORNER_NAMES[index]} corner`}
                aria-valuetext={`${Math.round(corner.x * 100)}% across, ${Math.round(corner.y * 100)}% down`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                style={[
                    styles.target,
                    { left: corner.x * size.width, top: corner.y * size.height },
                ]}
            >
                <View style={styles.ring} />
            </View>
        </GestureDetector>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        target: {
            position: 'absolute',
            width: HANDLE_SIZE,
            height: HANDLE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
        },
        ring: {
            width: 28,
            height: 28,
            borderWidth: 3,
            borderColor: colors.accent,
            borderRadius: radius.pill,
            backgroundColor: 'rgba(11, 95, 99, 0.35)',
            boxShadow: '0 0 4px rgba(0, 0, 0, 0.5)',
        },
    });
