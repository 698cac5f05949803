import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BAR_FONT_SCALE, useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';
import { formatColumnLetter } from './cellNames.js';

/** A row number (`col` is null) or a column letter (`row` is null). */
function GridIndex({
    row = null,
    col = null,
    top = 0,
    left = 0,
    width,
    height,
    isActive,
    onPress,
}) {
    const styles = useThemedStyles(createStyles);
    const name = col === null ? String(row + 1) : formatColumnLetter(col);
    return (
        <Touchable
            aria-label={`${col === null ? 'Row' : 'Column'} ${name}`}
            aria-selected={isActive}
            onPress={() => onPress({ row, col })}
            style={[styles.index, { top, left, width, height }, isActive && styles.activeIndex]}
        >
            <AppText
                variant="caption"
                font={isActive ? 'bold' : 'medium'}
                color={isActive ? 'onPrimary' : 'textMuted'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {name}
            </AppText>
        </Touchable>
    );
}

export default memo(GridIndex);

const createStyles = (colors) =>
    StyleSheet.create({
        index: {
            position: 'absolute',
            alignItems: 'center',
            justifyContent: 'center',
            borderRightWidth: 1,
            borderBottomWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.background,
        },
        activeIndex: { borderColor: colors.primary, backgroundColor: colors.primary },
    });
