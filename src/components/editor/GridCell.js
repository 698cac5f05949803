import { memo, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import { describeCell, formatCellAddress } from './cellNames.js';
import FlagFill from './FlagFill.js';
import { CELL_FONT_SIZE, CELL_LINE_COUNT, CELL_LINE_HEIGHT, CELL_PADDING } from './gridLayout.js';

/** Every prop but `cell` and `onPress` is a primitive, so that an edit skips the other cells. */
function GridCell({
    cell,
    row,
    col,
    width,
    headerText,
    isHeader,
    isNumeric,
    isFlagged,
    isSelected,
    isInSelectedLine,
    onPress,
}) {
    const styles = useThemedStyles(createStyles);
    const [hasFill, setHasFill] = useState(isFlagged);
    const removeFill = useCallback(() => setHasFill(false), []);
    if (isFlagged && !hasFill) setHasFill(true);

    const bodyFont = isNumeric ? 'mono' : 'regular';
    return (
        <Pressable
            testID={`cell-${formatCellAddress({ row, col })}`}
            role="button"
            aria-label={describeCell({ cell, row, col, headerText, isFlagged })}
            aria-selected={isSelected}
            onPress={() => onPress({ row, col })}
            style={({ pressed }) => [
                styles.cell,
                { width },
                (isHeader || isInSelectedLine) && styles.tinted,
                pressed && styles.pressed,
            ]}
        >
            {hasFill && <FlagFill isVisible={isFlagged} onHidden={removeFill} />}
            <AppText
                font={isHeader ? 'bold' : bodyFont}
                color={isFlagged ? 'flagText' : 'text'}
                numberOfLines={CELL_LINE_COUNT}
                style={[styles.text, isNumeric && styles.numericText]}
            >
                {cell.text}
            </AppText>
            {isSelected && <View style={styles.outline} />}
        </Pressable>
    );
}

export default memo(GridCell);

const createStyles = (colors) =>
    StyleSheet.create({
        cell: {
            justifyContent: 'center',
            paddingHorizontal: CELL_PADDING,
            borderRightWidth: 1,
            borderBottomWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
        },
        tinted: { backgroundColor: colors.primaryTint },
        pressed: { opacity: 0.6 },
        text: { fontSize: CELL_FONT_SIZE, lineHeight: CELL_LINE_HEIGHT },
        numericText: { textAlign: 'right' },
        outline: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.primary },
    });
