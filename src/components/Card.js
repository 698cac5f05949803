import { StyleSheet, View } from 'react-native';
import { radius, useThemedStyles } from '../styles/theme.js';

export default function Card({ style, ...viewProps }) {
    const styles = useThemedStyles(createStyles);
    return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors) =>
    StyleSheet.create({
        card: {
            overflow: 'hidden',
            borderWidth: 1,
            borderColor: colors.border,
            borderRadius: radius.card,
            backgroundColor: colors.surface,
        },
    });
