import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** A suggestion that would leave the message less than this moves to the next line. */
const MIN_MESSAGE_WIDTH = 120;

/** Why the cell is flagged, with each of `suggestions` as a one-tap fix. */
export default function FlagReason({ message, suggestions, onUseSuggestion }) {
    const styles = useThemedStyles(createStyles);
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.reason}>
            <AppText
                variant="detail"
                color="flagText"
                style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
            >
                {message}
            </AppText>
            {suggestions.map((suggestion) => (
                <Touchable
                    key={suggestion}
                    aria-label={`Use ${suggestion}`}
                    onPress={() => onUseSuggestion(suggestion)}
                    style={styles.suggestion}
                >
                    <AppText font="bold" color="flagText">
                        Use
                    </AppText>
                    <AppText font="mono" color="flagText" style={styles.suggestedText}>
                        {suggestion}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        reason: {
            minHeight: MIN_TOUCH_SIZE,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignContent: 'center',
            alignItems: 'center',
            gap: spacing.sm,
        },
        message: { flexGrow: 1, flexShrink: 1 },
        suggestedText: { flexShrink: 1 },
        suggestion: {
            minHeight: MIN_TOUCH_SIZE,
            maxWidth: '100%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
            paddingHorizontal: spacing.lg,
            borderRadius: radius.sheet,
            backgroundColor: colors.flagFill,
        },
    });
