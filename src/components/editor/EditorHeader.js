import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    radius,
    spacing,
    useThemedStyles,
} from '../../styles/theme.js';
import { formatCount } from '../../utilities/formatCount.js';
import AppText from '../AppText.js';
import Header from '../Header.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Touchable from '../Touchable.js';

/** The narrowest window in which "200 rows × 50 columns" fits beside the buttons. */
const MIN_FULL_SIZE_TEXT_WIDTH = 360;
const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** Without `actions` (while loading, or after a failed load) it shows only Back and the title. */
export default function EditorHeader({ title, rowCount, colCount, onBack, actions }) {
    const styles = useThemedStyles(createStyles);
    const { width, fontScale } = useWindowDimensions();
    const sizeText = `${formatCount(rowCount, 'row')} × ${formatCount(colCount, 'column')}`;
    const isNarrow = width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_FULL_SIZE_TEXT_WIDTH;
    const titleText = (
        <AppText variant="heading" color="onHeader" style={styles.titleText} {...BAR_TEXT_PROPS}>
            {title}
        </AppText>
    );
    return (
        <Header>
            <View style={styles.bar}>
                <IconButton
                    icon="chevron-left"
                    iconSize={28}
                    label="Back"
                    color="onHeader"
                    onPress={onBack}
                />
                {!actions && titleText}
                {actions && (
                    <>
                        <Touchable
                            aria-label={`Rename ${title}`}
                            accessibilityHint={sizeText}
                            onPress={actions.onRename}
                            style={styles.titleButton}
                        >
                            <View style={styles.titleLine}>
                                {titleText}
                                <Icon name="pencil-outline" size={16} color="onHeaderMuted" />
                            </View>
                            <AppText
                                variant="caption"
                                font="regular"
                                color="onHeaderMuted"
                                {...BAR_TEXT_PROPS}
                            >
                                {isNarrow ? `${rowCount} × ${colCount}` : sizeText}
                            </AppText>
                        </Touchable>
                        <IconButton
                            icon="undo"
                            label="Undo"
                            color="onHeader"
                            disabled={!actions.canUndo}
                            onPress={actions.onUndo}
                        />
                        <IconButton
                            icon="redo"
                            label="Redo"
                            color="onHeader"
                            disabled={!actions.canRedo}
                            onPress={actions.onRedo}
                        />
                        <Touchable
                            aria-label="Export"
                            onPress={actions.onExport}
                            style={styles.exportButton}
                        >
                            <View style={styles.exportPill}>
                                <AppText
                                    variant="detail"
                                    font="bold"
                                    color="onAccent"
                                    {...BAR_TEXT_PROPS}
                                >
                                    Export
                                </AppText>
                            </View>
                        </Touchable>
                    </>
                )}
            </View>
        </Header>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        bar: {
            minHeight: 52,
            flexDirection: 'row',
            alignItems: 'center',
            paddingRight: spacing.md,
        },
        titleButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
        titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
        titleText: { flexShrink: 1 },
        exportButton: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
        exportPill: {
            paddingHorizontal: spacing.md + 2,
            paddingVertical: spacing.sm,
            borderRadius: radius.pill,
            backgroundColor: colors.accent,
        },
    });
