import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing, useThemedStyles } from '../../styles/theme.js';
import PhotoTitleBar from '../PhotoTitleBar.js';

/** The dark frame of Camera and Crop: a title bar, the picture, and a row of `controls`. */
export default function CaptureLayout({ title, hint, controls, onClose, children }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <PhotoTitleBar title={title} hint={hint} onClose={onClose} />
            {children}
            <View style={styles.controls}>{controls}</View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.photoBackground },
        controls: {
            ...contentColumn,
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'space-around',
            gap: spacing.md,
            paddingHorizontal: spacing.lg,
            paddingVertical: spacing.md,
        },
    });
