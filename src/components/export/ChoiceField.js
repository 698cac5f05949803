import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import FieldLabel from '../FieldLabel.js';
import SegmentedControl from '../SegmentedControl.js';

/** A segmented control between its label and an optional `hint`. */
export default function ChoiceField({ label, hint, ...controlProps }) {
    return (
        <View style={styles.field}>
            <FieldLabel aria-hidden>{label}</FieldLabel>
            <SegmentedControl label={label} {...controlProps} />
            {hint && (
                <AppText aria-live="polite" variant="detail" color="textMuted">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
});
