import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

const DETAIL_PROPS = {
    variant: 'caption',
    color: 'textMuted',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

/** The cell's name with previous, next and close. `counterText` is set during review. */
export default function CellEditorHeading({
    title,
    rowLabel,
    counterText,
    canMoveBack,
    canMoveForward,
    onMove,
    onClose,
}) {
    const target = counterText ? 'flagged cell' : 'cell';
    return (
        <View style={styles.heading}>
            <View style={styles.titles}>
                <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {title}
                </AppText>
                <View style={styles.details}>
                    {rowLabel !== '' && (
                        <AppText {...DETAIL_PROPS} style={styles.rowLabel}>
                            {rowLabel}
                            {counterText && ' ·'}
                        </AppText>
                    )}
                    {counterText && <AppText {...DETAIL_PROPS}>{counterText}</AppText>}
                </View>
            </View>
            <IconButton
                icon="chevron-left"
                label={`Previous ${target}`}
                disabled={!canMoveBack}
                onPress={() => onMove(-1)}
            />
            <IconButton
                icon="chevron-right"
                label={`Next ${target}`}
                disabled={!canMoveForward}
                onPress={() => onMove(1)}
            />
            <IconButton icon="close" label="Close cell editor" onPress={onClose} />
        </View>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        marginRight: -spacing.sm,
        marginBottom: spacing.xs,
    },
    titles: { flex: 1 },
    details: { flexDirection: 'row', gap: spacing.xs },
    rowLabel: { flexShrink: 1 },
});
