import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import SegmentedControl from '../SegmentedControl.js';
import { settingsRowStyle } from './SettingsRow.js';

const THRESHOLD_OPTIONS = [
    { value: 'low', label: 'Low' },
    { value: 'medium', label: 'Medium' },
    { value: 'high', label: 'High' },
];

export default function ThresholdRow({ value, onChange }) {
    return (
        <View style={[settingsRowStyle, styles.row]}>
            <AppText>Confidence threshold</AppText>
            <SegmentedControl
                label="Confidence threshold"
                options={THRESHOLD_OPTIONS}
                value={value}
                onChange={onChange}
            />
            <AppText variant="detail" color="textMuted">
                Higher marks more cells for you to check.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { gap: spacing.sm },
});
