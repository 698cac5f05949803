import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

/** Why the cell is flagged, with the suggested text as a one-tap fix where there is one. */
export default function FlagReason({ flag, onUseSuggestion }) {
    const styles = useThemedStyles(createStyles);
    const { message, suggestion } = flag;
    return (
        <View style={styles.reason}>
            <AppText variant="detail" color="flagText" style={styles.message}>
                {message}
            </AppText>
            {suggestion !== null && (
                <Touchable
                    aria-label={`Use ${suggestion}`}
                    onPress={() => onUseSuggestion(suggestion)}
                    style={styles.suggestion}
                >
                    <AppText font="bold" color="flagText" numberOfLines={2}>
                        Use{' '}
                        <AppText font="mono" color="flagText">
                            {suggestion}
                        </AppText>
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        reason: {
            minHeight: MIN_TOUCH_SIZE,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.sm,
        },
        message: { flex: 1 },
        suggestion: {
            minHeight: MIN_TOUCH_SIZE,
            maxWidth: '60%',
            justifyContent: 'center',
            paddingHorizontal: spacing.lg,
            borderRadius: radius.sheet,
            backgroundColor: colors.flagFill,
        },
    });
