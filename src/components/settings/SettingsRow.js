import { StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, spacing } from '../../styles/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Touchable from '../Touchable.js';

/** The padding that every row of a `SettingsGroup` shares. */
export const settingsRowStyle = {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
};

export default function SettingsRow({ label, value, isDestructive = false, ...touchableProps }) {
    return (
        <Touchable
            aria-label={value ? `${label}, ${value}` : label}
            style={[settingsRowStyle, styles.row]}
            {...touchableProps}
        >
            <View style={styles.text}>
                <AppText
                    font={isDestructive ? 'bold' : 'regular'}
                    color={isDestructive ? 'danger' : 'text'}
                >
                    {label}
                </AppText>
                {value && <AppText color="textMuted">{value}</AppText>}
            </View>
            {value && <Icon name="chevron-right" size={20} color="textMuted" />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
