import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, useColors, useThemedStyles } from '../../styles/theme.js';
import Icon from '../Icon.js';

const TILE_SIZE = 58;
const GRID_SIZE = 44;
const CELL_GAP = 3;
const MAX_CELLS_PER_SIDE = 5;
const MAX_FLAG_COUNT = 3;

/** A schematic of the sheet's shape, with up to three amber cells while any remain to review. */
export default function SheetThumbnail({ sheet, flaggedCount }) {
    const colors = useColors();
    const styles = useThemedStyles(createStyles);
    return (
        <View aria-hidden style={[styles.tile, sheet.status === 'failed' && styles.failedTile]}>
            {sheet.status === 'processing' && <ActivityIndicator color={colors.primary} />}
            {sheet.status === 'failed' && <Icon name="alert-circle-outline" color="textMuted" />}
            {sheet.status === 'ready' && (
                <Svg width={GRID_SIZE} height={GRID_SIZE}>
                    {listCellShapes(sheet, flaggedCount, colors).map((shape, index) => (
                        <Rect key={index} rx={2} {...shape} />
                    ))}
                </Svg>
            )}
        </View>
    );
}

function listCellShapes(sheet, flaggedCount, colors) {
    const rowCount = Math.min(sheet.rowCount, MAX_CELLS_PER_SIDE);
    const colCount = Math.min(sheet.colCount, MAX_CELLS_PER_SIDE);
    const colPitch = (GRID_SIZE + CELL_GAP) / colCount;
    const rowPitch = (GRID_SIZE + CELL_GAP) / MAX_CELLS_PER_SIDE;
    const top = ((MAX_CELLS_PER_SIDE - rowCount) * rowPitch) / 2;

    return Array.from({ length: rowCount * colCount }, (_, index) => {
        const row = Math.floor(index / colCount);
        const col = index % colCount;
        const isHeader = row === 0 && sheet.headerRow;
        const isFlagged =
            row >= 1 &&
            row <= Math.min(flaggedCount, MAX_FLAG_COUNT) &&
            col === Math.max(0, colCount - 1 - (row % 2));
        return {
            x: col * colPitch,
            y: top + row * rowPitch,
            width: colPitch - CELL_GAP,
            height: rowPitch - CELL_GAP,
            fill: isFlagged ? colors.flagMarker : colors.primary,
            opacity: isFlagged || isHeader ? 1 : 0.22,
        };
    });
}

const createStyles = (colors) =>
    StyleSheet.create({
        tile: {
            width: TILE_SIZE,
            height: TILE_SIZE,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.control + 2,
            backgroundColor: colors.primaryTint,
        },
        failedTile: { backgroundColor: colors.background },
    });
