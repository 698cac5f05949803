import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../styles/theme.js';

/** Centres `children` in a scrolling area, with the `actions` buttons fixed at the bottom. */
export default function ActionLayout({ actions, children }) {
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.layout}>
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                {children}
            </ScrollView>
            {actions && (
                <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.md }]}>
                    {actions}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1 },
    content: {
        ...contentColumn,
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.xl,
    },
    actions: {
        ...contentColumn,
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
    },
});
