import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getFlag } from '../../sheet/analyseTable.js';
import { findSpillCol } from '../../utilities/findSpillCol.js';
import { getHeaderText } from './cellNames.js';
import GridCell from './GridCell.js';

/** The mounted `columns` of one row. `collapse` is the shared value of useRowCollapse. */
export default function GridRow({
    table,
    analysis,
    threshold,
    selection,
    row,
    columns,
    top,
    layout,
    collapse,
    onCellPress,
}) {
    const collapseShift = useAnimatedStyle(() => {
        const { firstRow, offset } = collapse;
        return { transform: [{ translateY: row >= firstRow.get() ? offset.get() : 0 }] };
    });
    const spillCol = findSpillCol(table.rows[row]);
    const isRowSelected = selection?.row === row && selection.col === null;

    return (
        <Animated.View
            style={[
                styles.row,
                { top, height: layout.rowHeight, left: columns[0].left },
                collapseShift,
            ]}
        >
            {columns.map(({ col, left, width, isNumeric }) => (
                <GridCell
                    key={col}
                    cell={table.rows[row][col]}
                    row={row}
                    col={col}
                    width={width}
                    spillWidth={
                        col === spillCol
                            ? Math.min(layout.contentWidth - left, layout.bodyWidth)
                            : 0
                    }
                    isSpilledOver={spillCol >= 0 && col >= spillCol}
                    headerText={getHeaderText(table, { row, col })}
                    isHeader={table.headerRow && row === 0}
                    isNumeric={isNumeric && col !== spillCol}
                    isFlagged={getFlag(analysis, row, col, threshold) !== null}
                    isSelected={selection?.row === row && selection.col === col}
                    isInSelectedLine={
                        isRowSelected || (selection?.col === col && selection.row === null)
                    }
                    onPress={onCellPress}
                />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    row: { position: 'absolute', flexDirection: 'row' },
});
