import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, useThemedStyles } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Icon from '../Icon.js';
import { describeFlaggedCount } from './describeFlaggedCount.js';

/** The counter of unreviewed flags, with the button that opens the next one. */
export default function ReviewBar({ flaggedCount, onNextFlagged }) {
    const styles = useThemedStyles(createStyles);
    const hasFlags = flaggedCount > 0;
    return (
        <View style={[styles.bar, hasFlags && styles.flaggedBar]}>
            {!hasFlags && <Icon name="check-circle" size={20} color="primary" />}
            <AppText font="bold" color={hasFlags ? 'flagText' : 'primary'} style={styles.counter}>
                {describeFlaggedCount(flaggedCount)}
            </AppText>
            {hasFlags && (
                <Button
                    label="Next flagged"
                    trailingIcon="chevron-right"
                    isCompact
                    onPress={onNextFlagged}
                    style={styles.button}
                />
            )}
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        bar: {
            minHeight: MIN_TOUCH_SIZE,
            flexDirection: 'row',
            flexWrap: 'wrap',
            alignContent: 'center',
            alignItems: 'center',
            gap: spacing.sm,
            paddingLeft: spacing.lg,
            paddingRight: spacing.sm,
            paddingVertical: spacing.sm,
            backgroundColor: colors.primaryTint,
        },
        flaggedBar: { backgroundColor: colors.flagFill },
        // The button grows only when large text moves it to a line of its own.
        counter: { flexGrow: 1000 },
        button: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
    });
