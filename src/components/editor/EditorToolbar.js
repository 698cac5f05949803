import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radius, spacing, useThemedStyles } from '../../styles/theme.js';
import ToolbarButton from '../ToolbarButton.js';

export default function EditorToolbar({
    hasHeaderRow,
    hasPhoto,
    onRowPress,
    onColumnPress,
    onMergePress,
    onHeaderPress,
    onPhotoPress,
    onAddPagePress,
}) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    const buttons = [
        { icon: 'table-row-plus-after', label: 'Row', onPress: onRowPress },
        { icon: 'table-column-plus-after', label: 'Column', onPress: onColumnPress },
        { icon: 'table-merge-cells', label: 'Merge', onPress: onMergePress },
        {
            icon: hasHeaderRow ? 'page-layout-header' : 'table',
            label: 'Header',
            onPress: onHeaderPress,
            isActive: hasHeaderRow,
            role: 'switch',
            'aria-label': 'First row is header',
            'aria-checked': hasHeaderRow,
        },
        hasPhoto && { icon: 'image-outline', label: 'Photo', onPress: onPhotoPress },
        { icon: 'camera-plus-outline', label: 'Add page', onPress: onAddPagePress },
    ].filter(Boolean);

    return (
        <View style={[styles.toolbar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
            <View role="toolbar" style={styles.buttons}>
                {buttons.map((button) => (
                    <ToolbarButton
                        key={button.label}
                        style={[styles.button, button.isActive && styles.activeButton]}
                        {...button}
                    />
                ))}
            </View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        toolbar: {
            paddingTop: spacing.xs,
            borderTopWidth: 1,
            borderTopColor: colors.border,
            backgroundColor: colors.surface,
        },
        buttons: { ...contentColumn, flexDirection: 'row', paddingHorizontal: spacing.xs },
        button: { flexGrow: 1, flexShrink: 1, borderRadius: radius.card },
        activeButton: { backgroundColor: colors.primaryTint },
    });
