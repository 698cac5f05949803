import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
    contentColumn,
    MAX_BAR_FONT_SCALE,
    MIN_TOUCH_SIZE,
    spacing,
    useThemedStyles,
} from '../../styles/theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';

/** The dark frame of Camera and Crop: a title bar, the picture, and a row of `controls`. */
export default function CaptureLayout({ title, hint, controls, onClose, children }) {
    const styles = useThemedStyles(createStyles);
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <View style={styles.titleBar}>
                <IconButton icon="close" label="Close" color="onPhoto" onPress={onClose} />
                <View style={styles.titles}>
                    <AppText
                        role="heading"
                        variant="heading"
                        color="onPhoto"
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                    <AppText
                        variant="detail"
                        color="onPhotoMuted"
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        style={styles.hint}
                    >
                        {hint}
                    </AppText>
                </View>
            </View>
            {children}
            <View style={styles.controls}>{controls}</View>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        screen: { flex: 1, backgroundColor: colors.photoBackground },
        titleBar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
        titles: { flex: 1, alignItems: 'center', marginRight: MIN_TOUCH_SIZE },
        hint: { textAlign: 'center' },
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
