import { StyleSheet, View } from 'react-native';
import {
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    radius,
    spacing,
    useThemedStyles,
} from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** The header's Export button. Its touch target is taller than the pill. */
export default function ExportPill({ onPress }) {
    const styles = useThemedStyles(createStyles);
    return (
        <Touchable aria-label="Export" onPress={onPress} style={styles.target}>
            <View style={styles.pill}>
                <AppText
                    variant="detail"
                    font="bold"
                    color="onAccent"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    Export
                </AppText>
            </View>
        </Touchable>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
        pill: {
            paddingHorizontal: spacing.md,
            paddingVertical: spacing.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.accent,
        },
    });
