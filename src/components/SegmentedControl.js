import { StyleSheet, View } from 'react-native';
import {
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    radius,
    spacing,
    useThemedStyles,
} from '../styles/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `options` is `{ value, label }[]`. Segments wrap when large text needs the width. */
export default function SegmentedControl({ label, options, value, onChange }) {
    const styles = useThemedStyles(createStyles);
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selectedSegment]}
                    >
                        <AppText
                            font={isSelected ? 'bold' : 'medium'}
                            color={isSelected ? 'onPrimary' : 'textMuted'}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        track: {
            flexDirection: 'row',
            flexWrap: 'wrap',
            padding: 2,
            borderRadius: radius.card,
            backgroundColor: colors.background,
        },
        segment: {
            flexGrow: 1,
            minWidth: '30%',
            minHeight: MIN_TOUCH_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            paddingHorizontal: spacing.sm,
            borderRadius: radius.card - 2,
        },
        selectedSegment: { backgroundColor: colors.primary },
    });
