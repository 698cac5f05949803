import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../styles/theme.js';
import { formatCount } from '../../utilities/formatCount.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

/** The narrowest window in which "200 rows × 50 columns" fits beside the header's buttons. */
const MIN_FULL_SIZE_TEXT_WIDTH = 360;
const MAX_SHORT_TITLE_LENGTH = 16;
const BAR_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** The sheet's title and size. A long title is set smaller and takes the pencil's space too. */
export default function EditorTitle({ title, rowCount, colCount, onPress }) {
    const { width, fontScale } = useWindowDimensions();
    const sizeText = `${formatCount(rowCount, 'row')} × ${formatCount(colCount, 'column')}`;
    const isNarrow = width / Math.min(fontScale, MAX_BAR_FONT_SCALE) < MIN_FULL_SIZE_TEXT_WIDTH;
    const isLong = isNarrow || title.length > MAX_SHORT_TITLE_LENGTH;
    const pencil = <Icon name="pencil-outline" size={isLong ? 14 : 16} color="onHeaderMuted" />;

    return (
        <Touchable
            aria-label={`Rename ${title}`}
            accessibilityHint={sizeText}
            onPress={onPress}
            style={styles.button}
        >
            <View style={styles.line}>
                <AppText
                    variant="heading"
                    color="onHeader"
                    style={[styles.text, isLong && styles.longTitle]}
                    {...BAR_TEXT_PROPS}
                >
                    {title}
                </AppText>
                {!isLong && pencil}
            </View>
            <View style={styles.line}>
                <AppText
                    variant="caption"
                    font="regular"
                    color="onHeaderMuted"
                    style={styles.text}
                    {...BAR_TEXT_PROPS}
                >
                    {isNarrow ? `${rowCount} × ${colCount}` : sizeText}
                </AppText>
                {isLong && pencil}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
    longTitle: { fontSize: 15 },
});
