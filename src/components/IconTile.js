import { StyleSheet, View } from 'react-native';
import { radius, useThemedStyles } from '../styles/theme.js';
import Icon from './Icon.js';

export default function IconTile({ name, size = 44, isRound = false }) {
    const styles = useThemedStyles(createStyles);
    return (
        <View style={[styles.tile, isRound && styles.roundTile, { width: size, height: size }]}>
            <Icon name={name} size={size * 0.55} color="primary" />
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        tile: {
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.card,
            backgroundColor: colors.primaryTint,
        },
        roundTile: { borderRadius: radius.pill },
    });
