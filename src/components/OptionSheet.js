import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, radius, spacing, useThemedStyles } from '../styles/theme.js';
import AppText from './AppText.js';
import BottomSheet from './BottomSheet.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A single-choice list. `options` is `{ value, label, description? }[]`. */
export default function OptionSheet({ title, options, selectedValue, onResult }) {
    const styles = useThemedStyles(createStyles);
    return (
        <BottomSheet title={title} onClose={() => onResult(null)}>
            <View role="radiogroup" aria-label={title}>
                {options.map(({ value, label, description }) => {
                    const isSelected = value === selectedValue;
                    return (
                        <Touchable
                            key={value}
                            role="radio"
                            aria-label={label}
                            aria-checked={isSelected}
                            accessibilityHint={description}
                            onPress={() => onResult(value)}
                            style={[styles.option, isSelected && styles.selectedOption]}
                        >
                            <View style={styles.labels}>
                                <AppText font={isSelected ? 'bold' : 'regular'}>{label}</AppText>
                                {description && (
                                    <AppText variant="detail" color="textMuted">
                                        {description}
                                    </AppText>
                                )}
                            </View>
                            {isSelected && <Icon name="check" color="primary" />}
                        </Touchable>
                    );
                })}
            </View>
        </BottomSheet>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        option: {
            minHeight: BUTTON_HEIGHT,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            padding: spacing.md,
            borderRadius: radius.card,
        },
        selectedOption: { backgroundColor: colors.primaryTint },
        labels: { flex: 1 },
    });
