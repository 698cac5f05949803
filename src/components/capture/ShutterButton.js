import { StyleSheet, View } from 'react-native';
import { radius, spacing, useThemedStyles } from '../../styles/theme.js';
import Touchable from '../Touchable.js';

export default function ShutterButton(touchableProps) {
    const styles = useThemedStyles(createStyles);
    return (
        <Touchable aria-label="Shutter" style={styles.ring} {...touchableProps}>
            <View style={styles.disc} />
        </Touchable>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        ring: {
            width: 76,
            height: 76,
            padding: spacing.xs,
            borderWidth: 4,
            borderColor: colors.accent,
            borderRadius: radius.pill,
        },
        disc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onPhoto },
    });
