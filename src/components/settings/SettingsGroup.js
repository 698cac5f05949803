import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useThemedStyles } from '../../styles/theme.js';
import Card from '../Card.js';
import FieldLabel from '../FieldLabel.js';

/** A titled card whose children are separated by hairlines. */
export default function SettingsGroup({ title, children }) {
    const styles = useThemedStyles(createStyles);
    return (
        <View style={styles.group}>
            <FieldLabel role="heading" style={styles.title}>
                {title}
            </FieldLabel>
            <Card>
                {Children.map(children, (child, index) => (
                    <View style={index > 0 && styles.dividedRow}>{child}</View>
                ))}
            </Card>
        </View>
    );
}

const createStyles = (colors) =>
    StyleSheet.create({
        group: { gap: spacing.sm },
        title: { paddingHorizontal: spacing.xs },
        dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
    });
