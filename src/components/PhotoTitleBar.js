import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../styles/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** The title bar on a dark photo background: a close button, `title` and an optional `hint`. */
export default function PhotoTitleBar({ title, hint, closeLabel = 'Close', onClose }) {
    const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: styles.text };
    return (
        <View style={styles.bar}>
            <IconButton icon="close" label={closeLabel} color="onPhoto" onPress={onClose} />
            <View style={styles.titles}>
                <AppText role="heading" variant="heading" color="onPhoto" {...textProps}>
                    {title}
                </AppText>
                {hint && (
                    <AppText variant="caption" color="onPhotoMuted" {...textProps}>
                        {hint}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    titles: { flex: 1, marginRight: MIN_TOUCH_SIZE },
    text: { textAlign: 'center' },
});
