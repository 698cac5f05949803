import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useThemedStyles } from '../../styles/theme.js';
import { useLayoutSize } from '../useLayoutSize.js';
import GridIndex from './GridIndex.js';
import { computeGridLayout, getRowTop, ROW_INDEX_WIDTH } from './gridLayout.js';
import GridRow from './GridRow.js';
import { useGridScroll } from './useGridScroll.js';
import { useRowCollapse } from './useRowCollapse.js';

const SCROLL_VIEW_PROPS = {
    bounces: false,
    overScrollMode: 'never',
    keyboardShouldPersistTaps: 'always',
    scrollEventThrottle: 16,
};

function listIndices(start, end) {
    return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}

/**
 * The table, virtualised in both directions. A vertical scroll view holds the row indices and a
 * horizontal scroll view of cells; the column indices and the pinned header follow the latter on
 * the UI thread. `coveredHeight` is how much of the grid's bottom lies behind a sheet.
 */
export default function Grid({
    columnSizes,
    rowRemoval,
    coveredHeight,
    onIndexPress,
    ...rowProps
}) {
    const { table, selection } = rowProps;
    const styles = useThemedStyles(createStyles);
    const { fontScale, ...windowSize } = useWindowDimensions();
    const [measuredSize, handleLayout] = useLayoutSize();
    const { width, height } = measuredSize ?? windowSize;

    const layout = useMemo(
        () =>
            computeGridLayout({
                columnSizes,
                rowCount: table.rows.length,
                headerRow: table.headerRow,
                viewport: { width, height, coveredHeight },
                fontScale,
            }),
        [columnSizes, table, width, height, coveredHeight, fontScale],
    );
    const { columnIndexHeight, rowHeight, pinnedRowCount } = layout;
    const {
        mountedRange,
        scrollX,
        verticalRef,
        horizontalRef,
        handleVerticalScroll,
        handleHorizontalScroll,
    } = useGridScroll(layout, selection);
    const collapse = useRowCollapse(rowRemoval, rowHeight);
    const pinnedAreaShift = useAnimatedStyle(() => ({
        transform: [{ translateX: -scrollX.get() }],
    }));

    const bodyRows = listIndices(mountedRange.startRow, mountedRange.endRow);
    const columns = layout.columns.slice(mountedRange.startCol, mountedRange.endCol);

    const renderRowIndex = (row, top) => (
        <GridIndex
            key={row}
            row={row}
            top={top}
            width={ROW_INDEX_WIDTH}
            height={rowHeight}
            isActive={selection?.row === row}
            onPress={onIndexPress}
        />
    );

    const renderColumnIndex = (column) => (
        <GridIndex
            key={column.col}
            col={column.col}
            left={column.left}
            width={column.width}
            height={columnIndexHeight}
            isActive={selection?.col === column.col}
            onPress={onIndexPress}
        />
    );

    const renderRow = (row, top) => (
        <GridRow
            key={row}
            row={row}
            columns={columns}
            top={top}
            layout={layout}
            collapse={collapse}
            {...rowProps}
        />
    );

    return (
        <View testID="grid" onLayout={handleLayout} style={styles.grid}>
            <View
                style={[
                    styles.band,
                    styles.pinnedBand,
                    { height: columnIndexHeight + pinnedRowCount * rowHeight },
                ]}
            >
                <View style={styles.rowIndices}>
                    <View style={[styles.corner, { height: columnIndexHeight }]} />
                    {pinnedRowCount > 0 && renderRowIndex(0, columnIndexHeight)}
                </View>
                <View style={styles.pinnedViewport}>
                    <Animated.View
                        style={[
                            styles.pinnedContent,
                            { width: layout.contentWidth },
                            pinnedAreaShift,
                        ]}
                    >
                        {columnIndexHeight > 0 && columns.map(renderColumnIndex)}
                        {pinnedRowCount > 0 && renderRow(0, columnIndexHeight)}
                    </Animated.View>
                </View>
            </View>
            <ScrollView
                ref={verticalRef}
                testID="grid-vertical-scroll"
                onScroll={handleVerticalScroll}
                contentContainerStyle={[
                    styles.band,
                    styles.body,
                    { height: layout.contentHeight + coveredHeight },
                ]}
                {...SCROLL_VIEW_PROPS}
            >
                <View style={styles.rowIndices}>
                    {bodyRows.map((row) => renderRowIndex(row, getRowTop(layout, row)))}
                </View>
                <Animated.ScrollView
                    ref={horizontalRef}
                    testID="grid-horizontal-scroll"
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    onScroll={handleHorizontalScroll}
                    contentContainerStyle={{ width: layout.contentWidth }}
                    {...SCROLL_VIEW_PROPS}
                >
                    {bodyRows.map((row) => renderRow(row, getRowTop(layout, row)))}
                </Animated.ScrollView>
            </ScrollView>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        grid: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
        band: { flexDirection: 'row' },
        pinnedBand: { zIndex: 1, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
        rowIndices: { width: ROW_INDEX_WIDTH },
        corner: {
            borderRightWidth: 1,
            borderBottomWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.background,
        },
        pinnedViewport: { flex: 1, overflow: 'hidden' },
        pinnedContent: { flex: 1 },
        body: { flexGrow: 1 },
    });
