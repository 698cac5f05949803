import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, radius, spacing, useColors, useThemedStyles } from '../styles/theme.js';
import AppText from './AppText.js';
import FieldLabel from './FieldLabel.js';

/** A labelled text input. With `isLabelHidden`, only screen readers get `label`. */
export default function TextField({
    label,
    isLabelHidden = false,
    suffix,
    inputStyle,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const colors = useColors();
    const styles = useThemedStyles(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={styles.field}>
            {!isLabelHidden && <FieldLabel aria-hidden>{label}</FieldLabel>}
            <View style={[styles.box, isFocused && styles.focusedBox]}>
                <TextInput
                    aria-label={label}
                    maxFontSizeMultiplier={2}
                    placeholderTextColor={colors.textMuted}
                    cursorColor={colors.primary}
                    onFocus={handleFocus}
                    onBlur={handleBlur}
                    style={[styles.input, inputStyle]}
                    {...inputProps}
                />
                {suffix && (
                    <AppText color="textMuted" style={styles.suffix}>
                        {suffix}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        field: { gap: spacing.sm },
        box: {
            flexDirection: 'row',
            alignItems: 'center',
            borderWidth: 2,
            borderColor: colors.background,
            borderRadius: radius.card,
            backgroundColor: colors.background,
        },
        focusedBox: { borderColor: colors.primary, backgroundColor: colors.surface },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            paddingHorizontal: spacing.md,
            paddingVertical: spacing.sm,
            fontFamily: fonts.regular,
            fontSize: 16,
            color: colors.text,
            outlineStyle: 'solid',
            outlineWidth: 0,
        },
        suffix: { paddingRight: spacing.md },
    });
