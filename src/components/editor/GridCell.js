import { memo, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { hasUnreadMarks } from '../../sheet/table.js';
import { useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import { describeCell, formatCellAddress } from './cellNames.js';
import FlagFill from './FlagFill.js';
import { CELL_FONT_SIZE, CELL_LINE_COUNT, CELL_LINE_HEIGHT, CELL_PADDING } from './gridLayout.js';

/** A label in a numeric column. Shorter text may be misread digits, which need the mono font. */
const WORDS_PATTERN = /^\D{4,}$/;

function getSpillStyle(spillWidth) {
    const width = spillWidth - 2 * CELL_PADDING;
    return { minWidth: width, maxWidth: width };
}

/**
 * Every prop but `cell` and `onPress` is a primitive, so that an edit skips the other cells.
 * With a `spillWidth` above 0, the text runs over the cells to the right for that many points.
 */
function GridCell({
    cell,
    row,
    col,
    width,
    spillWidth,
    isSpilledOver,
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

    const bodyFont = isNumeric && !WORDS_PATTERN.test(cell.text) ? 'mono' : 'regular';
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
                isSpilledOver && styles.spilledOver,
                spillWidth > 0 && styles.spilling,
                pressed && styles.pressed,
            ]}
        >
            {hasFill && <FlagFill isVisible={isFlagged} onHidden={removeFill} />}
            <AppText
                font={isHeader ? 'bold' : bodyFont}
                color={isFlagged ? 'flagText' : 'text'}
                numberOfLines={CELL_LINE_COUNT}
                style={[
                    styles.text,
                    isNumeric && styles.numericText,
                    spillWidth > 0 && getSpillStyle(spillWidth),
                ]}
            >
                {hasUnreadMarks(cell) ? '?' : cell.text}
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
        spilledOver: { borderRightWidth: 0 },
        spilling: { zIndex: 1 },
        pressed: { opacity: 0.6 },
        text: { fontSize: CELL_FONT_SIZE, lineHeight: CELL_LINE_HEIGHT },
        numericText: { textAlign: 'right' },
        outline: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.primary },
    });
