import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import FieldLabel from '../FieldLabel.js';
import SegmentedControl from '../SegmentedControl.js';

/** A segmented control under its label. */
export default function ChoiceField({ label, ...controlProps }) {
    return (
        <View style={styles.field}>
            <FieldLabel aria-hidden>{label}</FieldLabel>
            <SegmentedControl label={label} {...controlProps} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
});
